import type { DayNumber } from '@/engine/support/calendar';
import type { Message } from '@/wording/notification-text';

/** `unavailable` is the preview, which has no notifications. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Notifier {
  permission(): Promise<Permission>;
  /** iOS shows its question only once; after that this returns the earlier answer. */
  requestPermission(): Promise<Permission>;
  sendMorning(message: Message): Promise<void>;
  /** For that local date and hour, in place of any earlier one. */
  scheduleWeekly(message: Message, day: DayNumber, hour: number): Promise<void>;
  cancelWeekly(): Promise<void>;
  /** Takes back everything scheduled or delivered. */
  clear(): Promise<void>;
}
