/** One read of samples, cleaned and sorted into the dates that they speak for. */
import type { RecordedWorkout } from '../day';
import { RULES } from '../rules';
import type { DayNumber, Instant, Span } from '../support/calendar';
import { groupBy } from '../support/collections';
import { localDay, zoneAt, type ZoneLog } from '../support/time-zones';
import type { HeartSample, QuantitySample, Samples } from './samples';
import { nightsByDay, type Night } from './sleep';
import { morningAfter, usable } from './vitals';
import { recordedWorkouts } from './workouts';

export interface SampleIndex {
  zones: ZoneLog;
  /** The first date with a night, an HRV sample, a resting rate or a workout. */
  firstDay: DayNumber | null;
  nights: Map<DayNumber, Night>;
  /** In order of start. */
  hrv: HeartSample[];
  restingHr: Map<DayNumber, HeartSample[]>;
  vo2Max: Map<DayNumber, QuantitySample[]>;
  workouts: Map<DayNumber, RecordedWorkout[]>;
}

export function indexSamples(samples: Samples, zones: ZoneLog): SampleIndex {
  const dateAt = (at: Instant): DayNumber => localDay(at, zoneAt(at, zones));
  const startDate = ({ start }: Span): DayNumber => dateAt(start);

  const nights = nightsByDay(samples.sleep, zones);
  const hrv = usable(samples.hrv, RULES.hrv.validMs);
  const resting = usable(samples.restingHr, RULES.restingHr.validBpm);
  const workouts = groupBy(recordedWorkouts(samples.workouts), startDate);

  let firstDay = Infinity;
  for (const [date, night] of nights) if (night.sleep && date < firstDay) firstDay = date;
  for (const date of workouts.keys()) firstDay = Math.min(firstDay, date);
  for (const first of [hrv[0], resting[0]])
    if (first) firstDay = Math.min(firstDay, startDate(first));

  return {
    zones,
    firstDay: firstDay === Infinity ? null : firstDay,
    nights,
    hrv,
    restingHr: groupBy(resting, ({ end }) => morningAfter(end, dateAt(end), zoneAt(end, zones))),
    vo2Max: groupBy(usable(samples.vo2Max, RULES.vo2Max.valid), startDate),
    workouts,
  };
}
