/** Putting today's session on the watch and taking it off, with the log kept true to what is there. */
import type { SentWorkout } from '@/engine/log';
import { watchWorkoutOf } from '@/services/companion/build-snapshot';
import { TimeoutError, withTimeout } from '@/services/timeout';
import type { SendFailure } from '@/services/watch/watch';
import { changeEntry } from './change-entry';
import type { Context } from './connection';
import { selectGuidance } from './selectors';

/** A first send waits on a permission sheet. */
const TIMEOUT_MS = { send: 60_000, clear: 15_000 };

export type SendResult = 'scheduled' | 'timeout' | SendFailure;

function noteWatchUsed(
  { get, write }: Context,
  change: (usedOn: number | null) => number | null,
): Promise<boolean> {
  return write((writer) => {
    const { published } = get();
    return writer.save({ published: { ...published, watchUsedOn: change(published.watchUsedOn) } });
  });
}

/** After a timeout the watch may still answer, and that answer is recorded when it comes. */
export async function sendToWatch(context: Context): Promise<SendResult> {
  const { services, get } = context;
  const { today } = get();
  const { session } = selectGuidance(get()).recommendation;
  const workout = watchWorkoutOf(session);
  const { outline } = session;
  if (!workout || outline.kind === 'quality' || !('minutes' in outline)) return 'unsupported';

  const record = (sent: SentWorkout | null): Promise<boolean> =>
    changeEntry(context, today, (entry) => ({ ...entry, sent }));
  await noteWatchUsed(context, () => today);
  const sending = services.watch.send(workout).then(async (outcome) => {
    services.reports.send(outcome === 'scheduled' ? 'workout-sent' : 'send-failed');
    if (outcome === 'scheduled')
      await record({ ...outline, at: services.now(), hrZone: workout.hrZone });
    // The earlier workout may or may not be gone, so this makes sure.
    else if (outcome === 'not-scheduled') await takeOffWatch(context);
    return outcome;
  });
  return withTimeout(sending, TIMEOUT_MS.send).catch((error: unknown) => {
    if (error instanceof TimeoutError) return 'timeout';
    throw error;
  });
}

/** Resolves to whether the watch was cleared in time. */
export function takeOffWatch(context: Context): Promise<boolean> {
  const { today } = context.get();
  const clearing = context.services.watch
    .clear()
    .then(() => changeEntry(context, today, (entry) => ({ ...entry, sent: null })));
  return withTimeout(clearing, TIMEOUT_MS.clear).then(
    () => true,
    () => false,
  );
}

/** A workout from another day is no longer the advice. A failure is tried again at the next publish. */
export function clearEarlierWorkout(context: Context): void {
  const {
    published: { watchUsedOn },
    today,
  } = context.get();
  if (watchUsedOn === null || watchUsedOn === today) return;
  context.services.watch
    .clear()
    .then(() => noteWatchUsed(context, (usedOn) => (usedOn === watchUsedOn ? null : usedOn)))
    .catch(() => {});
}

export function clearWatch({ services }: Context): Promise<void> {
  return withTimeout(services.watch.clear(), TIMEOUT_MS.clear);
}
