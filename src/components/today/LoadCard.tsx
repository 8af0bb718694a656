import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Guidance } from '@/engine/guidance';
import { hasRatio } from '@/engine/load/outlook';
import { RULES } from '@/engine/rules';
import { balancedRange } from '@/engine/verdict/verdict';
import {
  dropsOutText,
  forecastName,
  tomorrowsLoad,
  loadFigures,
  loadStory,
  roomText,
} from '@/wording/load-text';
import { Mark, RangeScale, type MarkShape } from '../charts/RangeScale';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';

interface LoadMark {
  shape: MarkShape;
  name: string;
  load: number;
  usual: number;
  detail?: string | null;
}

function MarkRow({ shape, name, load, usual, detail }: LoadMark): ReactElement {
  const figures = loadFigures(load, usual);
  const sum = figures.ratio ? `${figures.load} ÷ usual ${figures.usual}` : `Range ${figures.range}`;
  return (
    <View testID={`load-${shape}`} accessible style={layout.row}>
      <Svg width={18} height={18} aria-hidden>
        <Mark shape={shape} x={9} y={9} />
      </Svg>
      <View style={layout.fill}>
        <AppText>{name}</AppText>
        <AppText variant="small">{sum}</AppText>
        {detail && <AppText variant="small">{detail}</AppText>}
      </View>
      <AppText variant="figure" maxScale={1.4}>
        {figures.ratio ?? figures.load}
      </AppText>
    </View>
  );
}

/** Tomorrow has a usual week of its own, so the scale is in ratios wherever both have one. */
function LoadScale({
  now,
  tomorrow,
  spoken,
}: {
  now: LoadMark;
  tomorrow: LoadMark;
  spoken: string;
}): ReactElement {
  const inRatios = hasRatio(now.usual) && hasRatio(tomorrow.usual);
  const range = inRatios ? RULES.load.balanced : balancedRange(now.usual);
  const marks = [now, tomorrow].map(({ shape, load, usual }) => ({
    shape,
    value: inRatios ? load / usual : load,
  }));
  const values = marks.map(({ value }) => value);
  const edge = (value: number): string => (inRatios ? `${value}×` : String(Math.round(value)));
  return (
    <RangeScale
      extent={[Math.min(range[0] - range[1] * 0.3, ...values), Math.max(range[1] * 1.3, ...values)]}
      range={range}
      rangeLabels={[edge(range[0]), edge(range[1])]}
      marks={marks}
      spoken={`${spoken}. The balanced range is ${range.map(edge).join(' to ')}.`}
    />
  );
}

export function LoadCard({ guidance }: { guidance: Guidance }): ReactElement {
  const { day } = guidance;
  const usual = day.baseline.usualWeekLoad;
  const { headline, sentence } = loadStory(guidance);
  const [forecast, room] = [tomorrowsLoad(guidance), roomText(guidance)];
  if (usual === null || !forecast) {
    return (
      <Card testID="load-card" title="Training load">
        <View>
          <AppText variant="strong">{headline}</AppText>
          <AppText>{sentence}</AppText>
        </View>
      </Card>
    );
  }
  const now: LoadMark = { shape: 'tick', name: 'Now', load: day.sevenDayLoad, usual };
  const tomorrow: LoadMark = {
    ...forecast,
    shape: 'ring',
    name: forecastName(guidance),
    detail: dropsOutText(guidance),
  };
  return (
    <Card testID="load-card" title="Training load" style={layout.stackSm}>
      <AppText>{sentence}</AppText>
      <LoadScale now={now} tomorrow={tomorrow} spoken={headline} />
      <MarkRow {...now} />
      <MarkRow {...tomorrow} />
      {room && <AppText testID="load-room">{room}</AppText>}
    </Card>
  );
}
