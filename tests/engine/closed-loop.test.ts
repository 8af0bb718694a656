/** Made-up runners follow the card for twelve weeks. */
import type { Guidance } from '@/engine/guidance';
import { isRunning } from '@/engine/session/outline';
import { sum } from '@/engine/support/stats';
import { follow, USUAL_WEEKS } from '../support/following-runner';

const SEEDS = [1, 2, 3];
const WEEKS = 12;

const kindOf = ({ recommendation }: Guidance) => recommendation.session.outline.kind;
const minutesRun = (mornings: Guidance[]) =>
  sum(
    mornings.map(({ recommendation: { session } }) =>
      isRunning(session.outline) ? session.durationMin! : 0,
    ),
  );

function expectNoQualityAfterHard(mornings: Guidance[]) {
  const afterHard = mornings.filter(({ day, efforts }) =>
    efforts.some(({ date, kind }) => date === day.date - 1 && kind !== 'easy'),
  );
  expect(afterHard.map(kindOf)).not.toContain('quality');
  expect(
    mornings.filter(
      (each, day) =>
        day > 0 && kindOf(each) === 'quality' && kindOf(mornings[day - 1]) === 'quality',
    ),
  ).toEqual([]);
}

describe.each(['beginner', 'marathoner', 'high mileage'] as const)('the %s runner', (name) => {
  const usual = USUAL_WEEKS[name];
  const planned = (kind: string) => WEEKS * usual.filter((day: any) => day.kind === kind).length;
  const lived = SEEDS.map((seed) =>
    follow(name, { seed, days: 7 * WEEKS, acceptsWeek: true, feeling: () => 'good' }),
  );

  test('keeps nine long runs in ten, and gains none', () => {
    const led = lived.flat().filter((each) => kindOf(each) === 'long').length / SEEDS.length;
    expect(led).toBeGreaterThanOrEqual(planned('long') * 0.9);
    expect(led).toBeLessThanOrEqual(planned('long'));
  });

  test.each(SEEDS)(
    'keeps their own training, with their week accepted and Good tapped (seed %i)',
    (seed) => {
      const mornings = lived[seed - 1];
      const led = (kind: string) => mornings.filter((each) => kindOf(each) === kind).length;
      expect(mornings[0].runner.week).toEqual(usual);

      const share = minutesRun(mornings) / (WEEKS * sum(usual.map((day: any) => day.minutes ?? 0)));
      expect(share).toBeGreaterThanOrEqual(0.8);
      expect(share).toBeLessThanOrEqual(1.1);
      expect(led('quality')).toBeGreaterThanOrEqual(planned('quality') * 0.45);
      expect(led('quality')).toBeLessThanOrEqual(planned('quality'));

      const daysOff = mornings.filter(({ planned }) => planned?.kind === 'off');
      expect(daysOff.filter((each) => kindOf(each) !== 'off')).toEqual([]);
      expectNoQualityAfterHard(mornings);
    },
  );
});

test.each(SEEDS)(
  'with nothing set, the beginner stays under 1.5 × in her first month (seed %i)',
  (seed) => {
    const mornings = follow('beginner', { seed, days: 28, acceptsWeek: false });
    expect(minutesRun(mornings) / (4 * 75)).toBeLessThan(1.5);
    expect(minutesRun(mornings)).toBeGreaterThan(0.65 * 4 * 75);
  },
);

test.each([true, false])(
  'a runner with no fixed days, week accepted: %s, is never led into two hard days',
  (acceptsWeek) => {
    const mornings = follow('no fixed days', {
      seed: 1,
      days: 7 * WEEKS,
      acceptsWeek,
      feeling: () => 'good',
    });
    expectNoQualityAfterHard(mornings);
    // Four days in seven at 45 min.
    const share = minutesRun(mornings) / (WEEKS * 180);
    expect(share).toBeGreaterThan(0.5);
    expect(share).toBeLessThan(1.5);
  },
);
