import type { Instant } from '@/engine/support/calendar';
import type { Entitlement } from '@/storage/entitlement';

export type BillingPlan = NonNullable<Entitlement['plan']>;

export interface Product {
  plan: BillingPlan;
  /** As the store words it, with its currency. */
  price: string;
  trialDays: number;
}

/** The runner closed the store's sheet. Any other rejection is a failure. */
export class PurchaseCancelled extends Error {}

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(plan: BillingPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export function isPro({ pro, expiresAt }: Entitlement, now: Instant): boolean {
  return pro && expiresAt !== null && now < expiresAt;
}

/** How far back the free tier shows. Older days are kept, and appear on subscribing. */
export const FREE_DAYS = { verdicts: 7, hrv: 14 } as const;
