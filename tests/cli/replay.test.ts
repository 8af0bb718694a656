import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { healthData, hrv, zipOf } from '../export/builders';
import { builtCommand, CASES, ROOT } from './command';

const { folder, program, replay } = builtCommand();
const LONDON = ['--tz', 'Europe/London'];
const READY = join(CASES, 'ready.xml');
const readyXml = readFileSync(READY, 'utf8');

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const exportedOn = (date) => readyXml.replace(/(?<=<ExportDate value=")[\d-]+/, date);
const daysOf = (args, options = {}) => JSON.parse(replay([...args, '--json'], options).stdout);

function expectRefusal({ status, stdout, stderr }, exitCode, cause) {
  expect({ status, stdout }).toEqual({ status: exitCode, stdout: '' });
  expect(stderr).toMatch(/^replay: .+\n$/);
  expect(stderr).toMatch(cause);
}

describe('for a person', () => {
  test('prints the latest morning with a verdict, with its reason, factors and session', () => {
    const file = saved('later.xml', exportedOn('2026-06-25'));
    const { status, stdout, stderr } = replay([file, ...LONDON]);
    const [{ verdict, session }] = daysOf([file, ...LONDON, '--date', '2026-06-17']);
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    expect(stdout.split('\n')[0]).toContain('2026-06-17');
    for (const text of [verdict.reason, ...verdict.factors.map((f) => f.text), session.title])
      expect(stdout).toContain(text);
    expect(stdout).toContain('to 2026-06-25, in the time zone Europe/London');
  });

  test('prints the morning asked for', () => {
    const { stdout } = replay([READY, ...LONDON, '--date=2026-06-12']);
    expect(stdout.split('\n')[0]).toContain('2026-06-12');
  });

  test('says why there is no verdict', () => {
    const { status, stdout } = replay([join(CASES, 'calibrating.xml'), ...LONDON]);
    expect(status).toBe(0);
    expect(stdout).toMatch(/4 of 7[^]*No morning in it has a verdict/);
  });

  test('says so when an export holds nothing to go on', () => {
    const file = saved('bare.xml', healthData());
    expect(replay([file])).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/has no night/),
    });
    expect(daysOf([file])).toEqual([]);
  });

  test('--help needs no file', () => {
    expect(replay(['--help'])).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/^Usage:/),
    });
  });
});

describe('--json', () => {
  test('has each day from the start of known history to the export date', () => {
    const dates = daysOf([saved('later.xml', exportedOn('2026-06-19')), ...LONDON]).map(
      (d) => d.date,
    );
    expect(dates).toEqual(Array.from({ length: 10 }, (_, index) => `2026-06-${10 + index}`));
  });

  test('is the same for a zip under any name, and with no export date', async () => {
    const zip = saved('my health.dat', await zipOf({ 'a/eksport.xml': readyXml }));
    const undated = saved('undated.xml', readyXml.replace(/<ExportDate.*/, ''));
    for (const file of [zip, undated])
      expect(daysOf([file, ...LONDON])).toEqual(daysOf([READY, ...LONDON]));
  });

  test("goes by the computer's zone unless it is given one", () => {
    const file = join(CASES, 'tokyo.xml');
    const inZone = (TZ, ...args) => daysOf([file, ...args], { env: { ...process.env, TZ } });
    expect(inZone('Asia/Tokyo')).toEqual(inZone('UTC', '--tz', 'Asia/Tokyo'));
    expect(inZone('Asia/Tokyo')).not.toEqual(inZone('UTC'));
  });

  test('stays clean while unreadable rows are reported on stderr', () => {
    const rows = hrv({ value: '?' }).repeat(2);
    const file = saved('two-bad.xml', readyXml.replace('</HealthData>', `${rows}$&`));
    const { status, stdout, stderr } = replay([file, ...LONDON, '--json']);
    expect(status).toBe(0);
    expect(stderr).toBe('replay: 2 rows could not be read and were left out.\n');
    expect(JSON.parse(stdout)).toEqual(daysOf([READY, ...LONDON]));
  });

  test('ends quietly when its reader closes the pipe', async () => {
    const child = spawn(process.execPath, [
      program,
      saved('years.xml', exportedOn('2029-01-01')),
      '--json',
    ]);
    let stderr = '';
    child.stderr.on('data', (text) => (stderr += text));
    child.stdout.once('data', () => child.stdout.destroy());
    const [status] = await once(child, 'close');
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  });
});

describe('refuses in one line', () => {
  test.each([
    ['no file', [], /Name the export/],
    ['two files', [READY, 'b.xml'], /one file only: "b.xml"/],
    ['an unknown option', [READY, '--zone'], /no option "--zone"/],
    ['an option without its value', [READY, '--tz', '--json'], /--tz needs a value/],
    ['a value for --json', [READY, '--json=no'], /--json takes no value/],
    ['two zones', [READY, ...LONDON, '--tz=UTC'], /--tz is given twice/],
    ['an unknown zone', [READY, '--tz', 'Europe/Lundon'], /"Europe\/Lundon" is not known/],
    ['a date in another form', [READY, '--date', '17/06/2026'], /YYYY-MM-DD/],
    ['a date that does not exist', [READY, '--date', '2026-02-30'], /"2026-02-30" is not a date/],
  ])('%s', (_, args, cause) => expectRefusal(replay(args), 2, cause));

  test.each([
    ['a missing file', () => join(folder, 'no\nsuch.zip'), /does not exist/],
    ['a folder', () => folder, /is a folder/],
    ['an empty file', () => saved('empty.xml', ''), /is empty/],
    ['another kind of file', () => join(CASES, 'expected.json'), /not a Health export/],
    ['cut-off XML', () => saved('cut.xml', readyXml.slice(0, 2000)), /cut off/],
    ['a cut-off zip', () => saved('cut.zip', `PK\x03\x04${'x'.repeat(99)}`), /zip is cut off/],
  ])('%s', (_, file, cause) => expectRefusal(replay([file(), '--json']), 1, cause));

  test.each(['2026-06-09', '2026-06-18'])('%s, which is outside the export', (date) => {
    const refusal = replay([READY, ...LONDON, '--date', date]);
    expectRefusal(refusal, 1, /covers 2026-06-10 to 2026-06-17/);
  });
});

describe('through npm run', () => {
  const cwd = join(folder, 'some folder');
  const npmRun = (...args) =>
    spawnSync('npm', ['run', '-s', 'replay', ...args], { cwd, encoding: 'utf8' });

  beforeAll(() => {
    copyFileSync(join(ROOT, 'package.json'), join(folder, 'package.json'));
    mkdirSync(cwd);
    copyFileSync(READY, join(cwd, 'export.xml'));
  });

  test('a relative path starts from the folder that the user is in', () => {
    const { stdout } = npmRun('--', 'export.xml', ...LONDON, '--json');
    expect(JSON.parse(stdout)).toEqual(daysOf([READY, ...LONDON]));
  });

  test('an option that npm kept for itself is not silently lost', () => {
    expectRefusal(npmRun('export.xml', '--tz=Asia/Tokyo'), 2, /npm kept --tz/);
  });
});
