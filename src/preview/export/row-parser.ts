/** Parses XML into rows and collects their samples. */
import { Parser, type Attributes } from 'saxen';

import type { Instant } from '@/engine/support/calendar';
import { noSamples, type Samples } from '@/engine/readings/samples';

import { ExportError } from './export-error';
import { LIMITS } from './limits';
import { Names } from './names';
import {
  birthYearOf,
  dateOfBirth,
  hrvSample,
  RECORD_TYPES,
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

/** The elements that the parser reads. */
export const ROW_NAMES = ['Record', 'Workout', 'ExportDate', 'Me'] as const;

const ROWS = new Set<string>(ROW_NAMES);
const CHILD_KEYS = new Map([
  ['MetadataEntry', 'key'],
  ['WorkoutStatistics', 'type'],
]);

interface OpenRow extends Row {
  /** An element's name, or a record's kind of sample; null for a record that has no type. */
  kind: string | null;
  garbled: boolean;
}

export class RowParser {
  readonly result: HealthExport = { samples: noSamples(), exportedAt: null, unreadableRows: 0 };
  sampleCount = 0;

  private readonly names = new Names();
  private readonly saxen = new Parser();
  /** The open elements, outermost first; null for those that we do not read. */
  private readonly open: (OpenRow | null)[] = [];
  private warnings = 0;
  private tagsSeen = 0;

  constructor() {
    this.saxen
      .on('openTag', (name, attributes) => this.open.push(this.enter(name, attributes)))
      .on('closeTag', () => this.leave(this.open.pop()))
      .on('warn', ({ message }) => {
        // iOS 16 wrote some attributes twice. The first one stands.
        if (!message.endsWith('already defined')) this.warnings++;
      })
      // Without a listener saxen throws; with one, `parse` returns the error.
      .on('error', () => undefined);
  }

  /** Takes whole elements: one row, or many. Broken markup costs only the text that it is in. */
  parse(xml: string): void {
    this.tagsSeen = 0;
    const broken = this.saxen.parse(xml) !== null;
    if (broken && (this.tagsSeen === 0 || this.open.some(Boolean))) this.result.unreadableRows++;
    this.open.length = 0;
  }

  private enter(name: string, readAttributes: () => Attributes): OpenRow | null {
    this.tagsSeen++;
    const warnings = this.warnings;
    if (ROWS.has(name)) {
      const attributes = readAttributes();
      const type = name === 'Record' ? text(attributes, 'type') : null;
      const kind = type === null ? name : type === '' ? null : RECORD_TYPES.get(type);
      if (kind === undefined) return null;
      return { kind, attributes, children: new Map(), garbled: this.warnings > warnings };
    }
    // Direct children only: each leg of a workout repeats the statistics for itself.
    const parent = this.open[this.open.length - 1];
    const key = parent && CHILD_KEYS.get(name);
    if (parent && key) {
      const attributes = readAttributes();
      parent.children.set(text(attributes, key), attributes);
      if (this.warnings > warnings) parent.garbled = true;
    }
    return null;
  }

  private leave(row: OpenRow | null | undefined): void {
    if (row && (row.garbled || !this.take(row))) this.result.unreadableRows++;
  }

  /** False if the row cannot be read. */
  private take(row: OpenRow): boolean {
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
        return this.add(samples.workouts, workoutSample(row, names));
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

  private add<Sample>(list: Sample[], sample: Sample | null): boolean {
    if (!sample) return false;
    if (++this.sampleCount > LIMITS.samples) throw new ExportError('too-many-samples');
    list.push(sample);
    return true;
  }
}
