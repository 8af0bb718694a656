/** The few parts of the screens that a platform supplies. These are the iPhone's. */
import type { ComponentType } from 'react';

import { clockMinutes } from '@/engine/support/time-zones';
import { useApp } from '@/state/instance';
import { longDate } from '@/wording/format';
import type { Explanation } from '@/wording/status-text';
import { greeting } from '@/wording/verdict-text';

export interface PlatformParts {
  /** Under Today's header, in Settings, and under a session that has been sent. */
  TodayBanner: ComponentType;
  SettingsSection: ComponentType;
  SentDetails: ComponentType;
  useTodayHeading(): Explanation;
  text: {
    finishOnboarding: string;
    sent: Explanation;
    staleOnWatch: string;
    noNotifications: string | null;
  };
}

export function useGreeting(): Explanation {
  const today = useApp((state) => state.today);
  return {
    title: useApp(({ now, zone }) => greeting(clockMinutes(now, zone))),
    text: longDate(today),
  };
}

const Nothing = (): null => null;

export const PHONE_PARTS: PlatformParts = {
  TodayBanner: Nothing,
  SettingsSection: Nothing,
  SentDetails: Nothing,
  useTodayHeading: useGreeting,
  text: {
    finishOnboarding: 'Continue',
    sent: { title: 'Sent to your watch', text: 'Look for it at the top of the Workout app.' },
    staleOnWatch: 'Your watch still has the session that you sent earlier.',
    noNotifications: null,
  },
};
