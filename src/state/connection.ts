/**
 * The open data source. All storage work goes through its one queue, which alone hands out the
 * writer. When the source is closed its signal aborts, and nothing begun for it can write or show.
 */
import type { StoreApi } from 'zustand/vanilla';

import { TIME_OFF_DAYS } from '@/engine/rules';
import { localDay } from '@/engine/support/time-zones';
import { createQueue } from '@/services/queue';
import { AbortError } from '@/services/timeout';
import { openBackup } from '@/storage/backup';
import { CACHE_KEY, readEntitlement } from '@/storage/entitlement';
import { migrate } from '@/storage/migrations';
import { StorageError } from '@/storage/records';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from '@/storage/settings';
import { EMPTY_RECORDS, sourceRecords } from '@/storage/source-records';
import { CLOSED, type AppState, type Services } from './app-state';
import { offerDates } from './offers';
import { createWriter, type Writer } from './writer';

/** What an action works with. */
export interface Context {
  services: Services;
  signal: AbortSignal;
  get(): AppState;
  /** Does nothing once the signal has aborted. */
  set(change: Partial<AppState>): void;
  /** Runs the task after every earlier one. Rejects with an `AbortError` once the signal has aborted. */
  write<T>(task: (writer: Writer) => Promise<T>): Promise<T>;
}

export interface Connection {
  /** For the source that is open now. With a signal, it also ends when that one aborts. */
  context(signal?: AbortSignal): Context;
  readClock(): void;
  /** Does nothing if a source is open. */
  open(): Promise<void>;
  /** Ends all work on the source at once, runs `between` with storage to itself, and opens again. */
  reopen<T>(between: () => Promise<T>): Promise<T>;
  /** Stops the app at a screen that says why, so that nothing overwrites what could not be read. */
  halt(error: unknown): void;
}

export function createConnection(store: StoreApi<AppState>, services: Services): Connection {
  const { getState: get, setState: set } = store;
  const enqueue = createQueue();
  let controller = new AbortController();
  let writer: Writer | null = null;

  function readClock(): void {
    const [now, zone] = [services.now(), services.zone()];
    set({ now, zone, today: localDay(get().source?.asOf(now) ?? now, zone) });
  }

  function close(): void {
    controller.abort();
    writer = null;
  }

  // However the state stops being open, no work on its source may go on.
  store.subscribe(({ phase }, before) => phase !== 'open' && before.phase === 'open' && close());

  function halt(error: unknown): void {
    services.reports.send('storage-read-failed');
    set({ phase: error instanceof StorageError ? error.reason : 'unreadable' });
  }

  async function load(): Promise<void> {
    close();
    await migrate();
    const source = await services.openDataSource();
    const records = sourceRecords(source.name);
    const [entitlement, ...stored] = await Promise.all([
      readEntitlement(CACHE_KEY),
      readSettings(),
      records.runner.read(),
      records.published.read(),
      records.sync.read(),
    ]);
    const [saved, runner, published, sync] = stored;
    const backup = saved.value && runner.value ? null : openBackup(services.backup.read());
    // Damaged settings were still written by someone who has been through onboarding.
    const settings = saved.value ?? {
      ...(backup?.settings ?? DEFAULT_SETTINGS),
      onboarded: saved.damaged,
    };
    if (saved.damaged) await writeSettings(settings);
    set({
      ...CLOSED,
      todayFocused: get().todayFocused,
      source,
      entitlement,
      settings,
      runner: runner.value ?? backup?.runner ?? EMPTY_RECORDS.runner,
      published: published.value ?? EMPTY_RECORDS.published,
      sync: sync.value ?? EMPTY_RECORDS.sync,
      repaired: stored.some(({ damaged }) => damaged),
      restored: backup !== null && !settings.onboarded,
      // A refresh follows, and until it answers what is stored may be half a night.
      reading: settings.onboarded,
    });
    readClock();
    const opened = createWriter(store, records, services.reports);
    await opened.load({ first: get().today - TIME_OFF_DAYS, last: get().today });
    // An offer may be older than that, and must not take the place of its page of the log.
    for (const date of offerDates(get().published)) await opened.load({ first: date, last: date });
    [controller, writer] = [new AbortController(), opened];
    set({ phase: 'open' });
    void services.reports.setEnabled(settings.analyticsOn);
  }

  function context(also?: AbortSignal): Context {
    const own = writer;
    const signal = also ? anyOf(controller.signal, also) : controller.signal;
    return {
      services,
      signal,
      get,
      set: (change) => void (signal.aborted || set(change)),
      write: (task) =>
        enqueue(() => (own && !signal.aborted ? task(own) : Promise.reject(new AbortError()))),
    };
  }

  return {
    context,
    readClock,
    halt,
    open: () => enqueue(async () => void (get().phase === 'open' || (await load().catch(halt)))),
    reopen(between) {
      close();
      return enqueue(() => between().finally(() => load().catch(halt)));
    },
  };
}

/** React Native has no `AbortSignal.any`. The second signal is the short-lived one. */
function anyOf(lasting: AbortSignal, brief: AbortSignal): AbortSignal {
  const both = new AbortController();
  const abort = (): void => {
    lasting.removeEventListener('abort', abort);
    both.abort();
  };
  if (lasting.aborted || brief.aborted) both.abort();
  lasting.addEventListener('abort', abort);
  brief.addEventListener('abort', abort);
  return both.signal;
}
