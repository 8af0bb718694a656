/** What is usual for this runner, from earlier days alone. */
import { WEEK_DAYS, type DayNumber } from '../support/calendar';
import type { Baseline, Day, NightReading, Past } from '../day';
import type { Readings } from '../readings/readings';
import { hrvFrom, restingFrom } from '../readings/sources';
import { RULES } from '../rules';
import { mean, median, percentile, roundWhole, sampleSd } from '../support/stats';
import { dayLoad } from '../readings/workouts';

export type Metric = (day: Day) => number | undefined;

export const hrvOf: Metric = (day) => day.hrv?.ms;
export const sleepOf: Metric = (day) => day.sleep?.minutes;

/** The `count` latest days that have the metric and are recent enough for a baseline. */
export function baselineDays(past: Past, metric: Metric, count: number): Day[] {
  const days: Day[] = [];
  for (let i = 0; i < RULES.baselineWithinDays && days.length < count; i++) {
    const day = past[i];
    if (day && metric(day) !== undefined) days.push(day);
  }
  return days;
}

/** Devices measure differently, so a baseline counts only the readings of this morning's source. */
export function hrvLike({ hrvSources: { chosen } }: NightReading): Metric {
  return (day) => hrvFrom(day, chosen)?.hrv?.ms;
}

export function restingLike({ restingSources: { chosen } }: NightReading): Metric {
  return (day) => restingFrom(day, chosen);
}

export function baselineValues(past: Past, metric: Metric, count: number): number[] {
  return baselineDays(past, metric, count).map(metric) as number[];
}

/** The seven-day sums behind the usual week, newest first: only those inside known history. */
export function usualWeekSums(past: Past, amountOf: (day: Day) => number = dayLoad): number[] {
  const [newest, oldest] = RULES.load.usualEndsDaysAgo;
  const sums: number[] = [];
  const running = [0];
  for (const day of past.slice(newest - 1, oldest - 1 + WEEK_DAYS)) {
    if (!day.known || day.workoutsHidden) break;
    const count = running.length;
    const total = (running[count - 1] ?? 0) + amountOf(day);
    running.push(total);
    if (count >= WEEK_DAYS) sums.push(total - (running[count - WEEK_DAYS] ?? 0));
  }
  return sums;
}

/** The usual week's load, or its amount of something else. */
export function usualWeek(past: Past, amountOf?: (day: Day) => number): number | null {
  const sums = usualWeekSums(past, amountOf);
  return sums.length >= RULES.load.usualNeedsSums ? mean(sums) : null;
}

export function baselineOf(today: Readings, past: Past): Baseline {
  const hrv = baselineValues(past, hrvLike(today), RULES.hrv.baselineNights);
  const resting = baselineValues(past, restingLike(today), RULES.restingHr.baselineDays);
  const sleep = baselineValues(past, sleepOf, RULES.sleep.usualNights);
  const calibrated = hrv.length === RULES.hrv.baselineNights;
  const usualSleep = (share: number): number | null =>
    sleep.length >= RULES.sleep.usualNeeds ? roundWhole(percentile(sleep, share) ?? 0) : null;
  return {
    hrvMean: calibrated ? mean(hrv) : null,
    hrvSd: calibrated ? Math.max(sampleSd(hrv) ?? 0, RULES.hrv.leastSdMs) : null,
    nightsUsed: hrv.length,
    rhrMean: resting.length >= RULES.restingHr.baselineNeeds ? mean(resting) : null,
    usualSleepLow: usualSleep(RULES.sleep.usualPercentiles[0]),
    usualSleepHigh: usualSleep(RULES.sleep.usualPercentiles[1]),
    usualWeekLoad: today.workoutsHidden ? null : usualWeek(past),
  };
}

/** The normal band of HRV: the mean ± 1 SD. */
export function normalBand({ hrvMean, hrvSd }: Baseline): [number, number] | null {
  return hrvMean === null || hrvSd === null
    ? null
    : [Math.max(0, hrvMean - hrvSd), hrvMean + hrvSd];
}

/**
 * The "4" of "4 of 7". It includes last night, but no night that will be too old by the time the
 * rest are in, so that each further night adds one.
 */
export function nightsCollected(day: Day, past: Past): number {
  const { baselineNights } = RULES.hrv;
  return baselineDays([day, ...past], hrvLike(day), baselineNights).filter(({ date }, newer) => {
    const firstVerdict = day.date + baselineNights - newer;
    return firstVerdict - date <= RULES.baselineWithinDays;
  }).length;
}

export interface Outlier {
  date: DayNumber;
  ms: number;
}

/** The baseline's highest night, if it is so high that it makes any other look normal. */
export function outlierOf(day: Day, past: Past): Outlier | null {
  const msOf = hrvLike(day);
  const [highest, ...others] = baselineDays(past, msOf, RULES.hrv.baselineNights)
    .map((night) => ({ date: night.date, ms: msOf(night) ?? 0 }))
    .sort((a, b) => b.ms - a.ms || b.date - a.date);
  const usual = day.baseline.hrvMean === null ? null : median(others.map(({ ms }) => ms));
  return highest && usual !== null && highest.ms > usual * RULES.hrv.outlierTimesMedian
    ? highest
    : null;
}
