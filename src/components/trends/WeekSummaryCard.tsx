import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEEK_DAYS } from '@/engine/support/calendar';
import type { WeekSummary } from '@/engine/week/summary';
import { space, tierTone } from '@/theme';
import { dateRange } from '@/wording/format';
import { judgedDays, missingDaysText, recoveryText } from '@/wording/week-text';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';

export function WeekSummaryCard({ week }: { week: WeekSummary }): ReactElement {
  const counts = [
    ['Hard', week.hardDays, tierTone.ready],
    ['Easy', week.easyDays, tierTone.easy],
    ['Rest', week.restDays, tierTone.rest],
  ] as const;
  return (
    <Card
      testID="week-summary"
      title={`Week of ${dateRange(week.weekStart, week.weekStart + WEEK_DAYS - 1)}`}
    >
      {judgedDays(week) === 0 ? (
        <EmptyState
          icon="calendar"
          title="No summary yet"
          text="It appears on Sunday evening, once the week has a verdict."
        />
      ) : (
        <>
          <View style={styles.counts}>
            {counts.map(([name, days, { color }]) => (
              <View key={name} accessible style={[layout.inset, styles.count]}>
                <AppText variant="display" color={color} maxScale={1.5}>
                  {days}
                </AppText>
                <AppText variant="label" maxScale={1.3}>
                  {name}
                </AppText>
              </View>
            ))}
          </View>
          <AppText>{[recoveryText(week), missingDaysText(week)].filter(Boolean).join(' ')}</AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: space.sm },
  count: { flex: 1, alignItems: 'center', paddingHorizontal: 0 },
});
