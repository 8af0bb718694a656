import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import type { FigureRow } from '@/wording/factor-tables';
import { layout } from './layout';
import { AppText } from './AppText';

/** A plain table: a name, its figure, and a line of detail under them. */
export function FigureTable({ rows }: { rows: readonly FigureRow[] }): ReactElement {
  return (
    <View>
      {rows.map(({ name, value, detail }, index) => (
        <View key={index} accessible style={[styles.row, index > 0 && layout.divided]}>
          <View style={layout.spaceBetween}>
            <AppText style={layout.shrink}>{name}</AppText>
            <AppText variant="figure" style={layout.shrink}>
              {value}
            </AppText>
          </View>
          {detail !== undefined && <AppText variant="small">{detail}</AppText>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
