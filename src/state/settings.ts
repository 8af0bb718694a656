/** Settings, and deleting everything. Both resolve to whether they fully succeeded. */
import { APP_PREFIX, removeRecords } from '@/storage/records';
import type { Settings } from '@/storage/settings';
import type { Connection, Context } from './connection';
import { clearWatch } from './watch-actions';

export async function changeSettings(
  context: Context,
  change: Partial<Settings>,
): Promise<boolean> {
  const { services, get, set, write } = context;
  if (!(await write((writer) => writer.saveSettings({ ...get().settings, ...change }))))
    return false;
  if (change.analyticsOn !== undefined) await services.reports.setEnabled(change.analyticsOn);
  if (change.morningNotify || change.weeklyNotify) {
    await services.notifier.requestPermission().then(
      (permission) => set({ permission }),
      () => services.reports.send('notification-failed'),
    );
  }
  return true;
}

/** Notifications that came with a backup need this phone's permission, so they are switched on anew. */
export function finishOnboarding(context: Context): Promise<boolean> {
  const { morningNotify, weeklyNotify } = context.get().settings;
  return changeSettings(context, { onboarded: true, morningNotify, weeklyNotify });
}

/** Health itself is left alone. */
export function deleteAll(connection: Connection): Promise<boolean> {
  const context = connection.context();
  const { backup, notifier, companion, reports } = context.services;
  return connection.reopen(async () => {
    const steps = await Promise.allSettled([
      removeRecords(APP_PREFIX),
      backup.write(null),
      notifier.clear(),
      companion.clear(),
      reports.setEnabled(false),
      clearWatch(context),
    ]);
    return steps.every((step) => step.status === 'fulfilled');
  });
}
