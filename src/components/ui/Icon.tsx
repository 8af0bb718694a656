import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { palette } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * Always decoration: the words beside it, or its control's label, carry the meaning. The font is loaded
 * with the app's others, so an icon is one text and checks nothing as it mounts.
 */
export function Icon({ name, size = 18, color = palette.textMuted }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { width: size, height: size, fontSize: size, lineHeight: size, color }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
