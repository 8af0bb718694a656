/** What leaving out an earlier night does to the days since. */
import {
  advisor,
  health,
  install,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
  today,
} from '../support/phone';

import { advisedVerdict } from '@/engine/week/summary';
import { always, until, wearing } from '../support/devices';
import { diary, TODAY } from '../support/diary';

test('today’s verdict follows, and what was told on an earlier day stays', async () => {
  setClock(-1, 8);
  await install(diary(-20, { [-3]: { hrv: 177.5 }, [-1]: { hrv: 39 }, 0: { hrv: 35 } }));
  setClock(0, 8);
  await refresh();
  await advisor.leaveOutNight(TODAY - 3, true);
  await settle();
  await relaunch();
  const told = advisedVerdict(state().history.get(TODAY - 1)!, state().log);
  expect([today().verdict.tier, told.tier]).toEqual(['rest', 'easy']);
});

test('putting back an old night restores every day, with Health out of reach', async () => {
  await install(diary(-150, (offset) => offset % 8 !== 0 && { hrv: null }));
  const before = state().history.get(TODAY - 56);
  health.failure = 'locked';
  await relaunch();
  await advisor.leaveOutNight(TODAY - 56, true);
  await advisor.leaveOutNight(TODAY - 56, false);
  expect([state().history.get(TODAY - 56), before?.baseline.nightsUsed]).toEqual([before, 7]);
});

test('every source’s nights, and the one left out, are kept when Health stops sharing HRV', async () => {
  await install(wearing(-20, { Ring: always, Watch: until(-3) }));
  await advisor.leaveOutNight(TODAY - 1, true);
  await settle();
  const before = state().history;
  health.denied = ['getHeartRateVariabilitySamples', 'getRestingHeartRateSamples'];
  await relaunch();
  expect([state().history, today().verdict.score]).toEqual([before, 75]);
});
