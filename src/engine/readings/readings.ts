/**
 * Lays one read of Health over what was stored. Health is right about everything that it shares,
 * deletions included. What it does not share stays as stored: a type that has gone silent, and the
 * time before its earliest sample of any type.
 */
import type { Day, NightReading, Past, RecordedWorkout, WorkoutDay } from '../day';
import { RULES } from '../rules';
import { DAY, type DayNumber, type Instant, type Span } from '../support/calendar';
import { present } from '../support/collections';
import { instantAt, localDay, zoneAt, type TimeZone } from '../support/time-zones';
import { measuredHrv } from './left-out';
import type { SampleIndex } from './sample-index';
import { SAMPLE_TYPES, type FirstSamples, type SampleType } from './samples';
import { chooseSource, otherSources, samplesFrom, sourceOf } from './sources';
import { latestIn, latestOf, overnightHrv, restingHrOf, samplesIn, smallHours } from './vitals';
import { workoutDay } from './workout-day';

export type Readings = NightReading & WorkoutDay<RecordedWorkout>;

export interface Read {
  samples: SampleIndex;
  firstSamples: FirstSamples;
  today: DayNumber;
  /** The last day on which Health shared workouts; null if it never has. */
  workoutsSharedOn: DayNumber | null;
}

/** From when Health shares anything; Infinity if it shares nothing. */
export function sharedFrom(firstSamples: FirstSamples): Instant {
  return Math.min(...SAMPLE_TYPES.map((type) => firstSamples[type]).filter(present));
}

export type Keeps = (type: SampleType, stored: { start: Instant } | null) => boolean;

type RestingPart = Pick<NightReading, 'restingHr' | 'restingSources' | 'otherRestingHr'>;
type HrvPart = Omit<NightReading, keyof RestingPart | 'sleep' | 'window'>;

function readHrv(samples: SampleIndex, date: DayNumber, window: Span[], past: Past): HrvPart {
  const overnight = samplesIn(samples.hrv, window);
  const hrvSources = chooseSource(overnight, past, (day) => day.hrvSources);
  const counted = samplesFrom(overnight, hrvSources.chosen);
  const night = samples.nights.get(date);
  const end = window[window.length - 1]?.end ?? 0;
  const recent = latestIn(samples.hrv, { start: end - DAY, end });
  return {
    hrv: overnightHrv(counted),
    leftOutHrv: null,
    hrvSources,
    otherHrv: otherSources(hrvSources).map((source) => ({
      source,
      hrv: overnightHrv(samplesFrom(overnight, source)),
      leftOutHrv: null,
    })),
    hrvFromSleepSource: counted.some(({ source }) => night?.sleep && source === night.source),
    recentHrvSource: recent && sourceOf(recent),
  };
}

function readResting(
  samples: SampleIndex,
  date: DayNumber,
  zone: TimeZone,
  past: Past,
): RestingPart {
  const rates = samples.restingHr.get(date) ?? [];
  const restingSources = chooseSource(rates, past, (day) => day.restingSources);
  const counted = samplesFrom(rates, restingSources.chosen);
  return {
    restingHr: counted.length > 0 ? restingHrOf(counted, instantAt(date, 0, zone)) : null,
    restingSources,
    otherRestingHr: otherSources(restingSources).map((source) => {
      const { start, value } = latestOf(samplesFrom(rates, source));
      return { source, start, value };
    }),
  };
}

function nightReading(
  samples: SampleIndex,
  stored: Day,
  past: Past,
  zone: TimeZone,
  keeps: Keeps,
): NightReading {
  const { date } = stored;
  const night = keeps('sleep', stored.window) ? stored : samples.nights.get(date);
  const overnight = keeps('hrv', measuredHrv(stored) ?? measuredHrv(stored.otherHrv[0]))
    ? stored
    : readHrv(samples, date, night?.window?.spans ?? smallHours(date, zone), past);
  const resting = keeps('restingHr', stored.restingHr ?? stored.otherRestingHr[0] ?? null)
    ? stored
    : readResting(samples, date, zone, past);
  return {
    sleep: night?.sleep ?? null,
    window: night?.window ?? null,
    hrv: overnight.hrv,
    leftOutHrv: overnight.leftOutHrv,
    hrvSources: overnight.hrvSources,
    otherHrv: overnight.otherHrv,
    // Sleep that Health no longer shares has no source to compare.
    hrvFromSleepSource: (night === stored ? stored : overnight).hrvFromSleepSource,
    recentHrvSource: overnight.recentHrvSource,
    restingHr: resting.restingHr,
    restingSources: resting.restingSources,
    otherRestingHr: resting.otherRestingHr,
  };
}

/** The function gives null for a day that this read says nothing about. */
export function layOver(read: Read): (stored: Day, past: Past) => Readings | null {
  const { samples, firstSamples } = read;
  const { zones, firstDay } = samples;
  const from = sharedFrom(firstSamples);
  const firstShared = from === Infinity ? from : localDay(from, zoneAt(from, zones));
  const keeps: Keeps = (type, stored) =>
    stored !== null && (firstSamples[type] === null || stored.start < from);

  return (stored, past) => {
    const { date } = stored;
    const known = stored.known || past[0]?.known || date >= (firstDay ?? Infinity);
    if (!known || date < firstShared) return null;
    const zone = zoneAt(instantAt(date, RULES.sleep.morningHour, zoneAt(date * DAY, zones)), zones);
    return Object.assign(
      nightReading(samples, stored, past, zone, keeps),
      workoutDay(read, stored, past, keeps),
    );
  };
}
