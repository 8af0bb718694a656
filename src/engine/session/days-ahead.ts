/** The Move and Keep lines, read from the forecast. */
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { isAilment } from '../runner';
import { WEEK_DAYS, type DayNumber } from '../support/calendar';
import { present } from '../support/collections';
import { hasNormalSignals } from '../verdict/verdict';
import { isRecovery, showsStrain } from './caution-effects';
import type { DayAhead, Forecast } from './forecast';
import { stepUpFrom } from './limits';
import { qualitySession } from './outline';
import type { Recommendation } from './recommendation';
import { hasNoWarningSigns, usualLongRunOf } from './room';
import { sessionFor, type Session } from './session';
import type { Reason } from './step';
import {
  isQualityTooLong,
  longRunHeldBy,
  movesNothing,
  WAITING_KINDS,
  waitingOn,
  type Waiting,
} from './waiting';

export interface Moved extends Waiting {
  session: Session;
  /** The first day that can take it; null if none can before it lapses. */
  to: DayNumber | null;
  /** That day has no run planned, so it is only offered. */
  optional: boolean;
  /** Why a long run does not lead today, though the plan has room for it. */
  heldBy: Reason | null;
}

export type Move =
  | { kind: 'moved'; sessions: Moved[] }
  /** Nothing is made up afterwards. */
  | { kind: 'paused' }
  /** The specification's quality session is longer than the runner's runs so far. */
  | { kind: 'not-yet'; session: Session; needsMin: number }
  | { kind: 'nothing'; nextQuality: DayNumber | null };

export type Keep =
  | { kind: 'resting' }
  /** `lastDay` is null after a break, which ends with runs and not with days. */
  | { kind: 'short-runs'; lastDay: DayNumber | null }
  | { kind: 'planned'; session: Session; date: DayNumber; ifRecovered: boolean }
  | { kind: 'long-run'; minutes: number }
  | { kind: 'easy-runs'; minutes: number | null };

const kindOn = ({ recommendation }: DayAhead): string => recommendation.session.outline.kind;
const dateOf = (ahead: DayAhead | undefined): DayNumber | null => ahead?.morning.day.date ?? null;

const nextUnplannedQuality = (forecast: Forecast): DayAhead | undefined =>
  forecast.slice(0, WEEK_DAYS).find((each) => !each.morning.planned && kindOn(each) === 'quality');

function landingOf(morning: Morning, waiting: Waiting, forecast: Forecast): Moved {
  const { outline, from, planned } = waiting;
  const long = outline.kind === 'long';
  const led = planned
    ? forecast.find(
        (each) => kindOn(each) === outline.kind && each.recommendation.movedFrom === from,
      )
    : nextUnplannedQuality(forecast);
  const isFree = ({ morning: later }: DayAhead): boolean =>
    (later.planned?.kind ?? 'off') === 'off' &&
    waitingOn(later, 'long')?.from === from &&
    !longRunHeldBy(later);
  const couldLead = long && from < morning.day.date && morning.planned?.kind === 'easy';
  return {
    ...waiting,
    session: led?.recommendation.session ?? sessionFor(morning, outline),
    to: dateOf(led ?? (long ? forecast.find(isFree) : undefined)),
    optional: !led,
    heldBy: couldLead ? longRunHeldBy(morning) : null,
  };
}

function notYet(morning: Morning): Move {
  const session = sessionFor(morning, qualitySession(morning.runner.qualityPref));
  let needsMin = 0;
  while (stepUpFrom(needsMin) < (session.durationMin ?? 0)) needsMin += RULES.session.stepMin;
  return { kind: 'not-yet', session, needsMin };
}

export function moveOf(morning: Morning, { session }: Recommendation, forecast: Forecast): Move {
  const { day, planned, cautions } = morning;
  const [{ morning: tomorrow }] = forecast;
  if (movesNothing(morning) || movesNothing(tomorrow)) return { kind: 'paused' };

  const sessions = WAITING_KINDS.map((kind) => waitingOn(tomorrow, kind))
    .filter(present)
    .map((waiting) => landingOf(morning, waiting, forecast))
    // One that has nowhere to go is mentioned on the day that it gives way, and then let go.
    .filter(({ from, to, heldBy }) => to !== null || heldBy || from === day.date);
  if (sessions.length > 0) return { kind: 'moved', sessions };
  if (!planned && isQualityTooLong(morning) && session.outline.kind !== 'quality')
    return notYet(morning);
  // Without a verdict, or under strain, nobody can say when quality will fit.
  const foreseeable = !planned && day.verdict.score !== null && !cautions.some(showsStrain);
  return {
    kind: 'nothing',
    nextQuality: foreseeable ? dateOf(nextUnplannedQuality(forecast)) : null,
  };
}

/** The next planned session that the days before it leave standing, the biggest kind first. */
function nextPlanned(forecast: Forecast): DayAhead | undefined {
  const own = forecast
    .slice(0, WEEK_DAYS - 1)
    .filter(({ morning, recommendation }) => morning.planned && recommendation.movedFrom === null);
  return ['long', 'quality', 'easy']
    .map((kind) => own.find((each) => kindOn(each) === kind))
    .find(present);
}

export function keepOf(morning: Morning, recommendation: Recommendation, forecast: Forecast): Keep {
  const { day, habits, feeling, cautions } = morning;
  const [{ morning: tomorrow }] = forecast;
  if (isAilment(feeling)) return { kind: 'resting' };
  const lastDays = tomorrow.cautions
    .filter(isRecovery)
    .map((each) => ('lastDay' in each ? each.lastDay : Infinity));
  if (lastDays.length > 0)
    return {
      kind: 'short-runs',
      lastDay: lastDays.includes(Infinity) ? null : Math.max(...lastDays),
    };

  const strained = cautions.some(showsStrain) || day.verdict.tier === 'rest';
  const next = nextPlanned(forecast);
  if (next)
    return {
      kind: 'planned',
      session: next.recommendation.session,
      date: next.morning.day.date,
      ifRecovered: strained || !hasNormalSignals(day),
    };
  if (strained) return { kind: 'resting' };

  const minutes = usualLongRunOf(morning);
  const ranLong = tomorrow.efforts.some(
    (each) =>
      day.date - each.date < WEEK_DAYS / 2 && each.minutes >= RULES.trainingWeek.longRun.leastMin,
  );
  return minutes !== null && !ranLong && hasNoWarningSigns(morning)
    ? { kind: 'long-run', minutes }
    : { kind: 'easy-runs', minutes: habits.easyRunMin };
}
