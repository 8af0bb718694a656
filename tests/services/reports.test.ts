import { inspect } from 'node:util';

import type { ReportCode, Reports } from '@/services/reports/codes';

import { fakeFirebase } from '../support/fake-crashlytics';

const READING = 'HRV 45.7 ms';
const globals = global as any;
const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);

/** Starts a release build with the real Firebase JavaScript over a fake native side. */
function launch({ linked = true, collecting = false } = {}) {
  jest.resetModules();
  const { state, modules } = fakeFirebase({ collecting });
  const { TurboModuleRegistry } = jest.requireActual('react-native');
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name: any) => (linked && modules[name]) || get(name));

  // React Native's own handler, whose argument ends up in the native crash report.
  const crash = jest.fn();
  ErrorUtils.setGlobalHandler(crash);
  const hermes = { enablePromiseRejectionTracker: jest.fn() };
  Object.assign(globals, { __DEV__: false, HermesInternal: hermes });

  const reports: Reports = jest.requireActual('@/services/reports').reports;
  const sent = async () => {
    await settle();
    return state.calls.filter(([name]) => name.startsWith('record')).map(([, e]) => e.message);
  };
  return { reports, native: state, crash, hermes, sent };
}

const throwUncaught = (thrown: unknown) => ErrorUtils.getGlobalHandler()(thrown, true);

afterEach(() => {
  jest.useRealTimers();
  Object.assign(globals, { __DEV__: true, HermesInternal: undefined });
});

describe('opting in', () => {
  it('runs no Firebase JavaScript until then, and deletes what an earlier launch left unsent', async () => {
    const { reports, native, sent } = launch();
    reports.send('app-opened');
    await reports.setEnabled(false);
    reports.send('send-failed');

    expect(await sent()).toEqual([]);
    expect(native).toMatchObject({ loaded: false, calls: [['deleteUnsentReports']] });
  });

  it('drops what was kept from before, then sends fixed codes', async () => {
    const { reports, native, sent } = launch();
    reports.send('purchase-made');
    void reports.setEnabled(true);
    reports.send('app-opened');
    reports.send('send-failed');

    expect(await sent()).toEqual(['usage: app-opened', 'fault: send-failed']);
    expect(native.loaded).toBe(true);
    expect(native.calls.slice(0, 2)).toEqual([
      ['deleteUnsentReports'],
      ['setCrashlyticsCollectionEnabled', true],
    ]);
  });

  it("keeps the last run's crash at a later launch", async () => {
    const { reports, native } = launch({ collecting: true });
    await reports.setEnabled(true);
    expect(native.calls).toEqual([]);
  });

  it('stops at once on opting out, even for a report on its way', async () => {
    const { reports, native, sent } = launch();
    await reports.setEnabled(true);
    reports.send('workout-sent');
    await reports.setEnabled(false);
    reports.send('workout-sent');

    expect(await sent()).toEqual([]);
    expect(native.collecting).toBe(false);
  });

  it('switches the native side off when the stored setting is off', async () => {
    const { reports, native } = launch({ collecting: true });
    await reports.setEnabled(false);
    expect(native.collecting).toBe(false);
  });
});

describe('health values', () => {
  const named = Object.assign(new Error('failed'), { name: READING });
  const posingAsFrame = new Error(`failed\n    at ${READING} (night:1:1)`);
  const leaks: [string, unknown][] = [
    ['a message', new TypeError(`Cannot score ${READING}`)],
    ['a name', named],
    ['a cause', new Error('failed', { cause: READING })],
    ['a property', Object.assign(new Error('failed'), { componentStack: READING })],
    ['a line that looks like a frame', posingAsFrame],
    ['a string', READING],
    ['an object', { message: READING, stack: READING }],
  ];

  it.each(leaks)('are dropped from an uncaught error: %s', async (_, thrown) => {
    const { reports, native, crash } = launch({ collecting: true });
    throwUncaught(thrown);
    await reports.setEnabled(true);
    throwUncaught(thrown);
    await settle();

    const fatal = [expect.any(Error), true];
    expect(crash.mock.calls).toEqual([fatal, fatal]);
    expect(inspect([crash.mock.calls, native.calls], { depth: null })).not.toContain('45.7');
  });

  it.each(leaks)('are dropped from an unhandled rejection: %s', async (_, reason) => {
    const { reports, native, hermes, sent } = launch();
    await reports.setEnabled(true);

    hermes.enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, reason);
    jest.useFakeTimers();
    jest.requireActual('promise/setimmediate').reject(reason);
    jest.runAllTimers();

    const scrubbed = expect.stringMatching(/^unhandled-rejection: \w*Error$/);
    expect(await sent()).toEqual([scrubbed, scrubbed]);
    expect(JSON.stringify(native.calls)).not.toContain('45.7');
  });

  it('leave the kind of error and its place behind', () => {
    const { crash } = launch();
    const scoreNight = () => new RangeError(READING);
    throwUncaught(scoreNight());

    expect(crash.mock.calls[0][0].stack).toMatch(/^Error: uncaught: RangeError\n\s+at scoreNight /);
  });

  it('cannot be passed off as a code', async () => {
    const { reports, sent } = launch();
    await reports.setEnabled(true);
    reports.send(READING as ReportCode);
    expect(await sent()).toEqual([]);
  });
});

describe('without a working Crashlytics', () => {
  it('does nothing in a build that has no Firebase file', async () => {
    const { reports, crash } = launch({ linked: false });
    await expect(reports.setEnabled(true)).resolves.toBeUndefined();
    expect(() => reports.send('app-opened')).not.toThrow();
    expect(ErrorUtils.getGlobalHandler()).toBe(crash);
  });

  it('swallows native failures and recovers', async () => {
    const { reports, native, sent } = launch();
    native.broken = true;
    await expect(reports.setEnabled(true)).resolves.toBeUndefined();
    reports.send('app-opened');
    expect(await sent()).toEqual([]);

    native.broken = false;
    await reports.setEnabled(true);
    reports.send('workout-sent');
    expect(await sent()).toEqual(['usage: workout-sent']);
    expect(native.collecting).toBe(true);
  });
});
