/** Moves records between storage and the state. Only the queue in `connection.ts` hands one out. */
import type { StoreApi } from 'zustand/vanilla';

import type { Day } from '@/engine/day';
import type { LogEntry } from '@/engine/log';
import type { DateRange } from '@/engine/support/calendar';
import { sameData, withDated } from '@/engine/support/collections';
import type { Reports } from '@/services/reports/codes';
import { CACHE_KEY, writeEntitlement, type Entitlement } from '@/storage/entitlement';
import { writeSettings, type Settings } from '@/storage/settings';
import {
  pageOf,
  pagesOver,
  type SingleRecords,
  type SourceRecords,
} from '@/storage/source-records';
import type { AppState } from './app-state';

export interface Changes extends Partial<SingleRecords> {
  days?: readonly Day[];
  entries?: readonly LogEntry[];
}

export interface Writer {
  /** Brings these dates into the state. It rejects when storage cannot be read. */
  load(range: DateRange): Promise<void>;
  /**
   * Shows the changes, then stores them with any that failed before, and resolves to whether all
   * are on disk. The dates must have been loaded.
   */
  save(changes: Changes): Promise<boolean>;
  /** A setting that cannot be stored does not change. */
  saveSettings(settings: Settings): Promise<boolean>;
  saveEntitlement(entitlement: Entitlement): Promise<void>;
}

function changed<T extends { date: number }>(
  items: readonly T[],
  before: ReadonlyMap<number, T>,
): T[] {
  return items.filter((item) => !sameData(item, before.get(item.date)));
}

export function createWriter(
  { getState: get, setState: set }: StoreApi<AppState>,
  records: SourceRecords,
  reports: Reports,
): Writer {
  const loaded = new Set<number>();
  const unsaved = { log: new Set<number>(), days: new Set<number>(), singles: new Set<string>() };

  const succeeds = (writing: Promise<void>): Promise<boolean> =>
    writing.then(
      () => true,
      () => (reports.send('storage-write-failed'), false),
    );

  async function flushSingle(name: keyof SingleRecords, write: () => Promise<void>): Promise<void> {
    if (unsaved.singles.has(name)) await write();
    unsaved.singles.delete(name);
  }

  async function flushPages(
    pages: Set<number>,
    write: (page: number) => Promise<void>,
  ): Promise<void> {
    for (const page of Array.from(pages)) {
      await write(page);
      pages.delete(page);
    }
  }

  /** What cannot be rebuilt goes first. The sync state goes last, so a cut-off save is read again. */
  async function flush(): Promise<void> {
    await flushSingle('runner', () => records.runner.write(get().runner));
    await flushPages(unsaved.log, (page) => records.log.write(page, get().log));
    await flushSingle('published', () => records.published.write(get().published));
    await flushPages(unsaved.days, (page) => records.days.write(page, get().history));
    await flushSingle('sync', () => records.sync.write(get().sync));
  }

  async function save({ days = [], entries = [], ...singles }: Changes): Promise<boolean> {
    const state = get();
    const [newDays, newEntries] = [changed(days, state.history), changed(entries, state.log)];
    const newSingles = Object.entries(singles).filter(
      ([name, value]) => !sameData(value, state[name as keyof SingleRecords]),
    );
    for (const { date } of newDays) unsaved.days.add(pageOf(date));
    for (const { date } of newEntries) unsaved.log.add(pageOf(date));
    for (const [name] of newSingles) unsaved.singles.add(name);
    set({
      ...Object.fromEntries(newSingles),
      history: withDated(state.history, newDays),
      log: withDated(state.log, newEntries),
    });
    const saved = await succeeds(flush());
    set({ unsaved: !saved });
    return saved;
  }

  return {
    save,
    async load(range) {
      const pages = pagesOver(range).filter((page) => !loaded.has(page));
      if (pages.length === 0) return;
      const [days, entries] = await Promise.all([
        Promise.all(pages.map(records.days.read)),
        Promise.all(pages.map(records.log.read)),
      ]);
      for (const page of pages) loaded.add(page);
      set({
        history: withDated(
          get().history,
          days.flatMap(({ value }) => value ?? []),
        ),
        log: withDated(
          get().log,
          entries.flatMap(({ value }) => value ?? []),
        ),
      });
      if (![...days, ...entries].some(({ damaged }) => damaged)) return;
      reports.send('storage-damaged');
      set({ repaired: true });
      // Forgetting what Health shared makes the next refresh read everything again.
      await save({ sync: { ...get().sync, firstSamples: null } });
    },
    async saveSettings(settings) {
      const saved = await succeeds(writeSettings(settings));
      if (saved) set({ settings });
      return saved;
    },
    async saveEntitlement(entitlement) {
      if (sameData(entitlement, get().entitlement)) return;
      set({ entitlement });
      // The store keeps the purchase, so a cache that cannot be written loses nothing.
      await succeeds(writeEntitlement(CACHE_KEY, entitlement));
    },
  };
}
