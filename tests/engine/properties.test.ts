import * as fc from 'fast-check';

import { guidanceFor } from '@/engine/guidance';
import { SAMPLE_TYPES } from '@/engine/readings/samples';
import { judgeSamples } from '@/engine/replay';
import { daysFrom } from '@/engine/support/calendar';
import { ledgerOf } from '@/wording/rule-text';
import { headlineOf } from '@/wording/verdict-text';
import { reportDay } from '@/preview/cli/report';
import { messySamples, nightsWorn } from '../support/arbitrary-samples';
import { wearing } from '../support/devices';
import { at, recordsOf, replay, TODAY, ZONE } from '../support/diary';

const SEEDED = { seed: 20_270_106, numRuns: 150 };

const eachType = (samples: any, change: (rows: any[]) => any[]) => ({
  ...samples,
  ...Object.fromEntries(SAMPLE_TYPES.map((type) => [type, change(samples[type])])),
});

test('sample order and duplicates change nothing', () => {
  fc.assert(
    fc.property(messySamples, fc.infiniteStream(fc.nat()), (samples, dice) => {
      const jumbled = eachType(samples, (rows) =>
        [...rows, ...rows.filter(() => dice.next().value % 3 === 0)]
          .map((row) => [dice.next().value, { ...row }])
          .sort(([a], [b]) => a - b)
          .map(([, row]) => row),
      );
      expect(replay(jumbled)).toEqual(replay(samples));
    }),
    SEEDED,
  );
});

test('samples that start after a day’s end never change that day', () => {
  fc.assert(
    fc.property(messySamples, fc.integer({ min: -10, max: 0 }), (samples, offset) => {
      const before = (hour: number) =>
        replay(eachType(samples, (rows) => rows.filter(({ start }) => start < at(offset, hour))));
      const [day, whole] = [TODAY + offset, replay(samples)];
      expect(before(24).get(day)).toEqual(whole.get(day));
      // The morning's judgement is final an hour sooner; only the day's own log can still grow.
      const { workouts, vo2Max, ...morning } = whole.get(day)!;
      expect(before(23.01).get(day)).toMatchObject(morning);
    }),
    SEEDED,
  );
});

test('a higher valid HRV last night never lowers today’s score', () => {
  fc.assert(
    fc.property(messySamples, fc.double({ min: 0, max: 100, noNaN: true }), (samples, rise) => {
      const today = replay(samples).get(TODAY)!;
      fc.pre(today.verdict.score !== null && today.window !== null);
      // A sample that two nights share, or that would become a duplicate, is not just last night's.
      const lastNight = ({ start, value }: any) =>
        start >= today.window!.start && start > at(0, -3) && value >= 3 && value + rise < 300;
      const hrv = samples.hrv.map((sample: any) =>
        lastNight(sample) ? { ...sample, value: sample.value + rise } : sample,
      );
      expect(replay({ ...samples, hrv }).get(TODAY)!.verdict.score).toBeGreaterThanOrEqual(
        today.verdict.score!,
      );
    }),
    SEEDED,
  );
});

test('the ledger adds up to the ring, and no text holds NaN, Infinity, undefined or null', () => {
  fc.assert(
    fc.property(messySamples, (samples) => {
      const records = recordsOf(samples);
      for (const day of records.history.values()) {
        const total = ledgerOf(day)?.lines.reduce((sum, { points }) => sum + points, 0) ?? null;
        expect(total).toBe(day.verdict.score);
        JSON.stringify(reportDay(guidanceFor(records, day.date)), (_, value) => {
          if (typeof value === 'string' || typeof value === 'number')
            expect(`${value}`).not.toMatch(/NaN|Infinity|undefined|null/);
          return value;
        });
      }
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('while a device keeps writing, each night adds one to its count, and a verdict follows', () => {
  const worn = fc.record(
    { Watch: nightsWorn, Ring: nightsWorn, Strap: nightsWorn },
    { requiredKeys: [] },
  );
  let counted = 0;
  fc.assert(
    fc.property(worn, (devices) => {
      const records = judgeSamples(wearing(-130, devices), { zone: ZONE, through: TODAY });
      // What each device's last count promises for its next night. A verdict is the eighth.
      const due = new Map<string | null, number>();
      for (const date of daysFrom(TODAY - 130, TODAY)) {
        const { hrvSources, hrv, verdict } = records.history.get(date)!;
        for (const [source, count] of due) {
          if (hrvSources.all.includes(source!)) due.set(source, Math.min(8, count + 1));
          else due.delete(source);
        }
        if (hrvSources.all.length === 0) continue;
        const shown =
          verdict.score === null ? parseInt(headlineOf(guidanceFor(records, date)).ring.text) : 8;
        // A source that is about to give way shows no count, so it has none to lose.
        expect(Number.isNaN(shown)).toBe(hrv === null);
        if (!hrv) continue;
        if (due.has(hrvSources.chosen)) {
          expect(shown).toBe(due.get(hrvSources.chosen));
          if (shown < 8) counted++;
        }
        due.set(hrvSources.chosen, shown);
      }
    }),
    { ...SEEDED, numRuns: 60 },
  );
  expect(counted).toBeGreaterThan(100);
});
