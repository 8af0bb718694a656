import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';

import { clamp } from '@/engine/support/stats';
import { palette, space, size, typography } from '@/theme';
import { layout } from '../ui/layout';
import { AppText } from '../ui/AppText';
import { steppingProps, type Steps } from './stepping';

/** The width inside a card. Working it out saves the second render that measuring would take. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, size.column) - 4 * space.lg - 2;
}

/** Which of `count` columns, each `step` wide, a touch on a `touchArea` is nearest to. */
export function columnAt(
  { nativeEvent }: GestureResponderEvent,
  step: number,
  count: number,
): number {
  return clamp(Math.floor(nativeEvent.locationX / step), 0, count - 1);
}

/** Text inside a drawing. */
export function AxisLabel(props: TextProps): ReactElement {
  const { fontFamily, fontSize } = typography.small;
  return <Text fill={palette.textMuted} fontFamily={fontFamily} fontSize={fontSize} {...props} />;
}

interface Props {
  /** What a screen reader says in place of the picture. */
  spoken: string;
  /** Under the left and right ends. */
  ends?: [string, string];
  /** For a chart whose readings can be picked one by one. */
  steps?: Steps;
  children: ReactNode;
}

export function ChartFrame({ spoken, ends, steps, children }: Props): ReactElement {
  return (
    <View
      accessible
      aria-label={spoken}
      style={layout.stackXs}
      {...(steps ? steppingProps(steps) : { role: 'img' })}
    >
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

// A touch is placed within the view that it lands on, so none may land on the marks inside.
export const { touchArea } = StyleSheet.create({
  touchArea: { pointerEvents: 'box-only', userSelect: 'none' },
});
