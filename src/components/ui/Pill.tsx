import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap, tone as tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Words } from './AppText';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ text, tone = tones.grey, icon }: Props): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tone.wash }]}>
      {icon && <Icon name={icon} size={13} ink={tone.ink} />}
      <Words kind="tag" ink={tone.ink} style={layout.shrink}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: gap.hair,
    paddingHorizontal: 10,
    paddingVertical: gap.hair,
    borderRadius: corner.card,
  },
});
