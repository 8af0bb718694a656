/** Correcting what was read: a night's HRV and the maximum heart rate. */
import { advisor, health, setClock, state, today } from '../support/phone';
import { openAppWith, press, reopenApp, shown, textOf, wait } from '../support/screens';

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { always, until, wearing } from '../support/devices';
import { diary } from '../support/diary';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

describe('a baseline night', () => {
  const skewed = () => diary(-20, { [-3]: { hrv: 177.5 }, 0: { hrv: 39 } });

  test('that skews the average is pointed out on Today, and left out from there', async () => {
    await openAppWith(skewed());
    expect([textOf('verdict-label'), textOf('verdict-outlier')]).toEqual([
      'Easy run',
      expect.stringContaining('178 ms on 14 Jun'),
    ]);
    await press('verdict-outlier');
    expect(textOf('night-3')).toContain('Unusually high\n177.5 ms');
    await press('leave-out-night-3');
    await reopenApp();
    expect([textOf('verdict-label'), shown('verdict-outlier')]).toEqual(['Rest day', false]);
  });

  test('can be left out and put back again and again, also once the baseline has moved on', async () => {
    await openAppWith(skewed());
    const before = today();
    await press('factor-hrv');
    expect(shown('night-8')).toBe(false);
    await press('leave-out-night-3', 'leave-out-night-8', 'put-back-night-3', 'put-back-night-8');
    expect([today(), textOf('night-8')]).toEqual([before, expect.stringContaining('Older than')]);
    await press('leave-out-night-3');
    expect(today().baseline.hrvMean).toBeCloseTo(49.29);
    expect(announce).toHaveBeenLastCalledWith('Sun 14 Jun is left out.');
  });

  test('that is left out changes no verdict that was told', async () => {
    await openAppWith(skewed());
    const told = textOf('verdict-label');
    setClock(1, 7.2);
    await reopenApp();
    await press('factor-hrv', 'leave-out-night-4', 'back', 'tab-trends');
    expect(state().history.get(state().today - 1)?.verdict.tier).toBe('rest');
    expect([told, screen.getAllByTestId('strip-day')[5].props.accessibilityLabel]).toEqual([
      'Easy run',
      expect.stringContaining('Wednesday: Easy run'),
    ]);
  });

  test('from before its device took over can be left out too', async () => {
    await openAppWith(wearing(-20, { Ring: always, Watch: until(-3) }));
    await press('factor-hrv', 'leave-out-night-5');
    expect([textOf('night-5'), shown('night-8')]).toEqual([
      expect.stringContaining('Left out\n95 ms'),
      true,
    ]);
  });
});

test('a maximum heart rate that a run contradicts is asked about, aloud too', async () => {
  await openAppWith(
    diary(-10, { [-5]: { run: 30, reserve: 0.6 }, [-3]: { run: 45, reserve: 0.7 } }),
  );
  const enter = (text: string) => {
    fireEvent.changeText(screen.getByTestId('max-hr'), text);
    return press('save-max-hr');
  };
  await press('tab-settings');
  await enter('12');
  expect(announce).toHaveBeenLastCalledWith(textOf('max-hr-error'));

  const question = 'Your 45 min run on Sun 14 Jun averaged 148 bpm. Is your maximum really 120?';
  await enter('120');
  expect([textOf('max-hr-question'), state().runner.maxHr]).toEqual([question, null]);
  expect(announce).toHaveBeenLastCalledWith(question);
  await press('cancel-max-hr');
  expect([screen.getByTestId('max-hr').props.value, state().runner.maxHr]).toEqual(['', null]);

  await enter('120');
  await press('confirm-max-hr');
  expect([shown('max-hr-question'), state().runner.maxHr]).toEqual([false, 120]);
  await enter('148');
  expect(announce).toHaveBeenLastCalledWith('Maximum heart rate is now 148 beats a minute.');
});

describe('open at midnight', () => {
  beforeEach(async () => {
    setClock(0, 23.9);
    await openAppWith(diary(-20, () => ({ run: 40 })));
  });

  test('Why this score closes', async () => {
    await press('why-score');
    expect(shown('score-sheet')).toBe(true);
    await wait(7 * 60_000);
    expect(shown('score-sheet')).toBe(false);
  });

  test('the load detail shows no figure until the new day is read', async () => {
    await press('factor-load');
    health.failure = 'locked';
    await wait(7 * 60_000);
    expect([textOf('factor-detail'), shown('load-workouts')]).toEqual([
      expect.stringMatching(/locked/i),
      false,
    ]);
    health.failure = null;
    act(() => void advisor.refresh());
    await wait();
    expect(textOf('load-workouts')).toContain('11 Jun – 17 Jun\nTotal 420');
  });
});
