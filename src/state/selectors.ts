/** What the screens and the publisher both read from the state, worked out once for each change. */
import { guidanceFor, type Guidance } from '@/engine/guidance';
import type { Records } from '@/engine/history';
import { asOfToday } from '@/engine/runner';
import { withDated } from '@/engine/support/collections';
import type { AppState } from './app-state';
import { newlyFixedEntries } from './offers';

/** Midnight fixes an offer before anything can be saved, so the log is completed here. */
export function recordsOf(state: AppState): Records {
  const { history, log, runner, settings } = state;
  const { qualityPref, easyZone } = settings;
  return {
    history,
    log: withDated(log, newlyFixedEntries(state)),
    runner: { ...asOfToday(runner, state.today), qualityPref, easyZone },
  };
}

export const GUIDANCE_INPUTS = ['history', 'log', 'runner', 'settings', 'today'] as const;

let latest: { state: AppState; guidance: Guidance } | null = null;

export function selectGuidance(state: AppState): Guidance {
  const before = latest;
  if (before && GUIDANCE_INPUTS.every((key) => before.state[key] === state[key]))
    return before.guidance;
  latest = { state, guidance: guidanceFor(recordsOf(state), state.today) };
  return latest.guidance;
}
