/** The quality session and the long run that gave way on an earlier day. One of each waits at most. */
import { isRun } from '../load/efforts';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { Runner } from '../runner';
import type { DayNumber } from '../support/calendar';
import { plannedOutline, qualitySession } from './outline';

const { waitsDays, shortenedLongShare } = RULES.session;

export type KeyKind = keyof typeof waitsDays;

export interface Waiting {
  outline: SessionOutline;
  from: DayNumber;
}

export function isKey(
  outline: SessionOutline | null,
): outline is SessionOutline & { kind: KeyKind } {
  return outline?.kind === 'quality' || outline?.kind === 'long';
}

/** Whether a recorded effort on a date from `from` on, and up to `to`, stands in for the session. */
function wasRun(
  { efforts, recorded, runner }: Morning,
  { outline, from }: Waiting,
  to: DayNumber,
): boolean {
  return [...recorded, ...efforts].some((effort) => {
    const { date } = effort;
    if (date < from || date > to || hasOwn(runner, outline, date, from)) return false;
    if (outline.kind !== 'long') return effort.kind === 'quality';
    const most = Math.max(outline.minutes * shortenedLongShare, easyMinutesOn(runner, date) + 1);
    return isRun(effort) && effort.minutes >= Math.min(most, outline.minutes);
  });
}

function easyMinutesOn(runner: Runner, date: DayNumber): number {
  const planned = plannedOutline(runner, date);
  return planned?.kind === 'easy' ? planned.minutes : 0;
}

/** A later day that has such a session of its own does not settle the one that waits. */
function hasOwn(
  runner: Runner,
  { kind }: SessionOutline,
  date: DayNumber,
  from: DayNumber,
): boolean {
  return date > from && plannedOutline(runner, date)?.kind === kind;
}

/** It is settled once the card has led with it, or the runner has done it anyway. */
export function isSettled(morning: Morning, waiting: Waiting, through: DayNumber): boolean {
  const { outline, from } = waiting;
  for (let date = from + 1; date <= Math.min(through, morning.day.date - 1); date++) {
    const led = morning.log.get(date)?.offered?.session.kind === outline.kind;
    if (led && !hasOwn(morning.runner, outline, date, from)) return true;
  }
  return wasRun(morning, waiting, through);
}

/** As of this morning: the oldest one that has neither been settled nor lapsed. */
export function waitingOf(morning: Morning, kind: KeyKind): Waiting | null {
  const { day, log, runner } = morning;
  for (let from = day.date - waitsDays[kind]; from < day.date; from++) {
    const gaveWay = log.get(from)?.offered?.gaveWay;
    // The week may have been set, changed or switched off since.
    const outline = runner.week ? plannedOutline(runner, from) : qualitySession(runner.qualityPref);
    if (gaveWay?.kind !== kind || outline?.kind !== kind) continue;
    if (!isSettled(morning, { outline, from }, day.date - 1)) return { outline, from };
  }
  return null;
}

/** A planned easy day that is not the eve of a quality session or a long run. */
export function hasRoomForQuality(runner: Runner, date: DayNumber): boolean {
  return plannedOutline(runner, date)?.kind === 'easy' && !isKey(plannedOutline(runner, date + 1));
}
