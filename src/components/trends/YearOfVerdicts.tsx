import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { VERDICT_TIERS, type Day, type Tier } from '@/engine/day';
import { daysFrom, WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import { palette, tierTone } from '@/theme';
import { endLabels, monthName, PAST_YEAR } from '@/wording/chart-text';
import { dateWithYear } from '@/wording/format';
import { TIER_WORD } from '@/wording/verdict-text';
import { AxisLabel, columnAt, touchArea, useCardWidth } from '../charts/ChartFrame';
import { NothingToShow } from '../charts/NothingToShow';
import { boxPath, dotPath, type Point } from '../charts/paths';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { useAdvisedDays } from './use-trends';
import { openWeek } from './WeekSheet';

const WEEKS_A_ROW = 26;
const LABEL_HEIGHT = 18;
/** The columns that a month's name needs on the smallest phone. */
const LABEL_WEEKS = 3;

interface Props {
  /** They start on a Monday. */
  days: readonly Day[];
}

function shapeOf(tier: Tier, centre: Point, cell: number): string {
  if (tier === 'ready') return boxPath(centre, cell * 0.8, cell * 0.8);
  if (tier === 'easy') return dotPath(centre, cell * 0.27);
  return tier === 'rest' ? boxPath(centre, cell * 0.8, cell * 0.3) : dotPath(centre, 1);
}

const tally = (days: readonly Day[], tier: Tier): string =>
  `${days.filter((day) => day.verdict.tier === tier).length} ${TIER_WORD[tier]}`;

/** Each month over the column of its first Monday, where there is room for its name. */
function monthsFrom(first: DayNumber): { name: string; column: number }[] {
  const names = daysFrom(0, WEEKS_A_ROW - 1).map((week) => monthName(first + week * WEEK_DAYS));
  return names
    .map((name, column) => ({ name, column }))
    .filter(
      ({ name, column }) => name !== names[column - 1] && name === names[column + LABEL_WEEKS - 1],
    );
}

/** `latest` outlines the last week, to show that a column is something to press. */
function HalfYear({ days, latest }: Props & { latest?: boolean }): ReactElement {
  const width = useCardWidth();
  const cell = width / WEEKS_A_ROW;
  const height = cell * WEEK_DAYS;
  const first = days[0]?.date ?? 0;
  // A press from a keyboard has no place, so it opens the week last touched, or the latest.
  const touched = useRef(WEEKS_A_ROW - 1);
  const centre = (index: number): Point => [
    (Math.floor(index / WEEK_DAYS) + 0.5) * cell,
    ((index % WEEK_DAYS) + 0.5) * cell,
  ];
  const pathOf = (tiers: readonly Tier[]): string =>
    days
      .map(({ verdict: { tier } }, index) =>
        tiers.includes(tier) ? shapeOf(tier, centre(index), cell) : '',
      )
      .join('');
  const counts = VERDICT_TIERS.map((tier) => tally(days, tier)).join(', ');
  return (
    <View>
      <Svg aria-hidden width="100%" height={LABEL_HEIGHT} viewBox={`0 0 ${width} ${LABEL_HEIGHT}`}>
        {monthsFrom(first).map(({ name, column }) => (
          <AxisLabel key={name} x={column * cell + 1} y={LABEL_HEIGHT - 6}>
            {name}
          </AxisLabel>
        ))}
      </Svg>
      <Touchable
        testID="half-year"
        aria-label={`${dateWithYear(first)} to ${dateWithYear(first + days.length - 1)}: ${counts}. Open a week`}
        onPress={() => openWeek(first + touched.current * WEEK_DAYS)}
      >
        <View
          testID="half-year-plot"
          aria-hidden
          style={touchArea}
          onStartShouldSetResponder={(event) => {
            touched.current = columnAt(event, cell, WEEKS_A_ROW);
            return false;
          }}
        >
          <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
            <Path d={pathOf(['calibrating', 'no_data'])} fill={palette.edgeStrong} />
            {VERDICT_TIERS.map((tier) => (
              <Path key={tier} d={pathOf([tier])} fill={tierTone[tier].fill} />
            ))}
            {latest && (
              <Rect
                x={width - cell - 0.5}
                y={0.5}
                width={cell}
                height={height - 1}
                rx={cell / 4}
                fill="none"
                stroke={palette.actionText}
              />
            )}
          </Svg>
        </View>
      </Touchable>
    </View>
  );
}

export const YearOfVerdicts = memo(function YearOfVerdicts({ days: judged }: Props): ReactElement {
  const days = useAdvisedDays(judged);
  const split = WEEKS_A_ROW * WEEK_DAYS;
  return (
    <Card testID="year-of-verdicts" title={`Verdicts · ${endLabels(days).join(' – ')}`}>
      {days.every((day) => day.verdict.score === null) ? (
        <NothingToShow subject="verdicts" days={days} period={PAST_YEAR} />
      ) : (
        <>
          <HalfYear days={days.slice(0, split)} />
          <HalfYear days={days.slice(split)} latest />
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
          <AppText variant="small">
            Each column is a week, with Monday at the top. Tap one to open it.
          </AppText>
        </>
      )}
    </Card>
  );
});
