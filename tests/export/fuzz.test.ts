import * as fc from 'fast-check';

import { SAMPLE_TYPES } from '@/engine/readings/samples';
import { HeartRatePass } from '@/preview/export/heart-rate-pass';
import { ExportError } from '@/preview/export/read-export';
import { RowParser } from '@/preview/export/row-parser';
import { SamplePass } from '@/preview/export/sample-pass';

import * as build from './builders';

const seed = Number(process.env.FUZZ_SEED ?? 20260617);
const numRuns = Number(process.env.FUZZ_RUNS ?? 300);
const check = (property) => fc.assert(property, { seed, numRuns });

const { HEART_RATE, HRV, RESTING, SLEEP, VO2 } = build;
const TYPES = [HRV, SLEEP, RESTING, VO2, HEART_RATE, `${VO2}X`, VO2.replace('V', '&#86;'), ''];
const LOOKALIKES = [
  `<!-- ${build.hrv()} </HealthData> -->`,
  `<![CDATA[ ${build.workout()} ]]>`,
  `<?note ${build.hrv()} ?>`,
  '<!---->',
  '<Records/><Mean/><WorkoutRoute/>',
  ' \t\r\n',
];

/** One element, with its attributes in either order and its quotes and ending in any style. */
const anyElement = (name, attributes, child) =>
  fc
    .tuple(fc.record(attributes), fc.array(child, { maxLength: 4 }), fc.nat(7))
    .map(([values, children, style]) => {
      const entries = Object.entries(values);
      const ordered = Object.fromEntries(style & 1 ? entries.reverse() : entries);
      const tag = build.element(name, ordered).slice(0, -3);
      const quoted = style & 2 ? tag.replaceAll('"', "'") : tag;
      if (children.length === 0 && style & 4) return `${quoted}/>`;
      return `${quoted}>${children.join('')}</${name}>`;
    });

const common = {
  sourceName: fc.constantFrom('Apple\u00a0Watch', '手表 ⌚️', 'a > b', 'x/>', HRV, 'A &amp; B'),
  startDate: fc.constantFrom(
    '2026-06-17 03:00:00 +0100',
    '2026-06-17 01:00:00 +0100',
    '2026-06-16 11:00:00 PM -0500',
    'soon',
  ),
  endDate: fc.constant('2026-06-17 07:00:00 +0100'),
};
const anyChild = fc.constantFrom(
  build.metadata('HKWasUserEntered', 1),
  build.metadata('HKTimeZone', 'Asia/Tokyo'),
  build.metadata('HKMetadataKeyHeartRateMotionContext', 2),
  build.heartStatistics(150),
  build.element('WorkoutActivity', {}, build.heartStatistics(170)),
  build.beats(3),
  build.event('Pause', 100),
  '<InstantaneousBeatsPerMinute bpm="50"></InstantaneousBeatsPerMinute>',
  ...LOOKALIKES,
);
const value = fc.constantFrom('48.5', '51,25', 'HKCategoryValueSleepAnalysisAsleepREM');
const anyRecord = anyElement(
  'Record',
  { type: fc.constantFrom(...TYPES, HEART_RATE), ...common, value },
  anyChild,
);
const anyRow = fc.oneof(
  { arbitrary: anyRecord, weight: 5 },
  anyElement(
    'Workout',
    { workoutActivityType: fc.constant('HKWorkoutActivityTypeHiking'), ...common },
    fc.oneof(anyChild, anyRecord),
  ),
  anyElement('Correlation', common, anyRecord),
  anyElement('ExportDate', { value: common.startDate }, anyChild),
  fc.constantFrom(...LOOKALIKES),
);
const anyExport = fc
  .array(anyRow, { maxLength: 25, size: 'max' })
  .map((rows) => Buffer.from(build.healthData(...rows)));

const SPLINTERS = ['', '<', '>', '"', "'", '/', '&', '\0', '9', '<!--', '<?', '</Record>', '<Me '];
const anyDamage = fc.array(
  fc.record({
    at: fc.noBias(fc.nat()),
    removed: fc.oneof(fc.nat(2), fc.nat(200)),
    added: fc.oneof(fc.constantFrom(...SPLINTERS), fc.uint8Array({ maxLength: 4 })),
  }),
  { minLength: 1, maxLength: 4 },
);

function damaged(original, damage) {
  return damage.reduce((bytes, { at, removed, added }) => {
    const from = at % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, from),
      Buffer.from(added),
      bytes.subarray(from + removed),
    ]);
  }, original);
}

/** Both passes' findings, with `feed` giving each of them the document. */
function findings(feed) {
  const first = new SamplePass();
  feed(first, first);
  const second = new HeartRatePass(first.pending);
  feed(second, second.filter);
  second.fillWorkouts();
  const averages = first.pending.map(({ workout }) => workout.averageHr);
  return { ...first.result, averages, unreadableHeartRates: second.unreadableRows };
}

/** The findings or the refusal, with the bytes cut into chunks of these sizes in turn. */
function filtered(bytes, sizes = [bytes.length]) {
  try {
    return findings((_, filter) => {
      for (let at = 0, turn = 0; at < bytes.length; turn++)
        filter.write(bytes.subarray(at, (at += sizes[turn % sizes.length])));
      filter.end();
    });
  } catch (error) {
    if (error instanceof ExportError) return error.problem;
    throw error;
  }
}

test('the filter agrees with the parser reading the whole document', () => {
  let [samples, averages] = [0, 0];
  check(
    fc.property(anyExport, (bytes) => {
      const unfiltered = findings((pass) =>
        new RowParser((row) => pass.take(row)).parse(bytes.toString()),
      );
      expect(filtered(bytes)).toEqual(unfiltered);
      samples += SAMPLE_TYPES.flatMap((type) => unfiltered.samples[type]).length;
      averages += unfiltered.averages.filter(Boolean).length;
    }),
  );
  expect(samples).toBeGreaterThan(numRuns);
  expect(averages).toBeGreaterThan(numRuns / 10);
});

test('chunk boundaries change nothing, in a whole export or a damaged one', () => {
  const size = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 900 }));
  const anySizes = fc.array(size, { minLength: 1 });
  check(
    fc.property(anyExport, anyDamage, anySizes, (whole, damage, sizes) => {
      for (const bytes of [whole, damaged(whole, damage)])
        expect(filtered(bytes, sizes)).toEqual(filtered(bytes));
    }),
  );
});

test('damaged XML gives well-formed samples or an ExportError', async () => {
  const originals = fc.oneof(anyExport, fc.constant(Buffer.from(build.EXPORT)));
  await check(
    fc.asyncProperty(originals, anyDamage, async (bytes, damage) => {
      const outcome = await build.read(damaged(bytes, damage)).catch((error) => error);
      if (outcome instanceof ExportError) return;
      expect(outcome).toHaveProperty('samples');
      for (const sample of SAMPLE_TYPES.flatMap((type) => outcome.samples[type])) {
        expect(sample.end).toBeGreaterThanOrEqual(sample.start);
        for (const field of Object.values(sample))
          expect([undefined, NaN, Infinity, -Infinity]).not.toContainEqual(field);
      }
    }),
  );
});

test('a damaged zip gives the undamaged samples or an ExportError', async () => {
  const right = await build.read(build.EXPORT);
  const lastModDate = new Date(build.START);
  const zips = await Promise.all(
    [{ level: 0 }, { zip64: false }, { zip64: true }].map((options) =>
      build.zipOf({ 'export.xml': build.EXPORT }, { ...options, lastModDate }),
    ),
  );
  const overwrite = fc.tuple(fc.noBias(fc.nat()), fc.nat(255));
  await check(
    fc.asyncProperty(
      fc.constantFrom(...zips),
      overwrite,
      anyDamage,
      async (zip, [at, byte], damage) => {
        const overwritten = Buffer.from(zip);
        overwritten[at % zip.length] = byte;
        for (const bytes of [overwritten, damaged(zip, damage)]) {
          const outcome = await build.read(bytes).catch((error) => error);
          if (!(outcome instanceof ExportError)) expect(outcome).toEqual(right);
        }
      },
    ),
  );
});
