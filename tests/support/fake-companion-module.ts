/**
 * Stands in for the Swift module. Mount it with
 * `jest.mock('../../modules/companion', () => jest.requireActual('../support/fake-companion-module'))`.
 */
import type { SendFailure, WatchWorkout } from '@/services/watch/watch';
import type { Snapshot } from '@/services/companion/snapshot';

import type { CompanionModule } from '../../modules/companion';

const untouched = () => ({
  /** What the widgets and the watch show. */
  snapshot: null as Snapshot | null,
  /** What is in the watch's Workout app. */
  workout: null as WatchWorkout | null,
  /** How sending fails: with one of the module's answers, or by throwing. */
  sendFailure: null as SendFailure | 'throws' | null,
  /** Makes publishing and clearing the snapshot throw, as a full disk would. */
  snapshotFails: false,
  /** Sending waits for this, as it does for the permission sheet. */
  permissionSheet: Promise.resolve(),
});

export const fakeCompanion = {
  ...untouched(),
  reset() {
    Object.assign(fakeCompanion, untouched());
  },
};

function store(snapshot: Snapshot | null) {
  if (fakeCompanion.snapshotFails) throw new Error('The file could not be saved.');
  fakeCompanion.snapshot = snapshot;
}

export const companionModule: CompanionModule = {
  publishSnapshot: async (json) => store(JSON.parse(json)),
  clearSnapshot: async () => store(null),
  async scheduleWorkout(json) {
    await fakeCompanion.permissionSheet;
    const failure = fakeCompanion.sendFailure;
    if (failure === 'throws') throw new Error(`Could not decode ${json}`);
    // The earlier plan is removed just before the step that can end as not scheduled.
    if (failure === 'not-scheduled') fakeCompanion.workout = null;
    if (failure) return failure;
    fakeCompanion.workout = JSON.parse(json);
    return 'scheduled';
  },
  async clearWorkouts() {
    fakeCompanion.workout = null;
  },
};
