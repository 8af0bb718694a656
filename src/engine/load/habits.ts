/** What this runner's runs are usually like. */
import type { Day } from '../day';
import type { Morning } from '../morning';
import { isRun, runningMinutes, workoutLoad } from '../readings/workouts';
import { RULES } from '../rules';
import { mondayOf, WEEK_DAYS } from '../support/calendar';
import { groupBy, present } from '../support/collections';
import { exact, median, roundTo, sum } from '../support/stats';
import { isTrainingRun, type Effort } from './efforts';

const { habits: RULE, session: SESSION, load: LOAD } = RULES;

/** The part that one more run can change, which the forecast works out again for each day. */
export interface RecentRunning {
  weeklyMin: number;
  runDaysAWeek: number;
  recentRuns: number;
  /** Races do not count. 0 without another run. */
  longestRunMin: number;
}

export interface Habits extends RecentRunning {
  /** Both are null until there are enough runs to tell. */
  easyRunMin: number | null;
  longRunMin: number | null;
  /** The load of a minute of easy running, and how many of the runner's own runs set it. */
  easyMinute: { load: number; runs: number };
}

const minutesOf = (runs: readonly Effort[]): number[] => runs.map((run) => run.minutes);

export function standsOutAsLong(minutes: number, others: readonly number[]): boolean {
  const { leastMin, timesOthers } = RULES.trainingWeek.longRun;
  return minutes >= leastMin && minutes >= exact((median(others) ?? 0) * timesOthers);
}

/** The median of each week's longest run, in the weeks where that stood out. Races do not count. */
function usualLongRun(runs: readonly Effort[]): number | null {
  const training = runs.filter(isTrainingRun);
  const longRuns = Array.from(groupBy(training, ({ date }) => mondayOf(date)).values()).flatMap(
    (week) => {
      const [longest = 0, ...others] = minutesOf(week).sort((a, b) => b - a);
      return standsOutAsLong(longest, others) ? [longest] : [];
    },
  );
  return longRuns.length < RULE.longRunNeedsWeeks ? null : median(longRuns);
}

function easyMinute(recentRuns: readonly Effort[]): Habits['easyMinute'] {
  const loads = recentRuns
    .filter(
      ({ kind, minutes, reserve }) =>
        kind === 'easy' &&
        minutes >= RULES.effort.briskRun.minutes &&
        (reserve ?? 0) >= LOAD.realWorkReserve,
    )
    .slice(0, LOAD.easyRunsPriced)
    .map(({ workouts, minutes }) => sum(workouts.map(workoutLoad)) / minutes);
  // The median, since a brisk run or two will be among them.
  return { load: median(loads) ?? LOAD.estimatedIntensity.run, runs: loads.length };
}

export const hasKnownWorkouts = (day: Day): boolean => day.known && !day.workoutsHidden;

export const minutesRunOn = (day: Day): number | null =>
  hasKnownWorkouts(day) ? runningMinutes(day) : null;

type Training = Pick<Morning, 'day' | 'minutesRun' | 'efforts'>;

function runsWithin({ day, efforts }: Training, days: number): Effort[] {
  return efforts.filter((each) => day.date - each.date <= days && isRun(each));
}

/** An unknown day is not a zero. Under a week is not scaled up, since it may hold all of that week. */
function weekly(
  { minutesRun }: Training,
  days: number,
  amountOf: (minutes: number) => number,
): number {
  const known = minutesRun.slice(0, days).filter(present);
  return exact(sum(known.map(amountOf)) / Math.max(1, known.length / WEEK_DAYS));
}

export function recentRunning(training: Training): RecentRunning {
  const runs = runsWithin(training, RULE.recentDays);
  return {
    weeklyMin: weekly(training, RULE.recentDays, (minutes) => minutes),
    runDaysAWeek: Math.round(
      weekly(training, RULE.days, (minutes) => (minutes >= RULES.effort.runMin ? 1 : 0)),
    ),
    recentRuns: runs.length,
    longestRunMin: Math.max(0, ...minutesOf(runs.filter(isTrainingRun))),
  };
}

export function habitsOf(training: Training): Habits {
  const runs = runsWithin(training, RULE.days);
  const easy = minutesOf(runs.filter(({ kind }) => kind === 'easy'));
  const long = usualLongRun(runs);
  return {
    ...recentRunning(training),
    easyRunMin: easy.length < RULE.needsRuns ? null : roundTo(median(easy) ?? 0, SESSION.stepMin),
    longRunMin: long && roundTo(long, SESSION.stepMin),
    easyMinute: easyMinute(runsWithin(training, RULE.recentDays)),
  };
}
