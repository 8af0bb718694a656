/** Each released format opens whole. */
import {
  advisor,
  billing,
  centre,
  disk,
  entry,
  guidance,
  health,
  killApp,
  refresh,
  relaunch,
  setClock,
  state,
} from '../support/phone';

import { DAMAGED_PREFIX, FORMAT_VERSION } from '@/storage/records';
import { sourceRecords } from '@/storage/source-records';
import version1 from '../fixtures/stored-v1.json';
import version2 from '../fixtures/stored-v2.json';
import version3 from '../fixtures/stored-v3.json';
import { at, diary, replay, TODAY } from '../support/diary';

const put = (records: object) => {
  disk.items = new Map(
    Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
  );
};
const itemsOf = (records: object, folder: string) =>
  Object.entries(records).flatMap(([key, { data }]: any) => (key.includes(folder) ? data : []));

async function openOffline(records?: object) {
  if (records) put(records);
  health.failure = 'locked';
  await relaunch('wake');
}

async function expectAnyCutToBeFinished(records: object) {
  await openOffline(records);
  const [whole, writes] = [new Map(disk.items), disk.written.length];
  expect(writes).toBeGreaterThan(8);
  for (let step = 0; step <= writes; step++) {
    put(records);
    disk.writesLeft = step;
    await openOffline();
    disk.writesLeft = Infinity;
    await openOffline();
    expect(disk.items).toEqual(whole);
  }
}

const setAside = () => [...disk.items.keys()].filter((key) => key.startsWith(DAMAGED_PREFIX));

beforeEach(() => {
  setClock(0, 8);
  centre.status = 'granted';
});

// This fails when a field is added to a schema without a default.
test.each([
  [1, version1],
  [2, version2],
  [3, version3],
])(
  'format %i opens with nothing set aside, and is stored as the current one',
  async (_, records) => {
    await openOffline(records);
    await advisor.loadYear();
    await billing.getEntitlement();
    expect([state().phase, state().repaired, setAside()]).toEqual(['open', false, []]);
    expect(state().history.size).toBe(itemsOf(records, '/days/').length);
    const versions = [...disk.items.values()].map((text) => JSON.parse(text).version);
    expect(new Set(versions)).toEqual(new Set([FORMAT_VERSION]));
  },
);

describe('format 1', () => {
  const days = itemsOf(version1, '/days/');

  function edited(change: (day: any) => void) {
    const records = structuredClone(version1);
    itemsOf(records, '/days/').forEach(change);
    return records;
  }

  test('opens whole, with Health out of reach', async () => {
    await openOffline(version1);
    expect(state()).toMatchObject({ phase: 'open', repaired: false, runner: { birthYear: 1990 } });
    expect([days.length, state().history.size]).toEqual([25, 25]);
    for (const { day, cautions, revised, choice, lastWatchHrv, ...readings } of days) {
      expect(state().history.get(day)).toMatchObject(readings);
      expect(state().log.get(day)).toMatchObject({
        feeling: choice.feeling,
        adjusted: choice.plan,
        sent: choice.sent,
        revised,
      });
      expect(state().log.get(day)?.offered?.verdict).toEqual(
        readings.verdict.score === null ? undefined : readings.verdict,
      );
    }
    expect(guidance().recommendation).toMatchObject({
      session: { outline: { kind: 'walk', minutes: 30 } },
      sentToWatchAt: 1781676723000,
    });
    expect(state().settings).toMatchObject(version1['advisor/settings'].data);
    expect(state().entitlement).toMatchObject(version1['advisor/entitlement'].data);
    expect(state().sync.zones).toEqual(version1['advisor/health/bookmark'].data.zones);
  });

  test('a migration that is cut off at any write is finished at the next launch', async () => {
    const records = edited(
      (day) => [TODAY - 20, TODAY - 5].includes(day.day) && (day.choice.feeling = 'unwell'),
    );
    await expectAnyCutToBeFinished(records);
  });

  test('Unwell that was said today holds today', async () => {
    await openOffline(edited((day) => day.day === TODAY && (day.choice.feeling = 'unwell')));
    expect(guidance().feeling).toBe('unwell');
  });

  test('Unwell, which ended at midnight, does not now last', async () => {
    await openOffline(
      edited((day) => [TODAY - 9, TODAY - 8].includes(day.day) && (day.choice.feeling = 'unwell')),
    );
    expect([state().runner.illnesses, guidance().feeling]).toEqual([
      [{ from: TODAY - 9, until: TODAY - 7 }],
      'good',
    ]);
  });

  test('one damaged page costs only itself', async () => {
    await openOffline({
      ...version1,
      'advisor/health/days/1287': { version: 1, data: [{ day: 'x' }] },
    });
    expect([state().repaired, state().history.size, entry().feeling]).toEqual([true, 14, 'good']);
    expect(disk.items.has('advisor/damaged/advisor/health/days/1287')).toBe(true);
  });

  test('its days are judged again as far as Health goes back, and what was told stays', async () => {
    put(version1);
    health.samples = diary(-15);
    health.samples.hrv.push({
      ...health.samples.hrv[20],
      start: at(-5, 3),
      end: at(-5, 3),
      value: 255,
    });
    killApp();
    await refresh();
    expect(state().history.get(TODAY - 5)?.hrv).toEqual(replay(health.samples).get(TODAY - 5)?.hrv);
    expect(state().history.get(TODAY - 20)).toMatchObject({
      hrv: { ms: days[4].hrv.ms },
      verdict: days[4].verdict,
    });
    expect([state().log.get(TODAY - 3)?.offered?.verdict, entry().feeling]).toEqual([
      days[21].verdict,
      'good',
    ]);
    expect(centre.delivered).toEqual([]);
  });
});

describe('format 2', () => {
  const DAYS = 'advisor/health/days/1288';
  const LOG = 'advisor/health/log/1288';
  /** The fixture's one mark is on day −3, and its one left-out night on day −2. */
  const LEFT_OUT = { start: at(-2, 5), end: at(-2, 5.5) };
  const marked = () =>
    guidance()
      .efforts.filter(({ mark }) => mark)
      .map(({ activity, start, mark }) => [activity, start, mark]);

  test('opens whole, with Health out of reach', async () => {
    await openOffline(version2);
    await advisor.loadYear();
    const { history, log, runner, published, sync, settings, entitlement } = state();
    expect([[...history.values()], [...log.values()]]).toMatchObject([
      itemsOf(version2, '/days/').map(({ lastWatchHrv, ...day }) => day),
      itemsOf(version2, '/log/').map(({ marks, hrvLeftOut, ...said }) => said),
    ]);
    expect([runner, published, sync, settings, entitlement]).toMatchObject(
      ['health/runner', 'health/published', 'health/sync', 'settings', 'entitlement'].map(
        (key) => version2[`advisor/${key}`].data,
      ),
    );
    expect(marked()).toEqual([['run', at(-3, 12), 'hard']]);
    expect([...log.values()].filter(({ leftOutNight }) => leftOutNight)).toMatchObject([
      { date: TODAY - 2, leftOutNight: LEFT_OUT },
    ]);
  });

  /** The fixture with other workouts, and one mark of Race. Hours count from that day's midnight. */
  function withRace(offset: number, markHour: number, workouts: [string, number, number][]) {
    const records: any = structuredClone(version2);
    const [days, [said]] = [itemsOf(records, '/days/'), records[LOG].data];
    const [model] = days.flatMap((day) => day.workouts);
    for (const day of days) day.workouts = [];
    for (const [activity, from, to] of workouts) {
      const day = days.find(({ date }) => date === TODAY + offset + Math.floor(from / 24));
      day.workouts.push({ ...model, activity, start: at(offset, from), end: at(offset, to) });
    }
    const date = TODAY + offset;
    records[`advisor/health/log/${Math.floor(date / 16)}`] = {
      version: 2,
      data: [{ ...said, date, marks: [{ at: at(offset, markHour), mark: 'race' }] }],
    };
    return records;
  }

  test.each<[string, number, number, [string, number, number][], [string, number, number]]>([
    [
      'two runs, with a walk in the stop between them',
      -3,
      10,
      [
        ['run', 9, 9.9],
        ['walk', 9.9, 10.05],
        ['run', 10.1, 11],
      ],
      ['run', 9, 11],
    ],
    [
      'a run inside a walk that was left recording',
      -3,
      12.5,
      [
        ['walk', 8, 18],
        ['run', 11.5, 13.5],
      ],
      ['run', 11.5, 13.5],
    ],
    [
      'that walk',
      -3,
      13,
      [
        ['walk', 8, 18],
        ['run', 11.5, 13.5],
      ],
      ['walk', 8, 18],
    ],
    [
      'rides joined over midnight and the edge of a page',
      -14,
      25,
      [
        ['cycle', 23, 23.9],
        ['cycle', 24.1, 27],
      ],
      ['cycle', 23, 27],
    ],
  ])('a mark stays on %s', async (_, offset, hour, workouts, [activity, from, to]) => {
    await openOffline(withRace(offset, hour, workouts));
    const [start, end] = [at(offset, from), at(offset, to)];
    expect(state().log.get(TODAY + offset)?.marks).toEqual([
      { start, end, activity, mark: 'race' },
    ]);
    expect(marked()).toEqual([[activity, start, 'race']]);
  });

  test('the mark of a deleted race does not go to that morning’s jog', async () => {
    await openOffline(withRace(-3, 18, [['run', 7, 7.5]]));
    expect([marked(), state().log.get(TODAY - 3)?.marks.length]).toEqual([[], 1]);
  });

  test('a migration that is cut off at any write is finished at the next launch', () =>
    expectAnyCutToBeFinished(
      withRace(-14, 25, [
        ['cycle', 23, 23.9],
        ['cycle', 24.1, 27],
      ]),
    ));

  test.each([[[null]], [[{ date: TODAY - 3, workouts: 1 }]], [{}]])(
    'days damaged to %j cost no mark and no left-out night, once Health gives them again',
    async (data) => {
      put({ ...version2, [DAYS]: { version: 2, data } });
      health.samples = diary(-24, { [-3]: { run: 40 } });
      await relaunch();
      expect(setAside()).toEqual([DAMAGED_PREFIX + DAYS]);
      expect(marked()).toEqual([['run', at(-3, 12), 'hard']]);
      expect(guidance().past.filter(({ leftOutHrv }) => leftOutHrv)).toMatchObject([
        { date: TODAY - 2 },
      ]);
    },
  );

  test('a damaged page of the log costs only itself', async () => {
    await openOffline({ ...version2, [LOG]: { version: 2, data: [{ date: 'x' }] } });
    expect([setAside(), state().history.size, state().runner.maxHr]).toEqual([
      [DAMAGED_PREFIX + LOG],
      itemsOf(version2, '/days/').length,
      186,
    ]);
  });

  test('an opened export is migrated from its own days', async () => {
    const exported = withRace(-3, 10, [['swim', 9, 11]]);
    const keyOf = (key: string) => key.replace('health', 'export-1781676724000');
    await openOffline({ ...version2, [keyOf(DAYS)]: exported[DAYS], [keyOf(LOG)]: exported[LOG] });
    const { value } = await sourceRecords('export-1781676724000').log.read(1288);
    expect(value).toMatchObject([
      { marks: [{ activity: 'swim', start: at(-3, 9) }], leftOutNight: null },
    ]);
    expect(marked()).toEqual([['run', at(-3, 12), 'hard']]);
  });
});

test('format 3 opens whole, with Health out of reach', async () => {
  await openOffline(version3);
  const { history, log, runner, published, settings, entitlement } = state();
  expect([
    [...history.values()],
    [...log.values()],
    runner,
    published,
    settings,
    entitlement,
  ]).toMatchObject([
    itemsOf(version3, '/days/'),
    itemsOf(version3, '/log/'),
    ...['health/runner', 'health/published', 'settings', 'entitlement'].map(
      (key) => version3[`advisor/${key}`].data,
    ),
  ]);
  expect(runner).toMatchObject({
    plans: { [TODAY + 3]: { kind: 'long', minutes: 90 } },
    races: [{ date: TODAY + 25, distance: 'half' }],
    injuries: [{ from: TODAY - 9, until: TODAY - 7 }],
  });
});
