/** What each row of an export means as a sample. Judging the samples is the engine's job. */
import { decode, type Attributes } from 'saxen';

import type { HeartRateSample, PauseEvent } from '@/engine/readings/heart-rate';
import { DAY, MINUTE, parseDate, yearOf, type Instant, type Span } from '@/engine/support/calendar';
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

/** The elements that are read. */
export const ROW_NAMES = ['Record', 'Workout', 'ExportDate', 'Me'] as const;

export type RecordKind = Exclude<SampleType, 'workouts'> | 'heartRate' | 'unused';

export interface Row {
  kind: RecordKind | 'untyped' | Exclude<(typeof ROW_NAMES)[number], 'Record'>;
  attributes: Attributes;
  /** Its own `MetadataEntry` and `WorkoutStatistics` children, by their key or type. */
  children: Map<string, Attributes>;
  /** Its own `WorkoutEvent` children. */
  events: Attributes[];
  /** Its markup is broken, so its attributes may be wrong. */
  garbled: boolean;
}

const TYPED_IN = 'HKWasUserEntered';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const RECORD_KINDS = new Map<string, RecordKind>([
  ['HKCategoryTypeIdentifierSleepAnalysis', 'sleep'],
  ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'hrv'],
  ['HKQuantityTypeIdentifierRestingHeartRate', 'restingHr'],
  ['HKQuantityTypeIdentifierVO2Max', 'vo2Max'],
  [HEART_RATE, 'heartRate'],
]);

export const recordKind = (type: string): RecordKind => RECORD_KINDS.get(type) ?? 'unused';

/** Whether each event stops the clock or starts it. "Motion" is the watch's Auto-Pause. */
const PAUSES = new Map([
  ['HKWorkoutEventTypePause', true],
  ['HKWorkoutEventTypeMotionPaused', true],
  ['HKWorkoutEventTypeResume', false],
  ['HKWorkoutEventTypeMotionResumed', false],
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

/** Its start and end, each null if it cannot be read. */
export function datesOf({ attributes }: Row): [Instant | null, Instant | null] {
  const start = parseInstant(text(attributes, 'startDate'));
  const isInstant = attributes.endDate === attributes.startDate;
  return [start, isInstant ? start : parseInstant(text(attributes, 'endDate'))];
}

/** Where the row's `length` is known in another way, one date is enough. */
function spanOf(row: Row, length: number | null): Span | null {
  let [start, end] = datesOf(row);
  if (length !== null) {
    if (start !== null) end ??= start + length;
    else if (end !== null) start = end - length;
  }
  return start !== null && end !== null && start <= end ? { start, end } : null;
}

const metadata = (row: Row, key: string): string => text(row.children.get(key), 'value');
const sourceOf = (row: Row, names: Names): string =>
  names.source(text(row.attributes, 'sourceName'));

export const wasTypedIn = (row: Row): boolean => /^(1|true|yes)$/i.test(metadata(row, TYPED_IN));

// Each of these returns null for a row that cannot be read.

export function sleepSample(row: Row, names: Names): SleepSample | null {
  const span = spanOf(row, null);
  const stage = STAGES.get(text(row.attributes, 'value'));
  if (!span || !stage) return null;
  const zone = names.zone(metadata(row, 'HKTimeZone'));
  return { start: span.start, end: span.end, stage, source: sourceOf(row, names), zone };
}

function quantity(row: Row, names: Names, value: number | null): QuantitySample | null {
  const span = spanOf(row, 0);
  if (!span || value === null) return null;
  const typedIn = wasTypedIn(row);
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

export function heartRateSample(row: Row): HeartRateSample | null {
  const [span, value] = [spanOf(row, 0), valueIn(row, BEATS_A_MINUTE)];
  return span && value !== null ? { start: span.start, end: span.end, value } : null;
}

/** Health has one unit for VO₂ max, spelled in several ways. */
export function vo2MaxSample(row: Row, names: Names): QuantitySample | null {
  return quantity(row, names, parseNumber(text(row.attributes, 'value')));
}

/** Only a workout that cannot be placed in time is lost. Any other bad field is null. */
export function workoutSample(row: Row, names: Names): WorkoutSample | null {
  const { attributes, children } = row;
  const duration = text(attributes, 'duration');
  const durationMin = measure(duration, text(attributes, 'durationUnit'), MINUTES);
  const length = Math.round((durationMin ?? 0) * MINUTE);
  const span = spanOf(row, length > 0 && length <= DAY ? length : null);
  if (!span) return null;
  const heart = children.get(HEART_RATE);
  const averageHr = measure(text(heart, 'average'), text(heart, 'unit'), BEATS_A_MINUTE);
  const type = text(attributes, 'workoutActivityType');
  const activity = activityNamed(type.replace('HKWorkoutActivityType', ''));
  return {
    ...span,
    activity,
    durationMin,
    averageHr,
    hardestHr: null,
    source: sourceOf(row, names),
  };
}

/** Those that can be read. */
export function pausesOf(workout: Row): PauseEvent[] {
  return workout.events.flatMap((event) => {
    const paused = PAUSES.get(text(event, 'type'));
    const at = parseInstant(text(event, 'date'));
    return paused === undefined || at === null ? [] : [{ at, paused }];
  });
}

/** Empty when the runner has not given one. */
export function dateOfBirth(me: Row): string {
  return text(me.attributes, 'HKCharacteristicTypeIdentifierDateOfBirth');
}

export function birthYearOf(me: Row): number | null {
  const day = parseDate(dateOfBirth(me).slice(0, 'YYYY-MM-DD'.length));
  return day === null ? null : yearOf(day);
}
