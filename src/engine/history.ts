/** The one path from readings to judged days. Each day sees only the days before it. */
import {
  dayOf,
  daysEnding,
  type Day,
  type HeartRange,
  type History,
  type LastHrvNight,
  type LastRun,
  type Past,
} from './day';
import { atMaximum, heartRangeOn, withIntensity } from './load/intensity';
import type { Log } from './log';
import { measuredHrv, withLeftOut } from './readings/left-out';
import { layOver, type Read, type Readings } from './readings/readings';
import { isRunDay, totalLoad } from './readings/workouts';
import { LOOK_BACK_DAYS, RULES } from './rules';
import type { Runner } from './runner';
import { WEEK_DAYS, type DateRange, type DayNumber, type Span } from './support/calendar';
import { present } from './support/collections';
import { baselineOf } from './verdict/baseline';
import { verdictOf } from './verdict/verdict';

/** Everything that the engine is told. */
export interface Records {
  history: History;
  log: Log;
  runner: Runner;
}

export function pastOf(history: History, date: DayNumber): Day[] {
  return daysEnding(history, date - 1, LOOK_BACK_DAYS).reverse();
}

function lastRunBefore(past: Past): LastRun | null {
  const [yesterday] = past;
  // While workouts are hidden the runner may well be running, so that is no break.
  if (!yesterday || yesterday.workoutsHidden) return null;
  if (!isRunDay(yesterday)) return yesterday.lastRun;
  const { habitDays, habitRuns } = RULES.caution;
  const regular =
    yesterday.lastRun?.regular || past.slice(0, habitDays).filter(isRunDay).length >= habitRuns;
  return { date: yesterday.date, regular };
}

function lastHrvNightBefore(past: Past): LastHrvNight | null {
  for (const night of past) {
    const source = measuredHrv(night) ? night.hrvSources.chosen : night.hrvSources.all[0];
    if (present(source)) return { date: night.date, source };
    if (night.lastHrvNight) return night.lastHrvNight;
  }
  return null;
}

function judge(
  date: DayNumber,
  readings: Readings,
  past: Past,
  heartRange: HeartRange,
  leftOutNight: Span | null,
): Day {
  const { hrv, leftOutHrv, otherHrv } = withLeftOut(readings, leftOutNight);
  const day = {
    date,
    known: true,
    sleep: readings.sleep,
    window: readings.window,
    hrv,
    leftOutHrv,
    hrvSources: readings.hrvSources,
    otherHrv,
    hrvFromSleepSource: readings.hrvFromSleepSource,
    recentHrvSource: readings.recentHrvSource,
    restingHr: readings.restingHr,
    restingSources: readings.restingSources,
    otherRestingHr: readings.otherRestingHr,
    workouts: readings.workouts.map((workout) => withIntensity(workout, heartRange)),
    workoutsHidden: readings.workoutsHidden,
    vo2Max: readings.vo2Max,
    heartRange,
    lastRun: readings.workoutsHidden ? null : lastRunBefore(past),
    lastHrvNight: lastHrvNightBefore(past),
    baseline: baselineOf(readings, past),
    sevenDayLoad: totalLoad(past.slice(0, WEEK_DAYS)),
  };
  return Object.assign(day, { verdict: verdictOf(day) });
}

/**
 * The days of the range that `read` speaks for, laid over what was stored. Without a read, the
 * stored days are judged again, as they must be after the runner corrects something.
 */
export function judgeDays(
  { history, log, runner }: Records,
  { first, last }: DateRange,
  read?: Read,
): Day[] {
  const readingsOf = read ? layOver(read) : (stored: Day) => (stored.known ? stored : null);
  const days: Day[] = [];
  let past: Past = pastOf(history, first);
  let pastMax: number | null = null;
  for (let date = first; date <= last; date++) {
    let day = dayOf(history, date);
    const readings = readingsOf(day, past);
    if (readings) {
      const heartRange = heartRangeOn(date, past, runner);
      if (heartRange.max !== pastMax) past = atMaximum(past, heartRange.max);
      day = judge(date, readings, past, heartRange, log.get(date)?.leftOutNight ?? null);
      days.push(day);
    }
    pastMax = readings ? day.heartRange.max : null;
    past = [day].concat(past.slice(0, -1));
  }
  return days;
}
