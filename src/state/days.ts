/** Moves days between the journal and the state. Every function here must run in turn. */
import type { DayNumber } from '@/engine/support/calendar';
import type { Day } from '@/engine/day';
import { withDays } from '@/engine/history';
import { firstDayOf, pagesOver, type SyncState, type Journal } from '@/storage/journal';
import type { Context } from './app-state';

export async function loadDays(
  { get, set, services }: Context,
  journal: Journal,
  first: DayNumber,
  last: DayNumber,
): Promise<void> {
  const wanted = pagesOver(first, last).filter((page) => !get().pages.has(page));
  if (wanted.length === 0) return;
  const records = await Promise.all(wanted.map(journal.readPage));
  const { history, pages, bookmark } = get();
  set({
    history: withDays(
      history,
      records.flatMap((record) => record.value ?? []),
    ),
    pages: new Set(Array.from(pages).concat(wanted)),
  });
  const damaged = wanted.find((_, index) => records[index]?.damaged);
  if (damaged === undefined) return;
  services.reports.send('storage-damaged');
  // Forgetting the last read makes the next one start over, and Health refills the page.
  const fillFrom = Math.min(bookmark.fillFrom ?? Infinity, firstDayOf(damaged));
  set({ repaired: true, bookmark: { ...bookmark, fillFrom, lastRead: null } });
}

/**
 * Shows the days, then stores them. If that fails they stay on screen but the bookmark stays put,
 * so that the next refresh reads and stores them again.
 */
export async function saveDays(
  { get, set, services }: Context,
  journal: Journal,
  days: Day[],
  bookmark?: SyncState,
): Promise<boolean> {
  const history = withDays(get().history, days);
  const [first, last] = [days[0], days[days.length - 1]];
  set({ history });
  try {
    if (first && last) await journal.writeDays(history, first.date, last.date);
    if (bookmark) await journal.writeSyncState(bookmark);
    if (bookmark) set({ bookmark });
    return true;
  } catch {
    services.reports.send('storage-write-failed');
    set({ unsaved: true });
    return false;
  }
}
