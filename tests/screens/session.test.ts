/** Bending the session, correcting the app, and keeping the watch in step. */
import {
  background,
  centre,
  entry,
  fakeCompanion,
  health,
  refresh,
  setClock,
  state,
} from '../support/phone';
import {
  doubleTap,
  openApp,
  openAppWith,
  press,
  reopenApp,
  shown,
  textOf,
  wait,
} from '../support/screens';

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { companionModule } from '../../modules/companion';
import { at, diary, measured, slept } from '../support/diary';

const EASY = () => diary(-7, { 0: { hrv: 50 } });
const CAUTIONED = () => diary(-7, { 0: { hrv: 60 }, [-1]: { run: 125 } });
const session = () =>
  `${textOf('session-title')}${shown('session-tags') ? `, ${textOf('session-tags')}` : ''}`;

afterEach(() => jest.restoreAllMocks());

test('a cautioned day leads with the easy run; quality is one tap away, and so is the way back', async () => {
  await openAppWith(CAUTIONED());
  expect([session(), textOf('keep-quality')]).toEqual([
    'Easy run, 30 min',
    expect.stringContaining('Instead of 4 × 3 min intervals'),
  ]);
  await press('keep-quality');
  expect([
    session(),
    shown('caution-hard-yesterday'),
    fakeCompanion.snapshot?.session?.title,
  ]).toEqual(['4 × 3 min intervals, 43 min', true, '4 × 3 min intervals']);
  await press('run-easy');
  expect(session()).toBe('Easy run, 30 min');
});

test.each(['feel-tired', 'feel-unwell', 'feel-injured'])(
  'taking %s back returns to the earlier adjustment',
  async (feeling) => {
    await openAppWith(EASY());
    await press('adjust', 'option-20', 'sheet-done', feeling);
    expect(session()).toBe(feeling === 'feel-tired' ? 'Walk, 20 min' : 'Day off');
    await press(feeling === 'feel-tired' ? feeling : 'feel-better');
    expect([session(), state().runner.illnesses]).toEqual(['Easy run, 20 min', []]);
  },
);

describe.each([60, 250])('a double tap %i ms apart', (gap) => {
  test('on Tired, or on a session, is one tap', async () => {
    await openAppWith(CAUTIONED());
    await doubleTap('keep-quality', gap, 'run-easy');
    expect(textOf('session-title')).toBe('4 × 3 min intervals');
    await doubleTap('run-easy', gap, 'keep-quality');
    await doubleTap('feel-tired', gap);
    expect(session()).toBe('Walk, 30 min');
  });

  test('does not skip the not-medical-advice card', async () => {
    await openApp();
    await doubleTap('onboarding-next', gap);
    expect(textOf('onboarding')).toContain('not medical advice');
  });
});

describe('the watch', () => {
  test('a resend that times out leaves the card knowing what is there, and a late answer counts', async () => {
    await openAppWith(EASY());
    await press('send-to-watch', 'adjust', 'option-walk', 'sheet-done');
    let allow = () => {};
    fakeCompanion.permissionSheet = new Promise((resolve) => (allow = resolve));
    await press('send-to-watch');
    await wait(57_000);
    expect([textOf('toast'), shown('stale-on-watch'), shown('take-off-watch')]).toEqual([
      expect.stringContaining('has not answered'),
      true,
      true,
    ]);
    allow();
    await wait();
    expect([textOf('send-to-watch'), fakeCompanion.workout?.activity]).toEqual([
      expect.stringContaining('Sent'),
      'walk',
    ]);
  });

  test('a Remove that hangs shows that it is busy, then says so and can be tried again', async () => {
    await openAppWith(EASY());
    await press('send-to-watch', 'feel-unwell');
    let answer = () => {};
    jest
      .spyOn(companionModule, 'clearWorkouts')
      .mockImplementationOnce(() => new Promise((_, fail) => (answer = fail)));
    await press('take-off-watch');
    expect(screen.getByTestId('take-off-watch')).toBeBusy();
    await wait(12_000);
    expect(textOf('toast')).toContain('Not removed');
    answer();
    await press('take-off-watch');
    expect([fakeCompanion.workout, shown('stale-on-watch')]).toEqual([null, false]);
  });

  test('yesterday’s workout is cleared', async () => {
    await openAppWith(EASY());
    await press('send-to-watch');
    setClock(1, 7);
    await reopenApp();
    expect([fakeCompanion.workout, state().published.watchUsedOn]).toEqual([null, null]);
  });

  test('a morning without a verdict has a session to adjust and send', async () => {
    await openAppWith(diary(-20, { 0: { hrv: null } }));
    await press('adjust', 'option-20', 'sheet-done', 'send-to-watch');
    expect([textOf('verdict-ring'), fakeCompanion.workout?.zoneMin]).toEqual(['–\nRecovery', 5]);
  });
});

describe('correcting the app', () => {
  test('a workout is marked from the caution that cites it, and unmarked from the load detail', async () => {
    await openAppWith(CAUTIONED());
    await press('correct-effort', 'mark-easy');
    await reopenApp();
    expect(textOf('session-title')).toBe('4 × 3 min intervals');
    await press('factor-load', 'effort', 'mark-race', 'back');
    expect(textOf('caution-after-race')).toContain('You raced yesterday');
    await press('factor-load', 'effort', 'unmark', 'back');
    expect(textOf('caution-hard-yesterday')).toContain('You ran 2 h 05 yesterday');
  });

  test('a maximum heart rate is checked, saved and taken back', async () => {
    await openAppWith(diary(-30, { [-1]: { run: 50, reserve: 0.8 }, 0: { hrv: 60 } }));
    expect(shown('caution-hard-yesterday')).toBe(true);
    const type = async (text: string) => {
      fireEvent.changeText(screen.getByTestId('max-hr'), text);
      await press('save-max-hr');
    };
    await press('tab-settings');
    for (const text of ['99', '231', '18x', '1e2']) {
      await type(text);
      expect([textOf('max-hr-error'), state().runner.maxHr]).toEqual([
        'Enter a whole number from 100 to 230, or leave it empty.',
        null,
      ]);
    }
    await type(' 215 ');
    await press('tab-today');
    expect([state().runner.maxHr, shown('caution-hard-yesterday')]).toEqual([215, false]);
    await press('tab-settings');
    await type('');
    expect(state().runner.maxHr).toBeNull();
  });

  test('the HRV detail shows a wild sample, and last night can be left out and put back', async () => {
    const samples = diary(-10);
    samples.hrv.push(measured(at(0, 3), 255));
    await openAppWith(samples);
    await press('factor-hrv');
    expect(textOf('factor-detail')).toMatch(/03:00\n255 ms\nLeft out/);
    await press('leave-out-night');
    await reopenApp();
    expect([textOf('verdict-reason'), fakeCompanion.snapshot?.score]).toEqual([
      'Last night’s reading is left out',
      null,
    ]);
    await press('factor-hrv', 'put-back-night', 'back');
    expect([textOf('verdict-label'), entry().leftOutNight]).toEqual(['Ready to train', null]);
  });
});

test('the sleep card accounts for unstaged time', async () => {
  const samples = diary(-10, { 0: { sleep: null } });
  samples.sleep.push(
    slept(at(0, -0.5), at(0, 7), { stage: 'asleep' }),
    slept(at(0, 1), at(0, 3.5)),
  );
  await openAppWith(samples);
  expect(textOf('sleep-stages')).toMatch(/Core 2 h 30.*Unstaged 5 h$/s);
});

test('workouts switched off in Health are said to be, and not shown as a break', async () => {
  await openAppWith(diary(-60, () => ({ run: 30 })));
  Object.assign(health, { samples: diary(-60, () => ({ run: 30 }), 16), denied: ['getSamples'] });
  setClock(16, 8);
  await reopenApp();
  expect(textOf('load-card')).toContain('Health stopped sharing workouts');
  expect([textOf('factor-load'), textOf('session-card')]).toEqual([
    expect.stringContaining('No data'),
    expect.not.stringContaining('last run'),
  ]);
});

test('HRV refused alone names the permission, and keeps the session', async () => {
  health.denied = ['getHeartRateVariabilitySamples'];
  await openAppWith(diary(-20));
  expect([textOf('no-verdict'), shown('send-to-watch')]).toEqual([
    expect.stringContaining('Heart Rate Variability'),
    true,
  ]);
});

describe('the morning notification', () => {
  test.each([
    ['accept-notify', 1],
    ['decline-notify', 0],
  ])('is offered once, under a first verdict: %s', async (answer, delivered) => {
    await openAppWith(diary(-6));
    expect(shown('notify-offer')).toBe(false);
    health.samples = diary(-6, {}, 1);
    setClock(1, 8);
    await act(refresh);
    await press(answer);
    await reopenApp();
    expect([shown('notify-offer'), centre.delivered.length]).toEqual([false, delivered]);
  });

  test('Settings says when a switch has no effect yet, and when Background App Refresh is off', async () => {
    background.allowed = false;
    await openAppWith(diary(-3));
    await press('tab-settings', 'morning-notify', 'reports');
    expect(
      ['notifications-later', 'background-off', 'privacy-policy', 'terms'].filter(shown),
    ).toHaveLength(4);
    expect(textOf('reports')).toContain('none are sent');
  });
});
