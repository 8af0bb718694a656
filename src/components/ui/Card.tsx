import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, space } from '@/theme';
import { layout } from './layout';
import { AppText } from './AppText';

interface Props {
  title?: string;
  /** The latest value, opposite the title. */
  value?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, value, testID, style, children }: Props): ReactElement {
  return (
    <View testID={testID} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={layout.spaceBetween}>
          <SectionTitle>{title}</SectionTitle>
          {value !== undefined && <AppText variant="figure">{value}</AppText>}
        </View>
      )}
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" role="heading" aria-level={2} style={layout.shrink}>
      {children}
    </AppText>
  );
}

/** A card of rows that bring their own padding. */
export function ListCard({ testID, children }: Pick<Props, 'testID' | 'children'>): ReactElement {
  return (
    <Card testID={testID} style={styles.rows}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.edge,
    borderRadius: radii.lg,
  },
  rows: { gap: 0, paddingVertical: space.xs },
});
