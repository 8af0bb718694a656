import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, tone as tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { AppText } from './AppText';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ text, tone = tones.grey, icon }: Props): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tone.background }]}>
      {icon && <Icon name={icon} size={13} color={tone.color} />}
      <AppText variant="tag" color={tone.color} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.lg,
  },
});
