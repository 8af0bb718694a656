import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { weekFrom } from '../support/diary';
import { builtCommand, CASES } from './command';

const { folder, replay } = builtCommand();

function run(content: unknown, name = 'ready') {
  const file = join(folder, 'runner.json');
  writeFileSync(
    file,
    typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
  return replay([
    join(CASES, `${name}.xml`),
    '--tz',
    'Europe/London',
    '--date',
    '2026-06-17',
    '--json',
    '--runner',
    file,
  ]);
}

const dayWith = (content: unknown, name?: string) => JSON.parse(run(content, name).stdout)[0];

test('a week sets the recommended session, and leaves the specification’s', () => {
  const { session, recommended } = dayWith({ week: weekFrom('off off long-110 off off off off') });
  expect([session.kind, recommended]).toEqual([
    'quality',
    { kind: 'long', durationMin: 110, why: 'As planned.' },
  ]);
});

test('Unwell lasts until a later feeling clears it, in whatever order they are written', () => {
  expect(dayWith({ feelings: { '2026-06-15': 'unwell' } }).recommended).toMatchObject({
    kind: 'off',
    durationMin: null,
  });
  expect(dayWith({ feelings: { '2026-06-17': 'good', '2026-06-15': 'unwell' } })).toMatchObject({
    session: { cautions: ['after-unwell'] },
    recommended: { kind: 'easy' },
  });
});

test('a maximum heart rate sets the load', () => {
  expect(dayWith({ maxHr: 220 }, 'duplicate-workout').sevenDayLoad).toBeLessThan(
    0.8 * dayWith({}, 'duplicate-workout').sevenDayLoad,
  );
});

test('every entry has its learned week, or null', () => {
  expect(dayWith({}).learnedWeek).toBeNull();
  expect(dayWith({}, 'beginner').learnedWeek.filter(({ kind }: any) => kind !== 'off')).toEqual(
    Array(3).fill({ kind: 'easy', minutes: 25 }),
  );
});

test('a byte-order mark, Windows line ends and nulls change nothing', () => {
  expect(dayWith('\uFEFF{\r\n"week": null, "maxHr": null\r\n}\r\n')).toEqual(dayWith({}));
});

test('a word counts in any case, and with spaces around it', () => {
  const planned = (kind: string) =>
    dayWith({ plans: { '2026-06-17': { kind, minutes: 40 } } }).recommended;
  expect([planned('Easy'), planned(' easy ')]).toEqual(
    Array(2).fill({ kind: 'easy', durationMin: 40, why: 'As planned.' }),
  );
});

test.each([
  [{ plans: { '2026-06-17': { kind: 'other' } } }, 'other'],
  [{ race: { date: '2026-06-17', distance: '10K' } }, 'race'],
])('%j leads with %s, which has no length', (content, kind) =>
  expect(dayWith(content).recommended).toMatchObject({ kind, durationMin: null }),
);

test.each([
  ['{ "week": ', /is not JSON/],
  ['[]', /must hold an object/],
  [{ maxhr: 180 }, /unknown key, "maxhr"/],
  [{ maxHr: 99 }, /"maxHr": it must be a whole number from 100 to 230/],
  [{ maxHr: '186' }, /"maxHr"/],
  [{ week: weekFrom('off off') }, /"week": it must be a list of 7 days/],
  [
    { week: weekFrom('off tempo-40 off off off off off') },
    /"week\.1\.kind": it must be off, easy, quality, long or other/,
  ],
  [{ week: weekFrom('off easy off off off off off') }, /lacks "week\.1\.minutes"/],
  [{ week: weekFrom('off easy-900 off off off off off') }, /"week\.1\.minutes".*10 to 360/],
  [{ feelings: ['good'] }, /"feelings"/],
  [{ feelings: { '2026-02-30': 'good' } }, /"feelings\.2026-02-30".*YYYY-MM-DD/],
  [{ feelings: { '2026-06-15': 'meh' } }, /"feelings\.2026-06-15".*good, tired, unwell or injured/],
  [
    { plans: { '2026-06-17': { kind: 'easy', minutes: 40, pace: 5 } } },
    /unknown key, "plans\.2026-06-17\.pace"/,
  ],
  [{ plans: { Wednesday: { kind: 'off' } } }, /"plans\.Wednesday".*YYYY-MM-DD/],
  [{ race: { date: '2026-07-12', distance: 'mile' } }, /"race\.distance".*5k, 10k/],
  [{ race: { distance: 'half' } }, /lacks "race\.date"/],
  [Buffer.from('\uFEFF{}', 'utf16le'), /is not UTF-8/],
  [' '.repeat(1_000_001), /larger than/],
])('bad file %#: the message names the cause', (content, cause) => {
  expect(run(content)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(cause),
  });
});
