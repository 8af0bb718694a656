import { advisor } from '../support/phone';
import { openAppWith, press, textOf, wait } from '../support/screens';

import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { diary, weekFrom } from '../support/diary';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

beforeEach(async () => {
  await openAppWith(diary(-30));
  announce.mockClear();
  sendEvent.mockClear();
});

test('a tab is a button that says its place, and whether it is selected', async () => {
  await press('tab-trends');
  expect(screen.getByRole('button', { name: 'Trends, tab, 2 of 3' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Today, tab, 1 of 3' })).not.toBeSelected();
});

test('a stepper says the value that a step gave, and no other', async () => {
  const setMonday = async (day: string) => {
    await act(async () => void advisor.setWeek(weekFrom(`${day} off off off off off off`)));
    await wait();
  };
  await setMonday('easy-40');
  await press('tab-settings', 'your-week', 'week-monday-minutes-more');
  await setMonday('easy-30');
  expect(textOf('week-monday-minutes')).toBe('30 min');
  expect(announce.mock.calls).toEqual([['45 min']]);
});

test('a sheet takes the focus to its title', async () => {
  await press('tab-settings', 'delete-all');
  expect(sendEvent.mock.calls.map(([text, event]: any) => [text.props.children, event])).toEqual([
    ['Delete all data?', 'focus'],
  ]);
});
