/** Bundles the `replay` command into one file that needs only Node: `build-cli.ts [OUTFILE]`. */
import { chmodSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { buildSync } from 'esbuild';

const root = join(__dirname, '..');
const outfile = resolve(process.argv[2] ?? join(root, 'build/replay.js'));

buildSync({
  absWorkingDir: root,
  entryPoints: ['scripts/replay.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
chmodSync(outfile, 0o755);
