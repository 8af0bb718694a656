import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/theme';
import { isSecondTap } from './double-tap';
import { PressFeedback, type PressFeedbackProps } from './PressFeedback';

export interface TouchableProps extends PressFeedbackProps {
  /** Quick taps all count, as on a stepper. Otherwise a double tap is one tap. */
  repeatable?: boolean;
}

/** Every control: thumb-sized, with a role, and it shows that it is pressed. */
export function Touchable({
  style,
  role = 'button',
  repeatable,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <PressFeedback
      role={role}
      onPress={(event) => (repeatable || !isSecondTap(event)) && onPress?.(event)}
      style={[styles.target, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.touch, minWidth: size.touch } });
