import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { duration } from '@/theme';
import { animationDuration, PRESSED } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressFeedbackProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A `Pressable` that dims and shrinks under a finger. */
export function PressFeedback({ style, ...rest }: PressFeedbackProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const show = (down: boolean): void => {
    setPressed(down);
    const length = animationDuration(duration.press);
    if (length === 0) return;
    Animated.timing(scale, {
      toValue: down ? PRESSED.scale : 1,
      duration: length,
      useNativeDriver: true,
    }).start();
  };
  return (
    <AnimatedPressable
      onPressIn={() => show(true)}
      onPressOut={() => show(false)}
      style={[style, pressed && { opacity: PRESSED.opacity }, { transform: [{ scale }] }]}
      {...rest}
    />
  );
}
