import type { ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { present } from '@/engine/support/collections';
import type { Reading } from '@/engine/week/series';
import { palette, tone } from '@/theme';
import { endLabels } from '@/wording/chart-text';
import { whole } from '@/wording/format';
import { followsTap } from '../ui/double-tap';
import { AxisLabel, ChartFrame, columnAt, touchArea, useCardWidth } from './ChartFrame';
import { Cursor, GRIP } from './Cursor';
import { dotPath, linePath, stretches, type Point } from './paths';

const HEIGHT = 104;
const PLOT_HEIGHT = HEIGHT - GRIP.height;
const AXIS_WIDTH = 30;
const INSET = 8;

interface Props {
  testID: string;
  readings: readonly Reading[];
  spoken: string;
  /** One of the readings: the one under the cursor. */
  marked: Reading;
  spokenMark: string;
  /** Undefined when the touch turns out to be a scroll. */
  onMark(reading: Reading | undefined): void;
}

/** Needs at least one value. The scale fits the data and does not start at zero. */
export function LineChart(props: Props): ReactElement {
  const { testID, readings, spoken, marked, spokenMark, onMark } = props;
  const width = useCardWidth();
  const levels = readings.flatMap(({ value, band }) => [value, ...(band ?? [])]).filter(present);
  const low = Math.floor(Math.min(...levels));
  const high = Math.max(Math.ceil(Math.max(...levels)), low + 1);
  const step = (width - AXIS_WIDTH) / readings.length;
  const y = (value: number): number =>
    INSET + ((high - value) / (high - low)) * (PLOT_HEIGHT - 2 * INSET);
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

  const touch = (event: GestureResponderEvent): void =>
    onMark(readings[columnAt(event, step, readings.length)]);
  const markedAt = readings.indexOf(marked);
  const markedPoint = points[markedAt];
  const steps = {
    index: markedAt,
    count: readings.length,
    spoken: spokenMark,
    onStep: (index: number) => onMark(readings[index]),
  };

  return (
    <ChartFrame spoken={spoken} ends={endLabels(readings)} steps={steps}>
      <View
        testID={testID}
        style={touchArea}
        onStartShouldSetResponder={(event) => !followsTap(event)}
        onResponderGrant={touch}
        onResponderMove={touch}
        onResponderTerminate={() => onMark(undefined)}
      >
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
          <Path d={bands.join('')} fill={tone.green.background} />
          <Cursor x={x(markedAt)} width={width - AXIS_WIDTH} height={HEIGHT} />
          <Path
            d={stretches(points).map(linePath).join('')}
            fill="none"
            stroke={palette.textMuted}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path d={dots(false)} fill={palette.text} />
          <Path d={dots(true)} fill={palette.easy} />
          {markedPoint && (
            <Path d={dotPath(markedPoint, radius + 3)} fill="none" stroke={palette.text} />
          )}
          {[low, high].map((level) => (
            <AxisLabel key={level} x={width} y={y(level) + 4} textAnchor="end">
              {whole(level)}
            </AxisLabel>
          ))}
        </Svg>
      </View>
    </ChartFrame>
  );
}
