/** The runner's race. */
import type { Race } from '@/engine/runner';
import type { DayNumber } from '@/engine/support/calendar';

export const DISTANCE_LABEL: Record<Race['distance'], string> = {
  '5k': '5k',
  '10k': '10k',
  half: 'Half',
  marathon: 'Marathon',
  ultra: 'Ultra',
};

export function raceName({ distance }: Race): string {
  return distance === 'half' ? 'half marathon' : distance;
}

/** "Your marathon is in 6 days" */
export function countdownText(race: Race, today: DayNumber): string {
  const days = race.date - today;
  return `Your ${raceName(race)} is ${['today', 'tomorrow'][days] ?? `in ${days} days`}`;
}
