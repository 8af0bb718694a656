import type { Span } from '@/engine/support/calendar';
import { firstSamplesOf, type FirstSamples, type Samples } from '@/engine/readings/samples';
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

/** Serves lists of samples. `listsFor` may return more than the span holds. */
export function fixedSource(
  listsFor: (span: Span) => Samples,
  firstSamples = (): FirstSamples => firstSamplesOf(listsFor({ start: 0, end: Infinity })),
): HealthSource {
  return {
    requestAccess: async () => {},
    read: async (span) => startingIn(listsFor(span), span),
    firstSamples: async () => firstSamples(),
  };
}
