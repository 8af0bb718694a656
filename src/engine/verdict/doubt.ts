/** How thin the evidence behind a verdict is. */
import { baselineDays, hrvOf } from './baseline';
import type { Day, Past, VerdictTier } from '../day';
import { RULES } from '../rules';
import { scoreFrom, scoringOf, sleepShortfall, type Scoring } from './verdict';

const { doubt: RULE, score: SCORE } = RULES;

export type Doubt =
  | { kind: 'single-sample' }
  | { kind: 'no-sleep'; inBed: boolean }
  | { kind: 'spread-baseline'; days: number }
  | { kind: 'tipped-by-sleep'; shortMin: number; otherwise: VerdictTier }
  | { kind: 'near-edge'; points: number; other: VerdictTier };

/** The nearest other tier that a slightly different HRV would have given. */
function nearEdge({ z, costs, tier }: Scoring): Doubt | null {
  const zPerPoint = SCORE.fullScaleZ / SCORE.middle;
  for (let points = 1; points <= RULE.edgePoints; points++) {
    for (const shift of [points, -points]) {
      const other = scoreFrom(z + shift * zPerPoint, costs).tier;
      if (other !== tier) return { kind: 'near-edge', points, other };
    }
  }
  return null;
}

/** The first reason for doubt, or null when the evidence is solid. */
export function doubtOf(day: Day, past: Past): Doubt | null {
  const scoring = scoringOf(day);
  if (!scoring) return null;
  if (day.hrv?.samples === 1) return { kind: 'single-sample' };
  if (!day.sleep) return { kind: 'no-sleep', inBed: day.window !== null };

  const oldest = baselineDays(past, hrvOf, RULES.hrv.baselineNights).pop() ?? day;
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
