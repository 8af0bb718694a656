/** What this runner's runs are usually like. */
import type { Morning } from '../morning';
import { runningMinutes, workoutLoad } from '../readings/workouts';
import { RULES } from '../rules';
import { mondayOf, WEEK_DAYS } from '../support/calendar';
import { groupBy } from '../support/collections';
import { exact, floorTo, median, roundTo, sum } from '../support/stats';
import { isRun, type Effort } from './efforts';

const { habits: RULE, session: SESSION, load: LOAD } = RULES;

export interface Habits {
  weeklyMin: number;
  /** Each of these four is null until there are enough runs to tell. */
  easyRunMin: number | null;
  longRunMin: number | null;
  longestRunMin: number | null;
  /** The longest run that is a safe step up from the recent ones. */
  runLimitMin: number | null;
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
  const training = runs.filter(({ raceSized }) => !raceSized);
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

export function habitsOf({ day, past, efforts }: Morning): Habits {
  const runs = efforts.filter((each) => isRun(each) && day.date - each.date <= RULE.days);
  const recent = runs.filter(({ date }) => day.date - date <= RULE.longestRunDays);
  const easy = minutesOf(runs.filter(({ kind }) => kind === 'easy'));
  const longest = recent.length < RULE.needsRuns ? null : Math.max(...minutesOf(recent));
  const runLimitMin = longest && floorTo(longest * SESSION.timesLongestRun, SESSION.stepMin);
  const long = usualLongRun(runs);
  const longRunMin = long && runLimitMin && Math.min(roundTo(long, SESSION.stepMin), runLimitMin);
  const { volumeDays } = SESSION.quality;
  return {
    weeklyMin: exact((sum(past.slice(0, volumeDays).map(runningMinutes)) * WEEK_DAYS) / volumeDays),
    easyRunMin: easy.length < RULE.needsRuns ? null : roundTo(median(easy) ?? 0, SESSION.stepMin),
    longRunMin: longRunMin && standsOutAsLong(longRunMin, []) ? longRunMin : null,
    longestRunMin: longest,
    runLimitMin,
    easyMinute: easyMinute(recent),
  };
}
