import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { AppText } from './AppText';

interface Props {
  icon: IconName;
  title: string;
  /** One sentence that says what to do. */
  text: string;
  testID?: string;
  children?: ReactNode;
}

/** An empty or failed state. */
export function EmptyState({ icon, title, text, testID, children }: Props): ReactElement {
  return (
    <View testID={testID} style={styles.empty}>
      <View style={styles.message}>
        <Icon name={icon} size={32} />
        <AppText variant="heading" style={layout.centreText}>
          {title}
        </AppText>
        <AppText style={layout.centreText}>{text}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.md, paddingVertical: space.sm },
  message: { alignItems: 'center', gap: space.sm },
});
