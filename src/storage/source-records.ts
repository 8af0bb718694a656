/**
 * The records of one data source. What the runner said and was told is kept apart from what Health
 * can give again, so that damage to one never costs the other.
 */
import {
  array,
  entriesFromList,
  nullable,
  number,
  object,
  optional,
  string,
  type GenericSchema,
  type InferOutput,
} from 'valibot';

import type { Day } from '@/engine/day';
import type { LogEntry } from '@/engine/log';
import { SHARED_TYPES } from '@/engine/readings/samples';
import { daysFrom, type DateRange } from '@/engine/support/calendar';
import { present } from '@/engine/support/collections';
import { DaySchema } from './day-schema';
import { LogEntrySchema, OfferSchema } from './log-schema';
import { APP_PREFIX, readRecord, removeRecords, writeRecord, type Stored } from './records';
import { EMPTY_RUNNER, RunnerSchema, type RunnerRecord } from './runner-schema';

/** Dated items are kept in pages, so that a morning touches as little with ten years stored as with one. */
const PAGE_DAYS = 16;

const SyncStateSchema = object({
  /** When Health last answered. Samples up to then keep the zone that they were read in. */
  lastRead: nullable(number()),
  zones: array(object({ from: number(), zone: string() })),
  /** As of the last refresh. An earlier one now means that Health shares more than it did. */
  firstSamples: nullable(object(entriesFromList(SHARED_TYPES, nullable(number())))),
  workoutsSharedOn: nullable(number()),
  /** How far the recent days have been read. */
  readThrough: nullable(number()),
  /** Where an unfinished read of the whole history goes on. */
  fillFrom: nullable(number()),
  filledOn: nullable(number()),
  /** The last catch-up, if it read more than is ordinary, and where it goes on if it was cut off. */
  costlyRead: optional(
    nullable(object({ at: number(), samples: number(), resumeFrom: nullable(number()) })),
    null,
  ),
});

const SeenOfferSchema = object({ date: number(), at: number(), offer: OfferSchema });

const WaitSchema = object({
  night: object({ date: number(), sleepMin: number(), hrvSamples: number() }),
  until: number(),
});

const PublishedSchema = object({
  /** `at` is when it arrives, or arrived. */
  morning: nullable(
    object({ ...SeenOfferSchema.entries, offer: optional(nullable(OfferSchema), null) }),
  ),
  weekly: nullable(object({ weekStart: number(), at: number() })),
  /** The day on which a workout may have been left on the watch. */
  watchUsedOn: nullable(number()),
  /** How much of the night had been read, and until when its verdict waits for more. */
  wait: optional(nullable(WaitSchema), null),
  /** The last day whose verdict was let out to the widgets and the watch. */
  releasedOn: optional(nullable(number()), null),
  /** The offers that were shown on days which the log may not have yet, oldest first. */
  seen: optional(array(SeenOfferSchema), []),
});

export type SyncState = InferOutput<typeof SyncStateSchema>;

export type SeenOffer = InferOutput<typeof SeenOfferSchema>;

/** What has gone out to the runner, the notifications and the watch. */
export type Published = InferOutput<typeof PublishedSchema>;

export interface SingleRecords {
  runner: RunnerRecord;
  published: Published;
  sync: SyncState;
}

export const EMPTY_RECORDS: SingleRecords = {
  runner: EMPTY_RUNNER,
  published: {
    morning: null,
    weekly: null,
    watchUsedOn: null,
    wait: null,
    releasedOn: null,
    seen: [],
  },
  sync: {
    lastRead: null,
    zones: [],
    firstSamples: null,
    workoutsSharedOn: null,
    readThrough: null,
    fillFrom: null,
    filledOn: null,
    costlyRead: null,
  },
};

export interface Single<T> {
  read(): Promise<Stored<T>>;
  write(value: T): Promise<void>;
}

export interface Paged<T> {
  read(page: number): Promise<Stored<T[]>>;
  /** `items` must hold everything that belongs on the page. */
  write(page: number, items: ReadonlyMap<number, T>): Promise<void>;
}

export type SourceRecords = { [Name in keyof SingleRecords]: Single<SingleRecords[Name]> } & {
  days: Paged<Day>;
  log: Paged<LogEntry>;
  remove(): Promise<void>;
};

export function pageOf(date: number): number {
  return Math.floor(date / PAGE_DAYS);
}

export function pagesOver({ first, last }: DateRange): number[] {
  return daysFrom(pageOf(first), pageOf(last));
}

function single<T>(key: string, schema: GenericSchema<unknown, T>): Single<T> {
  return { read: () => readRecord(key, schema), write: (value) => writeRecord(key, value) };
}

function paged<T>(key: string, item: GenericSchema<unknown, T>): Paged<T> {
  const schema = array(item);
  return {
    read: (page) => readRecord(`${key}/${page}`, schema),
    write(page, items) {
      const dates = daysFrom(page * PAGE_DAYS, (page + 1) * PAGE_DAYS - 1);
      return writeRecord(`${key}/${page}`, dates.map((date) => items.get(date)).filter(present));
    },
  };
}

export function sourceRecords(name: string): SourceRecords {
  const prefix = `${APP_PREFIX}${name}/`;
  return {
    days: paged(`${prefix}days`, DaySchema),
    log: paged(`${prefix}log`, LogEntrySchema),
    runner: single(`${prefix}runner`, RunnerSchema),
    published: single(`${prefix}published`, PublishedSchema),
    sync: single(`${prefix}sync`, SyncStateSchema),
    remove: () => removeRecords(prefix),
  };
}
