/** An opened export in the browser's storage. Each has records of its own, under a new name. */
import type { Day, History } from '@/engine/day';
import type { LogEntry, Log } from '@/engine/log';
import { LOOK_BACK_DAYS } from '@/engine/rules';
import { withDated } from '@/engine/support/collections';
import { historyRange } from '@/state/read-plan';
import { EMPTY_RUNNER, type RunnerRecord } from '@/storage/runner-schema';
import { pageOf, pagesOver, sourceRecords, type Paged } from '@/storage/source-records';
import { readPreview, writePreview, type OpenedExport } from './preview-record';

export interface StoredExport {
  history: History;
  log: Log;
  runner: RunnerRecord;
}

function pagesOf({ day, carriedDates }: OpenedExport): number[] {
  const shown = pagesOver({ first: historyRange(day).first - LOOK_BACK_DAYS, last: day });
  return Array.from(new Set([...shown, ...carriedDates.map(pageOf)]));
}

async function readPages<T extends Day | LogEntry>(
  paged: Paged<T>,
  pages: number[],
): Promise<ReadonlyMap<number, T>> {
  const read = await Promise.all(pages.map(paged.read));
  const items = read.flatMap(({ value }) => value ?? []);
  return withDated(new Map(), items);
}

/** Null if none has been opened. */
export async function readStoredExport(): Promise<StoredExport | null> {
  const opened = (await readPreview())?.opened;
  if (!opened) return null;
  const [records, pages] = [sourceRecords(opened.journal), pagesOf(opened)];
  return {
    history: await readPages(records.days, pages),
    log: await readPages(records.log, pages),
    runner: (await records.runner.read()).value ?? EMPTY_RUNNER,
  };
}

/** The one before it goes only when this one is stored whole. */
export async function replaceStoredExport(
  opened: OpenedExport,
  { history, log, runner }: StoredExport,
): Promise<void> {
  const [records, before] = [sourceRecords(opened.journal), await readPreview()];
  try {
    for (const page of pagesOf(opened)) {
      await records.days.write(page, history);
      await records.log.write(page, log);
    }
    await records.runner.write(runner);
    await writePreview({
      scenario: 'ready',
      anchor: opened.day,
      ...before,
      opened,
      showsExport: true,
    });
  } catch (error) {
    await records.remove();
    throw error;
  }
  if (before?.opened) await sourceRecords(before.opened.journal).remove();
}
