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
import { isAhead, type Notifier } from './notifier';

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
    await promptly(cancelScheduledNotificationAsync(identifier));
    // An instant and not a local time, so that the app knows whether it has arrived, after travel too.
    const trigger = isAhead(at, Date.now())
      ? ({ type: SchedulableTriggerInputTypes.DATE, date: at } as const)
      : null;
    await promptly(scheduleNotificationAsync({ identifier, content, trigger }));
  },
  cancel: (identifier) => promptly(cancelScheduledNotificationAsync(identifier)),
  async correct(identifier, message) {
    const presented = await promptly(getPresentedNotificationsAsync());
    const shown = presented.find(({ request }) => request.identifier === identifier)?.request
      .content;
    if (!shown) return false;
    if (!message) await promptly(dismissNotificationAsync(identifier));
    else if (shown.title !== message.title || shown.body !== message.body) {
      const content = { ...message, sound: false, interruptionLevel: 'passive' } as const;
      await promptly(scheduleNotificationAsync({ identifier, content, trigger: null }));
    }
    return message !== null;
  },
  async clear() {
    await promptly(
      Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]),
    );
  },
};
