import { companion } from '@/services/companion/native';
import { deviceWatch } from '@/services/watch/device-watch';
import type { WatchWorkout } from '@/services/watch/watch';
import { SNAPSHOT_VERSION, type Snapshot } from '@/services/companion/snapshot';

import { fakeCompanion } from '../support/fake-companion-module';

jest.mock('../../modules/companion', () => jest.requireActual('../support/fake-companion-module'));

const easyRun: WatchWorkout = {
  activity: 'run',
  title: 'Easy run',
  warmupMin: 10,
  zoneMin: 30,
  hrZone: 2,
  cooldownMin: 5,
};
const walk: WatchWorkout = { ...easyRun, activity: 'walk', title: 'Walk', hrZone: 1 };

const snapshot: Snapshot = {
  version: SNAPSHOT_VERSION,
  date: '2026-03-02',
  expiresAt: Date.UTC(2026, 2, 3) / 1000,
  tier: 'easy',
  score: 52,
  ringFill: 0.52,
  ringText: '52',
  label: 'Easy run',
  mark: 'EASY',
  reason: 'HRV 45 ms, 12% below your 7-day average of 51 ms',
  session: { title: 'Easy run', detail: '45 min · Zone 2', note: null },
  sentWorkout: easyRun,
};

async function expectFailure(workout: WatchWorkout, reason: string) {
  expect(await deviceWatch.send(workout)).toBe(reason);
}

beforeEach(() => fakeCompanion.reset());

describe('sending a workout', () => {
  it.each([easyRun, walk])('hands the whole $title plan to the module', async (workout) => {
    await deviceWatch.send(workout);
    expect(fakeCompanion.workout).toEqual(workout);
  });

  it.each(['unsupported', 'no-watch', 'refused', 'not-scheduled'] as const)(
    'answers with the reason "%s"',
    async (reason) => {
      fakeCompanion.sendFailure = reason;
      await expectFailure(easyRun, reason);
    },
  );

  it('turns a native error into "not-scheduled", and still sends afterwards', async () => {
    fakeCompanion.sendFailure = 'throws';
    await expectFailure(easyRun, 'not-scheduled');

    fakeCompanion.sendFailure = null;
    await deviceWatch.send(walk);
    expect(fakeCompanion.workout).toEqual(walk);
  });

  it.each([
    { zoneMin: 0 },
    { zoneMin: NaN },
    { warmupMin: -5 },
    { cooldownMin: 2.5 },
    { hrZone: 0 },
    { hrZone: 6 },
  ])('keeps a plan with %p away from WorkoutKit', async (flaw) => {
    await deviceWatch.send(walk);
    await expectFailure({ ...easyRun, ...flaw }, 'unsupported');
    expect(fakeCompanion.workout).toEqual(walk);
  });

  it('clears a workout that was still waiting for permission', async () => {
    let allow = () => {};
    fakeCompanion.permissionSheet = new Promise((resolve) => (allow = resolve));
    const sending = deviceWatch.send(easyRun);
    const clearing = deviceWatch.clear();
    await new Promise(setImmediate);
    allow();

    await Promise.all([sending, clearing]);
    expect(fakeCompanion.workout).toBeNull();
  });
});

describe('the snapshot', () => {
  it('is published whole, and cleared', async () => {
    await companion.publish(snapshot);
    expect(fakeCompanion.snapshot).toEqual(snapshot);

    await companion.clear();
    expect(fakeCompanion.snapshot).toBeNull();
  });

  it('rejects when it cannot be stored or cleared', async () => {
    fakeCompanion.snapshotFails = true;
    await expect(companion.publish(snapshot)).rejects.toThrow();
    await expect(companion.clear()).rejects.toThrow();
  });
});
