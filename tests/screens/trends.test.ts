/** Trends with thin or broken history. Today is Wednesday 17 June, and the closed week 8–14 June. */
import { advisor, health, setClock } from '../support/phone';
import { openAppWith, press, reopenApp, shown, textOf, wait } from '../support/screens';

import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { at, diary, measured, TODAY } from '../support/diary';

async function openTrends(samples: object) {
  await openAppWith(samples);
  await act(() => advisor.purchase('monthly'));
  await press('tab-trends');
}

const touchAt = (locationX: number) => ({ nativeEvent: { locationX } });

/** Straight to the handler, as a responder has no press for the library to imitate. */
const touch = (testId: string, handler: string, x: number) =>
  act(
    () =>
      void screen
        .getAllByTestId(testId, { includeHiddenElements: true })[0]
        .props[handler](touchAt(x)),
  );

/** Gives what VoiceOver says afterwards. */
function swipe(name: RegExp, actionName: 'increment' | 'decrement', times = 1) {
  const chart = screen.getByRole('adjustable', { name });
  for (let done = 0; done < times; done++)
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
  return chart.props['aria-valuetext'];
}

test('18 nights in all are not compared with three weeks before', async () => {
  await openTrends(diary(-17));
  expect(textOf('week-summary')).toContain('Recovery averaged 50.');
  expect(textOf('trends')).not.toContain('weeks before');
});

test('a new runner is told that there is not enough history yet', async () => {
  await openTrends(diary(-3, { [-1]: { run: 30 } }));
  expect(textOf('week-summary')).toContain('Not enough nights yet');
  expect(textOf('sleep-owed-week')).toContain('No usual night yet');
  expect(textOf('load-trend')).toContain('No usual week yet');
});

test('first verdicts after the closed week are not called too few nights', async () => {
  await openTrends(diary(-8));
  expect(textOf('day-reason')).toContain('Ready to train');
  expect(textOf('week-summary')).toContain(
    'No verdicts in that week\nThis week’s verdicts are summed up on Sunday evening.',
  );
});

test('one night in a week is that night, and two are an average', async () => {
  const unworn = { hrv: null, sleep: null };
  await openTrends(diary(-60, (offset) => offset >= -8 && offset < 0 && unworn));
  await press('period-year');
  expect(textOf('hrv-year')).toContain('55 ms\nNight to 17 June 2026');
  expect(textOf('week-breakdown')).toContain('HRV, night to Mon 8 Jun\n45 ms');
  expect(textOf('week-breakdown')).toContain('Sleep, night to Mon 8 Jun\n8 h');
  expect(textOf('week-summary')).toContain('Your one verdict scored 25');
  expect(textOf('trends')).not.toMatch(/average/i);

  swipe(/^HRV · year/, 'decrement', 2);
  expect(textOf('hrv-year')).toContain('50 ms\nAverage, week of 1 June 2026');
});

test('VoiceOver steps through a chart, over its gaps and no further than its ends', async () => {
  await openTrends(diary(-30, { [-13]: { hrv: 40 }, [-1]: { hrv: null, sleep: 420 } }));
  const name = /^HRV · 14 nights/;
  expect(swipe(name, 'decrement')).toBe('Night to Tue 16 Jun: no reading');
  expect(swipe(name, 'decrement', 14)).toBe('Night to Thu 4 Jun: 40 ms, below the band');
  expect(swipe(name, 'increment')).toBe('Night to Fri 5 Jun: 55 ms, inside the band');
  expect(screen.getByRole('img', { name: 'Tuesday: 60' })).toBeTruthy();
});

test('no workouts in the last 15 of 200 days is a line at 0 under the band', async () => {
  await openTrends(diary(-199, (offset) => offset <= -15 && { run: 40 }));
  expect(textOf('load-trend')).toContain('Training load · week\n0\n7 days to Tue 16 Jun');
  expect(screen.getByLabelText(/^Training load · week: from 0 to 0, latest 0\. Each/)).toBeTruthy();
});

test('no sleep for 8 nights says so', async () => {
  await openTrends(diary(-60, (offset) => offset > -8 && { sleep: null }));
  expect(textOf('sleep-owed-week')).toContain('No sleep recorded in these 7 nights');
});

test('no watch for 10 days says so of the closed week', async () => {
  await openTrends(diary(-60, {}, -10));
  expect(textOf('week-summary')).toContain('No verdicts in that week');
  expect(textOf('day-reason')).toContain('Health has no overnight HRV for this night.');
});

test('days that a locked Health has left unread show the problem that Today shows', async () => {
  setClock(-4, 7.2);
  await openTrends(diary(-60, {}, -4));
  setClock(-1, 7.2);
  health.samples = diary(-60, {}, -1);
  health.failure = 'locked';
  await reopenApp();
  expect(textOf('health-problem')).toContain('Health is locked');
  await press('tab-trends');
  expect(textOf('trends-problem')).toContain('Health is locked');
  expect(textOf('day-reason')).toContain('Tuesday 16 June\nHealth is locked');
  expect(textOf('week-summary')).toContain('1 day is not read yet.');
  expect(textOf('trends')).not.toMatch(/no overnight HRV|had no verdict|No runs/);
});

test('a night that the runner left out is not blamed on Health', async () => {
  await openTrends(diary(-30));
  await act(() => advisor.leaveOutNight(TODAY, true));
  await wait();
  expect(textOf('day-reason')).toContain('You left this night’s HRV out.');
});

test('a hard week without a Ready verdict shows what was advised beside what was run', async () => {
  const runs: Record<number, object> = {
    [-8]: { run: 45, reserve: 0.82 },
    [-7]: { run: 30, reserve: 0.5 },
    [-6]: { run: 50, reserve: 0.78 },
    [-3]: { run: 95, reserve: 0.88 },
  };
  await openTrends(diary(-60, (offset) => ({ hrv: 50, ...runs[offset] })));
  expect(textOf('week-summary')).toContain(
    'Days advised by your verdicts\n0\nHard\n7\nEasy\n0\nRest\nYou ran hard on 3 days and easy on 1 day.',
  );
});

test('a headline says what and when it is, and the breakdown names its dates', async () => {
  await openTrends({ ...diary(-399), vo2Max: [measured(at(-240, 12), 46.6)] });
  expect(textOf('vo2-trend')).toContain('46.6\nEstimated on 20 October 2025');
  expect(textOf('week-breakdown')).toContain('8 Jun – 14 Jun');
});

test('touching a chart shows that night, until the touch turns into a scroll', async () => {
  await openTrends(diary(-30, { [-13]: { hrv: 61 } }));
  touch('trends-hrv-plot', 'onResponderGrant', 1);
  expect(textOf('trends-hrv')).toContain('61 ms\nNight to Thu 4 Jun');
  touch('trends-hrv-plot', 'onResponderTerminate', 1);
  expect(textOf('trends-hrv')).toContain('55 ms\nNight to Wed 17 Jun');
});

test('a chart does not take the second half of a double tap on Buy', async () => {
  const tapAt = (timeStamp: number, pageX = 100) => ({ timeStamp, nativeEvent: { pageX } });
  await openAppWith(diary(-30));
  await press('tab-trends', 'locked-hrv');
  fireEvent.press(screen.getByTestId('buy'), tapAt(0));
  await wait();
  const takes = screen.getByTestId('hrv-60-plot').props.onStartShouldSetResponder;
  expect([tapAt(150), tapAt(150, 200), tapAt(400), tapAt(500)].map(takes)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('a week of the year opens, and steps to the next but not out of the year', async () => {
  await openTrends(diary(-399));
  await press('period-year');
  touch('half-year-plot', 'onStartShouldSetResponder', 1);
  fireEvent.press(screen.getAllByTestId('half-year')[0], { timeStamp: -5000 });
  await wait();
  expect(textOf('week-sheet')).toContain('23 Jun – 29 Jun 2025');
  expect(screen.getByTestId('earlier-week')).toBeDisabled();
  await press('later-week');
  expect(within(screen.getByTestId('week-sheet')).getAllByTestId('strip-day')).toHaveLength(7);
  expect(textOf('day-reason')).toContain('Sunday 6 July\nReady to train, 75');
});

test('the year’s load shows a spike that lasted a day', async () => {
  await openTrends(diary(-199, (offset) => ({ run: offset === -30 || offset === -24 ? 90 : 40 })));
  expect(textOf('load-trend')).not.toContain('Amber');
  await press('period-year');
  expect(shown('hrv-year')).toBe(true);
  expect(
    screen.getByLabelText(/^Training load · year: from 420 to 570.*Amber: above it/),
  ).toBeTruthy();
});
