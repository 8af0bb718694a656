import type { Samples, Span } from '@/engine/readings/samples';

/** An easy run or a walk, as the watch's Workout app takes it. */
export interface WatchWorkout {
  activity: 'run' | 'walk';
  title: string;
  warmupMin: number;
  zoneMin: number;
  hrZone: number;
  cooldownMin: number;
}

export type ReadFailure = 'locked' | 'timeout' | 'unavailable' | 'failed';
export type SendFailure = 'unsupported' | 'no-watch' | 'refused' | 'not-scheduled';

/** The message is the fixed code alone, so that no health value can travel in an error. */
export class HealthError<Reason extends ReadFailure | SendFailure> extends Error {
  constructor(readonly reason: Reason) {
    super(reason);
  }
}

/** The average heart rate that an earlier read found for the workout over this span. */
export type KnownHeartRate = (workout: Span) => number | null;

export interface HealthSource {
  readonly kind: 'apple-health' | 'sample' | 'export';
  /** Shows the permission sheet where there is one. Success does not mean that access was given. */
  requestAccess(): Promise<void>;
  /**
   * The samples that start inside `span`. A denied type comes back empty.
   * Rejects with a `HealthError<ReadFailure>`.
   */
  read(span: Span, knownHeartRate: KnownHeartRate): Promise<Samples>;
  /** Schedules it for today, in place of an earlier one. Rejects with a `HealthError<SendFailure>`. */
  sendWorkout(workout: WatchWorkout): Promise<void>;
  /** Takes every workout that this app scheduled off the watch. */
  clearWorkouts(): Promise<void>;
}
