import type { Samples, Span } from '@/engine/readings/samples';
import type { HealthSource } from './source';

function startingIn(samples: Samples, span: Span): Samples {
  const inside = ({ start }: Span): boolean => start >= span.start && start < span.end;
  return {
    sleep: samples.sleep.filter(inside),
    hrv: samples.hrv.filter(inside),
    restingHr: samples.restingHr.filter(inside),
    vo2Max: samples.vo2Max.filter(inside),
    workouts: samples.workouts.filter(inside),
    birthYear: samples.birthYear,
  };
}

/** Serves lists of samples. It has no watch, so a sent workout goes no further than the screen. */
export function fixedSource(
  kind: 'sample' | 'export',
  listsFor: (span: Span) => Samples,
): HealthSource {
  const nothingToDo = async (): Promise<void> => {};
  return {
    kind,
    read: async (span) => startingIn(listsFor(span), span),
    requestAccess: nothingToDo,
    sendWorkout: nothingToDo,
    clearWorkouts: nothingToDo,
  };
}
