import { DAY, type Span } from '@/engine/support/calendar';
import type {
  FirstSamples,
  HeartSample,
  QuantitySample,
  Samples,
  SleepSample,
  SleepStage,
} from '@/engine/readings/samples';
import { exact } from '@/engine/support/stats';
import { isTimeZone, type TimeZone } from '@/engine/support/time-zones';
import { companionModule } from '../../../modules/companion';
import type { HealthSource } from '../source';
import { call, optional, rangeOf, type QuantityRow, type SleepRow } from './healthkit';
import { readWorkouts } from './workouts';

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
  // Any app can write any name, and asking about one is slow, so each is asked about once.
  const names = [...new Set(rows.map((row) => row.timeZone))];
  const known = names.filter((name) => name !== null && isTimeZone(name));
  const samples: SleepSample[] = [];
  for (const { value, startDate, endDate, sourceName: source, timeZone } of rows) {
    const stage = STAGES[value];
    if (!stage) continue;
    const zone = known.includes(timeZone) ? timeZone : null;
    samples.push({ start: Date.parse(startDate), end: Date.parse(endDate), stage, source, zone });
  }
  return samples;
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

/** The library sorts by end, so a longer row that overlaps the one found may start a little earlier. */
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
    await companionModule.observeHealth();
  },
  read,
  firstSamples,
};
