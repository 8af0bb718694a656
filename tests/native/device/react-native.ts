/** The globals and native modules that React Native and its libraries expect of their host. */
import { FakeHealthKit } from '../../support/fake-healthkit';
import { fabric, SAFE_AREA, SCREEN } from './fabric';
import { inert } from './inert';

export const storage = new Map<string, string>();
export const userDefaults: Record<string, string> = {};
/** Crashes, and whatever was logged as an error. */
export const errors: string[] = [];

const ERROR_LEVEL = 3;

const withConstants = (constants: object, members = {}) =>
  inert({ ...members, getConstants: () => constants });

const answering =
  (work: (...args: any[]) => unknown) =>
  (...args: any[]) => {
    const callback = args.pop();
    void Promise.resolve().then(() => callback(null, work(...args)));
  };

const asyncStorage = {
  multiGet: answering((keys: string[]) => keys.map((key) => [key, storage.get(key) ?? null])),
  multiSet: answering((pairs: [string, string][]) => pairs.forEach((pair) => storage.set(...pair))),
  multiRemove: answering((keys: string[]) => keys.forEach((key) => storage.delete(key))),
  getAllKeys: answering(() => [...storage.keys()]),
};

function nativeModules(appState: string): Record<string, object> {
  const window = { ...SCREEN, scale: 3, fontScale: 1 };
  const switchedOff = (answer: (on: boolean) => void) => answer(false);
  return {
    AppleHealthKit: new FakeHealthKit(),
    RNCAsyncStorage: asyncStorage,
    ExceptionsManager: inert({
      reportException: ({ message }: Error) => void errors.push(message),
    }),
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) => void Promise.resolve().then(task),
    },
    AppState: withConstants({ initialAppState: appState }),
    SettingsManager: inert({
      getConstants: () => ({ settings: { ...userDefaults } }),
      setValues: (values: object) => void Object.assign(userDefaults, values),
    }),
    DeviceInfo: withConstants({ Dimensions: { window, screen: window } }),
    PlatformConstants: withConstants({
      osVersion: '17.0',
      systemName: 'iOS',
      interfaceIdiom: 'phone',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    SourceCode: withConstants({ scriptURL: 'file:///HRAdvisor.app/main.jsbundle' }),
    StatusBarManager: withConstants({ HEIGHT: 47 }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    AccessibilityManager: inert({
      getCurrentReduceMotionState: switchedOff,
      getCurrentVoiceOverState: switchedOff,
    }),
    LinkingManager: inert({ getInitialURL: async () => null }),
    RNGestureHandlerModule: inert({ install: () => true }),
    ...Object.fromEntries(
      [
        'ImageLoader',
        'KeyboardObserver',
        'NativeAnimatedTurboModule',
        'NativeDOMCxx',
        'NativeIdleCallbacksCxx',
        'NativeReactNativeFeatureFlagsCxx',
        'RNSModule',
      ].map((name) => [name, inert()]),
    ),
  };
}

export function installReactNative(appState: 'active' | 'background') {
  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: nativeModules(appState),
    nativeFabricUIManager: fabric,
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    nativeLoggingHook: (message: string, level: number) => {
      if (level >= ERROR_LEVEL) errors.push(message);
    },
  });
}
