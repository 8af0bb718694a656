/** `react-native-health` as it really behaves. Its own types misstate values and errors. */
import library from 'react-native-health';

import type { Span } from '@/engine/support/calendar';
import { HealthError, type ReadFailure } from '../source';

export interface QuantityRow {
  value: number;
  startDate: string;
  endDate: string;
  sourceName: string;
  sourceId: string;
  metadata?: { HKWasUserEntered?: boolean | number };
}

export interface SleepRow extends Omit<QuantityRow, 'value' | 'metadata'> {
  value: string;
  /** The sample's `HKTimeZone`, which our patch passes on. */
  timeZone: string | null;
}

export interface WorkoutRow {
  id: string;
  activityId: number;
  activityName: string;
  start: string;
  end: string;
  sourceName: string;
}

export interface WorkoutEventRow {
  /** Such as "pause" or "motion resumed". Our patch leaves out laps and splits. */
  eventType: string;
  startDate: string;
}

interface Results {
  initHealthKit: unknown;
  getSleepSamples: SleepRow[];
  /** In seconds, whatever unit is asked for. */
  getHeartRateVariabilitySamples: QuantityRow[];
  getRestingHeartRateSamples: QuantityRow[];
  getHeartRateSamples: QuantityRow[];
  getVo2MaxSamples: QuantityRow[];
  /** Every workout, without its duration and events. */
  getSamples: WorkoutRow[];
  /** Durations in seconds, but it drops the workouts that have no metadata. */
  getAnchoredWorkouts: {
    data: { id: string; duration: number; workoutEvents: WorkoutEventRow[] }[];
  };
  getDateOfBirth: { value: string | null };
}

interface NativeError {
  code?: string;
  message?: string;
}

type HealthKit = {
  [Method in keyof Results]?: (
    options: object,
    callback: (error: NativeError | null, result: Results[Method]) => void,
  ) => void;
};

function failureOf({ code, message = '' }: NativeError): ReadFailure {
  // HealthKit's code 6 is a locked phone. Some calls give it as a code, the others only in text.
  if (code === 'ECOM.APPLE.HEALTHKIT6' || /Code=6\b/.test(message)) return 'locked';
  return message.includes('data is not available') ? 'unavailable' : 'failed';
}

export function call<Method extends keyof Results>(
  method: Method,
  options: object,
): Promise<Results[Method]> {
  const healthKit = library as unknown as HealthKit;
  return new Promise((resolve, reject) => {
    if (!healthKit[method]) throw new HealthError('unavailable');
    healthKit[method](options, (error, result) =>
      error ? reject(new HealthError(failureOf(error))) : resolve(result),
    );
  });
}

/** Heart rate and age are optional, so only a locked phone fails the read. */
export async function optional<T>(result: Promise<T>): Promise<T | null> {
  try {
    return await result;
  } catch (error) {
    if (error instanceof HealthError && error.reason === 'locked') throw error;
    return null;
  }
}

export function rangeOf({ start, end }: Span): {
  startDate: string;
  endDate: string;
  ascending: true;
} {
  return {
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
    ascending: true,
  };
}
