/** What each row of an export means as a sample. Judging the samples is the engine's job. */
import { decode, type Attributes } from 'saxen';

import { parseDate, yearOf, type Span } from '@/engine/support/calendar';
import type {
  HeartSample,
  QuantitySample,
  SampleType,
  SleepSample,
  SleepStage,
  WorkoutSample,
} from '@/engine/readings/samples';

import { activityNamed } from '@/health/activities';
import type { Names } from './names';
import { parseInstant, parseNumber } from './values';

export interface Row {
  attributes: Attributes;
  /** Its own `MetadataEntry` and `WorkoutStatistics` children, by their key or type. */
  children: Map<string, Attributes>;
}

export const RECORD_TYPES = new Map<string, Exclude<SampleType, 'workouts'>>([
  ['HKCategoryTypeIdentifierSleepAnalysis', 'sleep'],
  ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'hrv'],
  ['HKQuantityTypeIdentifierRestingHeartRate', 'restingHr'],
  ['HKQuantityTypeIdentifierVO2Max', 'vo2Max'],
]);

const SLEEP_VALUE = 'HKCategoryValueSleepAnalysis';
const STAGES = new Map<string, SleepStage>([
  [`${SLEEP_VALUE}AsleepCore`, 'core'],
  [`${SLEEP_VALUE}AsleepDeep`, 'deep'],
  [`${SLEEP_VALUE}AsleepREM`, 'rem'],
  [`${SLEEP_VALUE}AsleepUnspecified`, 'asleep'],
  [`${SLEEP_VALUE}Asleep`, 'asleep'],
  [`${SLEEP_VALUE}Awake`, 'awake'],
  [`${SLEEP_VALUE}InBed`, 'inBed'],
]);

/** What one of a unit is worth in the sample's own unit. A missing unit is the usual one. */
type Units = ReadonlyMap<string, number>;

const units = (worth: Record<string, number>): Units => new Map(Object.entries(worth));
const MILLISECONDS = units({ '': 1, ms: 1, s: 1000 });
const BEATS_A_MINUTE = units({ '': 1, 'count/min': 1, 'count/s': 60 });
const MINUTES = units({ '': 1, min: 1, s: 1 / 60, sec: 1 / 60, h: 60, hr: 60 });

/** Empty when the attribute is missing. */
export function text(attributes: Attributes | undefined, name: string): string {
  return decode(attributes?.[name] ?? '').trim();
}

function measure(value: string, unit: string, known: Units): number | null {
  const amount = (parseNumber(value) ?? NaN) * (known.get(unit) ?? NaN);
  return Number.isFinite(amount) ? amount : null;
}

function spanOf({ attributes }: Row): Span | null {
  const start = parseInstant(text(attributes, 'startDate'));
  const end = parseInstant(text(attributes, 'endDate'));
  return start !== null && end !== null && start <= end ? { start, end } : null;
}

const metadata = (row: Row, key: string): string => text(row.children.get(key), 'value');
const sourceOf = (row: Row, names: Names): string =>
  names.source(text(row.attributes, 'sourceName'));

// Each of these returns null for a row that cannot be read.

export function sleepSample(row: Row, names: Names): SleepSample | null {
  const span = spanOf(row);
  const stage = STAGES.get(text(row.attributes, 'value'));
  if (!span || !stage) return null;
  const zone = names.zone(metadata(row, 'HKTimeZone'));
  return { start: span.start, end: span.end, stage, source: sourceOf(row, names), zone };
}

function quantity(row: Row, names: Names, value: number | null): QuantitySample | null {
  const span = spanOf(row);
  if (!span || value === null) return null;
  const typedIn = /^(1|true|yes)$/i.test(metadata(row, 'HKWasUserEntered'));
  return { start: span.start, end: span.end, value, source: sourceOf(row, names), typedIn };
}

const valueIn = ({ attributes }: Row, known: Units): number | null =>
  measure(text(attributes, 'value'), text(attributes, 'unit'), known);

function heartSample(row: Row, names: Names, known: Units): HeartSample | null {
  const sample = quantity(row, names, valueIn(row, known));
  if (!sample) return null;
  const model = /\bmodel:([^,]*)/.exec(text(row.attributes, 'device'))?.[1] ?? '';
  return Object.assign(sample, {
    fromWatch: model.includes('Watch') || sample.source.includes('Watch'),
  });
}

export function hrvSample(row: Row, names: Names): HeartSample | null {
  return heartSample(row, names, MILLISECONDS);
}

export function restingHrSample(row: Row, names: Names): HeartSample | null {
  return heartSample(row, names, BEATS_A_MINUTE);
}

/** Health has one unit for VO₂ max, spelled in several ways. */
export function vo2MaxSample(row: Row, names: Names): QuantitySample | null {
  return quantity(row, names, parseNumber(text(row.attributes, 'value')));
}

export function workoutSample(row: Row, names: Names): WorkoutSample | null {
  const span = spanOf(row);
  const type = text(row.attributes, 'workoutActivityType');
  const heart = row.children.get('HKQuantityTypeIdentifierHeartRate');
  const [duration, average] = [text(row.attributes, 'duration'), text(heart, 'average')];
  const durationMin = measure(duration, text(row.attributes, 'durationUnit'), MINUTES);
  const averageHr = measure(average, text(heart, 'unit'), BEATS_A_MINUTE);
  const garbled = (duration && durationMin === null) || (average && averageHr === null);
  if (!span || !type || garbled) return null;
  const activity = activityNamed(type.replace('HKWorkoutActivityType', ''));
  return { ...span, activity, durationMin, averageHr, source: sourceOf(row, names) };
}

/** Empty when the runner has not given one. */
export function dateOfBirth(me: Row): string {
  return text(me.attributes, 'HKCharacteristicTypeIdentifierDateOfBirth');
}

export function birthYearOf(me: Row): number | null {
  const day = parseDate(dateOfBirth(me).slice(0, 'YYYY-MM-DD'.length));
  return day === null ? null : yearOf(day);
}
