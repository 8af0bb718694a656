/** The scored 7 days in a runner's units, and where tomorrow morning's will stand. */
import type { Day, Past } from '../day';
import type { Morning } from '../morning';
import { dayLoad, runningMinutes, totalLoad } from '../readings/workouts';
import { RULES } from '../rules';
import { WEEK_DAYS } from '../support/calendar';
import { sum } from '../support/stats';
import { usualWeek } from '../verdict/baseline';
import { balancedRange } from '../verdict/verdict';

const { load: LOAD } = RULES;

export interface TomorrowsLoad {
  load: number;
  /** As it will be tomorrow. */
  usual: number;
  /** It includes a session that is not recorded yet. */
  withSession: boolean;
  /** The day that leaves the 7, when that is why the figure falls. */
  dropsOut: Day | null;
}

export interface LoadOutlook {
  runningMin: number;
  usualRunningMin: number | null;
  /** Null while the usual week is unknown. */
  tomorrow: TomorrowsLoad | null;
}

/** A smaller usual week is too small to divide by. */
export function hasRatio(usual: number | null): usual is number {
  return usual !== null && usual > LOAD.ratioNeedsOver;
}

/** What today can add before tomorrow's 7 days go above the range; Infinity if that is unknown. */
export function spareLoad({ day, past }: Morning, leastUsual: number): number {
  const usual = day.baseline.usualWeekLoad === null ? null : usualWeek([day].concat(past));
  return hasRatio(usual)
    ? balancedRange(Math.max(usual, leastUsual))[1] - totalLoad(past.slice(0, WEEK_DAYS - 1))
    : Infinity;
}

/** `tomorrow` is the forecast's first morning. */
export function loadOutlook({ day, past }: Morning, tomorrow: Morning): LoadOutlook {
  const load = tomorrow.day.sevenDayLoad;
  const usual = day.baseline.usualWeekLoad === null ? null : tomorrow.day.baseline.usualWeekLoad;
  const withSession = totalLoad(tomorrow.past.slice(0, 1)) > dayLoad(day);
  const oldest = past[WEEK_DAYS - 1];
  const dropsOut = oldest && load < day.sevenDayLoad ? oldest : null;
  return {
    runningMin: sum(past.slice(0, WEEK_DAYS).map(runningMinutes)),
    usualRunningMin: usualWeek(past, runningMinutes),
    tomorrow: usual === null ? null : { load, usual, withSession, dropsOut },
  };
}

/** How many days of history the usual week needs, and how many there are. */
export function usualWeekProgress(past: Past): { days: number; needs: number } {
  const needs = LOAD.usualEndsDaysAgo[0] + WEEK_DAYS - 1 + LOAD.usualNeedsSums - 1;
  const gap = past.findIndex((day) => !day.known || day.workoutsHidden);
  return { days: gap < 0 ? past.length : gap, needs };
}
