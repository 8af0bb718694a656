/** Each released format opens whole. */
import {
  advisor,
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

import { FORMAT_VERSION } from '@/storage/records';
import version1 from '../fixtures/stored-v1.json';
import version2 from '../fixtures/stored-v2.json';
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
  await relaunch();
}

beforeEach(() => {
  setClock(0, 8);
  centre.status = 'granted';
});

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
    for (const { day, cautions, revised, choice, ...readings } of days) {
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
    expect([...disk.items.values()].map((text) => JSON.parse(text).version)).toEqual(
      Array(disk.items.size).fill(FORMAT_VERSION),
    );
  });

  test('a migration that is cut off at any write is finished at the next launch', async () => {
    const records = edited(
      (day) => [TODAY - 20, TODAY - 5].includes(day.day) && (day.choice.feeling = 'unwell'),
    );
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

test('format 2 opens whole, with Health out of reach', async () => {
  await openOffline(version2);
  await advisor.loadYear();
  const { history, log, runner, published, sync, settings, entitlement, repaired } = state();
  expect([[...history.values()], [...log.values()]]).toEqual([
    itemsOf(version2, '/days/'),
    itemsOf(version2, '/log/'),
  ]);
  expect([repaired, runner, published, sync, settings, entitlement]).toEqual([
    false,
    ...['health/runner', 'health/published', 'health/sync', 'settings', 'entitlement'].map(
      (key) => version2[`advisor/${key}`].data,
    ),
  ]);
  expect(runner).toMatchObject({ maxHr: 186, illnesses: [{ from: TODAY - 6, until: TODAY - 4 }] });
});
