/** The runner's week, single days and their race, through the screens. Today is a Wednesday. */
import { advisor, fakeCompanion, setClock, state } from '../support/phone';
import { openAppWith, press, reopenApp, shown, textOf } from '../support/screens';

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { weekdayOf } from '@/engine/support/calendar';
import { diary, plansFrom, TODAY, weekFrom } from '../support/diary';

const LEARNED = weekFrom('off easy-40 easy-50 off easy-40 off long-110');
const OWN = weekFrom('easy-30 off easy-30 off off off long-100');

async function openWith(week?: any, today = {}) {
  await openAppWith(
    diary(-70, (offset) =>
      offset < 0 ? { run: LEARNED[weekdayOf(TODAY + offset)].minutes, reserve: 0.6 } : today,
    ),
  );
  if (week) await act(() => advisor.setWeek(week));
}

const session = () =>
  `${textOf('session-title')} ${shown('session-tags') ? textOf('session-tags') : ''}`.trim();

test('an edited proposal is still a proposal, until it is used', async () => {
  await openWith();
  await press('edit-week', 'week-monday-other', 'back');
  expect([state().runner.week, shown('week-proposal')]).toEqual([null, true]);
  await press('edit-week', 'week-monday-other', 'use-proposed-week');
  expect([state().runner.week, shown('week-proposal')]).toEqual([
    [{ kind: 'other' }, ...LEARNED.slice(1)],
    false,
  ]);
});

test('a day whose kind is changed and changed back keeps its minutes', async () => {
  await openWith(OWN);
  await press(
    'usual-week',
    'week-sunday-minutes-more',
    'week-sunday-off',
    'week-sunday-easy',
    'week-sunday-long',
  );
  expect(state().runner.week?.[6]).toEqual({ kind: 'long', minutes: 105 });
});

test('using the week that Health shows can be undone, also after a relaunch', async () => {
  await openWith(OWN);
  await press('usual-week', 'use-learned-week');
  expect([state().runner.week, textOf('week-sunday-minutes')]).toEqual([LEARNED, '1 h 50']);
  await reopenApp();
  await press('usual-week', 'undo-week');
  expect(state().runner.week).toEqual(OWN);
});

test('without a week, three taps plan a day of next week and one takes it back', async () => {
  await openWith();
  await press('other-week', 'day-monday', 'plan-long', 'plan-120');
  expect(state().runner.plans).toEqual(plansFrom({ 5: 'long-120' }));
  await press('sheet-done', 'undo-plan');
  expect([state().runner.plans, shown('undo-plan')]).toEqual([{}, false]);
});

test('a new plan for today ends the choice in Adjust, and reaches the widgets', async () => {
  await openWith(OWN);
  await press('adjust', 'option-walk', 'sheet-done', 'day-wednesday', 'plan-other', 'sheet-done');
  expect([session(), fakeCompanion.snapshot?.session]).toEqual([
    'Other sport',
    { title: 'Other sport', detail: 'No running', note: 'your plan: another sport' },
  ]);
});

test('a race’s date is checked, and one that was run today stays a race when the next is set', async () => {
  await openWith(OWN, { run: 50, reserve: 0.6 });
  await press('day-wednesday', 'race-day', 'race-10k', 'sheet-done', 'usual-week', 'edit-race');
  const pick = async (localTime: string) => {
    const nativeEvent = { timestamp: Date.parse(localTime) };
    fireEvent(screen.getByTestId('race-date'), 'change', { nativeEvent });
    await press('save-race');
    return shown('race-error') ? textOf('race-error') : null;
  };
  expect(await pick('2026-06-16T23:30')).toMatch(/^That date has passed/);
  expect(await pick('2062-09-01T12:00')).toMatch(/Check the year/);
  // Still the 26th in UTC.
  expect(await pick('2026-06-27T00:30')).toBeNull();
  expect(state().runner.races.map(({ date }) => date - TODAY)).toEqual([0, 10]);
});

test.each(['unwell', 'injured'])(
  '%s outlasts the date going back, and ends when it is cleared',
  async (ailment) => {
    await openWith();
    await press(`feel-${ailment}`);
    setClock(-1, 20);
    await reopenApp();
    expect([session(), textOf('ailment').toLowerCase()]).toEqual(['Day off', `${ailment}, day 1`]);
    await press('feel-better');
    setClock(0, 8);
    await reopenApp();
    expect(shown('ailment')).toBe(false);
  },
);
