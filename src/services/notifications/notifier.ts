import type { Instant } from '@/engine/support/calendar';
import type { Message } from '@/wording/notification-text';

/** `unavailable` is a platform without notifications. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type NotificationKind = 'morning-verdict' | 'weekly-summary';

export interface Notifier {
  permission(): Promise<Permission>;
  /** iOS shows its question only once; after that this returns the earlier answer. */
  requestPermission(): Promise<Permission>;
  /** At that instant, or at once for null, in place of one of its kind that has yet to arrive. */
  schedule(kind: NotificationKind, message: Message, at: Instant | null): Promise<void>;
  cancel(kind: NotificationKind): Promise<void>;
  /** Silently rewrites one that is still on show, or takes it away for null. */
  correct(kind: NotificationKind, message: Message | null): Promise<void>;
  /** Takes back everything scheduled or delivered. */
  clear(): Promise<void>;
}
