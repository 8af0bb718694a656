/** Relay apps write a workout again, whole or merged with its neighbours. It counts once. */
import type { Past, RecordedWorkout } from '../day';
import { RULES } from '../rules';
import { coveredMinutes, minutesOf, overlapMinutes } from '../support/spans';
import type { Span } from '../support/calendar';
import { present } from '../support/collections';
import { sum } from '../support/stats';
import type { Activity } from './samples';

const { copyOverlap, estimatedIntensity } = RULES.load;

/** How many days back a workout that is still running can have started. */
const EARLIER_DAYS = 3;

const MULTISPORT_LEGS: readonly Activity[] = ['swim', 'cycle', 'run'];

/** Those that lie mostly inside `whole`, if together they cover more than half of it. */
function partsOf<T extends Span>(whole: Span, others: readonly T[]): T[] {
  const parts = others.filter(
    (other) => overlapMinutes(other, whole) > minutesOf(other) * copyOverlap,
  );
  const inside = parts
    .map(({ start, end }) => ({
      start: Math.max(start, whole.start),
      end: Math.min(end, whole.end),
    }))
    .sort((a, b) => a.start - b.start);
  return coveredMinutes(inside) > minutesOf(whole) * copyOverlap ? parts : [];
}

const longestFirst = (a: RecordedWorkout, b: RecordedWorkout): number =>
  minutesOf(b) - minutesOf(a) ||
  b.recordedMin - a.recordedMin ||
  a.start - b.start ||
  (b.averageHr ?? 0) - (a.averageHr ?? 0) ||
  estimatedIntensity[b.activity] - estimatedIntensity[a.activity];

/** A copy that starts on an earlier date always stays, so that no later sample changes that day. */
function newToday(workouts: RecordedWorkout[], past: Past): RecordedWorkout[] {
  const earlier = past.slice(0, EARLIER_DAYS).flatMap((day) => day.workouts);
  const repeated = earlier.flatMap((whole) => partsOf(whole, workouts));
  return workouts.filter((each) => !repeated.includes(each) && partsOf(each, earlier).length === 0);
}

/** What parts, longest first, say that the whole was. */
function activityOf(parts: readonly RecordedWorkout[]): Activity {
  const activities = parts.map(({ activity }) => activity);
  if (MULTISPORT_LEGS.filter((leg) => activities.includes(leg)).length > 1) return 'multisport';
  return activities.find((activity) => activity !== 'other') ?? 'other';
}

/** The whole, with what only its parts knew. */
function inPlaceOf(parts: readonly RecordedWorkout[], whole: RecordedWorkout): RecordedWorkout {
  const hardest = parts.map(({ hardestHr }) => hardestHr).filter(present);
  return {
    ...whole,
    activity: whole.activity === 'other' ? activityOf(parts) : whole.activity,
    hardestHr: whole.hardestHr ?? (hardest.length > 0 ? Math.max(...hardest) : null),
    copiesDropped: whole.copiesDropped + sum(parts.map((part) => 1 + part.copiesDropped)),
  };
}

/** The side with a heart rate is kept, and otherwise the longer. Either can name the activity. */
export function withoutCopies(workouts: RecordedWorkout[], past: Past): RecordedWorkout[] {
  if (workouts.length === 0) return workouts;
  const kept: RecordedWorkout[] = [];
  let left = newToday(workouts, past)
    .map((workout) => ({ ...workout }))
    .sort(longestFirst);
  for (let whole = left.shift(); whole; whole = left.shift()) {
    const parts = partsOf(whole, left);
    const measured = whole.averageHr === null && parts.find((part) => part.averageHr !== null);
    if (measured) {
      measured.copiesDropped += 1 + whole.copiesDropped;
      if (activityOf(parts) === 'other') for (const part of parts) part.activity = whole.activity;
    } else {
      left = left.filter((each) => !parts.includes(each));
      kept.push(inPlaceOf(parts, whole));
    }
  }
  return kept.sort((a, b) => a.start - b.start);
}
