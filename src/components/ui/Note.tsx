import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { AppText } from './AppText';

interface Props {
  icon: IconName;
  title?: string;
  children: string;
  /** With a tone it is a tinted box; without, a quiet line. */
  tone?: Tone;
  testID?: string;
}

export function Note({ icon, title, children, tone, testID }: Props): ReactElement {
  return (
    <View
      testID={testID}
      style={[styles.note, tone && [styles.boxed, { backgroundColor: tone.background }]]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={tone?.color} />
      </View>
      <View style={layout.fill}>
        {title !== undefined && <AppText variant="strong">{title}</AppText>}
        <AppText color={tone ? palette.textSoft : palette.textMuted}>{children}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  boxed: { padding: space.md, borderRadius: radii.md },
  icon: { paddingTop: 2 },
});
