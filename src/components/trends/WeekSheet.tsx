import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEEK_DAYS, yearOf, type DayNumber } from '@/engine/support/calendar';
import { weekOf } from '@/engine/week/summary';
import { useApp } from '@/state/instance';
import { palette } from '@/theme';
import { weekDates } from '@/wording/week-text';
import { useAnnouncement } from '../ui/announce';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { openSheet } from '../ui/sheet';
import { Touchable } from '../ui/Touchable';
import { yearStart } from './use-trends';
import { VerdictStrip } from './VerdictStrip';

function Week({ first }: { first: DayNumber }): ReactElement {
  const history = useApp((state) => state.history);
  const today = useApp((state) => state.today);
  const [monday, setMonday] = useState(first);
  const dates = `${weekDates(monday)} ${yearOf(monday + WEEK_DAYS - 1)}`;
  const announce = useAnnouncement(dates);

  function arrow(name: 'Earlier' | 'Later', to: DayNumber): ReactElement {
    const disabled = to < yearStart(today) || to > today;
    return (
      <Touchable
        testID={`${name.toLowerCase()}-week`}
        aria-label={`${name} week`}
        repeatable
        disabled={disabled}
        onPress={() => {
          announce();
          setMonday(to);
        }}
        style={styles.arrow}
      >
        <Icon
          name={to < monday ? 'chevron-back' : 'chevron-forward'}
          size={24}
          color={disabled ? palette.edgeStrong : palette.actionText}
        />
      </Touchable>
    );
  }

  return (
    <VerdictStrip
      days={weekOf(history, monday).filter(({ date }) => date <= today)}
      heading={
        <View style={layout.row}>
          {arrow('Earlier', monday - WEEK_DAYS)}
          <AppText variant="strong" aria-live="polite" style={[layout.fill, layout.centreText]}>
            {dates}
          </AppText>
          {arrow('Later', monday + WEEK_DAYS)}
        </View>
      }
    />
  );
}

/** A column of the year is narrower than a thumb, so the sheet can step to the weeks beside it. */
export function openWeek(monday: DayNumber): void {
  openSheet({
    title: 'A week of verdicts',
    testID: 'week-sheet',
    content: <Week first={monday} />,
  });
}

const styles = StyleSheet.create({ arrow: { alignItems: 'center', justifyContent: 'center' } });
