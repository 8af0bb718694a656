import type { ReactElement } from 'react';

import type { Day } from '@/engine/day';
import { gapOf, type Subject } from '@/engine/week/gaps';
import { gapText } from '@/wording/gap-text';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { useUnread } from './use-unread';

const ICONS: Record<Subject, IconName> = {
  verdicts: 'calendar',
  hrv: 'pulse',
  sleep: 'bed',
  load: 'barbell',
  vo2: 'speedometer',
  week: 'list',
};

export interface Scope {
  subject: Subject;
  days: readonly Day[];
  /** For a week that has closed, the days from then to today. */
  since?: readonly Day[];
  /** The days in words, as in "these 14 nights". */
  period: string;
}

/** The empty state of every card that looks back over some days. */
export function NothingToShow({ subject, days, since, period }: Scope): ReactElement {
  const { read, why } = useUnread();
  const gap = gapOf(subject, days, read, since);
  return (
    <EmptyState
      icon={ICONS[subject]}
      {...(gap === 'unread' ? why : gapText(gap, subject, period))}
    />
  );
}
