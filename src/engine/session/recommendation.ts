/** The one session that the card, the notification, the widgets and the watch name. */
import { isRun, type Effort } from '../load/efforts';
import { habitsOf } from '../load/habits';
import type { Offer, SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { DayNumber, Instant } from '../support/calendar';
import { floorTo } from '../support/stats';
import { cautionsOf, isRecovery, isSound, type Caution } from './cautions';
import { choiceOf, levelOf } from './choices';
import { gaveWayOf, keepOf, moveOf, type Keep, type Move } from './days-ahead';
import { brokenLimit, leadOf, sessionFor, type Reason, type Situation } from './lead';
import { easyRun, isRunning, sameOutline, specifiedOutline } from './outline';
import type { Session } from './session';
import { waitingOf } from './waiting';

export interface Recommendation {
  /** What to do: after the check-in and any adjustment. */
  session: Session;
  reason: Reason;
  /** What `session` takes the place of, and whether the runner may still choose that. */
  instead: { session: Session; offered: boolean } | null;
  /** After the check-in, before any adjustment. */
  recommended: Session;
  /** From the verdict alone; null without one. */
  specified: Session | null;
  options: Session[];
  /** Options above this level are a step harder than the morning's signals call for. */
  level: number;
  /** The cautions that bear on this session. */
  cautions: Caution[];
  /** Today's recorded efforts that stand for the session. */
  done: Effort[];
  /** The day that the waiting quality session, or the long run that leads, gave way on. */
  movedFrom: DayNumber | null;
  move: Move;
  keep: Keep;
  /** The longest easy run that today allows, when that is more than the session. */
  roomMin: number | null;
  /** When this very session went to the watch. */
  sentToWatchAt: Instant | null;
  /** The watch holds a session from before a change. */
  staleOnWatch: boolean;
}

export function situationOf(morning: Morning): Situation {
  const cautions = cautionsOf(morning);
  return {
    ...morning,
    habits: habitsOf(morning),
    cautions,
    recovery: cautions.find(isRecovery) ?? null,
  };
}

/** What the log keeps of a day's card. */
export function offerOf(
  situation: Situation,
  session: SessionOutline = choiceOf(situation, leadOf(situation)).outline,
): Offer {
  return { verdict: situation.day.verdict, session, gaveWay: gaveWayOf(situation, session) };
}

function doneOf({ recorded }: Situation, { kind }: SessionOutline): Effort[] {
  const runs = recorded.filter(isRun);
  if (runs.length > 0 || kind !== 'walk') return runs;
  return recorded.filter(
    ({ activity, minutes }) => activity === 'walk' && minutes >= RULES.effort.runMin,
  );
}

/** It is advice, so it is given only when nothing at all speaks for holding back. */
function roomOf(situation: Situation, session: Session, reason: Reason): number | null {
  const { day, habits, cautions, feeling, recorded } = situation;
  const free = reason.kind === 'verdict' || reason.kind === 'planned';
  const fresh =
    day.verdict.score !== null &&
    isSound(situation) &&
    cautions.length === 0 &&
    feeling !== 'tired';
  if (!free || !fresh || session.outline.kind !== 'easy' || recorded.length > 0) return null;
  const { stepMin } = RULES.session;
  // Short of Ready, room ends at the runner's usual easy run.
  const most = day.verdict.tier === 'ready' ? habits.longestRunMin : habits.easyRunMin;
  const longest = floorTo(Math.min(most ?? 0, habits.longestRunMin ?? 0), stepMin);
  for (let minutes = longest; minutes > (session.durationMin ?? 0); minutes -= stepMin)
    if (!brokenLimit(situation, easyRun(minutes))) return minutes;
  return null;
}

function cautionsOn(
  { cautions, feeling }: Situation,
  session: SessionOutline,
  reason: Reason,
): Caution[] {
  if (feeling === 'unwell') return [];
  if (session.kind === 'quality') return cautions;
  if (reason.kind !== 'caution') return isRunning(session) ? cautions.filter(isRecovery) : [];
  return [reason.caution, ...cautions.filter((caution) => caution !== reason.caution)];
}

export function recommendationOf(situation: Situation): Recommendation {
  const { day, runner, entry, feeling } = situation;
  const { outline, reason, instead, recommended, options } = choiceOf(situation, leadOf(situation));
  const laidOut = (each: SessionOutline): Session => sessionFor(situation, each);
  const session = laidOut(outline);
  const specified = specifiedOutline(day.verdict, runner.qualityPref);
  const done = doneOf(situation, outline);
  const move = moveOf(situation, outline, done.length > 0 ? null : outline);
  const { sent } = entry;
  const onWatch =
    sent?.kind === outline.kind &&
    sent.minutes === session.durationMin &&
    sent.hrZone === session.blocks[1]?.hrZone;
  return {
    session,
    reason,
    instead: instead && {
      session: laidOut(instead),
      offered: options.some((option) => sameOutline(option, instead)),
    },
    recommended: laidOut(recommended),
    specified: specified && laidOut(specified),
    options: options.map(laidOut),
    level: levelOf(situation, feeling === 'tired'),
    cautions: cautionsOn(situation, outline, reason),
    done,
    movedFrom:
      reason.kind === 'moved'
        ? reason.from
        : situation.recovery
          ? null
          : (waitingOf(situation, 'quality')?.from ?? null),
    move,
    keep: keepOf(situation, outline, move),
    roomMin: roomOf(situation, session, reason),
    sentToWatchAt: onWatch ? sent.at : null,
    staleOnWatch: sent !== null && !onWatch,
  };
}
