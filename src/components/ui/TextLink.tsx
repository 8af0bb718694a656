import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, space } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  muted?: boolean;
}

/** A line of text that can be tapped. Its target is taller than its text, and overlaps the gaps. */
export function TextLink({ label, icon, muted, style, ...rest }: Props): ReactElement {
  const color = muted ? palette.textMuted : palette.actionText;
  return (
    <Touchable style={[styles.link, style]} {...rest}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="control" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -space.md,
    maxWidth: '100%',
  },
});
