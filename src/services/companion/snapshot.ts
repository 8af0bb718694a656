import type { WatchWorkout } from '../watch/watch';

export const SNAPSHOT_VERSION = 1;

export interface SnapshotSession {
  /** "Easy run" */
  title: string;
  /** "45 min · Zone 2" */
  detail: string;
  /** Why it is this session, in a few words. */
  note: string | null;
}

/** Everything that the widgets and the watch draw. They decide nothing but whether it has expired. */
export interface Snapshot {
  version: number;
  /** The local date that it speaks of, as YYYY-MM-DD. */
  date: string;
  /** The local midnight that ends `date`, in seconds since 1970. */
  expiresAt: number;
  tier: 'ready' | 'easy' | 'rest' | 'calibrating' | 'no_data';
  score: number | null;
  /** How full the ring is, 0 to 1. */
  ringFill: number;
  /** Inside the ring: "72", "4/7" or "–". */
  ringText: string;
  /** "Ready to train", "Calibrating" */
  label: string;
  /** At most four letters, different for each tier: "GO", "EASY", "REST". */
  mark: string;
  reason: string;
  session: SnapshotSession | null;
  /** Set once today's session is scheduled, so that the watch can offer Start. */
  sentWorkout: WatchWorkout | null;
}

export interface Companion {
  /** Shows it on the widgets and the watch. */
  publish(snapshot: Snapshot): Promise<void>;
  /** Wipes the widgets now, and the watch when it is next in reach. */
  clear(): Promise<void>;
}
