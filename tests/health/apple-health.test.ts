import { health } from '../support/phone';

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

test('reads only samples that start in the span', async () => {
  const { restingHr } = await read({
    restingHr: [measured(at(-3, 9), 48), measured(at(-1, 9), 49)],
  });
  expect(restingHr.map(({ value }) => value)).toEqual([49]);
});

test('joins a workout’s duration and heart rate, and keeps one that has no metadata', async () => {
  const workouts = [
    trained(at(-1, 9), 60, { durationMin: 52, averageHr: 141 }),
    trained(at(-1, 15), 30, { durationMin: null, activity: 'strength' }),
  ];
  expect((await read({ workouts })).workouts).toEqual(workouts);
});

test('takes a few background readings for no heart rate', async () => {
  const { workouts } = await read({
    workouts: [trained(at(-1, 9), 60, { averageHr: 62, sampledEveryMin: 10 })],
  });
  expect(workouts[0].averageHr).toBeNull();
});

test('reads at most a day of heart rate for a watch that was left running', async () => {
  await read({ workouts: [trained(at(-2, 9), 94 * 60)] });
  const { startDate, endDate } = health.calls.find(
    ({ method }) => method === 'getHeartRateSamples',
  )!.options;
  expect(Date.parse(endDate) - Date.parse(startDate)).toBe(24 * 3_600_000);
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
