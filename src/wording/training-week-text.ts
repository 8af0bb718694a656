/** The runner's own week, and this week's days. */
import { plannedMinutes, type PlannedDay, type TrainingWeek } from '@/engine/runner';
import { mondayOf } from '@/engine/support/calendar';
import { sum } from '@/engine/support/stats';
import type { Training } from '@/engine/week/this-week';
import { count, duration, weekday } from './format';
import { KIND_NAME } from './session-text';

export const PLANNED_LABEL: Record<PlannedDay['kind'], string> = {
  off: 'Off',
  easy: 'Easy',
  quality: 'Quality',
  long: 'Long',
  other: 'Other',
};

/** Monday is 0. */
export const weekdayName = (index: number): string => weekday(mondayOf(0) + index);

const STATE_TEXT: Record<Training['state'], string> = {
  run: 'done',
  planned: 'planned',
  'gave-way': 'gave way',
  moved: 'moved here',
};

export function trainingText({ kind, minutes, state }: Training): string {
  return kind === 'off'
    ? 'day off'
    : `${KIND_NAME[kind].toLowerCase()}, ${duration(minutes)}, ${STATE_TEXT[state]}`;
}

export function weekTotal(week: TrainingWeek): string {
  const runs = week.map(plannedMinutes).filter(Boolean);
  return runs.length === 0
    ? 'No runs'
    : `${count(runs.length, 'run')}, ${duration(sum(runs))} in all`;
}
