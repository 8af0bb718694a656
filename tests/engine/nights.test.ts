import { at, dayFrom, measured, replay, slept, TODAY } from '../support/diary';

/** Hours count from today's midnight, so −1 is 23:00 yesterday. */
const sleep = (from: number, to: number, more = {}) => slept(at(0, from), at(0, to), more);
const minutesOf = (...samples: any[]) => dayFrom({ sleep: samples })?.sleep?.minutes ?? null;
const NIGHT = [sleep(-1, 7)];
const hrvOf = (hrv: any[], night: any[] = NIGHT) => dayFrom({ sleep: night, hrv })?.hrv?.ms ?? null;

describe('a night of sleep', () => {
  test.each([
    ['overlapping minutes count once', [sleep(-1, 4), sleep(3, 7)], 480],
    ['a doze 2 h after waking joins the night', [sleep(-1, 6), sleep(8, 9)], 480],
    ['a doze over 2 h after waking is a nap', [sleep(-1, 6), sleep(8.1, 9)], 420],
    ['sleep that ends at 21:00 belongs to the next date', [sleep(-4, -3), sleep(0, 7)], 480],
    ['sleep that ends before 21:00 does not', [sleep(-4, -3.1), sleep(0, 7)], 420],
    ['2 h at night beat less than twice that by day', [sleep(1, 3), sleep(10, 13.9)], 120],
    ['twice as much by day is the night', [sleep(1, 3), sleep(10, 14)], 240],
    [
      'every part of a broken night counts against it',
      [sleep(-2, 0), sleep(3, 5), sleep(10, 17)],
      240,
    ],
    ['under 2 h at night give way to 3 h by day', [sleep(1, 2.9), sleep(10, 13)], 180],
    ['failing that, 1 h at night is the night', [sleep(1, 2), sleep(10, 12.9)], 60],
    ['less is no night', [sleep(1, 1.9), sleep(10, 12.9)], null],
    ['zero-length and backwards rows are ignored', [sleep(3, 3), sleep(7, 1)], null],
  ])('%s', (_, samples, expected) => expect(minutesOf(...samples)).toBe(expected));

  test.each([
    [8, 480],
    [7.9, 600],
  ])('a staged source of %s h against an unstaged 10 h gives %i min', (hours, expected) => {
    expect(minutesOf(sleep(-2, 8, { stage: 'asleep', source: 'App' }), sleep(-1, hours - 1))).toBe(
      expected,
    );
  });

  test('equal sources are settled by name', () => {
    const { sleep: night } = dayFrom({
      sleep: [sleep(0, 7, { source: 'B' }), sleep(-1, 6, { source: 'A' })],
    })!;
    expect(night?.start).toBe(at(0, -1));
  });

  test('unknown stages are null, not zero', () => {
    expect(dayFrom({ sleep: [sleep(-1, 7, { stage: 'asleep' })] })?.sleep?.stages).toBeNull();
  });

  test('a sample’s own zone sets its date', () => {
    const tokyo = slept(at(0, -2, 'Asia/Tokyo'), at(0, 4.5, 'Asia/Tokyo'));
    expect(replay({ sleep: [tokyo] }).get(TODAY)?.sleep).toBeNull();
    expect(replay({ sleep: [{ ...tokyo, zone: 'Asia/Tokyo' }] }).get(TODAY)?.sleep?.minutes).toBe(
      390,
    );
  });
});

describe('overnight HRV', () => {
  test('includes both ends of the night and nothing beyond', () => {
    const times = [at(0, -1) - 1, at(0, -1), at(0, 7), at(0, 7) + 1];
    expect(hrvOf(times.map((time, i) => measured(time, [200, 40, 60, 200][i])))).toBe(50);
  });

  test.each([
    [0.5, 50],
    [0.6, null],
  ])('in a waking of %s h it is %s', (hours, expected) => {
    expect(hrvOf([measured(at(0, 3.2), 50)], [sleep(-1, 3), sleep(3 + hours, 7)])).toBe(expected);
  });

  test('falls back to time in bed, then to 01:00–06:00, with no sleep minutes', () => {
    const hrv = [
      measured(at(0, 0.5), 30),
      measured(at(0, 1), 50),
      measured(at(0, 6), 70),
      measured(at(0, 6.5), 10),
    ];
    expect(dayFrom({ sleep: [sleep(0, 7, { stage: 'inBed' })], hrv })).toMatchObject({
      sleep: null,
      hrv: { ms: 40, samples: 4 },
    });
    expect(dayFrom({ hrv })).toMatchObject({
      sleep: null,
      window: null,
      hrv: { ms: 60, samples: 2 },
    });
  });

  test('drops typed-in values and those outside 3–300 ms', () => {
    const values = [2.9, 3, 300, 300.1, NaN].map((value, i) => measured(at(0, i), value));
    expect(hrvOf([...values, measured(at(0, 5), 90, { typedIn: true })])).toBe(151.5);
  });

  test.each([
    ['the watch', NIGHT, true],
    ['a sleep app', [sleep(-1, 7, { source: 'App' })], false],
    ['nothing, beyond time in bed', [sleep(-1, 7, { stage: 'inBed' })], false],
  ])('with sleep from %s, it knows whether one device wrote both', (_, night, expected) => {
    const day = dayFrom({ sleep: night, hrv: [measured(at(0, 3), 50)] });
    expect(day?.hrvFromSleepSource).toBe(expected);
  });
});

describe('resting heart rate', () => {
  const restingOf = (...restingHr: any[]) =>
    dayFrom({ sleep: NIGHT, restingHr })?.restingHr?.value ?? null;

  test.each([
    [-12, null],
    [-11.9, 50],
    [12, 50],
    [12.1, null],
  ])('ending at hour %s gives %s', (hour, expected) =>
    expect(restingOf(measured(at(0, hour), 50))).toBe(expected),
  );

  test('takes the latest plausible one, and the higher on a tie', () => {
    const [early, late, later] = [at(0, 1), at(0, 2), at(0, 3)];
    expect(
      restingOf(
        measured(early, 70),
        measured(late, 52),
        measured(late, 51),
        measured(later, 24),
        measured(later, 131),
      ),
    ).toBe(52);
  });
});
