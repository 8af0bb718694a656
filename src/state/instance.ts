/** The running app's one advisor, and the hooks through which screens read it. */
import { AppState as Lifecycle } from 'react-native';
import { useStore } from 'zustand';

import type { Guidance } from '@/engine/guidance';
import { deviceBackup } from '@/services/backup/device-backup';
import { isPro } from '@/services/billing/billing';
import { localBilling } from '@/services/billing/local-billing';
import { companion } from '@/services/companion/native';
import { deviceNotifier } from '@/services/notifications/device-notifier';
import { reports } from '@/services/reports';
import { deviceWatch } from '@/services/watch/device-watch';
import { createAdvisor } from './advisor';
import type { AppState } from './app-state';
import { deviceNow, deviceZone } from './clock';
import { openDataSource } from './data-source';
import { selectGuidance } from './selectors';

export const billing = localBilling(deviceNow);

export const advisor = createAdvisor({
  now: deviceNow,
  zone: deviceZone,
  inForeground: () => Lifecycle.currentState === 'active',
  openDataSource,
  backup: deviceBackup,
  billing,
  watch: deviceWatch,
  notifier: deviceNotifier,
  companion,
  reports,
});

export function useApp<T>(select: (state: AppState) => T): T {
  return useStore(advisor.store, select);
}

export function usePro(): boolean {
  return useApp((state) => isPro(state.entitlement, state.now));
}

export function useGuidance(): Guidance {
  return useApp(selectGuidance);
}
