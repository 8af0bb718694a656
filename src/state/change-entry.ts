import { entryOf, type LogEntry } from '@/engine/log';
import type { DayNumber } from '@/engine/support/calendar';
import type { Context } from './connection';

export function changeEntry(
  context: Context,
  date: DayNumber,
  change: (entry: LogEntry) => LogEntry,
): Promise<boolean> {
  return context.write((writer) =>
    writer.save({ entries: [change(entryOf(context.get().log, date))] }),
  );
}
