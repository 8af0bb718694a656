import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasVerdict, type Day } from '@/engine/day';
import { palette, radii, size, space, tierTone } from '@/theme';
import { NO_VALUE, weekday, weekdayLetter } from '@/wording/format';
import { TIER_WORD, verdictLine } from '@/wording/verdict-text';
import { AppText } from '../ui/AppText';

export function spokenDay(day: Day): string {
  return `${weekday(day.date)}: ${hasVerdict(day.verdict.tier) ? verdictLine(day.verdict) : 'no verdict'}`;
}

/** A lettered circle in the tier's colour, with the tier in words under it. */
export function DayCircle({ day, marked }: { day: Day; marked: boolean }): ReactElement {
  const { tier } = day.verdict;
  const judged = hasVerdict(tier);
  const { fill, color, background } = tierTone[tier];
  return (
    <View style={styles.day}>
      <View
        style={[
          styles.circle,
          judged && { backgroundColor: background },
          marked && { borderColor: fill },
        ]}
      >
        <AppText variant="control" color={judged ? color : palette.textMuted} maxScale={1.2}>
          {weekdayLetter(day.date)}
        </AppText>
      </View>
      <AppText variant="small" maxScale={1}>
        {judged ? TIER_WORD[tier] : NO_VALUE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: space.xs, minHeight: 55 },
  circle: {
    width: size.dayCircle,
    height: size.dayCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.raised,
  },
});
