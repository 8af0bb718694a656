import {
  BackgroundFetchResult,
  BackgroundFetchStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';

import { backgroundRefreshIsOn, refreshInBackground } from '@/services/background';

import { fakeCompanion } from '../support/fake-companion-module';

jest.mock('../../modules/companion', () => jest.requireActual('../support/fake-companion-module'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-fetch', () => ({
  ...jest.requireActual('expo-background-fetch/src/BackgroundFetch.types'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(async () => {}),
}));

const seconds = (count: number) => jest.advanceTimersByTimeAsync(count * 1000);
const fetchInBackground = () =>
  (jest.mocked(defineTask).mock.lastCall![1] as () => Promise<number>)();
const takes = (count: number) =>
  jest.fn(() => new Promise<boolean>((resolve) => setTimeout(resolve, count * 1000, true)));

beforeEach(() => {
  jest.useFakeTimers();
  fakeCompanion.reset();
});

it('registers the task that it defines', async () => {
  await refreshInBackground(takes(1));
  expect(jest.mocked(registerTaskAsync).mock.lastCall![0]).toBe(
    jest.mocked(defineTask).mock.lastCall![0],
  );
});

describe.each([
  ['succeeds', async () => true, BackgroundFetchResult.NewData],
  ['fails', async () => false, BackgroundFetchResult.Failed],
  ['rejects', () => Promise.reject(new Error('No')), BackgroundFetchResult.Failed],
  ['throws', () => JSON.parse('{'), BackgroundFetchResult.Failed],
  ['hangs', () => new Promise<boolean>(() => {}), BackgroundFetchResult.Failed],
])('when the refresh %s', (_, refresh, result) => {
  beforeEach(() => refreshInBackground(refresh));

  it('a fetch is answered within 20 s', async () => {
    const answered = jest.fn();
    void fetchInBackground().then(answered);
    await seconds(20);
    expect(answered).toHaveBeenCalledWith(result);
  });

  it('a wake is answered within 20 s', async () => {
    fakeCompanion.wake();
    await seconds(20);
    expect(fakeCompanion.unfinishedWakes).toEqual([]);
  });
});

it('keeps a wake open until its own refresh has ended', async () => {
  const refresh = takes(4);
  await refreshInBackground(refresh);
  fakeCompanion.wake();
  await seconds(3);
  fakeCompanion.wake();
  expect(fakeCompanion.unfinishedWakes).toHaveLength(2);
  await seconds(2);
  expect(fakeCompanion.unfinishedWakes).toHaveLength(1);
  await seconds(2);
  expect(fakeCompanion.unfinishedWakes).toEqual([]);
  expect(refresh).toHaveBeenCalledTimes(2);
});

it('refreshes once for the wakes that came before it listened', async () => {
  const refresh = takes(1);
  fakeCompanion.unfinishedWakes = [1, 2];
  await refreshInBackground(refresh);
  await seconds(1);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(fakeCompanion.unfinishedWakes).toEqual([]);
});

it('still hears Health when the task cannot be registered', async () => {
  const refresh = takes(1);
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error('Not configured'));
  await expect(refreshInBackground(refresh)).rejects.toThrow();
  fakeCompanion.wake();
  await seconds(1);
  expect(refresh).toHaveBeenCalledTimes(1);
});

it.each([
  ['Available', true],
  ['Denied', false],
  ['Restricted', false],
] as const)('takes the status %s for on: %s', async (status, on) => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundFetchStatus[status]);
  expect(await backgroundRefreshIsOn()).toBe(on);
});
