/**
 * The native half of react-native-health, with the shapes that its Objective-C source gives, and
 * the statistics that our own module reads from the same store.
 *
 * A workout may also have `sampledEveryMin`, `events` as [time, type] pairs, `heartRateAt(time)` in
 * place of a steady `averageHr`, and `condensed`, which leaves it one long heart-rate row.
 */
import dayjs from 'dayjs';

import { noSamples } from '@/engine/readings/samples';

import type { HeartRateAnswer, HeartRateQuery } from '../../modules/companion';

const stamp = (at: number) => dayjs(at).format('YYYY-MM-DDTHH:mm:ss.SSSZZ');

const STAGE = {
  core: 'CORE',
  deep: 'DEEP',
  rem: 'REM',
  asleep: 'ASLEEP',
  inBed: 'INBED',
  awake: 'AWAKE',
};
/** The library has no name for the newer ids. */
const ACTIVITY = {
  run: [37, 'Running'],
  walk: [52, 'Walking'],
  strength: [20, 'FunctionalStrengthTraining'],
  cycle: [13, 'Cycling'],
  cooldown: [80, 'Other'],
  multisport: [82, 'Other'],
};
const LOCKED = 'Protected health data is inaccessible';
/** These give an error's code; the rest bury it in the message. */
const CODED = ['getSleepSamples', 'getRestingHeartRateSamples', 'getDateOfBirth'];

const untouched = () => ({
  samples: noSamples() as any,
  /** Names of calls that come back empty, as denied types do; `true` denies all. */
  denied: [] as string[] | true,
  failure: null as 'locked' | 'broken' | 'hanging' | null,
  /** The one call that `failure` is for, if it is not for all. */
  failingCall: null as string | null,
  /** Answers wait for this. */
  gate: Promise.resolve(),
  calls: [] as { method: string; options: any }[],
  /** How many rows have crossed to JavaScript, by call. A workout's events count as rows. */
  rows: {} as Record<string, number>,
});

export const health = { ...untouched(), reset: () => void Object.assign(health, untouched()) };

function errorFor(method: string) {
  const [code, text] = health.failure === 'locked' ? [6, LOCKED] : [61, 'Something else'];
  return CODED.includes(method)
    ? { code: `ECOM.APPLE.HEALTHKIT${code}`, domain: 'com.apple.healthkit', message: text }
    : { message: `error getting samples: Error Domain=com.apple.healthkit Code=${code} "${text}"` };
}

const isDenied = (method: string) => health.denied === true || health.denied.includes(method);
const failureOf = (method: string) =>
  (health.failingCall ?? method) === method ? health.failure : null;

function count(method: string, value: any) {
  const rows: any[] = [value.data ?? value].flat();
  const crossing = rows.length + rows.flatMap((row) => row.workoutEvents ?? []).length;
  health.rows[method] = (health.rows[method] ?? 0) + crossing;
}

function answer(
  method: string,
  options: any,
  callback: any,
  result: (inRange: (rows: any[]) => any[]) => unknown,
) {
  health.calls.push({ method, options });
  if (failureOf(method) === 'hanging') return;
  // The library parses only dates that have milliseconds.
  const [from, to] = [options.startDate, options.endDate].map((date) =>
    /\.\d{3}Z$/.test(date) ? Date.parse(date) : NaN,
  );
  const value = result((rows) =>
    isDenied(method)
      ? []
      : rows
          .filter(({ start }) => start >= from && start < to)
          .sort((a, b) => (options.ascending ? a.end - b.end : b.end - a.end))
          .slice(0, options.limit),
  );
  const error = failureOf(method) && errorFor(method);
  if (!error) count(method, value);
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
  activityId: ACTIVITY[workout.activity]?.[0] ?? 3000,
  activityName: ACTIVITY[workout.activity]?.[1] ?? 'Other',
  start: stamp(workout.start),
  end: stamp(workout.end),
  sourceName: workout.source,
});

/** Our patch keeps these on the native side. */
const SPLITS = ['lap', 'segment', 'marker'];

const eventRows = ({ events = [] }: any) =>
  events
    .filter(([, eventType]: any) => !SPLITS.includes(eventType))
    .map(([at, eventType]: [number, string]) => ({
      eventType,
      startDate: stamp(at),
      endDate: stamp(at),
    }));

export function heartRateSamples({ start, end, averageHr, heartRateAt, sampledEveryMin = 1 }: any) {
  const step = Math.round(sampledEveryMin * 60_000);
  const length = averageHr || heartRateAt ? Math.ceil((end - start) / step) : 0;
  return Array.from({ length }, (_, i) => {
    const time = start + i * step;
    return { start: time, end: time, value: heartRateAt?.(time) ?? averageHr, source: 'Watch' };
  });
}

const heartRates = () =>
  health.samples.workouts.flatMap((workout: any) =>
    workout.condensed
      ? { start: workout.start, end: workout.end, value: workout.averageHr, source: 'Watch' }
      : heartRateSamples(workout),
  );

export async function heartRateStatistics(query: HeartRateQuery): Promise<HeartRateAnswer> {
  health.calls.push({ method: 'readHeartRate', options: query });
  const failure = failureOf('readHeartRate');
  await (failure === 'hanging' ? new Promise(() => {}) : health.gate);
  if (failure === 'broken') throw new Error('The query failed.');
  if (failure || isDenied('getHeartRateSamples')) return { buckets: [], locked: Boolean(failure) };

  const { spans, anchor } = query;
  const width = query.bucketMin * 60_000;
  const matches = ({ start, end }: any) =>
    spans.some((span) => end >= span.start && start < span.end);
  const values = new Map<number, number[]>();
  for (const workout of health.samples.workouts.filter(matches)) {
    // A condensed sample matches as a whole, and then all its values count.
    for (const sample of heartRateSamples(workout).filter((s) => workout.condensed || matches(s))) {
      const start = anchor + Math.floor((sample.start - anchor) / width) * width;
      if (!values.has(start)) values.set(start, []);
      values.get(start)!.push(sample.value);
    }
  }
  const buckets = [...values].map(([start, all]) => ({
    start,
    end: start + width,
    value: all.reduce((sum, value) => sum + value) / all.length,
  }));
  count('readHeartRate', buckets);
  return { buckets, locked: false };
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
    inRange(health.samples.sleep).map((s: any) => ({
      ...row(s, STAGE[s.stage]),
      timeZone: s.zone ?? null,
    })),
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
      .map((workout: any) => ({
        ...workoutRow(workout),
        duration: workout.durationMin * 60,
        workoutEvents: eventRows(workout),
      })),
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
