/** Raw health samples: the one input that every source is turned into. */

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;

export interface Span {
  start: Instant;
  end: Instant;
}

/** `asleep` is sleep of unknown stage. Sources leave out time awake. */
export type SleepStage = 'core' | 'deep' | 'rem' | 'asleep' | 'inBed';

export interface SleepSample extends Span {
  stage: SleepStage;
  source: string;
  /** The IANA zone that the sample names for itself, if any. */
  zone: string | null;
}

export interface QuantitySample extends Span {
  value: number;
  source: string;
  /** Entered by hand in the Health app. */
  typedIn: boolean;
}

/** `value` is SDNN in milliseconds. */
export interface HrvSample extends QuantitySample {
  fromWatch: boolean;
}

export const ACTIVITIES = [
  'run',
  'hiit',
  'cycle',
  'swim',
  'row',
  'elliptical',
  'hike',
  'strength',
  'walk',
  'yoga',
  'pilates',
  'flexibility',
  'mindAndBody',
  'cooldown',
  'other',
] as const;

export type Activity = (typeof ACTIVITIES)[number];

export interface WorkoutSample extends Span {
  activity: Activity;
  /** Moving time, pauses excluded. */
  durationMin: number | null;
  averageHr: number | null;
  source: string;
}

/** In any order, duplicates and implausible values included: the engine sorts those out. */
export interface Samples {
  sleep: SleepSample[];
  hrv: HrvSample[];
  /** Beats a minute. */
  restingHr: QuantitySample[];
  /** ml/(kg·min). */
  vo2Max: QuantitySample[];
  workouts: WorkoutSample[];
  birthYear: number | null;
}

export const SAMPLE_TYPES = ['sleep', 'hrv', 'restingHr', 'vo2Max', 'workouts'] as const;

export type SampleType = (typeof SAMPLE_TYPES)[number];

export function noSamples(): Samples {
  return { sleep: [], hrv: [], restingHr: [], vo2Max: [], workouts: [], birthYear: null };
}
