import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { space, size } from '@/theme';
import { layout } from '../ui/layout';
import { AppText } from '../ui/AppText';

/** The width inside a card. Working it out saves the second render that measuring would take. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, size.column) - 4 * space.lg - 2;
}

interface Props {
  /** What a screen reader says in place of the picture. */
  spoken: string;
  /** Under the left and right ends. */
  ends?: [string, string];
  children: ReactNode;
}

export function ChartFrame({ spoken, ends, children }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={spoken} style={layout.stackXs}>
      {children}
      {ends && (
        <View style={layout.spaceBetween}>
          {ends.map((label, index) => (
            <AppText key={index} variant="small" maxScale={1.3}>
              {label}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}
