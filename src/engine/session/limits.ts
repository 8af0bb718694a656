/** What recent running allows, however good the morning is. */
import { spareLoad } from '../load/outlook';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { exact, floorTo } from '../support/stats';
import { asEasy, easyRun, isRunning, minutesOf, restSession, SHORT_WALK } from './outline';
import { lengthOf, sessionFor, sessionLoad } from './session';
import type { Step } from './step';

const { session: RULE } = RULES;

/** In place of a run. On a Rest day that is the day's own session, so that Good never gives less. */
function noRun({ day: { verdict } }: Morning): SessionOutline {
  return verdict.tier === 'rest' ? restSession(verdict.score ?? 0) : SHORT_WALK;
}

/** The longest run that is a safe step up from one of this length. */
export function stepUpFrom(minutes: number): number {
  return exact(minutes * RULE.timesLongestRun);
}

/** Infinity when there are too few runs to tell. */
export function runLimitOf({ habits }: Morning): number {
  return habits.recentRuns < RULES.habits.needsRuns ? Infinity : stepUpFrom(habits.longestRunMin);
}

export const longestRun: Step = (morning, outline) => {
  const limit = runLimitOf(morning);
  if (morning.planned || !isRunning(outline) || lengthOf(morning, outline) <= limit) return null;
  const run = asEasy(outline, floorTo(limit, RULE.stepMin));
  return [limit < RULE.shortestRunMin ? noRun(morning) : run, { kind: 'longest-run' }];
};

/** The test for whether a session keeps tomorrow's 7 days from going above the range. */
export function fitsLoadRange(morning: Morning): (outline: SessionOutline) => boolean {
  const spare = spareLoad(morning);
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
  const mostMin = Math.min(minutesOf(outline), lengthOf(morning, outline));
  return [easyRunInRange(morning, mostMin) ?? noRun(morning), { kind: 'load' }];
};
