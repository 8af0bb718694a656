import type { Day, RecordedWorkout } from '../day';
import { RULES } from '../rules';
import type { DayNumber } from '../support/calendar';

export interface HighestAverage extends Pick<RecordedWorkout, 'activity' | 'recordedMin'> {
  date: DayNumber;
  averageHr: number;
}

/** The workout with the highest average heart rate. No true maximum lies under it, unless it was misread. */
export function highestAverage(days: readonly Day[]): HighestAverage | null {
  let highest: HighestAverage | null = null;
  for (const { date, workouts } of days) {
    for (const { activity, recordedMin, averageHr } of workouts) {
      if (averageHr === null || recordedMin < RULES.load.maxHr.workoutMin) continue;
      if (!highest || averageHr > highest.averageHr)
        highest = { date, activity, recordedMin, averageHr };
    }
  }
  return highest;
}
