import { HOUR, MINUTE, parseDate } from '@/engine/support/calendar';
import { lastDayOf } from '@/preview/export/read-export';

import {
  beats,
  element,
  END,
  EXPORT,
  HEART_RATE,
  heartStatistics,
  hrv,
  metadata,
  problemOf,
  read,
  readRows,
  record,
  RESTING,
  sleep,
  START,
  workout,
} from './builders';

const span = { start: START, end: END, source: 'Ring' };
const firstHrv = async (row) => (await readRows(row)).samples.hrv[0];

test('turns each type that the app uses into samples, and skips the rest', async () => {
  expect(await read(EXPORT)).toEqual({
    exportedAt: Date.UTC(2026, 5, 17, 19),
    unreadableRows: 0,
    samples: {
      birthYear: 1988,
      sleep: [{ ...span, stage: 'deep', zone: 'Asia/Tokyo' }],
      hrv: [
        { ...span, source: '我的Apple\u00a0Watch', value: 48.5, typedIn: false, fromWatch: true },
      ],
      restingHr: [{ ...span, value: 49, typedIn: false, fromWatch: false }],
      vo2Max: [{ ...span, value: 51.2, typedIn: false }],
      workouts: [
        { ...span, activity: 'run', durationMin: 55, averageHr: 141, hardestHr: null },
        {
          start: END + HOUR,
          end: END + 140 * MINUTE,
          source: 'Ring',
          activity: 'run',
          durationMin: 55,
          averageHr: 152,
          hardestHr: 152,
        },
      ],
    },
  });
});

test('leaves duplicates and implausible values for the engine to judge', async () => {
  const { samples } = await readRows(hrv(), hrv(), hrv({ value: 9000 }));
  expect(samples.hrv.map(({ value }) => value)).toEqual([48.5, 48.5, 9000]);
});

test('names each stage of sleep and time awake', async () => {
  const stages = ['AsleepCore', 'AsleepREM', 'AsleepUnspecified', 'Asleep', 'Awake', 'InBed'];
  const { samples, unreadableRows } = await readRows(...stages.map((stage) => sleep(stage)));
  expect(samples.sleep.map(({ stage }) => stage).join()).toBe('core,rem,asleep,asleep,awake,inBed');
  expect(unreadableRows).toBe(0);
});

test('a missing or unknown zone is null', async () => {
  const unknown = sleep('Asleep', metadata('HKTimeZone', 'Atlantis/Capital'));
  const { samples } = await readRows(unknown, sleep('Asleep'));
  expect(samples.sleep.map(({ zone }) => zone)).toEqual([null, null]);
});

test('marks what was typed in, wherever the entry sits', async () => {
  const entered = (value) => metadata('HKWasUserEntered', value);
  const rows = [hrv({}, entered(1)), hrv({}, entered(0)), hrv({}, beats(2), entered(1)), hrv()];
  const { samples } = await readRows(...rows);
  expect(samples.hrv.map(({ typedIn }) => typedIn)).toEqual([true, false, true, false]);
});

test.each([
  ['&lt;&lt;HKDevice: 0x1&gt;, name:Wrist, model:Watch, hardware:Watch7,5&gt;', true],
  ['&lt;&lt;HKDevice: 0x1&gt;, name:Sport Watch, model:Pace 3, hardware:Watch&gt;', false],
  [undefined, false],
])('goes by the model of the device %s', async (device, fromWatch) => {
  const { samples } = await readRows(hrv({ device }), record(RESTING, { device, value: 50 }));
  expect(samples).toMatchObject({ hrv: [{ fromWatch }], restingHr: [{ fromWatch }] });
});

test('decodes entities', async () => {
  const row = hrv({ sourceName: 'Run &amp; Rest&#160;&#x2665;' });
  expect(await firstHrv(row)).toMatchObject({ source: 'Run & Rest\u00a0♥' });
});

test('converts units', async () => {
  const { samples } = await readRows(
    hrv({ unit: 's', value: 0.05 }),
    workout({ duration: 1800, durationUnit: 's' }),
    workout({ duration: '0,75', durationUnit: 'hr' }),
  );
  expect(samples.hrv[0].value).toBe(50);
  expect(samples.workouts.map(({ durationMin }) => durationMin)).toEqual([30, 45]);
});

test("takes a workout's own heart rate and not that of its legs", async () => {
  const leg = element('WorkoutActivity', { duration: 5 }, heartStatistics(170));
  const { samples } = await readRows(workout({}, heartStatistics(140), leg), workout({}, leg));
  expect(samples.workouts.map(({ averageHr }) => averageHr)).toEqual([140, null]);
});

test('a workout needs no duration, heart rate or known activity', async () => {
  const row = workout({ duration: undefined, workoutActivityType: 'HKWorkoutActivityTypeCurling' });
  expect((await readRows(row)).samples.workouts).toEqual([
    { ...span, activity: 'other', durationMin: null, averageHr: null, hardestHr: null },
  ]);
});

test('a record inside a workout does not end it', async () => {
  const row = workout({}, record(HEART_RATE, { value: 150 }), heartStatistics(140));
  expect((await readRows(row)).samples.workouts).toMatchObject([{ averageHr: 140 }]);
});

describe('a bad field does not lose its row', () => {
  const whole = { ...span, activity: 'run', durationMin: 55, averageHr: 140, hardestHr: null };
  const rated = (attributes, ...children) => workout(attributes, heartStatistics(140), ...children);

  test.each([
    ['a negative duration', rated({ duration: -55 }), { durationMin: -55 }],
    ['a garbled duration', rated({ duration: 'long' }), { durationMin: null }],
    ['an unknown duration unit', rated({ durationUnit: 'km' }), { durationMin: null }],
    ['no duration unit', rated({ durationUnit: undefined }), {}],
    ['no activity', rated({ workoutActivityType: undefined }), { activity: 'other' }],
    ['no source', rated({ sourceName: undefined }), { source: '' }],
    ['no end', rated({ endDate: undefined }), { end: START + 55 * MINUTE }],
    ['a garbled start', rated({ startDate: 'dawn' }), { start: END - 55 * MINUTE }],
    ['a garbled average', workout({}, heartStatistics('high')), { averageHr: null }],
    ['an unknown average unit', rated().replace('count/min', 'kg'), { averageHr: null }],
    ['a stray quote in a child', rated({}, metadata('Shoe', 'The 6" boot')), {}],
  ])('a workout with %s', async (_, row, fields) => {
    const { samples, unreadableRows } = await readRows(row);
    expect(samples.workouts).toEqual([{ ...whole, ...fields }]);
    expect(unreadableRows).toBe(0);
  });

  test('a reading with one good date is taken at that moment', async () => {
    const { samples } = await readRows(hrv({ endDate: undefined }), hrv({ startDate: 'dawn' }));
    expect(samples.hrv).toMatchObject([
      { start: START, end: START },
      { start: END, end: END },
    ]);
  });

  test('an end written as a second startDate is a missing end', async () => {
    const { samples } = await readRows(hrv().replace('endDate', 'startDate'));
    expect(samples.hrv).toMatchObject([{ start: START, end: START }]);
  });
});

describe('an unreadable row is counted and costs no other row', () => {
  test.each([
    ['a value that is no number', hrv({ value: 'NaN' })],
    ['no value', hrv({ value: undefined })],
    ['an unknown unit', hrv({ unit: 'kg' })],
    ['no possible date', hrv({ startDate: '2026-02-30 03:00:00 +0100', endDate: undefined })],
    ['sleep without an end', sleep('Asleep').replace('endDate', 'until')],
    ['an end before the start', hrv({ endDate: '2026-06-17 02:00:00 +0100' })],
    ['an unknown stage', sleep('Dozing')],
    ['no type', record(undefined, { value: 1 })],
    ['a workout with one date and no duration', workout({ endDate: '', duration: 'long' })],
    ['a workout with one date and an impossible duration', workout({ endDate: '', duration: 1e9 })],
    ['a stray quote', hrv({ sourceName: 'The 6" ring' })],
    ['a lost closing tag', hrv({}, beats(1)).replace('</Record>', '')],
    ['a lost closing tag on a child', hrv({}, '<MetadataEntry key="a" value="b">')],
    ['half a tag', hrv().slice(0, 90)],
    ['a garbled birthday', element('Me', { HKCharacteristicTypeIdentifierDateOfBirth: 'May' })],
    ['a garbled export date', element('ExportDate', { value: 'today' })],
  ])('%s', async (_, row) => {
    const { samples, unreadableRows } = await readRows(hrv({ value: 1 }), row, hrv({ value: 2 }));
    expect(unreadableRows).toBe(1);
    expect(samples).toMatchObject({ hrv: [{ value: 1 }, { value: 2 }], sleep: [], workouts: [] });
  });
});

test('a bad row of a type that the app does not use is not counted', async () => {
  const rows = [hrv(), record('HKQuantityTypeIdentifierStepCount', { value: 'many' })];
  expect((await readRows(...rows)).unreadableRows).toBe(0);
});

test('an export in which no row can be read is refused', async () => {
  const buddhistYear = '2569-06-17 03:00:00 +0700';
  const row = hrv({ startDate: buddhistYear, endDate: buddhistYear });
  expect(await problemOf(readRows(row, row))).toBe('nothing-readable');
});

test("the last day is the export's local date, or else that of its newest sample", async () => {
  expect(lastDayOf(await read(EXPORT), 'Asia/Tokyo')).toBe(parseDate('2026-06-18'));
  expect(lastDayOf(await readRows(hrv()), 'America/New_York')).toBe(parseDate('2026-06-16'));
});
