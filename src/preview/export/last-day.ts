import type { DayNumber } from '@/engine/support/calendar';
import { SAMPLE_TYPES } from '@/engine/readings/samples';
import { localDay, type TimeZone } from '@/engine/support/time-zones';

import type { HealthExport } from './sample-pass';

/** The day of the export; if it names none, the day of its newest sample. */
export function lastDayOf({ exportedAt, samples }: HealthExport, zone: TimeZone): DayNumber {
  if (exportedAt !== null) return localDay(exportedAt, zone);
  let newest = 0;
  for (const type of SAMPLE_TYPES)
    for (const { end } of samples[type]) newest = Math.max(newest, end);
  return localDay(newest, zone);
}
