/**
 * Installs the package outside the checkout, as a user would, and replays an export with it.
 * It needs the npm registry, so it runs apart from Jest: `tsx --test tests/install/install.test.ts`.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { bin } from '../../package.json';
import { CASES, ROOT } from '../cli/command';
import expected from '../fixtures/cases/expected.json';

const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: 'pipe' });

function emptyFolder(context) {
  const folder = mkdtempSync(join(tmpdir(), 'replay-install-'));
  context.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function installAndReplay(context, source) {
  const folder = emptyFolder(context);
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  run(folder, 'npm', 'install', '--no-audit', '--no-fund', '--prefer-offline', source);

  const { tz, date, expect: answers } = expected.ready;
  copyFileSync(join(CASES, 'ready.xml'), join(folder, 'export.xml'));
  const command = join(folder, 'node_modules/.bin', Object.keys(bin)[0]);
  const replay = (...args) => run(folder, command, 'export.xml', '--tz', tz, ...args);

  const [{ verdict }] = JSON.parse(replay('--date', date, '--json'));
  assert.equal(verdict.tier, answers['verdict.tier']);
  assert.equal(verdict.score, answers['verdict.score']);
  assert.ok(replay().includes(verdict.reason));
}

test('installed from npm pack, the command replays an export', (context) => {
  const folder = emptyFolder(context);
  run(ROOT, 'npm', 'pack', '--pack-destination', folder);
  installAndReplay(context, join(folder, readdirSync(folder)[0]));
});

test('installed from the last commit by git URL, the command replays an export', (context) => {
  installAndReplay(context, `git+${pathToFileURL(ROOT)}`);
});
