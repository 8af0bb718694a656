import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import {
  DAY,
  MINUTE,
  mondayOf,
  WEEK_DAYS,
  type DayNumber,
  type Instant,
} from '@/engine/support/calendar';
import { roundWhole } from '@/engine/support/stats';
import { clockMinutes, type TimeZone } from '@/engine/support/time-zones';

dayjs.extend(utc);

export const NO_VALUE = '–';

const dateAs = (pattern: string) => (day: DayNumber) => dayjs.utc(day * DAY).format(pattern);

export const weekday = dateAs('dddd');
export const weekdayLetter = (day: DayNumber): string => weekday(day).charAt(0);
export const dayAndMonth = dateAs('D MMM');
export const monthAndYear = dateAs('MMM YYYY');
export const shortDate = dateAs('ddd D MMM');
export const longDate = dateAs('dddd D MMMM');
export const fullDate = dateAs('dddd D MMMM YYYY');
export const dateWithYear = dateAs('D MMMM YYYY');

export function dateRange(first: DayNumber, last: DayNumber): string {
  return `${dayAndMonth(first)} – ${dayAndMonth(last)}`;
}

/** "yesterday", "on Saturday". */
export function onDay(day: DayNumber, today: DayNumber): string {
  if (today - day < 2) return day === today ? 'today' : 'yesterday';
  return `on ${today - day < WEEK_DAYS ? weekday(day) : shortDate(day)}`;
}

/** A weekday alone is always one of this week's: "Monday", "last Monday", "next Monday". */
export function dayBy(day: DayNumber, today: DayNumber): string {
  const near = ['yesterday', 'today', 'tomorrow'][day - today + 1];
  const week = ['last ', '', 'next '][(mondayOf(day) - mondayOf(today)) / WEEK_DAYS + 1];
  return (
    near ??
    (week === undefined || Math.abs(day - today) > WEEK_DAYS ? shortDate(day) : week + weekday(day))
  );
}

export function clockTime(at: Instant, zone: TimeZone): string {
  return dayjs.utc(clockMinutes(at, zone) * MINUTE).format('HH:mm');
}

export function whole(value: number): string {
  return String(roundWhole(value));
}

/** Up to `places` decimals, without trailing zeros. */
export function decimal(value: number, places = 1): string {
  return String(roundWhole(value * 10 ** places) / 10 ** places);
}

export function signed(value: number, places = 0): string {
  const digits = decimal(Math.abs(value), places);
  return digits === '0' ? digits : `${value < 0 ? '−' : '+'}${digits}`;
}

/** "12% below", "3 above" or "level with". */
export function comparedTo(gap: number, unit = ''): string {
  return gap === 0 ? 'level with' : `${Math.abs(gap)}${unit} ${gap < 0 ? 'below' : 'above'}`;
}

export function percent(share: number): string {
  return `${whole(share * 100)}%`;
}

/** "45 min", "2 h" or "2 h 05". */
export function duration(minutes: number): string {
  const total = roundWhole(minutes);
  if (total < 60) return `${total} min`;
  const rest = total % 60;
  return `${(total - rest) / 60} h${rest === 0 ? '' : ` ${String(rest).padStart(2, '0')}`}`;
}

export function count(amount: number, noun: string): string {
  return `${amount} ${noun}${amount === 1 ? '' : 's'}`;
}

export function listOf(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function orNone(
  value: number | null | undefined,
  format: (value: number) => string,
): string {
  return value === null || value === undefined ? NO_VALUE : format(value);
}

export const ms = (value: number): string => `${whole(value)} ms`;
export const bpm = (value: number): string => `${decimal(value)} bpm`;

/** The value as it reads when shown with that many decimals. */
export const shown = (value: number, places: number): number => Number(decimal(value, places));

const MOST_PLACES = 6;

/** The fewest decimals, from `least` on, at which a sum done by hand comes out as the app's did. */
export function placesFor(agrees: (places: number) => boolean, least = 0): number {
  let places = least;
  while (places < MOST_PLACES && !agrees(places)) places++;
  return places;
}

/** "a 45 min", "an 80 min". */
export function withArticle(phrase: string): string {
  return `${/^(8\d?|11|18) /.test(phrase) ? 'an' : 'a'} ${phrase}`;
}
