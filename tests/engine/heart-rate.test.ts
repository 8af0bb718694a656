import * as fc from 'fast-check';

import { averageHeartRate, heartRateWindow, movingSpans } from '@/engine/readings/heart-rate';
import { MINUTE } from '@/engine/support/calendar';

const NOON = Date.UTC(2026, 5, 16, 12);
const at = (minute) => NOON + minute * MINUTE;
const span = (from, to) => ({ start: at(from), end: at(to) });
const sample = (value, from, to = from) => ({ ...span(from, to), value });
const pause = (minute) => ({ at: at(minute), paused: true });
const resume = (minute) => ({ at: at(minute), paused: false });
const everyMinute = (value, from, to) =>
  Array.from({ length: to - from }, (_, index) => sample(value, from + index));

const HOUR_RUN = span(0, 60);

describe('moving time', () => {
  test.each([
    ['no pause', [], [span(0, 60)]],
    ['a pause', [pause(10), resume(15)], [span(0, 10), span(15, 60)]],
    ['a pause that is never resumed', [pause(50)], [span(0, 50)]],
    ['a pause within a pause', [pause(10), pause(12), resume(15)], [span(0, 10), span(15, 60)]],
    ['a resumption without a pause', [resume(5)], [span(0, 60)]],
    ['events outside the workout', [pause(-9), resume(-5), pause(70), resume(80)], [span(0, 60)]],
    ['a pause of no length', [resume(10), pause(10)], [span(0, 60)]],
    ['a resumption of no length', [pause(10), pause(20), resume(20)], [span(0, 10)]],
    ['a pause from the start', [pause(0)], []],
  ])('with %s', (_, events, moving) => {
    expect(movingSpans(HOUR_RUN, events)).toEqual(moving);
  });
});

describe('the average', () => {
  test.each([
    ['weighs by time, not by count', [sample(120, 0, 45), ...everyMinute(160, 45, 60)], 130],
    ['counts at exactly half coverage', [sample(150, 0, 30)], 150],
    ['is null just under half coverage', [sample(150, 0, 29.9)], null],
    ['is null without samples', [], null],
    ['lets a reading cover 3 minutes', [sample(150, 0, 27), sample(150, 40)], 150],
    ['and no longer', [sample(150, 0, 26.9), sample(150, 40)], null],
    ['leaves out the time before and after', [sample(90, -2), sample(150, 31, 90)], 148],
    ['ignores impossible values', [sample(150, 0, 60), sample(0, 5), sample(255, 9)], 150],
    ['returns to a long sample after a short one', [sample(170, 0, 60), sample(110, 5)], 167],
    ['prefers the shorter of two that start together', [sample(170, 0, 60), sample(110, 0)], 167],
    ['splits a tie between devices', [...everyMinute(140, 0, 60), ...everyMinute(150, 0, 60)], 145],
    ['counts overlapping time once', [sample(150, 0, 20), sample(151, 5, 25)], null],
  ])('%s', (_, samples, average) => {
    expect(averageHeartRate([HOUR_RUN], samples)).toBe(average);
  });

  test('leaves out pauses, from the average and from the time to cover', () => {
    const moving = movingSpans(HOUR_RUN, [pause(10), resume(50)]);
    expect(averageHeartRate(moving, [sample(160, 0, 10), sample(80, 10, 50)])).toBe(160);
  });

  test('is null without moving time', () => {
    expect(averageHeartRate([], [sample(150, 0, 60)])).toBeNull();
  });

  test('takes a day of samples a second apart, with a pause every other second', () => {
    const seconds = Array.from({ length: 86_400 }, (_, second) => second / 60);
    const events = seconds.map((minute, index) => (index % 2 ? pause(minute) : resume(minute)));
    const samples = seconds.map((minute, index) => sample(index % 2 ? 90 : 150, minute));
    expect(averageHeartRate(movingSpans(span(0, 1440), events), samples)).toBeCloseTo(150);
  });
});

test('samples are wanted from 3 minutes before a workout, for a day at most', () => {
  expect(heartRateWindow(HOUR_RUN)).toEqual(span(-3, 60));
  expect(heartRateWindow(span(0, 94 * 60))).toEqual(span(-3, 24 * 60));
});

describe('for any samples and pauses', () => {
  const check = (property) => fc.assert(property, { seed: 20260617, numRuns: 1000 });
  const anyMinute = fc.integer({ min: -5, max: 65 });
  const anyLength = fc.oneof(fc.constant(0), fc.nat(40));
  const anySamples = fc.array(
    fc
      .tuple(fc.constantFrom(20, 95.3, 140, 141.7, 188), anyMinute, anyLength)
      .map(([value, from, length]) => sample(value, from, from + length)),
    { maxLength: 40, size: 'max' },
  );
  const anyEvents = fc.array(fc.oneof(anyMinute.map(pause), anyMinute.map(resume)));
  /** A list, and the same in another order with some of it repeated. */
  const withJumble = (lists) =>
    lists.chain((list) =>
      fc.subarray(list).chain((repeats) => {
        const all = [...list, ...repeats.map((item) => ({ ...item }))];
        return fc.tuple(fc.constant(list), fc.shuffledSubarray(all, { minLength: all.length }));
      }),
    );
  const average = (events, samples) => averageHeartRate(movingSpans(HOUR_RUN, events), samples);

  test('order and duplicates change nothing', () => {
    check(
      fc.property(withJumble(anyEvents), withJumble(anySamples), (events, samples) => {
        expect(movingSpans(HOUR_RUN, events[1])).toEqual(movingSpans(HOUR_RUN, events[0]));
        expect(average(events[1], samples[1])).toBe(average(events[0], samples[0]));
      }),
    );
  });

  test('a sample from after the workout changes nothing, and no sample is altered', () => {
    check(
      fc.property(anyEvents, anySamples, fc.nat(9), (events, samples, later) => {
        const before = JSON.stringify(samples);
        const expected = average(events, samples);
        expect(average(events, [sample(200, 60 + later), ...samples])).toBe(expected);
        expect(JSON.stringify(samples)).toBe(before);
      }),
    );
  });

  test('it agrees with looking at each minute by itself', () => {
    const rateAt = (instant, samples) => {
      const reach = ({ start, end }) => Math.max(end, start + 3 * MINUTE);
      const [best, ...others] = samples
        .filter((s) => s.value >= 30 && s.start <= instant && instant < reach(s))
        .sort((a, b) => b.start - a.start || reach(a) - reach(b));
      if (!best) return [];
      const tied = others.filter((s) => s.start === best.start && reach(s) === reach(best));
      return [mean([...new Set([best, ...tied].map(({ value }) => value))])];
    };
    const mean = (values) => values.reduce((a, b) => a + b) / values.length;
    let averaged = 0;
    check(
      fc.property(anyEvents, anySamples, (events, samples) => {
        const moving = movingSpans(HOUR_RUN, events);
        const minutes = Array.from({ length: 60 }, (_, minute) => at(minute)).filter((instant) =>
          moving.some(({ start, end }) => start <= instant && instant < end),
        );
        const rates = minutes.flatMap((instant) => rateAt(instant, samples));
        const counts = rates.length > 0 && rates.length >= minutes.length / 2;
        expect(average(events, samples)).toEqual(counts ? expect.closeTo(mean(rates), 9) : null);
        averaged += Number(counts);
      }),
    );
    expect(averaged).toBeGreaterThan(300);
  });
});
