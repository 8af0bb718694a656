/** Hard days by the runner's own pulse, and marks that stay on their workout. */
import { withMark } from '@/engine/load/marks';
import { withDated } from '@/engine/support/collections';
import { countsAs, groundText } from '@/wording/workout-text';
import { at, diary, guide, trained, type Entry } from '../support/diary';

/** Yesterday's effort, after a month of 45 min at `usual` every other day. */
function yesterday(usual: number, entry: Entry, told = {}) {
  const samples = diary(-30, (offset) => ({
    hrv: 50,
    ...(offset === -1 ? entry : offset < -3 && offset % 2 === 0 && { run: 45, reserve: usual }),
  }));
  const [effort] = guide(samples, {}, told).efforts;
  return `${countsAs(effort)}: ${groundText(effort)}`;
}

test.each([
  [0.85, { run: 85, reserve: 0.86 }, 'easy: 170 bpm for 1 h 25 is easy for you'],
  [0.62, { run: 85, reserve: 0.86 }, 'race: 170 bpm for 1 h 25 is race effort for you'],
  [0.4, { run: 30, reserve: 0.55 }, 'hard: 127 bpm for 30 min is hard for you'],
  [0.62, { run: 45, reserve: 0.65, hardest: 0.8 }, 'hard: 9 min of it were at 162 bpm or more'],
  [0.62, { run: 45, reserve: 0.65, hardest: 0.79 }, 'easy: 141 bpm for 45 min is easy for you'],
  [0.68, { run: 45, reserve: 0.68, hardest: 0.82 }, 'easy: 145 bpm for 45 min is easy for you'],
  [0.61, { hrv: 53, run: 43, reserve: 0.65 }, 'hard: 141 bpm on a day that showed quality'],
  [0.62, { hrv: 53, run: 43, reserve: 0.65 }, 'easy: 141 bpm for 43 min is easy for you'],
  [0.62, { run: 180, reserve: 0.62 }, 'hard: 3 h is long, at any pace'],
  [0.62, { run: 300, reserve: 0.25 }, 'easy: 85 bpm over 5 h: it looks left recording'],
])('among runs at %s, %j is %s', (usual, entry, expected) =>
  expect(yesterday(usual, entry)).toBe(expected),
);

test('the runner’s own maximum is taken at its word', () => {
  expect(yesterday(0.85, { run: 85, reserve: 0.86 }, { maxHr: 190 })).toMatch(/^race/);
});

test.each([
  [0.55, 190],
  [0.63, 197],
  [0.75, 204 / 0.95],
])('among runs at %s, one that averages 204 makes the maximum %s', (usual, max) => {
  const samples = diary(
    -30,
    (offset) => offset < 0 && { run: 30, reserve: offset === -5 ? 1.1 : usual },
  );
  expect(guide(samples).day.heartRange.max).toBeCloseTo(max, 6);
});

describe('a mark', () => {
  const run = (hour: number, minutes: number, more = {}) => trained(at(-1, hour), minutes, more);

  /** Marks each workout in turn, and gives the marks of those that Health then holds instead. */
  function marksAfter(
    marked: [object, string | null][],
    later: object[] = marked.map(([workout]) => workout),
  ) {
    const effortsWith = (workouts: any[], said = {}) =>
      guide({ ...diary(-9), workouts }, said).efforts.reverse();
    const efforts = effortsWith(marked.map(([workout]) => workout));
    const log = marked.reduce(
      (before: any, [, mark]: any, index) =>
        withDated(before, withMark(before, efforts, efforts[index], mark)),
      new Map(),
    );
    return effortsWith(later, { [-1]: log.get(efforts[0].date) }).map(({ mark }) => mark);
  }

  test('stays when a forgotten tail is cropped', () => {
    expect(marksAfter([[run(9, 300), 'race']], [run(9, 45)])).toEqual(['race']);
  });

  test('leaves its neighbour’s alone, also where they overlap', () => {
    expect(
      marksAfter([
        [run(9, 200), 'race'],
        [run(10.5, 30, { activity: 'walk' }), 'easy'],
      ]),
    ).toEqual(['race', 'easy']);
  });

  test('goes to the part that it overlaps most when an effort splits', () => {
    expect(marksAfter([[run(9, 120), 'hard']], [run(9, 20), run(10, 60)])).toEqual([null, 'hard']);
  });

  test('is the hardest one when efforts join', () => {
    expect(
      marksAfter(
        [
          [run(9, 20), 'easy'],
          [run(10, 40), 'race'],
        ],
        [run(9, 20), run(9.5, 20), run(10, 40)],
      ),
    ).toEqual(['race']);
  });
});
