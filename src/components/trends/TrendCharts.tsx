import { memo, type ReactElement } from 'react';

import type { Day } from '@/engine/day';
import { hasRatio } from '@/engine/load/outlook';
import { hrvOf } from '@/engine/verdict/baseline';
import { sleepShortfall } from '@/engine/verdict/verdict';
import { dailyLoad, weeklyMeans, weeklyPeaks } from '@/engine/week/series';
import { sleepOwed } from '@/engine/week/summary';
import { palette } from '@/theme';
import { PAST_YEAR, READING_LABEL } from '@/wording/chart-text';
import { decimal, duration, ms, NO_VALUE, whole } from '@/wording/format';
import { BALANCED_TEXT } from '@/wording/load-text';
import { ChartCard } from '../charts/ChartCard';
import { DayBars } from '../charts/DayBars';
import { NothingToShow } from '../charts/NothingToShow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export type Period = 'week' | 'year';

interface Days {
  days: readonly Day[];
}

export function HrvYear({ days }: Days): ReactElement {
  return (
    <ChartCard
      testID="hrv-year"
      title="HRV · year"
      subject="hrv"
      days={days}
      period={PAST_YEAR}
      readings={weeklyMeans(days, hrvOf)}
      format={ms}
      label={READING_LABEL.weekOfNights}
      caption="Each dot is one week."
    />
  );
}

export const Vo2Trend = memo(function Vo2Trend({ days }: Days): ReactElement {
  return (
    <ChartCard
      testID="vo2-trend"
      title="VO2 max · year"
      subject="vo2"
      days={days}
      period={PAST_YEAR}
      readings={weeklyMeans(days, (day) => day.vo2Max?.value)}
      format={decimal}
      label={READING_LABEL.weekOfEstimates}
      caption="Each dot is one week, in ml/(kg·min)."
    />
  );
});

export const LoadTrend = memo(function LoadTrend({
  days,
  period,
}: Days & { period: Period }): ReactElement {
  const year = period === 'year';
  const readings = year ? weeklyPeaks(dailyLoad(days)) : dailyLoad(days);
  const inRatios = days.some(({ baseline }) => hasRatio(baseline.usualWeekLoad));
  const caption = [
    year ? 'Each dot is a week’s peak 7-day load.' : 'Each dot is the load of the 7 days up to it.',
    `The band is balanced${inRatios ? `: ${BALANCED_TEXT}` : ' for'} your usual week.`,
    readings.some(({ flagged }) => flagged) &&
      `Amber: above it${year ? ' at some point that week' : ''}.`,
  ];
  return (
    <ChartCard
      testID="load-trend"
      title={`Training load · ${period}`}
      subject="load"
      days={days}
      period={year ? PAST_YEAR : `these ${days.length} days`}
      readings={readings}
      format={whole}
      label={year ? READING_LABEL.peakLoad : READING_LABEL.load}
      caption={caption.filter(Boolean).join(' ')}
    />
  );
});

export const SleepOwed = memo(function SleepOwed({ days }: Days): ReactElement {
  const owed = sleepOwed(days);
  const bars = days.map((day) => ({ day: day.date, value: sleepShortfall(day) }));
  const unknown = bars.some(({ value }) => value === null)
    ? ` One marked ${NO_VALUE} is unknown, and is not counted.`
    : '';
  return (
    <Card
      testID="sleep-owed-week"
      title={`Sleep owed · ${days.length} nights`}
      value={owed === null ? undefined : duration(owed)}
    >
      {owed === null ? (
        <NothingToShow subject="sleep" days={days} period={`these ${days.length} nights`} />
      ) : (
        <>
          <DayBars name="Minutes owed" fill={palette.rest} bars={bars} />
          <AppText variant="small">
            {`Minutes short of your usual range. A night inside it owes nothing.${unknown}`}
          </AppText>
        </>
      )}
    </Card>
  );
});
