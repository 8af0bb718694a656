/** A workout's heart rate, by one rule for the phone and for exports. */
import { RULES } from '../rules';
import { MINUTE, type Instant, type Span } from '../support/calendar';
import { sortedBy } from '../support/collections';

/** Beats a minute, at one instant or averaged over a span. */
export interface HeartRateSample extends Span {
  value: number;
}

export interface PauseEvent {
  at: Instant;
  /** False for resuming. */
  paused: boolean;
}

/** The workout less its pauses. A pause that is never resumed runs to its end. */
export function movingSpans({ start, end }: Span, events: readonly PauseEvent[]): Span[] {
  const spans: Span[] = [];
  let from: Instant | null = start;
  for (const { at, paused } of sortedBy(events, (a, b) => a.at - b.at)) {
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
 * The time-weighted average over the moving time, or null if the samples cover too little of it.
 * A sample speaks for its own span, or for a few minutes, and gives way to the next one.
 */
export function averageHeartRate(
  moving: readonly Span[],
  unsorted: readonly HeartRateSample[],
): number | null {
  const { validBpm, sampleCoversMin, leastCoverage } = RULES.workoutHeartRate;
  const samples = sortedBy(
    unsorted.filter(({ value }) => value >= validBpm[0] && value <= validBpm[1]),
    (a, b) => a.start - b.start || a.end - b.end || a.value - b.value,
  );
  let [total, covered, beats] = [0, 0, 0];
  for (const span of moving) {
    total += span.end - span.start;
    samples.forEach(({ start, end, value }, index) => {
      const reach = Math.max(end, start + sampleCoversMin * MINUTE);
      const until = Math.min(reach, samples[index + 1]?.start ?? reach, span.end);
      const time = Math.max(0, until - Math.max(start, span.start));
      covered += time;
      beats += time * value;
    });
  }
  return covered > 0 && covered >= total * leastCoverage ? beats / covered : null;
}
