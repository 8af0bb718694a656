import { mondayOf, type DayNumber } from '@/engine/support/calendar';
import { present } from '@/engine/support/collections';
import type { Reading } from '@/engine/week/series';
import { dateWithYear, dayAndMonth, monthAndYear, shortDate } from './format';

export const PAST_YEAR = 'the past year';

/** What a reading is, and of when. */
export const READING_LABEL = {
  night: (date) => `Night to ${shortDate(date)}`,
  weekMean: (date) => `Average, week of ${dateWithYear(mondayOf(date))}`,
  load: (date) => `7 days to ${shortDate(date)}`,
  peakLoad: (date) => `Week’s peak: 7 days to ${dateWithYear(date)}`,
} satisfies Record<string, (date: DayNumber) => string>;

export const monthName = (date: DayNumber): string => monthAndYear(date).slice(0, 3);

/** Labels for the two ends of a chart. */
export function endLabels(series: readonly { date: DayNumber }[]): [string, string] {
  const [first, last] = [series[0]?.date ?? 0, series[series.length - 1]?.date ?? 0];
  const label = last - first > 300 ? monthAndYear : dayAndMonth;
  return [label(first), label(last)];
}

/** What a screen reader says in place of a line chart that has at least one value. */
export function seriesSummary(
  name: string,
  series: readonly Reading[],
  format: (value: number) => string,
): string {
  const values = series.map(({ value }) => value).filter(present);
  const [low, high, latest] = [
    Math.min(...values),
    Math.max(...values),
    values[values.length - 1] ?? 0,
  ];
  const gaps = series.length - values.length;
  return `${name}: from ${format(low)} to ${format(high)}, latest ${format(latest)}.${gaps > 0 ? ` ${gaps} of ${series.length} have no reading.` : ''}`;
}
