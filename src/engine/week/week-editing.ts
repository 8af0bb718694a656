/** Changes that the runner makes to their plan by hand. */
import { RULES } from '../rules';
import type { PlannedDay, Race, Runner, TrainingWeek } from '../runner';
import { plannedDayOn } from '../session/plan';
import { weekdayOf, yearOf, type DayNumber } from '../support/calendar';
import { sameData } from '../support/collections';
import { clamp } from '../support/stats';

const { usualMin, validMin } = RULES.trainingWeek;

type Plan = Pick<Runner, 'week' | 'plans'>;

const OFF: PlannedDay = { kind: 'off' };
const EASY: PlannedDay = { kind: 'easy', minutes: usualMin.easy };

/** For a runner whose history shows no week: three easy runs. */
export const STARTER_WEEK: TrainingWeek = [OFF, EASY, OFF, EASY, OFF, OFF, EASY];

/** To the next whole step, so that 48 min becomes 45 or 50. */
export function steppedMinutes(minutes: number, direction: -1 | 1): number {
  const { stepMin } = RULES.session;
  const round = direction > 0 ? Math.floor : Math.ceil;
  return clamp((round(minutes / stepMin) + direction) * stepMin, ...validMin);
}

export function withWeekday(week: TrainingWeek, weekday: number, day: PlannedDay): TrainingWeek {
  return week.map((each, index) => (index === weekday ? day : each));
}

/** Null, or the usual week's own day, takes the change back. */
export function withPlan<T extends Plan>(runner: T, date: DayNumber, day: PlannedDay | null): T {
  const { [date]: _before, ...others } = runner.plans;
  const changed = day && !sameData(day, runner.week?.[weekdayOf(date)]);
  return { ...runner, plans: changed ? { ...others, [date]: day } : others };
}

export function withDaysSwapped<T extends Plan>(runner: T, a: DayNumber, b: DayNumber): T {
  return withPlan(withPlan(runner, a, plannedDayOn(runner, b)), b, plannedDayOn(runner, a));
}

export type RaceDateProblem = 'no-date' | 'past' | 'too-far';

export function raceDateProblem(date: DayNumber | null, today: DayNumber): RaceDateProblem | null {
  if (date === null) return 'no-date';
  if (date < today) return 'past';
  return yearOf(date) - yearOf(today) > RULES.race.mostYearsAhead ? 'too-far' : null;
}

/** It replaces any race from that date on, since there is one at a time. Null clears it. */
export function withNextRace(races: readonly Race[], from: DayNumber, race: Race | null): Race[] {
  const over = races.filter(({ date }) => date < from && date !== race?.date);
  return race ? [...over, race] : over;
}
