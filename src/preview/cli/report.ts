/** One day as plain data, under the names of the specification's data model. */
import type { Guidance } from '@/engine/guidance';
import { dayLoad } from '@/engine/readings/workouts';
import { isRecovery } from '@/engine/session/caution-effects';
import { specifiedSession } from '@/engine/session/session';
import { waitingOn } from '@/engine/session/waiting';
import { isoDate } from '@/engine/support/calendar';
import { FACTORS, hrvDeltaPct, hrvZ } from '@/engine/verdict/verdict';
import { learnedWeek } from '@/engine/week/learned-week';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { factorOf } from '@/wording/factor-text';
import { whyText } from '@/wording/reason-text';
import { sessionTitle } from '@/wording/session-text';
import { doubtText, headlineOf } from '@/wording/verdict-text';

export type DayReport = Record<string, unknown> & { date: string };

export function reportDay(guidance: Guidance): DayReport {
  const { day, doubt, cautions, recommendation } = guidance;
  const { session, sentToWatchAt } = recommendation;
  const specified = specifiedSession(guidance);
  const movedFrom = recommendation.movedFrom ?? waitingOn(guidance, 'quality')?.from ?? null;
  const { sleep, hrv } = day;
  return {
    date: isoDate(day.date),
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
      reason: headlineOf(guidance).reason,
      doubt: doubt && doubtText(doubt),
      factors: FACTORS.map((kind) => {
        const { value, status, text } = factorOf(kind, day);
        return { kind, value, status, text };
      }),
    },
    session: specified && {
      kind: specified.outline.kind,
      title: sessionTitle(specified),
      durationMin: specified.durationMin,
      blocks: specified.blocks,
      moveText: moveText(guidance),
      keepText: keepText(guidance),
      cautions: cautions
        .filter((caution) => day.verdict.tier === 'ready' || isRecovery(caution))
        .map(({ kind }) => kind),
      movedFrom: movedFrom === null ? null : isoDate(movedFrom),
      sentToWatchAt,
    },
    recommended: {
      kind: session.outline.kind,
      durationMin: session.durationMin,
      why: whyText(guidance),
    },
    learnedWeek: learnedWeek(guidance),
  };
}
