import { AccessibilityInfo } from 'react-native';

/** How a control looks under a finger. */
export const PRESSED = { scale: 0.97, opacity: 0.8 } as const;

let reduceMotion = false;

void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (reduceMotion = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (reduceMotion = enabled));

/** The duration to animate for: none under Reduce Motion. */
export function animationDuration(milliseconds: number): number {
  return reduceMotion ? 0 : milliseconds;
}
