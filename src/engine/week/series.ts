/** What the line charts draw: one reading for each night, day or week. */
import type { Day } from '../day';
import { mondayOf, type DayNumber } from '../support/calendar';
import { groupBy, present } from '../support/collections';
import { mean } from '../support/stats';
import { normalBand, type Metric } from '../verdict/baseline';
import { balancedRange, loadPosition } from '../verdict/verdict';
import { weeksOf } from './summary';

export interface Reading {
  /** The day that the value belongs to; for a week's mean, the week's first. */
  date: DayNumber;
  value: number | null;
  /** In a week with a single value, that value's day: it is then no mean. */
  onlyDay?: DayNumber;
  /** The normal range at this point. */
  band?: readonly [number, number] | null;
  /** Outside the band, on the side that calls for care. */
  flagged?: boolean;
}

export function nightlyHrv(nights: readonly Day[]): Reading[] {
  return nights.map(({ date, hrv, baseline }) => {
    const [value, band] = [hrv?.ms ?? null, normalBand(baseline)];
    return { date, value, band, flagged: value !== null && band !== null && value < band[0] };
  });
}

/** The day that has a value, when just one of them does. */
export function onlyDayWith(days: readonly Day[], metric: Metric): DayNumber | undefined {
  const [first, second] = days.filter((day) => present(metric(day)));
  return second ? undefined : first?.date;
}

export function weeklyMeans(days: readonly Day[], metric: Metric): Reading[] {
  return weeksOf(days).map((week) => ({
    date: week[0]?.date ?? 0,
    value: mean(week.map(metric).filter(present)),
    onlyDay: onlyDayWith(week, metric),
  }));
}

/** Each morning's 7-day load, dated by the last of its days. With no load and no usual week on any of them, there is no line. */
export function dailyLoad(days: readonly Day[]): Reading[] {
  const trained = days.some((day) => day.sevenDayLoad > 0 || day.baseline.usualWeekLoad);
  return days.map(({ date, sevenDayLoad: value, baseline: { usualWeekLoad: usual } }) =>
    usual === null || !trained
      ? { date: date - 1, value: null }
      : {
          date: date - 1,
          value,
          band: balancedRange(usual),
          flagged: loadPosition(value, usual) === 'above',
        },
  );
}

/**
 * The highest reading of each week that is there from its Monday. The band moves, so a lower reading
 * can be the one above it: the peak is flagged for any of its week, and no spike is lost.
 */
export function weeklyPeaks(readings: readonly Reading[]): Reading[] {
  return Array.from(groupBy(readings, ({ date }) => mondayOf(date)))
    .filter(([monday, week]) => week[0]?.date === monday)
    .map(([, week]) => ({
      ...week.reduce((peak, each) => ((each.value ?? -1) >= (peak.value ?? -1) ? each : peak)),
      flagged: week.some(({ flagged }) => flagged),
    }));
}
