/** The app without its screens: one store, and every action that changes it. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Feeling, SessionOutline } from '@/engine/day';
import { checkIn } from '@/engine/session/outline';
import type { BillingPlan, Product } from '@/services/billing/billing';
import { createQueue } from '@/services/queue';
import type { Settings } from '@/storage/settings';
import { CLOSED, type AppState, type Context, type Services } from './app-state';
import { changeChoice, sendToWatch, takeOffWatch, type SendResult } from './choices';
import { loadDays } from './days';
import { changeSettings, deleteAll } from './settings';
import { haltOnStorage, openStorage, readClock } from './opening';
import { HISTORY_DAYS } from './read-plan';
import { refreshSource } from './refresh';
import { askStore, type StoreOutcome } from './subscription';
import { singleFlight } from './tasks';

export interface Advisor {
  store: StoreApi<AppState>;
  /** Opens storage if need be, then reads Health. Overlapping calls run as one. */
  refresh(): Promise<boolean>;
  /** Reads the clock, and refreshes if the day or the zone has changed. */
  tick(): void;
  /** Starts again from storage, for when the preview's profile has changed. */
  reopen(): Promise<void>;
  /** Shows Health's permission sheet if it has not been answered, then refreshes. */
  connectHealth(): Promise<boolean>;
  loadYear(): Promise<void>;
  checkIn(feeling: Feeling | null): Promise<void>;
  /** Null returns to the suggestion. */
  adjust(plan: SessionOutline | null): Promise<void>;
  sendToWatch(): Promise<SendResult>;
  takeOffWatch(): Promise<boolean>;
  changeSettings(change: Partial<Settings>): Promise<boolean>;
  getProducts(): Promise<Product[]>;
  purchase(plan: BillingPlan): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
  deleteAll(): Promise<boolean>;
}

export function createAdvisor(services: Services): Advisor {
  const { billing, reports } = services;
  const store = createStore<AppState>(() => CLOSED);
  const { getState: get, setState: set } = store;
  const inTurn = createQueue();
  const context: Context = { services, get, set, inTurn };

  async function open(): Promise<void> {
    await openStorage(context);
    void askStore(context, () => billing.getEntitlement());
  }

  const refreshOnce = singleFlight(
    async () => {
      let read: boolean;
      let day: number;
      // A refresh that began yesterday has not answered for today.
      do {
        const { profile, settings, today } = get();
        if (!profile || !settings.onboarded) return false;
        day = today;
        read = await refreshSource(context, profile);
        if (get().profile !== profile) return false;
      } while (get().today !== day);
      return read;
    },
    () => get().profile,
  );

  async function refresh(): Promise<boolean> {
    // At once, so that yesterday's verdict is never on screen as today's.
    readClock(context);
    if (get().phase !== 'open') await inTurn(async () => get().phase === 'open' || open());
    return refreshOnce();
  }

  return {
    store,
    refresh,
    tick() {
      const { today, zone } = get();
      readClock(context);
      if (get().today !== today || get().zone !== zone) void refresh();
    },
    async reopen() {
      await inTurn(open);
      void refresh();
    },
    async connectHealth() {
      // A failure here shows up in the read that follows, with its cause.
      await get()
        .profile?.source.requestAccess()
        .catch(() => {});
      const saved =
        get().settings.onboarded || (await changeSettings(context, { onboarded: true }));
      void refresh();
      return saved;
    },
    loadYear: () =>
      inTurn(async () => {
        const { profile, today } = get();
        if (profile) await loadDays(context, profile.journal, today - HISTORY_DAYS, today);
      }).then(
        // A damaged page leaves days to fill in.
        () => void (get().bookmark.fillFrom !== null && refresh()),
        (error: unknown) => haltOnStorage(context, error),
      ),
    checkIn: (feeling) => changeChoice(context, get().today, (day) => checkIn(day, feeling)),
    adjust: (plan) => changeChoice(context, get().today, ({ choice }) => ({ ...choice, plan })),
    sendToWatch: singleFlight(() => sendToWatch(context)),
    takeOffWatch: () => takeOffWatch(context),
    changeSettings: (change) => changeSettings(context, change),
    getProducts: () => billing.getProducts(),
    purchase: singleFlight(async (plan: BillingPlan) => {
      const outcome = await askStore(context, () => billing.purchase(plan));
      if (outcome !== 'cancelled')
        reports.send(outcome === 'subscribed' ? 'purchase-made' : 'purchase-failed');
      return outcome;
    }),
    restore: () => askStore(context, () => billing.restore()),
    deleteAll: () => deleteAll(context),
  };
}
