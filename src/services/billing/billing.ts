import type { Instant } from '@/engine/support/calendar';
import type { Entitlement } from '@/storage/entitlement';

export type { Entitlement };

export type BillingPlan = NonNullable<Entitlement['plan']>;

export interface Product {
  plan: BillingPlan;
  /** As the store words it, with its currency. */
  price: string;
  /** 0 for a runner who has had the one free trial, or is subscribed. */
  trialDays: number;
}

export type StoreRequest = 'purchase' | 'restore' | 'cancel';

/** The first two are the store's answers. `cancelled` is the runner closing its sheet. */
export type StoreOutcome = 'subscribed' | 'not-subscribed' | 'cancelled' | 'failed' | 'timeout';

/** The runner closed the store's sheet. Any other rejection is a failure. */
export class PurchaseCancelled extends Error {}

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** For a subscriber it changes the plan, from `nextPlanStart` on. */
  purchase(plan: BillingPlan): Promise<Entitlement>;
  /** Leaves no plan. The trial, or the time already paid for, stays open. */
  cancel(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export function isPro({ pro, expiresAt }: Entitlement, now: Instant): boolean {
  return pro && expiresAt !== null && now < expiresAt;
}

/** The paid time that is running out ahead of a plan that has not started. */
export function runningOut({ previous }: Entitlement, now: Instant): Entitlement['previous'] {
  return previous && now < previous.expiresAt ? previous : null;
}

/**
 * A plan bought now starts when the trial ends, or else when the time already paid for does. It
 * takes the place of one that has not started.
 */
export function nextPlanStart(entitlement: Entitlement, now: Instant): Instant {
  if (!isPro(entitlement, now)) return now;
  const { trialEndsAt, expiresAt } = entitlement;
  if (trialEndsAt !== null && now < trialEndsAt) return trialEndsAt;
  return runningOut(entitlement, now)?.expiresAt ?? expiresAt ?? now;
}

/** How far back the free tier shows. Older days are kept, and appear on subscribing. */
export const FREE_DAYS = { verdicts: 7, hrv: 14 } as const;
