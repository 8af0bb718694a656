import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import type { Session } from '@/engine/session/session';
import { heartRange } from '@/engine/readings/workouts';
import { useApp } from '@/state/instance';
import { space } from '@/theme';
import { blockRows } from '@/wording/session-text';
import { layout } from '../ui/layout';
import { AppText } from '../ui/AppText';

export function SessionBlocks({
  guidance: { day, past },
  session,
}: {
  guidance: Guidance;
  session: Session;
}): ReactElement | null {
  const birthYear = useApp((state) => state.bookmark.birthYear);
  const rows = blockRows(
    session,
    birthYear === null ? null : heartRange(day.date, past, birthYear),
  );
  if (rows.length === 0) return null;
  return (
    <View testID="session-blocks" style={layout.stackXs}>
      {rows.map(({ name, detail, time }) => (
        <View key={name} accessible style={[layout.inset, styles.block]}>
          <View style={layout.spaceBetween}>
            <AppText variant="control">{name}</AppText>
            <AppText variant="figure">{time}</AppText>
          </View>
          <AppText variant="small">{detail}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: space.sm } });
