import type { HeartRateSample } from '@/engine/readings/heart-rate';
import type { Instant, Span } from '@/engine/readings/samples';
import { HOUR } from '@/engine/support/calendar';

interface Hour {
  windows: Span[];
  /** Start, end and value of each sample. Objects would take four times the memory. */
  numbers: number[];
}

const hourOf = (at: Instant): number => Math.floor(at / HOUR);
const holds = ({ start, end }: Span, at: Instant): boolean => start <= at && at <= end;

/** Holds the samples that start in some windows of time, filed by the hour. */
export class HeartRateStore {
  size = 0;
  private readonly hours = new Map<number, Hour>();

  constructor(windows: readonly Span[]) {
    for (const window of windows) {
      for (let hour = hourOf(window.start); hour <= hourOf(window.end); hour++) {
        const known = this.hours.get(hour);
        if (known) known.windows.push(window);
        else this.hours.set(hour, { windows: [window], numbers: [] });
      }
    }
  }

  wants(start: Instant): boolean {
    return this.hours.get(hourOf(start))?.windows.some((window) => holds(window, start)) ?? false;
  }

  /** Takes a sample that it wants. */
  add({ start, end, value }: HeartRateSample): void {
    this.hours.get(hourOf(start))?.numbers.push(start, end, value);
    this.size++;
  }

  startingIn(window: Span): HeartRateSample[] {
    const samples: HeartRateSample[] = [];
    for (let hour = hourOf(window.start); hour <= hourOf(window.end); hour++) {
      const numbers = this.hours.get(hour)?.numbers ?? [];
      for (let at = 0; at < numbers.length; at += 3) {
        const [start = NaN, end = NaN, value = NaN] = numbers.slice(at, at + 3);
        if (holds(window, start)) samples.push({ start, end, value });
      }
    }
    return samples;
  }
}
