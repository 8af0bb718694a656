/** What is known and decided about one local calendar day. Text is added in `src/wording`. */
import { daysFrom, type DayNumber } from './support/calendar';
import type { Activity, Instant, Span } from './readings/samples';
import type { TimeZone } from './support/time-zones';

/** The night that ended on this day. `start` and `end` are falling asleep and waking. */
export interface Sleep extends Span {
  zone: TimeZone;
  minutes: number;
  stages: { rem: number; core: number; deep: number } | null;
}

export const HRV_WINDOWS = ['sleep', 'inBed'] as const;

/** The stretches of the night in which an HRV sample counts as overnight. */
export interface HrvWindow {
  /** Of the first sample that the window was drawn from. */
  start: Instant;
  kind: (typeof HRV_WINDOWS)[number];
  spans: Span[];
}

export interface Hrv {
  start: Instant;
  ms: number;
  samples: number;
}

export interface Measurement {
  start: Instant;
  value: number;
}

export interface RestingHr extends Measurement {
  /** Health gives the day's figure late, so at waking the newest is usually yesterday's. */
  fromYesterday: boolean;
}

export interface RecordedWorkout extends Span {
  activity: Activity;
  recordedMin: number;
  averageHr: number | null;
  copiesDropped: number;
}

export interface Workout extends RecordedWorkout {
  /** The minutes that count. */
  minutes: number;
  /** Share of heart-rate reserve; null when the intensity is estimated. */
  reserve: number | null;
  intensity: number;
}

export interface Readings {
  sleep: Sleep | null;
  window: HrvWindow | null;
  hrv: Hrv | null;
  /** The newest Apple Watch SDNN sample up to this night's end. */
  lastWatchHrv: Instant | null;
  restingHr: RestingHr | null;
  vo2Max: Measurement | null;
  workouts: Workout[];
}

export interface Baseline {
  hrvMean: number | null;
  hrvSd: number | null;
  nightsUsed: number;
  rhrMean: number | null;
  usualSleepLow: number | null;
  usualSleepHigh: number | null;
  usualWeekLoad: number | null;
}

export const VERDICT_TIERS = ['ready', 'easy', 'rest'] as const;
export const TIERS = [...VERDICT_TIERS, 'calibrating', 'no_data'] as const;
export type VerdictTier = (typeof VERDICT_TIERS)[number];
export type Tier = (typeof TIERS)[number];

export interface Verdict {
  tier: Tier;
  /** Null, never 0, without a verdict. */
  score: number | null;
}

export const CAUTIONS = [
  'body-signal',
  'hard-yesterday',
  'back-from-break',
  'low-week',
  'enough-quality',
] as const;
export type CautionKind = (typeof CAUTIONS)[number];

export const QUALITY_STYLES = ['intervals', 'tempo'] as const;
export type QualityStyle = (typeof QUALITY_STYLES)[number];

/** A session before it is sized and laid out in blocks. */
export type SessionOutline =
  | { kind: 'quality'; style: QualityStyle }
  | { kind: 'easy' | 'walk'; minutes: number }
  | { kind: 'off' };

export const FEELINGS = ['good', 'tired', 'unwell'] as const;
export type Feeling = (typeof FEELINGS)[number];

/** What the runner said and did. It belongs to the day, so it ends at midnight. */
export interface Choice {
  feeling: Feeling | null;
  plan: SessionOutline | null;
  sent: { at: Instant; kind: 'easy' | 'walk'; minutes: number; hrZone: number } | null;
}

export interface Day extends Readings {
  date: DayNumber;
  /** Inside known history. Earlier days are unknown, not days of rest. */
  known: boolean;
  baseline: Baseline;
  /** The 7 days that ended yesterday. */
  sevenDayLoad: number;
  verdict: Verdict;
  /** The reasons against a quality session. */
  cautions: CautionKind[];
  /** The verdict that late samples replaced. */
  revised: { at: Instant; from: Verdict } | null;
  choice: Choice;
}

export type History = ReadonlyMap<DayNumber, Day>;

/** The days before some day, without gaps and newest first: `past[0]` is yesterday. */
export type Past = readonly Day[];

const UNKNOWN_DAY: Omit<Day, 'date'> = {
  known: false,
  sleep: null,
  window: null,
  hrv: null,
  lastWatchHrv: null,
  restingHr: null,
  vo2Max: null,
  workouts: [],
  baseline: {
    hrvMean: null,
    hrvSd: null,
    nightsUsed: 0,
    rhrMean: null,
    usualSleepLow: null,
    usualSleepHigh: null,
    usualWeekLoad: null,
  },
  sevenDayLoad: 0,
  verdict: { tier: 'calibrating', score: null },
  cautions: [],
  revised: null,
  choice: { feeling: null, plan: null, sent: null },
};

export function unknownDay(day: DayNumber): Day {
  return { ...UNKNOWN_DAY, date: day };
}

export function dayOf(history: History, day: DayNumber): Day {
  return history.get(day) ?? unknownDay(day);
}

/** The `count` days that end on `last`, oldest first. */
export function daysEnding(history: History, last: DayNumber, count: number): Day[] {
  return daysFrom(last - count + 1, last).map((day) => dayOf(history, day));
}

export function hasVerdict(tier: Tier): tier is VerdictTier {
  return tier !== 'calibrating' && tier !== 'no_data';
}
