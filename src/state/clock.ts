import type { Instant } from '@/engine/readings/samples';
import type { Zone } from '@/engine/support/time-zones';

export const deviceNow = (): Instant => Date.now();

export const deviceZone = (): Zone => new Intl.DateTimeFormat().resolvedOptions().timeZone;
