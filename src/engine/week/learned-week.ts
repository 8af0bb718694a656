/** The week that the runner's own history shows. It is only ever a proposal. */
import { isRun, type Effort } from '../load/efforts';
import { standsOutAsLong } from '../load/habits';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { PlannedDay, TrainingWeek } from '../runner';
import { daysFrom, mondayOf, WEEK_DAYS, weekdayOf } from '../support/calendar';
import { groupBy } from '../support/collections';
import { clamp, median, roundTo, sum } from '../support/stats';

const { trainingWeek: RULE } = RULES;

function usualDay(runs: readonly Effort[], weeks: number): PlannedDay {
  const days = Array.from(groupBy(runs, ({ date }) => date).values());
  if (days.length < weeks / 2) return { kind: 'off' };
  const middle = median(days.map((own) => sum(own.map(({ minutes }) => minutes)))) ?? 0;
  const quality = days.filter((own) => own.some(({ kind }) => kind === 'quality'));
  return {
    kind: quality.length >= days.length / 2 ? 'quality' : 'easy',
    minutes: clamp(roundTo(middle, RULES.session.stepMin), ...RULE.validMin),
  };
}

export function learnedWeek({ day, efforts }: Morning): TrainingWeek | null {
  const monday = mondayOf(day.date);
  const runs = efforts.filter(
    (each) =>
      isRun(each) && each.date < monday && monday - each.date <= RULE.learnedFromWeeks * WEEK_DAYS,
  );
  const weeks = new Set(runs.map(({ date }) => mondayOf(date))).size;
  if (weeks < RULE.needsWeeks) return null;

  const byWeekday = groupBy(runs, ({ date }) => weekdayOf(date));
  const week = daysFrom(0, WEEK_DAYS - 1).map((weekday) =>
    usualDay(byWeekday.get(weekday) ?? [], weeks),
  );
  const lengths = week.map((each) => (each.kind === 'off' ? 0 : each.minutes));
  const [longest, ...others] = lengths.filter(Boolean).sort((a, b) => b - a);
  if (longest === undefined) return null;
  if (standsOutAsLong(longest, others))
    week[lengths.lastIndexOf(longest)] = { kind: 'long', minutes: longest };
  return week;
}
