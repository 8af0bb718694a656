/** Over made-up histories, what the card says agrees with itself and with its own figures. */
import * as fc from 'fast-check';

import { guidanceFor, type Guidance } from '@/engine/guidance';
import { entryOf, withAdjustment, withFeeling } from '@/engine/log';
import { withUnwell } from '@/engine/runner';
import { isRunning, LEVEL, outlineKey } from '@/engine/session/outline';
import { roundWhole } from '@/engine/support/stats';
import { FACTORS } from '@/engine/verdict/verdict';
import { morningText } from '@/preview/cli/morning-text';
import { buildSnapshot } from '@/services/companion/build-snapshot';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { factorOf } from '@/wording/factor-text';
import { tomorrowsLoad, loadFigures, loadStatus, roomText } from '@/wording/load-text';
import { morningMessage } from '@/wording/notification-text';
import { whyText } from '@/wording/recommendation-text';
import { sessionPhrase, sessionTitle } from '@/wording/session-text';
import { noteOf, reasonOf } from '@/wording/verdict-text';
import { workoutSum } from '@/wording/workout-text';
import { diary, recordsOf, TODAY, ZONE } from '../support/diary';
import { randomFrom } from '../support/random';

const SEEDED = { seed: 20_270_106, numRuns: 120 };

const plannedDay = fc.oneof(
  fc.constant({ kind: 'off' }),
  fc.record({
    kind: fc.constantFrom('easy', 'easy', 'quality', 'long'),
    minutes: fc.integer({ min: 2, max: 30 }).map((steps) => steps * 5),
  }),
);

/** Runners of every volume, with gaps, breaks, races and illness. */
const runners = fc
  .record({
    seed: fc.integer({ min: 1, max: 1e6 }),
    days: fc.constantFrom(5, 15, 30, 70, 70),
    usualMin: fc.constantFrom(12, 25, 50, 90),
    runShare: fc.constantFrom(0, 0.15, 0.5, 0.9),
    week: fc.option(fc.array(plannedDay, { minLength: 7, maxLength: 7 }), { freq: 2 }),
    easyZone: fc.constantFrom(2, 2, 2, 4),
    unwellOn: fc.option(fc.integer({ min: -9, max: -4 }), { freq: 2 }),
  })
  .map(({ seed, days, usualMin, runShare, week, easyZone, unwellOn }) => {
    const random = randomFrom(seed);
    const samples = diary(-days, (offset) => ({
      hrv: random.chance(0.1) ? null : 60 + 7 * random.bell(),
      rhr: 50 + 2.5 * random.bell(),
      sleep: random.chance(0.05) ? null : Math.round(450 + 35 * random.bell()),
      run:
        offset < 0 && random.chance(runShare)
          ? usualMin * (random.chance(0.04) ? 4 : 1 + 0.25 * random.bell())
          : 0,
      reserve: random.chance(0.15) ? undefined : 0.63 + 0.07 * random.bell(),
    }));
    const said =
      unwellOn === null
        ? {}
        : {
            [unwellOn]: { feeling: 'unwell' as const },
            [unwellOn + 2]: { feeling: 'good' as const },
          };
    return recordsOf(samples, said, { week, easyZone });
  });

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

test('feeling worse never makes the session harder or longer, and can be taken back', () => {
  fc.assert(
    fc.property(
      runners,
      fc.option(fc.nat()),
      fc.constantFrom(null, 'good' as const),
      (records, choice, first) => {
        const guidanceWith = (entry: any, unwell = false) => {
          const runner = {
            ...records.runner,
            illnesses: withUnwell(records.runner.illnesses, TODAY, unwell),
          };
          return guidanceFor(
            { ...records, runner, log: new Map(records.log).set(TODAY, entry) },
            TODAY,
          ).recommendation;
        };
        let entry = withFeeling(entryOf(records.log, TODAY), first);
        const { options } = guidanceWith(entry);
        if (choice !== null)
          entry = withAdjustment(entry, options[choice % options.length].outline);

        const feelings = ['good', null, 'tired', 'unwell'] as const;
        const sessions = feelings.map(
          (feeling) => guidanceWith(withFeeling(entry, feeling), feeling === 'unwell').session,
        );
        sessions.slice(1).forEach((worse, index) => {
          expect(LEVEL[worse.outline.kind]).toBeLessThanOrEqual(
            LEVEL[sessions[index].outline.kind],
          );
          expect(worse.durationMin ?? 0).toBeLessThanOrEqual(sessions[index].durationMin ?? 0);
        });
        const undone = withFeeling(withFeeling(withFeeling(entry, 'tired'), 'unwell'), first);
        expect(guidanceWith(undone).session).toEqual(guidanceWith(entry).session);
      },
    ),
    { ...SEEDED, numRuns: 400 },
  );
});

test('no two lines on the card disagree about what to do', () => {
  onEachMorning((guidance) => {
    const { day, recommendation, recovery, cautions } = guidance;
    const { session, instead, options, specified, roomMin } = recommendation;
    const { kind } = session.outline;
    const [why, move, keep] = [whyText(guidance), moveText(guidance), keepText(guidance)];
    const keys = options.map(({ outline }) => outlineKey(outline));

    if (guidance.feeling === 'unwell') expect(keys).toEqual(['off']);
    else
      expect(keys).toEqual(
        expect.arrayContaining(
          [session, specified ?? session].map(({ outline }) => outlineKey(outline)),
        ),
      );
    expect(session.blocks.every(({ minutes }) => Number.isInteger(minutes) && minutes > 0)).toBe(
      true,
    );
    if (instead) expect(sessionPhrase(instead.session)).not.toBe(sessionPhrase(session));
    if (kind === 'quality')
      expect([cautions, move]).toEqual([[], expect.not.stringMatching(/intervals/)]);
    if (kind === 'long') expect(move).not.toMatch(/long run/);
    if (day.verdict.tier === 'rest') expect(isRunning(session.outline)).toBe(false);
    if (/As planned|Moved from/.test(why)) expect(instead).toBeNull();
    if (/easy running|gentle\./.test(why)) expect(kind).toBe('easy');
    if (/Sized to fit/.test(why)) expect(loadStatus(guidance)).not.toMatch(/above your range/);
    if (/at most 45/.test(keep) || recovery)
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
      const places = figures.ratio.length - figures.ratio.indexOf('.') - 2;
      expect(
        Math.abs(Number(figures.load) / Number(figures.usual) - parseFloat(figures.ratio)),
      ).toBeLessThanOrEqual(0.5000001 * 10 ** -places);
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
    expect([/balanced/.test(load), /heavier/.test(load)]).toEqual([
      chips.load === 'Balanced',
      chips.load === 'Spike',
    ]);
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
