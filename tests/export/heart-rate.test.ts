import * as fc from 'fast-check';

import { readExport } from '@/preview/export/read-export';

import {
  dateAt,
  element,
  event,
  healthData,
  heartRate,
  heartStatistics,
  hrv,
  metadata,
  read,
  readRows,
  record,
  reverseAttributes,
  workout,
  zipOf,
} from './builders';

const averagesOf = ({ samples }) => samples.workouts.map(({ averageHr }) => averageHr);
const run = (from, to, ...children) =>
  workout({ startDate: dateAt(from), endDate: dateAt(to) }, ...children);
const ride = (...args) => run(...args).replace('Running', 'Cycling');

/** 40 minutes at 160 around 20 at 100: 140 in all, and 160 without the middle. */
const RECORDS = heartRate(160, 0, 20) + heartRate(100, 20, 40) + heartRate(160, 40, 60);
const CONTEXT = metadata('HKMetadataKeyHeartRateMotionContext', 2);
const STEPS = record('HKQuantityTypeIdentifierStepCount', { value: 90 });

describe("a workout's heart rate comes from the records", () => {
  const stopped = (pause, resume) => run(0, 60, event(pause, 20), event(resume, 40));
  const leg = element('WorkoutActivity', {}, event('Pause', 20), heartStatistics(170));

  test.each([
    ['before it', RECORDS + workout(), 140],
    ['after it', workout() + RECORDS, 140],
    ['inside it', workout({}, RECORDS), 140],
    ['with their attributes in reverse', reverseAttributes(RECORDS) + workout(), 140],
    ['on a 12-hour clock', RECORDS.replaceAll(' +0100', ' AM +0100') + workout(), 140],
    ['in another unit', heartRate(2.5, 0, 60, { unit: 'count/s' }) + workout(), 150],
    ['that start just before it', heartRate(150, -2, 60) + workout(), 150],
    [
      'as a span and single readings',
      heartRate(100, 0, 60) + heartRate(160, 1).repeat(36) + workout(),
      101.5,
    ],
    ['whatever their other metadata', heartRate(150, 0, 60, {}, CONTEXT) + workout(), 150],
    ['without the zeros of a loose strap', RECORDS + heartRate(0, 5) + workout(), 140],
    ['less a pause', RECORDS + stopped('Pause', 'Resume'), 160],
    ['less an automatic pause', RECORDS + stopped('MotionPaused', 'MotionResumed'), 160],
    ['whatever its other events', RECORDS + stopped('PauseOrResumeRequest', 'Lap'), 140],
    ["whatever its legs' children", RECORDS + workout({}, leg), 140],
    ['when its average is garbled', RECORDS + workout({}, heartStatistics('high')), 140],
    ['when its average is impossible', RECORDS + workout({}, heartStatistics(0)), 140],
  ])('%s', async (_, rows, average) => {
    const xml = healthData(rows);
    for (const file of [xml, await zipOf({ 'export.xml': xml })]) {
      const found = await read(file);
      expect([averagesOf(found), found.unreadableRows]).toEqual([[average], 0]);
    }
  });

  test('for each of several workouts, overlapping or not', async () => {
    const rows = [RECORDS, run(0, 60), run(0, 20), run(20, 40), run(300, 330)];
    expect(averagesOf(await readRows(...rows))).toEqual([140, 160, 100, null]);
  });

  test('a second apart and across the hour, with decimals', async () => {
    const records = Array.from({ length: 3600 }, (_, second) =>
      heartRate(second < 900 ? 99.1234 : 150, 30 + second / 60),
    );
    const found = await readRows(...records, run(30, 90));
    expect(averagesOf(found)).toEqual([expect.closeTo((99.1234 + 3 * 150) / 4, 9)]);
  });

  test('wherever in a long file the last of them ends', async () => {
    const long = heartRate(150, 0, 60, {}, metadata('Note', 'x'.repeat(3_000_000)));
    const found = await readRows(STEPS.repeat(9000), long, STEPS.repeat(9000), workout());
    expect(averagesOf(found)).toEqual([150]);
  });

  test('in any order, and in an export that holds them all twice', async () => {
    const rows = [
      ...Array.from({ length: 30 }, (_, index) => heartRate(120 + index * 1.1, index * 2)),
      heartRate(99, 10),
      heartRate(171, 25, 55),
      run(0, 60, event('Resume', 15), event('Pause', 8)),
      hrv(),
    ];
    const [average] = averagesOf(await readRows(...rows));
    expect(average).toBeGreaterThan(120);
    const twice = fc.shuffledSubarray([...rows, ...rows], { minLength: 2 * rows.length });
    await fc.assert(
      fc.asyncProperty(twice, async (jumbled) => {
        expect(averagesOf(await readRows(...jumbled))).toEqual([average, average]);
      }),
      { seed: 20260617, numRuns: 50 },
    );
  });
});

test.each([
  ['a run with an average of its own', RECORDS + run(0, 60, heartStatistics(133)), 133, 160],
  ['a run without records', run(0, 60, heartStatistics(133)), 133, null],
  [
    'a run over midnight',
    heartRate(120, -150, -120) + heartRate(160, -120, -90) + run(-150, -90),
    140,
    160,
  ],
  ['a ride', RECORDS + ride(0, 60), 140, null],
])('the hardest minutes of %s', async (_, rows, averageHr, hardestHr) => {
  expect((await readRows(rows)).samples.workouts).toMatchObject([{ averageHr, hardestHr }]);
});

describe('the records are not used', () => {
  const typedIn = heartRate(150, 0, 60, {}, CONTEXT, metadata('HKWasUserEntered', 1));

  test.each([
    ['when the workout has its own average', RECORDS + workout({}, heartStatistics(133)), 133],
    ['when they cover under half of it', heartRate(150, 0, 27) + workout(), null],
    ['when they were typed in', typedIn + workout(), null],
    ["when they are the whole day's average", heartRate(70, -180, 1260) + workout(), null],
  ])('%s', async (_, rows, average) => {
    expect(averagesOf(await readRows(rows))).toEqual([average]);
  });
});

describe.each([
  ['a garbled value', (minute) => heartRate('fast', minute)],
  ['an unknown unit', (minute) => heartRate(150, minute, minute, { unit: 'kg' })],
  ['an end before its start', (minute) => heartRate(150, minute, minute - 1)],
  ['only an end to go by', (minute) => heartRate('fast', minute, minute, { startDate: 'dawn' })],
  ['its attributes in reverse', (minute) => reverseAttributes(heartRate('fast', minute))],
  ['a stray quote', (minute) => heartRate(150, minute, minute, { sourceName: 'The 6" ring' })],
  ['a lost closing tag', (minute) => heartRate(150, minute).replace('/>', '>')],
  ['half a tag', (minute) => heartRate(150, minute).slice(0, -20)],
])('an unreadable record with %s', (_, bad) => {
  test('is counted once if a workout needed it', async () => {
    const found = await readRows(bad(30), RECORDS, workout(), workout());
    expect([averagesOf(found), found.unreadableRows]).toEqual([[140, 140], 1]);
  });

  test('is not counted otherwise', async () => {
    const rated = ride(100, 160, heartStatistics(133));
    expect((await readRows(bad(130), bad(400), RECORDS, workout(), rated)).unreadableRows).toBe(0);
  });
});

describe('how much of the file is read', () => {
  async function timesRead(...rows) {
    const blob = new Blob([healthData(RECORDS, STEPS.repeat(100_000), ...rows)]);
    let bytes = 0;
    const slice = (start, end) => {
      bytes += end - start;
      return blob.slice(start, end);
    };
    await readExport({ size: blob.size, slice });
    return bytes / blob.size;
  }

  test('all of it once, when no workout needs the records', async () => {
    expect(await timesRead(RECORDS, ride(0, 60, heartStatistics(133)))).toBeCloseTo(1, 1);
  });

  test('and otherwise again as far as the last record', async () => {
    expect(await timesRead(workout())).toBeLessThan(1.2);
    expect(await timesRead(RECORDS, workout())).toBeCloseTo(2, 1);
  });
});
