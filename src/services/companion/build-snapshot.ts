import { isoDate } from '@/engine/support/calendar';
import type { Guidance } from '@/engine/guidance';
import type { Session } from '@/engine/session/session';
import { instantAt, type TimeZone } from '@/engine/support/time-zones';
import { joiningWords } from '@/wording/joining-text';
import type { WatchWorkout } from '../watch/watch';
import { shortNote } from '@/wording/recommendation-text';
import { sessionTags, sessionTitle } from '@/wording/session-text';
import { headlineOf, TIER_MARK } from '@/wording/verdict-text';
import { SNAPSHOT_VERSION, type Snapshot } from './snapshot';

/** Null for the sessions that cannot be sent: quality and a day off. */
export function watchWorkoutOf(session: Session): WatchWorkout | null {
  const { kind } = session.outline;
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

export function buildSnapshot(guidance: Guidance, zone: TimeZone): Snapshot {
  const { day, recommendation } = guidance;
  const { tier, score } = day.verdict;
  const { label, reason, ring } = headlineOf(guidance);
  return {
    version: SNAPSHOT_VERSION,
    date: isoDate(day.date),
    expiresAt: instantAt(day.date + 1, 0, zone) / 1000,
    tier,
    score,
    ringFill: ring.fill,
    ringText: ring.text,
    label,
    mark: TIER_MARK[ring.fill === 0 && score === null ? 'no_data' : tier],
    reason,
    session: {
      title: sessionTitle(recommendation.session),
      detail: sessionTags(recommendation.session).join(' · '),
      note: joiningWords(guidance) ?? shortNote(guidance),
    },
    sentWorkout: recommendation.sentToWatchAt ? watchWorkoutOf(recommendation.session) : null,
  };
}
