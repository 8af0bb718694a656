import {
  BackgroundFetchResult,
  BackgroundFetchStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';

import { companionModule } from '../../modules/companion';
import { withTimeout } from './timeout';

const TASK = 'morning-refresh';

/** A floor, not a schedule: iOS decides when the task really runs. */
const MINIMUM_INTERVAL_SECONDS = 15 * 60;

/** iOS allows 30 s, launch included. The native side answers for a silent JavaScript at 25. */
const LIMIT_MS = 20_000;

/** False if the refresh fails or is late. A late one carries on for as long as iOS lets it. */
function succeedsInTime(refresh: () => Promise<boolean>): Promise<boolean> {
  return withTimeout(Promise.resolve().then(refresh), LIMIT_MS).catch(() => false);
}

/**
 * Refreshes on each background fetch, and whenever sleep or HRV changes in Health, which also
 * reports once at each launch. Call while the bundle loads: iOS may start the app with no screen.
 */
export function refreshInBackground(refresh: () => Promise<boolean>): Promise<void> {
  companionModule.addListener('onHealthWake', async ({ id }) => {
    await succeedsInTime(refresh);
    await companionModule.finishHealthWakes(id);
  });
  defineTask(TASK, async () =>
    (await succeedsInTime(refresh)) ? BackgroundFetchResult.NewData : BackgroundFetchResult.Failed,
  );
  return registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL_SECONDS });
}

/** False when Background App Refresh is switched off or restricted. Registering does not tell. */
export async function backgroundRefreshIsOn(): Promise<boolean> {
  return (await getStatusAsync()) === BackgroundFetchStatus.Available;
}
