/** A workout's heart rate, by one rule for the phone and for exports. */
import type { RecordedWorkout } from '../day';
import { RULES } from '../rules';
import { DAY, MINUTE, type Instant, type Span } from '../support/calendar';
import { distinctBy } from '../support/collections';
import { countUpTo, coveredMinutes, minutesOf, overlapMinutes } from '../support/spans';
import { exact, sum, within } from '../support/stats';
import type { Activity } from './samples';

const { validBpm, bucketMin, leastCoverage } = RULES.workoutHeartRate;

/** A longer workout gets wider buckets, so a watch left running for days costs no more. */
const MOST_BUCKETS = 120;
const MOST_DAYS = 7;

/** Beats a minute, at one instant or averaged over a span. */
export interface HeartRateSample extends Span {
  value: number;
}

export interface PauseEvent {
  at: Instant;
  /** False for resuming. */
  paused: boolean;
}

/** How a workout's heart rate is averaged: over its moving `spans`, in buckets from `anchor`. */
export interface Bucketing {
  spans: Span[];
  anchor: Instant;
  bucketMin: number;
}

export type HeartRates = Pick<RecordedWorkout, 'averageHr' | 'hardestHr'>;

export const NO_HEART_RATES: HeartRates = { averageHr: null, hardestHr: null };

/** A bucket's average, and the moving time that it speaks for. */
interface TimedRate {
  bpm: number;
  minutes: number;
}

/** In order. A pause and a resumption at one instant cancel out, whichever came first. */
function netEvents(events: readonly PauseEvent[]): PauseEvent[] {
  return distinctBy(events, (a, b) => a.at - b.at || Number(a.paused) - Number(b.paused)).filter(
    ({ at }, index, all) => all[index - 1]?.at !== at && all[index + 1]?.at !== at,
  );
}

/** The workout less its pauses, in order. A pause that is never resumed runs to its end. */
function movingSpans({ start, end }: Span, events: readonly PauseEvent[]): Span[] {
  const spans: Span[] = [];
  let from: Instant | null = start;
  for (const { at, paused } of netEvents(events)) {
    if (!paused) from ??= Math.max(at, start);
    else if (from !== null) {
      spans.push({ start: from, end: Math.min(at, end) });
      from = null;
    }
  }
  if (from !== null) spans.push({ start: from, end });
  return spans.filter((span) => span.end > span.start);
}

export function bucketingOf({ start, end }: Span, events: readonly PauseEvent[]): Bucketing {
  const read = { start, end: Math.min(end, start + MOST_DAYS * DAY) };
  return {
    spans: movingSpans(read, events),
    anchor: start,
    bucketMin: Math.max(bucketMin, Math.ceil(minutesOf(read) / MOST_BUCKETS)),
  };
}

export function movingMinutesIn(span: Span, { spans }: Bucketing): number {
  const near = spans.slice(
    Math.max(0, countUpTo(spans, span.start) - 1),
    countUpTo(spans, span.end),
  );
  return sum(near.map((moving) => overlapMinutes(moving, span)));
}

function ratesFrom(
  from: Instant,
  buckets: readonly HeartRateSample[],
  bucketing: Bucketing,
): TimedRate[] {
  return buckets
    .filter(({ value }) => within(value, validBpm))
    .map(({ start, end, value }) => ({
      bpm: value,
      minutes: movingMinutesIn({ start: Math.max(start, from), end }, bucketing),
    }));
}

/** The highest rate that enough minutes reach, in one stretch or several, after the run's opening. */
function hardestRate(buckets: readonly HeartRateSample[], bucketing: Bucketing): number | null {
  const { afterMin, minutes: needed } = RULES.effort.repeats;
  const rates = ratesFrom(bucketing.anchor + afterMin * MINUTE, buckets, bucketing);
  let reached = 0;
  for (const { bpm, minutes } of rates.sort((a, b) => b.bpm - a.bpm)) {
    reached += minutes;
    if (exact(reached) >= needed) return exact(bpm);
  }
  return null;
}

/** From the average of each bucket that has one. They must cover enough of the moving time. */
export function heartRatesOf(
  activity: Activity,
  buckets: readonly HeartRateSample[],
  bucketing: Bucketing,
): HeartRates {
  const rates = ratesFrom(bucketing.anchor, buckets, bucketing);
  const covered = sum(rates.map(({ minutes }) => minutes));
  if (covered === 0 || exact(covered / coveredMinutes(bucketing.spans)) < leastCoverage)
    return NO_HEART_RATES;
  return {
    averageHr: exact(sum(rates.map(({ bpm, minutes }) => bpm * minutes)) / covered),
    hardestHr: activity === 'run' ? hardestRate(buckets, bucketing) : null,
  };
}
