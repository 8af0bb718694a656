import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { promptly } from '../timeout';
import type { Notifier } from './notifier';

// With the app open, the verdict is on screen already, so only the weekly summary gets a banner.
setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: request.identifier === 'weekly-summary',
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const deviceNotifier: Notifier = {
  permission: async () => (await promptly(getPermissionsAsync())).status,
  requestPermission: async () => (await requestPermissionsAsync()).status,
  async schedule(identifier, content, at) {
    // An instant and not a local time, so that the app knows whether it has arrived, after travel too.
    const trigger =
      at === null ? null : ({ type: SchedulableTriggerInputTypes.DATE, date: at } as const);
    await promptly(cancelScheduledNotificationAsync(identifier));
    await promptly(scheduleNotificationAsync({ identifier, content, trigger }));
  },
  cancel: (identifier) => promptly(cancelScheduledNotificationAsync(identifier)),
  async correct(identifier, message) {
    const presented = await promptly(getPresentedNotificationsAsync());
    const shown = presented.find(({ request }) => request.identifier === identifier)?.request
      .content;
    if (!shown || (shown.title === message?.title && shown.body === message.body)) return;
    if (!message) return promptly(dismissNotificationAsync(identifier));
    const content = { ...message, interruptionLevel: 'passive' } as const;
    await promptly(scheduleNotificationAsync({ identifier, content, trigger: null }));
  },
  async clear() {
    await promptly(
      Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]),
    );
  },
};
