import type { GestureResponderEvent } from 'react-native';

import { size } from '@/theme';

const DOUBLE_TAP_MS = 350;

interface Tap {
  at: number;
  x: number;
  y: number;
}

/**
 * A second tap in the same place lands on whatever the first one put there, often on another
 * screen. So one memory serves every control.
 */
let last: Tap = { at: -Infinity, x: NaN, y: NaN };

function tapOf(event?: GestureResponderEvent): Tap {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // The event's own time, since the first tap's work can delay the handling of the second.
  return { at: event?.timeStamp ?? Date.now(), x, y };
}

/** Whether a touch is the second half of a double tap on a control. */
export function followsTap(event?: GestureResponderEvent): boolean {
  const { at, x, y } = tapOf(event);
  const near = Math.hypot(x - last.x, y - last.y) < size.touch / 2;
  return near && Math.abs(at - last.at) < DOUBLE_TAP_MS;
}

/** The same for a control's own press, which is remembered if it counts. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  if (followsTap(event)) return true;
  last = tapOf(event);
  return false;
}
