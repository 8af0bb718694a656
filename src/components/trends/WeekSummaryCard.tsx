import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEEK_DAYS } from '@/engine/support/calendar';
import type { WeekSummary } from '@/engine/week/summary';
import { gap, tierTone } from '@/theme';
import { dateRange } from '@/wording/format';
import { judgedDays, missingDaysText, recoveryText } from '@/wording/week-text';
import { Blank } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Card';
import { Words } from '../ui/AppText';

export function WeekSummaryCard({ week }: { week: WeekSummary }): ReactElement {
  const counts = [
    ['Hard', week.hardDays, tierTone.ready],
    ['Easy', week.easyDays, tierTone.easy],
    ['Rest', week.restDays, tierTone.rest],
  ] as const;
  return (
    <Panel
      testID="week-summary"
      title={`Week of ${dateRange(week.weekStart, week.weekStart + WEEK_DAYS - 1)}`}
    >
      {judgedDays(week) === 0 ? (
        <Blank
          icon="calendar"
          title="No summary yet"
          text="It appears on Sunday evening, once the week has a verdict."
        />
      ) : (
        <>
          <View style={styles.counts}>
            {counts.map(([name, days, { ink }]) => (
              <View key={name} accessible style={[layout.sunk, styles.count]}>
                <Words kind="display" ink={ink} maxScale={1.5}>
                  {days}
                </Words>
                <Words kind="label" maxScale={1.3}>
                  {name}
                </Words>
              </View>
            ))}
          </View>
          <Words>{[recoveryText(week), missingDaysText(week)].filter(Boolean).join(' ')}</Words>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: gap.tight },
  count: { flex: 1, alignItems: 'center', paddingHorizontal: 0 },
});
