/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;

export interface Span {
  start: Instant;
  end: Instant;
}

/** A calendar date as days since 1970-01-01, so that date arithmetic is plain addition. */
export type DayNumber = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK_DAYS = 7;

export function isoDate(day: DayNumber): string {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

/** Null unless `text` is a real date written as YYYY-MM-DD. */
export function parseDate(text: string): DayNumber | null {
  const day = Date.parse(`${text}T00:00:00Z`) / DAY;
  return Number.isInteger(day) && isoDate(day) === text ? day : null;
}

export function yearOf(day: DayNumber): number {
  return new Date(day * DAY).getUTCFullYear();
}

/** Monday is 0. */
export function weekdayOf(day: DayNumber): number {
  return (((day + 3) % WEEK_DAYS) + WEEK_DAYS) % WEEK_DAYS;
}

export function mondayOf(day: DayNumber): DayNumber {
  return day - weekdayOf(day);
}

export function endOfNextWeek(day: DayNumber): DayNumber {
  return mondayOf(day) + 2 * WEEK_DAYS - 1;
}

/** Both ends included. */
export function daysFrom(first: DayNumber, last: DayNumber): DayNumber[] {
  const days: DayNumber[] = [];
  for (let day = first; day <= last; day++) days.push(day);
  return days;
}

/** Both ends included. */
export interface DateRange {
  first: DayNumber;
  last: DayNumber;
}
