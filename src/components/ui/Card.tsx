import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { color, corner, gap } from '@/theme';
import { layout } from './layout';
import { Words } from './AppText';

interface Props {
  title?: string;
  /** The latest value, opposite the title. */
  value?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ title, value, testID, style, children }: Props): ReactElement {
  return (
    <View testID={testID} style={[styles.panel, style]}>
      {title !== undefined && (
        <View style={layout.ends}>
          <SectionTitle>{title}</SectionTitle>
          {value !== undefined && <Words kind="figure">{value}</Words>}
        </View>
      )}
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Words kind="label" role="heading" aria-level={2} style={layout.shrink}>
      {children}
    </Words>
  );
}

/** A panel of rows that bring their own padding. */
export function RowPanel({ testID, children }: Pick<Props, 'testID' | 'children'>): ReactElement {
  return (
    <Panel testID={testID} style={styles.rows}>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: gap.snug,
    padding: gap.gutter,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: corner.card,
  },
  rows: { gap: 0, paddingVertical: gap.hair },
});
