/** The runner's own week. Today is a Wednesday. */
import { weekDays } from '@/engine/week/this-week';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { loadStatus } from '@/wording/load-text';
import { whyText } from '@/wording/reason-text';
import { ifGoodText } from '@/wording/recommendation-text';
import { diary, guide, sessionOf, weekFrom, type Entry } from '../support/diary';

/** On a flat 50 ms, whose SD counts as 1. */
const MORNINGS = {
  ready: { hrv: 51 },
  steady: { hrv: 50 },
  unsteady: { hrv: 48.8 },
  rest: { hrv: 49.5, sleep: 400 },
  none: { hrv: null },
};

function morning(week: string, entries: Record<number, Entry>, said = {}) {
  const samples = diary(-12, (offset) => ({ hrv: 50, ...entries[offset] }));
  return guide(samples, said, { week: weekFrom(week) });
}

const wednesday = (day: string) => `off off ${day} off off off off`;

test.each([
  ['off', ['off', 'off', 'off', 'off', 'off']],
  ['easy-60', ['easy 60', 'easy 60', 'easy 30', 'walk 30', 'easy 60']],
  ['easy-20', ['easy 20', 'easy 20', 'easy 20', 'walk 30', 'easy 20']],
  ['quality-60', ['quality 60', 'easy 60', 'easy 30', 'walk 30', 'easy 60']],
  ['long-120', ['long 120', 'long 120', 'long 80', 'walk 30', 'long 120']],
])(
  'a planned %s on a Ready, steady, unsteady, Rest and verdictless morning',
  (planned, expected) => {
    expect(
      Object.values(MORNINGS).map((today) => sessionOf(morning(wednesday(planned), { 0: today }))),
    ).toEqual(expected);
  },
);

describe('Good', () => {
  const good = (planned: string, today: Entry, more = {}) =>
    sessionOf(morning(wednesday(planned), { 0: today, ...more }, { 0: { feeling: 'good' } }));

  test.each([
    ['easy-60', ['easy 60', 'easy 60', 'easy 60', 'easy 30', 'easy 60']],
    ['quality-60', ['quality 60', 'quality 60', 'easy 60', 'easy 30', 'quality 60']],
    ['long-120', ['long 120', 'long 120', 'long 120', 'long 80', 'long 120']],
  ])('moves each morning one column toward a planned %s', (planned, expected) =>
    expect(Object.values(MORNINGS).map((today) => good(planned, today))).toEqual(expected),
  );

  test('moves nothing under a caution, or on a second Rest day', () => {
    expect(good('quality-60', MORNINGS.steady, { [-1]: { run: 100 } })).toBe('easy 60');
    expect(good('long-120', MORNINGS.rest, { [-1]: { hrv: 49, sleep: 400 } })).toBe('walk 30');
  });

  test('is pointed out only when it would change the session', () => {
    const hint = (planned: string, entries = {}) =>
      ifGoodText(morning(wednesday(planned), entries));
    expect([hint('quality-60'), hint('long-120', { 0: MORNINGS.rest })]).toEqual([
      'Tap Good for 6 × 1 min intervals.',
      'Tap Good for an 80 min long run.',
    ]);
    expect([hint('easy-60'), hint('quality-60', { [-1]: { run: 100 } })]).toEqual([null, null]);
  });
});

test.each([
  [60, [29, 1, 20]],
  [30, [11, 1, 8]],
])('%i planned minutes of quality are laid out as %j', (minutes, blocks) => {
  const { session } = morning(wednesday(`quality-${minutes}`), {
    0: MORNINGS.ready,
  }).recommendation;
  expect(session.blocks.map((block) => block.minutes)).toEqual(blocks);
});

test('a body signal shortens a long run, whatever the verdict', () => {
  expect(sessionOf(morning(wednesday('long-120'), { 0: { hrv: 60, sleep: 280 } }))).toBe('long 80');
});

test('after a race no run is over 45 min, the first three days are walks, and nothing moves', () => {
  const after = (days: number) =>
    morning(wednesday('long-120'), { [-days]: { run: 210, reserve: 0.8 } });
  expect([3, 4].map((days) => sessionOf(after(days)))).toEqual(['walk 20', 'easy 45']);
  expect([moveText(after(4)), keepText(after(4))]).toEqual([
    'Nothing needs making up.',
    'Runs easy and at most 45 min, through next Wednesday.',
  ]);
});

test('the plan is never cut to fit the range, and the card says when it goes above', () => {
  const samples = diary(-45, (offset) => ({ hrv: 50, run: offset % 7 === -3 ? 120 : 0 }));
  const guidance = guide(samples, {}, { week: weekFrom(wednesday('easy-60')) });
  expect([sessionOf(guidance), loadStatus(guidance)]).toEqual([
    'easy 60',
    'Load 1.00× now, above range tomorrow',
  ]);
});

test.each(['intervals', 'tempo'])('planned %s keep their length, however short', (qualityPref) => {
  for (const minutes of [10, 15, 20, 25]) {
    const told = { qualityPref, week: weekFrom(wednesday(`quality-${minutes}`)) };
    const { session } = guide(diary(-7, { 0: { hrv: 60 } }), {}, told).recommendation;
    expect(session.durationMin).toBe(minutes);
    expect(Math.min(session.blocks[0]!.minutes, session.blocks[2]!.minutes)).toBeGreaterThanOrEqual(
      2,
    );
  }
});

test('a day of another sport suggests no run, is never a day off, and takes no moved session', () => {
  const on = (today: Entry) =>
    morning('off long-120 other off off off off', { [-1]: MORNINGS.rest, 0: today });
  expect(
    [MORNINGS.ready, { hrv: 45 }].map(on).map((each) => [sessionOf(each), whyText(each)]),
  ).toEqual([
    ['other', 'No run in your plan.'],
    ['other', 'Your body is still recovering, so keep it gentle.'],
  ]);
});

describe('a quality session that gave way', () => {
  const WEEK = 'off quality-50 easy-40 easy-40 off easy-30 long-130';

  test('leads on a Ready, planned-easy day, and the week card shows both ends', () => {
    const guidance = morning(WEEK, { 0: MORNINGS.ready });
    expect([sessionOf(guidance), whyText(guidance)]).toEqual([
      'quality 50',
      'Moved from yesterday.',
    ]);
    expect(
      weekDays(guidance).map(({ training }) => training && `${training.kind} ${training.state}`),
    ).toEqual([
      null,
      'quality gave-way',
      'quality moved',
      'easy planned',
      'off planned',
      'easy planned',
      'long planned',
    ]);
  });

  test('waits otherwise, and Move and Keep name real things', () => {
    const guidance = morning(WEEK, {});
    expect([sessionOf(guidance), moveText(guidance), keepText(guidance)]).toEqual([
      'easy 40',
      'Yesterday’s intervals, to tomorrow if you are Ready.',
      'Sunday’s long run, 2 h 10.',
    ]);
  });

  test.each([
    ['it is the eve of a long run', 'off quality-50 easy-40 long-100 off off off', {}, {}],
    ['the card led with it', WEEK, {}, { [-1]: { feeling: 'good' } }],
    [
      'it was run anyway',
      'quality-50 off easy-40 off off off off',
      { [-2]: { run: 40, reserve: 0.85 } },
      {},
    ],
    [
      'the runner was unwell',
      'off off easy-40 off quality-50 off off',
      {},
      { [-5]: { feeling: 'unwell' }, [-4]: { feeling: 'good' } },
    ],
  ])('does not lead when %s', (_, week, entries, said) =>
    expect(sessionOf(morning(week, { ...entries, 0: MORNINGS.ready }, said))).toBe('easy 40'),
  );

  test('is told from its namesake in another week', () => {
    expect(moveText(morning('off off off easy-40 off off quality-50', {}))).toMatch(
      /^Last Sunday’s/,
    );
    expect(moveText(morning('easy-40 off quality-50 off off off off', {}))).toMatch(
      /to next Monday/,
    );
  });

  test('does not come back after an illness', () => {
    const said = { [-4]: { feeling: 'unwell' }, [-3]: { feeling: 'good' } };
    expect(
      sessionOf(morning('off off easy-40 off quality-50 off off', { 0: MORNINGS.ready }, said)),
    ).toBe('easy 40');
  });

  test('waits six days', () => {
    expect(
      sessionOf(morning('off off easy-40 quality-50 off off off', { 0: MORNINGS.ready })),
    ).toBe('easy 40');
    expect(
      sessionOf(morning('off off easy-40 off quality-50 off off', { 0: MORNINGS.ready })),
    ).toBe('quality 50');
  });
});

describe('a long run that gave way', () => {
  const after = (week: string, ago: number, today: Entry = {}) =>
    morning(week, { [-ago]: { hrv: 50, sleep: 400, rhr: 60 }, 0: today });

  test('leads on a planned-easy day for two days', () => {
    expect(sessionOf(after('long-120 off easy-40 off off off off', 2))).toBe('long 120');
    expect(sessionOf(after('off off easy-40 off off off long-120', 3))).toBe('easy 40');
  });

  test('is only offered on a planned day off', () => {
    expect(sessionOf(after('off long-120 off off off off off', 1))).toBe('off');
    expect(moveText(morning(wednesday('long-120'), { 0: MORNINGS.rest }))).toBe(
      'Today’s long run, to tomorrow only if you want it.',
    );
  });

  test('says why when it is withheld', () => {
    expect(
      moveText(after('long-120 off easy-40 off off off off', 2, { hrv: 60, sleep: 280 })),
    ).toBe('Nothing: Monday’s long run is let go. You slept 4 h 40.');
  });

  test('is still called moved and long when it is shortened', () => {
    const runs = Object.fromEntries([-12, -10, -8, -6].map((offset) => [offset, { run: 60 }]));
    const entries = { ...runs, [-1]: MORNINGS.rest, 0: { run: 70 } };
    const guidance = morning('off long-120 easy-40 off off off off', entries);
    expect([sessionOf(guidance), weekDays(guidance)[2].training?.kind]).toEqual([
      'long 70',
      'long',
    ]);
    expect(whyText(guidance)).toMatch(/^Moved from yesterday. Your longest recent run is 1 h/);
  });

  test('is never booked on the same day as moved intervals, and Keep promises none that it spoils', () => {
    const both = morning('off quality-50 long-120 easy-40 off easy-40 off', { 0: MORNINGS.rest });
    expect(moveText(both)).toBe(
      'Today’s long run, to tomorrow unless it is a Rest day. Yesterday’s intervals, to Saturday if you are Ready.',
    );
    const spoilt = morning('off off long-120 easy-40 quality-50 off off', { 0: MORNINGS.rest });
    expect(keepText(spoilt)).toBe('Friday’s easy run, 50 min, if you have recovered.');
  });

  test('does not lead on a Rest day', () => {
    expect(sessionOf(after('off long-120 easy-40 off off off off', 1, MORNINGS.rest))).toBe(
      'walk 30',
    );
  });
});
