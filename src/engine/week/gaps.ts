/** Why a run of days has nothing to show. Every card asks here, so that they all answer alike. */
import { hasVerdict, type Day } from '../day';
import type { DateRange } from '../support/calendar';

export type Gap =
  /** Health may well have it. */
  | 'unread'
  /** History had not begun, or what was recorded has too little behind it to be judged. */
  | 'too-early'
  | 'nothing-recorded'
  /** The days since have what these lack, so there is nothing to wait for or to put right. */
  | 'over'
  | 'workouts-hidden';

const RECORDED = {
  verdicts: (day) => day.hrv !== null,
  hrv: (day) => day.hrv !== null,
  sleep: (day) => day.sleep !== null,
  load: (day) => day.workouts.length > 0,
  vo2: (day) => day.vo2Max !== null,
  week: (day) => day.hrv !== null || day.sleep !== null || day.workouts.length > 0,
} satisfies Record<string, (day: Day) => boolean>;

export type Subject = keyof typeof RECORDED;

/** `read` is the days that Health has answered for. A later one may be stored without its night. */
export function isUnread(day: Day, read: DateRange): boolean {
  if (day.date > read.last) return day.hrv === null && day.leftOutHrv === null;
  return day.date < read.first && !day.known;
}

function hasFigure(subject: Subject, day: Day): boolean {
  return subject === 'verdicts' ? hasVerdict(day.verdict.tier) : RECORDED[subject](day);
}

export function gapOf(
  subject: Subject,
  days: readonly Day[],
  read: DateRange,
  since: readonly Day[] = [],
): Gap {
  if (days.some((day) => isUnread(day, read))) return 'unread';
  if (subject === 'load' && days.some((day) => day.workoutsHidden)) return 'workouts-hidden';
  if (since.some((day) => hasFigure(subject, day))) return 'over';
  const begun = days.some((day) => day.known);
  return !begun || days.some(RECORDED[subject]) ? 'too-early' : 'nothing-recorded';
}
