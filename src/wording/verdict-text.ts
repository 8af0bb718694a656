import { nightsCollected } from '@/engine/verdict/baseline';
import type { Day, Tier, Verdict } from '@/engine/day';
import type { Doubt } from '@/engine/verdict/doubt';
import type { Guidance } from '@/engine/guidance';
import { hasRatio } from '@/engine/load/outlook';
import { roundWhole } from '@/engine/support/stats';
import { RULES } from '@/engine/rules';
import { costsOf, hrvDeltaPct, scoringOf, statusOf, type CoSignal } from '@/engine/verdict/verdict';
import {
  capitalised,
  clockTime,
  comparedTo,
  count,
  decimal,
  listOf,
  NO_VALUE,
  placesFor,
  shown,
  signed,
} from './format';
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

export const NO_SCORE: RingFace = {
  fill: 0,
  text: NO_VALUE,
  caption: 'Recovery',
  spoken: 'No recovery score',
};

function ringFace(day: Day): RingFace {
  const { tier, score } = day.verdict;
  if (score !== null) {
    const spoken = `Recovery score ${score} out of 100: ${TIER_LABEL[tier]}`;
    return { fill: score / 100, text: String(score), caption: 'Recovery', spoken };
  }
  if (tier === 'no_data') return NO_SCORE;
  const nights = nightsCollected(day);
  const spoken = `Calibrating, ${nights} of ${NIGHTS} nights`;
  return { fill: nights / NIGHTS, text: `${nights}/${NIGHTS}`, caption: 'Nights', spoken };
}

/** Whole milliseconds, unless they would give another percentage than the one beside them. */
export function hrvFigure(day: Day, value: number): string {
  const {
    hrv,
    baseline: { hrvMean },
  } = day;
  const places = placesFor((each) => {
    if (!hrv || hrvMean === null) return true;
    const [night, average] = [shown(hrv.ms, each), shown(hrvMean, each)];
    return roundWhole(((night - average) / average) * 100) === hrvDeltaPct(day);
  });
  return `${decimal(value, places)} ms`;
}

export function hrvAgainstAverage(day: Day): string | null {
  const delta = hrvDeltaPct(day);
  if (delta === null || day.baseline.hrvMean === null) return null;
  return `${comparedTo(delta, '%')} your ${NIGHTS}-day average of ${hrvFigure(day, day.baseline.hrvMean)}`;
}

function costName(signal: CoSignal, { baseline }: Day): string {
  if (signal === 'load')
    return hasRatio(baseline.usualWeekLoad) ? 'a load spike' : 'a jump in load';
  return signal === 'rhr' ? 'a high resting rate' : 'short sleep';
}

function costsText(day: Day): string {
  const costs = costsOf(day).map((signal) => costName(signal, day));
  const points = costs.length * RULES.score.penalty;
  return costs.length === 0 ? '' : `. ${capitalised(listOf(costs))} cost ${points} points.`;
}

const NO_READING = 'No overnight reading yet';

/** The specification's sentence, and then the other signals that decided the verdict. */
export function reasonOf(day: Day): string {
  const comparison = hrvAgainstAverage(day);
  if (day.hrv && comparison)
    return `HRV ${hrvFigure(day, day.hrv.ms)}, ${comparison}${costsText(day)}`;
  if (day.verdict.tier === 'no_data') return NO_READING;
  const nights = nightsCollected(day);
  const left = NIGHTS - nights;
  const next =
    left === 0
      ? 'Your first verdict comes tomorrow.'
      : `${left} to go, and verdicts start the morning after.`;
  return `Calibrating, ${nights} of ${NIGHTS} nights. ${next}`;
}

export interface Headline {
  label: string;
  reason: string;
  ring: RingFace;
}

/** While no HRV arrives, old nights leave the baseline. That is not calibrating, so it has no count. */
export function headlineOf({ day, missing }: Guidance): Headline {
  if (missing?.kind === 'nights-without-hrv')
    return { label: 'No HRV', reason: NO_READING, ring: NO_SCORE };
  if (missing?.kind === 'away' || missing?.kind === 'nothing-overnight')
    return { label: TIER_LABEL.no_data, reason: NO_READING, ring: NO_SCORE };
  const reason = missing?.kind === 'left-out' ? 'Last night’s reading is left out' : reasonOf(day);
  return { label: TIER_LABEL[day.verdict.tier], reason, ring: ringFace(day) };
}

export function changeText(points: number): string {
  return points === 0 ? 'Same as yesterday' : `${signed(points)} since yesterday`;
}

/** Set when the tier is not the one that the score alone gives. */
export function heldText(day: Day): string | null {
  if (!scoringOf(day)?.heldAtEasy) return null;
  const why = statusOf('hrv', day) === 'ok' ? 'HRV is in its normal range' : 'HRV is not very low';
  return `Under ${RULES.score.easyFrom}, it holds at Easy: ${why}, and nothing else costs points.`;
}

export interface VerdictNote {
  kind: 'held' | 'revised' | 'doubt';
  text: string;
}

/** One note at most. A ring that seems to disagree with its label is explained first. */
export function noteOf(
  { day, entry: { revised }, doubt }: Guidance,
  zone: TimeZone,
): VerdictNote | null {
  const held = heldText(day);
  if (held) return { kind: 'held', text: held };
  if (revised && day.verdict.score !== null) {
    const text = `Updated at ${clockTime(revised.at, zone)}. Earlier: ${verdictLine(revised.from)}.`;
    return { kind: 'revised', text };
  }
  return doubt && { kind: 'doubt', text: doubtText(doubt) };
}

export function doubtText(doubt: Doubt): string {
  switch (doubt.kind) {
    case 'single-sample':
      return 'This rests on a single HRV sample.';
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
