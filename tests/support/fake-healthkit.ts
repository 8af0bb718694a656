/** The native half of react-native-health, with the shapes that its Objective-C source gives. */
import dayjs from 'dayjs';

import { noSamples } from '@/engine/readings/samples';

const stamp = (at: number) => dayjs(at).format('YYYY-MM-DDTHH:mm:ss.SSSZZ');

const STAGE = {
  core: 'CORE',
  deep: 'DEEP',
  rem: 'REM',
  asleep: 'ASLEEP',
  inBed: 'INBED',
  awake: 'AWAKE',
};
const ACTIVITY = { run: 'Running', walk: 'Walking', strength: 'FunctionalStrengthTraining' };
const LOCKED = 'Protected health data is inaccessible';
/** These give an error's code; the rest bury it in the message. */
const CODED = ['getSleepSamples', 'getRestingHeartRateSamples', 'getDateOfBirth'];

const untouched = () => ({
  samples: noSamples() as any,
  /** Names of calls that come back empty, as denied types do; `true` denies all. */
  denied: [] as string[] | true,
  failure: null as 'locked' | 'broken' | 'hanging' | null,
  /** Answers wait for this. */
  gate: Promise.resolve(),
  calls: [] as { method: string; options: any }[],
});

export const health = { ...untouched(), reset: () => void Object.assign(health, untouched()) };

function errorFor(method: string) {
  const [code, text] = health.failure === 'locked' ? [6, LOCKED] : [61, 'Something else'];
  return CODED.includes(method)
    ? { code: `ECOM.APPLE.HEALTHKIT${code}`, domain: 'com.apple.healthkit', message: text }
    : { message: `error getting samples: Error Domain=com.apple.healthkit Code=${code} "${text}"` };
}

function answer(
  method: string,
  options: any,
  callback: any,
  result: (inRange: (rows: any[]) => any[]) => unknown,
) {
  health.calls.push({ method, options });
  if (health.failure === 'hanging') return;
  const denied = health.denied === true || health.denied.includes(method);
  // The library parses only dates that have milliseconds.
  const [from, to] = [options.startDate, options.endDate].map((date) =>
    /\.\d{3}Z$/.test(date) ? Date.parse(date) : NaN,
  );
  const value = result((rows) =>
    denied
      ? []
      : rows
          .filter(({ start }) => start >= from && start < to)
          .sort((a, b) => a.end - b.end)
          .slice(0, options.limit),
  );
  const error = health.failure && errorFor(method);
  void health.gate.then(() => (error ? callback(error) : callback(null, value)));
}

const row = (sample: any, value: unknown) => ({
  id: `${sample.start}`,
  value,
  startDate: stamp(sample.start),
  endDate: stamp(sample.end),
  sourceName: sample.source,
  sourceId: sample.fromWatch === false ? 'com.example.ring' : 'com.apple.health.0A1B',
  ...(sample.typedIn && { metadata: { HKWasUserEntered: 1 } }),
});

const workoutRow = (workout: any) => ({
  id: `${workout.source}-${workout.start}`,
  activityName: ACTIVITY[workout.activity] ?? 'Other',
  start: stamp(workout.start),
  end: stamp(workout.end),
  sourceName: workout.source,
});

function heartRates() {
  return health.samples.workouts.flatMap(({ start, end, averageHr, sampledEveryMin = 1 }: any) =>
    Array.from({ length: averageHr ? (end - start) / 60_000 / sampledEveryMin : 0 }, (_, i) => {
      const time = start + i * sampledEveryMin * 60_000;
      return { start: time, end: time, value: averageHr, source: 'Watch' };
    }),
  );
}

/** A class, because under the New Architecture a module's methods sit on its prototype. */
export class FakeHealthKit {}

const quantities =
  (list: () => any[], scale = 1) =>
  (inRange: any) =>
    inRange(list()).map((s: any) => row(s, s.value * scale));

const RESULTS = {
  initHealthKit: () => true,
  getSleepSamples: (inRange: any) =>
    inRange(health.samples.sleep).map((s: any) => row(s, STAGE[s.stage])),
  getHeartRateVariabilitySamples: quantities(() => health.samples.hrv, 1 / 1000),
  getRestingHeartRateSamples: quantities(() => health.samples.restingHr),
  getVo2MaxSamples: quantities(() => health.samples.vo2Max),
  getHeartRateSamples: quantities(heartRates),
  getSamples: (inRange: any, { type }: any) =>
    type === 'Workout' ? inRange(health.samples.workouts).map(workoutRow) : [],
  getAnchoredWorkouts: (inRange: any) => ({
    anchor: 'AAAA',
    data: inRange(health.samples.workouts)
      .filter((workout: any) => workout.durationMin !== null)
      .map((workout: any) => ({ ...workoutRow(workout), duration: workout.durationMin * 60 })),
  }),
  getDateOfBirth: () => {
    const year = health.denied === true ? null : health.samples.birthYear;
    return { value: year && `${year}-01-01T00:00:00.000+0000`, age: year && 2026 - year };
  },
};

for (const [method, result] of Object.entries(RESULTS)) {
  FakeHealthKit.prototype[method] = (options: any, callback: any) =>
    answer(method, options, callback, (inRange) => result(inRange, options));
}
