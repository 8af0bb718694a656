import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/theme';
import type { FigureRow } from '@/wording/factor-tables';
import { layout } from './layout';
import { Words } from './AppText';

/** A plain table: a name, its figure, and a line of detail under them. */
export function Figures({ rows }: { rows: readonly FigureRow[] }): ReactElement {
  return (
    <View>
      {rows.map(({ name, value, detail }, index) => (
        <View key={index} accessible style={[styles.row, index > 0 && layout.divided]}>
          <View style={layout.ends}>
            <Words style={layout.shrink}>{name}</Words>
            <Words kind="figure" style={layout.shrink}>
              {value}
            </Words>
          </View>
          {detail !== undefined && <Words kind="small">{detail}</Words>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: gap.tight } });
