/** From storage to a state that the screens can show. */
import { LOOK_BACK_DAYS } from '@/engine/rules';
import { localDay } from '@/engine/support/time-zones';
import { CACHE_KEY, readEntitlement } from '@/storage/entitlement';
import { NEVER_SYNCED } from '@/storage/journal';
import { NewerFormatError } from '@/storage/records';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from '@/storage/settings';
import { CLOSED, type Context } from './app-state';
import { loadDays } from './days';

export function readClock({ services, get, set }: Context): void {
  const [now, zone] = [services.now(), services.zone()];
  set({ now, zone, today: get().profile?.pinnedDay ?? localDay(now, zone) });
}

/** Stops the app at a screen that says why, so that nothing overwrites what could not be read. */
export function haltOnStorage({ services, set }: Context, error: unknown): void {
  services.reports.send('storage-read-failed');
  set({ phase: error instanceof NewerFormatError ? 'too-new' : 'unreadable', profile: null });
}

/** Must run in turn. */
export async function openStorage(context: Context): Promise<void> {
  const { services, get, set } = context;
  try {
    const profile = await services.openDataSource();
    const [settings, bookmark, entitlement] = await Promise.all([
      readSettings(),
      profile.journal.readSyncState(),
      readEntitlement(CACHE_KEY),
    ]);
    // Damaged settings were still written by someone who has been through onboarding.
    const current = settings.value ?? { ...DEFAULT_SETTINGS, onboarded: settings.damaged };
    if (settings.damaged) await writeSettings(current);
    set({
      ...CLOSED,
      profile,
      entitlement,
      settings: current,
      bookmark: bookmark.value ?? NEVER_SYNCED,
      repaired: settings.damaged || bookmark.damaged,
    });
    readClock(context);
    await loadDays(context, profile.journal, get().today - LOOK_BACK_DAYS, get().today);
    set({ phase: 'open' });
    void services.reports.setEnabled(get().settings.analyticsOn);
  } catch (error) {
    haltOnStorage(context, error);
  }
}
