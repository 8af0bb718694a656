import type { GestureResponderEvent } from 'react-native';

import { size } from '@/theme';

const DOUBLE_TAP_MS = 350;

let last = { at: -Infinity, x: NaN, y: NaN };

/**
 * A second tap in the same place lands on whatever the first one put there, often on another
 * screen. So one memory serves every control.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // The event's own time, since the first tap's work can delay the handling of the second.
  const at = event?.timeStamp ?? Date.now();
  const near = Math.hypot(x - last.x, y - last.y) < size.touch / 2;
  if (near && Math.abs(at - last.at) < DOUBLE_TAP_MS) return true;
  last = { at, x, y };
  return false;
}
