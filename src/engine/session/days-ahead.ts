/** The Move and Keep lines, read from the forecast. */
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { isAilment } from '../runner';
import type { Race } from '../runner';
import { WEEK_DAYS, type DayNumber } from '../support/calendar';
import { present } from '../support/collections';
import { showsStrain } from './caution-effects';
import { otherLongRunOf } from './choice';
import type { DayAhead, Forecast } from './forecast';
import { fitsLoadRange, stepUpFrom } from './limits';
import { qualitySession } from './outline';
import type { Recommendation } from './recommendation';
import { allowsMore, hasNoWarningSigns, usualLongRunOf } from './room';
import { sessionFor, type Session } from './session';
import type { Reason } from './step';
import { taperFor } from './taper';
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
  | { kind: 'resting' | 'building' }
  | { kind: 'race'; race: Race }
  | { kind: 'no-runs' | 'short-runs'; lastDay: DayNumber }
  | { kind: 'planned'; session: Session; date: DayNumber; ifRecovered: boolean }
  | { kind: 'long-run'; minutes: number; fitsToday: boolean }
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

export function moveOf(
  morning: Morning,
  { session, done }: Recommendation,
  forecast: Forecast,
): Move {
  const { day, planned, cautions } = morning;
  const [{ morning: tomorrow }] = forecast;
  if (movesNothing(morning) || movesNothing(tomorrow)) return { kind: 'paused' };

  const lapsing =
    longRunHeldBy(morning) && session.outline.kind !== 'long' && done.length === 0
      ? waitingOn(morning, 'long')
      : null;
  const sessions = WAITING_KINDS.map(
    (kind) => waitingOn(tomorrow, kind) ?? (kind === 'long' ? lapsing : null),
  )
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
function nextPlanned({ comebacks }: Morning, forecast: Forecast): DayAhead | undefined {
  const own = forecast
    .slice(0, WEEK_DAYS - 1)
    .filter(({ morning, recommendation }) => morning.planned && recommendation.movedFrom === null);
  // Early in a return, the next run is as far as anyone should look.
  if (comebacks[0]?.half === 'first') return own.find((each) => kindOn(each) === 'easy');
  return ['long', 'quality', 'easy']
    .map((kind) => own.find((each) => kindOn(each) === kind))
    .find(present);
}

export function keepOf(morning: Morning, recommendation: Recommendation, forecast: Forecast): Keep {
  const { day, habits, feeling, cautions } = morning;
  const [{ morning: tomorrow }] = forecast;
  if (isAilment(feeling)) return { kind: 'resting' };
  const race = taperFor(tomorrow);
  if (race) return { kind: 'race', race };
  const [recovery] = tomorrow.cautions
    .filter((caution) => 'lastDay' in caution)
    .sort((a, b) => b.lastDay - a.lastDay);
  if (recovery)
    return 'noRunThrough' in recovery && recovery.noRunThrough > day.date
      ? { kind: 'no-runs', lastDay: recovery.noRunThrough }
      : { kind: 'short-runs', lastDay: recovery.lastDay };

  const strained = cautions.some(showsStrain) || day.verdict.tier === 'rest';
  const next = nextPlanned(morning, forecast);
  if (next)
    return {
      kind: 'planned',
      session: next.recommendation.session,
      date: next.morning.day.date,
      ifRecovered: strained || (day.verdict.score ?? Infinity) < RULES.session.steadyFromScore,
    };
  if (strained) return { kind: 'resting' };
  if (morning.comebacks.length > 0) return { kind: 'building' };

  const minutes = usualLongRunOf(morning);
  if (minutes === null || otherLongRunOf(tomorrow) !== null || !hasNoWarningSigns(morning))
    return { kind: 'easy-runs', minutes: habits.easyRunMin };
  const fitsToday =
    !morning.planned &&
    allowsMore(morning, recommendation) &&
    fitsLoadRange(morning)({ kind: 'long', minutes });
  return { kind: 'long-run', minutes, fitsToday };
}
