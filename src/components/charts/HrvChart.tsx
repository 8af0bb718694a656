import { memo, type ReactElement } from 'react';

import type { Day } from '@/engine/day';
import { nightlyHrv } from '@/engine/week/series';
import { READING_LABEL } from '@/wording/chart-text';
import { ms } from '@/wording/format';
import { ChartCard } from './ChartCard';

interface Props {
  nights: readonly Day[];
  testID: string;
  /** Heads with the latest reading and its date, in place of last night's value alone. */
  dated?: boolean;
}

/** Overnight HRV, each night against the normal range that it was judged by. */
export const HrvChart = memo(function HrvChart({ nights, testID, dated }: Props): ReactElement {
  const readings = nightlyHrv(nights);
  const range = readings.some(({ band }) => band)
    ? 'Band: normal range.'
    : 'Your normal range appears once there is a baseline.';
  return (
    <ChartCard
      testID={testID}
      title={`HRV · ${nights.length} nights`}
      subject="hrv"
      days={nights}
      period={`these ${nights.length} nights`}
      readings={readings}
      format={ms}
      label={READING_LABEL.night}
      caption={`${range}${readings.some(({ flagged }) => flagged) ? ' Amber: below.' : ''}`}
      brief={!dated}
    />
  );
});
