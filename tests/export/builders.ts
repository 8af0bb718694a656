import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.cjs';

import { ExportError, readExport } from '@/preview/export/read-export';

export const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
export const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
export const RESTING = 'HKQuantityTypeIdentifierRestingHeartRate';
export const VO2 = 'HKQuantityTypeIdentifierVO2Max';
export const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';

export const START = Date.UTC(2026, 5, 17, 2);
export const END = Date.UTC(2026, 5, 17, 3);
const USUAL = {
  sourceName: 'Ring',
  startDate: '2026-06-17 03:00:00 +0100',
  endDate: '2026-06-17 04:00:00 +0100',
};

/** An attribute set to undefined is left out. */
export function element(name, attributes, ...children) {
  const pairs = Object.entries(attributes).filter(([, value]) => value !== undefined);
  const tag = [name, ...pairs.map(([key, value]) => `${key}="${value}"`)].join(' ');
  return children.length > 0 ? `<${tag}>\n${children.join('')}</${name}>\n` : `<${tag}/>\n`;
}

export const record = (type, attributes, ...children) =>
  element('Record', { type, ...USUAL, ...attributes }, ...children);

export const hrv = (attributes = {}, ...children) =>
  record(HRV, { unit: 'ms', value: 48.5, ...attributes }, ...children);

export const sleep = (stage, ...children) =>
  record(SLEEP, { value: `HKCategoryValueSleepAnalysis${stage}` }, ...children);

export function workout(attributes = {}, ...children) {
  const run = { workoutActivityType: 'HKWorkoutActivityTypeRunning', duration: 55 };
  return element('Workout', { ...run, durationUnit: 'min', ...USUAL, ...attributes }, ...children);
}

export const metadata = (key, value) => element('MetadataEntry', { key, value });

export const heartStatistics = (average) =>
  element('WorkoutStatistics', { type: HEART_RATE, average, unit: 'count/min' });

/** A date as exports write it, this many minutes after the usual start. */
export function dateAt(minute) {
  const wall = new Date(START + Math.round((60 + minute) * 60_000)).toISOString();
  return `${wall.slice(0, 10)} ${wall.slice(11, 19)} +0100`;
}

export function heartRate(value, from, to = from, attributes = {}, ...children) {
  const dates = { startDate: dateAt(from), endDate: dateAt(to) };
  const inApplesOrder = {
    type: HEART_RATE,
    sourceName: 'Strap',
    unit: 'count/min',
    ...dates,
    value,
  };
  return element('Record', { ...inApplesOrder, ...attributes }, ...children);
}

export const event = (type, minute) =>
  element('WorkoutEvent', { type: `HKWorkoutEventType${type}`, date: dateAt(minute) });

export const reverseAttributes = (xml) =>
  xml.replace(/(<\w+) (.*")(\/?>)/g, (_, name, attributes, end) => {
    const pairs = attributes.match(/\w+="[^"]*"/g);
    return `${name} ${pairs.reverse().join(' ')}${end}`;
  });

export const beats = (count) =>
  element(
    'HeartRateVariabilityMetadataList',
    {},
    element('InstantaneousBeatsPerMinute', { bpm: 51, time: '3:00:01,20 AM' }).repeat(count),
  );

export const PREAMBLE = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!-- HealthKit Export Version: 14 -->
<!ELEMENT HealthData (ExportDate,Me,(Record|Workout)*)>
]>
`;

export const healthData = (...rows) => `<HealthData locale="en_GB">\n${rows.join('')}</HealthData>`;

/** A little of everything that the reader keeps, and of what it skips. */
export const EXPORT =
  PREAMBLE +
  healthData(
    element('ExportDate', { value: '2026-06-17 20:00:00 +0100' }),
    element('Me', { HKCharacteristicTypeIdentifierDateOfBirth: '1988-03-04' }),
    record(HEART_RATE, { value: 61 }, metadata('HKWasUserEntered', 1)),
    heartRate(152, 120, 150),
    record(RESTING, { unit: 'count/min', value: 49 }),
    record(VO2, { unit: 'mL/min·kg', value: 51.2 }),
    sleep('AsleepDeep', metadata('HKTimeZone', 'Asia/Tokyo')),
    workout({}, heartStatistics(141)),
    workout({ startDate: dateAt(120), endDate: dateAt(200) }, event('Pause', 175)),
    element('ActivitySummary', { dateComponents: '2026-06-16' }),
    hrv({ sourceName: '我的Apple\u00a0Watch' }, beats(3)),
  );

export const read = (content, options = {}) => readExport(new Blob([content]), options);

export const readRows = (...rows) => read(healthData(...rows));

/** Fails unless the read is refused with an `ExportError`. */
export async function problemOf(reading) {
  const outcome = await reading.catch((error) => error);
  expect(outcome).toBeInstanceOf(ExportError);
  return outcome.problem;
}

export async function zipOf(files, options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [name, text] of Object.entries(files)) await writer.add(name, new TextReader(text));
  return Buffer.from(await writer.close());
}
