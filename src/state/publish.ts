/** The log, the widgets, the watch and the notifications follow the state, from one subscription. */
import type { StoreApi } from 'zustand/vanilla';

import { entryOf, withOffer } from '@/engine/log';
import { offerOf } from '@/engine/session/recommendation';
import { buildSnapshot } from '@/services/companion/build-snapshot';
import type { ReportCode } from '@/services/reports';
import type { AppState } from './app-state';
import type { Connection, Context } from './connection';
import { notifyMorning, notifyWeekly } from './notifications';
import { selectGuidance } from './selectors';
import { clearEarlierWorkout } from './watch-actions';
import type { Writer } from './writer';

/** `reading` is among them so that every refresh ends with a look at the clock and the permission. */
const INPUTS = [
  'phase',
  'history',
  'log',
  'runner',
  'settings',
  'today',
  'zone',
  'permission',
  'reading',
  'problem',
] as const;

/** One outlet failing stops none of the others. */
async function publish(context: Context, writer: Writer): Promise<void> {
  const { services, get, set } = context;
  if (!get().settings.onboarded) return;
  const attempt = (work: Promise<unknown>, code: ReportCode): Promise<unknown> =>
    work.catch(() => services.reports.send(code));

  const guidance = selectGuidance(get());
  if (guidance.day.known) {
    const offer = offerOf(guidance, guidance.recommendation.session.outline);
    await writer.save({
      entries: [withOffer(entryOf(get().log, guidance.day.date), offer, get().now)],
    });
    await attempt(
      services.companion.publish(buildSnapshot(guidance, get().zone)),
      'companion-failed',
    );
  }
  clearEarlierWorkout(context);
  await attempt(
    services.notifier.permission().then((permission) => set({ permission })),
    'notification-failed',
  );
  await attempt(notifyMorning(context, writer, guidance), 'notification-failed');
  await attempt(notifyWeekly(context, writer, guidance), 'notification-failed');
}

export function publishOnChange(store: StoreApi<AppState>, connection: Connection): void {
  let waiting: AbortSignal | null = null;
  store.subscribe((state, before) => {
    if (state.phase !== 'open' || INPUTS.every((key) => state[key] === before[key])) return;
    const context = connection.context();
    // One that is waiting its turn will see this change too.
    if (waiting === context.signal) return;
    waiting = context.signal;
    context
      .write((writer) => {
        waiting = null;
        return publish(context, writer);
      })
      .catch(() => context.signal.aborted || context.services.reports.send('companion-failed'));
  });
}
