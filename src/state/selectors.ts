/** What the screens and the publisher both read from the state, worked out once for each change. */
import { guidanceFor, type Guidance } from '@/engine/guidance';
import type { Records } from '@/engine/history';
import type { Log, LogEntry } from '@/engine/log';
import { sameData } from '@/engine/support/collections';
import type { AppState } from './app-state';

export function recordsOf({ history, log, runner, settings }: AppState): Records {
  const { qualityPref, easyZone } = settings;
  return { history, log, runner: { ...runner, qualityPref, easyZone } };
}

const GUIDANCE_INPUTS = ['history', 'runner', 'settings', 'today'] as const;

let latest: { state: AppState; guidance: Guidance } | null = null;

/**
 * Each new card is recorded as today's offer, which would work the card out and draw it again. The
 * offer bears on today only when a workout is already recorded.
 */
function onlyOfferChanged({ day, log, entry }: Guidance, next: Log): boolean {
  const withoutOffer = (each: LogEntry): LogEntry => ({ ...each, offered: null });
  return (
    day.workouts.length === 0 &&
    Array.from(next).every(([date, each]) =>
      date === day.date
        ? sameData(withoutOffer(each), withoutOffer(entry))
        : each === log.get(date),
    )
  );
}

export function selectGuidance(state: AppState): Guidance {
  const before = latest;
  const holds =
    before &&
    GUIDANCE_INPUTS.every((key) => before.state[key] === state[key]) &&
    (before.state.log === state.log || onlyOfferChanged(before.guidance, state.log));
  latest = {
    state,
    guidance: holds ? before.guidance : guidanceFor(recordsOf(state), state.today),
  };
  return latest.guidance;
}
