import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { duration } from '@/theme';
import { animationDuration, PRESSED } from './motion';
import type { PressFeedbackProps } from './PressFeedback';

/** A CSS transition, since `Animated` would give every control its own inline styles and layer. */
export function PressFeedback({ style, ...rest }: PressFeedbackProps): ReactElement {
  return (
    <Pressable
      style={({ pressed }) => [
        styles.eased,
        style,
        pressed && styles.dimmed,
        pressed && animationDuration(duration.press) > 0 && styles.shrunk,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  eased: {
    transitionProperty: 'transform',
    transitionDuration: `${duration.press}ms`,
  } as ViewStyle,
  dimmed: { opacity: PRESSED.opacity },
  shrunk: { transform: [{ scale: PRESSED.scale }] },
});
