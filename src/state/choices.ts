/** What the runner does with today's session. */
import type { DayNumber } from '@/engine/support/calendar';
import type { Choice, Day } from '@/engine/day';
import { guidanceFor } from '@/engine/guidance';
import type { SendFailure, WatchWorkout } from '@/services/watch/watch';
import { watchWorkoutOf } from '@/services/companion/build-snapshot';
import { publish } from './publish';
import type { Context } from './app-state';
import { saveDays } from './days';
import { withTimeout } from './tasks';

export function changeChoice(
  context: Context,
  date: DayNumber,
  change: (day: Day) => Choice,
): Promise<void> {
  return context.inTurn(async () => {
    const { profile, history } = context.get();
    const day = history.get(date);
    if (!profile || !day) return;
    await saveDays(context, profile.journal, [{ ...day, choice: change(day) }]);
    await publish(context);
  });
}

export type SendResult = { sent: WatchWorkout } | { failure: SendFailure };

export async function sendToWatch(context: Context): Promise<SendResult> {
  const { services, get } = context;
  const { profile, history, today, settings } = get();
  const session = guidanceFor(history, today, settings).recommendation?.session;
  const workout = session && watchWorkoutOf(session);
  if (!profile || !workout) return { failure: 'not-scheduled' };
  const record = (sent: Choice['sent']): Promise<void> =>
    changeChoice(context, today, ({ choice }) => ({ ...choice, sent }));
  const failure = await withTimeout(services.watch.send(workout), 'not-scheduled').catch(
    () => 'not-scheduled' as const,
  );
  if (failure !== 'scheduled') {
    services.reports.send('send-failed');
    // The earlier workout is taken off first, so after this failure it may be gone too.
    if (failure === 'not-scheduled') await record(null);
    return { failure };
  }
  const { activity, warmupMin, zoneMin, cooldownMin, hrZone } = workout;
  const minutes = warmupMin + zoneMin + cooldownMin;
  await record({
    at: services.now(),
    kind: activity === 'walk' ? 'walk' : 'easy',
    minutes,
    hrZone,
  });
  services.reports.send('workout-sent');
  return { sent: workout };
}

/** Resolves to whether the watch was cleared. */
export async function takeOffWatch(context: Context): Promise<boolean> {
  const { today } = context.get();
  try {
    await context.services.watch.clear();
  } catch {
    return false;
  }
  await changeChoice(context, today, ({ choice }) => ({ ...choice, sent: null }));
  return true;
}
