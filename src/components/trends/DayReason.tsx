import type { ReactElement } from 'react';

import { dayOf, hasVerdict, type Day } from '@/engine/day';
import { isUnread } from '@/engine/week/gaps';
import { useApp } from '@/state/instance';
import { tierTone } from '@/theme';
import { longDate } from '@/wording/format';
import { noVerdictText } from '@/wording/gap-text';
import { reasonOf, verdictLine } from '@/wording/verdict-text';
import { useUnread } from '../charts/use-unread';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';

/** `day` has the verdict that was told. */
export function DayReason({ day }: { day: Day }): ReactElement {
  const { read, why } = useUnread();
  const { verdict: judged } = dayOf(
    useApp((state) => state.history),
    day.date,
  );
  const { title, text } = hasVerdict(day.verdict.tier)
    ? {
        title: verdictLine(day.verdict),
        text: hasVerdict(judged.tier) ? reasonOf(day) : noVerdictText(day),
      }
    : isUnread(day, read)
      ? why
      : { title: 'No verdict', text: noVerdictText(day) };
  return (
    <Card testID="day-reason" style={layout.stackXs}>
      <AppText variant="small">{longDate(day.date)}</AppText>
      <AppText variant="heading" color={tierTone[day.verdict.tier].color}>
        {title}
      </AppText>
      <AppText>{text}</AppText>
      {judged.score !== day.verdict.score && (
        <AppText variant="small">{`Its readings have changed since, and now give: ${verdictLine(judged)}.`}</AppText>
      )}
    </Card>
  );
}
