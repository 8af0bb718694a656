/** Workouts as the body felt them: joined across short stops, and judged easy, quality or long. */
import type { Day, Workout } from '../day';
import type { EffortMark, Log, LogEntry } from '../log';
import type { Activity } from '../readings/samples';
import { RULES } from '../rules';
import type { Race, RunKind } from '../runner';
import { MINUTE, type DayNumber, type Span } from '../support/calendar';
import { present } from '../support/collections';
import { exact, percentile, sum } from '../support/stats';
import { markOn } from './marks';

const { effort: RULE } = RULES;

interface Size {
  minutes: number;
  /** Share of heart-rate reserve; null without a heart rate. */
  reserve: number | null;
}

export interface Effort extends Span, Size {
  date: DayNumber;
  activity: Activity;
  workouts: Workout[];
  mark: EffortMark | null;
  /** Quality and long are the hard efforts. */
  kind: RunKind;
  raceSized: boolean;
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

function reaches(
  { minutes, reserve }: Size,
  levels: readonly (readonly [number, number])[],
): boolean {
  return levels.some(([leastMin, least]) => minutes >= leastMin && (reserve ?? 0) >= least);
}

function isRaceSized(size: Size): boolean {
  return size.reserve === null
    ? size.minutes >= RULE.raceWithoutHeartRateMin
    : reaches(size, RULE.race);
}

/** The reserve from which a run is brisk for this runner; Infinity until there are enough runs. */
function briskFrom(runs: readonly Size[]): number {
  const { percentile: share, above, needsRuns } = RULE.briskRun;
  const reserves = runs.map(({ reserve }) => reserve).filter(present);
  return reserves.length < needsRuns ? Infinity : exact((percentile(reserves, share) ?? 0) + above);
}

/** Averages hide repeats, so a run is also judged by what was asked of it that day. */
function isQualityRun(size: Size, day: Day, entry: LogEntry | undefined, brisk: number): boolean {
  if (size.minutes < RULE.briskRun.minutes) return false;
  const led = entry?.offered?.session.kind === 'quality';
  if (size.reserve === null) return led;
  const asked = led || (entry?.offered ?? day).verdict.tier === 'ready';
  return size.reserve >= RULE.briskRun.reserve && (asked || size.reserve >= brisk);
}

/** Takes days newest first, from today, and gives their efforts in the same order. */
export function effortsOf(days: readonly Day[], log: Log, races: readonly Race[] = []): Effort[] {
  const today = days[0]?.date ?? 0;
  const all = joinWorkouts(days.slice().reverse()).map((joined) =>
    Object.assign(joined, sizeOf(joined.workouts)),
  );
  const brisk = briskFrom(
    all.filter(
      (each) => isRun(each) && each.date < today && today - each.date <= RULES.habits.days,
    ),
  );
  const raced = races.map(
    ({ date }) =>
      all
        .filter((each) => each.date === date && isRun(each))
        .sort((a, b) => b.minutes - a.minutes)[0],
  );
  return all.reverse().map((joined) => {
    const { day, date, activity, start, end, workouts, minutes, reserve } = joined;
    const size = { minutes, reserve };
    const entry = log.get(date);
    const mark = markOn(joined, all, log) ?? (raced.includes(joined) ? 'race' : null);
    const run = activity === 'run';
    const long = (run && minutes >= RULE.longRunMin) || reaches(size, RULE.long);
    // A race between a warm-up and a cool-down is still a race, so each part is judged alone too.
    const sizes: Size[] = workouts.length > 1 ? [size, ...workouts] : [size];
    const quality = sizes.some(
      (each) => reaches(each, RULE.quality) || (run && isQualityRun(each, day, entry, brisk)),
    );
    const hard = mark ? mark !== 'easy' : long || quality;
    const raceSized = mark
      ? mark === 'race'
      : (run || activity === 'multisport') && sizes.some(isRaceSized);
    const kind = !hard && !raceSized ? 'easy' : long ? 'long' : 'quality';
    return { date, activity, start, end, workouts, minutes, reserve, mark, kind, raceSized };
  });
}

export function isRun({ activity, minutes }: Pick<Effort, 'activity' | 'minutes'>): boolean {
  return activity === 'run' && minutes >= RULE.runMin;
}

/** One that says how far the runner is used to going. */
export function isTrainingRun(effort: Effort): boolean {
  return isRun(effort) && !effort.raceSized;
}
