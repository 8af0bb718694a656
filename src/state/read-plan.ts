/** Which days to ask Health for. */
import { SHARED_TYPES, type FirstSamples } from '@/engine/readings/samples';
import { LOOK_BACK_DAYS, RULES } from '@/engine/rules';
import {
  DAY,
  WEEK_DAYS,
  type DateRange,
  type DayNumber,
  type Span,
} from '@/engine/support/calendar';
import type { SyncState } from '@/storage/source-records';

/** Enough for a year of trends with a baseline behind it. */
const HISTORY_DAYS = 400;

/** All that can reach today's verdict: the look-back, and what settles its oldest days' sources. */
const VERDICT_DAYS = LOOK_BACK_DAYS + RULES.sourceDays;

/** Short enough that a step which takes long means that Health has stopped answering. */
const STEP_DAYS = 30;

/** A watch can be late by a long weekend. Anything older is left to the foreground. */
const LATE_DAYS = 5;

export function historyRange(today: DayNumber): DateRange {
  return { first: today - HISTORY_DAYS + 1, last: today };
}

function sharesMore(before: FirstSamples | null, now: FirstSamples): boolean {
  return SHARED_TYPES.some((type) => (now[type] ?? Infinity) < (before?.[type] ?? Infinity));
}

/** Everything is read again when Health shares more than it did, on request, and once a week. */
export function planRefresh(
  sync: SyncState,
  firstSamples: FirstSamples,
  today: DayNumber,
  pulled: boolean,
): SyncState {
  const { first: fillFrom } = historyRange(today);
  if (sharesMore(sync.firstSamples, firstSamples))
    return { ...sync, firstSamples, readThrough: null, fillFrom, filledOn: null };
  const due = sync.fillFrom === null && Math.abs(today - (sync.filledOn ?? -Infinity)) >= WEEK_DAYS;
  return { ...sync, firstSamples, fillFrom: pulled || due ? fillFrom : sync.fillFrom };
}

/** The quick read: from a few days before the last one, and at most the look-back. */
export function recentRange({ readThrough }: SyncState, today: DayNumber): DateRange {
  const earliest = today - LOOK_BACK_DAYS;
  // Having read beyond tomorrow means that the clock was wrong then, or is now.
  const trusted = readThrough !== null && readThrough <= today + 1;
  return {
    first: trusted ? Math.max(earliest, Math.min(readThrough, today) - LATE_DAYS) : earliest,
    last: today,
  };
}

/** The read that follows it in the foreground. */
export function catchUpRange({ fillFrom }: SyncState, today: DayNumber): DateRange {
  const first = Math.min(fillFrom ?? today, today - VERDICT_DAYS);
  return { first: Math.max(first, historyRange(today).first), last: today };
}

/** Oldest first, so that each step is judged on the days that the one before it stored. */
export function stepsOf({ first, last }: DateRange): DateRange[] {
  const steps: DateRange[] = [];
  for (let end = last; end >= first; end -= STEP_DAYS)
    steps.unshift({ first: Math.max(first, end - STEP_DAYS + 1), last: end });
  return steps;
}

/** Wide enough for the evening before the first day and all of the last, in any zone. */
export function spanOf({ first, last }: DateRange): Span {
  return { start: (first - 2) * DAY, end: (last + 2) * DAY };
}
