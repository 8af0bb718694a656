/** Changes that the runner makes to their week by hand. */
import { RULES } from '../rules';
import type { PlannedDay, TrainingWeek } from '../runner';
import { clamp } from '../support/stats';

const { usualMin, validMin } = RULES.trainingWeek;

const OFF: PlannedDay = { kind: 'off' };
const EASY: PlannedDay = { kind: 'easy', minutes: usualMin.easy };

/** For a runner whose history shows no week: three easy runs. */
export const STARTER_WEEK: TrainingWeek = [OFF, EASY, OFF, EASY, OFF, OFF, EASY];

/** A run keeps its minutes, unless they are too few for its new kind. */
export function withKind(day: PlannedDay, kind: PlannedDay['kind']): PlannedDay {
  if (kind === 'off') return OFF;
  if (day.kind === 'off') return { kind, minutes: usualMin[kind] };
  return {
    kind,
    minutes:
      kind === 'easy' || kind === day.kind ? day.minutes : Math.max(day.minutes, usualMin[kind]),
  };
}

export function withMinutesStepped(day: PlannedDay, direction: -1 | 1): PlannedDay {
  if (day.kind === 'off') return day;
  return { ...day, minutes: clamp(day.minutes + direction * RULES.session.stepMin, ...validMin) };
}

/** To the next whole step, so that 48 min becomes 45 or 50. */
export function steppedMinutes(minutes: number, direction: -1 | 1): number {
  const { stepMin } = RULES.session;
  const round = direction > 0 ? Math.floor : Math.ceil;
  return clamp((round(minutes / stepMin) + direction) * stepMin, ...validMin);
}
