/** The app without its screens: one store, and every action that changes it. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { singleFlight } from '@/services/single-flight';
import { AbortError } from '@/services/timeout';
import { StorageError } from '@/storage/records';
import type { Settings } from '@/storage/settings';
import type { ActionKind } from '@/wording/status-text';
import { CLOSED, type AppState, type Services } from './app-state';
import { createConnection, type Context } from './connection';
import { publishOnChange } from './publish';
import { historyRange } from './read-plan';
import * as readingActions from './reading-actions';
import type { RefreshCause } from './refresh';
import { createRefresher } from './refresher';
import * as runnerActions from './runner-actions';
import { changeSettings, deleteAll, finishOnboarding } from './settings';
import { checkEntitlement, subscriptionActions, type SubscriptionActions } from './subscription';
import { sendToWatch, takeOffWatch, type SendResult } from './watch-actions';

type Action = (context: Context, ...args: never[]) => Promise<boolean>;

/** A module's actions as the screens call them, without the context. */
type Bound<Actions> = {
  [Name in keyof Actions]: Actions[Name] extends (
    context: Context,
    ...args: infer Args
  ) => infer Result
    ? (...args: Args) => Result
    : never;
};

/** No action rejects. Those that give a boolean say whether they succeeded. */
export interface Advisor
  extends SubscriptionActions, Bound<typeof runnerActions>, Bound<typeof readingActions> {
  store: StoreApi<AppState>;
  /** Opens storage if need be, then reads Health. */
  refresh(cause?: RefreshCause): Promise<boolean>;
  /** Reads the clock, and refreshes if the day or the zone has changed. */
  tick(): void;
  focusToday(focused: boolean): void;
  /** Runs `change` while no data source is open, then opens the one that it leads to. */
  switchSource(change: () => Promise<void>): Promise<boolean>;
  /** Shows Health's permission sheet if it has not been answered, then refreshes. */
  connectHealth(): Promise<boolean>;
  loadYear(): Promise<boolean>;
  sendToWatch(): Promise<SendResult | false>;
  takeOffWatch(): Promise<boolean>;
  changeSettings(change: Partial<Settings>): Promise<boolean>;
  deleteAll(): Promise<boolean>;
}

export function createAdvisor(services: Services): Advisor {
  const store = createStore<AppState>(() => CLOSED);
  const get = store.getState;
  const connection = createConnection(store, services);
  const refresher = createRefresher(connection);
  const refresh: Advisor['refresh'] = (cause = 'foreground') => refresher(cause);

  publishOnChange(store, connection);
  const inUse = ({ phase, settings }: AppState): boolean => phase === 'open' && settings.onboarded;
  store.subscribe(
    (state, before) => inUse(state) && !inUse(before) && checkEntitlement(connection.context()),
  );

  /** Binds an action to the source that is open when it is called. */
  const action =
    <Args extends unknown[], T>(
      kind: ActionKind,
      run: (context: Context, ...args: Args) => Promise<T>,
    ) =>
    async (...args: Args): Promise<T | false> => {
      const context = connection.context();
      context.set({ failedAction: null });
      try {
        return await run(context, ...args);
      } catch (error) {
        if (error instanceof StorageError) connection.halt(error);
        else if (!(error instanceof AbortError)) {
          services.reports.send('action-failed');
          context.set({ failedAction: kind });
        }
        return false;
      }
    };

  const bindAll = <Actions extends Record<string, Action>>(actions: Actions): Bound<Actions> =>
    Object.fromEntries(
      Object.entries(actions).map(([name, run]) => [name, action('change', run)]),
    ) as Bound<Actions>;

  return {
    store,
    refresh,
    tick() {
      const { today, zone } = get();
      connection.readClock();
      if (get().today !== today || get().zone !== zone) void refresh();
    },
    focusToday: (todayFocused) => store.setState({ todayFocused }),
    async switchSource(change) {
      const switched = await connection.reopen(change).then(
        () => true,
        () => false,
      );
      void refresh();
      return switched;
    },
    connectHealth: action('change', async (context) => {
      // A failure here shows up in the read that follows, with its cause.
      await get()
        .source?.health.requestAccess()
        .catch(() => {});
      const saved = get().settings.onboarded || (await finishOnboarding(context));
      void refresh();
      return saved;
    }),
    loadYear: action('history', async ({ write }) => {
      const { sync } = get();
      await write((writer) => writer.load(historyRange(get().today)));
      // A damaged page leaves days to read again.
      if (sync.firstSamples && !get().sync.firstSamples) void refresh();
      return true;
    }),
    ...bindAll(runnerActions),
    ...bindAll(readingActions),
    sendToWatch: singleFlight(action('watch', sendToWatch)),
    takeOffWatch: singleFlight(action('watch', takeOffWatch)),
    changeSettings: action('change', changeSettings),
    deleteAll: () => deleteAll(connection),
    ...subscriptionActions(connection),
  };
}
