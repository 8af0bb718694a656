/** The runner's race. */
import { RULES } from '@/engine/rules';
import type { Race } from '@/engine/runner';
import type { DayNumber } from '@/engine/support/calendar';
import type { RaceDateProblem } from '@/engine/week/week-editing';
import { fullDate } from './format';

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

/** "marathon, Sunday 12 July 2026" */
export function raceLine(race: Race): string {
  return `${raceName(race)}, ${fullDate(race.date)}`;
}

export function taperText({ distance }: Race): string {
  return `Runs ease off in the ${RULES.race.taperDays[distance]} days before it.`;
}

export const RACE_DATE_PROBLEM: Record<RaceDateProblem, string> = {
  'no-date': 'That is not a date. Check its day, month and year.',
  past: 'That date has passed. Pick today or a later day.',
  'too-far': `That is more than ${RULES.race.mostYearsAhead} years away. Check the year.`,
};
