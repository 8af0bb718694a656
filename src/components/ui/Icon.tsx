import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { color } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  ink?: string;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 18, ink = color.textMuted }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons
        name={name}
        size={size}
        color={ink}
        allowFontScaling={false}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
