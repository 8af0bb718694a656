/** Dates and numbers as exports spell them. Each parser returns null for what it cannot read. */
import { DAY, HOUR, MINUTE, type Instant } from '@/engine/support/calendar';

const DATE = /(\d{4})-(\d\d)-(\d\d)/.source;
const CLOCK = /(\d\d?)[:.]([0-5]\d)[:.]([0-5]\d(?:[.,]\d+)?)(?:\s*([AP])\.?\s?M\.?)?/.source;
const OFFSET = /(?:Z|([+-])([01]\d):?([0-5]\d))/.source;
const INSTANT = new RegExp(`^${DATE}[T\\s]\\s*${CLOCK}\\s*${OFFSET}$`, 'i');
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
  return midnight + DAY <= Date.UTC(year, month, 1) ? midnight : null;
}

function hourOfDay(hour: number, half: string | undefined): number | null {
  if (half === undefined) return hour < 24 ? hour : null;
  if (hour > 12) return null;
  return (hour % 12) + (half.toUpperCase() === 'P' ? 12 : 0);
}

/** Takes `2026-01-10 23:12:26 -0500`, the same on a 12-hour clock, and ISO 8601 with an offset. */
export function parseInstant(text: string): Instant | null {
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
