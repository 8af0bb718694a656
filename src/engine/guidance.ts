/** Everything that the app has to say about one day, before it is put into words. */
import type { DayNumber } from './support/calendar';
import { cautionsOf, type Caution } from './session/cautions';
import { dayOf, type Day, type History, type Past, type SessionOutline, type Workout } from './day';
import { doubtOf, type Doubt } from './verdict/doubt';
import { pastOf } from './history';
import { loadOutlook, type LoadOutlook } from './load/outlook';
import { movedFrom, nextQualityDay, qualityWasDue } from './session/moves';
import {
  easyAlternative,
  pickedPlan,
  planOptions,
  samePlan,
  suggestedPlan,
  verdictPlan,
} from './session/outline';
import { isRebuilding, reminderOf, type Reminder } from './session/reminders';
import { RULES } from './rules';
import type { Instant } from './readings/samples';
import { sessionFrom, weeklyRunMinutes, type Preferences, type Session } from './session/session';
import { runsOf } from './readings/workouts';

export interface Recommendation {
  /** What to do: after the check-in and any adjustment. */
  session: Session;
  /** After the check-in, before any adjustment. */
  suggested: Session;
  /** From the verdict alone. */
  original: Session;
  adjusted: boolean;
  options: Session[];
  /** What speaks against quality today, whatever the session is. */
  cautions: Caution[];
  reminder: Reminder | null;
  /** Set when a caution puts the easy run first, until the runner decides. */
  alternative: Session | null;
  /** The quality session that the Move and Keep lines speak of. */
  quality: Session;
  qualityDue: boolean;
  nextQuality: DayNumber;
  movedFrom: DayNumber | null;
  /** When this very session went to the watch. */
  sentToWatchAt: Instant | null;
  /** The watch holds a session from before a change. */
  staleOnWatch: boolean;
}

export interface Guidance {
  day: Day;
  past: Past;
  /** Null without a verdict. */
  recommendation: Recommendation | null;
  doubt: Doubt | null;
  /** Today's recorded runs. */
  runs: Workout[];
  load: LoadOutlook;
}

function recommendationFor(
  day: Day,
  past: Past,
  { qualityPref, easyZone }: Preferences,
): Recommendation | null {
  const original = verdictPlan(day, qualityPref);
  const suggested = suggestedPlan(day, qualityPref);
  if (!original || !suggested) return null;
  const weeklyMin = weeklyRunMinutes(past);
  const build = (plan: SessionOutline): Session => sessionFrom(plan, weeklyMin, easyZone);
  const picked = pickedPlan(day);
  const session = build(picked ?? suggested);
  const isQuality = session.plan.kind === 'quality';
  const reminder = reminderOf(past);
  const { sent } = day.choice;
  const onWatch =
    sent?.kind === session.plan.kind &&
    sent.minutes === session.durationMin &&
    sent.hrZone === session.blocks[1]?.hrZone;
  return {
    session,
    suggested: build(suggested),
    original: build(original),
    adjusted: !samePlan(session.plan, suggested),
    options: planOptions(day, qualityPref).map(build),
    cautions: cautionsOf(day, past),
    reminder,
    alternative:
      isQuality && !picked && day.cautions.length > 0 ? build(easyAlternative(day)) : null,
    quality: isQuality ? session : build({ kind: 'quality', style: qualityPref }),
    qualityDue: qualityWasDue(past),
    nextQuality: nextQualityDay(day, past),
    // During a break there was no session to move.
    movedFrom: isRebuilding(reminder) ? null : movedFrom(past),
    sentToWatchAt: onWatch ? sent.at : null,
    staleOnWatch: sent !== null && !onWatch,
  };
}

export function guidanceFor(history: History, date: DayNumber, preferences: Preferences): Guidance {
  const day = dayOf(history, date);
  const past = pastOf(history, date);
  const recommendation = recommendationFor(day, past, preferences);
  const runs = runsOf(day).filter((run) => run.minutes >= RULES.caution.breakRunMin);
  const pending = recommendation && runs.length === 0 ? recommendation.session : null;
  return {
    day,
    past,
    recommendation,
    doubt: doubtOf(day, past),
    runs,
    load: loadOutlook(day, past, pending),
  };
}
