import { AccessibilityInfo } from 'react-native';

let reduceMotion = false;

void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (reduceMotion = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (reduceMotion = enabled));

/** The duration to animate for: none under Reduce Motion. */
export function animationDuration(milliseconds: number): number {
  return reduceMotion ? 0 : milliseconds;
}
