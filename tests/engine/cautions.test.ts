import { diary, guide, type Entry } from '../support/diary';

/** Ready today. The flat HRV before it makes every earlier day Easy, unless an entry says otherwise. */
function cautionsWith(entries: Record<number, Entry>, choices = {}, first = -14) {
  const { day } = guide(
    diary(first, (offset) => ({ hrv: offset === 0 ? 80 : 50, ...entries[offset] })),
    choices,
  );
  expect(day.verdict.tier).toBe('ready');
  return day.cautions;
}

const runsOn = (...offsets: number[]) =>
  Object.fromEntries(offsets.map((offset) => [offset, { run: 10 }]));

test.each([
  [{ rhr: 59.9 }, []],
  [{ rhr: 60 }, ['body-signal']],
  [{ sleep: 300 }, []],
  [{ sleep: 299 }, ['body-signal']],
  [{ rhr: 56, sleep: 479 }, ['body-signal']],
])('body-signal: %j gives %j', (today, expected) =>
  expect(cautionsWith({ 0: today })).toEqual(expected),
);

describe('hard-yesterday', () => {
  test.each([
    [{ run: 89 }, false],
    [{ run: 90 }, true],
    [{ run: 120, activity: 'cycle' }, false],
    [{ run: 20, reserve: 0.8, activity: 'cycle' }, true],
    [{ run: 19, reserve: 0.9 }, false],
    [{ run: 60, reserve: 0.79 }, false],
    [{ hrv: 53, run: 20 }, true],
    [{ hrv: 53, run: 20, reserve: 0.65 }, true],
    [{ hrv: 53, run: 20, reserve: 0.64 }, false],
    [{ hrv: 53, run: 40, sleep: 290 }, false],
  ])('after %j: %s', (yesterday, hard) => {
    expect(cautionsWith({ [-1]: yesterday })).toEqual(hard ? ['hard-yesterday'] : []);
  });

  test.each([
    [53, { plan: { kind: 'easy', minutes: 45 } }, false],
    [53, { feeling: 'tired' }, false],
    [53, { plan: { kind: 'quality', style: 'tempo' } }, true],
    [50, { plan: { kind: 'quality', style: 'tempo' } }, true],
  ])('after a run at %i ms with the choice %j: %s', (hrv, choice, hard) => {
    expect(cautionsWith({ [-1]: { hrv, run: 40 } }, { [-1]: choice })).toEqual(
      hard ? ['hard-yesterday'] : [],
    );
  });
});

test.each([
  [[-10, -12, -14, -16], false],
  [[-11, -12, -14, -38], true],
  [[-11, -12, -14, -39], false],
  [[-60, -62, -64, -87], true],
  [[-61, -62, -64, -66], false],
])('back-from-break: runs on %j give %s', (offsets, cautioned) => {
  expect(cautionsWith(runsOn(...offsets), {}, -90)).toEqual(cautioned ? ['back-from-break'] : []);
});

test.each([
  [{ week: 40, today: 49, first: -21 }, true],
  [{ week: 40.1, today: 49, first: -21 }, false],
  [{ week: 40, today: 50, first: -21 }, false],
  [{ week: 40, today: 49, first: -20 }, false],
])('low-week: %j gives %s', ({ week, today, first }, cautioned) => {
  const entries = Object.fromEntries(
    [-7, -6, -5, -4, -3, -2, -1].map((offset) => [offset, { hrv: week }]),
  );
  expect(cautionsWith({ ...entries, 0: { hrv: today } }, {}, first)).toEqual(
    cautioned ? ['low-week'] : [],
  );
});

test.each([
  [-6, ['enough-quality']],
  [-7, []],
])('enough-quality: hard on days −3 and %i gives %j', (offset, expected) => {
  expect(cautionsWith({ [-3]: { run: 90 }, [offset]: { run: 90 } })).toEqual(expected);
});

test('several come in their fixed order, and the session leads with an easy run', () => {
  const samples = diary(-14, {
    0: { hrv: 70, sleep: 280 },
    [-1]: { run: 100 },
    [-4]: { run: 100 },
  });
  const { day, recommendation } = guide(samples);
  expect(day.cautions).toEqual(['body-signal', 'hard-yesterday', 'enough-quality']);
  expect([recommendation?.session.plan.kind, recommendation?.alternative?.plan]).toEqual([
    'quality',
    { kind: 'easy', minutes: 30 },
  ]);
  expect(
    guide(samples, { 0: { plan: recommendation!.session.plan } }).recommendation?.alternative,
  ).toBeNull();
});
