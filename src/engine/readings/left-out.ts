/** Which reading the runner left out, however Health has added to its date since. */
import type { Hrv, HrvReading, NightReading } from '../day';
import type { Instant, Span } from '../support/calendar';
import { present } from '../support/collections';
import { within } from '../support/stats';

type NightHrv = Pick<NightReading, 'hrv' | 'leftOutHrv' | 'otherHrv'>;

/** Whether it counts or is left out. */
export function measuredHrv(reading: HrvReading | undefined): Hrv | null {
  return reading?.hrv ?? reading?.leftOutHrv ?? null;
}

const sampleTimes = ({ start, taken }: Hrv): Instant[] => [start, ...taken.map(({ at }) => at)];

/** From its first sample to its last, which is how the log names a reading. */
export function spanOfReading(hrv: Hrv): Span {
  return { start: hrv.start, end: Math.max(...sampleTimes(hrv)) };
}

/**
 * A sample at either end tells the reading from another device's of the same night. Sleep that syncs
 * later can put both ends outside the night, and then any sample between them will do.
 */
function readingsNamed({ start, end }: Span, readings: Hrv[]): Hrv[] {
  const withSample = (fits: (at: Instant) => boolean): Hrv[] =>
    readings.filter((hrv) => sampleTimes(hrv).some(fits));
  const exact = withSample((at) => at === start || at === end);
  return exact.length > 0 ? exact : withSample((at) => within(at, [start, end]));
}

/** The night's HRV with the reading of that span left out, and any other put back. */
export function withLeftOut(night: NightHrv, span: Span | null): NightHrv {
  if (!span && !night.leftOutHrv && night.otherHrv.length === 0) return night;
  const named = span
    ? readingsNamed(span, [night, ...night.otherHrv].map(measuredHrv).filter(present))
    : [];
  const placed = (reading: HrvReading): HrvReading => {
    const hrv = measuredHrv(reading);
    return hrv && named.includes(hrv) ? { hrv: null, leftOutHrv: hrv } : { hrv, leftOutHrv: null };
  };
  const otherHrv = night.otherHrv.map((other) => ({ ...other, ...placed(other) }));
  return Object.assign(placed(night), { otherHrv });
}
