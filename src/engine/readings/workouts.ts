/** From workout samples to the workouts that count, each with its load. */
import { yearOf, type DayNumber } from '../support/calendar';
import { compareText, distinctBy } from '../support/collections';
import type { Day, Past, RecordedWorkout, Workout } from '../day';
import { RULES } from '../rules';
import type { Span, WorkoutSample } from './samples';
import { minutesOf, overlapMinutes } from '../support/spans';
import { clamp, exact, median, sum, within } from '../support/stats';

const { load: LOAD } = RULES;

export interface HeartRange {
  resting: number;
  max: number;
}

export function workoutLoad(workout: Workout): number {
  return workout.minutes * workout.intensity;
}

export function dayLoad(day: Pick<Day, 'workouts'>): number {
  let load = 0;
  for (const workout of day.workouts) load += workoutLoad(workout);
  return load;
}

export function totalLoad(days: readonly Day[]): number {
  return sum(days.map(dayLoad));
}

export function runsOf(day: Day): Workout[] {
  return day.workouts.filter((workout) => workout.activity === 'run');
}

export function recordedWorkouts(samples: WorkoutSample[]): RecordedWorkout[] {
  const inOrder = (a: WorkoutSample, b: WorkoutSample): number =>
    a.start - b.start ||
    a.end - b.end ||
    (a.durationMin ?? -1) - (b.durationMin ?? -1) ||
    (a.averageHr ?? -1) - (b.averageHr ?? -1) ||
    compareText(a.activity, b.activity) ||
    compareText(a.source, b.source);
  return distinctBy(samples, inOrder)
    .map(({ start, end, activity, durationMin, averageHr }) => ({
      start,
      end,
      activity,
      recordedMin: Math.min(durationMin ?? Infinity, minutesOf({ start, end })),
      averageHr:
        averageHr !== null && within(averageHr, RULES.workoutHeartRate.validBpm) ? averageHr : null,
      copiesDropped: 0,
    }))
    .filter((workout) => workout.recordedMin > 0);
}

function sameWorkout(a: Span, b: Span): boolean {
  return overlapMinutes(a, b) > Math.max(minutesOf(a), minutesOf(b)) * LOAD.copyOverlap;
}

const bestFirst = (a: RecordedWorkout, b: RecordedWorkout): number =>
  Number(a.averageHr === null) - Number(b.averageHr === null) ||
  b.recordedMin - a.recordedMin ||
  a.start - b.start ||
  (b.averageHr ?? 0) - (a.averageHr ?? 0) ||
  LOAD.estimatedIntensity[b.activity] - LOAD.estimatedIntensity[a.activity];

/** A copy that starts on an earlier date always stays, so that no later sample changes that day. */
export function withoutCopies(workouts: RecordedWorkout[], past: Past): RecordedWorkout[] {
  const earlier = past.slice(0, 3).flatMap((day) => day.workouts);
  const kept: RecordedWorkout[] = [];
  for (const workout of workouts.slice().sort(bestFirst)) {
    if (earlier.some((other) => sameWorkout(other, workout))) continue;
    const original = kept.find((other) => sameWorkout(other, workout));
    if (original) original.copiesDropped++;
    else kept.push({ ...workout });
  }
  return kept.sort((a, b) => a.start - b.start);
}

export function heartRange(day: DayNumber, past: Past, birthYear: number | null): HeartRange {
  const rates: number[] = [];
  for (const { restingHr } of past.slice(0, LOAD.restingDays)) {
    if (restingHr) rates.push(restingHr.value);
  }
  const { base, perYear, unknownAge } = LOAD.maxHr;
  return {
    resting: median(rates) ?? LOAD.defaultRestingBpm,
    max: birthYear === null ? unknownAge : base - perYear * (yearOf(day) - birthYear),
  };
}

/** Banister's training impulse a minute. */
export function intensityAt(reserve: number): number {
  return reserve * LOAD.banister.scale * Math.exp(LOAD.banister.exponent * reserve);
}

export function withIntensity(workout: RecordedWorkout, { resting, max }: HeartRange): Workout {
  const { averageHr, activity, recordedMin } = workout;
  const reserve =
    averageHr === null || max <= resting
      ? null
      : exact(clamp((averageHr - resting) / (max - resting), 0, 1));
  // People forget to stop the watch, so only a working heart vouches for a very long workout.
  const vouched = reserve !== null && reserve >= LOAD.realWorkReserve;
  return {
    ...workout,
    minutes: vouched ? recordedMin : Math.min(recordedMin, LOAD.capMin),
    reserve,
    intensity: reserve === null ? LOAD.estimatedIntensity[activity] : intensityAt(reserve),
  };
}
