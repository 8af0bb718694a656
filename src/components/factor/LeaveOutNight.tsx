import type { ReactElement } from 'react';

import type { Day } from '@/engine/day';
import { advisor } from '@/state/instance';
import { decimal } from '@/wording/format';
import { saved } from '../shell/save';
import { Button } from '../ui/Button';

/** Leaves last night's HRV out, or puts it back. */
export function LeaveOutNight({ day, label }: { day: Day; label?: string }): ReactElement | null {
  const { hrv, leftOutHrv } = day;
  if (!hrv && !leftOutHrv) return null;
  return (
    <Button
      testID={leftOutHrv ? 'put-back-night' : 'leave-out-night'}
      variant="secondary"
      icon={leftOutHrv ? 'arrow-undo' : 'close-circle'}
      label={
        leftOutHrv
          ? `Put back ${label ?? 'last night'}’s ${decimal(leftOutHrv.ms)} ms`
          : 'That reading was wrong'
      }
      onPress={() => saved(advisor.leaveOutNight(day.date, !leftOutHrv))}
    />
  );
}
