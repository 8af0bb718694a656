import { dayOf, daysEnding, type Day, type Past } from './day';
import { pastOf, type Records } from './history';
import { effortsOf, type Effort } from './load/efforts';
import { habitsOf, minutesRunOn, type Habits } from './load/habits';
import { atMaximum } from './load/intensity';
import { entryOf, type Feeling, type Log, type LogEntry, type SessionOutline } from './log';
import { TIME_OFF_DAYS } from './rules';
import { ailmentOn, type Runner } from './runner';
import { cautionsOf, type Caution } from './session/cautions';
import { plannedOn } from './session/plan';
import { comebacksOf, timeOffOf, type Comeback, type TimeOff } from './session/time-off';
import type { DayNumber } from './support/calendar';

/** The one input of the session's rules: a day, with everything behind it. */
export interface Morning {
  day: Day;
  /** At today's maximum heart rate. */
  past: Past;
  runner: Runner;
  log: Log;
  /** Before today, newest first. */
  efforts: Effort[];
  /** Today's, newest first. They never change today's session. */
  recorded: Effort[];
  /** On each day of `past`; null where that is unknown. */
  minutesRun: readonly (number | null)[];
  habits: Habits;
  timeOff: TimeOff[];
  entry: LogEntry;
  feeling: Feeling | null;
  /** Null without a plan for the date. */
  planned: SessionOutline | null;
  /** The first is the one that the session follows. */
  comebacks: Comeback[];
  cautions: Caution[];
}

/** Adds what follows from the rest, for a real morning and a forecast one alike. */
export function morningFrom(
  given: Omit<Morning, 'entry' | 'feeling' | 'planned' | 'comebacks' | 'cautions'>,
): Morning {
  const { day, log, runner } = given;
  const entry = entryOf(log, day.date);
  const feeling = ailmentOn(runner, day.date) ?? entry.feeling;
  const morning: Morning = {
    ...given,
    entry,
    feeling,
    planned: plannedOn(runner, day.date),
    comebacks: comebacksOf(given),
    cautions: [],
  };
  return Object.assign(morning, { cautions: cautionsOf(morning) });
}

export function morningOf({ history, log, runner }: Records, date: DayNumber): Morning {
  const day = dayOf(history, date);
  const past = atMaximum(pastOf(history, date), day.heartRange.max);
  const all = effortsOf([day, ...past], log, runner.races);
  const efforts = all.filter((effort) => effort.date < date);
  const minutesRun = past.map(minutesRunOn);
  return morningFrom({
    day,
    past,
    runner,
    log,
    efforts,
    recorded: all.filter((effort) => effort.date === date),
    minutesRun,
    habits: habitsOf({ day, minutesRun, efforts }),
    timeOff: timeOffOf(daysEnding(history, date, TIME_OFF_DAYS + 1).reverse(), runner),
  });
}
