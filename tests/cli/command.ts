import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const CASES = join(ROOT, 'tests/fixtures/cases');

/** Builds the command from today's source into a scratch package, for one file of tests. */
export function builtCommand() {
  const folder = mkdtempSync(join(tmpdir(), 'replay-test-'));
  const program = join(folder, 'build/replay.js');

  beforeAll(() => {
    const args = ['--import', 'tsx', 'scripts/build-cli.ts', program];
    execFileSync(process.execPath, args, { cwd: ROOT });
  });
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  const replay = (args, options = {}) =>
    spawnSync(process.execPath, [program, ...args], { encoding: 'utf8', ...options });
  return { folder, program, replay };
}
