/** The one path from samples to assessed days. Each day sees only the days before it. */
import { baselineOf } from './verdict/baseline';
import { WEEK_DAYS, type DayNumber } from './support/calendar';
import { cautionsOf } from './session/cautions';
import { dayOf, daysEnding, type Day, type History, type Past, type Readings } from './day';
import type { Read } from './readings/readings';
import { LOOK_BACK_DAYS } from './rules';
import { verdictOf } from './verdict/verdict';
import { totalLoad } from './readings/workouts';

export interface Rebuild {
  first: DayNumber;
  last: DayNumber;
  /** Where known history starts. */
  knownFrom: DayNumber;
  birthYear: number | null;
}

export function pastOf(history: History, day: DayNumber): Day[] {
  return daysEnding(history, day - 1, LOOK_BACK_DAYS).reverse();
}

function assess(stored: Day, readings: Readings, past: Past): Day {
  const day: Day = {
    ...stored,
    ...readings,
    known: true,
    baseline: baselineOf(past),
    sevenDayLoad: totalLoad(past.slice(0, WEEK_DAYS)),
  };
  day.verdict = verdictOf(day);
  day.cautions = day.verdict.tier === 'ready' ? cautionsOf(day, past).map(({ kind }) => kind) : [];
  return day;
}

/** The known days from `first` to `last`, with this read laid over what was stored. */
export function rebuildDays(history: History, read: Read, rebuild: Rebuild): Day[] {
  const first = Math.max(rebuild.first, rebuild.knownFrom);
  const days: Day[] = [];
  let past = pastOf(history, first);
  for (let number = first; number <= rebuild.last; number++) {
    const stored = dayOf(history, number);
    const day = assess(stored, read.readingsFor(stored, past, rebuild.birthYear), past);
    days.push(day);
    past = [day].concat(past.slice(0, -1));
  }
  return days;
}

export function withDays(history: History, days: readonly Day[]): History {
  const next = new Map(history);
  for (const day of days) next.set(day.date, day);
  return next;
}
