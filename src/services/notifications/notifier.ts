import type { Instant } from '@/engine/support/calendar';
import type { Message } from '@/wording/notification-text';

/** `unavailable` is a platform without notifications. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type NotificationKind = 'morning-verdict' | 'weekly-summary';

/** iOS counts down in whole seconds, and refuses a moment that has passed by the time it is asked. */
const LEAST_NOTICE_MS = 2000;

/** Whether a notification for `at` is still to come, and not as good as delivered. */
export function isAhead(at: Instant, now: Instant): boolean {
  return at > now + LEAST_NOTICE_MS;
}

export interface Notifier {
  permission(): Promise<Permission>;
  /** iOS shows its question only once; after that this returns the earlier answer. */
  requestPermission(): Promise<Permission>;
  /** At that instant, or at once if it is not ahead, in place of a pending one of its kind. */
  schedule(kind: NotificationKind, message: Message, at: Instant): Promise<void>;
  cancel(kind: NotificationKind): Promise<void>;
  /** Silently rewrites one that is on show, or takes it away for null. True if one now shows. */
  correct(kind: NotificationKind, message: Message | null): Promise<boolean>;
  /** Takes back everything scheduled or delivered. */
  clear(): Promise<void>;
}
