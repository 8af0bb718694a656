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

export interface Forecast {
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
  tomorrow: Forecast | null;
}

/** A smaller usual week is too small to divide by. */
export function hasRatio(usual: number | null): usual is number {
  return usual !== null && usual > LOAD.ratioNeedsOver;
}

const lastSixDays = (past: Past): number => totalLoad(past.slice(0, WEEK_DAYS - 1));

function usualTomorrow({ day, past }: Morning): number | null {
  return day.baseline.usualWeekLoad === null ? null : usualWeek([day, ...past]);
}

/** The load that today can add before tomorrow's 7 days go above the range; Infinity if unknown. */
export function spareLoad(morning: Morning): number {
  const usual = usualTomorrow(morning);
  return hasRatio(usual) ? balancedRange(usual)[1] - lastSixDays(morning.past) : Infinity;
}

export function loadOutlook(morning: Morning, pendingLoad: number): LoadOutlook {
  const { day, past } = morning;
  const usual = usualTomorrow(morning);
  const load = lastSixDays(past) + dayLoad(day) + pendingLoad;
  const oldest = past[WEEK_DAYS - 1];
  const dropsOut = oldest && load < day.sevenDayLoad ? oldest : null;
  return {
    runningMin: sum(past.slice(0, WEEK_DAYS).map(runningMinutes)),
    usualRunningMin: usualWeek(past, runningMinutes),
    tomorrow: usual === null ? null : { load, usual, withSession: pendingLoad > 0, dropsOut },
  };
}

/** How many days of history the usual week needs, and how many there are. */
export function usualWeekProgress(past: Past): { days: number; needs: number } {
  const needs = LOAD.usualEndsDaysAgo[0] + WEEK_DAYS - 1 + LOAD.usualNeedsSums - 1;
  const gap = past.findIndex((day) => !day.known || day.workoutsHidden);
  return { days: gap < 0 ? past.length : gap, needs };
}
