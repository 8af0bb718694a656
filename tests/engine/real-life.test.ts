/** A swapped day, time off, a race and the runner's own choice. Today is a Wednesday, and Ready. */
import { emptyEntry, withAdjustment, withFeeling } from '@/engine/log';
import { afterFeeling, ailmentOn, asOfToday, NEW_RUNNER } from '@/engine/runner';
import { weekDays } from '@/engine/week/this-week';
import { choiceWarning } from '@/wording/choice-text';
import { moveText } from '@/wording/days-ahead-text';
import { joiningWords } from '@/wording/joining-text';
import { loadStatus } from '@/wording/load-text';
import { whyText } from '@/wording/reason-text';
import { comebackLine, otherCautions, recordedText } from '@/wording/recommendation-text';
import { sessionTitle } from '@/wording/session-text';
import { diary, guide, plansFrom, sessionOf, TODAY, type Entry } from '../support/diary';

type Days = (offset: number) => Entry | false | undefined;

const samples = (days: Days, first = -60) =>
  diary(first, (offset) => ({ hrv: offset === 0 ? 52 : 50, reserve: 0.6, ...days(offset) }));
const morning = (days: Days, plans = {}, said = {}, told = {}) =>
  guide(samples(days), said, { plans: plansFrom(plans), ...told });

/** Two hours every other day, up to that one. */
const runsUntil =
  (last: number): Days =>
  (offset) =>
    offset <= last && (offset - last) % 2 === 0 && { run: 120 };
const only =
  (entries: Record<number, Entry>): Days =>
  (offset) =>
    entries[offset];

describe('a session done early', () => {
  test.each([
    [-3, 88, 'easy-40', 'easy 45'],
    [-3, 87, 'easy-40', 'long 110'],
    [-4, 110, 'easy-40', 'long 110'],
    [-1, 100, 'easy-80', 'long 110'],
  ])('on day %i, %i min where %s was planned, leaves %s', (offset, run, own, expected) => {
    expect(sessionOf(morning(only({ [offset]: { run } }), { [offset]: own, 0: 'long-110' }))).toBe(
      expected,
    );
  });

  test('need only be as long as the taper made it', () => {
    const told = { races: [{ date: TODAY + 7, distance: 'marathon' }] };
    const guidance = morning(
      only({ [-1]: { run: 85 } }),
      { [-1]: 'easy-40', 0: 'long-130' },
      {},
      told,
    );
    expect([sessionOf(guidance), whyText(guidance)]).toEqual([
      'easy 35',
      'You did your long run yesterday.',
    ]);
  });

  test('says so, and nothing waits', () => {
    const guidance = morning(only({ [-2]: { run: 50, reserve: 0.82 } }), {
      [-2]: 'off',
      0: 'quality-60',
      2: 'easy-40',
    });
    expect([sessionOf(guidance), whyText(guidance), moveText(guidance)]).toEqual([
      'easy 45',
      'You did your quality session on Monday.',
      'Nothing.',
    ]);
  });

  test('is not one that made up for an earlier day', () => {
    const plans = { [-3]: 'quality-50', [-2]: 'easy-40', 0: 'quality-60' };
    expect(sessionOf(morning(only({ [-2]: { run: 50, reserve: 0.82 } }), plans))).toBe(
      'quality 60',
    );
  });
});

test.each([
  [12, 'planned', 'A 12 min run is recorded so far.'],
  [65, 'planned', 'A 1 h 05 run is recorded so far.'],
  [66, 'run', 'A 1 h 06 run is recorded today.'],
])('%i min on the day of a 110 min long run leave it %s', (run, state, text) => {
  const guidance = morning(only({ 0: { run } }), { 0: 'long-110' });
  expect([weekDays(guidance)[2].training, recordedText(guidance)]).toMatchObject([
    { kind: 'long', state },
    text,
  ]);
});

describe('a return', () => {
  /** Twenty days injured, and then 90 min every third day. */
  const onDay = (day: number, plan?: string) =>
    guide(
      samples(
        (offset) =>
          offset > -day
            ? offset < 0 && (offset + day) % 3 === 1 && { run: 90 }
            : runsUntil(-day - 20)(offset),
        -90,
      ),
      { [-day - 19]: { feeling: 'injured' }, [1 - day]: { feeling: 'good' } },
      plan
        ? { plans: plansFrom({ 0: plan }), week: Array(7).fill({ kind: 'easy', minutes: 90 }) }
        : {},
    );

  test.each([
    [1, 'quality-60', 'easy 30'],
    [2, 'easy-60', 'walk 20'],
    [3, 'easy-30', 'easy 20'],
    [10, 'long-120', 'easy 45'],
    [11, 'long-120', 'long 90'],
    [19, 'quality-60', 'quality 45'],
    [21, 'long-120', 'long 105'],
    [3, undefined, 'easy 30'],
  ])('from an injury, on day %i with %s planned, is %s', (day, plan, expected) =>
    expect(sessionOf(onDay(day, plan))).toBe(expected),
  );

  test('says where the runner is, and that a light load is right', () => {
    const guidance = onDay(4, 'easy-60');
    expect([whyText(guidance), joiningWords(guidance), loadStatus(guidance)]).toEqual([
      'Day 4 of 20 back. Half length for now.',
      'but just back from injury',
      expect.stringContaining('as expected in a return'),
    ]);
  });

  test.each([
    [3, 0],
    [2, 11],
  ])('%i of the usual daily runs in 11 days give one of %i days', (runs, days) => {
    const { comebacks } = morning((offset) => offset < -11 + runs && { run: 40 });
    expect(comebacks[0]?.days ?? 0).toBe(days);
  });

  test('needs four runs before the break, and lasts six weeks after one of any length', () => {
    const after = (...offsets: number[]) =>
      guide(samples((offset) => offsets.includes(offset) && { run: 40 }, -210)).comebacks;
    expect(after(-20, -22, -24)).toEqual([]);
    expect(after(-200, -202, -204, -206)).toMatchObject([{ day: 1, days: 42 }]);
    expect(after(-2, -4, -200, -202, -204, -206)).toMatchObject([{ day: 5, days: 42 }]);
  });

  test('does not begin with a lone jog', () => {
    const afterJog = (ago: number) =>
      morning((offset) => (offset === -ago ? { run: 20 } : runsUntil(-ago - 15)(offset))).comebacks;
    expect([afterJog(7), afterJog(8)]).toMatchObject([[{ day: 8 }], [{ day: 1 }]]);
  });

  test('from an illness is half and then three quarters, within 45 min', () => {
    const cleared = (ago: number, plan: string) =>
      sessionOf(
        morning(
          only({ [-20]: { run: 120 } }),
          { 0: plan },
          { [-ago - 4]: { feeling: 'unwell' }, [-ago]: { feeling: 'good' } },
        ),
      );
    expect([
      cleared(1, 'easy-40'),
      cleared(2, 'easy-40'),
      cleared(3, 'long-120'),
      cleared(4, 'long-120'),
    ]).toEqual(['easy 20', 'easy 30', 'easy 45', 'long 120']);
  });

  test('gives the same run on Easy and without a reading as on Ready, and says why', () => {
    const on = (hrv: number | null) =>
      morning((offset) => (offset === 0 ? { hrv } : runsUntil(-40)(offset)));
    for (const guidance of [51, 50, null].map(on))
      expect([sessionOf(guidance), comebackLine(guidance) ?? whyText(guidance)]).toEqual([
        'easy 30',
        expect.stringMatching(/^Day 1 of 4\d back/),
      ]);
  });
});

describe('the taper', () => {
  const before = (days: number, plan: string, distance: string) =>
    sessionOf(morning(() => false, { 0: plan }, {}, { races: [{ date: TODAY + days, distance }] }));

  test.each([
    [
      'long-120',
      'marathon',
      { 15: 'long 120', 14: 'long 80', 7: 'long 80', 6: 'easy 60', 1: 'easy 20', 0: 'race' },
    ],
    ['quality-60', 'ultra', { 7: 'quality 45', 4: 'quality 30', 3: 'easy 30' }],
    ['easy-30', 'half', { 8: 'easy 30', 7: 'easy 25', 6: 'easy 20' }],
    ['easy-60', '5k', { 4: 'easy 60', 3: 'easy 30' }],
    ['off', '10k', { 1: 'off', 0: 'race' }],
  ])('answers %s before a %s', (plan, distance, byDays) => {
    expect(Object.keys(byDays).map((days) => before(Number(days), plan, distance))).toEqual(
      Object.values(byDays),
    );
  });

  test('ends in the race, unless the runner is unwell or injured', () => {
    const races = [{ date: TODAY, distance: 'half' }];
    const felt = (feeling: string) =>
      sessionOf(morning(() => false, {}, { 0: { feeling } }, { races }));
    expect(['tired', 'unwell', 'injured'].map(felt)).toEqual(['race', 'off', 'off']);
  });

  test('a gentle run on the race’s date is the race', () => {
    const guidance = morning(
      only({ [-2]: { run: 25 } }),
      {},
      {},
      { races: [{ date: TODAY - 2, distance: '5k' }] },
    );
    expect(joiningWords(guidance)).toBe('but 2 days after a race');
  });
});

describe('the limits', () => {
  const runs =
    (count: number, run: number): Days =>
    (offset) =>
      offset < 0 && offset >= -2 * count && offset % 2 === 0 && { run };

  test.each([
    [4, 60, 'long-150', 'long 70'],
    [3, 60, 'long-150', 'long 150'],
    [4, 15, 'easy-60', 'easy 30'],
    [1, 15, undefined, 'easy 20'],
  ])('after %i runs of %i min, %s is %s', (count, run, plan, expected) =>
    expect(sessionOf(morning(runs(count, run), plan ? { 0: plan } : {}))).toBe(expected),
  );

  test('a race, or a run left recording, is not the longest, and the full length is one tap away', () => {
    for (const reserve of [0.8, 0.25]) {
      const guidance = morning(
        (offset) => (offset === -20 ? { run: 230, reserve } : runs(14, 60)(offset)),
        { 0: 'long-150' },
      );
      expect([sessionOf(guidance), guidance.recommendation.instead?.durationMin]).toEqual([
        'long 70',
        150,
      ]);
    }
  });

  test('without a plan, an occasional runner gets no third day in a row, and nobody quality before a hard day', () => {
    expect(whyText(morning(only({ [-1]: { run: 30 }, [-2]: { run: 30 } })))).toMatch(
      /two days in a row/,
    );
    expect(sessionOf(morning(() => false, { 1: 'long-100' }))).toBe('easy 45');
  });

  test('weekly running is over the days that are known', () => {
    const guidance = guide(
      samples((offset) => [-7, -5, -4, -2].includes(offset) && { run: 68.5 }, -7),
    );
    expect(sessionTitle(guidance.recommendation.session)).toBe('5 × 3 min intervals');
  });
});

describe('Adjust', () => {
  const choosing = (adjusted: object, days: Days) =>
    choiceWarning(morning(days, {}, { 0: { adjusted } }));

  test('says what this morning makes of a choice', () => {
    const long = { kind: 'long', minutes: 100 };
    expect([
      choosing(long, () => false),
      choosing(long, only({ [-3]: { run: 100 } })),
      choosing(long, only({ 0: { hrv: 45 } })),
      choosing({ kind: 'quality', style: 'tempo', minutes: 40 }, only({ [-1]: { run: 100 } })),
    ]).toEqual([
      null,
      'With last Sunday’s, it is your second long run in a week.',
      'Your body is still recovering, so this morning would make it a day off.',
      'You ran 1 h 40 yesterday, so this morning would make it an easy run.',
    ]);
  });

  test('the first choice outlives one that was made and taken back while tired', () => {
    const first = { kind: 'easy', minutes: 60 } as const;
    const tired = withFeeling(withAdjustment(emptyEntry(TODAY), first), 'tired');
    const takenBack = withAdjustment(withAdjustment(tired, { kind: 'off' }), null);
    expect(withFeeling(takenBack, null).adjusted).toEqual(first);
  });
});

test.each(['unwell', 'injured'] as const)(
  '%s holds when said twice, and when the date goes back',
  (ailment) => {
    const told = afterFeeling(afterFeeling(NEW_RUNNER, TODAY, ailment), TODAY, ailment);
    expect([ailmentOn(told, TODAY), ailmentOn(asOfToday(told, TODAY - 1), TODAY - 1)]).toEqual([
      ailment,
      ailment,
    ]);
  },
);

test('low nights from weeks ago are named, and not called this week', () => {
  const guidance = morning((offset) => ({
    hrv: offset === 0 ? 48 : offset > -21 ? null : offset > -28 ? 38 : 50,
  }));
  expect(whyText(guidance)).toContain('Your HRV averaged 38 ms from 21 May to 27 May');
});

test('without a reading, a caution shows even when it changes nothing', () => {
  const guidance = morning(only({ [-1]: { run: 100 }, 0: { hrv: null } }));
  expect([sessionOf(guidance), otherCautions(guidance)]).toMatchObject([
    'easy 30',
    [{ kind: 'hard-yesterday' }],
  ]);
});
