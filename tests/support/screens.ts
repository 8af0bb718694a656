/** The real routes and screens, on the phone of `phone.ts`. */
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { closeSheet } from '@/components/ui/sheet';
import { install, killApp, settle } from './phone';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

export const wait = (milliseconds = 0) =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(milliseconds);
    await settle();
  });

export async function openApp() {
  killApp();
  closeSheet();
  renderRouter('app');
  await wait();
}

export async function openAppWith(samples: object) {
  await install(samples);
  await openApp();
}

export async function reopenApp() {
  screen.unmount();
  await openApp();
}

/** Events have a clock of their own, which no test sets back. */
let timeStamp = 0;

function tap(testId: string, afterMs: number) {
  fireEvent.press(screen.getByTestId(testId), { timeStamp: (timeStamp += afterMs) });
}

export async function press(...testIds: string[]) {
  for (const testId of testIds) {
    tap(testId, 2000);
    await wait();
  }
}

/** The second tap lands in the same place, on whatever is there by then. */
export async function doubleTap(first: string, gapMs: number, second = first) {
  tap(first, 2000);
  await act(() => jest.advanceTimersByTimeAsync(gapMs));
  tap(second, gapMs);
  await wait();
}

export const shown = (testId: string) => screen.queryByTestId(testId) !== null;

/** All the text inside an element, each piece on its own line. */
export function textOf(testId: string): string {
  const pieces = (node: any): string[] =>
    typeof node === 'string' ? [node] : node.children.flatMap(pieces);
  return pieces(screen.getByTestId(testId)).join('\n');
}
