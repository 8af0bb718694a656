/** Expo's native modules, ours included. */
import { companionModule } from '../../support/fake-companion-module';
import { inert } from './inert';

type Listener = (body: unknown) => void;

class EventEmitter {
  private listeners = new Map<string, Set<Listener>>();

  addListener(event: string, listener: Listener) {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  }

  emit(event: string, body: unknown) {
    this.listeners.get(event)?.forEach((listener) => listener(body));
  }
}

const emitting = <Members extends object>(members: Members) =>
  Object.assign(new EventEmitter(), { __expo_module_name__: 'Fake' }, members);

export const notifications = {
  permission: 'undetermined',
  /** What the runner taps when iOS asks. */
  answer: 'granted',
  /** Everything that was sent for now, and not for later. */
  sent: [] as { identifier: string; content: { title: string; body: string } }[],
  /** When each one that iOS holds is due. */
  held: {} as Record<string, number>,
};

export const tasks = { registered: [] as string[], results: [] as number[] };

const taskManager = emitting({
  EVENT_NAME: 'TaskManager.executeTask',
  notifyTaskFinishedAsync: async (_name: string, { result }: { result: number }) =>
    void tasks.results.push(result),
});

export function fetchInBackground(taskName: string) {
  const executionInfo = { eventId: 'fetch', taskName };
  taskManager.emit(taskManager.EVENT_NAME, { data: {}, error: null, executionInfo });
}

const nothing = async () => {};

function notificationModules() {
  const presented = new Map<string, object>();
  const permission = async () => ({ status: notifications.permission });
  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync() {
        if (notifications.permission === 'undetermined')
          notifications.permission = notifications.answer;
        return permission();
      },
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier: string, content: any, trigger: any) {
        if (trigger) notifications.held[identifier] = trigger.timestamp;
        else {
          notifications.sent.push({ identifier, content });
          presented.set(identifier, {
            date: Date.now(),
            request: { identifier, content, trigger },
          });
        }
        return identifier;
      },
      cancelScheduledNotificationAsync: async (identifier: string) =>
        void delete notifications.held[identifier],
      cancelAllScheduledNotificationsAsync: nothing,
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () => [...presented.values()],
      dismissNotificationAsync: async (identifier: string) => void presented.delete(identifier),
      dismissAllNotificationsAsync: async () => presented.clear(),
    },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    // The library loads these, and the app calls none of them.
    ...Object.fromEntries(
      [
        'ExpoBackgroundNotificationTasksModule',
        'ExpoBadgeModule',
        'ExpoNotificationCategoriesModule',
        'ExpoNotificationsEmitter',
        'ExpoNotificationsHandlerModule',
        'ExpoPushTokenManager',
      ].map((name) => [name, emitting({})]),
    ),
  };
}

export function installExpo(manifest: object) {
  const fonts: string[] = [];
  const modules = {
    Companion: companionModule,
    ...notificationModules(),
    ExpoTaskManager: taskManager,
    ExpoBackgroundFetch: {
      getStatusAsync: async () => 3,
      registerTaskAsync: async (name: string) => void tasks.registered.push(name),
    },
    ExponentConstants: { manifest, executionEnvironment: 'bare' },
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoFontLoader: {
      getLoadedFonts: () => fonts,
      loadAsync: async (name: string) => void fonts.push(name),
    },
    ExpoHaptics: { notificationAsync: nothing, impactAsync: nothing, selectionAsync: nothing },
    ExpoLinking: emitting({ getLinkingURL: () => null }),
    ExpoSplashScreen: inert({
      preventAutoHideAsync: nothing,
      internalPreventAutoHideAsync: nothing,
      internalMaybeHideAsync: nothing,
    }),
    ExpoGlassEffect: {},
    ExpoFetchModule: { NativeRequest: class {}, NativeResponse: class {} },
  };
  const expo = {
    modules,
    EventEmitter,
    NativeModule: class extends EventEmitter {},
    SharedObject: class extends EventEmitter {},
    SharedRef: class extends EventEmitter {},
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
  Object.assign(globalThis, { expo });
}
