import type { Effort } from '@/engine/load/efforts';
import type { Morning } from '@/engine/morning';
import { isRun } from '@/engine/readings/workouts';
import { RULES } from '@/engine/rules';
import type { BodySign, Caution } from '@/engine/session/cautions';
import type { Comeback } from '@/engine/session/time-off';
import { WEEK_DAYS } from '@/engine/support/calendar';
import { baselineDays, hrvLike } from '@/engine/verdict/baseline';
import type { CoSignal } from '@/engine/verdict/verdict';
import { capitalised, dayAndMonth, duration, listOf, ms, onDay, weekday, whole } from './format';
import { effortName } from './workout-text';

export interface CautionText {
  /** For a notification or a widget. */
  short: string;
  /** Why it matters. */
  why: string;
}

const COST_PHRASE: Record<CoSignal, string> = {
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
  if (effort.mark === 'race' || effort.ground === 'race-date') return `You raced ${on}`;
  if (isRun(effort) && effort.kind === 'long') return `You ran ${duration(effort.minutes)} ${on}`;
  return `Your ${effortName(effort)} ${on} was hard`;
}

export function comebackText({ day, days, half }: Comeback, { planned }: Morning): CautionText {
  const length = planned
    ? { first: 'Half length', second: 'Three-quarter length' }[half]
    : `At most ${RULES.timeOff.halves[half].unplannedMin} min`;
  return { short: `Day ${day} of ${days} back`, why: `${length} for now.` };
}

/** "this week", unless a gap in the readings has left older nights in the average. */
function baselineNightsText({ day, past }: Morning): string {
  const nights = baselineDays(past, hrvLike(day), RULES.hrv.baselineNights).map(({ date }) => date);
  const [first, last] = [Math.min(...nights), Math.max(...nights)];
  return day.date - first <= WEEK_DAYS
    ? 'this week'
    : `from ${dayAndMonth(first)} to ${dayAndMonth(last)}`;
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
      return comebackText(caution.comeback, morning);
    case 'after-injury': {
      const text = comebackText(caution.comeback, morning);
      return today <= caution.noRunThrough
        ? { ...text, why: 'Run every other day for now.' }
        : text;
    }
    case 'low-week':
      return {
        short: caution.hrv
          ? `Your HRV averaged ${ms(caution.hrv.week)} ${baselineNightsText(morning)}, against a usual ${ms(caution.hrv.usual)}`
          : `${caution.restDays} of your last ${RULES.caution.restVerdicts.of} verdicts were Rest`,
        why: 'That flatters today.',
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
