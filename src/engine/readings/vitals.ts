/** From heart samples to one overnight HRV, resting rate and VO2 max a date. */
import type { DayNumber, Instant, Span } from '../support/calendar';
import { compareText, distinctBy } from '../support/collections';
import type { Hrv, Measurement, RestingHr } from '../day';
import { RULES } from '../rules';
import type { HeartSample, QuantitySample } from './samples';
import { countUpTo } from '../support/spans';
import { median, sum, within } from '../support/stats';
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

export function latestIn(
  samples: readonly HeartSample[],
  { start, end }: Span,
): HeartSample | null {
  const latest = samples[countUpTo(samples, end) - 1];
  return latest && latest.start >= start ? latest : null;
}

/** The window for a night with no record of sleep or time in bed. */
export function smallHours(day: DayNumber, zone: TimeZone): Span[] {
  const [from, to] = RULES.hrv.fallbackHours;
  return [{ start: instantAt(day, from, zone), end: instantAt(day, to, zone) }];
}

export function samplesIn(samples: readonly HeartSample[], window: Span[]): HeartSample[] {
  return window.flatMap(({ start, end }) =>
    samples.slice(countUpTo(samples, start - 1), countUpTo(samples, end)),
  );
}

/** The mean of one night's samples, less any wild one: a loose strap reads several times too high. */
export function overnightHrv(samples: readonly HeartSample[]): Hrv | null {
  if (!samples[0]) return null;
  const { needsSamples, timesMedian } = RULES.hrv.wild;
  const middle = samples.length < needsSamples ? null : median(samples.map(({ value }) => value));
  const limit = (middle ?? Infinity) * timesMedian;
  const taken = samples.map(({ start, value }) => ({ at: start, ms: value, wild: value > limit }));
  const kept = taken.filter(({ wild }) => !wild).map(({ ms }) => ms);
  return { start: samples[0].start, ms: sum(kept) / kept.length, samples: kept.length, taken };
}

/** The date whose morning a resting rate can inform: it ended in the 24 hours up to that noon. */
export function morningAfter(end: Instant, endDay: DayNumber, zone: TimeZone): DayNumber {
  return end > instantAt(endDay, RULES.restingHr.cutoffHour, zone) ? endDay + 1 : endDay;
}

export function latestOf(samples: QuantitySample[]): QuantitySample {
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
