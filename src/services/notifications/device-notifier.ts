import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { DAY } from '@/engine/support/calendar';
import type { Notifier } from './notifier';

const MORNING = 'morning-verdict';
const WEEKLY = 'weekly-summary';

// With the app open, the verdict is on screen already, so only the weekly summary gets a banner.
setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: request.identifier === WEEKLY,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const deviceNotifier: Notifier = {
  permission: async () => (await getPermissionsAsync()).status,
  requestPermission: async () => (await requestPermissionsAsync()).status,
  async sendMorning(content) {
    await scheduleNotificationAsync({ identifier: MORNING, content, trigger: null });
  },
  async scheduleWeekly(content, day, hour) {
    const date = new Date(day * DAY);
    await scheduleNotificationAsync({
      identifier: WEEKLY,
      content,
      // A calendar trigger follows the local clock through travel; a date trigger is a countdown.
      trigger: {
        type: SchedulableTriggerInputTypes.CALENDAR,
        repeats: false,
        year: date.getUTCFullYear(),
        month: date.getUTCMonth() + 1,
        day: date.getUTCDate(),
        hour,
        minute: 0,
      },
    });
  },
  cancelWeekly: () => cancelScheduledNotificationAsync(WEEKLY),
  async clear() {
    await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
  },
};
