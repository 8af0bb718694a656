/** A scenario as a source of health samples. The sample runner trains on after the anchor day. */
import { firstSamplesOf, type FirstSamples, type Samples } from '@/engine/readings/samples';
import { DAY, daysFrom, type DayNumber, type Instant } from '@/engine/support/calendar';
import { present } from '@/engine/support/collections';
import { localDay, type TimeZone } from '@/engine/support/time-zones';
import { fixedSource } from '@/health/fixed-source';
import type { HealthSource } from '@/health/source';
import type { SampleDay, SampleRunner } from './runner';
import { sampleLists } from './sample-lists';
import { SCENARIOS, type Scenario } from './scenarios';

const FIRST_OFFSET = -420;

const READINGS: ((day: SampleDay) => unknown)[] = [
  (day) => day.sleepMin,
  (day) => day.hrvMs,
  (day) => day.restingBpm,
  (day) => day.workout?.averageHr,
];

export function sampleSource(
  scenario: Scenario,
  anchor: DayNumber,
  clock: { now(): Instant; zone(): TimeZone },
): HealthSource {
  const runner: SampleRunner = SCENARIOS[scenario];

  function listsOn(dates: DayNumber[]): Samples {
    const [now, zone] = [clock.now(), clock.zone()];
    const today = localDay(now, zone);
    // Today's training has not happened yet, unless the scenario is about it.
    const soFar: SampleRunner = (offset) => {
      const day = runner(offset);
      return day && offset > 0 && offset === today - anchor ? { ...day, workout: null } : day;
    };
    return sampleLists(
      soFar,
      anchor,
      dates.filter((date) => date >= anchor + FIRST_OFFSET && date <= today),
      zone,
      now,
    );
  }

  function findFirstSamples(): FirstSamples {
    const firstDates = READINGS.map((readingOf) =>
      daysFrom(anchor + FIRST_OFFSET, anchor).find((date) => {
        const day = runner(date - anchor);
        return day && readingOf(day);
      }),
    );
    return firstSamplesOf(listsOn(firstDates.filter(present)));
  }

  let firstSamples: FirstSamples | undefined;
  const source = fixedSource(
    ({ start, end }) => listsOn(daysFrom(Math.floor(start / DAY), Math.ceil(end / DAY))),
    () => (firstSamples ??= findFirstSamples()),
  );
  return scenario === 'slow' ? { ...source, read: () => new Promise(() => {}) } : source;
}
