import * as fc from 'fast-check';

import { bucketingOf, heartRatesOf } from '@/engine/readings/heart-rate';
import { MINUTE } from '@/engine/support/calendar';
import { mean } from '@/engine/support/stats';

const NOON = Date.UTC(2026, 5, 16, 12);
const at = (minute) => NOON + minute * MINUTE;
const span = (from, to) => ({ start: at(from), end: at(to) });
const pause = (minute) => ({ at: at(minute), paused: true });
const resume = (minute) => ({ at: at(minute), paused: false });
const times = (count, bpm) => Array(count).fill(bpm);

/** Of a workout with these 3-minute averages in turn; null is a bucket without one. */
function ratesOf(minutes, averages, events = [], activity = 'run') {
  const buckets = averages
    .map((value, index) => ({ ...span(3 * index, 3 * index + 3), value }))
    .filter(({ value }) => value !== null);
  return heartRatesOf(activity, buckets, bucketingOf(span(0, minutes), events));
}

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
    expect(bucketingOf(HOUR_RUN, events).spans).toEqual(moving);
  });
});

test.each([
  [6, 3, 6],
  [6.5, 4, 6.5],
  [94, 47, 94],
  [9000, 84, 168],
])('a workout of %d h has buckets of %d min, over %d h', (hours, bucketMin, hoursRead) => {
  expect(bucketingOf(span(0, hours * 60), [])).toEqual({
    spans: [span(0, hoursRead * 60)],
    anchor: NOON,
    bucketMin,
  });
});

describe('the average', () => {
  test.each([
    ['weighs a short last bucket by its time', 10, [140, 140, 140, 180], 144],
    ['counts at exactly half coverage', 60, times(10, 150), 150],
    ['is null just under half coverage', 60.1, times(10, 150), null],
    ['is null without buckets', 60, [], null],
    ['leaves out the time after the workout', 6, [150, 150, 90], 150],
    ['ignores impossible values', 12, [150, 0, 255, 150], 150],
  ])('%s', (_, minutes, averages, average) => {
    expect(ratesOf(minutes, averages).averageHr).toBe(average);
  });

  test('leaves out pauses, from the average and from the time to cover', () => {
    const averages = [160, 80, null, null, null, null, null, 150];
    expect(ratesOf(24, averages, [pause(3), resume(21)]).averageHr).toBe(155);
  });

  test('is null without moving time', () => {
    expect(ratesOf(60, times(20, 150), [pause(0)]).averageHr).toBeNull();
  });
});

describe('the hardest minutes', () => {
  const WARM_UP = times(4, 130);

  test.each([
    ['are the third highest average', 30, [...WARM_UP, 175, 140, 171, 140, 173, 135], 171],
    ['are not two high averages', 30, [...WARM_UP, 184, 184, 140, 139, 138, 135], 140],
    ['leave out a lock on cadence in the opening', 30, [...times(4, 184), ...times(6, 140)], 140],
    ['count a short last bucket for its time', 22, [...WARM_UP, 140, 170, 171, 172], 140],
    ['need 9 minutes after the first 10', 19, times(7, 170), 170],
    ['are unknown in a shorter run', 18.9, times(7, 170), null],
    ['ignore impossible values', 30, [...WARM_UP, 255, 255, 255, 140, 140, 140], 140],
    ['are unknown from a few readings', 60, [...times(4, null), 170, 170, 170], null],
  ])('%s', (_, minutes, averages, hardest) => {
    expect(ratesOf(minutes, averages).hardestHr).toBe(hardest);
  });

  test('count only the moving time of a bucket', () => {
    const averages = [...WARM_UP, 170, 170, 170, 140];
    expect(ratesOf(24, averages, [pause(13), resume(14)]).hardestHr).toBe(140);
  });

  test('are for runs alone', () => {
    expect(ratesOf(30, times(10, 150), [], 'cycle')).toEqual({ averageHr: 150, hardestHr: null });
  });
});

describe('for any averages and pauses', () => {
  const check = (property) => fc.assert(property, { seed: 20260617, numRuns: 1000 });
  const anyMinute = fc.integer({ min: -5, max: 65 });
  const anyEvents = fc.array(fc.oneof(anyMinute.map(pause), anyMinute.map(resume)));
  const anyAverages = fc.array(fc.option(fc.integer({ min: 90, max: 190 })), {
    minLength: 20,
    maxLength: 20,
  });

  test('the order of events and their duplicates change nothing', () => {
    const withJumble = anyEvents.chain((events) => {
      const twice = [...events, ...events];
      return fc.tuple(fc.constant(events), fc.shuffledSubarray(twice, { minLength: twice.length }));
    });
    check(
      fc.property(withJumble, ([events, jumbled]) => {
        expect(bucketingOf(HOUR_RUN, jumbled)).toEqual(bucketingOf(HOUR_RUN, events));
      }),
    );
  });

  test('both rates agree with looking at each minute by itself', () => {
    let found = 0;
    check(
      fc.property(anyEvents, anyAverages, (events, averages) => {
        const { spans } = bucketingOf(HOUR_RUN, events);
        const moving = Array.from({ length: 60 }, (_, minute) => minute).filter((minute) =>
          spans.some(({ start, end }) => start <= at(minute) && at(minute) < end),
        );
        const ratesIn = (minutes) =>
          minutes.flatMap((minute) => averages[Math.floor(minute / 3)] ?? []);
        const all = ratesIn(moving);
        const late = ratesIn(moving.filter((minute) => minute >= 10)).sort((a, b) => b - a);
        const counts = all.length > 0 && all.length >= moving.length / 2;
        expect(ratesOf(60, averages, events)).toEqual({
          averageHr: counts ? expect.closeTo(mean(all), 8) : null,
          hardestHr: counts ? (late[8] ?? null) : null,
        });
        found += Number(counts && late.length >= 9);
      }),
    );
    expect(found).toBeGreaterThan(300);
  });
});
