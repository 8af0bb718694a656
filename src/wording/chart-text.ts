import { present } from '@/engine/support/collections';

/** What a screen reader says in place of a line chart that has at least one value. */
export function seriesSummary(
  name: string,
  series: readonly { value: number | null }[],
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
