/** The first pass over an export: every row that we use, other than heart-rate records. */
import { bucketingOf } from '@/engine/readings/heart-rate';
import { noSamples, type Samples } from '@/engine/readings/samples';
import type { Instant } from '@/engine/support/calendar';

import { ExportError } from './export-error';
import { needsRecords, type PendingWorkout } from './heart-rate-pass';
import { LIMITS } from './limits';
import { Names } from './names';
import { RowFilter } from './row-filter';
import { RowParser } from './row-parser';
import {
  birthYearOf,
  dateOfBirth,
  hrvSample,
  pausesOf,
  restingHrSample,
  sleepSample,
  text,
  vo2MaxSample,
  workoutSample,
  type Row,
} from './rows';
import { parseInstant } from './values';

export interface HealthExport {
  samples: Samples;
  exportedAt: Instant | null;
  /** Rows that we would have used, left out because their markup, dates or values made no sense. */
  unreadableRows: number;
}

export class SamplePass {
  readonly result: HealthExport = { samples: noSamples(), exportedAt: null, unreadableRows: 0 };
  /** The workouts that need the heart-rate records. */
  readonly pending: PendingWorkout[] = [];
  /** How many bytes had been written when the last heart-rate record was met; 0 if none was. */
  heartRatesEnd = 0;
  sampleCount = 0;

  private written = 0;
  private readonly names = new Names();
  private readonly parser = new RowParser((row) => this.take(row));
  private readonly filter = new RowFilter({
    skips: (kind) => this.skips(kind),
    onRow: (xml) => {
      if (!this.parser.parse(xml)) this.result.unreadableRows++;
    },
  });

  write(chunk: Uint8Array): void {
    this.written += chunk.length;
    this.filter.write(chunk);
  }

  end(): void {
    this.filter.end();
  }

  take(row: Row): void {
    if (this.skips(row.kind)) return;
    if (row.garbled || !this.read(row)) this.result.unreadableRows++;
  }

  private skips(kind: Row['kind']): boolean {
    if (kind === 'heartRate') this.heartRatesEnd = this.written;
    return kind === 'heartRate' || kind === 'unused';
  }

  /** False if the row cannot be read. */
  private read(row: Row): boolean {
    const { names, result } = this;
    const { samples } = result;
    switch (row.kind) {
      case 'sleep':
        return this.add(samples.sleep, sleepSample(row, names));
      case 'hrv':
        return this.add(samples.hrv, hrvSample(row, names));
      case 'restingHr':
        return this.add(samples.restingHr, restingHrSample(row, names));
      case 'vo2Max':
        return this.add(samples.vo2Max, vo2MaxSample(row, names));
      case 'Workout':
        return this.addWorkout(row);
      case 'Me':
        samples.birthYear = birthYearOf(row);
        return samples.birthYear !== null || dateOfBirth(row) === '';
      case 'ExportDate':
        result.exportedAt = parseInstant(text(row.attributes, 'value'));
        return result.exportedAt !== null;
      default:
        return false;
    }
  }

  private addWorkout(row: Row): boolean {
    const workout = workoutSample(row, this.names);
    if (workout && needsRecords(workout))
      this.pending.push({ workout, bucketing: bucketingOf(workout, pausesOf(row)) });
    return this.add(this.result.samples.workouts, workout);
  }

  private add<Sample>(list: Sample[], sample: Sample | null): boolean {
    if (!sample) return false;
    if (++this.sampleCount > LIMITS.samples) throw new ExportError('too-many-samples');
    list.push(sample);
    return true;
  }
}
