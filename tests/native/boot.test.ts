/** The release iOS bundle, over fake native modules. */
import { SEND_FAILURE } from '@/wording/status-text';
import { at, diary, measured, slept } from '../support/diary';
import { buildReleaseApp } from './release-app';

const NEW_DATA = 2;
const FAILED = 3;
const BUILD_LIMIT_MS = 600_000;

/** An easy day, whose session can be sent to the watch, and then a ready one. */
const samplesUpTo = (day: number) =>
  diary(
    -30,
    (offset) => ({
      ...(offset % 2 !== 0 && offset < 0 && { run: 40, reserve: 0.6 }),
      ...(offset === 0 && { hrv: 50 }),
      ...(offset === 1 && { hrv: 60 }),
    }),
    day,
  );

let launch: ReturnType<typeof buildReleaseApp>;
let phone: ReturnType<typeof launch>;

beforeAll(() => {
  launch = buildReleaseApp();
}, BUILD_LIMIT_MS);

afterEach(() => expect(phone.errors).toEqual([]));

async function openFreshInstall(userDefaults = {}) {
  phone = launch({
    now: at(0, 8),
    appState: 'active',
    samples: samplesUpTo(0),
    stored: [],
    userDefaults,
    notificationPermission: 'undetermined',
  });
  phone.connectScene();
  await phone.wait(5);
}

async function onboard() {
  await openFreshInstall();
  await phone.press('onboarding-next', 'onboarding-next', 'onboarding-finish');
}

describe('with screens', () => {
  it('goes from onboarding to a verdict, and sends its session to the watch', async () => {
    await onboard();
    const { snapshot, observerStarts } = phone.fakeCompanion;
    expect(observerStarts).toBe(1);
    expect(snapshot).toMatchObject({ date: '2026-06-17', tier: 'easy' });
    expect(phone.textOf('verdict-reason')).toContain(snapshot!.reason);
    expect(phone.health.rows.readHeartRate).toBeGreaterThan(0);

    await phone.press('send-to-watch');
    expect(phone.fakeCompanion.workout).toMatchObject({ activity: 'run', hrZone: 2 });
    expect(phone.fakeCompanion.snapshot!.sentWorkout).toEqual(phone.fakeCompanion.workout);
    expect(phone.textOf('send-to-watch')).toContain('Sent');
  });

  it('says that a send was refused or has timed out, and takes an answer that comes late', async () => {
    await onboard();
    const shown = () => [phone.textOf('toast'), phone.textOf('send-to-watch')];
    const notSent = (why: string) => [why, 'Send to watch'].map(expect.stringContaining);
    phone.fakeCompanion.sendFailure = 'refused';
    await phone.press('send-to-watch');
    expect(shown()).toEqual(notSent(SEND_FAILURE.refused));

    let allow = () => {};
    phone.fakeCompanion.sendFailure = null;
    phone.fakeCompanion.permissionSheet = new Promise((resolve) => (allow = resolve));
    phone.tap('send-to-watch');
    await phone.wait(62);
    expect([shown(), phone.fakeCompanion.workout]).toEqual([notSent(SEND_FAILURE.timeout), null]);

    allow();
    await phone.wait(1);
    expect(phone.textOf('send-to-watch')).toContain('Sent');
  });

  it.each([
    ['granted', 1, false],
    ['denied', 0, true],
  ])('with the notification permission %s, sends %i', async (answer, sent, warned) => {
    await onboard();
    phone.notifications.answer = answer;
    await phone.press('tab-settings', 'morning-notify');
    expect(phone.notifications.sent).toHaveLength(sent);
    expect(phone.testIds().includes('notifications-refused')).toBe(warned);
  });

  it('finds its settings on a phone that was restored from a backup', async () => {
    await onboard();
    await phone.press('tab-settings', 'morning-notify');
    await openFreshInstall(phone.userDefaults);
    expect(phone.textOf('onboarding')).toContain('Welcome back');
    await phone.press('onboarding-next', 'onboarding-next', 'onboarding-finish');
    expect(phone.notifications.sent).toHaveLength(1);
  });
});

describe('with no screen, the morning after iOS closed the app', () => {
  let nextMorning: Parameters<typeof launch>[0];
  let task: string;

  beforeAll(async () => {
    await onboard();
    await phone.press('tab-settings', 'morning-notify');
    [task] = phone.tasks.registered;
    nextMorning = {
      now: at(1, 8),
      appState: 'background',
      samples: samplesUpTo(1),
      stored: [...phone.storage],
      notificationPermission: phone.notifications.permission,
    };
  });

  function expectMorningDelivered() {
    const { snapshot } = phone.fakeCompanion;
    expect(snapshot).toMatchObject({ date: '2026-06-18', tier: 'ready' });
    expect(phone.notifications.sent.map(({ content }) => content.title)).toEqual([
      expect.stringContaining(`${snapshot!.score}`),
    ]);
  }

  it('a wake that came before JavaScript publishes the snapshot and sends the notification', async () => {
    phone = launch(nextMorning, (device) => device.fakeCompanion.wake());
    await phone.wait(5);
    expectMorningDelivered();
    expect(phone.fakeCompanion.unfinishedWakes).toEqual([]);
    expect(phone.testIds()).toEqual([]);
  });

  it('a background fetch does the same, and a later wake sends no second one', async () => {
    phone = launch(nextMorning);
    phone.fetchInBackground(task);
    await phone.wait(5);
    expect(phone.tasks.results).toEqual([NEW_DATA]);
    expectMorningDelivered();

    phone.fakeCompanion.wake();
    await phone.wait(5);
    expectMorningDelivered();
  });

  it.each(['locked', 'hanging'] as const)(
    'both are answered when Health is %s',
    async (failure) => {
      phone = launch(nextMorning, (device) => (device.health.failure = failure));
      phone.fakeCompanion.wake();
      phone.fetchInBackground(task);
      await phone.wait(20);
      expect(phone.fakeCompanion.unfinishedWakes).toEqual([]);
      expect(phone.tasks.results).toEqual([FAILED]);
      expect(phone.notifications.sent).toEqual([]);
    },
  );

  it('half a night is held, withdrawn by a locked wake, and let out by opening the app', async () => {
    const samples = samplesUpTo(0);
    samples.sleep.push(slept(at(1, -1), at(1, 3)));
    samples.hrv.push(measured(at(1, 1), 35));
    phone = launch({ ...nextMorning, samples }, (device) => device.fakeCompanion.wake());
    await phone.wait(5);
    expect(phone.notifications.held).toEqual({ 'morning-verdict': at(1, 8 + 20 / 60) });

    phone.health.failure = 'locked';
    phone.fakeCompanion.wake();
    await phone.wait(5);
    expect(phone.notifications.held).toEqual({});

    // iOS also connects a scene in the background, where nobody sees it.
    phone.health.failure = null;
    phone.connectScene();
    await phone.wait(5);
    expect(phone.fakeCompanion.snapshot).toBeNull();
    phone.setAppState('active');
    await phone.wait(5);
    expect(phone.fakeCompanion.snapshot).toMatchObject({ date: '2026-06-18', tier: 'rest' });
    expect(phone.notifications.sent).toEqual([]);
  });

  it('a scene that connects afterwards shows that verdict', async () => {
    phone = launch(nextMorning, (device) => device.fakeCompanion.wake());
    await phone.wait(5);
    phone.connectScene();
    await phone.wait(5);
    expect(phone.textOf('verdict-reason')).toContain(phone.fakeCompanion.snapshot!.reason);
    expectMorningDelivered();
  });
});
