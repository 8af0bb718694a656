import type { ReactElement } from 'react';

import type { WeekSummary } from '@/engine/week/summary';
import { breakdownRows } from '@/wording/week-text';
import { EmptyState } from '../ui/EmptyState';
import { FigureTable } from '../ui/FigureTable';
import { Card } from '../ui/Card';

export function WeekBreakdown({ week }: { week: WeekSummary }): ReactElement {
  return (
    <Card testID="week-breakdown" title="Weekly breakdown">
      {week.load === null ? (
        <EmptyState
          icon="list"
          title="No full week yet"
          text="It appears on Sunday evening, with your first summary."
        />
      ) : (
        <FigureTable rows={breakdownRows(week)} />
      )}
    </Card>
  );
}
