import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isUnread } from '@/engine/week/gaps';
import { space, tierTone } from '@/theme';
import {
  judgedDays,
  missingDaysText,
  recoveryText,
  runsText,
  weekDates,
} from '@/wording/week-text';
import { NothingToShow } from '../charts/NothingToShow';
import { useUnread } from '../charts/use-unread';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import type { ClosedWeek } from './use-trends';

export const WeekSummaryCard = memo(function WeekSummaryCard(week: ClosedWeek): ReactElement {
  const { summary, runs, days, since } = week;
  const { read } = useUnread();
  const unreadDays = days.filter((day) => isUnread(day, read)).length;
  const counts = [
    ['Hard', summary.hardDays, tierTone.ready],
    ['Easy', summary.easyDays, tierTone.easy],
    ['Rest', summary.restDays, tierTone.rest],
  ] as const;
  const ran = runs !== null && runs.hardDays + runs.easyDays > 0;
  return (
    <Card testID="week-summary" title={`Week of ${weekDates(summary.weekStart)}`}>
      {judgedDays(summary) === 0 ? (
        <>
          <NothingToShow subject="verdicts" days={days} since={since} period="that week" />
          {ran && <AppText style={layout.centreText}>{runsText(runs)}</AppText>}
        </>
      ) : (
        <>
          <View style={layout.stackXs}>
            <AppText variant="small">Days advised by your verdicts</AppText>
            <View style={styles.counts}>
              {counts.map(([name, count, { color }]) => (
                <View key={name} accessible style={[layout.inset, styles.count]}>
                  <AppText variant="display" color={color} maxScale={1.5}>
                    {count}
                  </AppText>
                  <AppText variant="label" maxScale={1.3}>
                    {name}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
          <View style={layout.stackXs}>
            {(ran || unreadDays === 0) && <AppText variant="control">{runsText(runs)}</AppText>}
            <AppText>
              {[recoveryText(summary), missingDaysText(summary, unreadDays)]
                .filter(Boolean)
                .join(' ')}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: space.sm },
  count: { flex: 1, alignItems: 'center', paddingHorizontal: 0 },
});
