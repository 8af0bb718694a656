import type { ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { clamp } from '@/engine/support/stats';
import { palette, tone } from '@/theme';
import { AxisLabel, ChartFrame, useCardWidth } from './ChartFrame';
import { boxPath, dotPath } from './paths';

const HEIGHT = 40;
const MIDDLE = 10;
const INSET = 9;

export type MarkShape = 'ring' | 'tick';

interface Props {
  /** The values at the two ends. */
  extent: readonly [number, number];
  /** The marked range, with a label for each of its edges. */
  range: readonly [number, number];
  rangeLabels: readonly [string, string];
  marks: readonly { value: number; shape: MarkShape }[];
  spoken: string;
}

/** One mark, centred on `x`. The shapes differ, so that colour is not alone. */
export function Mark({ shape, x, y }: { shape: MarkShape; x: number; y: number }): ReactElement {
  if (shape === 'tick') return <Path d={boxPath([x, y], 3, 18)} fill={palette.text} />;
  return <Path d={dotPath([x, y], 7)} fill="none" stroke={palette.actionText} strokeWidth={2.5} />;
}

/** Where a few values lie against a range. */
export function RangeScale({
  extent: [least, most],
  range,
  rangeLabels,
  marks,
  spoken,
}: Props): ReactElement {
  const width = useCardWidth();
  const x = (value: number): number =>
    INSET + clamp((value - least) / (most - least), 0, 1) * (width - 2 * INSET);
  const bar = { y1: MIDDLE, y2: MIDDLE, strokeWidth: 8, strokeLinecap: 'round' } as const;
  return (
    <ChartFrame spoken={spoken}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Line {...bar} x1={4} x2={width - 4} stroke={palette.edge} />
        <Line
          {...bar}
          x1={x(range[0])}
          x2={Math.max(x(range[1]), x(range[0]) + 2)}
          stroke={tone.green.fill}
          strokeOpacity={0.45}
          strokeLinecap="butt"
        />
        {marks.map(({ value, shape }) => (
          <Mark key={shape} shape={shape} x={x(value)} y={MIDDLE} />
        ))}
        {rangeLabels.map((label, side) => (
          <AxisLabel
            key={side}
            x={x(range[side] ?? 0) + (side === 0 ? -2 : 2)}
            y={HEIGHT - 5}
            textAnchor={side === 0 ? 'end' : 'start'}
          >
            {label}
          </AxisLabel>
        ))}
      </Svg>
    </ChartFrame>
  );
}
