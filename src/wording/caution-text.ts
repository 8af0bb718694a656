import type { Caution, HardEffort } from '@/engine/session/cautions';
import type { CoSignal } from '@/engine/verdict/verdict';
import { capitalised, duration, listOf, ms, percent, weekday, whole } from './format';
import { ACTIVITY_NAME } from './load-text';

export interface CautionText {
  /** For a notification or a widget. */
  short: string;
  /** Why it matters. */
  why: string;
}

export const COST_PHRASE: Record<CoSignal, string> = {
  rhr: 'your resting rate is high',
  sleep: 'your sleep was short',
  load: 'your week is heavier than usual',
};

function effortText({ why, workout }: HardEffort): string {
  const time = duration(workout.minutes);
  if (why === 'long') return `You ran ${time} yesterday`;
  if (why === 'quality') return `You ran ${time} on a quality day yesterday`;
  const name = workout.activity === 'hiit' ? 'HIIT' : ACTIVITY_NAME[workout.activity].toLowerCase();
  return `Yesterday’s ${time} ${name} was hard, at ${percent(workout.reserve ?? 0)} of your heart-rate reserve`;
}

function bodySigns({
  restingRise,
  sleepMin,
  costs,
}: Extract<Caution, { kind: 'body-signal' }>): string {
  const signs = new Map(costs.map((cost) => [cost, COST_PHRASE[cost]]));
  if (restingRise !== null)
    signs.set('rhr', `your resting rate is ${whole(restingRise)} bpm above usual`);
  if (sleepMin !== null) signs.set('sleep', `you slept ${duration(sleepMin)}`);
  return capitalised(listOf(Array.from(signs.values())));
}

export function cautionText(caution: Caution): CautionText {
  switch (caution.kind) {
    case 'body-signal':
      return { short: bodySigns(caution), why: 'HRV looks good, but it is only one signal.' };
    case 'hard-yesterday':
      return { short: effortText(caution.effort), why: 'HRV does not see tired legs.' };
    case 'back-from-break':
      return {
        short: `Your last run was ${caution.daysSinceRun} days ago`,
        why: 'A few easy runs first tend to make the fast ones feel better.',
      };
    case 'low-week':
      return {
        short: `Your HRV has averaged ${ms(caution.weekMean)} this week, against a usual ${ms(caution.longerMedian)}`,
        why: 'Today looks good only beside a low week.',
      };
    case 'enough-quality':
      return {
        short: `You went hard on ${listOf(caution.days.map(({ date: day }) => weekday(day)))}`,
        why: 'Two hard days in a week are plenty for most runners.',
      };
  }
}
