import { isRun, type Effort } from '@/engine/load/efforts';
import type { Morning } from '@/engine/morning';
import { RULES } from '@/engine/rules';
import type { BodySign, Caution } from '@/engine/session/cautions';
import type { CoSignal } from '@/engine/verdict/verdict';
import { capitalised, count, duration, listOf, ms, onDay, weekday, whole } from './format';
import { effortName } from './workout-text';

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

function signText(sign: BodySign): string {
  switch (sign.kind) {
    case 'cost':
      return COST_PHRASE[sign.signal];
    case 'resting':
      return `your resting rate is ${whole(sign.overBpm)} bpm over its two-month level`;
    case 'sleep':
      return `you slept ${duration(sign.minutes)}`;
    case 'hrv':
      return 'your HRV is over twice its usual level';
  }
}

function effortText(effort: Effort, today: number): string {
  const on = onDay(effort.date, today);
  if (effort.mark === 'race') return `You raced ${on}`;
  if (isRun(effort) && effort.kind === 'long') return `You ran ${duration(effort.minutes)} ${on}`;
  return `Your ${effortName(effort)} ${on} was hard`;
}

function breakText(daysSinceRun: number, runsBack: number, { recorded }: Morning): CautionText {
  const done = runsBack + Number(recorded.some(isRun));
  const left = RULES.caution.runsBack - done;
  return {
    short:
      done === 0
        ? `Your last run was ${daysSinceRun} days ago`
        : `You are ${count(done, 'run')} back from ${daysSinceRun - 1} days off`,
    why:
      left === 0
        ? 'Build from here.'
        : `Start with ${count(left, done === 0 ? 'short, easy run' : 'more short, easy run')}.`,
  };
}

export function cautionText(caution: Caution, morning: Morning): CautionText {
  const today = morning.day.date;
  switch (caution.kind) {
    case 'after-unwell':
      return { short: 'You have just been unwell', why: 'Come back gently.' };
    case 'after-race':
      return {
        short: effortText(caution.effort, today),
        why: 'Legs take longer to recover than HRV.',
      };
    case 'body-signal':
      return {
        short: capitalised(listOf(caution.signs.map(signText))),
        why: caution.signs.some(({ kind }) => kind === 'hrv')
          ? 'That may be a misreading.'
          : 'HRV is only one signal.',
      };
    case 'hard-yesterday':
      return { short: effortText(caution.effort, today), why: 'HRV does not see tired legs.' };
    case 'back-from-break':
      return breakText(caution.daysSinceRun, caution.runsBack, morning);
    case 'low-week':
      return {
        short: caution.hrv
          ? `Your HRV has averaged ${ms(caution.hrv.week)} this week, against a usual ${ms(caution.hrv.usual)}`
          : `${caution.restDays} of your last ${RULES.caution.restVerdicts.of} verdicts were Rest`,
        why: 'Today is measured against a low week.',
      };
    case 'enough-quality':
      return {
        short: `You went hard on ${listOf(caution.efforts.map(({ date }) => weekday(date)))}`,
        why: 'That is plenty for a week.',
      };
  }
}

/** The efforts that a caution rests on, which the runner may correct. */
export function citedEfforts(caution: Caution): Effort[] {
  return 'effort' in caution ? [caution.effort] : 'efforts' in caution ? caution.efforts : [];
}
