/** Over made-up runners, the session moves the right way, and the days ahead come as they were told. */
import * as fc from 'fast-check';

import type { Records } from '@/engine/history';
import { entryOf, withAdjustment, withFeeling, type Feeling } from '@/engine/log';
import { morningFrom, morningOf } from '@/engine/morning';
import { afterFeeling } from '@/engine/runner';
import { isRunning, LEVEL } from '@/engine/session/outline';
import { recommendationOf } from '@/engine/session/recommendation';
import { daysFrom } from '@/engine/support/calendar';
import { verdictOf } from '@/engine/verdict/verdict';
import { weekDays } from '@/engine/week/this-week';
import { plannedDay, runners, SEEDED } from '../support/arbitrary-runners';
import { sessionOf, TODAY } from '../support/diary';
import { FIRST_DATE, follow } from '../support/following-runner';

test('a higher score never shortens an easy run', () => {
  fc.assert(
    fc.property(runners, (records) => {
      const morning = morningOf(records, TODAY);
      const {
        hrv,
        baseline: { hrvMean, hrvSd },
      } = morning.day;
      fc.pre(hrv !== null && hrvMean !== null);
      let longest = 0;
      for (const step of daysFrom(-20, 20)) {
        const night = { ...morning.day, hrv: { ...hrv, ms: hrvMean + (step / 10) * hrvSd! } };
        const day = { ...night, verdict: verdictOf(night) };
        const { outline } = recommendationOf(morningFrom({ ...morning, day })).session;
        if (outline.kind === 'easy') {
          expect(outline.minutes).toBeGreaterThanOrEqual(longest);
          longest = outline.minutes;
        } else if (longest > 0) expect(isRunning(outline)).toBe(true);
      }
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('feeling worse never gives a harder session, or more running', () => {
  function sessionWith(records: Records, adjusted: any, feeling: Feeling | null) {
    const entry = withFeeling(
      withAdjustment(entryOf(records.log, TODAY), adjusted && { style: 'tempo', ...adjusted }),
      feeling,
    );
    const runner = feeling ? afterFeeling(records.runner, TODAY, feeling) : records.runner;
    const log = new Map(records.log).set(TODAY, entry);
    return recommendationOf(morningOf({ ...records, runner, log }, TODAY)).session;
  }
  fc.assert(
    fc.property(runners, fc.option(plannedDay, { freq: 2 }), (records, adjusted) => {
      const feelings = ['good', null, 'tired', 'injured', 'unwell'] as const;
      const sessions = feelings.map((feeling) => sessionWith(records, adjusted, feeling));
      sessions.slice(1).forEach((worse, index) => {
        const better = sessions[index];
        expect(LEVEL[worse.outline.kind]).toBeLessThanOrEqual(LEVEL[better.outline.kind]);
        if (isRunning(worse.outline) || worse.outline.kind === better.outline.kind)
          expect(worse.durationMin ?? 0).toBeLessThanOrEqual(better.durationMin ?? 0);
      });
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('with good nights and every session followed, each later morning is what was foretold', () => {
  const lives = fc.record({
    name: fc.constantFrom('beginner', 'marathoner', 'high mileage', 'no fixed days'),
    seed: fc.integer({ min: 1, max: 1e6 }),
    acceptsWeek: fc.constantFrom(true, true, false),
    toldOn: fc.integer({ min: 3, max: 12 }),
    plans: fc.array(fc.tuple(fc.integer({ min: FIRST_DATE, max: FIRST_DATE + 20 }), plannedDay), {
      maxLength: 6,
    }),
    trouble: fc.constantFrom(
      'none',
      'rest',
      'rest',
      'three rests',
      'unwell',
      'injured',
      'break',
      'race',
    ),
  });
  const checked = { moved: 0, kept: 0 };
  fc.assert(
    fc.property(lives, ({ name, seed, acceptsWeek, toldOn, plans, trouble }) => {
      const restFrom = toldOn - ({ rest: 0, 'three rests': 2 }[trouble] ?? -1);
      const mornings = follow(name, {
        seed,
        acceptsWeek,
        days: 21,
        exactFrom: toldOn,
        told: {
          plans: Object.fromEntries(plans),
          races:
            trouble === 'race' ? [{ date: FIRST_DATE + toldOn + 4, distance: 'marathon' }] : [],
        },
        feeling: (day) =>
          trouble === 'unwell' || trouble === 'injured'
            ? ({ 0: trouble, [toldOn]: 'good' }[day] ?? null)
            : null,
        event: (day) => ({
          rhr: 50,
          ...(day >= restFrom && { hrv: 35 - 5 * (day - restFrom), sleep: 380 }),
          // Each night is a little better than the last, as it must be to stay Ready.
          ...(day > toldOn && { hrv: 66 + 3 * (day - toldOn), sleep: 520 }),
          ...(trouble === 'break' && day > -12 && day < toldOn - 1 && { run: 0 }),
        }),
      });
      const told = mornings[toldOn];
      const ledOn = (date: number) => mornings[date - FIRST_DATE].recommendation.session;

      for (const ahead of told.forecast)
        expect(sessionOf(mornings[ahead.morning.day.date - FIRST_DATE])).toBe(sessionOf(ahead));
      for (const { date, training } of [...weekDays(told), ...weekDays(told, 1)])
        if (training && date > told.day.date)
          expect([ledOn(date).outline.kind, ledOn(date).durationMin ?? 0]).toEqual([
            training.kind,
            training.minutes,
          ]);
      for (const { to, optional, session } of told.move.kind === 'moved' ? told.move.sessions : [])
        if (to !== null && !optional && ++checked.moved) expect(ledOn(to)).toEqual(session);
      if (told.keep.kind === 'planned' && ++checked.kept)
        expect(ledOn(told.keep.date)).toEqual(told.keep.session);
      expect(mornings[toldOn + 1].day.sevenDayLoad).toBeCloseTo(told.load.tomorrow!.load, 3);
    }),
    { ...SEEDED, numRuns: 80 },
  );
  expect(Math.min(checked.moved, checked.kept)).toBeGreaterThanOrEqual(5);
});
