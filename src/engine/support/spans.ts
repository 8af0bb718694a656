import { MINUTE, type Instant, type Span } from './calendar';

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

/** What is left of a span once the cuts, in order of start, are taken out. */
export function withoutSpans<T extends Span>(span: T, cuts: readonly Span[]): T[] {
  const left: T[] = [];
  let start = span.start;
  for (const cut of cuts) {
    if (cut.start >= span.end) break;
    if (cut.start > start) left.push({ ...span, start, end: cut.start });
    start = Math.max(start, cut.end);
  }
  if (start < span.end) left.push(start === span.start ? span : { ...span, start });
  return left;
}

/** How many of the spans, in order of start, start at or before `at`. */
export function countUpTo(spans: readonly Span[], at: Instant): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((spans[middle]?.start ?? at) <= at) low = middle + 1;
    else high = middle;
  }
  return low;
}
