import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Words } from './AppText';

export interface IconRowProps {
  icon: IconName;
  title: string;
  text?: string;
  ink?: string;
  /** At the far end: a chevron, a lock or a switch. */
  children?: ReactNode;
}

export function IconRow({ icon, title, text, ink, children }: IconRowProps): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <Icon name={icon} ink={ink} />
      <View style={layout.fill}>
        <Words kind="strong" ink={ink} maxScale={1.6}>
          {title}
        </Words>
        {text !== undefined && <Words kind="small">{text}</Words>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: gap.snug } });
