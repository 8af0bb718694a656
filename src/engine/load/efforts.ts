/** Workouts as the body felt them: joined across short stops, and judged easy, quality or long. */
import type { Day, Workout } from '../day';
import type { EffortMark, Log } from '../log';
import type { Activity } from '../readings/samples';
import { isRun } from '../readings/workouts';
import { RULES } from '../rules';
import type { Race } from '../runner';
import { MINUTE, type DayNumber, type Span } from '../support/calendar';
import { exact, sum } from '../support/stats';
import { hardnessOf, scaledSize, usualPulseOf, type Hardness, type Size } from './hardness';
import { markOn } from './marks';

const { effort: RULE } = RULES;

/** Its `reserve` is scaled to the runner's usual pulse. Those of its workouts, which give the load, are not. */
export interface Effort extends Span, Size, Hardness {
  date: DayNumber;
  activity: Activity;
  workouts: Workout[];
  mark: EffortMark | null;
}

type Joined = Pick<Effort, 'date' | 'activity' | 'workouts' | 'start' | 'end'> & { day: Day };

/** Takes days oldest first. */
function joinWorkouts(days: readonly Day[]): Joined[] {
  const all: Joined[] = [];
  const latest = new Map<Activity, Joined>();
  for (const day of days) {
    for (const workout of day.workouts) {
      const { activity, start, end } = workout;
      const open = latest.get(activity);
      if (open && start - open.end <= RULE.joinGapMin * MINUTE) {
        open.workouts.push(workout);
        open.end = Math.max(open.end, end);
      } else {
        const joined = { day, date: day.date, activity, start, end, workouts: [workout] };
        latest.set(activity, joined);
        all.push(joined);
      }
    }
  }
  return all;
}

function sizeOf(workouts: readonly Workout[]): Size {
  const minutes = sum(workouts.map((workout) => workout.minutes));
  const measured = workouts.filter(({ reserve }) => reserve !== null);
  const measuredMin = sum(measured.map((workout) => workout.minutes));
  if (measuredMin < minutes * RULES.workoutHeartRate.leastCoverage)
    return { minutes, reserve: null };
  const weighted = sum(measured.map((workout) => workout.minutes * (workout.reserve ?? 0)));
  return { minutes, reserve: exact(weighted / measuredMin) };
}

/** Takes days newest first, from today, and gives their efforts in the same order. */
export function effortsOf(days: readonly Day[], log: Log, races: readonly Race[] = []): Effort[] {
  const today = days[0]?.date ?? 0;
  const all = joinWorkouts(days.slice().reverse()).map((joined) =>
    Object.assign(joined, sizeOf(joined.workouts)),
  );
  const runs = all.filter(isRun);
  const pulse = usualPulseOf(
    runs.filter(({ date }) => date < today && today - date <= RULES.habits.days),
    days.find(({ known }) => known)?.heartRange.basis === 'own',
  );
  const raced = races.map(
    (race) =>
      runs.filter(({ date }) => date === race.date).sort((a, b) => b.minutes - a.minutes)[0],
  );
  return all.reverse().map((joined) => {
    const { day, date, activity, start, end, workouts } = joined;
    const { minutes, reserve } = scaledSize(joined, pulse);
    const mark = markOn(joined, all, log);
    const subject = {
      activity,
      workouts,
      minutes,
      reserve,
      mark,
      day,
      entry: log.get(date),
      raced: raced.includes(joined),
    };
    const { kind, raceSized, ground } = hardnessOf(subject, pulse);
    return {
      date,
      activity,
      start,
      end,
      workouts,
      minutes,
      reserve,
      mark,
      kind,
      raceSized,
      ground,
    };
  });
}

/** One that says how far the runner is used to going. */
export function isTrainingRun(effort: Effort): boolean {
  return isRun(effort) && !effort.raceSized && effort.ground !== 'left-recording';
}
