/** One source for each heart metric: devices measure differently, so their figures do not mix. */
import type { Day, Past, Sources } from '../day';
import { RULES } from '../rules';
import { compareText } from '../support/collections';
import type { HeartSample } from './samples';

/** Every Apple Watch is this one source. */
export const APPLE_WATCH = 'apple-watch';

export function sourceOf(sample: HeartSample): string {
  return sample.fromWatch ? APPLE_WATCH : sample.source;
}

/** Apple Watch if it has written lately, and otherwise the app with the most mornings. */
export function chooseSource(
  samples: readonly HeartSample[],
  past: Past,
  sourcesOf: (day: Day) => Sources,
  watchWrote = false,
): Sources {
  const all = Array.from(new Set(samples.map(sourceOf))).sort(compareText);
  if (watchWrote || all.includes(APPLE_WATCH)) return { all, chosen: APPLE_WATCH };

  const mornings = new Map(all.map((source) => [source, 1]));
  for (const day of past.slice(0, RULES.sourceDays)) {
    for (const source of sourcesOf(day).all) {
      if (source === APPLE_WATCH) return { all, chosen: APPLE_WATCH };
      mornings.set(source, (mornings.get(source) ?? 0) + 1);
    }
  }
  const [most] = Array.from(mornings).sort(([a, m], [b, n]) => n - m || compareText(a, b));
  return { all, chosen: most?.[0] ?? null };
}

export function fromChosen(samples: readonly HeartSample[], { chosen }: Sources): HeartSample[] {
  return samples.filter((sample) => sourceOf(sample) === chosen);
}
