/** Settings, and deleting everything. Both resolve to whether they fully succeeded. */
import { APP_PREFIX, removeRecords } from '@/storage/records';
import { writeSettings, type Settings } from '@/storage/settings';
import { publish } from './publish';
import type { Context } from './app-state';
import { openStorage } from './opening';
import { withTimeout } from './tasks';

export async function changeSettings(
  context: Context,
  change: Partial<Settings>,
): Promise<boolean> {
  const { services, get, set, inTurn } = context;
  const saved = await inTurn(async () => {
    if (get().phase !== 'open') return false;
    const settings = { ...get().settings, ...change };
    try {
      await writeSettings(settings);
    } catch {
      services.reports.send('storage-write-failed');
      return false;
    }
    set({ settings });
    return true;
  });
  if (!saved) return false;
  if (change.analyticsOn !== undefined) await services.reports.setEnabled(change.analyticsOn);
  if (change.morningNotify || change.weeklyNotify) {
    await services.notifier
      .requestPermission()
      .catch(() => services.reports.send('notification-failed'));
  }
  await inTurn(() => publish(context));
  return true;
}

/** Health itself is left alone. Opening again makes a new profile, which ends any refresh in flight. */
export function deleteAll(context: Context): Promise<boolean> {
  const { services, get, inTurn } = context;
  return inTurn(async () => {
    const { profile } = get();
    const steps = await Promise.allSettled([
      removeRecords(APP_PREFIX),
      services.notifier.clear(),
      services.companion.clear(),
      services.reports.setEnabled(false),
      profile && withTimeout(services.watch.clear(), 'timeout'),
    ]);
    await openStorage(context);
    return steps.every((step) => step.status === 'fulfilled');
  });
}
