/** Made-up runners follow the card through what real life brings. */
import type { Guidance } from '@/engine/guidance';
import { isRunning } from '@/engine/session/outline';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { loadStatus } from '@/wording/load-text';
import { whyText } from '@/wording/reason-text';
import { sessionOf } from '../support/diary';
import { follow } from '../support/following-runner';
import { LIVES, RACE_DAY } from '../support/lives';

const SEEDS = [1, 2, 3];
const lived = Object.fromEntries(
  Object.entries(LIVES).map(([name, life]) => [name, SEEDS.map(life)]),
);

const runMinutes = ({ recommendation: { session } }: Guidance) =>
  isRunning(session.outline) ? session.durationMin! : 0;

describe.each(Object.keys(LIVES))('through %s', (name) => {
  test('no led run is over 1.2 times the longest of the 28 days before it, or 30 min', () => {
    for (const morning of lived[name].flat()) {
      const runs = morning.past
        .slice(0, 28)
        .filter(({ date }) => date !== morning.runner.races[0]?.date)
        .flatMap(({ workouts }) => workouts.filter(({ activity }) => activity === 'run'));
      expect(runMinutes(morning)).toBeLessThanOrEqual(
        Math.max(30, ...runs.map(({ minutes }) => 1.2 * minutes)),
      );
    }
  });

  test('the runner is back at their full long run', () => {
    for (const mornings of lived[name])
      expect(mornings.slice(-28).map(sessionOf)).toContain(
        name.includes('rota') ? 'long 100' : 'long 130',
      );
  });
});

test('an injury has no run, and then short ones on every other day', () => {
  for (const mornings of lived['an injury']) {
    expect(Math.max(...mornings.slice(8, 29).map(runMinutes))).toBe(0);
    const firstHalf = mornings.slice(29, 40).map(runMinutes);
    expect(Math.max(...firstHalf)).toBeLessThanOrEqual(45);
    expect(firstHalf.filter((minutes, day) => minutes > 0 && firstHalf[day + 1] > 0)).toEqual([]);
  }
});

test('a marathon has its taper, its morning and its recovery, and no light load is a fault', () => {
  for (const mornings of lived['a marathon']) {
    const race = mornings[RACE_DAY];
    expect([race.day.verdict.tier, sessionOf(race)]).toEqual(['rest', 'race']);
    expect(whyText(race)).toContain('A poor night before a race is common');
    expect(mornings.slice(RACE_DAY + 1, RACE_DAY + 4).map(runMinutes)).toEqual([0, 0, 0]);
    for (const morning of mornings.slice(RACE_DAY - 14, RACE_DAY + 12)) {
      expect(loadStatus(morning)).not.toMatch(/lighter than usual/);
      expect([moveText(morning), morning.roomMin]).toEqual(['Nothing needs making up.', null]);
    }
    expect(keepText(mornings[RACE_DAY - 1])).toBe('Fresh legs for your marathon, tomorrow.');
  }
});

test('without a plan, the range that time off has lowered does not shrink the return', () => {
  const feeling = (day: number) => ({ 0: 'injured', 14: 'good' })[day] ?? null;
  const mornings = follow('marathoner', { seed: 1, days: 50, acceptsWeek: false, feeling });
  expect(mornings.filter(({ recommendation }) => recommendation.reason.kind === 'load')).toEqual(
    [],
  );
  expect(mornings.map(loadStatus).join()).toContain('building back after time off');
});
