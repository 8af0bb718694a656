/** The nights that the runner can leave out or put back. */
import type { Guidance } from '@/engine/guidance';
import { measuredHrv } from '@/engine/readings/left-out';
import { hrvFrom } from '@/engine/readings/sources';
import { RULES } from '@/engine/rules';
import type { DayNumber } from '@/engine/support/calendar';
import { baselineDays, hrvLike, outlierOf } from '@/engine/verdict/baseline';
import { exactMs } from './factor-tables';
import { shortDate } from './format';

export const NIGHT_NOTE = {
  counted: null,
  outlier: 'Unusually high',
  'left-out': 'Left out',
  older: 'Older than your baseline',
};

export interface NightRow {
  date: DayNumber;
  daysAgo: number;
  name: string;
  value: string;
  state: keyof typeof NIGHT_NOTE;
}

/** Last night and every night of its source that is recent enough for a baseline, newest first. */
export function nightRows({ day, past }: Guidance): NightRow[] {
  const counted = [day, ...baselineDays(past, hrvLike(day), RULES.hrv.baselineNights)];
  const outlier = outlierOf(day, past);
  return [day, ...past.slice(0, RULES.baselineWithinDays)].flatMap((night): NightRow[] => {
    const reading = hrvFrom(night, day.hrvSources.chosen);
    const hrv = measuredHrv(reading);
    if (!hrv) return [];
    const { date } = night;
    const name = night === day ? 'Last night' : shortDate(date);
    const row = { date, daysAgo: day.date - date, name, value: exactMs(hrv.ms) };
    if (reading?.leftOutHrv) return [{ ...row, state: 'left-out' }];
    if (date === outlier?.date) return [{ ...row, state: 'outlier' }];
    return [{ ...row, state: counted.includes(night) ? 'counted' : 'older' }];
  });
}
