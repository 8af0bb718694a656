/** The backup, the log, the widgets, the watch and the notifications follow the state, from one subscription. */
import type { StoreApi } from 'zustand/vanilla';

import type { Guidance } from '@/engine/guidance';
import { offerOf } from '@/engine/session/recommendation';
import { buildSnapshot } from '@/services/companion/build-snapshot';
import type { ReportCode } from '@/services/reports';
import { backupText } from '@/storage/backup';
import type { AppState } from './app-state';
import type { Connection, Context } from './connection';
import { releaseOf } from './night-wait';
import { correctMorning, notifyMorning, notifyWeekly } from './notifications';
import { offerChanges } from './offers';
import { GUIDANCE_INPUTS, selectGuidance } from './selectors';
import { clearEarlierWorkout } from './watch-actions';
import type { Writer } from './writer';

/** `reading` is among them so that every refresh ends with a look at the clock and the permission. */
const INPUTS = [
  ...GUIDANCE_INPUTS,
  'phase',
  'zone',
  'permission',
  'todayFocused',
  'reading',
  'problem',
] as const;

/** What Today has up while Health is still being read may be half a night, and is gone in a moment. */
function todayShowsCard({ services, get }: Context, { day }: Guidance): boolean {
  const { todayFocused, reading, problem } = get();
  const hasCard = day.verdict.score !== null || !problem;
  return services.inForeground() && todayFocused && !reading && hasCard;
}

/** One outlet failing stops none of the others. */
async function publish(context: Context, writer: Writer): Promise<void> {
  const { services, get, set } = context;
  if (!get().settings.onboarded) return;
  const attempt = <T>(work: Promise<T>, code: ReportCode): Promise<T | void> =>
    work.catch(() => services.reports.send(code));

  await attempt(services.backup.write(backupText(get())), 'storage-write-failed');
  // Until Health has answered for today there is nothing to say, and its answer leads back here.
  if (!get().history.has(get().today) && !get().problem) return;
  // A held notification may have arrived since the clock was last read.
  set({ now: services.now() });
  const guidance = selectGuidance(get());
  const offer = offerOf(guidance, guidance.recommendation.session.outline);
  const recordOffer = (state: AppState, seen: boolean): Promise<boolean> =>
    writer.save(offerChanges(state, guidance.day.date, offer, seen));

  // A refresh can end between the steps below, so this is settled first.
  const { reading } = get();
  const { published, dueAt, waiting } = releaseOf(get(), guidance, services.inForeground());
  if (guidance.day.known) {
    await recordOffer({ ...get(), published }, todayShowsCard(context, guidance));
    const snapshot = buildSnapshot(guidance, get().zone);
    if (!waiting) await attempt(services.companion.publish(snapshot), 'companion-failed');
  }
  clearEarlierWorkout(context);
  await attempt(
    services.notifier.permission().then((permission) => set({ permission })),
    'notification-failed',
  );
  if (await attempt(correctMorning(context, guidance), 'notification-failed'))
    await recordOffer(get(), true);
  if (!reading)
    await attempt(
      notifyMorning(context, writer, { guidance, offer, dueAt }),
      'notification-failed',
    );
  if (!waiting) await attempt(notifyWeekly(context, writer, guidance), 'notification-failed');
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
