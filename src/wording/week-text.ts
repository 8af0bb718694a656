import type { Day } from '@/engine/day';
import { WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import { RULES } from '@/engine/rules';
import { roundWhole } from '@/engine/support/stats';
import { hrvOf, sleepOf, type Metric } from '@/engine/verdict/baseline';
import { onlyDayWith } from '@/engine/week/series';
import type { PeriodFigures, WeekRuns, WeekSummary } from '@/engine/week/summary';
import type { FigureRow } from './factor-tables';
import {
  capitalised,
  comparedTo,
  count,
  dateRange,
  duration,
  listOf,
  ms,
  orNone,
  shortDate,
  whole,
} from './format';

export function weekDates(monday: DayNumber): string {
  return dateRange(monday, monday + WEEK_DAYS - 1);
}

export function judgedDays({ hardDays, easyDays, restDays }: WeekSummary): number {
  return hardDays + easyDays + restDays;
}

export function weekCountsText({ hardDays, easyDays, restDays }: WeekSummary): string {
  return `Advised: ${hardDays} hard, ${easyDays} easy and ${count(restDays, 'rest day')}`;
}

export function runsText(runs: WeekRuns | null): string {
  if (runs === null) return 'Health is not sharing workouts, so your runs are unknown.';
  const { hardDays, easyDays } = runs;
  const parts = [
    ...(hardDays > 0 ? [`hard on ${count(hardDays, 'day')}`] : []),
    ...(easyDays > 0 ? [`easy on ${count(easyDays, 'day')}`] : []),
  ];
  return parts.length === 0 ? 'No runs were recorded.' : `You ran ${listOf(parts)}.`;
}

export function missingDaysText(week: WeekSummary, unreadDays = 0): string | null {
  const missing = WEEK_DAYS - judgedDays(week) - unreadDays;
  const lines = [
    missing > 0 && `${count(missing, 'day')} had no verdict.`,
    unreadDays > 0 &&
      `${count(unreadDays, 'day')} ${unreadDays === 1 ? 'is' : 'are'} not read yet.`,
  ];
  return lines.filter(Boolean).join(' ') || null;
}

export function recoveryText(week: WeekSummary): string | null {
  const { avgScore, prior } = week;
  if (avgScore === null) return null;
  const score = roundWhole(avgScore);
  const opening = `${judgedDays(week) === 1 ? 'Your one verdict scored' : 'Recovery averaged'} ${score}`;
  if (prior.avgScore === null) return `${opening}.`;
  const change = score - roundWhole(prior.avgScore);
  return `${opening}, ${comparedTo(change)} the ${RULES.week.comparedWeeks} weeks before.`;
}

export function breakdownRows(week: WeekSummary, days: readonly Day[]): FigureRow[] {
  const row = (
    name: string,
    figure: keyof PeriodFigures,
    format: (value: number) => string,
  ): FigureRow => {
    const before = week.prior[figure];
    const detail =
      before === null
        ? undefined
        : `${format(before)} in the ${RULES.week.comparedWeeks} weeks before`;
    return { name, value: orNone(week[figure], format), detail };
  };
  const nightly = (noun: string, metric: Metric): string => {
    const night = onlyDayWith(days, metric);
    return night === undefined
      ? `Average ${noun}`
      : `${capitalised(noun)}, night to ${shortDate(night)}`;
  };
  return [
    row(nightly('HRV', hrvOf), 'avgHrv', ms),
    row('Load a week', 'load', whole),
    row(nightly('sleep', sleepOf), 'avgSleepMin', duration),
    row('Bedtime regularity', 'sleepRegularityMin', (minutes) => `± ${duration(minutes)}`),
  ];
}
