/** An easy run or a walk, as the watch's Workout app takes it. */
export interface WatchWorkout {
  activity: 'run' | 'walk';
  title: string;
  warmupMin: number;
  zoneMin: number;
  hrZone: number;
  cooldownMin: number;
}

export type SendFailure = 'unsupported' | 'no-watch' | 'refused' | 'not-scheduled';

export interface Watch {
  /**
   * Schedules it for today, in place of an earlier one. After `not-scheduled` the earlier one may be
   * gone; the other failures leave it. It never rejects.
   */
  send(workout: WatchWorkout): Promise<'scheduled' | SendFailure>;
  /** Takes every workout that this app scheduled off the watch. */
  clear(): Promise<void>;
}
