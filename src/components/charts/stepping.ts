import { Platform, type ViewProps } from 'react-native';

import { clamp } from '@/engine/support/stats';

export interface Steps {
  index: number;
  count: number;
  /** What is at `index`. */
  spoken: string;
  onStep(index: number): void;
}

/** By VoiceOver's action, or by key. */
const MOVES: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

/** Makes a view a slider: VoiceOver steps through it with a swipe, and a browser with the arrow keys. */
export function steppingProps({ index, count, spoken, onStep }: Steps): ViewProps {
  function move(name: string): boolean {
    const by = MOVES[name];
    if (by) onStep(clamp(index + by, 0, count - 1));
    return by !== undefined;
  }
  if (Platform.OS !== 'web') {
    return {
      // React Native gives `role="slider"` no trait on iOS.
      accessibilityRole: 'adjustable',
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName),
      'aria-valuetext': spoken,
    };
  }
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': 1,
    'aria-valuemax': count,
    'aria-valuenow': index + 1,
    'aria-valuetext': spoken,
    ...{ onKeyDown: (event: KeyboardEvent) => move(event.key) && event.preventDefault() },
  };
}
