/**
 * Lays one read of Health over what was stored. Health is right about everything that it shares,
 * deletions included. What it does not share stays as stored: a type that has gone silent, and the
 * time before its earliest sample of any type.
 */
import type { Day, NightReading, Past, RecordedWorkout, WorkoutDay } from '../day';
import { RULES } from '../rules';
import { DAY, type DayNumber, type Instant } from '../support/calendar';
import { present } from '../support/collections';
import { instantAt, localDay, zoneAt, type TimeZone } from '../support/time-zones';
import type { SampleIndex } from './sample-index';
import { SAMPLE_TYPES, type FirstSamples, type SampleType } from './samples';
import { chooseSource, fromChosen } from './sources';
import { latestStart, overnightHrv, restingHrOf, samplesIn, smallHours } from './vitals';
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

function nightReading(
  samples: SampleIndex,
  stored: Day,
  past: Past,
  zone: TimeZone,
  keeps: Keeps,
): NightReading {
  const { date } = stored;
  const readNight = samples.nights.get(date);
  const night = keeps('sleep', stored.window) ? stored : readNight;
  const spans = night?.window?.spans ?? smallHours(date, zone);

  let { hrvSources, hrvFromSleepSource, lastWatchHrv, restingHr, restingSources } = stored;
  let hrv = stored.hrv ?? stored.leftOutHrv;
  if (!keeps('hrv', hrv)) {
    const nightEnd = spans[spans.length - 1]?.end ?? 0;
    const overnight = samplesIn(samples.hrv, spans);
    lastWatchHrv = latestStart(samples.watchHrv, nightEnd) ?? past[0]?.lastWatchHrv ?? null;
    // By day too: other apps write a different measure as SDNN, so any recent watch shuts them out.
    const watchWrote = lastWatchHrv !== null && nightEnd - lastWatchHrv <= RULES.sourceDays * DAY;
    hrvSources = chooseSource(overnight, past, (day) => day.hrvSources, watchWrote);
    const counted = fromChosen(overnight, hrvSources);
    hrv = overnightHrv(counted);
    hrvFromSleepSource = counted.some(
      ({ source }) => readNight?.sleep && source === readNight.source,
    );
  }
  if (!keeps('restingHr', restingHr)) {
    const rates = samples.restingHr.get(date) ?? [];
    restingSources = chooseSource(rates, past, (day) => day.restingSources);
    const chosen = fromChosen(rates, restingSources);
    restingHr = chosen.length > 0 ? restingHrOf(chosen, instantAt(date, 0, zone)) : null;
  }
  return {
    sleep: night?.sleep ?? null,
    window: night?.window ?? null,
    hrv,
    leftOutHrv: null,
    hrvSources,
    hrvFromSleepSource,
    lastWatchHrv,
    restingHr,
    restingSources,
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
