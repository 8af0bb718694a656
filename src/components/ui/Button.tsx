import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radii, space, size, tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

const VARIANTS = {
  primary: { background: palette.action, edge: palette.action, color: palette.page },
  secondary: { background: 'transparent', edge: palette.edgeStrong, color: palette.text },
  link: { background: 'transparent', edge: 'transparent', color: palette.actionText },
  success: { background: tone.green.background, edge: 'transparent', color: tone.green.color },
  danger: { background: tone.red.background, edge: palette.danger, color: tone.red.color },
};

interface Props {
  label: string;
  onPress(): void;
  testID: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  onPress,
  ...rest
}: Props): ReactElement {
  const { background, edge, color } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={busy}
      aria-busy={busy}
      style={[
        styles.button,
        variant !== 'link' && styles.full,
        { backgroundColor: background, borderColor: edge },
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  full: { minHeight: size.button, paddingHorizontal: space.md, paddingVertical: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
