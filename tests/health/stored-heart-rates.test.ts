import { health, install, refresh, relaunch, state } from '../support/phone';

import { MINUTE } from '@/engine/support/calendar';
import { at, diary, TODAY, trained } from '../support/diary';

const START = at(-1, 18);
const STORED = { averageHr: 150, hardestHr: 170 };
const failing = (failingCall: string) => ({ failure: 'broken', failingCall });
const yesterday = () => state().history.get(TODAY - 1)!.workouts;

let run: any;

beforeEach(() => {
  run = trained(START, 60, {
    heartRateAt: (time: number) => (time < START + 30 * MINUTE ? 130 : 170),
  });
  return install({ ...diary(-10), workouts: [trained(at(-9, 18), 40, { averageHr: 135 }), run] });
});

test.each([
  ['their query fails', failing('readHeartRate')],
  ['the query for the first heart rate fails', failing('getHeartRateSamples')],
  ['heart rate is no longer shared', { denied: ['getHeartRateSamples'] }],
])('stored heart rates stay when %s', async (_, fault) => {
  const before = yesterday();
  expect(before).toMatchObject([STORED]);
  Object.assign(health, fault);
  await relaunch('pull');
  expect(yesterday()).toStrictEqual(before);
  expect(state().problem).toBeNull();
});

test('they stay on a workout that was cropped meanwhile', async () => {
  Object.assign(health, failing('readHeartRate'));
  run.start += 5 * MINUTE;
  await refresh();
  expect(yesterday()).toMatchObject([{ start: run.start, ...STORED }]);
});

test('a new workout counts during a failure, and gets its heart rate after it', async () => {
  Object.assign(health, failing('readHeartRate'));
  health.samples.workouts.push(trained(at(-1, 20), 30, { averageHr: 120 }));
  await refresh();
  expect(yesterday()).toMatchObject([STORED, { averageHr: null }]);
  health.failure = null;
  await refresh();
  expect(yesterday()).toMatchObject([STORED, { averageHr: 120 }]);
});

test('heart rates that Health no longer has go', async () => {
  delete run.heartRateAt;
  await refresh();
  expect(yesterday()).toMatchObject([{ averageHr: null, hardestHr: null }]);
});
