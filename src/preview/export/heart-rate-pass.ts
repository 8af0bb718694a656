/** The second pass over an export: the heart-rate records of workouts that have no average. */
import { averageHeartRate, heartRateWindow } from '@/engine/readings/heart-rate';
import type { WorkoutSample } from '@/engine/readings/samples';
import type { Span } from '@/engine/support/calendar';

import { ExportError } from './export-error';
import { HeartRateStore } from './heart-rate-store';
import { LIMITS } from './limits';
import { plainHeartRateRow, plainStartDate } from './plain-heart-rate';
import { RowFilter } from './row-filter';
import { RowParser } from './row-parser';
import { datesOf, heartRateSample, wasTypedIn, type RecordKind, type Row } from './rows';

export interface UnratedWorkout {
  workout: WorkoutSample;
  moving: Span[];
}

export class HeartRatePass {
  /** Only records that a workout needed are counted. */
  unreadableRows = 0;

  private readonly store: HeartRateStore;
  private readonly parser = new RowParser((row) => this.take(row));
  /** The last record that the filter asked about is surely one that a workout needs. */
  private needed = false;
  readonly filter = new RowFilter({
    skips: (kind, view, at, end) => this.skips(kind, view, at, end),
    onRow: (xml) => {
      const plain = plainHeartRateRow(xml);
      if (plain) this.take(plain);
      else if (!this.parser.parse(xml) && this.needed) this.unreadableRows++;
      this.needed = false;
    },
  });

  constructor(unrated: readonly UnratedWorkout[]) {
    this.store = new HeartRateStore(unrated.map(({ workout }) => heartRateWindow(workout)));
  }

  /** Null if the records cover too little of the workout. */
  averageFor({ workout, moving }: UnratedWorkout): number | null {
    return averageHeartRate(moving, this.store.startingIn(heartRateWindow(workout)));
  }

  take(row: Row): void {
    if (row.kind !== 'heartRate') return;
    const sample = row.garbled ? null : heartRateSample(row);
    if (!sample) {
      const [start, end] = datesOf(row);
      const date = start ?? end;
      if (date !== null && this.store.wants(date)) this.unreadableRows++;
    } else if (this.store.wants(sample.start) && !wasTypedIn(row)) {
      this.store.add(sample);
      if (this.store.size > LIMITS.heartRates) throw new ExportError('too-many-heart-rates');
    }
  }

  private skips(kind: RecordKind, view: DataView, at: number, end: number): boolean {
    if (kind !== 'heartRate') return true;
    const start = plainStartDate(view, at, end);
    this.needed = start !== null && this.store.wants(start);
    return start !== null && !this.needed;
  }
}
