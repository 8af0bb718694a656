import { nightsCollected } from '@/engine/verdict/baseline';
import type { Day, Tier, Verdict } from '@/engine/day';
import type { Doubt } from '@/engine/verdict/doubt';
import type { Silence } from '@/engine/verdict/missing';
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
  dateWithYear,
  dayAndMonth,
  decimal,
  listOf,
  ms,
  NO_VALUE,
  placesFor,
  shortDate,
  shown,
  signed,
} from './format';
import { moreNights } from './missing-text';
import { sourceName } from './source-text';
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

function ringFace({ tier, score }: Verdict): RingFace {
  if (score === null) return NO_SCORE;
  const spoken = `Recovery score ${score} out of 100: ${TIER_LABEL[tier]}`;
  return { fill: score / 100, text: String(score), caption: 'Recovery', spoken };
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
  return day.hrv && comparison
    ? `HRV ${hrvFigure(day, day.hrv.ms)}, ${comparison}${costsText(day)}`
    : NO_READING;
}

export interface Headline {
  label: string;
  reason: string;
  ring: RingFace;
}

function calibratingHeadline(nights: number): Headline {
  const label = TIER_LABEL.calibrating;
  const progress = `${label}, ${nights} of ${NIGHTS}`;
  return {
    label,
    reason: `${progress}. Verdict after ${moreNights(NIGHTS + 1 - nights)}.`,
    ring: {
      fill: nights / NIGHTS,
      text: `${nights}/${NIGHTS}`,
      caption: 'Nights',
      spoken: `${progress} nights`,
    },
  };
}

function silenceText(silence: Silence | null): string {
  if (!silence) return NO_READING;
  const dateText = silence.days > RULES.baselineWithinDays ? dateWithYear : shortDate;
  return `No overnight reading since ${dateText(silence.date)}`;
}

const withoutCount = (reason: string, label = TIER_LABEL.no_data): Headline => ({
  label,
  reason,
  ring: NO_SCORE,
});

/** While its source writes no nights, a baseline only ages. That is not calibrating, so it has no count. */
export function headlineOf({ day, past, missing }: Guidance): Headline {
  const { verdict } = day;
  const usual =
    verdict.tier === 'calibrating'
      ? calibratingHeadline(nightsCollected(day, past))
      : { label: TIER_LABEL[verdict.tier], reason: reasonOf(day), ring: ringFace(verdict) };
  switch (missing?.kind) {
    case 'nights-without-hrv':
      return withoutCount(silenceText(missing.silence), 'No HRV');
    case 'away':
    case 'by-day-only':
      return withoutCount(silenceText(missing.silence));
    case 'nothing-overnight':
      return withoutCount(NO_READING);
    case 'other-source':
      return withoutCount(`${NO_READING} from ${sourceName(missing.source)}`);
    case 'left-out':
      return { ...usual, reason: 'Last night’s reading is left out' };
    default:
      return usual;
  }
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
  kind: 'outlier' | 'held' | 'revised' | 'doubt';
  text: string;
}

/** One note at most: first a night that skews every figure, then a ring at odds with its label. */
export function noteOf(
  { day, entry: { revised }, doubt }: Guidance,
  zone: TimeZone,
): VerdictNote | null {
  if (doubt?.kind === 'outlier') return { kind: 'outlier', text: doubtText(doubt) };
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
    case 'outlier':
      return `${ms(doubt.ms)} on ${dayAndMonth(doubt.date)} skews your average.`;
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
