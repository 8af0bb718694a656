/**
 * The days ahead, by the same rules as today. Each session is taken as done and each later night as
 * good, while what is already known runs its course. Nothing else in the app predicts a day.
 */
import { unknownDay, type Day, type Verdict, type Workout } from '../day';
import type { Effort } from '../load/efforts';
import { minutesRunOn, recentRunning } from '../load/habits';
import { intensityAt } from '../load/intensity';
import type { LogEntry } from '../log';
import { morningFrom, type Morning } from '../morning';
import { isRunDay, totalLoad } from '../readings/workouts';
import { RULES } from '../rules';
import { nextRace } from '../runner';
import { DAY, endOfNextWeek, WEEK_DAYS, type DayNumber } from '../support/calendar';
import { usualWeek } from '../verdict/baseline';
import { offerOf, recommendationOf, type Recommendation } from './recommendation';
import { sessionLoad, type Session } from './session';
import { timeOffOn } from './time-off';

export interface DayAhead {
  morning: Morning;
  recommendation: Recommendation;
}

/** From tomorrow to the end of next week. */
export type Forecast = [DayAhead, ...DayAhead[]];

const GOOD_NIGHT: Verdict = { tier: 'ready', score: RULES.score.readyFrom };

/** The session as Health would have it afterwards; null if it has no minutes. */
function effortOf({ day: { date }, habits, runner }: Morning, session: Session): Effort | null {
  const { outline } = session;
  const race = outline.kind === 'race' ? nextRace(runner, date) : null;
  const minutes = race ? RULES.race.usualMin[race.distance] : session.durationMin;
  if (minutes === null) return null;
  const workout: Workout = {
    // Its hour is unknown, so it has no span that could run into another date.
    start: date * DAY,
    end: date * DAY,
    activity: outline.kind === 'walk' ? 'walk' : 'run',
    recordedMin: minutes,
    minutes,
    averageHr: null,
    hardestHr: null,
    reserve: null,
    intensity: race ? intensityAt(RULES.race.usualReserve) : sessionLoad(session, habits) / minutes,
    copiesDropped: 0,
  };
  const long = workout.activity === 'run' && minutes >= RULES.effort.longRunMin;
  const kind = long ? 'long' : outline.kind === 'quality' ? 'quality' : 'easy';
  return {
    ...workout,
    date,
    workouts: [workout],
    kind,
    mark: null,
    raceSized: race !== null,
    ground: race ? 'race-date' : 'asked',
  };
}

/** Efforts and habits are carried forward, not worked out again. `log` gains the day's offer. */
function dayAfter({ morning, recommendation }: DayAhead, log: Map<DayNumber, LogEntry>): DayAhead {
  const { day: today, entry, runner } = morning;
  if (!entry.offered)
    log.set(today.date, { ...entry, offered: offerOf(morning, recommendation.session.outline) });

  const effort = recommendation.done.length > 0 ? null : effortOf(morning, recommendation.session);
  const lived = effort ? { ...today, workouts: today.workouts.concat(effort.workouts) } : today;
  const past = [lived].concat(morning.past);
  const efforts = (effort ? [effort] : []).concat(morning.recorded, morning.efforts);
  const unknown = unknownDay(today.date + 1);
  const day: Day = Object.assign(unknown, {
    known: true,
    workoutsHidden: today.workoutsHidden,
    lastRun: isRunDay(lived)
      ? { regular: false, ...today.lastRun, date: today.date }
      : today.lastRun,
    baseline: { ...unknown.baseline, usualWeekLoad: today.workoutsHidden ? null : usualWeek(past) },
    sevenDayLoad: totalLoad(past.slice(0, WEEK_DAYS)),
    verdict: GOOD_NIGHT,
  });
  const minutesRun = [minutesRunOn(lived)].concat(morning.minutesRun);
  const habits = { ...morning.habits, ...recentRunning({ day, minutesRun, efforts }) };
  const timeOff = timeOffOn(day, minutesRun, runner, morning.timeOff);
  const next = morningFrom({
    day,
    past,
    runner,
    log,
    efforts,
    recorded: [],
    minutesRun,
    habits,
    timeOff,
  });
  return { morning: next, recommendation: recommendationOf(next) };
}

export function forecastOf(morning: Morning, recommendation: Recommendation): Forecast {
  const { date } = morning.day;
  // No rule reads further back than this, and years of entries would be slow to copy.
  const log = new Map<DayNumber, LogEntry>();
  for (let each = date - 2 * WEEK_DAYS; each <= date; each++) {
    const entry = morning.log.get(each);
    if (entry) log.set(each, entry);
  }
  let latest = dayAfter({ morning, recommendation }, log);
  const forecast: Forecast = [latest];
  while (latest.morning.day.date < endOfNextWeek(date))
    forecast.push((latest = dayAfter(latest, log)));
  return forecast;
}
