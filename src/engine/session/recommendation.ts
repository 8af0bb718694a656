/** The one session that the card, the notification, the widgets and the watch name. */
import type { Effort } from '../load/efforts';
import type { Offer, SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { isAilment } from '../runner';
import type { DayNumber, Instant } from '../support/calendar';
import { cautionStep } from './caution-effects';
import { adjustmentOf, checkIn } from './check-in';
import { comingBack } from './coming-back';
import { doneEarly, doneOf, runDoneEarly } from './done';
import { dayBeforeHard, daysInARow, loadRange, longestRun } from './limits';
import {
  demandOf,
  easyRun,
  isQualityOrLong,
  isRunning,
  sameOutline,
  specifiedOutline,
} from './outline';
import { sessionFor, type Session } from './session';
import type { Change, Reason, Step } from './step';
import { taper } from './taper';
import { goodCounts, thisMorning } from './this-morning';
import { gaveWayOf, movedHere, waitingOn } from './waiting';

export interface Recommendation {
  /** What to do: after the check-in and any adjustment. */
  session: Session;
  reason: Reason;
  /** What `session` takes the place of. */
  instead: Session | null;
  /** After the check-in, before any adjustment. */
  recommended: Session;
  /** The day on which `session` gave way, if it has waited since. */
  movedFrom: DayNumber | null;
  /** Today's recorded efforts that stand for the session. */
  done: Effort[];
  /** When this very session went to the watch. */
  sentToWatchAt: Instant | null;
  /** The watch holds a session from before a change. */
  staleOnWatch: boolean;
}

function startingSession(morning: Morning): Change {
  const { day, runner, habits, planned } = morning;
  const { shortMin, longMin } = RULES.session.easy;
  if (planned) return [planned, { kind: 'planned' }];
  if (day.verdict.tier === 'rest' && goodCounts(morning))
    return [easyRun(shortMin), { kind: 'easy' }];
  const specified = specifiedOutline(day.verdict, runner.qualityPref);
  if (specified) return [specified, { kind: 'verdict' }];
  return [easyRun(Math.min(habits.easyRunMin ?? shortMin, longMin)), { kind: 'by-feel' }];
}

/** The plan for the date, and then what is already done or waits. */
function dueSession(morning: Morning): Change {
  const start = startingSession(morning);
  const [outline] = start;
  return doneEarly(morning, outline, outline) ?? movedHere(morning, outline, outline) ?? start;
}

/** In order. Each can only make the session shorter or easier. */
const stepsFor = ({ cautions }: Morning): Step[] => [
  taper,
  thisMorning,
  comingBack,
  ...cautions.map(cautionStep),
  dayBeforeHard,
  longestRun,
  loadRange,
  daysInARow,
];

/** The session after every step, with the reason of the step that changed it most. */
export function throughSteps(morning: Morning, [due, firstReason]: Change): Change {
  let [outline, reason, mostEased] = [due, firstReason, 0];
  if (reason.kind === 'done-early') mostEased = demandOf(morning.planned ?? due) - demandOf(due);
  for (const step of stepsFor(morning)) {
    const [next, why] = step(morning, outline, due) ?? [outline, reason];
    // Taking the run away is a bigger change than any that shortens it.
    const eased = isRunning(next) ? demandOf(outline) - demandOf(next) : Infinity;
    if (!sameOutline(next, outline) && eased >= mostEased) [reason, mostEased] = [why, eased];
    outline = next;
  }
  return [outline, reason];
}

function sentAt(
  { entry: { sent } }: Morning,
  { outline, durationMin, blocks }: Session,
): Instant | null {
  const same =
    sent?.kind === outline.kind &&
    sent.minutes === durationMin &&
    sent.hrZone === blocks[1]?.hrZone;
  return same ? sent.at : null;
}

export function recommendationOf(morning: Morning): Recommendation {
  const [due, dueReason] = dueSession(morning);
  const [ruled, ruledReason] = throughSteps(morning, [due, dueReason]);
  // The runner's own word comes last, and is always the reason.
  const [recommended, reason] = checkIn(morning, ruled, due) ?? [ruled, ruledReason];
  const chosen = adjustmentOf(morning, recommended);
  const outline = chosen ?? recommended;

  const session = sessionFor(morning, outline);
  const full = dueReason.kind === 'moved' ? due : (morning.planned ?? due);
  const replaced = !chosen && dueReason.kind !== 'by-feel' && !sameOutline(full, outline);
  const waited = isQualityOrLong(outline) && outline.kind !== morning.planned?.kind;
  const sentToWatchAt = sentAt(morning, session);
  return {
    session,
    reason: chosen ? { kind: 'chosen' } : reason,
    instead: replaced && !isAilment(morning.feeling) ? sessionFor(morning, full) : null,
    recommended: chosen ? sessionFor(morning, recommended) : session,
    movedFrom: waited ? (waitingOn(morning, outline.kind)?.from ?? null) : null,
    done: doneOf(morning, outline),
    sentToWatchAt,
    staleOnWatch: morning.entry.sent !== null && sentToWatchAt === null,
  };
}

/** What the log keeps of a recommendation that was shown. */
export function offerOf(morning: Morning, session: SessionOutline): Offer {
  const gaveWay = runDoneEarly(morning) ? null : gaveWayOf(morning, session);
  return { verdict: morning.day.verdict, session, gaveWay };
}
