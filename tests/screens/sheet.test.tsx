/** The library's mock ignores every call to close, as the library does before a sheet has begun to open. */
import '../support/phone';
import { shown, wait } from '../support/screens';

import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { closeSheet, openSheet, useSheet } from '@/components/ui/sheet';
import { SheetHost } from '@/components/ui/SheetHost';

const open = (testID: string) => act(() => openSheet({ title: testID, testID, content: <></> }));
const mounted = (testId: string) => !!screen.queryByTestId(testId, { includeHiddenElements: true });
const panel = () => screen.UNSAFE_getByType(BottomSheet).props;

beforeEach(() => {
  useSheet.setState(useSheet.getInitialState());
  render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <SheetHost />
    </SafeAreaInsetsContext>,
  );
});

test('a sheet closed before it has opened goes away', async () => {
  open('first');
  act(closeSheet);
  expect([shown('first'), mounted('first')]).toEqual([false, true]);
  await wait();
  expect(mounted('first')).toBe(false);
});

test('a sheet takes the place of one that is open', async () => {
  open('first');
  open('second');
  await wait();
  expect([mounted('first'), shown('second')]).toEqual([false, true]);
});

test('a sheet opened while another slides away is not closed with it', async () => {
  open('first');
  const { onClose } = panel();
  act(closeSheet);
  open('second');
  act(onClose);
  await wait();
  expect([mounted('first'), shown('second')]).toEqual([false, true]);
});

test('a sheet that is swiped down is closed', () => {
  open('first');
  act(panel().onClose);
  expect([mounted('first'), useSheet.getState().sheet]).toEqual([false, null]);
});
