import type { Instant } from '@/engine/support/calendar';
import type { TimeZone } from '@/engine/support/time-zones';

export const deviceNow = (): Instant => Date.now();

export const deviceZone = (): TimeZone => new Intl.DateTimeFormat().resolvedOptions().timeZone;
