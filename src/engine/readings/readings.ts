/** Turns one read of samples into each day's readings, on top of what was stored before. */
import { DAY, type DayNumber } from '../support/calendar';
import { groupBy } from '../support/collections';
import type { Day, Past, Readings } from '../day';
import { RULES } from '../rules';
import type { Instant, Samples, Span } from './samples';
import { nightsByDay } from './sleep';
import {
  latestStart,
  morningAfter,
  overnightHrv,
  restingHrOf,
  smallHours,
  usable,
  vo2MaxOf,
  watchOnly,
} from './vitals';
import { heartRange, withIntensity, recordedWorkouts, withoutCopies } from './workouts';
import { instantAt, localDay, zoneAt, type ZoneLog } from '../support/time-zones';

export interface Read {
  /** The first date on which these samples hold a night, an HRV sample, a resting rate or a workout. */
  firstDay: DayNumber | null;
  readingsFor(stored: Day, past: Past, birthYear: number | null): Readings;
}

function earliestStart(rows: readonly Span[]): Instant {
  let earliest = Infinity;
  for (const { start } of rows) if (start < earliest) earliest = start;
  return earliest;
}

/**
 * Revoked access looks the same as deletion. So a read replaces a type's stored data only from
 * its earliest returned row on, and not at all when the type came back empty.
 */
function outlives(stored: { start: Instant } | null, earliestRow: Instant): boolean {
  return stored !== null && stored.start < earliestRow;
}

export function indexSamples(samples: Samples, zones: ZoneLog): Read {
  const dayAt = (at: Instant): DayNumber => localDay(at, zoneAt(at, zones));
  const startDay = ({ start }: Span): DayNumber => dayAt(start);

  const nights = nightsByDay(samples.sleep, zones);
  const hrv = usable(samples.hrv, RULES.hrv.validMs);
  const watchHrv = hrv.filter((sample) => sample.fromWatch);
  const resting = usable(samples.restingHr, RULES.restingHr.validBpm);
  const restingByDay = groupBy(resting, ({ end }) =>
    morningAfter(end, dayAt(end), zoneAt(end, zones)),
  );
  const vo2ByDay = groupBy(usable(samples.vo2Max, RULES.vo2Max.valid), startDay);
  const workoutsByDay = groupBy(recordedWorkouts(samples.workouts), startDay);
  const since = {
    sleep: earliestStart(samples.sleep),
    hrv: earliestStart(samples.hrv),
    restingHr: earliestStart(samples.restingHr),
    vo2Max: earliestStart(samples.vo2Max),
    workouts: earliestStart(samples.workouts),
  };

  let firstDay = Infinity;
  for (const [day, night] of nights) if (night.sleep && day < firstDay) firstDay = day;
  for (const day of workoutsByDay.keys()) firstDay = Math.min(firstDay, day);
  for (const first of [hrv[0], resting[0]])
    if (first) firstDay = Math.min(firstDay, startDay(first));

  function readingsFor(stored: Day, past: Past, birthYear: number | null): Readings {
    const { date: day } = stored;
    const zone = zoneAt(instantAt(day, RULES.sleep.morningHour, zoneAt(day * DAY, zones)), zones);
    const night = outlives(stored.window, since.sleep) ? stored : nights.get(day);

    const spans = night?.window?.spans ?? smallHours(day, zone);
    const nightEnd = spans[spans.length - 1]?.end ?? 0;
    const lastWatchHrv = latestStart(watchHrv, nightEnd) ?? past[0]?.lastWatchHrv ?? null;
    const overnight = outlives(stored.hrv, since.hrv)
      ? stored
      : {
          hrv: overnightHrv(watchOnly(lastWatchHrv, nightEnd) ? watchHrv : hrv, spans),
          lastWatchHrv,
        };

    const rates = restingByDay.get(day);
    const vo2 = vo2ByDay.get(day);
    const recorded = [
      ...stored.workouts.filter((workout) => outlives(workout, since.workouts)),
      ...(workoutsByDay.get(day) ?? []).map((workout) => ({
        ...workout,
        averageHr:
          workout.averageHr ??
          stored.workouts.find(({ start }) => start === workout.start)?.averageHr ??
          null,
      })),
    ];
    const heart = recorded.length > 0 && heartRange(day, past, birthYear);

    return {
      sleep: night?.sleep ?? null,
      window: night?.window ?? null,
      hrv: overnight.hrv,
      lastWatchHrv: overnight.lastWatchHrv,
      restingHr: outlives(stored.restingHr, since.restingHr)
        ? stored.restingHr
        : rates
          ? restingHrOf(rates, instantAt(day, 0, zone))
          : null,
      vo2Max: outlives(stored.vo2Max, since.vo2Max) ? stored.vo2Max : vo2 ? vo2MaxOf(vo2) : null,
      workouts: heart ? withoutCopies(recorded, past).map((w) => withIntensity(w, heart)) : [],
    };
  }

  return { firstDay: firstDay === Infinity ? null : firstDay, readingsFor };
}
