/** What is read from Health a second time, and what becomes of the stored days. */
import {
  advisor,
  fakeCompanion,
  guidance,
  health,
  install,
  refresh,
  relaunch,
  setClock,
  state,
  today,
} from '../support/phone';

import { DAY, daysFrom } from '@/engine/support/calendar';
import { at, diary, measured, replay, TODAY } from '../support/diary';

describe('the only workout', () => {
  const cautions = () => guidance().cautions.map(({ kind }) => kind);

  beforeEach(async () => {
    await install(diary(-60, { [-2]: { run: 200, reserve: 0.85 } }));
    expect(cautions()).toEqual(['after-race']);
  });

  test('cautions nothing once it is deleted, also after Health has forgotten the deletion', async () => {
    health.samples = diary(-60);
    await refresh('wake');
    expect([cautions(), state().history]).toEqual([[], replay(health.samples)]);
    fakeCompanion.listsDeletions = false;
    await relaunch();
    expect(state().history).toEqual(replay(health.samples));
  });

  test('is kept when workouts are refused', async () => {
    health.denied = ['getSamples', 'getAnchoredWorkouts'];
    await refresh('pull');
    expect([cautions(), today().workoutsHidden]).toEqual([['after-race'], true]);
  });
});

describe('coming back to the app', () => {
  /** Each read starts two days before its first date. */
  const QUICK = [-7];
  const CATCH_UP = [-150, -121, -91, -61, -31];

  function withHrvByDay(perDay: number) {
    const samples = diary(-149);
    for (const offset of daysFrom(-149, -1))
      for (let i = 0; i < perDay; i++) samples.hrv.push(measured(at(offset, 8) + i * 240_000, 40));
    return samples;
  }

  async function readsOf(refreshing: () => Promise<unknown>) {
    health.calls = [];
    await refreshing();
    return health.calls
      .filter(({ method, options }) => method === 'getSleepSamples' && !options.limit)
      .map(({ options }) => Date.parse(options.startDate) / DAY - TODAY);
  }

  test('with ordinary data reads all the verdict’s days each time', async () => {
    await install(withHrvByDay(40));
    expect(await readsOf(relaunch)).toEqual([...QUICK, ...CATCH_UP]);
  });

  describe('with dense data', () => {
    // About 20,000 samples, which buy a pause of a little over 3 hours.
    beforeEach(() => install(withHrvByDay(120)));

    test('reads the last days only, until its pause is over or the runner pulls', async () => {
      setClock(0, 10);
      expect(await readsOf(relaunch)).toEqual(QUICK);
      setClock(0, 11);
      expect(await readsOf(refresh)).toEqual([...QUICK, ...CATCH_UP]);
      expect(await readsOf(refresh)).toEqual(QUICK);
      expect((await readsOf(() => refresh('pull'))).slice(-4)).toEqual(CATCH_UP.slice(1));
    });

    test('reads again when the clock goes back, and if cut off goes on from there', async () => {
      const stop = advisor.store.subscribe(({ sync }) => {
        if (sync.costlyRead?.resumeFrom) health.failure = 'locked';
      });
      setClock(0, 7.1);
      await refresh();
      stop();
      health.failure = null;
      expect(await readsOf(relaunch)).toEqual([...QUICK, -31]);
    });
  });
});
