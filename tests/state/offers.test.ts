/** Which of a day's offers the log keeps, and when. */
import {
  advisor,
  entry,
  guidance,
  health,
  install,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
  wakeAt,
} from '../support/phone';

import * as engine from '@/engine/guidance';
import { EMPTY_RECORDS, sourceRecords } from '@/storage/source-records';
import { at, diary, TODAY, weekFrom, type Entry } from '../support/diary';

/** Tuesday's intervals give way to a poor night. Wednesday is today, and every day from it is Ready. */
const samples = (today: Entry = {}, last = 0) =>
  diary(
    -40,
    (offset) => {
      if (offset < 0) return { run: 60, reserve: 0.62, ...(offset === -1 && { hrv: 44 }) };
      return offset === 0 ? { hrv: 60, ...today } : { hrv: 65 };
    },
    last,
  );

const INTERVALS = { run: 50, reserve: 0.72 };

const session = () => guidance().recommendation.session.outline.kind;
const logged = (offset = 0) => guidance().log.get(TODAY + offset)?.offered?.session.kind;

async function open(offset: number, hour: number, today?: Entry) {
  health.samples = samples(today, offset);
  setClock(offset, hour);
  await relaunch();
}

async function feelTired() {
  await advisor.checkIn('tired');
  await settle();
}

async function notifyEachMorning() {
  await advisor.changeSettings({ morningNotify: true });
  await settle();
}

beforeEach(async () => {
  const week = weekFrom('easy-60 quality-50 easy-60 easy-60 easy-60 easy-60 off');
  await sourceRecords('health').runner.write({ ...EMPTY_RECORDS.runner, week });
  setClock(-1, 7.2);
  await install({ ...samples({}, -1), workouts: samples({}, -2).workouts });
});

afterEach(() => jest.restoreAllMocks());

describe('a moved session', () => {
  test('still waits after a wake that nobody saw', async () => {
    await wakeAt(7.2, samples());
    expect(session()).toBe('quality');
    await open(1, 7.2);
    expect([logged(), session()]).toEqual([undefined, 'quality']);
  });

  test('is used up once Today has led with it', async () => {
    await open(0, 7.2);
    await open(1, 7.2);
    expect([logged(), session()]).toEqual(['quality', 'easy']);
  });

  test('is used up by a notification that led with it', async () => {
    await notifyEachMorning();
    await wakeAt(7.2, samples());
    await open(1, 7.2);
    expect([logged(), session()]).toEqual(['quality', 'easy']);
  });

  test('comes back if the runner was too tired for it', async () => {
    await open(0, 7.2);
    await feelTired();
    await open(1, 7.2);
    expect([logged(), session()]).toEqual(['easy', 'quality']);
  });

  test.each([
    ['after', INTERVALS],
    ['before', {}],
  ])('that was run does not come back when Tired is tapped %s the run syncs', async (_, synced) => {
    await open(0, 7.2);
    await open(0, 13, synced);
    await feelTired();
    await open(0, 14, INTERVALS);
    expect(entry().offered?.session.kind).toBe('quality');
    await open(2, 7.2, INTERVALS);
    expect([logged(), session()]).toEqual(['quality', 'easy']);
  });
});

test('a held notification counts as seen if it arrived, and not if it was withdrawn', async () => {
  await notifyEachMorning();
  const shortNights = samples({}, 1);
  for (const offset of [0, 1]) shortNights.sleep.at(offset - 2)!.end = at(offset, 5.2);
  await wakeAt(7.6, shortNights);
  await wakeAt(24 + 7.6);
  health.failure = 'locked';
  await wakeAt(24 + 7.7);
  await wakeAt(48);
  expect([logged(0), logged(1)]).toEqual(['quality', undefined]);
});

test('an offer that is first seen after a workout is fixed at once', async () => {
  await open(0, 13, INTERVALS);
  await feelTired();
  expect(entry().offered?.session.kind).toBe('quality');
});

test('today’s offer is no input until midnight, and the first guidance after it has it', async () => {
  await open(0, 7.2);
  expect(logged()).toBeUndefined();
  setClock(1, 0);
  advisor.tick();
  expect([guidance().day.date, logged()]).toEqual([TODAY + 1, 'quality']);
});

test('a check-in and a workout each work the guidance out once', async () => {
  await open(0, 7.2);
  const workedOut = jest.spyOn(engine, 'guidanceFor');
  const stop = advisor.store.subscribe(guidance);
  await feelTired();
  expect(workedOut).toHaveBeenCalledTimes(1);
  health.samples = samples(INTERVALS);
  setClock(0, 13);
  await refresh();
  stop();
  expect([workedOut.mock.calls.length, logged()]).toEqual([2, 'easy']);
});

test('a new day works it out once before Health is read, and once after', async () => {
  await open(0, 7.2);
  const workedOut = jest.spyOn(engine, 'guidanceFor');
  const stop = advisor.store.subscribe(guidance);
  health.samples = samples({}, 1);
  setClock(1, 7.2);
  await refresh();
  stop();
  expect(workedOut).toHaveBeenCalledTimes(2);
});

test('an offer from months ago joins what the runner said that day', async () => {
  await open(0, 7.2);
  await feelTired();
  await open(200, 7.2);
  await relaunch();
  await advisor.loadYear();
  expect(state().log.get(TODAY)).toMatchObject({
    feeling: 'tired',
    offered: { session: { kind: 'easy' } },
  });
});
