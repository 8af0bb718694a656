/** What Health says about one local calendar day, and its verdict. All of it can be rebuilt. */
import { daysFrom, type DayNumber, type Instant, type Span } from './support/calendar';
import { RULES } from './rules';
import type { Activity } from './readings/samples';
import type { TimeZone } from './support/time-zones';

/** The night that ended on this day. `start` and `end` are falling asleep and waking. */
export interface Sleep extends Span {
  zone: TimeZone;
  minutes: number;
  /** What they leave of `minutes` is sleep of unknown stage. */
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
  /** How many samples `ms` is the mean of. */
  samples: number;
  /** The night's samples, wild ones included. */
  taken: { at: Instant; ms: number; wild: boolean }[];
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
  /** The rate that its hardest minutes reached, which repeats hide from the average. */
  hardestHr: number | null;
  copiesDropped: number;
}

export interface Workout extends RecordedWorkout {
  /** The minutes that count. */
  minutes: number;
  /** Share of heart-rate reserve; null when the intensity is estimated. */
  reserve: number | null;
  intensity: number;
}

/** The apps and devices that wrote a morning's metric, and the one that counts. */
export interface Sources {
  all: string[];
  chosen: string | null;
}

/** What one source measured in one night. */
export interface HrvReading {
  hrv: Hrv | null;
  /** The reading, if the runner has left it out. `hrv` is then null. */
  leftOutHrv: Hrv | null;
}

/** Its HRV and resting rate are the chosen sources'. The others' wait, in case one takes over. */
export interface NightReading extends HrvReading {
  sleep: Sleep | null;
  window: HrvWindow | null;
  hrvSources: Sources;
  otherHrv: (HrvReading & { source: string })[];
  /** One device wrote both the night's sleep and the HRV that counts, so they sync together. */
  hrvFromSleepSource: boolean;
  /** Who wrote the newest HRV sample in the 24 hours to the night's end, awake or asleep. */
  recentHrvSource: string | null;
  restingHr: RestingHr | null;
  restingSources: Sources;
  otherRestingHr: (Measurement & { source: string })[];
}

export interface WorkoutDay<Each = Workout> {
  workouts: Each[];
  /** Health had stopped sharing workouts, so load is unknown and not zero. */
  workoutsHidden: boolean;
  vo2Max: Measurement | null;
}

export const MAX_HR_BASES = ['own', 'workout', 'age', 'default'] as const;

export interface HeartRange {
  resting: number;
  max: number;
  /** Where `max` comes from. */
  basis: (typeof MAX_HR_BASES)[number];
}

/** Carried from day to day, so that a break of any length is known. */
export interface LastRun {
  date: DayNumber;
  /** By then the runner had been running regularly, at some time. */
  regular: boolean;
}

/** Carried from day to day, so that a silence of any length has a date. */
export interface LastHrvNight {
  date: DayNumber;
  source: string;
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

export interface Day extends NightReading, WorkoutDay {
  date: DayNumber;
  /** Inside known history. Earlier days are unknown, not days of rest. */
  known: boolean;
  heartRange: HeartRange;
  /** Before this day, as is `lastHrvNight`. */
  lastRun: LastRun | null;
  lastHrvNight: LastHrvNight | null;
  baseline: Baseline;
  /** The 7 days that ended yesterday. */
  sevenDayLoad: number;
  verdict: Verdict;
}

export type History = ReadonlyMap<DayNumber, Day>;

/** The days before some day, without gaps and newest first: `past[0]` is yesterday. */
export type Past = readonly Day[];

const UNKNOWN_DAY: Omit<Day, 'date'> = {
  known: false,
  sleep: null,
  window: null,
  hrv: null,
  leftOutHrv: null,
  hrvSources: { all: [], chosen: null },
  otherHrv: [],
  hrvFromSleepSource: false,
  recentHrvSource: null,
  restingHr: null,
  restingSources: { all: [], chosen: null },
  otherRestingHr: [],
  vo2Max: null,
  workouts: [],
  workoutsHidden: false,
  heartRange: {
    resting: RULES.load.defaultRestingBpm,
    max: RULES.load.maxHr.unknownAge,
    basis: 'default',
  },
  lastRun: null,
  lastHrvNight: null,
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
};

export function unknownDay(date: DayNumber): Day {
  return { ...UNKNOWN_DAY, date };
}

export function dayOf(history: History, date: DayNumber): Day {
  return history.get(date) ?? unknownDay(date);
}

/** The `count` days that end on `last`, oldest first. */
export function daysEnding(history: History, last: DayNumber, count: number): Day[] {
  return daysFrom(last - count + 1, last).map((date) => dayOf(history, date));
}

export function hasVerdict(tier: Tier): tier is VerdictTier {
  return tier !== 'calibrating' && tier !== 'no_data';
}
