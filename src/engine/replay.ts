import type { DayNumber } from './support/calendar';
import { hasVerdict, type Day, type History } from './day';
import { rebuildDays, withDays } from './history';
import { indexSamples } from './readings/readings';
import type { Samples } from './readings/samples';
import type { TimeZone } from './support/time-zones';

/** Every day from the start of known history to `through`, as the app would have judged it. */
export function replayHistory(
  samples: Samples,
  options: { zone: TimeZone; through: DayNumber },
): History {
  const read = indexSamples(samples, [{ from: 0, zone: options.zone }]);
  const none: History = new Map();
  if (read.firstDay === null) return none;
  const [first, last] = [read.firstDay, options.through];
  const { birthYear } = samples;
  return withDays(none, rebuildDays(none, read, { first, last, knownFrom: first, birthYear }));
}

/** The latest day with a verdict; failing that, with a night; failing that, the last one. */
export function latestMorning(history: History): Day | null {
  const days = Array.from(history.values()).sort((a, b) => b.date - a.date);
  const judged = days.find((day) => hasVerdict(day.verdict.tier));
  return judged ?? days.find((day) => day.hrv ?? day.sleep) ?? days[0] ?? null;
}
