import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';

import { color, typeScale } from '@/theme';
import { BROWSER_TEXT_SCALE } from './text-scale';

const LARGEST_SCALE = 2;

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: string;
  /** For text inside a fixed shape, which has a spoken label of its own. */
  maxScale?: number;
}

const DEFAULT_INK: Partial<Record<keyof typeof typeScale, string>> = {
  lead: color.textSoft,
  body: color.textSoft,
  small: color.textMuted,
  label: color.textMuted,
};

export function Words({
  kind = 'body',
  ink,
  maxScale = LARGEST_SCALE,
  style,
  ...rest
}: Props): ReactElement {
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  const { fontSize, lineHeight } = typeScale[kind];
  const scaled = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[styles[kind], { color: ink ?? DEFAULT_INK[kind] ?? color.text }, scaled, style]}
      {...rest}
    />
  );
}

/** The window's width in units of the current text size. Rows stack when it runs short. */
export function useMeasure(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale * BROWSER_TEXT_SCALE, LARGEST_SCALE);
}

export function useLargeText(): boolean {
  return useMeasure() < 300;
}

const styles = StyleSheet.create(typeScale);
