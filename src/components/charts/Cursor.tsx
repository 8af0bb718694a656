import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { palette } from '@/theme';
import { linePath } from './paths';

export const GRIP = { width: 26, height: 14 } as const;

interface Props {
  x: number;
  /** The size of the drawing that it crosses. */
  width: number;
  height: number;
}

/** A line through the marked reading, on a slider's grip, which says without words that it moves. */
export function Cursor({ x, width, height }: Props): ReactElement {
  const [middle, level] = [Math.max(x, GRIP.width / 2), height - GRIP.height / 2];
  const arrow = (side: -1 | 1): string =>
    linePath([
      [middle + side * 3.5, level - 3],
      [middle + side * 6.5, level],
      [middle + side * 3.5, level + 3],
    ]);
  return (
    <>
      <Path d={`M0 ${level}H${width}M${x} 0V${level}`} stroke={palette.edgeStrong} />
      <Rect
        {...GRIP}
        x={middle - GRIP.width / 2}
        y={height - GRIP.height}
        rx={GRIP.height / 2}
        fill={palette.actionDeep}
      />
      <Path
        d={arrow(-1) + arrow(1)}
        fill="none"
        stroke={palette.actionText}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
