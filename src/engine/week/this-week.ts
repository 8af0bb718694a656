/** Monday to Sunday of this week: what was run, what is planned, and what moved. */
import { unknownDay, type Day } from '../day';
import type { Guidance } from '../guidance';
import { isRun } from '../load/efforts';
import type { SessionKind } from '../log';
import { RULES } from '../rules';
import { isAilment } from '../runner';
import { plannedOn } from '../session/plan';
import { sessionFor, type Session } from '../session/session';
import { daysFrom, mondayOf, WEEK_DAYS, type DayNumber } from '../support/calendar';
import { sum } from '../support/stats';

export interface Training {
  kind: SessionKind;
  minutes: number;
  /** `gave-way` is a planned session that left this day, and `moved` one that lands on it. */
  state: 'run' | 'planned' | 'gave-way' | 'moved';
}

export interface WeekDay {
  day: Day;
  training: Training | null;
}

const trainingOf = ({ outline, durationMin }: Session, state: Training['state']): Training => ({
  kind: outline.kind,
  minutes: durationMin ?? 0,
  state,
});

function runOn({ efforts, recorded, runner }: Guidance, date: DayNumber): Training | null {
  const runs = [...recorded, ...efforts].filter((each) => each.date === date && isRun(each));
  if (runs.length === 0) return null;
  const minutes = sum(runs.map((run) => run.minutes));
  const asPlanned =
    plannedOn(runner, date)?.kind === 'long' && minutes >= RULES.trainingWeek.longRun.leastMin;
  const kind = runs.find((run) => run.kind !== 'easy')?.kind ?? (asPlanned ? 'long' : 'easy');
  return { kind, minutes, state: 'run' };
}

function sessionOn(guidance: Guidance, date: DayNumber): Training | null {
  const { day, log, runner, feeling, forecast } = guidance;
  const planned = plannedOn(runner, date);
  if (date < day.date) {
    const gaveWay = planned && log.get(date)?.offered?.gaveWay?.kind === planned.kind;
    return gaveWay ? trainingOf(sessionFor(guidance, planned), 'gave-way') : null;
  }
  // The app writes no plan, and nobody knows yet when an illness ends.
  if (date > day.date && (!planned || isAilment(feeling))) return null;
  const { session, movedFrom } = (forecast[date - day.date - 1] ?? guidance).recommendation;
  return trainingOf(session, planned && movedFrom !== null ? 'moved' : 'planned');
}

export function thisWeek(guidance: Guidance): WeekDay[] {
  const { day: today, past } = guidance;
  const monday = mondayOf(today.date);
  return daysFrom(monday, monday + WEEK_DAYS - 1).map((date) => ({
    day: date === today.date ? today : (past[today.date - date - 1] ?? unknownDay(date)),
    training: runOn(guidance, date) ?? sessionOn(guidance, date),
  }));
}
