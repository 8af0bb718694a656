import type { Instant } from '@/engine/support/calendar';
import { localDay, type TimeZone } from '@/engine/support/time-zones';
import type {
  BillingPlan,
  Entitlement,
  Product,
  StoreOutcome,
  StoreRequest,
} from '@/services/billing/billing';
import { dateWithYear } from './format';

export const PLAN_NAME: Record<BillingPlan, string> = { monthly: 'Monthly', yearly: 'Yearly' };

export const LOCAL_STORE_TEXT =
  'This is a local store on your device. It charges nothing and renews nothing.';

export const NO_PRICES_TEXT = 'The store could not be reached, so there are no prices to show.';

export const STORE_PROBLEM: Partial<Record<StoreOutcome, string>> = {
  failed: 'The store could not be reached, or it refused. Nothing has changed.',
  timeout: 'The store has not answered. Try again; a late answer still counts.',
  'not-subscribed': 'The store has no active subscription for you.',
};

export const STORE_CONFIRMATION: Record<StoreRequest, string> = {
  purchase: 'You are subscribed',
  restore: 'Subscription restored',
  cancel: 'Subscription cancelled',
};

const dateOf = (at: Instant, zone: TimeZone): string => dateWithYear(localDay(at, zone));

/** For a subscriber, who stays on the Paywall. `before` is what they held when they asked. */
export function resultText(
  { request, before }: { request: StoreRequest; before: Entitlement },
  { plan, expiresAt }: Entitlement,
  zone: TimeZone,
): string {
  if (request === 'restore' && plan === null && expiresAt !== null)
    return `Your subscription is still cancelled, and ends on ${dateOf(expiresAt, zone)}.`;
  if (request === 'purchase' && before.plan !== null) return 'Plan changed.';
  return `${STORE_CONFIRMATION[request]}.`;
}

export function cancelText(endsAt: Instant, zone: TimeZone): string {
  return `The long-range trends stay open until ${dateOf(endsAt, zone)}, and then lock. Your history is kept.`;
}

export function priceLine({ plan, price, trialDays }: Product): string {
  return `${price} a ${plan === 'yearly' ? 'year' : 'month'}${trialDays > 0 ? `\nafter a ${trialDays}-day free trial` : ''}`;
}

export function buyLabel({ plan, price, trialDays }: Product, held: BillingPlan | null): string {
  if (held) return `Change to ${plan}`;
  return trialDays > 0 ? `Start ${trialDays}-day free trial` : `Subscribe for ${price}`;
}

export function planStartText(plan: BillingPlan, start: Instant, zone: TimeZone): string {
  return `${PLAN_NAME[plan]} would start on ${dateOf(start, zone)}. You lose no free or paid days.`;
}

export function planKeptText(plan: BillingPlan, until: Instant, zone: TimeZone): string {
  return `${PLAN_NAME[plan]} would stay your plan, open until ${dateOf(until, zone)}.`;
}

/** It goes by the dates, since a cached `inTrial` outlasts the trial while the store is out of reach. */
export function subscriptionText(
  { pro, plan, expiresAt, trialEndsAt, previous }: Entitlement,
  now: Instant,
  zone: TimeZone,
): string {
  if (expiresAt !== null && now >= expiresAt)
    return `Free. Your subscription ended on ${dateOf(expiresAt, zone)}.`;
  if (!pro || expiresAt === null) return 'Free. A subscription opens the long-range trends.';
  const end = dateOf(expiresAt, zone);
  if (plan === null) return `Cancelled. Open until ${end}.`;
  if (previous && now < previous.expiresAt)
    return `${PLAN_NAME[plan]} from ${dateOf(previous.expiresAt, zone)}. Open until ${end}.`;
  return trialEndsAt !== null && now < trialEndsAt
    ? `${PLAN_NAME[plan]}. The free trial ends on ${dateOf(trialEndsAt, zone)}, and the plan then runs until ${end}.`
    : `${PLAN_NAME[plan]}. Open until ${end}.`;
}
