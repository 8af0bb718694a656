/** How hard a workout was: its heart rate against the runner's range, and the load that follows. */
import type { HeartRange, Past, RecordedWorkout, Workout } from '../day';
import { RULES } from '../rules';
import type { Runner } from '../runner';
import { yearOf, type DayNumber } from '../support/calendar';
import { clamp, exact, median } from '../support/stats';

const { load: LOAD } = RULES;

function estimatedMax(date: DayNumber, birthYear: number | null): Omit<HeartRange, 'resting'> {
  const { base, perYear, unknownAge } = LOAD.maxHr;
  return birthYear === null
    ? { max: unknownAge, basis: 'default' }
    : { max: base - perYear * (yearOf(date) - birthYear), basis: 'age' };
}

function maxOn(date: DayNumber, past: Past, runner: Runner): Omit<HeartRange, 'resting'> {
  if (runner.maxHr !== null) return { max: runner.maxHr, basis: 'own' };
  const { workoutMin, workoutShare, valid } = LOAD.maxHr;
  const estimate = estimatedMax(date, runner.birthYear);
  let highest = 0;
  for (const { workouts } of past) {
    for (const { averageHr, recordedMin } of workouts)
      if (averageHr !== null && averageHr > highest && recordedMin >= workoutMin)
        highest = averageHr;
  }
  return highest > estimate.max
    ? { max: Math.min(highest / workoutShare, valid[1]), basis: 'workout' }
    : estimate;
}

export function heartRangeOn(date: DayNumber, past: Past, runner: Runner): HeartRange {
  const rates: number[] = [];
  for (const { restingHr } of past.slice(0, LOAD.restingDays)) {
    if (restingHr) rates.push(restingHr.value);
  }
  return { resting: median(rates) ?? LOAD.defaultRestingBpm, ...maxOn(date, past, runner) };
}

/** Banister's training impulse a minute. */
export function intensityAt(reserve: number): number {
  return reserve * LOAD.banister.scale * Math.exp(LOAD.banister.exponent * reserve);
}

/** A heart rate's share of the reserve; null without either. */
export function reserveAt(bpm: number | null, { resting, max }: HeartRange): number | null {
  return bpm === null || max <= resting
    ? null
    : exact(clamp((bpm - resting) / (max - resting), 0, 1));
}

export function withIntensity(workout: RecordedWorkout, heartRange: HeartRange): Workout {
  const { averageHr, activity, recordedMin } = workout;
  const reserve = reserveAt(averageHr, heartRange);
  // People forget to stop the watch, so only a working heart vouches for a very long workout.
  const vouched = reserve !== null && reserve >= LOAD.realWorkReserve;
  return {
    ...workout,
    minutes: vouched ? recordedMin : Math.min(recordedMin, LOAD.capMin),
    reserve,
    intensity: reserve === null ? LOAD.estimatedIntensity[activity] : intensityAt(reserve),
  };
}

/** Earlier days at one maximum, so that a change of maximum never looks like a change of training. */
export function atMaximum(past: Past, max: number): Past {
  return past.map((day) => {
    if (day.heartRange.max === max || day.workouts.length === 0) return day;
    const heartRange = { ...day.heartRange, max };
    return { ...day, heartRange, workouts: day.workouts.map((w) => withIntensity(w, heartRange)) };
  });
}
