import type { Instant } from '@/engine/samples';
import type { Zone } from '@/engine/zones';

export const deviceNow = (): Instant => Date.now();

export const deviceZone = (): Zone => new Intl.DateTimeFormat().resolvedOptions().timeZone;
