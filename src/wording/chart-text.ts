import type { DayNumber } from '@/engine/support/calendar';
import { present } from '@/engine/support/collections';
import type { Reading } from '@/engine/week/series';
import { dateWithYear, dayAndMonth, monthAndYear, shortDate } from './format';

export const PAST_YEAR = 'the past year';

export type ReadingLabel = (reading: Reading) => string;

/** Only two values or more are an average. `single` goes before the date of a lone one. */
function weekLabel(single: string): ReadingLabel {
  return ({ date, value, onlyDay }) => {
    if (onlyDay !== undefined) return `${single} ${dateWithYear(onlyDay)}`;
    return `${value === null ? 'Week' : 'Average, week'} of ${dateWithYear(date)}`;
  };
}

/** What a reading is, and of when. */
export const READING_LABEL = {
  night: ({ date }) => `Night to ${shortDate(date)}`,
  weekOfNights: weekLabel('Night to'),
  weekOfEstimates: weekLabel('Estimated on'),
  load: ({ date }) => `7 days to ${shortDate(date)}`,
  peakLoad: ({ date }) => `Week’s peak: 7 days to ${dateWithYear(date)}`,
} satisfies Record<string, ReadingLabel>;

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
  const figures =
    values.length === 1
      ? format(latest)
      : `from ${format(low)} to ${format(high)}, latest ${format(latest)}`;
  return `${name}: ${figures}.${gaps > 0 ? ` ${gaps} of ${series.length} have no reading.` : ''}`;
}

/** One reading for a screen reader, with what the picture shows of it by place. */
export function spokenReading({ value, band }: Reading, format: (value: number) => string): string {
  if (value === null) return 'no reading';
  if (!band) return format(value);
  const place = value < band[0] ? 'below' : value > band[1] ? 'above' : 'inside';
  return `${format(value)}, ${place} the band`;
}
