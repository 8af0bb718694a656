import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasVerdict, type Day } from '@/engine/day';
import { color, corner, gap, tierTone } from '@/theme';
import { NO_VALUE, weekday, weekdayLetter } from '@/wording/format';
import { TIER_WORD, verdictLine } from '@/wording/verdict-text';
import { Words } from '../ui/AppText';

export function spokenDay(day: Day): string {
  return `${weekday(day.day)}: ${hasVerdict(day.verdict.tier) ? verdictLine(day.verdict) : 'no verdict'}`;
}

/** A lettered circle in the tier's colour, with the tier in words under it. */
export function DayCircle({ day, marked }: { day: Day; marked: boolean }): ReactElement {
  const { tier } = day.verdict;
  const judged = hasVerdict(tier);
  const { fill, ink, wash } = tierTone[tier];
  return (
    <View style={styles.day}>
      <View
        style={[
          styles.circle,
          judged && { backgroundColor: wash },
          marked && { borderColor: fill },
        ]}
      >
        <Words kind="control" ink={judged ? ink : color.textMuted} maxScale={1.2}>
          {weekdayLetter(day.day)}
        </Words>
      </View>
      <Words kind="small" maxScale={1}>
        {judged ? TIER_WORD[tier] : NO_VALUE}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: gap.hair, minHeight: 55 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: color.raised,
  },
});
