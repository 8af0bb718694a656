import {
  array,
  boolean,
  nullable,
  number,
  object,
  optional,
  string,
  type InferOutput,
} from 'valibot';

import { APP_PREFIX, readRecord, writeRecord } from '@/storage/records';

const KEY = `${APP_PREFIX}preview`;

const PreviewSchema = object({
  scenario: string(),
  /** The day that the scenario describes. The sample runner trains on from there. */
  anchor: number(),
  opened: nullable(
    object({
      journal: string(),
      day: number(),
      unreadableRows: number(),
      later: optional(nullable(string())),
      /** That day has a verdict when no night is left out. */
      hasVerdict: optional(boolean(), false),
      /** Of the entries carried over from the export before, which may lie outside this one's days. */
      carriedDates: optional(array(number()), []),
    }),
  ),
  showsExport: boolean(),
});

/** Which data the browser preview shows. */
export type Preview = InferOutput<typeof PreviewSchema>;

export type OpenedExport = NonNullable<Preview['opened']>;

export async function readPreview(): Promise<Preview | null> {
  return (await readRecord(KEY, PreviewSchema)).value;
}

export const writePreview = (preview: Preview): Promise<void> => writeRecord(KEY, preview);
