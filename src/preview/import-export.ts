/** Opens a Health export in the preview. Loaded on demand, and never part of the iPhone bundle. */
import type { Day } from '@/engine/day';
import type { Records } from '@/engine/history';
import { judgeSamples, latestMorning, withEveryOffer } from '@/engine/replay';
import { NEW_RUNNER } from '@/engine/runner';
import { withDated } from '@/engine/support/collections';
import { deviceZone } from '@/state/clock';
import { advisor } from '@/state/instance';
import { count } from '@/wording/format';
import { isSamePerson, NO_INPUT, runnerInput, type RunnerInput } from './export/carry-over';
import {
  ExportError,
  lastDayOf,
  readExport,
  type HealthExport,
  type ReadOptions,
} from './export/read-export';
import { readStoredExport, replaceStoredExport } from './stored-export';

export interface ImportOptions extends Required<ReadOptions> {
  /** Whether to keep what the runner told the app about an export that may be someone else's. */
  askToKeep(): Promise<boolean>;
}

/** Why the file could not be opened, or else whether the runner's input was carried over. */
export type ImportOutcome = { problem: string } | { kept: boolean };

const NOT_READ = 'The browser could not read the file. Reload the page and choose it again.';
const NO_ROOM =
  'The browser’s storage is full, so nothing was changed. Free some space, or use Delete all data in Settings, and choose the file again.';

/** Why the days after the one that is shown have no verdict. */
function laterText({ history }: Records, morning: Day): string | null {
  const later = Array.from(history.values()).filter(({ date }) => date > morning.date);
  if (later.length === 0 || morning.verdict.score === null) return null;
  const days = `The ${later.length === 1 ? 'day after it has' : `${count(later.length, 'day')} after it have`}`;
  return later.some(({ hrv }) => hrv)
    ? `${days} too few nights of HRV for a baseline.`
    : `${days} no overnight HRV.`;
}

function judged(found: HealthExport, { runner, entries }: RunnerInput): Records {
  const zone = deviceZone();
  return judgeSamples(found.samples, {
    zone,
    through: lastDayOf(found, zone),
    runner: { ...NEW_RUNNER, ...runner },
    log: withDated(new Map(), entries),
  });
}

async function inputToKeep(next: Records, options: ImportOptions): Promise<RunnerInput | null> {
  const before = await readStoredExport();
  options.signal.throwIfAborted();
  const input = before && runnerInput(before.runner, before.log);
  return input && (isSamePerson(before, next) || (await options.askToKeep())) ? input : null;
}

async function open(found: HealthExport, options: ImportOptions): Promise<ImportOutcome> {
  // The morning is chosen before any night is left out, so that its own can still be put back.
  const asRead = judged(found, NO_INPUT);
  const morning = latestMorning(asRead.history);
  if (!morning)
    return { problem: 'This export has no sleep, HRV, resting heart rate or workouts.' };

  const kept = await inputToKeep(asRead, options);
  const { runner, entries } = kept ?? NO_INPUT;
  const { history, log } = withEveryOffer(kept ? judged(found, kept) : asRead);
  const opened = {
    // Not from the clock, which can be set back on to the name of the one before.
    journal: `export-${Math.random().toString(36).slice(2)}`,
    day: morning.date,
    unreadableRows: found.unreadableRows,
    later: laterText(asRead, morning),
    hasVerdict: morning.verdict.score !== null,
    carriedDates: entries.map(({ date }) => date),
  };
  const stored = { history, log, runner: { ...runner, birthYear: found.samples.birthYear } };
  const switched = await advisor.switchSource(() => replaceStoredExport(opened, stored));
  return switched ? { kept: kept !== null } : { problem: NO_ROOM };
}

/** What was stored changes only on success. */
export async function importExport(file: Blob, options: ImportOptions): Promise<ImportOutcome> {
  try {
    return await open(await readExport(file, options), options);
  } catch (error) {
    return { problem: error instanceof ExportError ? error.message : NOT_READ };
  }
}
