/** How hard a workout was: its heart rate against the runner's range, and the load that follows. */
import type { HeartRange, Past, RecordedWorkout, Workout } from '../day';
import { isRun } from '../readings/workouts';
import { RULES } from '../rules';
import type { Runner } from '../runner';
import { yearOf, type DayNumber } from '../support/calendar';
import { present } from '../support/collections';
import { clamp, exact, median } from '../support/stats';

const { load: LOAD } = RULES;

function estimatedMax(date: DayNumber, birthYear: number | null): Omit<HeartRange, 'resting'> {
  const { base, perYear, unknownAge } = LOAD.maxHr;
  return birthYear === null
    ? { max: unknownAge, basis: 'default' }
    : { max: base - perYear * (yearOf(date) - birthYear), basis: 'age' };
}

/** A watch that locks on to cadence reads far too high, so the runner's usual runs must stay believable. */
function highestBelievable(past: Past, resting: number): number {
  const { needsRuns, reserve } = RULES.effort.medianRun;
  const rates = past
    .slice(0, RULES.habits.days)
    .flatMap(({ workouts }) => workouts)
    .filter(isRun)
    .map(({ averageHr }) => averageHr)
    .filter(present);
  return rates.length < needsRuns
    ? Infinity
    : resting + ((median(rates) ?? 0) - resting) / reserve[0];
}

function maxOn(
  date: DayNumber,
  past: Past,
  runner: Runner,
  resting: number,
): Omit<HeartRange, 'resting'> {
  if (runner.maxHr !== null) return { max: runner.maxHr, basis: 'own' };
  const { workoutMin, workoutShare, valid } = LOAD.maxHr;
  const estimate = estimatedMax(date, runner.birthYear);
  let highest = 0;
  for (const { workouts } of past) {
    for (const { averageHr, recordedMin } of workouts)
      if (averageHr !== null && averageHr > highest && recordedMin >= workoutMin)
        highest = averageHr;
  }
  if (highest <= estimate.max) return estimate;
  const max = Math.min(highest / workoutShare, valid[1], highestBelievable(past, resting));
  return max > estimate.max ? { max, basis: 'workout' } : estimate;
}

export function heartRangeOn(date: DayNumber, past: Past, runner: Runner): HeartRange {
  const rates: number[] = [];
  for (const { restingHr } of past.slice(0, LOAD.restingDays)) {
    if (restingHr) rates.push(restingHr.value);
  }
  const resting = median(rates) ?? LOAD.defaultRestingBpm;
  return { resting, ...maxOn(date, past, runner, resting) };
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
