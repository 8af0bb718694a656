/**
 * An iPhone below the JavaScript. It is bundled and run inside the app's own context, because
 * libraries check prototypes.
 */
import { fakeCompanion } from '../../support/fake-companion-module';
import { health } from '../../support/fake-healthkit';
import { advance, installClock } from './clock';
import { fetchInBackground, installExpo, notifications, tasks } from './expo';
import { tap, testIds, textOf } from './fabric';
import { errors, installReactNative, storage, userDefaults } from './react-native';
import { installWorklets } from './worklets';

/** What a phone has before the app starts. */
export interface Launch {
  now: number;
  appState: 'active' | 'background';
  samples: object;
  stored: [string, string][];
  userDefaults?: Record<string, string>;
  notificationPermission: string;
}

export function install(json: string, manifest: string) {
  const launch: Launch = JSON.parse(json);
  installClock(launch.now);
  installReactNative(launch.appState);
  installWorklets();
  installExpo(JSON.parse(manifest));
  health.samples = launch.samples;
  notifications.permission = launch.notificationPermission;
  for (const entry of launch.stored) storage.set(...entry);
  Object.assign(userDefaults, launch.userDefaults);
}

export function setAppState(state: Launch['appState']) {
  (globalThis as any).__rctDeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}

/** What iOS does when a scene connects. */
export function connectScene() {
  (globalThis as any).RN$AppRegistry.runApplication('main', {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
}

export {
  advance,
  errors,
  fakeCompanion,
  fetchInBackground,
  health,
  notifications,
  storage,
  tap,
  tasks,
  testIds,
  textOf,
  userDefaults,
};
