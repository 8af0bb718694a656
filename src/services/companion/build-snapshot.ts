import { isoDate } from '@/engine/support/calendar';
import type { Guidance } from '@/engine/guidance';
import type { Session } from '@/engine/session/session';
import { instantAt, type Zone } from '@/engine/support/time-zones';
import type { WatchWorkout } from '@/health/source';
import { shortNote } from '@/wording/recommendation-text';
import { sessionTags, sessionTitle } from '@/wording/session-text';
import { reasonOf, ringFace, TIER_LABEL, TIER_MARK } from '@/wording/verdict-text';
import { SNAPSHOT_VERSION, type Snapshot } from './snapshot';

/** Null for the sessions that cannot be sent: quality and a day off. */
export function watchWorkoutOf(session: Session): WatchWorkout | null {
  const { kind } = session.plan;
  const [warmup, main, cooldown] = session.blocks;
  if (kind === 'quality' || !warmup || !main || !cooldown) return null;
  return {
    activity: kind === 'walk' ? 'walk' : 'run',
    title: sessionTitle(session),
    warmupMin: warmup.minutes,
    zoneMin: main.minutes,
    hrZone: main.hrZone,
    cooldownMin: cooldown.minutes,
  };
}

export function buildSnapshot(guidance: Guidance, zone: Zone): Snapshot {
  const { day, advice } = guidance;
  const { tier, score } = day.verdict;
  const ring = ringFace(day);
  return {
    version: SNAPSHOT_VERSION,
    date: isoDate(day.day),
    expiresAt: instantAt(day.day + 1, 0, zone) / 1000,
    tier,
    score,
    ringFill: ring.fill,
    ringText: ring.text,
    label: TIER_LABEL[tier],
    mark: TIER_MARK[tier],
    reason: reasonOf(day),
    session: advice && {
      title: sessionTitle(advice.session),
      detail: sessionTags(advice.session).join(' · '),
      note: shortNote(guidance, advice),
    },
    sentWorkout: advice?.sentToWatchAt ? watchWorkoutOf(advice.session) : null,
  };
}
