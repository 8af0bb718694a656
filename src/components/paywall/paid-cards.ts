import type { IconName } from '../ui/Icon';

/** What a subscription opens, for the locked cards and the Paywall alike. */
export const PAID_CARDS = {
  year: { icon: 'calendar', title: 'A year of verdicts', text: 'Every morning, week by week.' },
  hrv: { icon: 'pulse', title: '60 nights of HRV', text: 'Each night against your normal range.' },
  load: {
    icon: 'barbell',
    title: 'Training load chart',
    text: 'Your load against its balanced range.',
  },
  vo2: { icon: 'speedometer', title: 'VO2 max trend', text: 'How your fitness is moving.' },
  sleep: { icon: 'bed', title: 'Sleep owed', text: 'What the last 7 nights add up to.' },
  week: {
    icon: 'list',
    title: 'Weekly breakdown',
    text: 'HRV, load, sleep and bedtime regularity.',
  },
} satisfies Record<string, { icon: IconName; title: string; text: string }>;

export type PaidCard = keyof typeof PAID_CARDS;

export const PAID_CARD_NAMES = Object.keys(PAID_CARDS) as PaidCard[];
