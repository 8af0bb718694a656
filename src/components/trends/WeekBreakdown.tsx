import type { ReactElement } from 'react';

import type { WeekSummary } from '@/engine/week';
import { breakdownRows } from '@/wording/week-text';
import { Blank } from '../ui/Blank';
import { Figures } from '../ui/Figures';
import { Panel } from '../ui/Panel';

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
