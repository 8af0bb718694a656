/** Which days to ask Health for, and where the bookmark stands afterwards. */
import { DAY, WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import {
  SAMPLE_TYPES,
  type Instant,
  type Samples,
  type SampleType,
  type Span,
} from '@/engine/readings/samples';
import { localDay, noteZone, type TimeZone } from '@/engine/support/time-zones';
import type { SyncState } from '@/storage/journal';

/** The longest look-back behind a verdict. */
const FIRST_READ_DAYS = 120;
/** Enough for a year of trends with a baseline behind it. */
export const HISTORY_DAYS = 400;
const FILL_STEP_DAYS = 50;

export interface DayRange {
  first: DayNumber;
  last: DayNumber;
}

export interface Moment {
  now: Instant;
  zone: TimeZone;
  today: DayNumber;
}

/** From a week before the last read, so that late, edited and deleted samples are picked up. */
export function recentRange({ lastRead }: SyncState, { now, zone, today }: Moment): DayRange {
  const earliest = today - FIRST_READ_DAYS + 1;
  // A last read in the future means that the clock was wrong then, or is now.
  if (lastRead === null || lastRead > now) return { first: earliest, last: today };
  const first = Math.min(localDay(lastRead, zone), today) - WEEK_DAYS;
  return { first: Math.max(first, earliest), last: today };
}

/** Oldest first, so that each step is assessed on the days that the one before it stored. */
export function fillRanges(fillFrom: DayNumber, today: DayNumber): DayRange[] {
  const oldest = Math.max(fillFrom, today - HISTORY_DAYS + 1);
  const ranges: DayRange[] = [];
  for (let last = today; last >= oldest; last -= FILL_STEP_DAYS) {
    ranges.unshift({ first: Math.max(oldest, last - FILL_STEP_DAYS + 1), last });
  }
  return ranges;
}

/** Wide enough for the evening before the first day and all of the last, in any zone. */
export function spanOf({ first, last }: DayRange): Span {
  return { start: (first - 2) * DAY, end: (last + 2) * DAY };
}

export function typesWithRows(samples: Samples): SampleType[] {
  return SAMPLE_TYPES.filter((type) => samples[type].length > 0);
}

export function withZone(bookmark: SyncState, { now, zone }: Moment): SyncState {
  const readUntil = Math.min(bookmark.lastRead ?? now, now);
  return { ...bookmark, zones: noteZone(bookmark.zones, zone, readUntil).slice() };
}

/**
 * A type that returns rows after a silence may have been switched back on in Health, so the days
 * since it was last heard from are filled in. On first launch that is every type and every day.
 */
export function afterRecentRead(
  bookmark: SyncState,
  samples: Samples,
  range: DayRange,
  now: Instant,
): SyncState {
  const types = typesWithRows(samples);
  if (types.length === 0) return bookmark;
  const oldest = range.last - HISTORY_DAYS + 1;
  const birthYear = samples.birthYear ?? bookmark.birthYear;
  const lastRows = { ...bookmark.lastRows };
  // Age sets the price of every workout.
  let from = birthYear === bookmark.birthYear ? range.first : oldest;
  for (const type of types) {
    from = Math.min(from, (lastRows[type] ?? oldest) - WEEK_DAYS);
    lastRows[type] = range.last;
  }
  const fillFrom =
    from < range.first ? Math.min(from, bookmark.fillFrom ?? from) : bookmark.fillFrom;
  return { ...bookmark, lastRead: now, lastRows, birthYear, fillFrom };
}
