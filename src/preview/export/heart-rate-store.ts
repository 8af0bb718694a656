import type { HeartRateSample } from '@/engine/readings/heart-rate';
import { HOUR, type Instant, type Span } from '@/engine/support/calendar';
import { clamp } from '@/engine/support/stats';

/**
 * Ten years of runs are two million samples, so each is held as three whole numbers: how far into
 * its hour it starts, its length, and its value to the four decimals that Health writes at most.
 */
const FIELDS = 3;
const VALUE_SCALE = 10_000;
const PAGE_LENGTH = 128 * FIELDS;
const LARGEST = 2 ** 32 - 1;

interface Hour {
  windows: Span[];
  pages: Uint32Array[];
  /** How much of the last page is in use. */
  filled: number;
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
        else this.hours.set(hour, { windows: [window], pages: [], filled: 0 });
      }
    }
  }

  wants(start: Instant): boolean {
    return this.hours.get(hourOf(start))?.windows.some((window) => holds(window, start)) ?? false;
  }

  /** Takes a sample that it wants. */
  add({ start, end, value }: HeartRateSample): void {
    const hour = this.hours.get(hourOf(start));
    if (!hour) return;
    let page = hour.pages[hour.pages.length - 1];
    if (!page || hour.filled === PAGE_LENGTH) {
      hour.pages.push((page = new Uint32Array(PAGE_LENGTH)));
      hour.filled = 0;
    }
    page[hour.filled++] = start - hourOf(start) * HOUR;
    page[hour.filled++] = Math.min(end - start, LARGEST);
    page[hour.filled++] = clamp(Math.round(value * VALUE_SCALE), 0, LARGEST);
    this.size++;
  }

  startingIn(window: Span): HeartRateSample[] {
    const samples: HeartRateSample[] = [];
    for (let hour = hourOf(window.start); hour <= hourOf(window.end); hour++) {
      const { pages = [], filled = 0 } = this.hours.get(hour) ?? {};
      pages.forEach((page, index) => {
        const length = index === pages.length - 1 ? filled : PAGE_LENGTH;
        for (let at = 0; at < length; at += FIELDS) {
          const start = hour * HOUR + (page[at] ?? 0);
          const [end, value] = [start + (page[at + 1] ?? 0), (page[at + 2] ?? 0) / VALUE_SCALE];
          if (holds(window, start)) samples.push({ start, end, value });
        }
      });
    }
    return samples;
  }
}
