/** Opens a Health export in the preview. Loaded on demand, and never part of the iPhone bundle. */
import { latestMorning, replayHistory } from '@/engine/replay';

import { ExportError, lastDayOf, readExport } from './export/read-export';
import { journalNamed, NEVER_SYNCED } from '@/storage/journal';
import { readPreview, writePreview } from './preview-record';
import { deviceNow, deviceZone } from '@/state/clock';
import { HISTORY_DAYS } from '@/state/read-plan';

/** Resolves to why the file could not be opened, or to null. What was stored changes only on success. */
export async function importExport(
  file: Blob,
  options: { onProgress(fraction: number): void; signal: AbortSignal },
): Promise<string | null> {
  const name = `export-${deviceNow()}`;
  const journal = journalNamed(name);
  try {
    const found = await readExport(file, options);
    const { samples, unreadableRows } = found;
    const zone = deviceZone();
    const history = replayHistory(samples, {
      zone,
      through: lastDayOf(found, zone),
    });
    const morning = latestMorning(history);
    if (!morning) return 'This export has no sleep, HRV, resting heart rate or workouts.';

    const { date: day } = morning;
    const before = await readPreview();
    await journal.writeDays(history, day - HISTORY_DAYS + 1, day);
    await journal.writeSyncState({ ...NEVER_SYNCED, birthYear: samples.birthYear });
    await writePreview({
      scenario: 'ready',
      anchor: day,
      ...before,
      opened: { journal: name, day, unreadableRows },
      showsExport: true,
    });
    if (before?.opened) void journalNamed(before.opened.journal).remove();
    return null;
  } catch (error) {
    await journal.remove();
    if (options.signal.aborted) return 'Cancelled.';
    return error instanceof ExportError
      ? error.message
      : 'The browser could not read the file, or had no room to store the result.';
  }
}
