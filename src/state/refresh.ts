/** The one refresh, for the screen and the background alike: Health → engine → storage. */
import { judgeDays } from '@/engine/history';
import { sharedFrom } from '@/engine/readings/readings';
import { indexSamples } from '@/engine/readings/sample-index';
import { LOOK_BACK_DAYS } from '@/engine/rules';
import type { DateRange } from '@/engine/support/calendar';
import { withDated } from '@/engine/support/collections';
import { noteZone } from '@/engine/support/time-zones';
import { HealthError } from '@/health/source';
import { AbortError, TimeoutError, withTimeout } from '@/services/timeout';
import { StorageError } from '@/storage/records';
import type { AppState, DataSource } from './app-state';
import type { Context } from './connection';
import { newlyFixedEntries } from './offers';
import { planCatchUp, planRefresh, recentRange, spanOf, stepsOf, type Progress } from './read-plan';
import { recordsOf } from './selectors';

/** A wake does the morning's work only. A pull reads the whole history again. */
export type RefreshCause = 'wake' | 'foreground' | 'pull';

/** For each answer, not for the whole read. */
const HEALTH_TIMEOUT_MS = 25_000;

/** Catching up waits for the verdict to be drawn, and lets touches through between steps. */
const PAUSE_MS = { first: 1000, later: 50 };

function ask<T>({ signal }: Context, answer: Promise<T>): Promise<T> {
  return withTimeout(answer, HEALTH_TIMEOUT_MS, signal).catch((error: unknown) => {
    if (error instanceof HealthError || error instanceof AbortError) throw error;
    throw new HealthError(error instanceof TimeoutError ? 'timeout' : 'failed');
  });
}

/** Reads and stores one step, with the progress that it makes. False if Health shares nothing. */
async function readStep(
  context: Context,
  { health, hasDeletedWorkouts = async () => false }: DataSource,
  step: DateRange,
  progress: Progress,
): Promise<boolean> {
  const found = await ask(context, health.read(spanOf(step)));
  // Asked second, so that access taken away during the read is not taken for a deletion.
  const first = await ask(context, health.firstSamples());
  if (sharedFrom(first) === Infinity) return false;
  const lastWorkoutDeleted = first.workouts === null && (await ask(context, hasDeletedWorkouts()));
  await context.write(async (writer) => {
    await writer.load({ first: step.first - LOOK_BACK_DAYS, last: step.last });
    const { sync, now, zone, today, ...state } = context.get();
    const zones = noteZone(sync.zones, zone, Math.min(sync.lastRead ?? now, now)).slice();
    const runner = { ...state.runner, birthYear: found.birthYear ?? state.runner.birthYear };
    // Workouts are then shared, though there is none, and it is as if there had never been one.
    const [firstSamples, workoutsSharedOn] = lastWorkoutDeleted
      ? [{ ...first, workouts: now }, null]
      : [first, first.workouts === null ? sync.workoutsSharedOn : today];
    const read = { samples: indexSamples(found, zones), firstSamples, today, workoutsSharedOn };
    const days = judgeDays(recordsOf({ ...context.get(), runner }), step, read);
    await writer.save({
      days,
      // With the days, so that no guidance has a workout without the offer that it fixes.
      entries: newlyFixedEntries({ ...context.get(), history: withDated(state.history, days) }),
      runner,
      sync: { ...sync, ...progress(sync, step, found), zones, workoutsSharedOn, lastRead: now },
    });
  });
  return true;
}

async function readRecentDays(
  context: Context,
  source: DataSource,
  cause: RefreshCause,
): Promise<boolean> {
  const { get } = context;
  const firstSamples = await ask(context, source.health.firstSamples());
  await context.write(async (writer) => {
    await writer.load({ first: get().today - LOOK_BACK_DAYS, last: get().today });
    await writer.save({
      sync: planRefresh(get().sync, firstSamples, get().today, cause === 'pull'),
    });
  });
  for (const step of stepsOf(recentRange(get().sync, get().today))) {
    if (!(await readStep(context, source, step, () => ({ readThrough: step.last })))) return false;
  }
  return true;
}

async function catchUp(context: Context, source: DataSource): Promise<void> {
  const { sync, today, now } = context.get();
  const { steps, progress } = planCatchUp(sync, today, now);
  for (const [index, step] of steps.entries()) {
    if (sync.filledOn === null) context.set({ filling: index / steps.length });
    await ask(
      context,
      new Promise((resume) => setTimeout(resume, PAUSE_MS[index === 0 ? 'first' : 'later'])),
    );
    if (!(await readStep(context, source, step, progress))) return;
  }
}

const problemAfter = (shared: boolean, { history, today }: AppState): AppState['problem'] =>
  shared && history.has(today) ? null : 'empty';

/** Resolves to whether Health's recent days were read. It rejects only when storage cannot be read. */
export async function refreshSource(
  context: Context,
  source: DataSource,
  cause: RefreshCause,
): Promise<boolean> {
  const { get, set, services } = context;
  let read = false;
  // A failure is about the last attempt, but empty Health stays true until it answers otherwise.
  set({ reading: true, failedAction: null, problem: get().problem === 'empty' ? 'empty' : null });
  try {
    const shared = await readRecentDays(context, source, cause);
    read = true;
    set({ reading: false, problem: problemAfter(shared, get()) });
    if (shared && cause !== 'wake') await catchUp(context, source);
    set({ filling: null, problem: problemAfter(shared, get()) });
  } catch (error) {
    if (error instanceof AbortError) return false;
    if (error instanceof StorageError) throw error;
    const problem = error instanceof HealthError ? error.reason : 'unusable';
    if (problem !== 'locked')
      services.reports.send(problem === 'unusable' ? 'refresh-failed' : 'health-read-failed');
    // Today stands even if the older days failed; they are tried again next time.
    set({ reading: false, filling: null, problem: read ? get().problem : problem });
  }
  return read;
}
