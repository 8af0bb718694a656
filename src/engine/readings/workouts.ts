/** From workout samples to recorded workouts, and what a day's add up to. */
import type { Day, RecordedWorkout, Workout, WorkoutDay } from '../day';
import { RULES } from '../rules';
import { compareText, distinctBy } from '../support/collections';
import { minutesOf } from '../support/spans';
import { sum, within } from '../support/stats';
import type { WorkoutSample } from './samples';

/** As one read found it, before it is laid over what was stored. */
export type ReadWorkout = RecordedWorkout & Pick<WorkoutSample, 'heartRateFailed'>;

export function workoutLoad(workout: Workout): number {
  return workout.minutes * workout.intensity;
}

export function dayLoad(day: WorkoutDay): number {
  let load = 0;
  for (const workout of day.workouts) load += workoutLoad(workout);
  return load;
}

export function totalLoad(days: readonly Day[]): number {
  return sum(days.map(dayLoad));
}

export function runningMinutes(day: WorkoutDay): number {
  let total = 0;
  for (const { activity, minutes } of day.workouts) if (activity === 'run') total += minutes;
  return total;
}

export function isRun({ activity, minutes }: Pick<Workout, 'activity' | 'minutes'>): boolean {
  return activity === 'run' && minutes >= RULES.effort.runMin;
}

export function isRunDay(day: WorkoutDay): boolean {
  return runningMinutes(day) >= RULES.effort.runMin;
}

const inOrder = (a: WorkoutSample, b: WorkoutSample): number =>
  a.start - b.start ||
  a.end - b.end ||
  (a.durationMin ?? -1) - (b.durationMin ?? -1) ||
  (a.averageHr ?? -1) - (b.averageHr ?? -1) ||
  (a.hardestHr ?? -1) - (b.hardestHr ?? -1) ||
  compareText(a.activity, b.activity) ||
  compareText(a.source, b.source);

export function hasPlausibleAverage({ averageHr }: WorkoutSample): boolean {
  return averageHr !== null && within(averageHr, RULES.workoutHeartRate.validBpm);
}

function recordedWorkout(sample: WorkoutSample): ReadWorkout {
  const { start, end, activity, durationMin, averageHr } = sample;
  const span = minutesOf(sample);
  return {
    start,
    end,
    activity,
    recordedMin: durationMin !== null && durationMin > 0 ? Math.min(durationMin, span) : span,
    averageHr: hasPlausibleAverage(sample) ? averageHr : null,
    hardestHr: sample.hardestHr ?? null,
    copiesDropped: 0,
    heartRateFailed: sample.heartRateFailed,
  };
}

export function recordedWorkouts(samples: WorkoutSample[]): ReadWorkout[] {
  return distinctBy(samples, inOrder)
    .map(recordedWorkout)
    .filter((workout) => workout.recordedMin > 0);
}
