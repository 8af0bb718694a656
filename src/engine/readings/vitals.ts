/** From heart samples to one overnight HRV, resting rate and VO2 max a date. */
import { DAY, type DayNumber } from '../support/calendar';
import { compareText, distinctBy } from '../support/collections';
import type { Hrv, Measurement, RestingHr } from '../day';
import { RULES } from '../rules';
import type { HeartSample, Instant, QuantitySample, Span } from './samples';
import { sum, within } from '../support/stats';
import { instantAt, type TimeZone } from '../support/time-zones';

const inOrder = (a: QuantitySample & { fromWatch?: boolean }, b: typeof a): number =>
  a.start - b.start ||
  a.end - b.end ||
  a.value - b.value ||
  compareText(a.source, b.source) ||
  Number(a.fromWatch ?? 0) - Number(b.fromWatch ?? 0);

/** The measured, plausible, distinct samples in order of start. */
export function usable<T extends QuantitySample>(all: T[], valid: readonly [number, number]): T[] {
  const measured = all.filter((s) => !s.typedIn && s.end >= s.start && within(s.value, valid));
  return distinctBy(measured, inOrder);
}

/** How many of the samples, in order of start, start at or before `at`. */
function countUpTo(samples: readonly Span[], at: Instant): number {
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((samples[middle]?.start ?? at) <= at) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function latestStart(samples: readonly Span[], upTo: Instant): Instant | null {
  return samples[countUpTo(samples, upTo) - 1]?.start ?? null;
}

/** The window for a night with no record of sleep or time in bed. */
export function smallHours(day: DayNumber, zone: TimeZone): Span[] {
  const [from, to] = RULES.hrv.fallbackHours;
  return [{ start: instantAt(day, from, zone), end: instantAt(day, to, zone) }];
}

/** Other apps write a different measure as SDNN, so a recent Apple Watch shuts them out. */
export function watchOnly(lastWatchHrv: Instant | null, nightEnd: Instant): boolean {
  return lastWatchHrv !== null && nightEnd - lastWatchHrv <= RULES.hrv.watchOnlyDays * DAY;
}

export function overnightHrv(samples: readonly HeartSample[], window: Span[]): Hrv | null {
  const taken = window.flatMap(({ start, end }) =>
    samples.slice(countUpTo(samples, start - 1), countUpTo(samples, end)),
  );
  if (!taken[0]) return null;
  const ms = sum(taken.map((sample) => sample.value)) / taken.length;
  return { start: taken[0].start, ms, samples: taken.length };
}

/** The date whose morning a resting rate can inform: it ended in the 24 hours up to that noon. */
export function morningAfter(end: Instant, endDay: DayNumber, zone: TimeZone): DayNumber {
  return end > instantAt(endDay, RULES.restingHr.cutoffHour, zone) ? endDay + 1 : endDay;
}

function latestOf(samples: QuantitySample[]): QuantitySample {
  return samples.reduce((best, s) => ((s.end - best.end || s.value - best.value) > 0 ? s : best));
}

export function restingHrOf(samples: QuantitySample[], midnight: Instant): RestingHr {
  const { start, end, value } = latestOf(samples);
  return { start, value, fromYesterday: start + end < 2 * midnight };
}

export function vo2MaxOf(samples: QuantitySample[]): Measurement {
  const { start, value } = latestOf(samples);
  return { start, value };
}
