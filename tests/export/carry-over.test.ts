import { emptyEntry } from '@/engine/log';
import { isSamePerson, runnerInput } from '@/preview/export/carry-over';
import { EMPTY_RUNNER } from '@/storage/runner-schema';
import { at, diary, recordsOf, steadyHrv, TODAY } from '../support/diary';

describe('the runner’s input', () => {
  const inputAfter = (said = {}, told = {}) =>
    runnerInput({ ...EMPTY_RUNNER, birthYear: 1988, ...told }, recordsOf(diary(-10), said).log);
  const span = { start: at(-2, 5), end: at(-2, 5.5) };

  test('is nothing when they have only been shown cards', () => expect(inputAfter()).toBeNull());

  test.each([
    { feeling: 'tired' },
    { adjusted: { kind: 'off' } },
    { marks: [{ ...span, activity: 'run', mark: 'race' }] },
    { leftOutNight: span },
  ])('has %j, without that day’s offer', (said) => {
    expect(inputAfter({ [-2]: said })?.entries).toEqual([{ ...emptyEntry(TODAY - 2), ...said }]);
  });

  test.each([{ maxHr: 186 }, { injuries: [{ from: TODAY, until: null }] }])('has %j', (told) => {
    expect(inputAfter({}, told)).toEqual({ runner: { ...EMPTY_RUNNER, ...told }, entries: [] });
  });
});

test.each([
  ['the same export', diary(-30, {}, -10), true],
  ['a later one', diary(-30), true],
  ['an earlier one', diary(-30, {}, -25), true],
  ['one with a night changed', diary(-30, { [-12]: { hrv: 80 } }), true],
  ['one with another year of birth', { ...diary(-30), birthYear: 1970 }, false],
  ['one with other readings', diary(-30, (offset) => ({ hrv: steadyHrv(offset) + 1 })), false],
  ['one with a few readings alike', diary(-30, () => ({ hrv: 50 })), false],
  ['one with no day in common', diary(-5), false],
])('whether %s is the same person’s', (_, samples, same) => {
  const before = recordsOf({ ...diary(-30, {}, -10), birthYear: 1988 });
  expect(isSamePerson(before, recordsOf(samples))).toBe(same);
});

test('workouts alone can tell the same person', () => {
  const running = (run: number) => recordsOf(diary(-9, () => ({ hrv: null, run })));
  expect([40, 41].map((run) => isSamePerson(running(40), running(run)))).toEqual([true, false]);
});
