/** The runner's own week, and this week's days. */
import type { Guidance } from '@/engine/guidance';
import type { SessionKind } from '@/engine/log';
import { plannedMinutes, type PlannedDay, type TrainingWeek } from '@/engine/runner';
import { isRunning, sameOutline } from '@/engine/session/outline';
import { mondayOf, type DayNumber } from '@/engine/support/calendar';
import { sum } from '@/engine/support/stats';
import type { Training } from '@/engine/week/this-week';
import { capitalised, count, dayBy, duration, weekday } from './format';
import { causeText } from './reason-text';
import { KIND_NAME, lengthText, sessionPhrase } from './session-text';

export const KIND_WORD: Record<SessionKind, string> = {
  race: 'Race',
  quality: 'Quality',
  long: 'Long',
  easy: 'Easy',
  walk: 'Walk',
  other: 'Other',
  off: 'Off',
};

/** For a narrow cell: "45m", "1h50". */
export function shortLength(minutes: number): string {
  return lengthText(Math.round(minutes)).replace('min', 'm').replace(/ /g, '');
}

/** Monday is 0. */
export const weekdayName = (index: number): string => weekday(mondayOf(0) + index);

const STATE_TEXT: Record<Training['state'], string> = {
  run: 'done',
  planned: 'planned',
  'gave-way': 'gave way',
  moved: 'moved here',
};

export function trainingText({ kind, minutes, state }: Training): string {
  const name = KIND_NAME[kind].toLowerCase();
  return minutes === 0 ? name : `${name}, ${duration(minutes)}, ${STATE_TEXT[state]}`;
}

export function weekTotal(week: TrainingWeek): string {
  const runs = week.map(plannedMinutes).filter(Boolean);
  return runs.length === 0
    ? 'No runs'
    : `${count(runs.length, 'run')}, ${duration(sum(runs))} in all`;
}

function plannedDayText(day: PlannedDay): string {
  return 'minutes' in day ? `${day.kind} ${lengthText(day.minutes)}` : day.kind;
}

/** A line for each weekday that differs. */
export function weekChanges(own: TrainingWeek, proposed: TrainingWeek): string[] {
  return proposed.flatMap((day, index) => {
    const [before, after] = [plannedDayText(own[index] ?? day), plannedDayText(day)];
    return before === after ? [] : `${weekdayName(index)}: ${after}, was ${before}`;
  });
}

/** What the rules make of today or a coming day. */
export function dayAheadText(guidance: Guidance, date: DayNumber): string {
  const ahead = guidance.forecast[date - guidance.day.date - 1];
  const morning = ahead?.morning ?? guidance;
  const { session, reason, movedFrom } = (ahead ?? guidance).recommendation;
  if (!morning.planned) return 'Nothing is planned, so the morning’s verdict picks the session.';
  if (!isRunning(morning.planned) && reason.kind === 'planned') return 'No run will be suggested.';
  if (sameOutline(morning.planned, session.outline))
    return ahead ? 'After a good night, it goes ahead as planned.' : 'It goes ahead as planned.';
  const phrase = sessionPhrase(session);
  if (reason.kind === 'chosen') return `You chose ${phrase} in Adjust.`;
  const cause =
    movedFrom === null
      ? causeText(reason, morning)
      : `${capitalised(dayBy(movedFrom, guidance.day.date))}’s session moves here`;
  // The cause is worded from that day, where "yesterday" and "in 2 days" mean other dates.
  const from = ahead && movedFrom === null ? `As of ${weekday(date)}: ` : '';
  return `${from}${cause}, so it becomes ${phrase}.`;
}
