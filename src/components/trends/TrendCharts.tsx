import type { ReactElement } from 'react';

import { hrvOf, type Metric } from '@/engine/verdict/baseline';
import type { Day } from '@/engine/day';
import { balancedRange, loadPosition, sleepShortfall } from '@/engine/verdict/verdict';
import { sleepOwed, weeklyMeans } from '@/engine/week/summary';
import { palette } from '@/theme';
import { seriesSummary } from '@/wording/chart-text';
import { decimal, duration, ms, whole } from '@/wording/format';
import { BALANCED_TEXT } from '@/wording/load-text';
import { DayBars } from '../charts/DayBars';
import { endsOf, LineChart, type Reading } from '../charts/LineChart';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';

interface Days {
  days: readonly Day[];
}

interface TrendProps extends Days {
  testID: string;
  title: string;
  readings: Reading[];
  format(value: number): string;
  caption: string;
  empty: { icon: IconName; title: string; text: string };
}

function Trend({
  testID,
  title,
  days,
  readings,
  format,
  caption,
  empty,
}: TrendProps): ReactElement {
  const latest = readings.filter(({ value }) => value !== null).pop()?.value ?? null;
  return (
    <Card testID={testID} title={title} value={latest === null ? undefined : format(latest)}>
      {latest === null ? (
        <EmptyState {...empty} />
      ) : (
        <>
          <LineChart
            readings={readings}
            ends={endsOf(days)}
            spoken={seriesSummary(title, readings, format)}
          />
          <AppText variant="small">{caption}</AppText>
        </>
      )}
    </Card>
  );
}

const byWeek = (days: readonly Day[], metric: Metric): Reading[] =>
  weeklyMeans(days, metric).map((value) => ({ value }));

export function HrvYear({ days }: Days): ReactElement {
  const empty = {
    icon: 'pulse',
    title: 'No HRV yet',
    text: 'Wear your Apple Watch to bed and each week appears here.',
  } as const;
  return (
    <Trend
      testID="hrv-year"
      title="HRV · year"
      days={days}
      readings={byWeek(days, hrvOf)}
      format={ms}
      caption="Each dot is one week’s average."
      empty={empty}
    />
  );
}

export function Vo2Trend({ days }: Days): ReactElement {
  const empty = {
    icon: 'speedometer',
    title: 'No VO2 max yet',
    text: 'Your watch estimates it on outdoor runs and brisk walks.',
  } as const;
  const readings = byWeek(days, (day) => day.vo2Max?.value);
  return (
    <Trend
      testID="vo2-trend"
      title="VO2 max · year"
      days={days}
      readings={readings}
      format={decimal}
      caption="Weekly averages, in ml/(kg·min)."
      empty={empty}
    />
  );
}

export function LoadTrend({ days, period }: Days & { period: string }): ReactElement {
  const empty = {
    icon: 'barbell',
    title: 'No usual week yet',
    text: 'The chart starts after a few weeks of recorded workouts.',
  } as const;
  const trained = days.some((day) => day.sevenDayLoad > 0);
  const readings = days.map(({ sevenDayLoad, baseline: { usualWeekLoad: usual } }) => ({
    value: usual !== null && trained ? sevenDayLoad : null,
    band: usual === null ? null : balancedRange(usual),
    flagged: usual !== null && loadPosition(sevenDayLoad, usual) === 'above',
  }));
  const caption = `Each dot is the load of the 7 days before it. The band is balanced: ${BALANCED_TEXT} your usual week.`;
  return (
    <Trend
      testID="load-trend"
      title={`Training load · ${period}`}
      days={days}
      readings={readings}
      format={whole}
      caption={caption}
      empty={empty}
    />
  );
}

export function SleepOwed({ days }: Days): ReactElement {
  const owed = sleepOwed(days);
  return (
    <Card
      testID="sleep-owed-week"
      title={`Sleep owed · ${days.length} nights`}
      value={owed === null ? undefined : duration(owed)}
    >
      {owed === null ? (
        <EmptyState
          icon="bed"
          title="No usual night yet"
          text="After a week of recorded sleep, short nights add up here."
        />
      ) : (
        <>
          <DayBars
            name="Minutes owed"
            fill={palette.rest}
            bars={days.map((day) => ({ day: day.date, value: sleepShortfall(day) }))}
          />
          <AppText variant="small">
            Minutes short of your usual range. A night inside it owes nothing.
          </AppText>
        </>
      )}
    </Card>
  );
}
