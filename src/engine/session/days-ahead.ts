/** The Move and Keep lines: where a session that gave way goes, and what stays as it is. */
import type { Effort } from '../load/efforts';
import type { SessionOutline } from '../log';
import { spareLoad } from '../load/outlook';
import { dayLoad } from '../readings/workouts';
import { RULES } from '../rules';
import { daysFrom, WEEK_DAYS, type DayNumber } from '../support/calendar';
import { present } from '../support/collections';
import { isSteady } from '../verdict/verdict';
import { afterRace, isRunDown, isSound, recentQuality, restDaysHoldOn } from './cautions';
import { brokenLimit, sessionFor, type Situation } from './lead';
import { plannedOutline, qualitySession } from './outline';
import { sessionLoad, type Session } from './session';
import {
  hasRoomForQuality,
  isKey,
  isSettled,
  waitingOf,
  type KeyKind,
  type Waiting,
} from './waiting';

export interface Moved {
  session: Session;
  from: DayNumber;
  /** The first day that can take it; null if none can before it lapses. */
  to: DayNumber | null;
  /** That day is a planned day off, so it is only offered. */
  optional: boolean;
}

export type Move =
  | { kind: 'moved'; sessions: Moved[] }
  /** Unwell or recovering: nothing is made up afterwards. */
  | { kind: 'paused' }
  /** Quality is longer than the runner's runs so far, or more than their week has room for. */
  | { kind: 'not-yet'; session: Session; limit: 'longest-run' | 'load' }
  | { kind: 'nothing'; nextQuality: DayNumber | null };

export type Keep =
  | { kind: 'resting' }
  /** `lastDay` is null after a break, which ends with runs and not with days. */
  | { kind: 'short-runs'; lastDay: DayNumber | null }
  | { kind: 'planned'; session: Session; date: DayNumber; ifRecovered: boolean }
  | { kind: 'long-run'; minutes: number }
  | { kind: 'easy-runs'; minutes: number | null };

type Hard = Pick<Effort, 'date' | 'kind'>;

function asHard(outline: SessionOutline | null, date: DayNumber): Hard[] {
  const long = outline?.kind === 'long' && outline.minutes >= RULES.effort.longRunMin;
  return long || outline?.kind === 'quality' ? [{ date, kind: long ? 'long' : 'quality' }] : [];
}

/** Whether hard work, done or still planned, would caution a quality session on that date. */
function tooSoon(hard: readonly Hard[], date: DayNumber): boolean {
  return (
    hard.some((each) => each.date === date - 1) ||
    recentQuality(hard, date).length >= RULES.caution.recentQuality
  );
}

/** Whether it is already known that quality on that later date would be cautioned. */
function isCautioned(situation: Situation, hard: readonly Hard[], date: DayNumber): boolean {
  return tooSoon(hard, date) || restDaysHoldOn(situation, date);
}

const hardAmong = (efforts: readonly Effort[]): Hard[] =>
  efforts.filter(({ kind }) => kind !== 'easy');

const ownQuality = ({ runner }: Situation): SessionOutline => qualitySession(runner.qualityPref);

const tooLong = (situation: Situation): boolean =>
  brokenLimit(situation, ownQuality(situation)) === 'longest-run';

/** The quality session or long run that was due today, if `session` is something else. */
export function gaveWayOf(situation: Situation, session: SessionOutline): SessionOutline | null {
  const { day, runner, feeling, recovery, efforts } = situation;
  if (feeling === 'unwell' || recovery) return null;
  const unplanned =
    day.verdict.score !== null && !tooSoon(hardAmong(efforts), day.date) && !tooLong(situation);
  const due = plannedOutline(runner, day.date) ?? (unplanned ? ownQuality(situation) : null);
  return isKey(due) && due.kind !== session.kind ? due : null;
}

/** The last day of short runs, today's own race included. Null means until three runs are done. */
function shortRunsUntil({
  day,
  cautions,
  recorded,
}: Situation): { lastDay: DayNumber | null } | null {
  const onBreak = cautions.some(({ kind }) => kind === 'back-from-break');
  const lastDays = [...cautions, afterRace(recorded, day.date)].flatMap((caution) =>
    caution && 'lastDay' in caution && caution.lastDay > day.date ? [caution.lastDay] : [],
  );
  return onBreak
    ? { lastDay: null }
    : lastDays.length > 0
      ? { lastDay: Math.max(...lastDays) }
      : null;
}

function landing(situation: Situation, { outline, from }: Waiting, hard: readonly Hard[]): Moved {
  const { day, runner } = situation;
  const session = sessionFor(situation, outline);
  const kind: KeyKind = outline.kind === 'long' ? 'long' : 'quality';
  const dates = daysFrom(
    day.date + 1,
    (runner.week ? from : day.date) + RULES.session.waitsDays[kind],
  );
  const planned = (wanted: string): DayNumber | undefined =>
    dates.find(
      (date) => plannedOutline(runner, date)?.kind === wanted && !restDaysHoldOn(situation, date),
    );
  if (kind === 'long') {
    const easy = planned('easy');
    return { session, from, to: easy ?? planned('off') ?? null, optional: easy === undefined };
  }
  const to = dates.find(
    (date) =>
      !isCautioned(situation, hard, date) && (!runner.week || hasRoomForQuality(runner, date)),
  );
  return { session, from, to: to ?? null, optional: false };
}

/** Whether quality on a later date would stay in the range, with no more training until then. */
function fitsLoad(situation: Situation, pending: SessionOutline | null, date: DayNumber): boolean {
  const { day, habits } = situation;
  const loadOf = (outline: SessionOutline): number =>
    sessionLoad(sessionFor(situation, outline), habits);
  const added = dayLoad(day) + (pending ? loadOf(pending) : 0) + loadOf(ownQuality(situation));
  return added <= spareLoad(situation, date - day.date);
}

/** `pending` is today's session, or null once it is done. */
export function moveOf(
  situation: Situation,
  session: SessionOutline,
  pending: SessionOutline | null,
): Move {
  const { day, runner, feeling, recovery, cautions, efforts, recorded } = situation;
  if (feeling === 'unwell' || recovery || shortRunsUntil(situation)) return { kind: 'paused' };
  if (!runner.week && tooLong(situation) && session.kind !== 'quality')
    return {
      kind: 'not-yet',
      session: sessionFor(situation, ownQuality(situation)),
      limit: 'longest-run',
    };

  const ahead = daysFrom(day.date + 1, day.date + WEEK_DAYS);
  const hard = [
    ...ahead.flatMap((date) => asHard(plannedOutline(runner, date), date)).reverse(),
    ...asHard(pending, day.date),
    ...hardAmong([...recorded, ...efforts]),
  ];
  const gaveWay = gaveWayOf(situation, session);
  const sessions = (['long', 'quality'] as const)
    .filter((kind) => kind !== session.kind)
    .map((kind) =>
      gaveWay?.kind === kind ? { outline: gaveWay, from: day.date } : waitingOf(situation, kind),
    )
    .filter(present)
    .filter((waiting) => !isSettled(situation, waiting, day.date))
    .map((waiting) => landing(situation, waiting, hard))
    // One that has nowhere to go is mentioned on the day that it gives way, and then let go.
    .filter(({ from, to }) => to !== null || from === day.date);
  const nextQuality = runner.week
    ? null
    : (ahead.find((date) => !isCautioned(situation, hard, date)) ?? null);
  if (nextQuality !== null && !fitsLoad(situation, pending, nextQuality))
    return sessions[0]
      ? { kind: 'not-yet', session: sessions[0].session, limit: 'load' }
      : { kind: 'nothing', nextQuality: null };
  if (sessions.length > 0) return { kind: 'moved', sessions };
  // Without a verdict, or when run down, nobody can say when quality will fit.
  const foreseeable = day.verdict.score !== null && !cautions.some(isRunDown);
  return { kind: 'nothing', nextQuality: foreseeable ? nextQuality : null };
}

export function keepOf(situation: Situation, session: SessionOutline, move: Move): Keep {
  const { day, runner, habits, feeling, cautions, efforts, recorded } = situation;
  if (feeling === 'unwell') return { kind: 'resting' };
  const shortRuns = shortRunsUntil(situation);
  if (shortRuns) return { kind: 'short-runs', ...shortRuns };

  const runDown = cautions.some(isRunDown) || day.verdict.tier === 'rest';
  const taken = move.kind === 'moved' ? move.sessions.map(({ to }) => to) : [];
  const ahead = daysFrom(day.date + 1, day.date + WEEK_DAYS - 1)
    .filter((date) => !taken.includes(date))
    .map((date) => ({ date, outline: plannedOutline(runner, date) }));
  const [next] = ['long', 'quality', 'easy'].flatMap((kind) =>
    ahead.filter(({ outline }) => outline?.kind === kind),
  );
  if (next?.outline)
    return {
      kind: 'planned',
      session: sessionFor(situation, next.outline),
      date: next.date,
      ifRecovered: runDown || !isSteady(day),
    };
  if (runDown) return { kind: 'resting' };

  const { longRunMin } = habits;
  const ranLong = [...recorded, ...efforts].some(
    ({ date, minutes }) =>
      day.date - date < WEEK_DAYS / 2 && minutes >= RULES.trainingWeek.longRun.leastMin,
  );
  const fits = session.kind !== 'long' && !ranLong && isSound(situation);
  return longRunMin !== null && fits
    ? { kind: 'long-run', minutes: longRunMin }
    : { kind: 'easy-runs', minutes: habits.easyRunMin };
}
