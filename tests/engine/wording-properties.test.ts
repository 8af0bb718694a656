/** Over made-up histories, what the card says agrees with itself and with its own figures. */
import * as fc from 'fast-check';

import { guidanceFor, type Guidance } from '@/engine/guidance';
import { isRunning } from '@/engine/session/outline';
import { roundWhole } from '@/engine/support/stats';
import { FACTORS } from '@/engine/verdict/verdict';
import { morningText } from '@/preview/cli/morning-text';
import { buildSnapshot } from '@/services/companion/build-snapshot';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { factorOf } from '@/wording/factor-text';
import { joiningWords } from '@/wording/joining-text';
import { tomorrowsLoad, loadFigures, loadStatus, roomText } from '@/wording/load-text';
import { morningMessage } from '@/wording/notification-text';
import { whyText } from '@/wording/reason-text';
import { insteadText } from '@/wording/recommendation-text';
import { sessionPhrase, sessionTitle } from '@/wording/session-text';
import { noteOf, reasonOf } from '@/wording/verdict-text';
import { workoutSum } from '@/wording/workout-text';
import { runners, SEEDED } from '../support/arbitrary-runners';
import { TODAY, ZONE } from '../support/diary';

function onEachMorning(check: (guidance: Guidance) => void) {
  fc.assert(
    fc.property(runners, (records) => {
      for (let date = TODAY - 4; date <= TODAY; date++) {
        // As at waking, before the day's own workouts.
        const history = new Map(records.history).set(date, {
          ...records.history.get(date)!,
          workouts: [],
        });
        check(guidanceFor({ ...records, history }, date));
      }
    }),
    SEEDED,
  );
}

const numbersIn = (text: string, pattern: RegExp) =>
  pattern.exec(text)?.slice(1).map(Number) ?? null;
const chipsOf = ({ day }: Guidance) =>
  Object.fromEntries(FACTORS.map((kind) => [kind, factorOf(kind, day).chip]));

test('no two lines on the card disagree about what to do', () => {
  onEachMorning((guidance) => {
    const { day, recommendation, cautions, roomMin } = guidance;
    const { session, instead } = recommendation;
    const { kind } = session.outline;
    const [why, move, keep] = [whyText(guidance), moveText(guidance), keepText(guidance)];
    expect(session.blocks.every(({ minutes }) => Number.isInteger(minutes) && minutes > 0)).toBe(
      true,
    );
    if (instead) expect(insteadText(guidance)).not.toBe(`Instead of ${sessionPhrase(session)}`);
    if (kind === 'quality')
      expect([cautions, move]).toEqual([[], expect.not.stringMatching(/intervals/)]);
    if (kind === 'long') expect(move).not.toMatch(/long run/);
    if (day.verdict.tier === 'rest') expect(isRunning(session.outline)).toBe(false);
    if (/As planned/.test(why)) expect(instead).toBeNull();
    if (/easy running|run easy/i.test(why)) expect(kind).toBe('easy');
    if (/Sized to fit/.test(why)) expect(loadStatus(guidance)).not.toMatch(/above your range/);
    if (kind !== 'race' && /at most 45/.test(keep))
      expect([(session.durationMin ?? 0) <= 45, move]).toEqual([
        true,
        expect.stringMatching(/^Nothing/),
      ]);
    if (roomMin !== null) {
      expect([kind, instead, cautions, day.verdict.tier === 'rest']).toEqual([
        'easy',
        null,
        [],
        false,
      ]);
      expect(roomMin).toBeLessThanOrEqual(guidance.habits.longestRunMin!);
    } else expect(roomText(guidance)).toBeNull();

    expect(buildSnapshot(guidance, ZONE).session?.title).toBe(sessionTitle(session));
    const suggested = { ready: /quality|long/, easy: /easy/, rest: /walk|off/ }[day.verdict.tier];
    if (suggested && !suggested.test(kind)) {
      const words = joiningWords(guidance);
      expect(words).toMatch(/^(but|your) /);
      expect(buildSnapshot(guidance, ZONE).session?.note).toBe(words);
      expect(morningMessage(guidance)?.title).toContain(words);
    }
    if (day.verdict.score !== null)
      expect(morningMessage(guidance)?.body).toContain(`Suggested: ${sessionPhrase(session)}.`);
    expect(morningText(guidance)).not.toMatch(/NaN|Infinity|undefined|null|\.\./);
  });
});

test('each percent, gap, ratio and product can be redone from the numbers beside it', () => {
  onEachMorning((guidance) => {
    const { day, past } = guidance;
    const reason = reasonOf(day);
    const [night, average] = numbersIn(reason, /^HRV ([\d.]+) ms.* of ([\d.]+) ms/) ?? [];
    if (night) {
      const [percent = 0] = numbersIn(reason, /(\d+)%/) ?? [];
      expect(roundWhole(((night - average) / average) * 100)).toBe(
        reason.includes('below') ? -percent : percent,
      );
    }

    const resting = factorOf('rhr', day);
    const [rate, gap, usualRate] =
      numbersIn(resting.text, /([\d.]+) bpm.* ([\d.]+) (?:above|below).* of ([\d.]+)/) ?? [];
    if (rate) {
      expect(Math.abs(rate - usualRate)).toBeCloseTo(gap, 6);
      const rise = rate > usualRate ? gap : 0;
      expect(resting.chip).toBe(rise > 5 ? 'High' : rise > 3 ? 'Raised' : 'Normal');
    }

    for (const each of [
      { load: day.sevenDayLoad, usual: day.baseline.usualWeekLoad },
      tomorrowsLoad(guidance),
    ]) {
      const figures = each && loadFigures(each.load, each.usual);
      expect(Boolean(figures?.ratio)).toBe((each?.usual ?? 0) > 60);
      if (!figures?.ratio) continue;
      expect(figures.ratio).toMatch(/^\d+\.\d\d×$/);
      expect(
        Math.abs(Number(figures.load) / Number(figures.usual) - parseFloat(figures.ratio)),
      ).toBeLessThanOrEqual(['0.79×', '1.31×'].includes(figures.ratio) ? 0.015 : 0.0050001);
    }

    for (const workout of past[0].workouts) {
      const [minutes, intensity, load] = numbersIn(
        workoutSum(workout),
        /([\d.]+) min × ([\d.]+) = (\d+)/,
      )!;
      expect(roundWhole(minutes * intensity)).toBe(load);
    }
  });
});

test('no sentence contradicts a chip or the ring', () => {
  onEachMorning((guidance) => {
    const { score } = guidance.day.verdict;
    const chips = chipsOf(guidance);
    const [reason, why, load] = [reasonOf(guidance.day), whyText(guidance), loadStatus(guidance)];
    const note = noteOf(guidance, ZONE)?.text ?? '';

    const [ratio] = numbersIn(load, /([\d.]+)×/) ?? [];
    if (ratio !== undefined)
      expect(chips.load).toBe(ratio > 1.3 ? 'Spike' : ratio < 0.8 ? 'Light' : 'Balanced');
    if (/balanced/.test(load)) expect(chips.load).toBe('Balanced');
    if (/heavier/.test(load)) expect(chips.load).toBe('Spike');
    if (/light/.test(load)) expect([chips.load, /above/.test(load)]).toEqual(['Light', false]);
    if (score === null) return;

    const costs = [
      chips.rhr === 'High',
      /hort/.test(chips.sleep),
      ['Spike', 'Building'].includes(chips.load),
    ];
    expect([/resting rate/, /hort sleep/, /load/].map((name) => name.test(reason))).toEqual(costs);
    expect(numbersIn(reason, /cost (\d+) points/)?.[0] ?? 0).toBe(
      10 * costs.filter(Boolean).length,
    );
    if (/normal range\./.test(why))
      expect(Object.values(chips).join()).not.toMatch(
        /[Ll]ow|Raised|High|hort|Spike|Building|Strong/,
      );
    if (/Everything is/.test(why))
      expect(Object.values(chips)).toEqual([
        'Normal',
        'Normal',
        'Enough',
        expect.stringMatching(/Balanced|Light/),
      ]);
    if (/ot every signal/.test(why))
      expect(Object.values(chips).join()).toMatch(/Low|Raised|High|hort|Spike|Building/);
    if (/holds at Easy/.test(note))
      expect([score < 34, /HRV is in its normal/.test(note)]).toEqual([
        true,
        chips.hrv === 'Normal',
      ]);
    const [points] = numbersIn(note, /(\d+) points? from/) ?? [];
    if (points) expect([67 - score, score - 66, 34 - score, score - 33]).toContain(points);
  });
});
