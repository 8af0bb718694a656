/** The release iOS bundle, over fake native modules. */
import { at, diary } from '../support/diary';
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

async function onboard() {
  phone = launch({
    now: at(0, 8),
    appState: 'active',
    samples: samplesUpTo(0),
    stored: [],
    notificationPermission: 'undetermined',
  });
  phone.connectScene();
  await phone.wait(5);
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

  it('a scene that connects afterwards shows that verdict', async () => {
    phone = launch(nextMorning, (device) => device.fakeCompanion.wake());
    await phone.wait(5);
    phone.connectScene();
    await phone.wait(5);
    expect(phone.textOf('verdict-reason')).toContain(phone.fakeCompanion.snapshot!.reason);
    expectMorningDelivered();
  });
});
