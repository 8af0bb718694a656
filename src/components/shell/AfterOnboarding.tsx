import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useApp } from '@/state/instance';

/** Leads to onboarding on first launch, and after Delete all data. */
export function AfterOnboarding({ children }: { children: ReactElement }): ReactElement {
  return useApp((state) => state.settings.onboarded) ? children : <Redirect href="/onboarding" />;
}
