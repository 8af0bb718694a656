import { AccessibilityInfo } from 'react-native';

let still = false;

void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (still = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (still = enabled));

/** The duration to animate for: none under Reduce Motion. */
export function unlessStill(milliseconds: number): number {
  return still ? 0 : milliseconds;
}
