/** How thin the evidence behind a verdict is. */
import { baselineDays, hrvLike, outlierOf, type Outlier } from './baseline';
import type { Day, Past, VerdictTier } from '../day';
import { RULES } from '../rules';
import { scoreFrom, scoringOf, sleepShortfall, type Scoring } from './verdict';

const { doubt: RULE, score: SCORE } = RULES;

export type Doubt =
  | ({ kind: 'outlier' } & Outlier)
  | { kind: 'single-sample' }
  | { kind: 'no-sleep'; inBed: boolean }
  | { kind: 'spread-baseline'; days: number }
  | { kind: 'tipped-by-sleep'; shortMin: number; otherwise: VerdictTier }
  | { kind: 'near-edge'; points: number; other: VerdictTier };

/** The tier across the nearest of the two edges that the runner can see on the ring. */
function nearEdge({ z, costs, tier, heldAtEasy }: Scoring): Doubt | null {
  const zPerPoint = SCORE.fullScaleZ / SCORE.middle;
  for (let points = 1; points <= RULE.edgePoints && !heldAtEasy; points++) {
    for (const shift of [points, -points]) {
      const other = scoreFrom(z + shift * zPerPoint, costs);
      if (other.tier !== tier && !other.heldAtEasy)
        return { kind: 'near-edge', points, other: other.tier };
    }
  }
  return null;
}

/** The first reason for doubt, or null when the evidence is solid. */
export function doubtOf(day: Day, past: Past): Doubt | null {
  const scoring = scoringOf(day);
  if (!scoring) return null;
  const outlier = outlierOf(day, past);
  if (outlier) return { kind: 'outlier', ...outlier };
  if (day.hrv?.samples === 1) return { kind: 'single-sample' };
  if (!day.sleep) return { kind: 'no-sleep', inBed: day.window !== null };

  const oldest = baselineDays(past, hrvLike(day), RULES.hrv.baselineNights).pop() ?? day;
  const days = day.date - oldest.date;
  if (days > RULE.spreadDays) return { kind: 'spread-baseline', days };

  const shortMin = sleepShortfall(day) ?? 0;
  const otherwise = scoreFrom(
    scoring.z,
    scoring.costs.filter((cost) => cost !== 'sleep'),
  ).tier;
  if (shortMin < RULE.sleepShortMin && otherwise !== scoring.tier) {
    return { kind: 'tipped-by-sleep', shortMin, otherwise };
  }
  return nearEdge(scoring);
}
