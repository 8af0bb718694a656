/** Weeks run Monday to Sunday and close on Sunday evening. */
import { hrvOf, sleepOf, type Metric } from '../verdict/baseline';
import { mondayOf, WEEK_DAYS, type DayNumber, type Instant } from '../support/calendar';
import { present } from '../support/collections';
import { daysEnding, type Day, type History, type Tier } from '../day';
import { RULES } from '../rules';
import { mean, sampleSd, sum } from '../support/stats';
import { sleepShortfall } from '../verdict/verdict';
import { totalLoad } from '../readings/workouts';
import { clockMinutes, instantAt, localDay, type TimeZone } from '../support/time-zones';

export interface PeriodFigures {
  avgScore: number | null;
  avgHrv: number | null;
  avgSleepMin: number | null;
  /** For 7 days; null when fewer than 7 are known. */
  load: number | null;
  /** The SD of bedtime. */
  sleepRegularityMin: number | null;
}

export interface WeekSummary extends PeriodFigures {
  weekStart: DayNumber;
  hardDays: number;
  easyDays: number;
  restDays: number;
  /** The three weeks before. */
  prior: PeriodFigures;
}

export function weekClosesAt(monday: DayNumber, zone: TimeZone): Instant {
  return instantAt(monday + WEEK_DAYS - 1, RULES.week.closesHour, zone);
}

/** The Monday of the latest week that has closed. */
export function lastClosedWeek(now: Instant, zone: TimeZone): DayNumber {
  const monday = mondayOf(localDay(now, zone));
  return now >= weekClosesAt(monday, zone) ? monday : monday - WEEK_DAYS;
}

export function weekOf(history: History, monday: DayNumber): Day[] {
  return daysEnding(history, monday + WEEK_DAYS - 1, WEEK_DAYS);
}

function figuresOf(days: Day[]): PeriodFigures {
  const average = (metric: Metric): number | null => mean(days.map(metric).filter(present));
  const known = days.filter((day) => day.known).length;
  // Counted from the wake day's midnight, so that 23:50 and 00:10 are 20 minutes apart.
  const bedtimes = days.map(
    ({ sleep, date: day }) => sleep && clockMinutes(sleep.start, sleep.zone, day),
  );
  return {
    avgScore: average((day) => day.verdict.score ?? undefined),
    avgHrv: average(hrvOf),
    avgSleepMin: average(sleepOf),
    load: known < WEEK_DAYS ? null : (totalLoad(days) * WEEK_DAYS) / known,
    sleepRegularityMin: sampleSd(bedtimes.filter(present)),
  };
}

export function summariseWeek(history: History, weekStart: DayNumber): WeekSummary {
  const days = weekOf(history, weekStart);
  const count = (tier: Tier): number => days.filter((day) => day.verdict.tier === tier).length;
  return {
    weekStart,
    hardDays: count('ready'),
    easyDays: count('easy'),
    restDays: count('rest'),
    ...figuresOf(days),
    prior: figuresOf(daysEnding(history, weekStart - 1, RULES.week.comparedWeeks * WEEK_DAYS)),
  };
}

/** Null when none of the nights can be compared with a usual range. */
export function sleepOwed(nights: readonly Day[]): number | null {
  const shortfalls = nights.map(sleepShortfall).filter(present);
  return shortfalls.length === 0 ? null : sum(shortfalls);
}

/** One mean for each run of seven days; null for a week without the metric. */
export function weeklyMeans(days: readonly Day[], metric: Metric): (number | null)[] {
  return Array.from({ length: Math.ceil(days.length / WEEK_DAYS) }, (_, week) =>
    mean(
      days
        .slice(week * WEEK_DAYS, (week + 1) * WEEK_DAYS)
        .map(metric)
        .filter(present),
    ),
  );
}
