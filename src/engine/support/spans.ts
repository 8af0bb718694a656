import { MINUTE } from './calendar';
import type { Span } from '../readings/samples';

export function minutesOf(span: Span): number {
  return (span.end - span.start) / MINUTE;
}

export function overlapMinutes(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start)) / MINUTE;
}

/** Merges spans, given in order of start, that overlap or lie at most `gapMin` apart. */
export function joinSpans(spans: readonly Span[], gapMin: number): Span[] {
  const joined: Span[] = [];
  let open: Span | undefined;
  for (const { start, end } of spans) {
    if (!open || start - open.end > gapMin * MINUTE) joined.push((open = { start, end }));
    else if (end > open.end) open.end = end;
  }
  return joined;
}

/** Of spans in order of start. Overlapping minutes count once. */
export function coveredMinutes(spans: readonly Span[]): number {
  let covered = 0;
  let reached = -Infinity;
  for (const { start, end } of spans) {
    if (end <= reached) continue;
    covered += end - (start > reached ? start : reached);
    reached = end;
  }
  return covered / MINUTE;
}
