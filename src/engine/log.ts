/** What the runner said and did on each day, and what they were told. None of it can be rebuilt. */
import type { Verdict } from './day';
import type { Activity } from './readings/samples';
import { AILMENTS, isAilment, type Ailment, type QualityStyle } from './runner';
import type { DayNumber, Instant, Span } from './support/calendar';

/** A session before it is laid out in blocks. Quality without minutes takes its own length. */
export type SessionOutline =
  | { kind: 'quality'; style: QualityStyle; minutes: number | null }
  | { kind: 'easy' | 'long' | 'walk'; minutes: number }
  | { kind: 'off' | 'other' | 'race' };

export type SessionKind = SessionOutline['kind'];

export const FEELINGS = ['good', 'tired', ...AILMENTS] as const;
export type Feeling = (typeof FEELINGS)[number];

export const EFFORT_MARKS = ['easy', 'hard', 'race'] as const;
export type EffortMark = (typeof EFFORT_MARKS)[number];

/** It names an activity and a span, so that it holds when the workout is cropped or another copy wins. */
export interface Mark extends Span {
  activity: Activity;
  mark: EffortMark;
}

/** What the card last showed on a day. */
export interface Offer {
  verdict: Verdict;
  session: SessionOutline;
  /** The quality session or long run that was due, and now waits. */
  gaveWay: SessionOutline | null;
}

export interface SentWorkout {
  at: Instant;
  kind: 'easy' | 'long' | 'walk';
  minutes: number;
  hrZone: number;
}

export interface LogEntry {
  date: DayNumber;
  /** An ailment outlasts the day, so it is the runner's and not the entry's. */
  feeling: Exclude<Feeling, Ailment> | null;
  adjusted: SessionOutline | null;
  /** Chosen while tired or injured. Kept apart, so that taking that back returns to the earlier adjustment. */
  adjustedWhenTired: SessionOutline | null;
  sent: SentWorkout | null;
  /** Set once a run is recorded or the day is over, and never changed. */
  offered: Offer | null;
  /** The verdict that a later one replaced. */
  revised: { at: Instant; from: Verdict } | null;
  marks: Mark[];
  /** From the first to the last sample of the reading that the runner left out. */
  leftOutNight: Span | null;
}

export type Log = ReadonlyMap<DayNumber, LogEntry>;

export function emptyEntry(date: DayNumber): LogEntry {
  return {
    date,
    feeling: null,
    adjusted: null,
    adjustedWhenTired: null,
    sent: null,
    offered: null,
    revised: null,
    marks: [],
    leftOutNight: null,
  };
}

export function entryOf(log: Log, date: DayNumber): LogEntry {
  return log.get(date) ?? emptyEntry(date);
}

export function withFeeling(entry: LogEntry, feeling: Feeling | null): LogEntry {
  return { ...entry, feeling: isAilment(feeling) ? null : feeling, adjustedWhenTired: null };
}

/** Null returns to the recommended session. */
export function withAdjustment(
  entry: LogEntry,
  outline: SessionOutline | null,
  feeling: Feeling | null = entry.feeling,
): LogEntry {
  return feeling === 'tired' || feeling === 'injured'
    ? { ...entry, adjustedWhenTired: outline }
    : { ...entry, adjusted: outline, adjustedWhenTired: null };
}
