import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  Text,
  useWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { palette, typography } from '@/theme';
import { BROWSER_TEXT_SCALE } from './text-scale';

const LARGEST_SCALE = 2;

interface Props extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof typography;
  color?: string;
  /** For text inside a fixed shape, which has a spoken label of its own. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color,
  maxScale = LARGEST_SCALE,
  style,
  ...rest
}: Props): ReactElement {
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  const { fontSize, lineHeight } = typography[variant];
  const scaled = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        styles[variant],
        DEFAULT_COLOR[variant] ?? colors.bright,
        color !== undefined && { color },
        scaled,
        style,
      ]}
      {...rest}
    />
  );
}

/** The window's width in units of the current text size. Rows stack when it runs short. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale * BROWSER_TEXT_SCALE, LARGEST_SCALE);
}

export function useLargeText(): boolean {
  return useScaledWidth() < 300;
}

const styles = StyleSheet.create(typography);

// Registered styles, because a browser merges those once and an inline one at every render.
const colors = StyleSheet.create({
  bright: { color: palette.text },
  soft: { color: palette.textSoft },
  muted: { color: palette.textMuted },
});

const DEFAULT_COLOR: Partial<Record<keyof typeof typography, TextStyle>> = {
  lead: colors.soft,
  body: colors.soft,
  small: colors.muted,
  label: colors.muted,
};
