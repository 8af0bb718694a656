import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import type { Session } from '@/engine/session/session';
import { heartRange } from '@/engine/readings/workouts';
import { useApp } from '@/state/instance';
import { gap } from '@/theme';
import { blockRows } from '@/wording/session-text';
import { layout } from '../ui/layout';
import { Words } from '../ui/AppText';

export function SessionBlocks({
  guidance: { day, past },
  session,
}: {
  guidance: Guidance;
  session: Session;
}): ReactElement | null {
  const birthYear = useApp((state) => state.bookmark.birthYear);
  const rows = blockRows(session, birthYear === null ? null : heartRange(day.day, past, birthYear));
  if (rows.length === 0) return null;
  return (
    <View testID="session-blocks" style={layout.tight}>
      {rows.map(({ name, detail, time }) => (
        <View key={name} accessible style={[layout.sunk, styles.block]}>
          <View style={layout.ends}>
            <Words kind="control">{name}</Words>
            <Words kind="figure">{time}</Words>
          </View>
          <Words kind="small">{detail}</Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: gap.tight } });
