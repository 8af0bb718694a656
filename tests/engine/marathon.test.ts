import { daysFrom } from '@/engine/support/calendar';
import { guidanceFor } from '@/engine/guidance';
import { DEFAULT_PREFERENCES } from '@/engine/session/session';
import { morningText } from '@/preview/cli/morning-text';
import { replay, TODAY } from '../support/diary';
import {
  COLD,
  FIRST_DAY,
  FIRST_DAY_BACK,
  isHard,
  marathonBlock,
  RACE_DAY,
} from '../support/marathon-block';

const histories = daysFrom(1, 25).map((seed) => replay(marathonBlock(seed)));

/** Each time that one of these days came up Ready, over every variation of the block. */
function qualityOffers(offsets: number[]) {
  const offers = histories
    .flatMap((history) =>
      offsets.map((offset) => guidanceFor(history, TODAY + offset, DEFAULT_PREFERENCES)),
    )
    .filter(({ recommendation }) => recommendation?.session.plan.kind === 'quality');
  expect(offers.length).toBeGreaterThan(0);
  return offers;
}

test.each([
  [
    'the day after a hard effort',
    daysFrom(FIRST_DAY, 0).filter((offset) => isHard(offset - 1)),
    'hard-yesterday',
  ],
  ['the first day back', [FIRST_DAY_BACK], 'back-from-break'],
])('quality is never offered on %s without a caution', (_, offsets, caution) => {
  for (const { day, recommendation } of qualityOffers(offsets)) {
    expect(day.cautions).toContain(caution);
    expect(recommendation?.alternative?.plan.kind).toBe('easy');
  }
});

test('the first morning of the cold is a day off', () => {
  for (const history of histories) {
    expect(
      guidanceFor(history, TODAY + COLD[0], DEFAULT_PREFERENCES).recommendation?.session.plan.kind,
    ).toBe('off');
  }
});

/** As read at waking, before the day's run. */
function textsOn(offset: number) {
  return histories.map((history) => {
    const day = history.get(TODAY + offset)!;
    return morningText(new Map(history).set(day.date, { ...day, workouts: [] }), day.date);
  });
}

const suggesting = (pattern: RegExp, offset: number) => {
  const texts = textsOn(offset).filter((text) =>
    pattern.test(text.split('Suggested: ')[1].split('\n')[0]),
  );
  expect(texts.length).toBeGreaterThan(0);
  return texts;
};

test('a run in the days after the race mentions the race', () => {
  for (const text of suggesting(/Easy run|intervals/, RACE_DAY + 3))
    expect(text).toContain('You ran 3 h 35 on Sunday');
});

test('during the break nothing is moved or due tomorrow, and the first week back is called that', () => {
  for (const text of suggesting(/./, FIRST_DAY_BACK - 3)) {
    expect(text).toContain('until you have a few easy runs behind you');
    expect(text).not.toContain('Moved from');
  }
  for (const text of suggesting(/intervals/, FIRST_DAY_BACK + 3))
    expect(text).toContain('just back from 19 days off');
});

test('a day off does not read as an invitation to run', () => {
  for (const text of textsOn(COLD[0])) expect(text).toContain('which keeps for another day');
});

test('no morning gives an order, blames, or speaks of injury', () => {
  for (const offset of daysFrom(FIRST_DAY, 0)) {
    expect(morningText(histories[0], TODAY + offset)).not.toMatch(
      /\b(must|should not|don’t|injur|risk|overtrain|failed|missed)|!/i,
    );
  }
});
