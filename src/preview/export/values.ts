/** Dates and numbers as exports spell them. Each parser returns null for what it cannot read. */
import { DAY, HOUR, MINUTE, type Instant } from '@/engine/support/calendar';

const DATE = /(\d{4})-(\d\d)-(\d\d)/.source;
const CLOCK = /(\d\d?)[:.]([0-5]\d)[:.]([0-5]\d(?:[.,]\d+)?)(?:\s*([AP])\.?\s?M\.?)?/.source;
const OFFSET = /(?:Z|([+-])([01]\d):?([0-5]\d))/.source;
const INSTANT = new RegExp(`^${DATE}[T\\s]\\s*${CLOCK}\\s*${OFFSET}$`, 'i');
/** The form of nearly every date, in which each number has a fixed place. */
const PLAIN_INSTANT = /^\d{4}-\d\d-\d\d (?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d [+-][01]\d[0-5]\d$/;
const ZERO = 0x30;
const NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** A year outside these is a slip or another calendar's, and would stretch history by centuries. */
const YEARS = { first: 1970, last: 2099 };

export function parseNumber(text: string): number | null {
  const value = NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

function midnightUtc(year: number, month: number, day: number): Instant | null {
  if (year < YEARS.first || year > YEARS.last || month < 1 || month > 12 || day < 1) return null;
  const midnight = Date.UTC(year, month - 1, day);
  return day <= 28 || midnight + DAY <= Date.UTC(year, month, 1) ? midnight : null;
}

function hourOfDay(hour: number, half: string | undefined): number | null {
  if (half === undefined) return hour < 24 ? hour : null;
  if (hour > 12) return null;
  return (hour % 12) + (half.toUpperCase() === 'P' ? 12 : 0);
}

/** Several times faster than taking a match apart, and an export has millions of dates. */
function plainInstant(text: string): Instant | null {
  const pair = (at: number): number =>
    (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;
  const midnight = midnightUtc(pair(0) * 100 + pair(2), pair(5), pair(8));
  if (midnight === null) return null;
  const offset = (pair(21) * HOUR + pair(23) * MINUTE) * (text[20] === '-' ? -1 : 1);
  return midnight + pair(11) * HOUR + pair(14) * MINUTE + pair(17) * 1000 - offset;
}

/** Takes `2026-01-10 23:12:26 -0500`, the same on a 12-hour clock, and ISO 8601 with an offset. */
export function parseInstant(text: string): Instant | null {
  if (PLAIN_INSTANT.test(text)) return plainInstant(text);
  const match = INSTANT.exec(text);
  if (!match) return null;
  const [, year, month, day, hours, minutes, seconds = '', half, sign, offHours, offMinutes] =
    match;
  const midnight = midnightUtc(Number(year), Number(month), Number(day));
  const hour = hourOfDay(Number(hours), half);
  if (midnight === null || hour === null) return null;
  const clock =
    hour * HOUR + Number(minutes) * MINUTE + Math.round(Number(seconds.replace(',', '.')) * 1000);
  const offset = sign ? Number(offHours) * HOUR + Number(offMinutes) * MINUTE : 0;
  return midnight + clock + (sign === '-' ? offset : -offset);
}
