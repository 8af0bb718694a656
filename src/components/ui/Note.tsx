import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corner, gap, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Words } from './AppText';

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
      style={[styles.note, tone && [styles.boxed, { backgroundColor: tone.wash }]]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={16} ink={tone?.ink} />
      </View>
      <View style={layout.fill}>
        {title !== undefined && <Words kind="strong">{title}</Words>}
        <Words ink={tone ? color.textSoft : color.textMuted}>{children}</Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: gap.tight },
  boxed: { padding: gap.snug, borderRadius: corner.box },
  icon: { paddingTop: 2 },
});
