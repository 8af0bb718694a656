import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { palette } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 18, color = palette.textMuted }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons
        name={name}
        size={size}
        color={color}
        allowFontScaling={false}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
