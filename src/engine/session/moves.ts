/** Where the quality session goes when today is not the day for it. */
import type { DayNumber } from '../support/calendar';
import { hardEffortOf } from './cautions';
import { hasVerdict, type Day, type Past } from '../day';
import { meantQuality } from './outline';
import { RULES } from '../rules';

const { recentDays, recentHardDays } = RULES.caution;

/** Of the days before some day, newest first: whether they leave room for a hard one. */
function leavesRoom(hardDays: readonly boolean[]): boolean {
  return !hardDays[0] && hardDays.slice(0, recentDays).filter(Boolean).length < recentHardDays;
}

const hardDaysOf = (days: Past): boolean[] =>
  days.slice(0, recentDays).map((day) => hardEffortOf(day) !== null);

/** Nothing is moved from a day that was too soon after hard work to hold quality anyway. */
export function qualityWasDue(past: Past): boolean {
  return leavesRoom(hardDaysOf(past));
}

/** The first later day on which a Ready verdict would not be cautioned for recent hard work. */
export function nextQualityDay(day: Day, past: Past): DayNumber {
  const hardDays = [meantQuality(day) || hardEffortOf(day) !== null, ...hardDaysOf(past)];
  let next = day.date + 1;
  for (; !leavesRoom(hardDays); next++) hardDays.unshift(false);
  return next;
}

/**
 * The day that the waiting quality session was first moved from. There is only ever one: it is
 * settled by being offered without a caution, or by hard running, and lapses within the week.
 */
export function movedFrom(past: Past): DayNumber | null {
  let moved: DayNumber | null = null;
  for (const [index, day] of past.slice(0, RULES.session.movedKeepsDays).entries()) {
    const effort = hardEffortOf(day);
    if (meantQuality(day) || (effort && effort.why !== 'long')) break;
    if (!effort && hasVerdict(day.verdict.tier) && qualityWasDue(past.slice(index + 1)))
      moved = day.date;
  }
  return moved;
}
