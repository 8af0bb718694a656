/** One source for each heart metric: devices measure differently, so their figures do not mix. */
import type { Day, HrvReading, NightReading, Past, Sources } from '../day';
import { RULES } from '../rules';
import { compareText } from '../support/collections';
import type { HeartSample } from './samples';

/** Every Apple Watch is this one source. */
export const APPLE_WATCH = 'apple-watch';

export function sourceOf(sample: HeartSample): string {
  return sample.fromWatch ? APPLE_WATCH : sample.source;
}

type SourcesOf = (day: Day) => Sources;

/** Who wrote on each recent morning on which anyone did, newest first. */
function writtenMornings(today: string[], past: Past, sourcesOf: SourcesOf): string[][] {
  const earlier = past.slice(0, RULES.sourceDays).map((day) => sourcesOf(day).all);
  return [today].concat(earlier).filter((all) => all.length > 0);
}

/** Among those that are still writing: Apple Watch, and otherwise the app with the most mornings. */
export function chooseSource(
  samples: readonly HeartSample[],
  past: Past,
  sourcesOf: SourcesOf,
): Sources {
  const all = Array.from(new Set(samples.map(sourceOf))).sort(compareText);
  if (all.includes(APPLE_WATCH)) return { all, chosen: APPLE_WATCH };

  const mornings = writtenMornings(all, past, sourcesOf);
  const writing = new Set(mornings.slice(0, RULES.hrv.sourceGivesWayNights).flat());
  if (writing.has(APPLE_WATCH)) return { all, chosen: APPLE_WATCH };

  const count = (source: string): number => mornings.filter((each) => each.includes(source)).length;
  const [most] = Array.from(writing).sort((a, b) => count(b) - count(a) || compareText(a, b));
  return { all, chosen: most ?? null };
}

/** How many more nights with only another source's HRV it takes for the chosen one to give way. */
export function nightsToGiveWay({ hrvSources: { all, chosen } }: NightReading, past: Past): number {
  const missed = writtenMornings(all, past, (day) => day.hrvSources).findIndex((sources) =>
    sources.some((source) => source === chosen),
  );
  return Math.max(1, RULES.hrv.sourceGivesWayNights - missed);
}

export function otherSources({ all, chosen }: Sources): string[] {
  return all.filter((source) => source !== chosen);
}

export function samplesFrom(samples: readonly HeartSample[], source: string | null): HeartSample[] {
  return samples.filter((sample) => sourceOf(sample) === source);
}

/** One source's HRV of a night, whether or not it was the chosen one then. */
export function hrvFrom(night: NightReading, source: string | null): HrvReading | undefined {
  return night.hrvSources.chosen === source
    ? night
    : night.otherHrv.find((other) => other.source === source);
}

export function restingFrom(night: NightReading, source: string | null): number | undefined {
  return night.restingSources.chosen === source
    ? night.restingHr?.value
    : night.otherRestingHr.find((other) => other.source === source)?.value;
}
