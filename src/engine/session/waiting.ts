/** The quality session and the long run that gave way. One of each waits at most. */
import { isTrainingRun } from '../load/efforts';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { ailmentOn, isAilment } from '../runner';
import { daysFrom, type DayNumber } from '../support/calendar';
import { isRecovery, showsStrain, spacesHardDays } from './caution-effects';
import { runLimitOf } from './limits';
import { isQualityOrLong, minutesOf, qualitySession } from './outline';
import { plannedOn } from './plan';
import { lengthOf } from './session';
import type { Reason, Step } from './step';
import { taperFor } from './taper';

const { waitsDays, shortenedLongShare } = RULES.session;

export const WAITING_KINDS = ['long', 'quality'] as const;
type WaitingKind = (typeof WAITING_KINDS)[number];

export interface Waiting {
  outline: SessionOutline;
  from: DayNumber;
  /** It is the runner's own, and not the specification's. */
  planned: boolean;
}

export function movesNothing(morning: Morning): boolean {
  const { feeling, cautions, comebacks } = morning;
  return (
    isAilment(feeling) ||
    cautions.some(isRecovery) ||
    comebacks.length > 0 ||
    taperFor(morning) !== null
  );
}

export function isQualityTooLong(morning: Morning): boolean {
  return lengthOf(morning, qualitySession(morning.runner.qualityPref)) > runLimitOf(morning);
}

/** Without a plan, quality is due on any morning with a verdict that recent running leaves free. */
function unplannedDue(morning: Morning): SessionOutline | null {
  const { day, runner, cautions } = morning;
  const free =
    day.verdict.score !== null && !cautions.some(spacesHardDays) && !isQualityTooLong(morning);
  return free ? qualitySession(runner.qualityPref) : null;
}

/** The day's own quality session or long run, if `session` is something else. */
export function gaveWayOf(morning: Morning, session: SessionOutline): SessionOutline | null {
  const own = movesNothing(morning) ? null : (morning.planned ?? unplannedDue(morning));
  return isQualityOrLong(own) && own.kind !== session.kind ? own : null;
}

/** Before that date the card has led with one of its kind, or the runner has done it anyway. */
function isSettled(
  { efforts, log, runner }: Morning,
  { outline, from }: Waiting,
  before: DayNumber,
): boolean {
  for (let date = from + 1; date < before; date++)
    if (log.get(date)?.offered?.session.kind === outline.kind) return true;
  return efforts.some((effort) => {
    if (effort.date < from || effort.date >= before) return false;
    if (effort.raceSized) return true;
    if (outline.kind !== 'long') return effort.kind === 'quality';
    const planned = plannedOn(runner, effort.date);
    const overEasyMin = planned?.kind === 'easy' ? minutesOf(planned) + 1 : 0;
    const enough = Math.max(outline.minutes * shortenedLongShare, overEasyMin);
    return isTrainingRun(effort) && effort.minutes >= Math.min(enough, outline.minutes);
  });
}

/** As of this morning, or an earlier one: the one that has neither been settled nor lapsed. */
export function waitingOn(
  morning: Morning,
  kind: WaitingKind,
  date = morning.day.date,
): Waiting | null {
  const { log, runner } = morning;
  if (movesNothing(morning)) return null;
  let oldest: Waiting | null = null;
  for (let from = date - 1; from >= date - waitsDays[kind]; from--) {
    // What waited before an illness or an injury is not made up after it.
    if (ailmentOn(runner, from)) break;
    if (log.get(from)?.offered?.gaveWay?.kind !== kind) continue;
    // The plan may have been set, changed or switched off since.
    const planned = plannedOn(runner, from);
    const waiting = {
      outline: planned ?? qualitySession(runner.qualityPref),
      from,
      planned: planned !== null,
    };
    if (waiting.outline.kind !== kind) continue;
    if (isSettled(morning, waiting, date)) break;
    // A later planned one takes the place of an earlier. The specification's is the same one each day.
    if (planned) return waiting;
    oldest = waiting;
  }
  return oldest;
}

/** Null if this morning could take a long run that waits. */
export function longRunHeldBy({ day, cautions }: Morning): Reason | null {
  const caution = cautions.find(showsStrain);
  if (caution) return { kind: 'caution', caution };
  return day.verdict.tier === 'rest' ? { kind: 'rest' } : null;
}

function hasLongRunSoon({ day: { date }, runner }: Morning): boolean {
  const soon = daysFrom(date + 1, date + RULES.session.doneEarly.days.long);
  return soon.some((each) => plannedOn(runner, each)?.kind === 'long');
}

const CAN_LEAD: Record<WaitingKind, (morning: Morning) => boolean> = {
  long: (morning) => longRunHeldBy(morning) === null && !hasLongRunSoon(morning),
  quality: ({ day, runner, cautions }) =>
    day.verdict.tier === 'ready' &&
    cautions.length === 0 &&
    !isQualityOrLong(plannedOn(runner, day.date + 1)),
};

/** A planned session that waits takes the place of a planned easy run. */
export const movedHere: Step = (morning) => {
  if (morning.planned?.kind !== 'easy') return null;
  for (const kind of WAITING_KINDS) {
    const waiting = CAN_LEAD[kind](morning) && waitingOn(morning, kind);
    if (waiting && waiting.planned) return [waiting.outline, { kind: 'moved' }];
  }
  return null;
};
