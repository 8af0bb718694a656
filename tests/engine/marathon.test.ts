import { daysFrom } from '@/engine/support/calendar';
import { guidanceFor } from '@/engine/guidance';
import { morningText } from '@/preview/cli/morning-text';
import { recordsOf, TODAY } from '../support/diary';
import {
  COLD,
  FIRST_DAY,
  FIRST_DAY_BACK,
  isHard,
  marathonBlock,
  RACE_DAY,
} from '../support/marathon-block';

const blocks = daysFrom(1, 25).map((seed) => recordsOf(marathonBlock(seed)));

/** These mornings in every variation of the block, as read at waking, before the day's run. */
const morningsOn = (offsets: number[]) =>
  blocks.flatMap((records) =>
    offsets.map((offset) => {
      const day = records.history.get(TODAY + offset)!;
      const history = new Map(records.history).set(day.date, { ...day, workouts: [] });
      return guidanceFor({ ...records, history }, day.date);
    }),
  );

test.each([
  [
    'the day after a hard effort',
    daysFrom(FIRST_DAY, 0).filter((offset) => isHard(offset - 1)),
    'hard-yesterday',
  ],
  ['the first days back', daysFrom(FIRST_DAY_BACK, FIRST_DAY_BACK + 2), 'back-from-break'],
  ['the days after the race', daysFrom(RACE_DAY + 1, 0), 'after-race'],
])('the card never leads with quality on %s', (_, offsets, caution) => {
  const ready = morningsOn(offsets).filter(({ day }) => day.verdict.tier === 'ready');
  expect(ready.length).toBeGreaterThan(0);
  for (const { cautions, recommendation } of ready) {
    expect(cautions.map(({ kind }) => kind)).toContain(caution);
    expect(recommendation.session.durationMin).toBeLessThanOrEqual(30);
  }
});

test('the first morning of the cold is a day off, and no morning of it promises a long run', () => {
  for (const { recommendation } of morningsOn([COLD[0]]))
    expect(recommendation.session.outline.kind).toBe('off');
  for (const guidance of morningsOn(daysFrom(COLD[0], COLD[0] + 5)))
    expect(morningText(guidance)).not.toMatch(/long run|Room today/);
});

test('during the break nothing is moved', () => {
  for (const guidance of morningsOn([FIRST_DAY_BACK - 3]))
    expect(guidance).toMatchObject({
      move: { kind: 'paused' },
      recommendation: { movedFrom: null },
    });
});

test('no morning gives an order, blames, or speaks of injury', () => {
  for (const offset of daysFrom(FIRST_DAY, 0)) {
    expect(morningText(guidanceFor(blocks[0], TODAY + offset))).not.toMatch(
      /\b(must|should not|don’t|injur|risk|overtrain|failed|missed)|!/i,
    );
  }
});
