/** A workout's heart rate, by one rule for the phone and for exports. */
import { RULES } from '../rules';
import { DAY, MINUTE, type Instant, type Span } from '../support/calendar';
import { distinctBy, sortedBy } from '../support/collections';
import { within } from '../support/stats';

const { validBpm, sampleCoversMin, leastCoverage } = RULES.workoutHeartRate;
const SAMPLE_COVERS = sampleCoversMin * MINUTE;

/** Beats a minute, at one instant or averaged over a span. */
export interface HeartRateSample extends Span {
  value: number;
}

export interface PauseEvent {
  at: Instant;
  /** False for resuming. */
  paused: boolean;
}

/**
 * A workout's samples are those that start in this span. It opens early, since a sample from just
 * before the workout reaches into it, and closes after a day, for a watch that was left running.
 */
export function heartRateWindow({ start, end }: Span): Span {
  return { start: start - SAMPLE_COVERS, end: Math.min(end, start + DAY) };
}

/** In order. A pause and a resumption at one instant cancel out, whichever came first. */
function netEvents(events: readonly PauseEvent[]): PauseEvent[] {
  return distinctBy(events, (a, b) => a.at - b.at || Number(a.paused) - Number(b.paused)).filter(
    ({ at }, index, all) => all[index - 1]?.at !== at && all[index + 1]?.at !== at,
  );
}

/** The workout less its pauses, in order. A pause that is never resumed runs to its end. */
export function movingSpans({ start, end }: Span, events: readonly PauseEvent[]): Span[] {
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

/**
 * What each plausible sample could speak for, with the later and then the shorter ones last.
 * Different values for the very same time, as from two devices, become their mean.
 */
function claimsOf(samples: readonly HeartRateSample[]): HeartRateSample[] {
  const all = distinctBy(
    samples
      .filter(({ value }) => within(value, validBpm))
      .map(({ start, end, value }) => ({
        start,
        end: Math.max(end, start + SAMPLE_COVERS),
        value,
      })),
    (a, b) => a.start - b.start || b.end - a.end || a.value - b.value,
  );
  const claims: HeartRateSample[] = [];
  let tied = 0;
  for (const claim of all) {
    const last = claims[claims.length - 1];
    if (last?.start === claim.start && last.end === claim.end) {
      last.value += (claim.value - last.value) / ++tied;
    } else {
      claims.push(claim);
      tied = 1;
    }
  }
  return claims;
}

/** One rate at a time, in order. The latest claim holds, and a longer one takes over after it. */
function timelineOf(claims: readonly HeartRateSample[]): HeartRateSample[] {
  const timeline: HeartRateSample[] = [];
  const open: HeartRateSample[] = [];
  claims.forEach((claim, index) => {
    open.push(claim);
    const next = claims[index + 1]?.start ?? Infinity;
    let at = claim.start;
    for (let top = open.pop(); top; top = open.pop()) {
      const end = Math.min(top.end, next);
      if (end > at) timeline.push({ start: at, end, value: top.value });
      at = Math.max(at, end);
      if (top.end > next) {
        open.push(top);
        break;
      }
    }
  });
  return timeline;
}

/**
 * The time-weighted average over the moving spans, which must not overlap, or null if the samples
 * cover too little of them. A sample speaks for its own span, or for a few minutes if that is longer.
 */
export function averageHeartRate(
  moving: readonly Span[],
  unsorted: readonly HeartRateSample[],
): number | null {
  const timeline = timelineOf(claimsOf(unsorted));
  let [total, covered, beats, index] = [0, 0, 0, 0];
  for (const span of sortedBy(moving, (a, b) => a.start - b.start)) {
    total += span.end - span.start;
    for (let part = timeline[index]; part && part.start < span.end; part = timeline[++index]) {
      const time = Math.max(0, Math.min(part.end, span.end) - Math.max(part.start, span.start));
      covered += time;
      beats += time * part.value;
      if (part.end > span.end) break;
    }
  }
  return covered > 0 && covered >= total * leastCoverage ? beats / covered : null;
}
