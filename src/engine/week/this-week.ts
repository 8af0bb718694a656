/** Monday to Sunday of this week or the next: what was run, what is planned, and what moved. */
import type { Guidance } from '../guidance';
import type { Effort } from '../load/efforts';
import type { SessionKind } from '../log';
import { isRun } from '../readings/workouts';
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
  date: DayNumber;
  training: Training | null;
}

const trainingOf = ({ outline, durationMin }: Session, state: Training['state']): Training => ({
  kind: outline.kind,
  minutes: durationMin ?? 0,
  state,
});

/** A long run keeps its name when it was shortened. */
function kindOf(runs: readonly Effort[], { log }: Guidance, date: DayNumber): SessionKind {
  if (runs.some(({ raceSized }) => raceSized)) return 'race';
  const led = log.get(date)?.offered?.session;
  if (
    led?.kind === 'long' &&
    runs.some(({ minutes }) => minutes >= led.minutes * RULES.session.doneShare)
  )
    return 'long';
  return runs.find(({ kind }) => kind !== 'easy')?.kind ?? 'easy';
}

function runOn(guidance: Guidance, date: DayNumber): Training | null {
  const runs = [...guidance.recorded, ...guidance.efforts].filter(
    (each) => each.date === date && isRun(each),
  );
  const minutes = sum(runs.map((run) => run.minutes));
  return runs.length === 0 ? null : { kind: kindOf(runs, guidance, date), minutes, state: 'run' };
}

function gaveWayOn(guidance: Guidance, date: DayNumber): Training | null {
  const planned = plannedOn(guidance.runner, date);
  const gaveWay = planned && guidance.log.get(date)?.offered?.gaveWay?.kind === planned.kind;
  return gaveWay ? trainingOf(sessionFor(guidance, planned), 'gave-way') : null;
}

export function trainingOn(guidance: Guidance, date: DayNumber): Training | null {
  const today = guidance.day.date;
  if (date < today) return runOn(guidance, date) ?? gaveWayOn(guidance, date);
  const ahead = guidance.forecast[date - today - 1];
  const { planned, feeling } = ahead?.morning ?? guidance;
  const { session, movedFrom, done } = (ahead ?? guidance).recommendation;
  if (ahead && planned?.kind === 'race')
    return trainingOf(sessionFor(guidance, planned), 'planned');
  // The app writes no plan, and nobody knows yet when an illness or an injury ends.
  if (ahead && (!planned || isAilment(feeling))) return null;
  const run = done.length > 0 ? runOn(guidance, date) : null;
  return run ?? trainingOf(session, planned && movedFrom !== null ? 'moved' : 'planned');
}

export function weekDays(guidance: Guidance, weeksAhead: 0 | 1 = 0): WeekDay[] {
  const monday = mondayOf(guidance.day.date) + weeksAhead * WEEK_DAYS;
  return daysFrom(monday, monday + WEEK_DAYS - 1).map((date) => ({
    date,
    training: trainingOn(guidance, date),
  }));
}
