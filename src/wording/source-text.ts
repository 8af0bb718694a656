import { APPLE_WATCH } from '@/engine/readings/sources';

/** Until a device has written anything, advice supposes an Apple Watch. */
export function isWatch(source: string | null): boolean {
  return source === null || source === APPLE_WATCH;
}

export function sourceName(source: string | null): string {
  return isWatch(source) ? 'Apple Watch' : source || 'an unnamed app';
}
