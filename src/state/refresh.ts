/** The one refresh, for the screen and the background task alike: Health → engine → storage. */
import { dayOf, type Day } from '@/engine/day';
import { rebuildDays } from '@/engine/history';
import { indexSamples } from '@/engine/readings/readings';
import { LOOK_BACK_DAYS } from '@/engine/rules';
import type { Instant, Samples } from '@/engine/readings/samples';
import { HealthError, type ReadFailure } from '@/health/source';
import type { SyncState } from '@/storage/journal';
import { publish } from './publish';
import type { Context, DataSource } from './app-state';
import { loadDays, saveDays } from './days';
import { haltOnStorage } from './opening';
import {
  afterRecentRead,
  fillRanges,
  recentRange,
  spanOf,
  typesWithRows,
  withZone,
  type DayRange,
} from './read-plan';
import { withTimeout } from './tasks';

/** Filling in history waits for the verdict to be drawn, and lets touches through between steps. */
const FILL_PAUSE_MS = { first: 1000, later: 50 };

/** The data was deleted, or another profile opened, while Health was answering. */
class Superseded extends Error {}

function noteRevision(before: Day, after: Day, at: Instant): Day {
  const { score, tier } = before.verdict;
  const changed = score !== null && (score !== after.verdict.score || tier !== after.verdict.tier);
  return changed ? { ...after, revised: { at, from: before.verdict } } : after;
}

/** Reads a range of days and stores them. Resolves to whether Health returned any rows. */
async function syncRange(
  context: Context,
  profile: DataSource,
  range: DayRange,
  advance: (bookmark: SyncState, samples: Samples) => SyncState,
): Promise<boolean> {
  const { get, inTurn } = context;
  const whileCurrent = <T>(task: () => Promise<T>): Promise<T> =>
    inTurn(() => (get().profile === profile ? task() : Promise.reject(new Superseded())));

  await whileCurrent(() =>
    loadDays(context, profile.journal, range.first - LOOK_BACK_DAYS, range.last),
  );
  const answer = profile.source.read(spanOf(range));
  const samples = await withTimeout(answer, 'timeout').catch((error: unknown) => {
    throw error instanceof HealthError ? error : new HealthError('failed');
  });
  const hasRows = typesWithRows(samples).length > 0;

  await whileCurrent(async () => {
    const { history, today, now } = get();
    const bookmark = advance(withZone(get().bookmark, get()), samples);
    const read = indexSamples(samples, bookmark.zones);
    if (!hasRows && bookmark.knownFrom === null) return;
    const knownFrom = Math.min(bookmark.knownFrom ?? today, read.firstDay ?? today);
    const days = rebuildDays(history, read, {
      ...range,
      knownFrom,
      birthYear: bookmark.birthYear,
    }).map((day) => (day.date === today ? noteRevision(dayOf(history, today), day, now) : day));
    await saveDays(context, profile.journal, days, { ...bookmark, knownFrom });
  });
  return hasRows;
}

async function fillHistory(context: Context, profile: DataSource): Promise<void> {
  const { get, set } = context;
  const { bookmark, today } = get();
  if (bookmark.fillFrom === null) return;
  const ranges = fillRanges(bookmark.fillFrom, today);
  for (const [index, range] of ranges.entries()) {
    set({ filling: index / ranges.length });
    await new Promise((resume) =>
      setTimeout(resume, FILL_PAUSE_MS[index === 0 ? 'first' : 'later']),
    );
    await syncRange(context, profile, range, (current, samples) => {
      // Access may have been taken away midway, which only an empty last step can show.
      const done = range.last === today && typesWithRows(samples).length > 0 && !get().unsaved;
      return done ? { ...current, fillFrom: null } : current;
    });
  }
}

/** Resolves to whether Health's recent days were read. It never rejects. */
export async function refreshSource(context: Context, profile: DataSource): Promise<boolean> {
  const { get, set, inTurn, services } = context;
  const setIfCurrent: Context['set'] = (change) => get().profile === profile && set(change);
  let read = false;
  // A failure is about the last attempt, but empty Health stays true until it answers otherwise.
  set({ reading: true, problem: get().problem === 'empty' ? 'empty' : null });
  try {
    const range = recentRange(get().bookmark, get());
    const hasRows = await syncRange(context, profile, range, (bookmark, samples) => {
      // These days are about to be stored again, with whatever failed to be stored before.
      set({ unsaved: false });
      return afterRecentRead(bookmark, samples, range, get().now);
    });
    read = true;
    // An export's samples are not kept, so there is never anything new in it.
    const complete = profile.kind === 'export' && get().history.has(range.last);
    setIfCurrent({ reading: false, problem: hasRows || complete ? null : 'empty' });
    await inTurn(() => publish(context));
    if (hasRows) await fillHistory(context, profile);
  } catch (error) {
    if (error instanceof HealthError) {
      if (error.reason !== 'locked') services.reports.send('health-read-failed');
      // Today is up to date even if the older days failed; they are tried again next time.
      if (!read) setIfCurrent({ problem: error.reason as ReadFailure });
    } else if (get().profile === profile) {
      haltOnStorage(context, error);
    }
  }
  setIfCurrent({ reading: false, filling: null });
  return read;
}
