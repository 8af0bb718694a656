/** The one question that the rules ask of the runner's plan. */
import type { SessionOutline } from '../log';
import { nextRace, type Runner } from '../runner';
import { weekdayOf, type DayNumber } from '../support/calendar';

/** What is planned on this date; null if nothing is. */
export function plannedOn(runner: Runner, date: DayNumber): SessionOutline | null {
  const { week, plans, qualityPref } = runner;
  if (nextRace(runner, date)?.date === date) return { kind: 'race' };
  const planned = plans[date] ?? week?.[weekdayOf(date)];
  if (!planned || !('minutes' in planned)) return planned ?? null;
  const { kind, minutes } = planned;
  return kind === 'quality' ? { kind, style: qualityPref, minutes } : { kind, minutes };
}
