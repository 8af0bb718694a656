/** What recent running allows, however good the morning is. */
import { spareLoad } from '../load/outlook';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { isRunDay } from '../readings/workouts';
import { RULES } from '../rules';
import { exact, floorTo } from '../support/stats';
import {
  asEasy,
  easyRun,
  isQualityOrLong,
  isRunning,
  minutesOf,
  restSession,
  SHORT_WALK,
} from './outline';
import { plannedOn } from './plan';
import { lengthOf, sessionFor, sessionLoad } from './session';
import type { Step } from './step';
import { usualBeforeTimeOff } from './time-off';

const { session: RULE } = RULES;

/** In place of a run. On a Rest day that is the day's own session, so that Good never gives less. */
function noRun({ day: { verdict } }: Morning): SessionOutline {
  return verdict.tier === 'rest' ? restSession(verdict.score ?? 0) : SHORT_WALK;
}

/** The longest run that is a safe step up from one of this length. */
export function stepUpFrom(minutes: number): number {
  return floorTo(Math.max(minutes * RULE.timesLongestRun, minutes + RULE.stepMin), RULE.stepMin);
}

/** Infinity when there are too few runs to tell. */
export function runLimitOf({ day, habits, planned, comebacks }: Morning): number {
  const { longestRunMin } = habits;
  // Good can keep a planned run on a Rest day, but that is no day for a new longest one.
  const resting = planned && day.verdict.tier === 'rest';
  const limit = resting ? floorTo(longestRunMin, RULE.stepMin) : stepUpFrom(longestRunMin);
  const floored = Math.max(limit, RULE.easy.shortMin);
  if (comebacks.length > 0) return floored;
  if (planned) return habits.recentRuns < RULES.habits.needsRuns ? Infinity : floored;
  return longestRunMin > 0 ? limit : Infinity;
}

export const longestRun: Step = (morning, outline) =>
  isRunning(outline)
    ? [atMost(morning, outline, runLimitOf(morning)), { kind: 'longest-run' }]
    : null;

/** A planned run keeps its kind. The specification's quality session has one length, so it turns easy. */
export function atMost(morning: Morning, run: SessionOutline, minutes: number): SessionOutline {
  if (!('minutes' in run) || lengthOf(morning, run) <= minutes) return run;
  return morning.planned ? { ...run, minutes } : asEasy(run, minutes);
}

/** The test for whether a session keeps tomorrow's 7 days from going above the range. */
export function fitsLoadRange(morning: Morning): (outline: SessionOutline) => boolean {
  const spare = spareLoad(morning, usualBeforeTimeOff(morning));
  return (outline) => exact(sessionLoad(sessionFor(morning, outline), morning.habits) - spare) <= 0;
}

/** The longest easy run of up to `mostMin` that fits; null if not even a short one does. */
export function easyRunInRange(morning: Morning, mostMin: number): SessionOutline | null {
  const fits = fitsLoadRange(morning);
  for (
    let minutes = floorTo(mostMin, RULE.stepMin);
    minutes >= RULE.shortestRunMin;
    minutes -= RULE.stepMin
  )
    if (fits(easyRun(minutes))) return easyRun(minutes);
  return null;
}

/** The runner's own plan is never cut to fit the range. */
export const loadRange: Step = (morning, outline) => {
  if (morning.planned || !isRunning(outline) || fitsLoadRange(morning)(outline)) return null;
  const run = easyRunInRange(morning, Math.min(minutesOf(outline), runLimitOf(morning)));
  // After a race, the race is why the week is full.
  const caution = morning.cautions.find(({ kind }) => kind === 'after-race');
  return [run ?? noRun(morning), caution ? { kind: 'caution', caution } : { kind: 'load' }];
};

export const daysInARow: Step = (morning, outline) => {
  const { planned, habits, past } = morning;
  const { most, upToDaysAWeek } = RULE.daysInARow;
  const tooMany = habits.runDaysAWeek <= upToDaysAWeek && past.slice(0, most).every(isRunDay);
  return !planned && isRunning(outline) && tooMany
    ? [noRun(morning), { kind: 'days-in-a-row' }]
    : null;
};

/** The specification's quality session must not spoil one of the runner's own. */
export const dayBeforeHard: Step = ({ day, runner, planned }, outline) =>
  !planned && outline.kind === 'quality' && isQualityOrLong(plannedOn(runner, day.date + 1))
    ? [asEasy(outline), { kind: 'hard-tomorrow' }]
    : null;
