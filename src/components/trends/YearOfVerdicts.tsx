import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { mondayOf, WEEK_DAYS, weekdayOf } from '@/engine/support/calendar';
import { VERDICT_TIERS, type Day, type Tier } from '@/engine/day';
import { palette, tierTone } from '@/theme';
import { dateWithYear } from '@/wording/format';
import { TIER_WORD } from '@/wording/verdict-text';
import { ChartFrame, useCardWidth } from '../charts/ChartFrame';
import { boxPath, dotPath, type Point } from '../charts/paths';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';

const WEEKS_A_ROW = 26;

function shapeOf(tier: Tier, centre: Point, cell: number): string {
  if (tier === 'ready') return boxPath(centre, cell * 0.8, cell * 0.8);
  if (tier === 'easy') return dotPath(centre, cell * 0.27);
  return tier === 'rest' ? boxPath(centre, cell * 0.8, cell * 0.3) : dotPath(centre, 1);
}

const tally = (days: readonly Day[], tier: Tier): string =>
  `${days.filter((day) => day.verdict.tier === tier).length} ${TIER_WORD[tier]}`;

function HalfYear({ days }: { days: readonly Day[] }): ReactElement {
  const width = useCardWidth();
  const cell = width / WEEKS_A_ROW;
  const [first, last] = [days[0]?.date ?? 0, days[days.length - 1]?.date ?? 0];
  const pathOf = (tiers: readonly Tier[]): string =>
    days
      .filter(({ verdict }) => tiers.includes(verdict.tier))
      .map(({ date: day, verdict }) => {
        const column = (mondayOf(day) - mondayOf(first)) / WEEK_DAYS;
        return shapeOf(verdict.tier, [(column + 0.5) * cell, (weekdayOf(day) + 0.5) * cell], cell);
      })
      .join('');
  const ends: [string, string] = [dateWithYear(first), dateWithYear(last)];
  return (
    <ChartFrame
      ends={ends}
      spoken={`${ends.join(' to ')}: ${VERDICT_TIERS.map((tier) => tally(days, tier)).join(', ')}.`}
    >
      <Svg width="100%" height={cell * WEEK_DAYS} viewBox={`0 0 ${width} ${cell * WEEK_DAYS}`}>
        <Path d={pathOf(['calibrating', 'no_data'])} fill={palette.edgeStrong} />
        {VERDICT_TIERS.map((tier) => (
          <Path key={tier} d={pathOf([tier])} fill={tierTone[tier].fill} />
        ))}
      </Svg>
    </ChartFrame>
  );
}

/** `days` starts on a Monday. */
export function YearOfVerdicts({ days }: { days: readonly Day[] }): ReactElement {
  const split = WEEKS_A_ROW * WEEK_DAYS;
  return (
    <Card testID="year-of-verdicts" title="A year of verdicts">
      {days.every((day) => day.verdict.score === null) ? (
        <EmptyState
          icon="calendar"
          title="No verdicts yet"
          text="Each morning’s verdict is added here."
        />
      ) : (
        <>
          <HalfYear days={days.slice(0, split)} />
          <HalfYear days={days.slice(split)} />
          <View style={layout.spaceBetween}>
            {VERDICT_TIERS.map((tier) => (
              <View key={tier} style={layout.wrap}>
                <Svg width={12} height={12} aria-hidden>
                  <Path d={shapeOf(tier, [6, 6], 14)} fill={tierTone[tier].fill} />
                </Svg>
                <AppText>{tally(days, tier)}</AppText>
              </View>
            ))}
          </View>
          <AppText variant="small">Each column is a week, with Monday at the top.</AppText>
        </>
      )}
    </Card>
  );
}
