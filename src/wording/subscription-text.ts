import type { Instant } from '@/engine/support/calendar';
import { localDay, type TimeZone } from '@/engine/support/time-zones';
import { dateWithYear } from './format';

type Plan = 'monthly' | 'yearly';

interface Offer {
  plan: Plan;
  price: string;
  trialDays: number;
}

export const PLAN_NAME: Record<Plan, string> = { monthly: 'Monthly', yearly: 'Yearly' };

export const LOCAL_STORE_TEXT =
  'This is a local store on your device. It charges nothing and renews nothing.';

export const STORE_PROBLEM: Partial<Record<string, string>> = {
  failed: 'The store could not be reached, or it refused. Nothing has changed.',
  'not-subscribed': 'The store has no active subscription for you.',
};

export function priceLine({ plan, price, trialDays }: Offer): string {
  return `${price} a ${plan === 'yearly' ? 'year' : 'month'}${trialDays > 0 ? `\nafter a ${trialDays}-day free trial` : ''}`;
}

export function buyLabel({ price, trialDays }: Offer): string {
  return trialDays > 0 ? `Start ${trialDays}-day free trial` : `Subscribe for ${price}`;
}

export function subscriptionText(
  { plan, expiresAt, inTrial }: { plan: Plan | null; expiresAt: Instant | null; inTrial: boolean },
  now: Instant,
  zone: TimeZone,
): string {
  if (plan === null || expiresAt === null)
    return 'Free. A subscription opens the long-range trends.';
  const date = dateWithYear(localDay(expiresAt, zone));
  if (now >= expiresAt) return `Free. Your subscription ended on ${date}.`;
  return `${PLAN_NAME[plan]}${inTrial ? ', in its free trial' : ''}. Open until ${date}.`;
}
