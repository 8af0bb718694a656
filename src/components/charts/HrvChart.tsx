import type { ReactElement } from 'react';

import { normalBand } from '@/engine/verdict/baseline';
import type { Day } from '@/engine/day';
import { seriesSummary } from '@/wording/chart-text';
import { ms, orNone } from '@/wording/format';
import { EmptyState } from '../ui/EmptyState';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { endsOf, LineChart } from './LineChart';

/** Overnight HRV, each night against the normal range that it was judged by. */
export function HrvChart({
  nights,
  testID,
}: {
  nights: readonly Day[];
  testID: string;
}): ReactElement {
  const title = `HRV · ${nights.length} nights`;
  const readings = nights.map((night) => {
    const [value, band] = [night.hrv?.ms ?? null, normalBand(night.baseline)];
    return { value, band, flagged: value !== null && band !== null && value < band[0] };
  });
  if (readings.every(({ value }) => value === null)) {
    return (
      <Card testID={testID} title={title}>
        <EmptyState
          icon="pulse"
          title={`No HRV in these ${nights.length} nights`}
          text="Each night that an Apple Watch records appears here."
        />
      </Card>
    );
  }
  const { value, band } = readings[readings.length - 1] ?? {};
  const amber = readings.some(({ flagged }) => flagged) ? ' Amber: below.' : '';
  const caption = band
    ? `Band: normal range.${amber}`
    : `Your normal range appears once there is a baseline.${amber}`;
  return (
    <Card testID={testID} title={title} value={orNone(value, ms)} style={layout.stackSm}>
      <LineChart
        readings={readings}
        ends={endsOf(nights)}
        spoken={`${seriesSummary(title, readings, ms)} ${caption}`}
      />
      <AppText variant="small">{caption}</AppText>
    </Card>
  );
}
