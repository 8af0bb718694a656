/** Opens a Health export in the preview. Loaded on demand, and never part of the iPhone bundle. */
import type { Day } from '@/engine/day';
import type { Records } from '@/engine/history';
import { judgeSamples, latestMorning, withEveryOffer } from '@/engine/replay';
import { LOOK_BACK_DAYS } from '@/engine/rules';
import { deviceNow, deviceZone } from '@/state/clock';
import { advisor } from '@/state/instance';
import { historyRange } from '@/state/read-plan';
import {
  EMPTY_RECORDS,
  pagesOver,
  sourceRecords,
  type SourceRecords,
} from '@/storage/source-records';
import { count } from '@/wording/format';
import { ExportError, lastDayOf, readExport } from './export/read-export';
import { readPreview, writePreview } from './preview-record';

/** Why the days after the one that is shown have no verdict. */
function laterText({ history }: Records, morning: Day): string | null {
  const later = Array.from(history.values()).filter(({ date }) => date > morning.date);
  if (later.length === 0 || morning.verdict.score === null) return null;
  const days = `The ${later.length === 1 ? 'day after it has' : `${count(later.length, 'day')} after it have`}`;
  return later.some(({ hrv }) => hrv)
    ? `${days} too few nights of HRV for a baseline.`
    : `${days} no overnight HRV.`;
}

async function store(
  records: SourceRecords,
  { history, log, runner }: Records,
  date: number,
): Promise<void> {
  const { first } = historyRange(date);
  for (const page of pagesOver({ first: first - LOOK_BACK_DAYS, last: date })) {
    await records.days.write(page, history);
    await records.log.write(page, log);
  }
  await records.runner.write({ ...EMPTY_RECORDS.runner, birthYear: runner.birthYear });
}

const NO_ROOM = 'The browser could not read the file, or had no room to store the result.';

/** Resolves to why the file could not be opened, or to null. What was stored changes only on success. */
export async function importExport(
  file: Blob,
  options: { onProgress(fraction: number): void; signal: AbortSignal },
): Promise<string | null> {
  try {
    const found = await readExport(file, options);
    const zone = deviceZone();
    const replayed = withEveryOffer(
      judgeSamples(found.samples, { zone, through: lastDayOf(found, zone) }),
    );
    const morning = latestMorning(replayed.history);
    if (!morning) return 'This export has no sleep, HRV, resting heart rate or workouts.';

    const { date } = morning;
    const opened = {
      journal: `export-${deviceNow()}`,
      day: date,
      unreadableRows: found.unreadableRows,
      later: laterText(replayed, morning),
    };
    const switched = await advisor.switchSource(async () => {
      const [records, before] = [sourceRecords(opened.journal), await readPreview()];
      try {
        await store(records, replayed, date);
        await writePreview({
          scenario: 'ready',
          anchor: date,
          ...before,
          opened,
          showsExport: true,
        });
      } catch (error) {
        await records.remove();
        throw error;
      }
      if (before?.opened) await sourceRecords(before.opened.journal).remove();
    });
    return switched ? null : NO_ROOM;
  } catch (error) {
    if (options.signal.aborted) return 'Cancelled.';
    return error instanceof ExportError ? error.message : NO_ROOM;
  }
}
