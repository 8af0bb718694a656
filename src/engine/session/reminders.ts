/** Training history that no caution covers, but that a coach would bring up. It changes no session. */
import { lastBreak } from './cautions';
import type { Day, Past } from '../day';
import { RULES } from '../rules';
import { runsOf } from '../readings/workouts';

const { reminder: RULE } = RULES;

export type Reminder =
  | { kind: 'on-break'; daysSinceRun: number }
  | { kind: 'just-back'; daysOff: number }
  | { kind: 'long-run'; day: Day; minutes: number };

/** On a break, or in the first week back from one. */
export function isRebuilding(reminder: Reminder | null): boolean {
  return reminder !== null && reminder.kind !== 'long-run';
}

export function reminderOf(past: Past): Reminder | null {
  const recent = past.slice(0, RULES.caution.recentDays);
  for (const [index, day] of recent.entries()) {
    const minutes = Math.max(0, ...runsOf(day).map((run) => run.minutes));
    if (minutes >= (index === 0 ? RULES.hardEffort.longRunMin : RULE.lingeringRunMin))
      return { kind: 'long-run', day, minutes };
  }
  for (let daysAgo = 0; daysAgo <= recent.length; daysAgo++) {
    const daysSinceRun = lastBreak(past.slice(daysAgo), RULE.breakDays);
    if (daysSinceRun === null) continue;
    return daysAgo === 0
      ? { kind: 'on-break', daysSinceRun }
      : { kind: 'just-back', daysOff: daysSinceRun - 1 };
  }
  return null;
}
