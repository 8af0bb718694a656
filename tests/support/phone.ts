/** An iPhone up to its native boundary. Import it first: everything above that boundary is real. */
import { NativeModules } from 'react-native';

import { entryOf } from '@/engine/log';
import type { RefreshCause } from '@/state/refresh';
import { selectGuidance } from '@/state/selectors';
import { at, ZONE } from './diary';
import { background } from './fake-background';
import { fakeCompanion } from './fake-companion-module';
import { FakeHealthKit, health } from './fake-healthkit';
import { centre } from './fake-notifications';
import { disk } from './fake-storage';

jest.mock('../../modules/companion', () => jest.requireActual('./fake-companion-module'));
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./fake-storage'));
jest.mock('expo-notifications', () => jest.requireActual('./fake-notifications'));
jest.mock('expo-task-manager', () => jest.requireActual('./fake-background'));
jest.mock('expo-background-fetch', () => jest.requireActual('./fake-background'));
jest.mock('@/state/clock', () => ({
  deviceNow: () => Date.now(),
  deviceZone: () => mockDevice.zone,
}));

const mockDevice = { zone: ZONE };
NativeModules.AppleHealthKit = new FakeHealthKit();

// After the native module is in place, since the library looks it up as it loads.
const { advisor, billing } =
  jest.requireActual<typeof import('@/state/instance')>('@/state/instance');
const { CLOSED } = jest.requireActual<typeof import('@/state/app-state')>('@/state/app-state');

export { advisor, background, billing, centre, disk, fakeCompanion, health, mockDevice as device };

export const state = () => advisor.store.getState();
export const today = () => state().history.get(state().today)!;
export const guidance = () => selectGuidance(state());
export const entry = () => entryOf(state().log, state().today);
export const setClock = (offset: number, hour: number, zone?: string) =>
  jest.setSystemTime(at(offset, hour, zone));

/** Lets everything in flight finish, the filling in of history included. */
export const settle = () => jest.advanceTimersByTimeAsync(2000);

/** Forgets everything that is not on disk. */
export const killApp = () => advisor.store.setState(CLOSED, true);

export async function refresh(cause?: RefreshCause) {
  const result = advisor.refresh(cause);
  await settle();
  return result;
}

export function relaunch(cause?: RefreshCause) {
  killApp();
  return refresh(cause);
}

/** A fresh install, taken through onboarding with these samples in Health. */
export async function install(samples: object) {
  health.samples = samples;
  await refresh();
  await advisor.connectHealth();
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  setClock(0, 7.2);
  mockDevice.zone = ZONE;
  for (const fake of [background, health, disk, centre, fakeCompanion]) fake.reset();
  killApp();
});

afterEach(() => jest.clearAllTimers());
