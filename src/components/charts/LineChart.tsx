import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { present } from '@/engine/support/collections';
import { palette, tone, typography } from '@/theme';
import { dayAndMonth, monthAndYear, whole } from '@/wording/format';
import { ChartFrame, useCardWidth } from './ChartFrame';
import { dotPath, linePath, stretches, type Point } from './paths';

const HEIGHT = 104;
const AXIS_WIDTH = 30;
const INSET = 8;

export interface Reading {
  value: number | null;
  /** The normal range at this point. */
  band?: readonly [number, number] | null;
  /** Draws the dot in a warning colour. It lies outside the band too, so colour is not alone. */
  flagged?: boolean;
}

interface Props {
  readings: readonly Reading[];
  ends: [string, string];
  spoken: string;
}

/** Labels for the first and last of a run of days. */
export function endsOf(days: readonly { date: number }[]): [string, string] {
  const [first, last] = [days[0]?.date ?? 0, days[days.length - 1]?.date ?? 0];
  const label = last - first > 300 ? monthAndYear : dayAndMonth;
  return [label(first), label(last)];
}

/** Needs at least one value. The scale fits the data and does not start at zero. */
export function LineChart({ readings, ends, spoken }: Props): ReactElement {
  const width = useCardWidth();
  const levels = readings.flatMap(({ value, band }) => [value, ...(band ?? [])]).filter(present);
  const low = Math.floor(Math.min(...levels));
  const high = Math.max(Math.ceil(Math.max(...levels)), low + 1);
  const step = (width - AXIS_WIDTH) / readings.length;
  const y = (value: number): number =>
    INSET + ((high - value) / (high - low)) * (HEIGHT - 2 * INSET);
  const x = (index: number): number => (index + 0.5) * step;

  const points = readings.map(({ value }, index): Point | null =>
    value === null ? null : [x(index), y(value)],
  );
  const bands = stretches(readings.map(({ band }, index) => (band ? { band, index } : null))).map(
    (stretch) => {
      const edge = (side: 0 | 1): Point[] =>
        stretch.flatMap(({ band, index }, place): Point[] => {
          // Half a step past each end, so that one night alone still has a width.
          const shifts = [place === 0 ? -0.5 : 0, place === stretch.length - 1 ? 0.5 : 0];
          return shifts.map((shift) => [x(index + shift), y(band[side])]);
        });
      return `${linePath([...edge(0), ...edge(1).reverse()])}z`;
    },
  );
  const radius = step > 12 ? 3.5 : 2;
  const dots = (flagged: boolean): string =>
    points
      .map((point, index) =>
        point && Boolean(readings[index]?.flagged) === flagged ? dotPath(point, radius) : '',
      )
      .join('');

  return (
    <ChartFrame spoken={spoken} ends={ends}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Path d={bands.join('')} fill={tone.green.background} />
        <Path
          d={stretches(points).map(linePath).join('')}
          fill="none"
          stroke={palette.textMuted}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={dots(false)} fill={palette.text} />
        <Path d={dots(true)} fill={palette.easy} />
        {[low, high].map((level) => (
          <Text
            key={level}
            x={width}
            y={y(level) + 4}
            textAnchor="end"
            fill={palette.textMuted}
            fontFamily={typography.small.fontFamily}
            fontSize={typography.small.fontSize}
          >
            {whole(level)}
          </Text>
        ))}
      </Svg>
    </ChartFrame>
  );
}
