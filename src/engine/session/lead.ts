/** The session that the card leads with, before the check-in and Adjust. */
import type { Habits } from '../load/habits';
import { spareLoad } from '../load/outlook';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { DayNumber } from '../support/calendar';
import { exact, floorTo, roundTo } from '../support/stats';
import { isSteady } from '../verdict/verdict';
import { isRecovery, isRunDown, type Caution, type Recovery } from './cautions';
import { easyRun, isRunning, minutesAt, plannedOutline, specifiedOutline } from './outline';
import { sessionFrom, sessionLoad, type Session } from './session';
import { hasRoomForQuality, waitingOf, type Waiting } from './waiting';

const { session: RULE, caution: CAUTION } = RULES;

/** A morning, with what follows from its history. */
export interface Situation extends Morning {
  habits: Habits;
  cautions: Caution[];
  recovery: Recovery | null;
}

export type Reason =
  | { kind: 'verdict' | 'by-feel' | 'longest-run' | 'load' }
  /** From the runner's week. `needs-good` is a quality day that waits for the check-in. */
  | { kind: 'planned' | 'needs-good' | 'confirmed' | 'unsteady' | 'rest' }
  | { kind: 'moved'; from: DayNumber }
  | { kind: 'caution'; caution: Caution }
  | { kind: 'unwell' | 'tired' | 'chosen' };

export interface Lead {
  outline: SessionOutline;
  reason: Reason;
  /** What it takes the place of: the specification's session, or the planned one. */
  instead: SessionOutline | null;
}

export function sessionFor({ habits, runner }: Situation, outline: SessionOutline): Session {
  return sessionFrom(outline, habits.weeklyMin, runner.easyZone);
}

export function lengthOf(situation: Situation, outline: SessionOutline): number {
  return sessionFor(situation, outline).durationMin ?? 0;
}

const plain = (outline: SessionOutline, reason: Reason): Lead => ({
  outline,
  reason,
  instead: null,
});

/** The first thing that gave way stays the one that is named. */
function replaced(lead: Lead, outline: SessionOutline, reason: Reason): Lead {
  return {
    outline,
    reason,
    instead: lead.instead ?? (lead.reason.kind === 'by-feel' ? null : lead.outline),
  };
}

const SHORT_WALK: SessionOutline = { kind: 'walk', minutes: RULE.walk.shortMin };

/** Which limit a session breaks: the recent longest run, or the balanced range. */
export function brokenLimit(
  situation: Situation,
  outline: SessionOutline,
): 'longest-run' | 'load' | null {
  const { habits } = situation;
  const session = sessionFor(situation, outline);
  const longest = habits.longestRunMin ?? Infinity;
  if ((session.durationMin ?? 0) > exact(longest * RULE.timesLongestRun)) return 'longest-run';
  return exact(sessionLoad(session, habits) - spareLoad(situation)) > 0 ? 'load' : null;
}

function withinLimits(situation: Situation, lead: Lead): Lead {
  let limit = isRunning(lead.outline) ? brokenLimit(situation, lead.outline) : null;
  if (!limit) return lead;
  const longest = Math.min(
    RULE.easy.longMin,
    floorTo(lengthOf(situation, lead.outline), RULE.stepMin),
  );
  for (let minutes = longest; minutes >= RULE.shortestRunMin; minutes -= RULE.stepMin) {
    const broken = brokenLimit(situation, easyRun(minutes));
    if (!broken) return replaced(lead, easyRun(minutes), keptReason(lead) ?? { kind: limit });
    limit = broken;
  }
  return replaced(lead, SHORT_WALK, keptReason(lead) ?? { kind: limit });
}

/** A caution explains a shorter session too, and matters more than the limit that sized it. */
function keptReason({ reason }: Lead): Reason | null {
  return reason.kind === 'caution' ? reason : null;
}

function withoutWeek(situation: Situation): Lead {
  const { day, runner, habits, cautions } = situation;
  const specified = specifiedOutline(day.verdict, runner.qualityPref);
  const { shortMin, longMin } = RULE.easy;
  if (!specified)
    return plain(easyRun(Math.min(habits.easyRunMin ?? shortMin, longMin)), { kind: 'by-feel' });
  const [caution] = cautions;
  if (specified.kind !== 'quality' || !caution) return plain(specified, { kind: 'verdict' });
  const fresh = cautions.every(({ kind }) => kind === 'enough-quality');
  return {
    outline: easyRun(fresh ? longMin : shortMin),
    reason: { kind: 'caution', caution },
    instead: specified,
  };
}

/** The session that gave way earlier and can take this planned easy day. */
function movedHere(situation: Situation): Waiting | null {
  const { day, runner, cautions, recovery } = situation;
  if (recovery || plannedOutline(runner, day.date)?.kind !== 'easy') return null;
  const fresh = day.verdict.tier === 'ready' && cautions.length === 0;
  return (
    (day.verdict.tier === 'rest' || cautions.some(isRunDown)
      ? null
      : waitingOf(situation, 'long')) ??
    (fresh && hasRoomForQuality(runner, day.date) ? waitingOf(situation, 'quality') : null)
  );
}

function withWeek(situation: Situation, planned: SessionOutline): Lead {
  const { day, runner, cautions, feeling } = situation;
  const moved = movedHere(situation);
  const lead = plain(
    moved?.outline ?? planned,
    moved ? { kind: 'moved', from: moved.from } : { kind: 'planned' },
  );
  const { outline } = lead;
  if (outline.kind === 'off') return lead;

  const { tier, score } = day.verdict;
  const specified = specifiedOutline(day.verdict, runner.qualityPref);
  if (tier === 'rest' && specified) return replaced(lead, specified, { kind: 'rest' });

  const minutes = lengthOf(situation, outline);
  const unsteady = tier !== 'ready' && !isSteady(day);
  const runDown = cautions.find(isRunDown);
  const why: Reason =
    unsteady || !runDown ? { kind: 'unsteady' } : { kind: 'caution', caution: runDown };
  if (unsteady || runDown) {
    if (outline.kind === 'long') {
      const shortened = roundTo(minutes * RULE.shortenedLongShare, RULE.stepMin);
      return replaced(lead, { kind: 'long', minutes: shortened }, why);
    }
    const most = unsteady ? minutesAt('easy', score ?? 0) : RULE.easy.longMin;
    if (outline.kind === 'quality' || minutes > most)
      return replaced(lead, easyRun(Math.min(minutes, most)), why);
  }
  if (outline.kind !== 'quality') return lead;
  if (cautions[0])
    return replaced(lead, easyRun(minutes), { kind: 'caution', caution: cautions[0] });
  if (tier === 'ready') return lead;
  return feeling === 'good'
    ? plain(outline, { kind: 'confirmed' })
    : replaced(lead, easyRun(minutes), { kind: 'needs-good' });
}

/** No run is long, and the first days after a long race are for walking. */
function whileRecovering(situation: Situation, lead: Lead): Lead {
  const { day, recovery, cautions } = situation;
  if (!recovery || !isRunning(lead.outline)) return lead;
  const { walkFromMin, walkDays, halvedUnder } = CAUTION.afterRace;
  const race = cautions.find(
    (each) =>
      each.kind === 'after-race' &&
      day.date - each.effort.date <= walkDays &&
      each.effort.minutes >= walkFromMin &&
      (each.effort.reserve ?? 1) >= halvedUnder,
  );
  if (race) return replaced(lead, SHORT_WALK, { kind: 'caution', caution: race });
  const reason: Reason = { kind: 'caution', caution: recovery };
  const minutes = lengthOf(situation, lead.outline);
  if (lead.outline.kind === 'long' || minutes > CAUTION.recoveryRunMin)
    return replaced(lead, easyRun(Math.min(minutes, CAUTION.recoveryRunMin)), reason);
  return lead.reason.kind === 'caution' && isRecovery(lead.reason.caution)
    ? lead
    : { ...lead, reason };
}

export function leadOf(situation: Situation): Lead {
  const planned = plannedOutline(situation.runner, situation.day.date);
  // The runner's own plan is never cut to fit a limit.
  return planned
    ? whileRecovering(situation, withWeek(situation, planned))
    : withinLimits(situation, whileRecovering(situation, withoutWeek(situation)));
}
