/** Writes a made-up runner's days as the raw samples that a watch would record. */
import { MINUTE, yearOf, type DayNumber, type Instant } from '@/engine/support/calendar';
import {
  noSamples,
  type HeartSample,
  type Samples,
  type SleepSample,
  type SleepStage,
} from '@/engine/readings/samples';
import { instantAt, type TimeZone } from '@/engine/support/time-zones';
import { SAMPLE_AGE, type SampleRunner } from './runner';

const SOURCE = 'Sample watch';
const CYCLES = 5;
const WAKING_MIN = 3;

/** Deep sleep comes early in the night and REM late, with a short waking after each cycle. */
function stagesFrom(bedtime: Instant, sleepMin: number): SleepSample[] {
  const samples: SleepSample[] = [];
  let start = bedtime;
  for (let cycle = 0; cycle < CYCLES; cycle++) {
    const [deep, rem] = [0.3 - 0.07 * cycle, 0.1 + 0.06 * cycle];
    const shares: [SleepStage, number][] = [
      ['core', 0.3],
      ['deep', deep],
      ['core', 0.7 - deep - rem],
      ['rem', rem],
    ];
    for (const [stage, share] of shares) {
      const end = start + Math.round(((share * sleepMin) / CYCLES) * MINUTE);
      samples.push({ start, end, stage, source: SOURCE, zone: null });
      start = end;
    }
    start += WAKING_MIN * MINUTE;
  }
  return samples;
}

function quantity(start: Instant, end: Instant, value: number): HeartSample {
  return { start, end, value, source: SOURCE, typedIn: false, fromWatch: true };
}

/** A day that would still be going on at `now` is lived that much earlier. */
export function sampleLists(
  runner: SampleRunner,
  anchor: DayNumber,
  days: DayNumber[],
  zone: TimeZone,
  now: Instant = Infinity,
): Samples {
  const samples = { ...noSamples(), birthYear: yearOf(anchor) - SAMPLE_AGE };
  for (const number of days) {
    const day = runner(number - anchor);
    if (!day) continue;
    const onClock = (hour: number): Instant =>
      Math.round(instantAt(number, hour, zone) / MINUTE) * MINUTE;
    const woke = onClock(day.bedHour) + ((day.sleepMin ?? 0) + CYCLES * WAKING_MIN) * MINUTE;
    const workoutMs = (day.workout?.minutes ?? 0) * MINUTE;
    const early = Math.max(0, Math.ceil((woke + workoutMs - now) / MINUTE) * MINUTE);
    const at = (hour: number): Instant => onClock(hour) - early;
    if (day.sleepMin !== null) samples.sleep.push(...stagesFrom(at(day.bedHour), day.sleepMin));
    if (day.hrvMs !== null) {
      // Three while asleep, around the night's mean, and lower ones by day, which must not count.
      const spots = [
        [0.7, -4],
        [2.1, 1],
        [3.2, 3],
        [11, -17],
        [15, -21],
        [19, -12],
      ] as const;
      for (const [hoursOn, shift] of spots) {
        const start = at(day.bedHour + hoursOn);
        if (start < now) samples.hrv.push(quantity(start, start + MINUTE, day.hrvMs + shift));
      }
    }
    if (day.restingBpm !== null && onClock(20) < now)
      samples.restingHr.push(quantity(onClock(0.1), onClock(20), day.restingBpm));
    if (day.workout) {
      const { activity, minutes, averageHr } = day.workout;
      const start = Math.max(onClock(0), Math.min(onClock(8), now - workoutMs));
      const end = start + workoutMs;
      samples.workouts.push({
        start,
        end,
        activity,
        durationMin: minutes,
        averageHr,
        source: SOURCE,
      });
      if (day.vo2Max !== null) samples.vo2Max.push(quantity(end, end, day.vo2Max));
    }
  }
  return samples;
}
