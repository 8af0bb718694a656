/** One morning's signals against the baseline, the score they add up to, and its tier. */
import type { Day, Verdict, VerdictTier } from '../day';
import { RULES } from '../rules';
import { clamp, exact, roundWhole } from '../support/stats';

export type Signals = Pick<Day, 'hrv' | 'restingHr' | 'sleep' | 'baseline' | 'sevenDayLoad'>;

export const CO_SIGNALS = ['rhr', 'sleep', 'load'] as const;
export const FACTORS = ['hrv', ...CO_SIGNALS] as const;
export type CoSignal = (typeof CO_SIGNALS)[number];
export type FactorKind = (typeof FACTORS)[number];
export type Status = 'ok' | 'warn' | 'bad' | 'unknown';
export type LoadPosition = 'below' | 'inside' | 'above';

export interface Scoring {
  z: number;
  /** What HRV adds to or takes from the middle score, in whole points. */
  hrvPoints: number;
  /** The co-signals that cost points. */
  costs: CoSignal[];
  score: number;
  tier: VerdictTier;
  /** The score says Rest, but a mild dip in HRV with nothing else amiss is only Easy. */
  heldAtEasy: boolean;
}

export function hrvZ({ hrv, baseline: { hrvMean, hrvSd } }: Signals): number | null {
  return hrv && hrvMean !== null && hrvSd !== null ? exact((hrv.ms - hrvMean) / hrvSd) : null;
}

export function hrvDeltaPct({ hrv, baseline: { hrvMean } }: Signals): number | null {
  return hrv && hrvMean !== null ? roundWhole(((hrv.ms - hrvMean) / hrvMean) * 100) : null;
}

function restingRise({ restingHr, baseline: { rhrMean } }: Signals): number | null {
  return restingHr && rhrMean !== null ? exact(restingHr.value - rhrMean) : null;
}

/** Minutes below the usual range: what the night owes. */
export function sleepShortfall({ sleep, baseline: { usualSleepLow } }: Signals): number | null {
  return sleep && usualSleepLow !== null ? Math.max(0, usualSleepLow - sleep.minutes) : null;
}

/** The 7-day loads that count as balanced. A very light week is never above, whatever is usual. */
export function balancedRange(usual: number): [number, number] {
  const [low, high] = RULES.load.balanced;
  return [exact(usual * low), Math.max(exact(usual * high), RULES.load.neverSpikeUpTo)];
}

export function loadPosition(load: number, usual: number): LoadPosition {
  const [low, high] = balancedRange(usual);
  return exact(load) > high ? 'above' : exact(load) < low ? 'below' : 'inside';
}

const graded = (value: number | null, grade: (value: number) => Status): Status =>
  value === null ? 'unknown' : grade(value);

export function statusOf(kind: FactorKind, signals: Signals): Status {
  const { hrv, restingHr, sleep } = RULES;
  switch (kind) {
    case 'hrv':
      return graded(hrvZ(signals), (z) =>
        z <= hrv.badAtZ ? 'bad' : z < hrv.okFromZ ? 'warn' : 'ok',
      );
    case 'rhr':
      return graded(restingRise(signals), (rise) =>
        rise > restingHr.badOverBpm ? 'bad' : rise > restingHr.warnOverBpm ? 'warn' : 'ok',
      );
    case 'sleep':
      return graded(sleepShortfall(signals), (short) =>
        short >= sleep.badShortfallMin ? 'bad' : short > 0 ? 'warn' : 'ok',
      );
    case 'load':
      return graded(signals.baseline.usualWeekLoad, (usual) => {
        // Not one workout in six weeks is missing data, not a balanced week.
        if (usual === 0 && signals.sevenDayLoad === 0) return 'unknown';
        const position = loadPosition(signals.sevenDayLoad, usual);
        return position === 'above' ? 'bad' : position === 'below' ? 'warn' : 'ok';
      });
  }
}

export function costsOf(signals: Signals): CoSignal[] {
  return CO_SIGNALS.filter((kind) => {
    const status = statusOf(kind, signals);
    return status === 'bad' || (kind === 'sleep' && status === 'warn');
  });
}

export function scoreFrom(z: number, costs: CoSignal[]): Scoring {
  const { middle, fullScaleZ, penalty, readyFrom, easyFrom } = RULES.score;
  const fromHrv = roundWhole(middle + middle * clamp(z / fullScaleZ, -1, 1));
  const score = Math.max(0, fromHrv - penalty * costs.length);
  const heldAtEasy = score < easyFrom && costs.length === 0 && z > RULES.hrv.badAtZ;
  const tier = score >= readyFrom ? 'ready' : score >= easyFrom || heldAtEasy ? 'easy' : 'rest';
  return { z, hrvPoints: fromHrv - middle, costs, score, tier, heldAtEasy };
}

export function scoringOf(signals: Signals): Scoring | null {
  const z = hrvZ(signals);
  return z === null ? null : scoreFrom(z, costsOf(signals));
}

export function verdictOf(signals: Signals): Verdict {
  const scoring = scoringOf(signals);
  if (scoring) return { tier: scoring.tier, score: scoring.score };
  return { tier: signals.baseline.hrvMean === null ? 'calibrating' : 'no_data', score: null };
}

/** In points, and only when both days have a score. */
export function scoreChange(today: Day, yesterday: Day): number | null {
  const [now, before] = [today.verdict.score, yesterday.verdict.score];
  return now === null || before === null ? null : now - before;
}

/** HRV is not under its normal range, and nothing costs points. True also without a verdict. */
export function hasNormalSignals(signals: Signals): boolean {
  const z = hrvZ(signals);
  return z === null || (z >= RULES.hrv.okFromZ && costsOf(signals).length === 0);
}
