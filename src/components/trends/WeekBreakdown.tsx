import { memo, type ReactElement } from 'react';

import { NO_VALUE } from '@/wording/format';
import { breakdownRows, weekDates } from '@/wording/week-text';
import { NothingToShow } from '../charts/NothingToShow';
import { Card } from '../ui/Card';
import { FigureTable } from '../ui/FigureTable';
import type { ClosedWeek } from './use-trends';

export const WeekBreakdown = memo(function WeekBreakdown({
  summary,
  days,
  since,
}: ClosedWeek): ReactElement {
  const rows = breakdownRows(summary, days);
  return (
    <Card testID="week-breakdown" title={`Breakdown · ${weekDates(summary.weekStart)}`}>
      {rows.every(({ value }) => value === NO_VALUE) ? (
        <NothingToShow subject="week" days={days} since={since} period="that week" />
      ) : (
        <FigureTable rows={rows} />
      )}
    </Card>
  );
});
