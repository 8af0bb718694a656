/** The one question that the rules ask of the runner's plan. */
import type { SessionOutline } from '../log';
import { nextRace, type PlannedDay, type Runner } from '../runner';
import { weekdayOf, type DayNumber } from '../support/calendar';

/** The change to that date, or else the usual week's day. */
export function plannedDayOn(
  { week, plans }: Pick<Runner, 'week' | 'plans'>,
  date: DayNumber,
): PlannedDay | null {
  return plans[date] ?? week?.[weekdayOf(date)] ?? null;
}

/** What is planned on this date; null if nothing is. */
export function plannedOn(runner: Runner, date: DayNumber): SessionOutline | null {
  if (nextRace(runner, date)?.date === date) return { kind: 'race' };
  const planned = plannedDayOn(runner, date);
  if (!planned || !('minutes' in planned)) return planned ?? null;
  const { kind, minutes } = planned;
  return kind === 'quality' ? { kind, style: runner.qualityPref, minutes } : { kind, minutes };
}
