import { WEEK_DAYS } from '@/engine/support/calendar';
import { RULES } from '@/engine/rules';
import { roundWhole } from '@/engine/support/stats';
import type { PeriodFigures, WeekSummary } from '@/engine/week/summary';
import type { FigureRow } from './factor-tables';
import { count, duration, ms, orNone, whole } from './format';

export function judgedDays({ hardDays, easyDays, restDays }: WeekSummary): number {
  return hardDays + easyDays + restDays;
}

export function weekCountsText({ hardDays, easyDays, restDays }: WeekSummary): string {
  return `${hardDays} hard, ${easyDays} easy and ${count(restDays, 'rest day')}`;
}

export function missingDaysText(week: WeekSummary): string | null {
  const missing = WEEK_DAYS - judgedDays(week);
  return missing === 0 ? null : `${count(missing, 'day')} had no verdict.`;
}

export function recoveryText({ avgScore, prior }: WeekSummary): string | null {
  if (avgScore === null) return null;
  const score = roundWhole(avgScore);
  if (prior.avgScore === null) return `Recovery averaged ${score}.`;
  const change = score - roundWhole(prior.avgScore);
  const relation =
    change === 0 ? 'level with' : `${Math.abs(change)} ${change < 0 ? 'below' : 'above'}`;
  return `Recovery averaged ${score}, ${relation} the ${RULES.week.comparedWeeks} weeks before.`;
}

export function breakdownRows(week: WeekSummary): FigureRow[] {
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
  return [
    row('Average HRV', 'avgHrv', ms),
    row('Load a week', 'load', whole),
    row('Average sleep', 'avgSleepMin', duration),
    row('Bedtime regularity', 'sleepRegularityMin', (minutes) => `± ${duration(minutes)}`),
  ];
}
