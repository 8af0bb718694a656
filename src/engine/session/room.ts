/** When the card may speak of doing more than the session. */
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { hasNormalSignals, statusOf } from '../verdict/verdict';
import { easyRunInRange, stepUpFrom } from './limits';
import { isQualityOrLong, minutesOf, sameOutline } from './outline';
import { plannedOn } from './plan';
import { recommendationOf, type Recommendation } from './recommendation';
import type { Session } from './session';

/** A baseline soon gets used to a cold, so a raised pulse or a recent Rest day counts too. */
export function hasNoWarningSigns({ day, past }: Morning): boolean {
  const lately = past.slice(0, RULES.caution.restVerdicts.of);
  return (
    hasNormalSignals(day) &&
    statusOf('rhr', day) !== 'warn' &&
    !lately.some(({ verdict }) => verdict.tier === 'rest')
  );
}

/** It is advice, so it is given only when nothing at all speaks for holding back. */
export function allowsMore(morning: Morning, { reason }: Recommendation): boolean {
  const { day, runner, cautions, recorded } = morning;
  return (
    (reason.kind === 'verdict' || reason.kind === 'planned') &&
    day.verdict.score !== null &&
    hasNoWarningSigns(morning) &&
    cautions.length === 0 &&
    recorded.length === 0 &&
    !isQualityOrLong(plannedOn(runner, day.date + 1))
  );
}

export function roomOf(morning: Morning, recommendation: Recommendation): number | null {
  const { outline } = recommendation.session;
  if (outline.kind !== 'easy' || !allowsMore(morning, recommendation)) return null;
  // Spare load is no reason to run long, so room ends at the runner's usual easy run.
  const { easyRunMin, longestRunMin } = morning.habits;
  const longest = easyRunInRange(morning, Math.min(easyRunMin ?? 0, longestRunMin));
  return longest && minutesOf(longest) > outline.minutes ? minutesOf(longest) : null;
}

/** The runner's usual long run, as far as recent ones allow; null if that is no long run. */
export function usualLongRunOf({ habits }: Morning): number | null {
  const minutes = Math.min(habits.longRunMin ?? 0, stepUpFrom(habits.longestRunMin));
  return minutes >= RULES.trainingWeek.longRun.leastMin ? minutes : null;
}

export function ifGoodOf(morning: Morning, { session, done }: Recommendation): Session | null {
  if (morning.feeling !== null || done.length > 0) return null;
  const good = recommendationOf({ ...morning, feeling: 'good' }).session;
  return sameOutline(good.outline, session.outline) ? null : good;
}
