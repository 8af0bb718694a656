/**
 * The history on disk: pages of days, and a bookmark of how far Health has been read. Pages are
 * written before the bookmark moves, so an interrupted save is simply read from Health again.
 * A refresh touches only the latest pages, however many years are stored.
 */
import {
  array,
  nullable,
  number,
  object,
  picklist,
  record,
  string,
  type InferOutput,
} from 'valibot';

import { daysFrom, type DayNumber } from '@/engine/support/calendar';
import { present } from '@/engine/support/collections';
import type { Day, History } from '@/engine/day';
import { SAMPLE_TYPES } from '@/engine/readings/samples';
import { DaySchema } from './day-schema';
import { APP_PREFIX, readRecord, removeRecords, writeRecord, type Stored } from './records';

const PAGE_DAYS = 16;

const PageSchema = array(DaySchema);

const SyncStateSchema = object({
  /** When Health last returned anything. */
  lastRead: nullable(number()),
  /** The last day on which each type returned rows. */
  lastRows: record(picklist(SAMPLE_TYPES), number()),
  /** Set while older days are still to be filled in, from this day. */
  fillFrom: nullable(number()),
  knownFrom: nullable(number()),
  birthYear: nullable(number()),
  zones: array(object({ from: number(), zone: string() })),
  /** The day of the last morning notification. */
  notifiedOn: nullable(number()),
});

export type SyncState = InferOutput<typeof SyncStateSchema>;

export const NEVER_SYNCED: SyncState = {
  lastRead: null,
  lastRows: {},
  fillFrom: null,
  knownFrom: null,
  birthYear: null,
  zones: [],
  notifiedOn: null,
};

export interface Journal {
  readSyncState(): Promise<Stored<SyncState>>;
  writeSyncState(bookmark: SyncState): Promise<void>;
  readPage(page: number): Promise<Stored<Day[]>>;
  /** `history` must hold every stored day of the pages that the range touches. */
  writeDays(history: History, first: DayNumber, last: DayNumber): Promise<void>;
  remove(): Promise<void>;
}

export function pagesOver(first: DayNumber, last: DayNumber): number[] {
  return daysFrom(Math.floor(first / PAGE_DAYS), Math.floor(last / PAGE_DAYS));
}

export function firstDayOf(page: number): DayNumber {
  return page * PAGE_DAYS;
}

export function journalNamed(name: string): Journal {
  const prefix = `${APP_PREFIX}${name}/`;
  const pageKey = (page: number): string => `${prefix}days/${page}`;
  return {
    readSyncState: () => readRecord(`${prefix}bookmark`, SyncStateSchema),
    writeSyncState: (bookmark) => writeRecord(`${prefix}bookmark`, bookmark),
    async readPage(page) {
      const { value, damaged } = await readRecord(pageKey(page), PageSchema);
      return { value: value && value.map(({ day, ...rest }) => ({ ...rest, date: day })), damaged };
    },
    async writeDays(history, first, last) {
      for (const page of pagesOver(first, last)) {
        const numbers = daysFrom(firstDayOf(page), firstDayOf(page + 1) - 1);
        const days = numbers.map((day) => history.get(day)).filter(present);
        if (days.length > 0)
          await writeRecord(
            pageKey(page),
            days.map(({ date, ...rest }) => ({ ...rest, day: date })),
          );
      }
    },
    remove: () => removeRecords(prefix),
  };
}
