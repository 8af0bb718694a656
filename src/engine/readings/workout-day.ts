/** One read's workouts and VO2 max for a date, laid over what was stored. */
import type { Day, Past, RecordedWorkout, WorkoutDay } from '../day';
import { RULES } from '../rules';
import type { DayNumber, Span } from '../support/calendar';
import { minutesOf, overlapMinutes } from '../support/spans';
import { withoutCopies } from './copies';
import type { Keeps, Read } from './readings';
import { vo2MaxOf } from './vitals';
import type { ReadWorkout } from './workouts';

/** Workouts used to come and now none does, not even an old one. Days read before then stand. */
function workoutsHidden({ firstSamples, today, workoutsSharedOn }: Read, date: DayNumber): boolean {
  if (firstSamples.workouts !== null || workoutsSharedOn === null) return false;
  return date > workoutsSharedOn || date === today;
}

function mostlySameTime(a: Span, b: Span): boolean {
  return overlapMinutes(a, b) > Math.max(minutesOf(a), minutesOf(b)) * RULES.load.copyOverlap;
}

/** The stored workout may have been cropped since, or be another app's copy of this one. */
function withStoredHeartRates(workout: RecordedWorkout, { workouts }: Day): RecordedWorkout {
  const before =
    workouts.find(({ start }) => start === workout.start) ??
    workouts.find((stored) => mostlySameTime(stored, workout));
  if (!before || workout.averageHr !== null) return workout;
  return { ...workout, averageHr: before.averageHr, hardestHr: before.hardestHr };
}

export function workoutDay(
  read: Read,
  stored: Day,
  past: Past,
  keeps: Keeps,
): WorkoutDay<RecordedWorkout> {
  const { samples, firstSamples } = read;
  const fresh: ReadWorkout[] = samples.workouts.get(stored.date) ?? [];
  const recorded = [
    ...stored.workouts.filter((workout) => keeps('workouts', workout)),
    ...fresh.map(({ heartRateFailed, ...workout }) =>
      heartRateFailed || firstSamples.heartRate === null
        ? withStoredHeartRates(workout, stored)
        : workout,
    ),
  ];
  const vo2 = samples.vo2Max.get(stored.date);
  return {
    workouts: withoutCopies(recorded, past),
    workoutsHidden: workoutsHidden(read, stored.date),
    vo2Max: keeps('vo2Max', stored.vo2Max) ? stored.vo2Max : vo2 ? vo2MaxOf(vo2) : null,
  };
}
