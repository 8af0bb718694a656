/** One day as plain data, under the names of the specification's data model. */
import { isoDate, type DayNumber } from '@/engine/support/calendar';
import type { History } from '@/engine/day';
import { guidanceFor } from '@/engine/guidance';
import { DEFAULT_PREFERENCES } from '@/engine/session/session';
import { FACTORS, hrvDeltaPct, hrvZ } from '@/engine/verdict/verdict';
import { dayLoad } from '@/engine/readings/workouts';
import { keepText, moveText } from '@/wording/recommendation-text';
import { factorOf } from '@/wording/factor-text';
import { sessionTitle } from '@/wording/session-text';
import { doubtText, reasonOf } from '@/wording/verdict-text';

export type DayReport = Record<string, unknown> & { date: string };

export function reportDay(history: History, date: DayNumber): DayReport {
  const guidance = guidanceFor(history, date, DEFAULT_PREFERENCES);
  const { day, recommendation, doubt } = guidance;
  const { sleep, hrv } = day;
  return {
    date: isoDate(date),
    night: {
      hrvSdnnMs: hrv?.ms ?? null,
      hrvSamples: hrv?.samples ?? 0,
      hrvWindow: hrv && (day.window?.kind ?? 'clock'),
      restingHrBpm: day.restingHr?.value ?? null,
      sleepMinutes: sleep?.minutes ?? null,
      remMin: sleep?.stages?.rem ?? null,
      coreMin: sleep?.stages?.core ?? null,
      deepMin: sleep?.stages?.deep ?? null,
      sleepStart: sleep && new Date(sleep.start).toISOString(),
      sleepEnd: sleep && new Date(sleep.end).toISOString(),
    },
    workoutDay: { loadUnits: dayLoad(day), workoutCount: day.workouts.length },
    baseline: day.baseline,
    sevenDayLoad: day.sevenDayLoad,
    verdict: {
      ...day.verdict,
      hrvDeltaPct: hrvDeltaPct(day),
      z: hrvZ(day),
      reason: reasonOf(day),
      doubt: doubt && doubtText(doubt),
      factors: FACTORS.map((kind) => {
        const { value, status, text } = factorOf(kind, day);
        return { kind, value, status, text };
      }),
    },
    session: recommendation && {
      kind: recommendation.session.plan.kind,
      title: sessionTitle(recommendation.session),
      durationMin: recommendation.session.durationMin,
      blocks: recommendation.session.blocks,
      moveText: moveText(guidance, recommendation),
      keepText: keepText(guidance, recommendation),
      cautions: day.cautions,
      movedFrom: recommendation.movedFrom === null ? null : isoDate(recommendation.movedFrom),
      sentToWatchAt: recommendation.sentToWatchAt,
    },
  };
}
