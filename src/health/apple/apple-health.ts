import { DAY } from '@/engine/support/calendar';
import type {
  FirstSamples,
  HeartSample,
  QuantitySample,
  Samples,
  SleepSample,
  SleepStage,
  Span,
  WorkoutSample,
} from '@/engine/readings/samples';
import { minutesOf } from '@/engine/support/spans';
import { exact, mean } from '@/engine/support/stats';
import { activityNamed } from '../activities';
import { HealthError, type HealthSource } from '../source';
import { call, rangeOf, type QuantityRow, type SleepRow } from './healthkit';

const READ_PERMISSIONS = [
  'HeartRateVariability',
  'RestingHeartRate',
  'SleepAnalysis',
  'Workout',
  'Vo2Max',
  'HeartRate',
  'DateOfBirth',
];

const STAGES: Partial<Record<string, SleepStage>> = {
  CORE: 'core',
  DEEP: 'deep',
  REM: 'rem',
  ASLEEP: 'asleep',
  AWAKE: 'awake',
  INBED: 'inBed',
};

/** Apple's devices add their own id to this; the Health app, for typed-in values, does not. */
const APPLE_DEVICE = 'com.apple.health.';

/** Sparser samples than this are the watch's background readings, not a record of the workout. */
const WIDEST_SAMPLING_MIN = 3;

function quantityOf(row: QuantityRow): QuantitySample {
  return {
    start: Date.parse(row.startDate),
    end: Date.parse(row.endDate),
    value: row.value,
    source: row.sourceName,
    typedIn: Boolean(row.metadata?.HKWasUserEntered),
  };
}

function heartSampleOf(row: QuantityRow): HeartSample {
  return Object.assign(quantityOf(row), { fromWatch: row.sourceId.startsWith(APPLE_DEVICE) });
}

function sleepOf(rows: SleepRow[]): SleepSample[] {
  const samples: SleepSample[] = [];
  for (const { value, startDate, endDate, sourceName: source } of rows) {
    const stage = STAGES[value];
    if (stage)
      samples.push({
        start: Date.parse(startDate),
        end: Date.parse(endDate),
        stage,
        source,
        zone: null,
      });
  }
  return samples;
}

/** Heart rate and age are optional, so only a locked phone fails the read. */
async function optional<T>(result: Promise<T>): Promise<T | null> {
  try {
    return await result;
  } catch (error) {
    if (error instanceof HealthError && error.reason === 'locked') throw error;
    return null;
  }
}

async function averageHeartRate({ start, end }: Span): Promise<number | null> {
  // A watch left running for days must not load days of samples.
  const span = { start, end: Math.min(end, start + DAY) };
  const rows = (await optional(call('getHeartRateSamples', rangeOf(span)))) ?? [];
  return rows.length * WIDEST_SAMPLING_MIN < minutesOf(span)
    ? null
    : mean(rows.map((row) => row.value));
}

async function readWorkouts(span: Span): Promise<WorkoutSample[]> {
  const options = { ...rangeOf(span), type: 'Workout' };
  const [rows, anchored] = await Promise.all([
    call('getSamples', options),
    call('getAnchoredWorkouts', options),
  ]);
  const durations = new Map(anchored.data.map(({ id, duration }) => [id, duration / 60]));
  return Promise.all(
    rows.map(async (row) => {
      const times = { start: Date.parse(row.start), end: Date.parse(row.end) };
      return {
        ...times,
        activity: activityNamed(row.activityName),
        durationMin: durations.get(row.id) ?? null,
        averageHr: await averageHeartRate(times),
        source: row.sourceName,
      };
    }),
  );
}

async function read(span: Span): Promise<Samples> {
  const range = rangeOf(span);
  const [sleep, hrv, restingHr, vo2Max, workouts, birth] = await Promise.all([
    call('getSleepSamples', range),
    call('getHeartRateVariabilitySamples', range),
    call('getRestingHeartRateSamples', range),
    call('getVo2MaxSamples', range),
    readWorkouts(span),
    optional(call('getDateOfBirth', {})),
  ]);
  return {
    sleep: sleepOf(sleep),
    hrv: hrv.map((row) => Object.assign(heartSampleOf(row), { value: exact(row.value * 1000) })),
    restingHr: restingHr.map(heartSampleOf),
    vo2Max: vo2Max.map(quantityOf),
    workouts,
    birthYear: birth?.value ? Number(birth.value.slice(0, 4)) : null,
  };
}

async function firstSamples(): Promise<FirstSamples> {
  const options = { ...rangeOf({ start: 0, end: Date.now() + DAY }), limit: 1 };
  const startOf = (rows: { startDate: string }[] | null): number | null =>
    rows?.[0] ? Date.parse(rows[0].startDate) : null;
  const [sleep, hrv, restingHr, vo2Max, heartRate, [workout]] = await Promise.all([
    call('getSleepSamples', options).then(startOf),
    call('getHeartRateVariabilitySamples', options).then(startOf),
    call('getRestingHeartRateSamples', options).then(startOf),
    call('getVo2MaxSamples', options).then(startOf),
    optional(call('getHeartRateSamples', options)).then(startOf),
    call('getSamples', { ...options, type: 'Workout' }),
  ]);
  const workouts = workout ? Date.parse(workout.start) : null;
  return { sleep, hrv, restingHr, vo2Max, heartRate, workouts };
}

export const appleHealth: HealthSource = {
  async requestAccess() {
    // Nothing is ever written: a saved workout would be a run that never happened.
    await call('initHealthKit', { permissions: { read: READ_PERMISSIONS, write: [] } });
  },
  read,
  firstSamples,
};
