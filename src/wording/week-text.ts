import { WEEK_DAYS } from '@/engine/calendar';
import { RULES } from '@/engine/rules';
import { roundWhole } from '@/engine/stats';
import type { WeekSummary } from '@/engine/week';
import { count } from './format';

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
