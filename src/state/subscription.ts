import {
  isPro,
  PurchaseCancelled,
  type BillingPlan,
  type Product,
} from '@/services/billing/billing';
import { singleFlight } from '@/services/single-flight';
import type { Entitlement } from '@/storage/entitlement';
import type { Connection, Context } from './connection';

export type StoreOutcome = 'subscribed' | 'not-subscribed' | 'cancelled' | 'failed';

export interface SubscriptionActions {
  getProducts(): Promise<Product[]>;
  purchase(plan: BillingPlan): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
}

/** Takes the store's answer. Without one, the cached entitlement holds until it expires. */
async function askStore(
  { services, write }: Context,
  ask: () => Promise<Entitlement>,
): Promise<StoreOutcome> {
  try {
    const entitlement = await ask();
    await write((writer) => writer.saveEntitlement(entitlement));
    return isPro(entitlement, services.now()) ? 'subscribed' : 'not-subscribed';
  } catch (error) {
    return error instanceof PurchaseCancelled ? 'cancelled' : 'failed';
  }
}

/** On launch, and when onboarding ends: a purchase outlives Delete all data. */
export function checkEntitlement(context: Context): void {
  void askStore(context, () => context.services.billing.getEntitlement());
}

export function subscriptionActions(connection: Connection): SubscriptionActions {
  const { billing, reports } = connection.context().services;
  return {
    getProducts: () => billing.getProducts(),
    purchase: singleFlight(async (plan: BillingPlan) => {
      const outcome = await askStore(connection.context(), () => billing.purchase(plan));
      if (outcome !== 'cancelled')
        reports.send(outcome === 'subscribed' ? 'purchase-made' : 'purchase-failed');
      return outcome;
    }),
    restore: () => askStore(connection.context(), () => billing.restore()),
  };
}
