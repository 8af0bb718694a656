import {
  isPro,
  PurchaseCancelled,
  type BillingPlan,
  type Entitlement,
  type Product,
  type StoreOutcome,
} from '@/services/billing/billing';
import { singleFlight } from '@/services/single-flight';
import { TimeoutError, withTimeout } from '@/services/timeout';
import type { Connection, Context } from './connection';

const STORE_TIMEOUT_MS = 30_000;

export interface SubscriptionActions {
  /** Null when the store gives no prices. */
  getProducts(): Promise<Product[] | null>;
  purchase(plan: BillingPlan): Promise<StoreOutcome>;
  cancelSubscription(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
}

/** Takes the store's answer, however late. Without one, the cached entitlement holds until it expires. */
async function askStore(
  { services, write }: Context,
  ask: () => Promise<Entitlement>,
): Promise<StoreOutcome> {
  async function takeAnswer(): Promise<StoreOutcome> {
    const entitlement = await ask();
    await write((writer) => writer.saveEntitlement(entitlement));
    return isPro(entitlement, services.now()) ? 'subscribed' : 'not-subscribed';
  }
  try {
    return await withTimeout(takeAnswer(), STORE_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof PurchaseCancelled) return 'cancelled';
    return error instanceof TimeoutError ? 'timeout' : 'failed';
  }
}

/** A slow answer must not undo a purchase that was made while it was on its way. */
function lookUp(context: Context, ask: () => Promise<Entitlement>): Promise<StoreOutcome> {
  const before = context.get().entitlement;
  return askStore(context, async () => {
    const answer = await ask();
    const held = context.get().entitlement;
    return held === before ? answer : held;
  });
}

/** On launch, and when onboarding ends: a purchase outlives Delete all data. */
export function checkEntitlement(context: Context): void {
  void lookUp(context, () => context.services.billing.getEntitlement());
}

export function subscriptionActions(connection: Connection): SubscriptionActions {
  const { billing, reports } = connection.context().services;
  return {
    getProducts: () => withTimeout(billing.getProducts(), STORE_TIMEOUT_MS).catch(() => null),
    purchase: singleFlight(async (plan: BillingPlan) => {
      const outcome = await askStore(connection.context(), () => billing.purchase(plan));
      if (outcome !== 'cancelled')
        reports.send(outcome === 'subscribed' ? 'purchase-made' : 'purchase-failed');
      return outcome;
    }),
    cancelSubscription: () => askStore(connection.context(), () => billing.cancel()),
    restore: () => lookUp(connection.context(), () => billing.restore()),
  };
}
