import { sharedFrom } from '@/engine/readings/readings';
import { LOOK_BACK_DAYS } from '@/engine/rules';
import { DAY, type DateRange } from '@/engine/support/calendar';
import type { AppState } from '@/state/app-state';
import { useApp } from '@/state/instance';
import { NOT_READ } from '@/wording/gap-text';
import { HEALTH_PROBLEM, type Explanation } from '@/wording/status-text';

/** Until history is first filled in, only the look-back has been read. */
function firstRead({ sync: { filledOn, firstSamples }, today }: AppState): number {
  const first = today - LOOK_BACK_DAYS;
  const older = firstSamples !== null && sharedFrom(firstSamples) < first * DAY;
  return filledOn === null && older ? first : -Infinity;
}

/** While Health fails, the last day that it answered for may have been read before its night came. */
function lastRead({ sync: { readThrough }, problem }: AppState): number {
  return (readThrough ?? -Infinity) - (problem ? 1 : 0);
}

/** The days that Health has answered for, and what to say of the others. */
export function useUnread(): { read: DateRange; why: Explanation } {
  const problem = useApp((state) => state.problem);
  return {
    read: { first: useApp(firstRead), last: useApp(lastRead) },
    why: problem ? HEALTH_PROBLEM[problem] : NOT_READ,
  };
}
