import {
  advisor,
  centre,
  disk,
  entry,
  fakeCompanion,
  health,
  install,
  killApp,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
  today,
} from '../support/phone';

import { FORMAT_VERSION } from '@/storage/records';
import { diary, replay, TODAY } from '../support/diary';

const samples = (last = 0) =>
  diary(-150, (offset) => ({ run: offset % 2 ? 40 : 0, reserve: 0.6 }), last);
const pageKeys = () => [...disk.items.keys()].filter((key) => key.includes('/days/')).sort();

async function wholeHistory() {
  await relaunch();
  await advisor.loadYear();
  await refresh();
  return state().history;
}

describe('a write that fails, or is cut off by a crash', () => {
  test('at any step of the first launch loses nothing', async () => {
    await install(samples());
    const [expected, writes] = [state().history, disk.written.length];
    expect(writes).toBeGreaterThan(15);
    // The first write is the settings, without which onboarding does not end.
    for (let step = 1; step < writes; step++) {
      disk.reset();
      killApp();
      disk.writesLeft = step;
      await install(samples());
      expect([state().unsaved, today().verdict.score]).toEqual([true, 75]);
      disk.writesLeft = Infinity;
      expect(await wholeHistory()).toEqual(expected);
    }
  });

  test.each([0, 1, 2])('at step %i of a later refresh loses nothing', async (step) => {
    await install(samples());
    await advisor.checkIn('good');
    health.samples = samples(12);
    setClock(12, 14);
    disk.writesLeft = step;
    await refresh();
    expect(state().unsaved).toBe(true);
    disk.writesLeft = Infinity;
    const stored = await wholeHistory();
    expect(state().log.get(TODAY)?.feeling).toBe('good');
    expect(stored).toEqual(replay(health.samples, undefined, TODAY + 12));
  });

  test('once only, while history fills in, leaves no hole', async () => {
    const stop = advisor.store.subscribe(({ filling, unsaved }) => {
      disk.writesLeft = filling === 0.5 && !unsaved ? 0 : Infinity;
    });
    await install(samples());
    stop();
    expect(await wholeHistory()).toEqual(replay(health.samples));
  });
});

describe('a corrupt record', () => {
  test.each([
    ['cut off', (text: string) => text.slice(0, 200)],
    ['of the wrong shape', (text: string) => text.replace('"tier":"', '"tier":"very ')],
    ['empty', () => ''],
  ])('a page that is %s is set aside and read from Health again', async (_, spoil) => {
    await install(samples());
    const before = state().history;
    for (const key of [pageKeys()[0], pageKeys().at(-1)!]) {
      const spoiled = spoil(disk.items.get(key)!);
      disk.items.set(key, spoiled);
      expect(await wholeHistory()).toEqual(before);
      expect(state().repaired).toBe(true);
      expect(disk.items.get(`advisor/damaged/${key}`)).toBe(spoiled);
    }
  });

  test.each(['advisor/settings', 'advisor/health/sync'])(
    '%s costs no history and is no fresh install',
    async (key) => {
      await install(samples());
      const before = state().history;
      disk.items.set(key, '{"version":1');
      expect(await wholeHistory()).toEqual(before);
      expect(state()).toMatchObject({ repaired: true, settings: { onboarded: true } });
      await relaunch();
      expect(state().repaired).toBe(false);
    },
  );

  test('a page of days costs no check-in, and a page of the log costs no day', async () => {
    await install(samples());
    await advisor.checkIn('tired');
    await settle();
    const [days, told] = [state().history, entry()];
    const page = pageKeys().at(-1)!;
    disk.items.set(page, '[');
    expect([await wholeHistory(), entry()]).toEqual([days, told]);

    disk.items.set(page.replace('/days/', '/log/'), '[');
    health.failure = 'locked';
    expect([await wholeHistory(), state().repaired, entry().feeling]).toEqual([days, true, null]);
  });

  test('a damaged sync state with Health revoked still shows the stored days', async () => {
    await install(samples());
    const before = state().history;
    disk.items.set('advisor/health/sync', 'null');
    health.denied = true;
    expect(await wholeHistory()).toEqual(before);
  });
});

test.each(['advisor/settings', 'advisor/health/sync', 'page'])(
  '%s from a newer version stops the app, and nothing is written',
  async (name) => {
    await install(samples());
    const key = name === 'page' ? pageKeys().at(-1)! : name;
    disk.items.set(key, JSON.stringify({ version: FORMAT_VERSION + 1, data: 'new' }));
    disk.written = [];
    await relaunch();
    await advisor.checkIn('good');
    expect(await advisor.changeSettings({ easyZone: 1 })).toBe(false);
    expect([state().phase, disk.written]).toEqual(['too-new', []]);
  },
);

describe('Delete all data', () => {
  const nothingLeft = () => {
    expect([...disk.items.keys()]).toEqual([]);
    expect([
      state().history.size,
      state().settings.onboarded,
      state().reading,
      state().filling,
    ]).toEqual([0, false, false, null]);
    expect([
      fakeCompanion.snapshot,
      fakeCompanion.workout,
      centre.shown.size,
      centre.pending.size,
    ]).toEqual([null, null, 0, 0]);
  };

  test('is not undone by a refresh in flight', async () => {
    await install(samples());
    await advisor.changeSettings({ morningNotify: true, weeklyNotify: true });
    let answer = () => {};
    health.gate = new Promise((resolve) => (answer = resolve));
    void advisor.refresh();
    await settle();
    expect(await advisor.deleteAll()).toBe(true);
    answer();
    await settle();
    nothingLeft();
  });

  test('is not undone by history that was filling in', async () => {
    const stop = advisor.store.subscribe(({ filling }) => {
      if (filling !== 0.5) return;
      stop();
      void advisor.deleteAll();
    });
    await install(samples());
    nothingLeft();
  });

  test('is not undone by a workout on its way to the watch', async () => {
    await install(diary(-7, { 0: { hrv: 50 } }));
    let allow = () => {};
    fakeCompanion.permissionSheet = new Promise((resolve) => (allow = resolve));
    const sending = advisor.sendToWatch();
    await settle();
    const deleting = advisor.deleteAll();
    await settle();
    allow();
    await Promise.all([sending, deleting]);
    nothingLeft();
  });

  test('says so when a part fails, and does the rest', async () => {
    await install(samples());
    fakeCompanion.snapshotFails = true;
    expect(await advisor.deleteAll()).toBe(false);
    expect(disk.items.size).toBe(0);
  });
});
