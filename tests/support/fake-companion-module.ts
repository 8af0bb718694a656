/**
 * Stands in for the Swift module. Mount it with
 * `jest.mock('../../modules/companion', () => jest.requireActual('../support/fake-companion-module'))`.
 */
import type { SendFailure, WatchWorkout } from '@/services/watch/watch';
import type { Snapshot } from '@/services/companion/snapshot';

import type { CompanionModule, HealthWake } from '../../modules/companion';
import { health, heartRateStatistics } from './fake-healthkit';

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
  /** Health still lists a deleted workout, to an app that may read workouts. */
  listsDeletions: true,
  /** How often the app has started Health's observers afresh. */
  observerStarts: 0,
  /** The ids of the wakes that Health is still waiting to hear back about. */
  unfinishedWakes: [] as number[],
});

// Not reset between tests: the app listens once, as its bundle loads.
let onWake: ((wake: HealthWake) => void) | null = null;
let lastWake = 0;

export const fakeCompanion = {
  ...untouched(),
  reset() {
    Object.assign(fakeCompanion, untouched());
  },
  /** Sleep or HRV has arrived in Health. */
  wake() {
    fakeCompanion.unfinishedWakes.push(++lastWake);
    onWake?.({ id: lastWake });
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
  readHeartRate: async (json) => JSON.stringify(await heartRateStatistics(JSON.parse(json))),
  hasDeletedWorkouts: async () =>
    fakeCompanion.listsDeletions && health.denied !== true && !health.denied.includes('getSamples'),
  async observeHealth() {
    fakeCompanion.observerStarts++;
  },
  async finishHealthWakes(through) {
    fakeCompanion.unfinishedWakes = fakeCompanion.unfinishedWakes.filter((id) => id > through);
  },
  addListener(_event, listener) {
    onWake = listener;
    const id = fakeCompanion.unfinishedWakes.at(-1);
    if (id) void Promise.resolve({ id }).then(listener);
  },
};
