import type { ReactElement } from 'react';

import type { WeekSummary } from '@/engine/week/summary';
import { breakdownRows } from '@/wording/week-text';
import { Blank } from '../ui/EmptyState';
import { Figures } from '../ui/FigureTable';
import { Panel } from '../ui/Card';

export function WeekBreakdown({ week }: { week: WeekSummary }): ReactElement {
  return (
    <Panel testID="week-breakdown" title="Weekly breakdown">
      {week.load === null ? (
        <Blank
          icon="list"
          title="No full week yet"
          text="It appears on Sunday evening, with your first summary."
        />
      ) : (
        <Figures rows={breakdownRows(week)} />
      )}
    </Panel>
  );
}
