import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { duration, size } from '@/theme';
import { isSecondTap } from './double-tap';
import { animationDuration } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps all count, as on a stepper. Otherwise a double tap is one tap. */
  repeatable?: boolean;
  children: ReactNode;
}

/** Every control: thumb-sized, with a role, and it shows that it is pressed. */
export function Touchable({
  style,
  role = 'button',
  repeatable,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const show = (down: boolean): void => {
    setPressed(down);
    const length = animationDuration(duration.press);
    if (length === 0) return;
    Animated.timing(scale, {
      toValue: down ? 0.97 : 1,
      duration: length,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  };
  return (
    <AnimatedPressable
      role={role}
      onPress={(event) => (repeatable || !isSecondTap(event)) && onPress?.(event)}
      onPressIn={() => show(true)}
      onPressOut={() => show(false)}
      style={[styles.target, style, pressed && styles.pressed, { transform: [{ scale }] }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.8 },
});
