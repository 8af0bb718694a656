/** One read's workouts and VO2 max for a date, laid over what was stored. */
import type { Day, Past, RecordedWorkout, WorkoutDay } from '../day';
import type { DayNumber } from '../support/calendar';
import { withoutCopies } from './copies';
import type { Keeps, Read } from './readings';
import { vo2MaxOf } from './vitals';

/** Workouts used to come and now none does, not even an old one. Days read before then stand. */
function workoutsHidden({ firstSamples, today, workoutsSharedOn }: Read, date: DayNumber): boolean {
  if (firstSamples.workouts !== null || workoutsSharedOn === null) return false;
  return date > workoutsSharedOn || date === today;
}

export function workoutDay(
  read: Read,
  stored: Day,
  past: Past,
  keeps: Keeps,
): WorkoutDay<RecordedWorkout> {
  const { samples, firstSamples } = read;
  const withStoredHeartRate = (workout: RecordedWorkout): RecordedWorkout => ({
    ...workout,
    averageHr:
      workout.averageHr ??
      stored.workouts.find(({ start }) => start === workout.start)?.averageHr ??
      null,
  });
  const fresh = samples.workouts.get(stored.date) ?? [];
  const recorded = [
    ...stored.workouts.filter((workout) => keeps('workouts', workout)),
    ...(firstSamples.heartRate === null ? fresh.map(withStoredHeartRate) : fresh),
  ];
  const vo2 = samples.vo2Max.get(stored.date);
  return {
    workouts: withoutCopies(recorded, past),
    workoutsHidden: workoutsHidden(read, stored.date),
    vo2Max: keeps('vo2Max', stored.vo2Max) ? stored.vo2Max : vo2 ? vo2MaxOf(vo2) : null,
  };
}
