/** Which days to ask Health for. */
import { sharedFrom } from '@/engine/readings/readings';
import {
  SAMPLE_TYPES,
  SHARED_TYPES,
  type FirstSamples,
  type Samples,
} from '@/engine/readings/samples';
import { LOOK_BACK_DAYS, RULES } from '@/engine/rules';
import {
  DAY,
  WEEK_DAYS,
  type DateRange,
  type DayNumber,
  type Instant,
  type Span,
} from '@/engine/support/calendar';
import { sum } from '@/engine/support/stats';
import type { SyncState } from '@/storage/source-records';

/** Enough for a year of trends with a baseline behind it. */
const HISTORY_DAYS = 400;

/** All that can reach today's verdict: the look-back, and what settles its oldest days' sources. */
const VERDICT_DAYS = LOOK_BACK_DAYS + RULES.sourceDays;

/** Short enough that a step which takes long means that Health has stopped answering. */
const STEP_DAYS = 30;

/** A watch can be late by a long weekend. Anything older is left to the foreground. */
const LATE_DAYS = 5;

/** An Apple Watch alone writes about 5,000 samples in the verdict's days. */
const ORDINARY_SAMPLES = 15_000;

/** After a catch-up of more than that, the next waits in proportion, and a day for this many or more. */
const SAMPLES_FOR_A_DAY = 150_000;

/** What to store with a step that has been read. */
export type Progress = (sync: SyncState, step: DateRange, found: Samples) => Partial<SyncState>;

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

function catchUpFrom({ costlyRead }: SyncState, today: DayNumber, now: Instant): DayNumber {
  if (costlyRead && costlyRead.at <= now) {
    const pause = DAY * Math.min(1, costlyRead.samples / SAMPLES_FOR_A_DAY);
    if (now < costlyRead.at + pause) return costlyRead.resumeFrom ?? Infinity;
  }
  return today - VERDICT_DAYS;
}

/** The read that follows it in the foreground. Soon after a costly one, it only finishes that. */
export function planCatchUp(
  sync: SyncState,
  today: DayNumber,
  now: Instant,
): { steps: DateRange[]; progress: Progress } {
  const from = Math.min(sync.fillFrom ?? Infinity, catchUpFrom(sync, today, now));
  const shared = sync.firstSamples ? sharedFrom(sync.firstSamples) : 0;
  const steps = stepsOf({ first: Math.max(from, historyRange(today).first), last: today }).filter(
    (step) => step.last === today || spanOf(step).end > shared,
  );
  const resumes = from > today - VERDICT_DAYS;
  let samples = resumes ? (sync.costlyRead?.samples ?? 0) : 0;

  const progress: Progress = ({ fillFrom, filledOn }, step, found) => {
    const resumeFrom = step.last < today ? step.last + 1 : null;
    if (step.last >= today - VERDICT_DAYS)
      samples += sum(SAMPLE_TYPES.map((type) => found[type].length));
    const costlyRead = samples > ORDINARY_SAMPLES ? { at: now, samples, resumeFrom } : null;
    if (fillFrom === null) return { costlyRead };
    return { costlyRead, fillFrom: resumeFrom, filledOn: resumeFrom === null ? today : filledOn };
  };
  return { steps, progress };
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
