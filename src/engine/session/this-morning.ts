/** What the night makes of a planned run. */
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { RunKind } from '../runner';
import { asEasy, isRunning, minutesAt, restSession, scaled } from './outline';
import type { Step } from './step';

type Column = 'ready' | 'steady' | 'easy' | 'rest';
type Cell = (planned: SessionOutline, score: number) => SessionOutline;

const asPlanned: Cell = (planned) => planned;
const easy: Cell = (planned) => asEasy(planned);
const shortEasy: Cell = (planned, score) => asEasy(planned, minutesAt('easy', score));
const twoThirds: Cell = (planned) => scaled(planned, RULES.session.shortenedLongShare);
const noRun: Cell = (_, score) => restSession(score);

const TABLE: Record<RunKind, Record<Column, Cell>> = {
  easy: { ready: asPlanned, steady: asPlanned, easy: shortEasy, rest: noRun },
  quality: { ready: asPlanned, steady: easy, easy: shortEasy, rest: noRun },
  long: { ready: asPlanned, steady: asPlanned, easy: twoThirds, rest: noRun },
};

const TOWARD_PLAN: Record<Column, Column> = {
  rest: 'easy',
  easy: 'steady',
  steady: 'ready',
  ready: 'ready',
};

/** One night's HRV is noisy, and the runner's word is evidence too. Two Rest nights are no noise. */
export function goodCounts({ day, past, feeling, cautions }: Morning): boolean {
  const secondRest = day.verdict.tier === 'rest' && past[0]?.verdict.tier === 'rest';
  // Two quality days are an ordinary week for many, and bear on nothing but a third.
  const cautioned = cautions.some(({ kind }) => kind !== 'enough-quality');
  return feeling === 'good' && !cautioned && !secondRest;
}

function columnOf(morning: Morning): Column {
  const { tier, score } = morning.day.verdict;
  const steady = score === null || score >= RULES.session.steadyFromScore;
  const column = tier === 'ready' || tier === 'rest' ? tier : steady ? 'steady' : 'easy';
  return goodCounts(morning) ? TOWARD_PLAN[column] : column;
}

export const thisMorning: Step = (morning, outline) => {
  const column = columnOf(morning);
  // A steady morning only holds quality back. A caution does that too, and is the better reason.
  const leftToCaution = column === 'steady' && morning.cautions.length > 0;
  if (!morning.planned || !isRunning(outline) || leftToCaution) return null;
  const answer = TABLE[outline.kind][column](outline, morning.day.verdict.score ?? 0);
  return [answer, column === 'ready' ? { kind: 'planned' } : { kind: column }];
};
