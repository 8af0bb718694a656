import { dayOf, type Day, type Past } from './day';
import { pastOf, type Records } from './history';
import { effortsOf, type Effort } from './load/efforts';
import { atMaximum } from './load/intensity';
import { entryOf, type Feeling, type Log, type LogEntry } from './log';
import { illnessOn, type Runner } from './runner';
import type { DayNumber } from './support/calendar';

/** One day with everything behind it, which is what the load and the session are worked out from. */
export interface Morning {
  day: Day;
  /** At today's maximum heart rate. */
  past: Past;
  runner: Runner;
  log: Log;
  entry: LogEntry;
  feeling: Feeling | null;
  /** Before today, newest first. */
  efforts: Effort[];
  /** Today's, newest first. They never change today's session. */
  recorded: Effort[];
}

export function morningOf({ history, log, runner }: Records, date: DayNumber): Morning {
  const day = dayOf(history, date);
  const past = atMaximum(pastOf(history, date), day.heartRange.max);
  const entry = entryOf(log, date);
  const efforts = effortsOf([day, ...past], log);
  return {
    day,
    past,
    runner,
    log,
    entry,
    feeling: illnessOn(runner.illnesses, date) ? 'unwell' : entry.feeling,
    efforts: efforts.filter((effort) => effort.date < date),
    recorded: efforts.filter((effort) => effort.date === date),
  };
}
