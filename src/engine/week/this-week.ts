/** Monday to Sunday of this week: what was run, what is planned, and what moved. */
import { unknownDay, type Day } from '../day';
import type { Guidance } from '../guidance';
import { isRun } from '../load/efforts';
import type { SessionKind } from '../log';
import { RULES } from '../rules';
import { sessionFor } from '../session/lead';
import { plannedOutline } from '../session/outline';
import type { Session } from '../session/session';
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
    plannedOutline(runner, date)?.kind === 'long' && minutes >= RULES.trainingWeek.longRun.leastMin;
  const kind = runs.find((run) => run.kind !== 'easy')?.kind ?? (asPlanned ? 'long' : 'easy');
  return { kind, minutes, state: 'run' };
}

function plannedOn(guidance: Guidance, date: DayNumber): Training | null {
  const { day, log, runner, feeling, recommendation } = guidance;
  const { session, reason, move, keep } = recommendation;
  if (date === day.date) return trainingOf(session, reason.kind === 'moved' ? 'moved' : 'planned');
  if (date < day.date) {
    const gaveWay = runner.week && log.get(date)?.offered?.gaveWay;
    const planned = gaveWay && gaveWay.kind === plannedOutline(runner, date)?.kind;
    return planned ? trainingOf(sessionFor(guidance, gaveWay), 'gave-way') : null;
  }
  const moved =
    move.kind === 'moved' && move.sessions.find(({ to, optional }) => to === date && !optional);
  if (moved) return trainingOf(moved.session, 'moved');

  // Nobody knows yet when an illness ends, so nothing is planned during one.
  const outline = feeling === 'unwell' ? null : plannedOutline(runner, date);
  if (!outline) return null;
  const planned = trainingOf(sessionFor(guidance, outline), 'planned');
  const short =
    keep.kind === 'short-runs' && date <= (keep.lastDay ?? Infinity) && outline.kind !== 'off';
  return short
    ? { ...planned, kind: 'easy', minutes: Math.min(planned.minutes, RULES.caution.recoveryRunMin) }
    : planned;
}

export function thisWeek(guidance: Guidance): WeekDay[] {
  const { day: today, past } = guidance;
  const monday = mondayOf(today.date);
  return daysFrom(monday, monday + WEEK_DAYS - 1).map((date) => ({
    day: date === today.date ? today : (past[today.date - date - 1] ?? unknownDay(date)),
    training: runOn(guidance, date) ?? plannedOn(guidance, date),
  }));
}
