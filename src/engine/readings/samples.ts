/** Raw health samples: the one input that every source is turned into. */

import type { Instant, Span } from '../support/calendar';

/** `asleep` is sleep of unknown stage. */
export type SleepStage = 'core' | 'deep' | 'rem' | 'asleep' | 'awake' | 'inBed';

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

export interface HeartSample extends QuantitySample {
  /** Written by an Apple Watch, whatever its name. */
  fromWatch: boolean;
}

export const ACTIVITIES = [
  'run',
  'multisport',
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
  /** Only of a run, and from a source that has the heart rate minute by minute. */
  hardestHr?: number | null;
  /** Asking for its heart rate failed, which does not say that it has none. */
  heartRateFailed?: boolean;
  source: string;
}

/** In any order, duplicates and implausible values included: the engine sorts those out. */
export interface Samples {
  sleep: SleepSample[];
  /** SDNN in milliseconds. */
  hrv: HeartSample[];
  /** Beats a minute. */
  restingHr: HeartSample[];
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

export const SHARED_TYPES = [...SAMPLE_TYPES, 'heartRate'] as const;

/**
 * When each type's earliest sample starts, or null if Health returns none at all. A refused type
 * looks like an empty one, so this is how a silent type is told from a quiet fortnight.
 */
export type FirstSamples = Record<(typeof SHARED_TYPES)[number], Instant | null>;

function firstStart(rows: readonly Span[]): Instant | null {
  let first = Infinity;
  for (const { start } of rows) if (start < first) first = start;
  return first === Infinity ? null : first;
}

export function firstSamplesOf(samples: Samples): FirstSamples {
  return {
    sleep: firstStart(samples.sleep),
    hrv: firstStart(samples.hrv),
    restingHr: firstStart(samples.restingHr),
    vo2Max: firstStart(samples.vo2Max),
    workouts: firstStart(samples.workouts),
    heartRate: firstStart(samples.workouts.filter(({ averageHr }) => averageHr !== null)),
  };
}
