import { weekdayOf } from '@/engine/support/calendar';
import { learnedWeek, proposedWeek } from '@/engine/week/learned-week';
import { weekChanges } from '@/wording/training-week-text';
import { diary, guide, TODAY, weekFrom, type Entry } from '../support/diary';

const [EASY, HARD] = [0.6, 0.82];
const USUAL: Entry[] = [
  {},
  { run: 58, reserve: HARD },
  { run: 44, reserve: EASY },
  {},
  { run: 41, reserve: EASY },
  {},
  { run: 112, reserve: 0.62 },
];
const WEEK = weekFrom('off quality-60 easy-45 off easy-40 off long-110');

type Change = (offset: number, weekday: number) => Entry | false;

const samples = (first: number, change: Change = () => false) =>
  diary(
    first,
    (offset) => change(offset, weekdayOf(TODAY + offset)) || USUAL[weekdayOf(TODAY + offset)],
  );
const learn = (change?: Change, first = -80) => learnedWeek(guide(samples(first, change)));

test('it needs four whole weeks with a run', () => {
  expect([-23, -30, -80].map((first) => learn(undefined, first))).toEqual([null, WEEK, WEEK]);
});

test('it has as many run days as the median week', () => {
  const mondays = (weeks: number) =>
    learn(
      (offset, weekday) => weekday === 0 && offset >= -2 - 7 * weeks && { run: 30, reserve: EASY },
    )![0];
  expect([mondays(3), mondays(5)]).toEqual([{ kind: 'off' }, { kind: 'easy', minutes: 30 }]);
});

test('it has a long run only if one stands out', () => {
  const sunday = (minutes: number, others: number) =>
    learn((_, weekday) => ({ run: weekday === 6 ? minutes : others, reserve: EASY }))![6].kind;
  expect([sunday(70, 30), sunday(75, 30), sunday(80, 65)]).toEqual(['easy', 'long', 'easy']);
});

test('it has two quality days at most, never side by side', () => {
  const qualityDays = (...hard: number[]) =>
    learn((_, weekday) => ({ run: 50, reserve: hard.includes(weekday) ? HARD : EASY }))!.flatMap(
      ({ kind }, weekday) => (kind === 'quality' ? weekday : []),
    );
  expect([qualityDays(0, 2, 4), qualityDays(1, 2), qualityDays(0, 6)]).toEqual([[0, 2], [1], [0]]);
});

test('its minutes are at most 1.2 times the mean week', () => {
  // Five weeks of 7 × 60 min and three of 7 × 10 make a mean of 289.
  const week = learn((offset) => ({ run: offset < -37 ? 10 : 60, reserve: EASY }));
  expect(week).toEqual(Array(7).fill({ kind: 'easy', minutes: 45 }));
});

test('there is none without fixed days, or when the habit has just ended', () => {
  expect([
    learn((offset) => ({ run: offset % 3 === 0 ? 40 : 0 })),
    learn((offset) => offset >= -9 && { run: 0 }),
  ]).toEqual([null, null]);
});

describe('an update', () => {
  const proposed = (own: string, answeredAgo = 28, told = {}) =>
    proposedWeek(guide(samples(-80), {}, { week: weekFrom(own), ...told }), {
      weekProposed: true,
      weekAnsweredOn: TODAY - answeredAgo,
    });
  const OTHER_DAYS = 'off quality-60 easy-45 easy-40 off off long-110';

  test.each([
    [OTHER_DAYS, WEEK],
    ['off quality-60 easy-45 off easy-40 off long-90', WEEK],
    ['off quality-40 easy-30 off easy-30 off long-110', WEEK],
    ['off easy-60 easy-50 off easy-40 off long-100', null],
  ])('to %s', (own, expected) => expect(proposed(own)).toEqual(expected));

  test('never comes within four weeks of an answer, or in a taper', () => {
    const races = [{ date: TODAY + 5, distance: 'half' }];
    expect([proposed(OTHER_DAYS, 27), proposed(OTHER_DAYS, 28, { races })]).toEqual([null, null]);
  });

  test('shows its differences, and keeps a day of another sport', () => {
    const own = OTHER_DAYS.replace('off', 'other');
    expect(weekChanges(weekFrom(own), proposed(own)!)).toEqual([
      'Thursday: off, was easy 40 min',
      'Friday: easy 40 min, was off',
    ]);
  });
});
