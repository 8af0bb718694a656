import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { clamp } from '@/engine/support/stats';
import { palette, radii } from '@/theme';

function asPercent(share: number): DimensionValue {
  return `${clamp(share, 0, 1) * 100}%`;
}

/** A thin bar, filled from the left. With a label it is announced as progress. */
export function ProgressBar({
  share,
  fill = palette.action,
  label,
}: {
  share: number;
  fill?: string;
  label?: string;
}): ReactElement {
  const progress = label !== undefined && {
    role: 'progressbar' as const,
    'aria-label': label,
    'aria-valuenow': Math.round(share * 100),
  };
  return (
    <View style={styles.track} {...progress}>
      <View style={[styles.track, { width: asPercent(share), backgroundColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: palette.edge },
});
