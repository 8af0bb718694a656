/** Whether a session has been run already: a day or two early, or today. */
import { isTrainingRun, type Effort } from '../load/efforts';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { isRun } from '../readings/workouts';
import { RULES } from '../rules';
import { exact } from '../support/stats';
import { comingBack } from './coming-back';
import { longestRun } from './limits';
import { asEasy, isQualityOrLong, minutesOf } from './outline';
import { plannedOn } from './plan';
import { lengthOf } from './session';
import type { Step } from './step';
import { taper } from './taper';
import { waitingOn } from './waiting';

const { doneEarly: RULE, doneShare, easy } = RULES.session;

/** The long run as the week card showed it, since that is the one that the runner brought forward. */
function asShown(morning: Morning, planned: SessionOutline): SessionOutline {
  const shown = [taper, comingBack, longestRun].reduce(
    (outline, step) => step(morning, outline, planned)?.[0] ?? outline,
    planned,
  );
  return shown.kind === 'long' ? shown : planned;
}

function standsFor({ runner, habits }: Morning, run: Effort, session: SessionOutline): boolean {
  const own = plannedOn(runner, run.date);
  if (session.kind === 'quality') return run.kind === 'quality' && !isQualityOrLong(own);
  const ownMin = own ? minutesOf(own) : (habits.easyRunMin ?? 0);
  return run.minutes >= exact(Math.max(minutesOf(session) * RULE.share, ownMin * RULE.timesOwnDay));
}

/** It made up for an earlier day: the card led with it, or it lies nearer to that day than to today. */
function wasMoved(morning: Morning, { date }: Effort, kind: 'quality' | 'long'): boolean {
  const waiting = waitingOn(morning, kind, date);
  const led = morning.log.get(date)?.offered?.session.kind === kind;
  return (
    waiting !== null && waiting.planned && (led || date - waiting.from <= morning.day.date - date)
  );
}

/** The run of the last few days that was today's planned quality session or long run. */
export function runDoneEarly(morning: Morning): Effort | undefined {
  const { day, planned, efforts } = morning;
  if (!isQualityOrLong(planned)) return undefined;
  const session = asShown(morning, planned);
  return efforts.find(
    (effort) =>
      day.date - effort.date <= RULE.days[planned.kind] &&
      isTrainingRun(effort) &&
      standsFor(morning, effort, session) &&
      !wasMoved(morning, effort, planned.kind),
  );
}

export const doneEarly: Step = (morning, outline) => {
  const effort = runDoneEarly(morning);
  return effort ? [asEasy(outline, easy.longMin), { kind: 'done-early', effort }] : null;
};

/** Today's efforts of the session's sort, however short. A run counts for any session. */
export function recordedFor({ recorded }: Morning, { kind }: SessionOutline): Effort[] {
  const runs = recorded.filter(isRun);
  if (runs.length > 0) return runs;
  return recorded.filter(
    ({ activity, minutes }) =>
      kind === (activity === 'walk' ? 'walk' : 'other') && minutes >= RULES.effort.runMin,
  );
}

/** The same, once one of them is long enough to be the session. */
export function doneOf(morning: Morning, outline: SessionOutline): Effort[] {
  const efforts = recordedFor(morning, outline);
  return efforts.some(({ minutes }) => minutes >= exact(lengthOf(morning, outline) * doneShare))
    ? efforts
    : [];
}
