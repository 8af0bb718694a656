import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { WEEK_DAYS } from '@/engine/support/calendar';
import type { Guidance } from '@/engine/guidance';
import { balancedRange } from '@/engine/verdict/verdict';
import { dayLoad } from '@/engine/readings/workouts';
import { decimal } from '@/wording/format';
import {
  BALANCED_TEXT,
  loadStory,
  partialHistoryText,
  ratioText,
  roomText,
} from '@/wording/load-text';
import { DayBars } from '../charts/DayBars';
import { Mark, RangeScale, type MarkShape } from '../charts/RangeScale';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { Card, SectionTitle } from '../ui/Card';
import { AppText } from '../ui/AppText';

interface LoadMark {
  shape: MarkShape;
  name: string;
  value: number;
}

function marksOf({ day, load }: Guidance): LoadMark[] {
  const marks: LoadMark[] = [{ shape: 'tick', name: 'Up to yesterday', value: day.sevenDayLoad }];
  if (day.workouts.length > 0)
    marks.push({ shape: 'dot', name: 'Today, as recorded', value: load.current });
  if (load.projected !== null)
    marks.push({ shape: 'ring', name: 'Today, with the session', value: load.projected });
  return marks;
}

function LoadScale({ marks, usual }: { marks: LoadMark[]; usual: number }): ReactElement {
  const range = balancedRange(usual);
  const values = marks.map(({ value }) => value);
  const [least, most] = [Math.min(range[0] / 2, ...values), Math.max(range[1] * 1.3, ...values)];
  const edge = (load: number): string => `${decimal(load / usual)}×`;
  const spoken = marks.map(
    ({ name, value }) => `${name}: ${ratioText(value, usual)} your usual week.`,
  );
  return (
    <View style={layout.stackXs}>
      <RangeScale
        extent={[least, most]}
        range={range}
        rangeLabels={[edge(range[0]), edge(range[1])]}
        marks={marks}
        spoken={`${spoken.join(' ')} Balanced is ${BALANCED_TEXT}.`}
      />
      {marks.map(({ shape, name, value }) => (
        <View key={shape} testID={`load-${shape}`} accessible style={layout.row}>
          <Svg width={18} height={18} aria-hidden>
            <Mark shape={shape} x={9} y={9} />
          </Svg>
          <View style={[layout.spaceBetween, layout.fill]}>
            <AppText style={layout.shrink}>{name}</AppText>
            <AppText variant="figure">{ratioText(value, usual)}</AppText>
          </View>
        </View>
      ))}
      <AppText variant="small">Each mark is a 7-day total. Green is your balanced range.</AppText>
    </View>
  );
}

export function LoadCard({ guidance }: { guidance: Guidance }): ReactElement {
  const { day, past } = guidance;
  const usual = day.baseline.usualWeekLoad;
  const { headline, sentence } = loadStory(guidance);
  const [room, partial] = [roomText(guidance), partialHistoryText(guidance)];
  const bars = past
    .slice(0, WEEK_DAYS)
    .reverse()
    .map((each) => ({ day: each.date, value: each.known ? dayLoad(each) : null }));
  return (
    <Card
      testID="load-card"
      title="Training load"
      value={ratioText(day.sevenDayLoad, usual) ?? undefined}
    >
      <View>
        <AppText variant="strong">{headline}</AppText>
        <AppText>{sentence}</AppText>
      </View>
      {usual ? <LoadScale marks={marksOf(guidance)} usual={usual} /> : null}
      {day.sevenDayLoad > 0 && <DayBars name="Load on each of the last 7 days" bars={bars} />}
      {room && (
        <View testID="load-room" style={[layout.inset, layout.stackXs]}>
          <SectionTitle>Room today</SectionTitle>
          <AppText>{room}</AppText>
        </View>
      )}
      {partial && <Note icon="information-circle">{partial}</Note>}
    </Card>
  );
}
