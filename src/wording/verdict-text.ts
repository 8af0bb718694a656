import { nightsCollected } from '@/engine/verdict/baseline';
import type { Day, Tier, Verdict } from '@/engine/day';
import type { Doubt } from '@/engine/verdict/doubt';
import { RULES } from '@/engine/rules';
import { hrvDeltaPct } from '@/engine/verdict/verdict';
import { clockTime, count, ms, NO_VALUE, signed } from './format';
import type { TimeZone } from '@/engine/support/time-zones';

const { baselineNights: NIGHTS, fallbackHours } = RULES.hrv;

export const TIER_LABEL: Record<Tier, string> = {
  ready: 'Ready to train',
  easy: 'Easy run',
  rest: 'Rest day',
  calibrating: 'Calibrating',
  no_data: 'No reading',
};

export const TIER_WORD: Record<Tier, string> = {
  ...TIER_LABEL,
  ready: 'Ready',
  easy: 'Easy',
  rest: 'Rest',
};

/** For the smallest faces. Ready and Rest share an initial, so Ready is GO. */
export const TIER_MARK: Record<Tier, string> = {
  ready: 'GO',
  easy: 'EASY',
  rest: 'REST',
  calibrating: 'CAL',
  no_data: NO_VALUE,
};

export const FALLBACK_WINDOW = fallbackHours
  .map((hour) => `${String(hour).padStart(2, '0')}:00`)
  .join('–');

export function verdictLine({ tier, score }: Verdict): string {
  return score === null ? TIER_LABEL[tier] : `${TIER_LABEL[tier]}, ${score}`;
}

export interface RingFace {
  /** 0 to 1. */
  fill: number;
  text: string;
  caption: string;
  spoken: string;
}

export function ringFace(day: Day): RingFace {
  const { tier, score } = day.verdict;
  if (score !== null) {
    const spoken = `Recovery score ${score} out of 100: ${TIER_LABEL[tier]}`;
    return { fill: score / 100, text: String(score), caption: 'Recovery', spoken };
  }
  if (tier === 'no_data')
    return { fill: 0, text: NO_VALUE, caption: 'Recovery', spoken: 'No recovery score' };
  const nights = nightsCollected(day);
  const spoken = `Calibrating, ${nights} of ${NIGHTS} nights`;
  return { fill: nights / NIGHTS, text: `${nights}/${NIGHTS}`, caption: 'Nights', spoken };
}

export function hrvAgainstAverage(day: Day): string | null {
  const delta = hrvDeltaPct(day);
  if (delta === null || day.baseline.hrvMean === null) return null;
  const relation =
    delta === 0 ? 'level with' : `${Math.abs(delta)}% ${delta < 0 ? 'below' : 'above'}`;
  return `${relation} your ${NIGHTS}-day average of ${ms(day.baseline.hrvMean)}`;
}

export function reasonOf(day: Day): string {
  const comparison = hrvAgainstAverage(day);
  if (day.hrv && comparison) return `HRV ${ms(day.hrv.ms)}, ${comparison}`;
  if (day.verdict.tier === 'no_data') return 'No overnight reading yet';
  const nights = nightsCollected(day);
  const left = NIGHTS - nights;
  const next =
    left === 0
      ? 'Your first verdict comes tomorrow.'
      : `${left} to go, and verdicts start the morning after.`;
  return `Calibrating, ${nights} of ${NIGHTS} nights. ${next}`;
}

export function changeText(points: number): string {
  return points === 0 ? 'Same as yesterday' : `${signed(points)} since yesterday`;
}

export function revisedText({ revised }: Day, zone: TimeZone): string | null {
  if (!revised) return null;
  return `Updated at ${clockTime(revised.at, zone)} with new data from Health. Earlier: ${verdictLine(revised.from)}.`;
}

export function doubtText(doubt: Doubt): string {
  switch (doubt.kind) {
    case 'single-sample':
      return 'This rests on a single HRV sample, so weigh it against how you feel.';
    case 'no-sleep':
      return `No sleep was recorded, so this uses HRV from ${doubt.inBed ? 'your time in bed' : FALLBACK_WINDOW}.`;
    case 'spread-baseline':
      return `Your ${NIGHTS} baseline nights are spread over ${doubt.days} days, so the average may be out of date.`;
    case 'tipped-by-sleep':
      return `A close call: with ${doubt.shortMin} min more sleep this would be ${TIER_WORD[doubt.otherwise]}.`;
    case 'near-edge':
      return `A close call: ${count(doubt.points, 'point')} from ${TIER_WORD[doubt.other]}.`;
  }
}

export function greeting(clockMin: number): string {
  if (clockMin < 12 * 60) return 'Good morning';
  return clockMin < 18 * 60 ? 'Good afternoon' : 'Good evening';
}
