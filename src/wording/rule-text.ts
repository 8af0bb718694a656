/** The rules in sentences. Every number comes from the engine's table. */
import type { Day } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import { baselineDays, restingLike, sleepOf, usualWeekSums } from '@/engine/verdict/baseline';
import { RULES } from '@/engine/rules';
import { CO_SIGNALS, scoringOf, type FactorKind } from '@/engine/verdict/verdict';
import { factorOf, sdFigure } from './factor-text';
import { duration, percent } from './format';
import { BALANCED_TEXT } from './load-text';

const { hrv, restingHr, sleep, load, score } = RULES;
const COST = `costs ${score.penalty} points`;

const RULE_TEXT: Record<FactorKind, (guidance: Guidance) => string[]> = {
  hrv: () => [
    `A night is the mean of its samples. With ${hrv.wild.needsSamples} or more, any over ${hrv.wild.timesMedian} times their median is left out.`,
    `Last night is compared with your ${hrv.baselineNights} latest nights from the same source, within ${RULES.baselineWithinDays} days. Your normal range is their average, plus or minus one standard deviation (SD). The SD divides by n − 1, and counts as at least ${hrv.leastSdMs} ms.`,
    `A baseline night over ${hrv.outlierTimesMedian} times the median of the others is pointed out. It counts until you leave it out.`,
    `One source counts, and Apple Watch comes first. It gives way after ${hrv.sourceGivesWayNights} nights in a row on which only another has HRV.`,
    `A night at your average scores ${score.middle}. Each SD above or below adds or takes ${score.middle / score.fullScaleZ} points, up to ${score.middle}.`,
    `Above your normal range is Strong, and under it is Low. From ${-hrv.badAtZ} SD below your average it is Very low, which is a Rest day on its own.`,
  ],
  rhr: ({ day, past }) => [
    `The latest resting rate up to noon is compared with the average of up to ${restingHr.baselineDays} earlier ones from the same source. That needs ${restingHr.baselineNeeds}, and today has ${baselineDays(past, restingLike(day), restingHr.baselineDays).length}.`,
    'Health works out each day’s figure late, so at waking it is usually yesterday’s.',
    `More than ${restingHr.warnOverBpm} bpm above is Raised and costs nothing. More than ${restingHr.badOverBpm} above is High and ${COST}.`,
  ],
  sleep: ({ past }) => [
    `Your usual range is the middle half of up to ${sleep.usualNights} latest nights. That needs ${sleep.usualNeeds}, and today has ${baselineDays(past, sleepOf, sleep.usualNights).length}. Naps and time awake are left out.`,
    `A night inside or above the range owes nothing. A night under it is Short and ${COST}; from ${duration(sleep.badShortfallMin)} under it is Very short, at the same cost.`,
  ],
  load: ({ past }) => [
    'A workout’s load is its minutes × its intensity.',
    `With a heart rate, intensity is r × ${load.banister.scale} × e^(${load.banister.exponent} r), where r is the share of your heart-rate reserve: (average − resting) ÷ (maximum − resting). Without one it is estimated from the activity: ${load.estimatedIntensity.run} for a run, ${load.estimatedIntensity.walk} for a walk.`,
    `At most ${duration(load.capMin)} of a workout counts, unless your heart rate stayed at ${percent(load.realWorkReserve)} of reserve or more.`,
    `Your usual week is the average of the 7-day totals that ended ${load.usualEndsDaysAgo[0]} to ${load.usualEndsDaysAgo[1]} days ago, so a big week does not raise its own yardstick. That needs ${load.usualNeedsSums} totals, and today has ${usualWeekSums(past).length}.`,
    `Balanced is ${BALANCED_TEXT} your usual week. Above that ${COST}, unless the total is ${load.neverSpikeUpTo} or less. A usual week of ${load.ratioNeedsOver} or less is too small to divide by, so it shows no ratio.`,
    'Today’s workouts count from tomorrow’s verdict.',
  ],
};

/** With how many days really went into today's averages. */
export function ruleText(kind: FactorKind, guidance: Guidance): string[] {
  return RULE_TEXT[kind](guidance);
}

export const TIERS_TEXT = `${score.readyFrom} and up is Ready, ${score.easyFrom}–${score.readyFrom - 1} is Easy, and under ${score.easyFrom} is Rest.`;

export interface LedgerLine {
  points: number;
  text: string;
}

export interface Ledger {
  /** Their points add up to the score. */
  lines: LedgerLine[];
  score: number;
}

export function ledgerOf(day: Day): Ledger | null {
  const scoring = scoringOf(day);
  if (!scoring) return null;
  const lines = [
    { points: score.middle, text: 'Where every morning starts' },
    {
      points: scoring.hrvPoints,
      text: `${factorOf('hrv', day).text} (${sdFigure(scoring.z)})`,
    },
    ...CO_SIGNALS.map((kind) => ({
      points: scoring.costs.includes(kind) ? -score.penalty : 0,
      text: factorOf(kind, day).text,
    })),
  ];
  const floor = lines.reduce((left, line) => left - line.points, scoring.score);
  if (floor > 0) lines.push({ points: floor, text: 'The score stops at zero' });
  return { lines, score: scoring.score };
}
