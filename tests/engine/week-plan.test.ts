/** The runner's own week. Today is a Wednesday. */
import { outlineKey } from '@/engine/session/outline';
import { weekdayOf } from '@/engine/support/calendar';
import { learnedWeek } from '@/engine/week/learned-week';
import { thisWeek } from '@/engine/week/this-week';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { loadStatus } from '@/wording/load-text';
import { whyText } from '@/wording/recommendation-text';
import { diary, guide, TODAY, weekFrom, type Entry } from '../support/diary';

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

const nameOf = ({ recommendation: { session } }: any) =>
  `${session.outline.kind} ${session.durationMin ?? ''}`.trim();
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
      Object.values(MORNINGS).map((today) => nameOf(morning(wednesday(planned), { 0: today }))),
    ).toEqual(expected);
  },
);

test('Good confirms a planned quality session on a steady morning, and on no other', () => {
  const good = (today: Entry, more = {}) =>
    nameOf(morning(wednesday('quality-60'), { 0: today, ...more }, { 0: { feeling: 'good' } }));
  expect([MORNINGS.steady, MORNINGS.none, MORNINGS.unsteady].map((today) => good(today))).toEqual([
    'quality 60',
    'quality 60',
    'easy 30',
  ]);
  expect(good(MORNINGS.steady, { [-1]: { run: 100 } })).toBe('easy 60');
  expect(whyText(morning(wednesday('quality-60'), {}))).toBe(
    'Nothing is outside your normal range. Tap Good to confirm your quality session.',
  );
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
  expect(nameOf(morning(wednesday('long-120'), { 0: { hrv: 60, sleep: 280 } }))).toBe('long 80');
});

test('after a race no run is over 45 min, the first two days are walks, and nothing moves', () => {
  const after = (days: number) =>
    morning(wednesday('long-120'), { [-days]: { run: 210, reserve: 0.8 } });
  expect([2, 3].map((days) => nameOf(after(days)))).toEqual(['walk 20', 'easy 45']);
  expect([moveText(after(3)), keepText(after(3))]).toEqual([
    'Nothing needs making up.',
    'Runs easy and at most 45 min, through Thu 25 Jun.',
  ]);
});

test('the specification’s session is always among the options', () => {
  const { options, specified } = morning(wednesday('off'), { 0: MORNINGS.ready }).recommendation;
  expect(options.map(({ outline }) => outlineKey(outline))).toContain(
    outlineKey(specified!.outline),
  );
});

test('the plan is never cut to fit the range, and the card says when it goes above', () => {
  const samples = diary(-45, (offset) => ({ hrv: 50, run: offset < 0 ? 20 : 0 }));
  const guidance = guide(samples, {}, { week: weekFrom(wednesday('long-120')) });
  expect([nameOf(guidance), loadStatus(guidance)]).toEqual([
    'long 120',
    'Load 1.00×, balanced; this goes above your range tomorrow',
  ]);
});

describe('a quality session that gave way', () => {
  const WEEK = 'off quality-50 easy-40 easy-40 off easy-30 long-130';

  test('leads on a Ready, planned-easy day, and the week card shows both ends', () => {
    const guidance = morning(WEEK, { 0: MORNINGS.ready });
    expect([nameOf(guidance), whyText(guidance)]).toEqual(['quality 50', 'Moved from Tuesday.']);
    expect(
      thisWeek(guidance).map(({ training }) => training && `${training.kind} ${training.state}`),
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
    expect([nameOf(guidance), moveText(guidance), keepText(guidance)]).toEqual([
      'easy 40',
      'Tuesday’s intervals, to tomorrow if you are Ready.',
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
    expect(nameOf(morning(week, { ...entries, 0: MORNINGS.ready }, said))).toBe('easy 40'),
  );

  test('waits six days', () => {
    expect(nameOf(morning('off off easy-40 quality-50 off off off', { 0: MORNINGS.ready }))).toBe(
      'easy 40',
    );
    expect(nameOf(morning('off off easy-40 off quality-50 off off', { 0: MORNINGS.ready }))).toBe(
      'quality 50',
    );
  });
});

describe('a long run that gave way', () => {
  const after = (week: string, ago: number, today: Entry = {}) =>
    morning(week, { [-ago]: { hrv: 50, sleep: 400, rhr: 60 }, 0: today });

  test('leads on a planned-easy day for two days', () => {
    expect(nameOf(after('long-120 off easy-40 off off off off', 2))).toBe('long 120');
    expect(nameOf(after('off off easy-40 off off off long-120', 3))).toBe('easy 40');
  });

  test('is only offered on a planned day off', () => {
    const guidance = after('off long-120 off off off off off', 1);
    expect(nameOf(guidance)).toBe('off');
    expect(guidance.recommendation.options.map(({ outline }) => outlineKey(outline))).toContain(
      'long-120',
    );
  });

  test('does not lead on a Rest day', () => {
    expect(nameOf(after('off long-120 easy-40 off off off off', 1, MORNINGS.rest))).toBe('walk 30');
  });
});

describe('the learned week', () => {
  const USUAL: Entry[] = [
    {},
    { run: 58, reserve: 0.82 },
    { run: 44, reserve: 0.6 },
    {},
    { run: 41, reserve: 0.6 },
    {},
    { run: 112, reserve: 0.62 },
  ];
  const learn = (first: number, change: (offset: number) => Entry | false = () => false) =>
    learnedWeek(
      guide(diary(first, (offset) => change(offset) || USUAL[weekdayOf(TODAY + offset)])),
    );
  const WEEK = weekFrom('off quality-60 easy-45 off easy-40 off long-110');

  test('needs four whole weeks with a run', () => {
    expect([learn(-23), learn(-30), learn(-80)]).toEqual([null, WEEK, WEEK]);
  });

  test('takes a day that had a run in half of the weeks', () => {
    const mondays = (weeks: number) =>
      learn(-80, (offset) => offset % 7 === -2 && offset >= -2 - 7 * weeks && { run: 30 })![0];
    expect([mondays(3), mondays(4)]).toEqual([{ kind: 'off' }, { kind: 'easy', minutes: 30 }]);
  });

  test('has a long run only if it stands out', () => {
    const sunday = (minutes: number, others: number) =>
      learn(-80, (offset) => ({ run: offset % 7 === -3 ? minutes : others, reserve: 0.6 }))![6]
        .kind;
    expect([sunday(70, 30), sunday(75, 30), sunday(80, 65)]).toEqual(['easy', 'long', 'easy']);
  });
});
