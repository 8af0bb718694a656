import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Words } from './AppText';

interface Props {
  icon: IconName;
  title: string;
  /** One sentence that says what to do. */
  text: string;
  testID?: string;
  children?: ReactNode;
}

/** An empty or failed state. */
export function Blank({ icon, title, text, testID, children }: Props): ReactElement {
  return (
    <View testID={testID} style={styles.blank}>
      <View style={styles.message}>
        <Icon name={icon} size={32} />
        <Words kind="heading" style={layout.centreText}>
          {title}
        </Words>
        <Words style={layout.centreText}>{text}</Words>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { gap: gap.snug, paddingVertical: gap.tight },
  message: { alignItems: 'center', gap: gap.tight },
});
