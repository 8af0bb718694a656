/** What the screens and the publisher both read from the state, worked out once for each change. */
import { guidanceFor, type Guidance } from '@/engine/guidance';
import type { Records } from '@/engine/history';
import type { AppState } from './app-state';

export function recordsOf({ history, log, runner, settings }: AppState): Records {
  const { qualityPref, easyZone } = settings;
  return { history, log, runner: { ...runner, qualityPref, easyZone } };
}

const GUIDANCE_INPUTS = ['history', 'log', 'runner', 'settings', 'today'] as const;

let latest: { state: AppState; guidance: Guidance } | null = null;

export function selectGuidance(state: AppState): Guidance {
  if (!latest || GUIDANCE_INPUTS.some((key) => latest?.state[key] !== state[key]))
    latest = { state, guidance: guidanceFor(recordsOf(state), state.today) };
  return latest.guidance;
}
