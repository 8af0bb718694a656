import type { ReactElement } from 'react';

import { hasVerdict, type Day } from '@/engine/day';
import { isUnread } from '@/engine/week/gaps';
import { advisedVerdict } from '@/engine/week/summary';
import { useApp } from '@/state/instance';
import { tierTone } from '@/theme';
import { longDate } from '@/wording/format';
import { noVerdictText } from '@/wording/gap-text';
import { reasonOf, verdictLine } from '@/wording/verdict-text';
import { useUnread } from '../charts/use-unread';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';

export function DayReason({ day }: { day: Day }): ReactElement {
  const { read, why } = useUnread();
  const advised = useApp(({ log }) => advisedVerdict(day, log));
  const { title, text } = hasVerdict(day.verdict.tier)
    ? { title: verdictLine(day.verdict), text: reasonOf(day) }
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
      {advised.tier !== day.verdict.tier && (
        <AppText variant="small">{`On the day it read: ${verdictLine(advised)}.`}</AppText>
      )}
    </Card>
  );
}
