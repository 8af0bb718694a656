/** An iPhone up to its native boundary. Import it first: everything above that boundary is real. */
import { AppState, NativeModules } from 'react-native';

import { entryOf } from '@/engine/log';
import type { RefreshCause } from '@/state/refresh';
import { selectGuidance } from '@/state/selectors';
import { at, diary, ZONE } from './diary';
import { background } from './fake-background';
import { fakeCompanion } from './fake-companion-module';
import { FakeHealthKit, health } from './fake-healthkit';
import { centre } from './fake-notifications';
import { disk } from './fake-storage';
import { userDefaults } from './fake-user-defaults';

jest.mock('../../modules/companion', () => jest.requireActual('./fake-companion-module'));
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./fake-storage'));
jest.mock('react-native/Libraries/Settings/Settings', () =>
  jest.requireActual('./fake-user-defaults'),
);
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

export {
  advisor,
  background,
  billing,
  centre,
  disk,
  fakeCompanion,
  health,
  mockDevice as device,
  userDefaults,
};

export const state = () => advisor.store.getState();
export const today = () => state().history.get(state().today)!;
export const guidance = () => selectGuidance(state());
export const entry = () => entryOf(state().log, state().today);
export const setClock = (offset: number, hour: number, zone?: string) =>
  jest.setSystemTime(at(offset, hour, zone));

/** Which device wrote a night cannot be told while Health refuses its sleep. */
export const withoutSleepSource = (day?: object) => ({ ...day, hrvFromSleepSource: null });

/** Lets everything in flight finish, the filling in of history included. */
export const settle = () => jest.advanceTimersByTimeAsync(2000);

/** Forgets everything that is not on disk. */
export const killApp = () => advisor.store.setState(CLOSED, true);

/** Whatever a test does next, it does with the app open again. */
export async function inBackground<T>(start: () => Promise<T>) {
  AppState.currentState = 'background';
  const result = start();
  await settle();
  AppState.currentState = 'active';
  return result;
}

/** A wake runs in the background, and any other refresh with Today on screen. */
export async function refresh(cause?: RefreshCause) {
  if (cause === 'wake') return inBackground(() => advisor.refresh(cause));
  const result = advisor.refresh(cause);
  advisor.focusToday(true);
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

/** Installs at 20:00 yesterday with these settings, and forgets what that evening notified. */
export async function eveningBefore(settings: object, samples = diary(-30, {}, -1)) {
  setClock(-1, 20);
  await install(samples);
  await advisor.changeSettings(settings);
  await settle();
  setClock(-1, 21);
  centre.delivered.length = 0;
  centre.shown.clear();
}

/** Health launches the closed app, at this hour of the diary's today. */
export function wakeAt(hour: number, samples = health.samples) {
  health.samples = samples;
  setClock(0, hour);
  return relaunch('wake');
}

beforeEach(() => {
  jest.useFakeTimers();
  setClock(0, 7.2);
  mockDevice.zone = ZONE;
  AppState.currentState = 'active';
  for (const fake of [background, health, disk, centre, fakeCompanion, userDefaults]) fake.reset();
  killApp();
});

afterEach(() => jest.clearAllTimers());
