/** Weeks run Monday to Sunday and close on Sunday evening. */
import type { Race } from '../runner';
import { hrvOf, sleepOf, type Metric } from '../verdict/baseline';
import { mondayOf, WEEK_DAYS, type DayNumber, type Instant } from '../support/calendar';
import { groupBy, present } from '../support/collections';
import { daysEnding, hasVerdict, type Day, type History, type Tier, type Verdict } from '../day';
import type { Records } from '../history';
import { effortsOf } from '../load/efforts';
import { atMaximum } from '../load/intensity';
import type { Log } from '../log';
import { RULES } from '../rules';
import { mean, sampleSd, sum } from '../support/stats';
import { sleepShortfall } from '../verdict/verdict';
import { isRun, totalLoad } from '../readings/workouts';
import { clockMinutes, instantAt, localDay, type TimeZone } from '../support/time-zones';

export interface PeriodFigures {
  avgScore: number | null;
  avgHrv: number | null;
  avgSleepMin: number | null;
  /** For 7 days; null unless every day's load is known. */
  load: number | null;
  /** The SD of bedtime. */
  sleepRegularityMin: number | null;
}

/** Its counts are of verdicts: what was advised, and not what was run. */
export interface WeekSummary extends PeriodFigures {
  weekStart: DayNumber;
  hardDays: number;
  easyDays: number;
  restDays: number;
  /** The three weeks before. A figure that too few of their days have is null. */
  prior: PeriodFigures;
}

export interface WeekRuns {
  hardDays: number;
  easyDays: number;
}

type WeekRecords = Pick<Records, 'history' | 'log'>;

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

/** A comparison needs a figure on most days of the weeks before, and in each one of them. */
function coversWeeks(values: readonly (number | undefined)[]): boolean {
  return (
    values.filter(present).length > values.length / 2 &&
    weeksOf(values).every((week) => week.some(present))
  );
}

const scoreOf: Metric = (day) => day.verdict.score ?? undefined;

// Counted from the wake day's midnight, so that 23:50 and 00:10 are 20 minutes apart.
const bedtimeOf: Metric = ({ sleep, date }) =>
  sleep ? clockMinutes(sleep.start, sleep.zone, date) : undefined;

function figuresOf(days: readonly Day[], enough: typeof coversWeeks = () => true): PeriodFigures {
  const valuesOf = (metric: Metric): number[] => {
    const values = days.map(metric);
    return enough(values) ? values.filter(present) : [];
  };
  const loadKnown = days.every((day) => day.known && !day.workoutsHidden);
  return {
    avgScore: mean(valuesOf(scoreOf)),
    avgHrv: mean(valuesOf(hrvOf)),
    avgSleepMin: mean(valuesOf(sleepOf)),
    load: loadKnown ? (totalLoad(days) * WEEK_DAYS) / days.length : null,
    sleepRegularityMin: sampleSd(valuesOf(bedtimeOf)),
  };
}

/** What the runner was told that day, where a later correction has changed the verdict since. */
export function advisedVerdict({ date, verdict }: Day, log: Log): Verdict {
  const told = log.get(date)?.offered?.verdict;
  return told && hasVerdict(told.tier) ? told : verdict;
}

/** A correction changes today, and never what the runner was told on an earlier day. */
export function asAdvised(days: readonly Day[], log: Log, today: DayNumber): Day[] {
  return days.map((day) =>
    day.date < today ? { ...day, verdict: advisedVerdict(day, log) } : day,
  );
}

/** The `count` days that end with the week, oldest first, at the week's last maximum heart rate. */
function pricedDays(history: History, weekStart: DayNumber, count: number): readonly Day[] {
  const days = daysEnding(history, weekStart + WEEK_DAYS - 1, count);
  const latest = days.filter((day) => day.known).pop();
  return latest ? atMaximum(days, latest.heartRange.max) : days;
}

export function summariseWeek({ history, log }: WeekRecords, weekStart: DayNumber): WeekSummary {
  const all = pricedDays(history, weekStart, (RULES.week.comparedWeeks + 1) * WEEK_DAYS);
  const days = all.slice(-WEEK_DAYS);
  const count = (tier: Tier): number =>
    days.filter((day) => advisedVerdict(day, log).tier === tier).length;
  return {
    weekStart,
    hardDays: count('ready'),
    easyDays: count('easy'),
    restDays: count('rest'),
    ...figuresOf(days),
    prior: figuresOf(all.slice(0, -WEEK_DAYS), coversWeeks),
  };
}

/** Null when Health had stopped sharing workouts. A day with any hard run is a hard day. */
export function runsOfWeek(
  { history, log }: WeekRecords,
  weekStart: DayNumber,
  races: readonly Race[] = [],
): WeekRuns | null {
  const days = pricedDays(history, weekStart, RULES.habits.days + 1);
  if (days.slice(-WEEK_DAYS).some((day) => day.workoutsHidden)) return null;
  const runs = effortsOf(days.slice().reverse(), log, races).filter(
    (effort) => effort.date >= weekStart && isRun(effort),
  );
  const byDay = Array.from(groupBy(runs, (run) => run.date).values());
  const easyDays = byDay.filter((day) => day.every((run) => run.kind === 'easy')).length;
  return { hardDays: byDay.length - easyDays, easyDays };
}

/** Null when none of the nights can be compared with a usual range. */
export function sleepOwed(nights: readonly Day[]): number | null {
  const shortfalls = nights.map(sleepShortfall).filter(present);
  return shortfalls.length === 0 ? null : sum(shortfalls);
}

/** Runs of seven from the start. The last may be shorter. */
export function weeksOf<T>(days: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(days.length / WEEK_DAYS) }, (_, week) =>
    days.slice(week * WEEK_DAYS, (week + 1) * WEEK_DAYS),
  );
}
