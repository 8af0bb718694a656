import { isTimeZone, type TimeZone } from '@/engine/support/time-zones';

/** A slice of a string keeps the whole string alive, so what outlives its row is copied. */
const copyOf = (slice: string): string => Array.from(slice).join('');

/** One string for each source and zone, shared by all the samples that name it. */
export class Names {
  private readonly sources = new Map<string, string>();
  private readonly zones = new Map<string, TimeZone | null>([['', null]]);

  source(name: string): string {
    let source = this.sources.get(name);
    if (source === undefined) {
      source = copyOf(name);
      this.sources.set(source, source);
    }
    return source;
  }

  /** Null for a zone that this device does not know. */
  zone(name: string): TimeZone | null {
    let zone = this.zones.get(name);
    if (zone === undefined) {
      const copy = copyOf(name);
      zone = isTimeZone(copy) ? copy : null;
      this.zones.set(copy, zone);
    }
    return zone;
  }
}
