import { fakeCompanion, health } from '../support/phone';

import { MINUTE } from '@/engine/support/calendar';
import { noSamples } from '@/engine/readings/samples';
import { appleHealth } from '@/health/apple/apple-health';
import { at, measured, slept, trained } from '../support/diary';

const SPAN = { start: at(-2, 0), end: at(1, 0) };

function read(samples: object) {
  health.samples = { ...noSamples(), ...samples };
  return appleHealth.read(SPAN);
}

test('asks to read seven types and to write none', async () => {
  await appleHealth.requestAccess();
  expect(health.calls[0].options.permissions).toEqual({
    read: [
      'HeartRateVariability',
      'RestingHeartRate',
      'SleepAnalysis',
      'Workout',
      'Vo2Max',
      'HeartRate',
      'DateOfBirth',
    ],
    write: [],
  });
});

test('starts the observers again once the sheet is answered', async () => {
  let answer = () => {};
  health.gate = new Promise((resolve) => (answer = resolve));
  const asking = appleHealth.requestAccess();
  expect(fakeCompanion.observerStarts).toBe(0);
  answer();
  await asking;
  expect(fakeCompanion.observerStarts).toBe(1);
});

test('turns HRV from seconds into milliseconds, and tells the watch, other apps and typed values apart', async () => {
  const hrv = [
    measured(at(0, 3), 57.3),
    measured(at(0, 4), 90, { fromWatch: false }),
    measured(at(0, 5), 44, { typedIn: true }),
  ];
  expect((await read({ hrv })).hrv).toEqual(hrv);
});

test('keeps each stage of sleep and time awake', async () => {
  const sleep = ['inBed', 'asleep', 'core', 'deep', 'rem', 'awake'].map((stage, i) =>
    slept(at(0, i), at(0, i + 1), { stage }),
  );
  expect((await read({ sleep })).sleep).toEqual(sleep);
});

test('keeps the zone of a sleep sample, unless the device does not know it', async () => {
  const sleep = ['Asia/Tokyo', 'Mars/Olympus', '', null].map((zone, i) =>
    slept(at(0, i), at(0, i + 1), { zone }),
  );
  expect((await read({ sleep })).sleep.map(({ zone }) => zone)).toEqual([
    'Asia/Tokyo',
    null,
    null,
    null,
  ]);
});

test('reads only samples that start in the span', async () => {
  const { restingHr } = await read({
    restingHr: [measured(at(-3, 9), 48), measured(at(-1, 9), 49)],
  });
  expect(restingHr.map(({ value }) => value)).toEqual([49]);
});

test('joins a workout’s duration and heart rate, and keeps one that has no metadata', async () => {
  const workouts = [
    trained(at(-1, 9), 60, { durationMin: 52, averageHr: 141, hardestHr: 141 }),
    trained(at(-1, 15), 30, { durationMin: null, activity: 'strength', hardestHr: null }),
  ];
  expect((await read({ workouts })).workouts).toEqual(workouts);
});

test.each(['multisport', 'cooldown', 'other'])(
  'knows %s, which the library calls Other',
  async (activity) => {
    const { workouts } = await read({ workouts: [trained(at(-1, 9), 60, { activity })] });
    expect(workouts[0].activity).toBe(activity);
  },
);

describe('a workout’s heart rate', () => {
  const START = at(-2, 9);
  const minute = (n: number) => START + n * MINUTE;
  const averageOf = async (minutes: number, more: object) =>
    (await read({ workouts: [trained(START, minutes, more)] })).workouts[0].averageHr;

  test('crosses as one row for each 3 minutes, however often it was sampled', async () => {
    expect(await averageOf(60, { averageHr: 141.3, sampledEveryMin: 1 / 12 })).toBe(141.3);
    expect(health.rows.readHeartRate).toBe(20);
    expect(health.rows.getHeartRateSamples).toBeUndefined();
  });

  test('is found in a workout that iOS has condensed', async () => {
    expect(await averageOf(60, { averageHr: 150, condensed: true })).toBe(150);
  });

  test('weighs a short last bucket by its time', async () => {
    const heartRateAt = (time: number) => (time < minute(9) ? 140 : 180);
    expect(await averageOf(10, { heartRateAt })).toBe(144);
  });

  test.each([
    ['pause', 'resume'],
    ['motion paused', 'motion resumed'],
  ])('leaves out the time from "%s" to "%s"', async (pause, resume) => {
    const events = [
      [minute(5), 'pause or resume request'],
      [minute(10), pause],
      [minute(20), 'segment'],
      [minute(50), resume],
    ];
    const heartRateAt = (time: number) => (time >= minute(10) && time < minute(50) ? 80 : 150);
    expect(await averageOf(60, { events, heartRateAt })).toBe(150);
  });

  test('is not asked for when the whole workout is paused', async () => {
    expect(await averageOf(60, { averageHr: 80, events: [[START, 'pause']] })).toBeNull();
    expect(health.calls.map(({ method }) => method)).not.toContain('readHeartRate');
  });

  test('is not taken from a few background readings', async () => {
    expect(await averageOf(60, { averageHr: 62, sampledEveryMin: 10 })).toBeNull();
  });

  test('stays cheap for a watch left running for days, and covers all of them', async () => {
    const heartRateAt = (time: number) => (time < minute(94 * 6) ? 160 : 60);
    expect(await averageOf(94 * 60, { heartRateAt })).toBe(70);
    expect(health.rows.readHeartRate).toBe(120);
  });

  test.each([
    ['denied', { denied: ['getHeartRateSamples'] }],
    ['failing', { failure: 'broken', failingCall: 'readHeartRate' }],
  ])('is null when %s', async (_, fault) => {
    Object.assign(health, fault);
    expect(await averageOf(60, { averageHr: 150 })).toBeNull();
  });

  test('fails the read if the phone locks meanwhile', async () => {
    Object.assign(health, { failure: 'locked', failingCall: 'readHeartRate' });
    await expect(averageOf(60, { averageHr: 150 })).rejects.toMatchObject({ reason: 'locked' });
  });
});

describe('the first samples', () => {
  beforeEach(() => {
    const days = [-3, -900, -40];
    health.samples = {
      ...noSamples(),
      sleep: days.map((day) => slept(at(day, 0), at(day, 7))),
      hrv: days.map((day) => measured(at(day, 3), 50)),
      restingHr: days.map((day) => measured(at(day, 9), 48)),
      workouts: days.map((day) => trained(at(day, 12), 40, { averageHr: day > -50 ? 140 : null })),
    };
  });

  test('are the oldest of each type, at one row each', async () => {
    expect(await appleHealth.firstSamples()).toEqual({
      sleep: at(-900, 0),
      hrv: at(-900, 3),
      restingHr: at(-900, 9),
      vo2Max: null,
      workouts: at(-900, 12),
      heartRate: at(-40, 12),
    });
    expect(Math.max(...Object.values(health.rows))).toBe(1);
  });

  test('are null for a denied type', async () => {
    health.denied = ['getHeartRateVariabilitySamples', 'getHeartRateSamples'];
    expect(await appleHealth.firstSamples()).toMatchObject({
      sleep: at(-900, 0),
      hrv: null,
      heartRate: null,
    });
  });
});

test.each([1990, null])('reads a birth year of %s', async (birthYear) => {
  expect((await read({ birthYear })).birthYear).toBe(birthYear);
});

describe.each(['getSleepSamples', 'getHeartRateVariabilitySamples'] as const)(
  'an error from %s',
  (method) => {
    test.each([
      ['locked', 'locked'],
      ['broken', 'failed'],
    ] as const)('%s becomes the bare code "%s"', async (failure, message) => {
      health.failure = failure;
      const { call } = jest.requireActual('@/health/apple/healthkit');
      await expect(call(method, {})).rejects.toMatchObject({ reason: message, message });
    });
  },
);
