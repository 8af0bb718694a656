import {
  BackgroundFetchResult,
  BackgroundFetchStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';

const TASK = 'morning-refresh';

/** A floor, not a schedule: iOS decides when the task really runs. */
const MINIMUM_INTERVAL_SECONDS = 15 * 60;

/** Call while the bundle loads: iOS may start the app for the task alone, with no screen. */
export function refreshInBackground(refresh: () => Promise<boolean>): Promise<void> {
  defineTask(TASK, async () =>
    (await refresh()) ? BackgroundFetchResult.NewData : BackgroundFetchResult.Failed,
  );
  return registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL_SECONDS });
}

/** False when Background App Refresh is switched off or restricted. Registering does not tell. */
export async function backgroundRefreshIsOn(): Promise<boolean> {
  return (await getStatusAsync()) === BackgroundFetchStatus.Available;
}
