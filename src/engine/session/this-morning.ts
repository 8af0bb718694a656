/** What the night makes of a planned run. */
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { RunKind } from '../runner';
import { hasNormalSignals } from '../verdict/verdict';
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

function columnOf({ day, feeling }: Morning): Column {
  const { tier } = day.verdict;
  if (tier === 'ready' || tier === 'rest') return tier;
  if (!hasNormalSignals(day)) return 'easy';
  return feeling === 'good' ? 'ready' : 'steady';
}

export const thisMorning: Step = (morning, outline) => {
  const column = columnOf(morning);
  if (!morning.planned || !isRunning(outline)) return null;
  const answer = TABLE[outline.kind][column](outline, morning.day.verdict.score ?? 0);
  return [answer, column === 'ready' ? { kind: 'planned' } : { kind: column }];
};
