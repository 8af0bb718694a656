import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, radii, size, space, typography } from '@/theme';

/** For a whole number. Its label and its error are the caller's. */
export function NumberField({
  invalid = false,
  style,
  ...rest
}: TextInputProps & { invalid?: boolean }): ReactElement {
  return (
    <TextInput
      aria-invalid={invalid}
      inputMode="numeric"
      returnKeyType="done"
      keyboardAppearance="dark"
      maxFontSizeMultiplier={1.5}
      placeholderTextColor={palette.textMuted}
      style={[styles.input, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.figure,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    color: palette.text,
    backgroundColor: palette.raised,
    borderWidth: 1.5,
    borderColor: palette.edgeStrong,
    borderRadius: radii.md,
  },
  invalid: { borderColor: palette.danger },
});
