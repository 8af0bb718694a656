/** The second pass over an export: the heart-rate records of the workouts that need them. */
import { heartRatesOf, type Bucketing } from '@/engine/readings/heart-rate';
import type { WorkoutSample } from '@/engine/readings/samples';
import { hasPlausibleAverage } from '@/engine/readings/workouts';
import { DAY, daysFrom, MINUTE, type Instant, type Span } from '@/engine/support/calendar';

import { HeartRateSums } from './heart-rate-sums';
import { startDateOf } from './record-tags';
import { RowFilter } from './row-filter';
import { RowParser } from './row-parser';
import { datesOf, heartRateSample, wasTypedIn, type RecordKind, type Row } from './rows';

/** A record from this long before a workout may reach into it. A whole day's average may not. */
const LEAD_IN = 3 * MINUTE;

export interface PendingWorkout {
  workout: WorkoutSample;
  bucketing: Bucketing;
}

/** A workout takes the records that start in this span. */
interface Tally extends Span {
  workout: WorkoutSample;
  sums: HeartRateSums;
}

const utcDay = (at: Instant): number => Math.floor(at / DAY);

/** A run needs them for its hardest minutes, and any workout for an average that it lacks. */
export function needsRecords(workout: WorkoutSample): boolean {
  return workout.activity === 'run' || !hasPlausibleAverage(workout);
}

export class HeartRatePass {
  /** Only records that a workout needed are counted. */
  unreadableRows = 0;

  private readonly tallies: Tally[];
  private readonly talliesByDay = new Map<number, Tally[]>();
  private readonly parser = new RowParser((row) => this.take(row));
  /** The last record that the filter asked about is surely one that a workout needs. */
  private needed = false;
  readonly filter = new RowFilter({
    skips: (kind, bytes, at, end) => this.skips(kind, bytes, at, end),
    onRow: (xml) => {
      if (!this.parser.parse(xml) && this.needed) this.unreadableRows++;
      this.needed = false;
    },
  });

  constructor(pending: readonly PendingWorkout[]) {
    this.tallies = pending.map(({ workout, bucketing }) => ({
      start: workout.start - LEAD_IN,
      end: bucketing.spans.at(-1)?.end ?? workout.start,
      workout,
      sums: new HeartRateSums(bucketing),
    }));
    for (const tally of this.tallies) {
      for (const day of daysFrom(utcDay(tally.start), utcDay(tally.end))) {
        const others = this.talliesByDay.get(day);
        if (others) others.push(tally);
        else this.talliesByDay.set(day, [tally]);
      }
    }
  }

  take(row: Row): void {
    if (row.kind !== 'heartRate') return;
    const sample = row.garbled ? null : heartRateSample(row);
    if (!sample) {
      const [start, end] = datesOf(row);
      const date = start ?? end;
      if (date !== null && this.talliesAt(date).length > 0) this.unreadableRows++;
    } else if (!wasTypedIn(row)) {
      for (const { sums } of this.talliesAt(sample.start)) sums.add(sample);
    }
  }

  /** Gives each workout what its records say. An average of its own stands. */
  fillWorkouts(): void {
    for (const { workout, sums } of this.tallies) {
      const found = heartRatesOf(workout.activity, sums.averages(), sums.bucketing);
      if (!hasPlausibleAverage(workout)) workout.averageHr = found.averageHr ?? workout.averageHr;
      workout.hardestHr = found.hardestHr;
    }
  }

  private talliesAt(at: Instant): Tally[] {
    const sameDay = this.talliesByDay.get(utcDay(at)) ?? [];
    return sameDay.filter(({ start, end }) => start <= at && at < end);
  }

  private skips(kind: RecordKind, bytes: Uint8Array, at: number, end: number): boolean {
    if (kind !== 'heartRate') return true;
    const start = startDateOf(bytes, at, end);
    this.needed = start !== null && this.talliesAt(start).length > 0;
    return start !== null && !this.needed;
  }
}
