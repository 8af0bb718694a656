import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { useApp } from '@/state/instance';
import { palette, space } from '@/theme';
import { noteOf } from '@/wording/verdict-text';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** The one line under the reason. An outlying night leads to its row, where it can be left out. */
export function VerdictNote({ guidance }: { guidance: Guidance }): ReactElement | null {
  const zone = useApp((state) => state.zone);
  const note = noteOf(guidance, zone);
  if (!note) return null;
  const testID = `verdict-${note.kind}`;
  if (note.kind !== 'outlier') {
    return (
      <AppText testID={testID} color={palette.textMuted}>
        {note.text}
      </AppText>
    );
  }
  return (
    <Touchable testID={testID} onPress={() => router.push('/factor/hrv')} style={styles.target}>
      <AppText color={palette.textMuted}>
        {`${note.text} `}
        <AppText variant="control" color={palette.actionText}>
          Leave&nbsp;it&nbsp;out?
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Thumb-sized, in the height of its text.
  target: { paddingVertical: space.md, marginVertical: -space.md },
});
