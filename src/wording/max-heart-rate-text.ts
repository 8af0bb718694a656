import type { Guidance } from '@/engine/guidance';
import { highestAverage } from '@/engine/readings/highest-average';
import { roundWhole } from '@/engine/support/stats';
import { duration, shortDate, whole } from './format';

/** What to ask before taking this maximum; null when no recent workout contradicts it. */
export function maxHrQuestion(maxHr: number, { day, past }: Guidance): string | null {
  const workout = highestAverage([day, ...past]);
  if (!workout || roundWhole(workout.averageHr) <= maxHr) return null;
  const { date, activity, recordedMin, averageHr } = workout;
  const name = `${duration(recordedMin)} ${activity === 'run' ? 'run' : 'workout'}`;
  return `Your ${name} on ${shortDate(date)} averaged ${whole(averageHr)} bpm. Is your maximum really ${maxHr}?`;
}
