import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { AppText } from './AppText';

export interface IconRowProps {
  icon: IconName;
  title: string;
  text?: string;
  color?: string;
  /** At the far end: a chevron, a lock or a switch. */
  children?: ReactNode;
}

export function IconRow({ icon, title, text, color, children }: IconRowProps): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <Icon name={icon} color={color} />
      <View style={layout.fill}>
        <AppText variant="strong" color={color} maxScale={1.6}>
          {title}
        </AppText>
        {text !== undefined && <AppText variant="small">{text}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
