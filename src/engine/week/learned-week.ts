/** The week that the runner's own history shows, if it shows one. It is only ever a proposal. */
import { isTrainingRun, type Effort } from '../load/efforts';
import { hasKnownWorkouts, standsOutAsLong } from '../load/habits';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { plannedMinutes, type PlannedDay, type TrainingWeek } from '../runner';
import { movesNothing } from '../session/waiting';
import { daysFrom, mondayOf, WEEK_DAYS, weekdayOf, type DayNumber } from '../support/calendar';
import { groupBy } from '../support/collections';
import { clamp, exact, floorTo, median, roundTo, sum } from '../support/stats';

const { trainingWeek: RULE } = RULES;
const { stepMin } = RULES.session;
const WEEKDAYS = daysFrom(0, WEEK_DAYS - 1);

/** What one weekday has usually held, on the dates when it had a run. */
interface UsualDay {
  weekday: number;
  dates: number;
  minutes: number;
  longestRunMin: number;
  qualityShare: number;
}

function usualDay(weekday: number, allRuns: readonly Effort[]): UsualDay {
  const runs = allRuns.filter(({ date }) => weekdayOf(date) === weekday);
  const days = Array.from(groupBy(runs, ({ date }) => date).values());
  const lengths = days.map((own) => own.map(({ minutes }) => minutes));
  return {
    weekday,
    dates: days.length,
    minutes: roundTo(median(lengths.map(sum)) ?? 0, stepMin),
    longestRunMin: roundTo(median(lengths.map((own) => Math.max(...own))) ?? 0, stepMin),
    qualityShare:
      days.filter((own) => own.some(({ kind }) => kind === 'quality')).length / days.length,
  };
}

function longDayOf(days: readonly UsualDay[]): UsualDay | undefined {
  const [longest, ...others] = days
    .slice()
    .sort((a, b) => b.longestRunMin - a.longestRunMin || b.weekday - a.weekday);
  const lengths = others.map((day) => day.longestRunMin);
  return longest && standsOutAsLong(longest.longestRunMin, lengths) ? longest : undefined;
}

function qualityDaysOf(days: readonly UsualDay[]): UsualDay[] {
  const chosen: UsualDay[] = [];
  const adjacent = (a: UsualDay, b: UsualDay): boolean =>
    [1, WEEK_DAYS - 1].includes(Math.abs(a.weekday - b.weekday));
  for (const day of days.slice().sort((a, b) => b.qualityShare - a.qualityShare))
    if (day.qualityShare >= 1 / 2 && !chosen.some((other) => adjacent(day, other)))
      chosen.push(day);
  return chosen.slice(0, RULE.mostQualityDays);
}

function weekOf(runDays: readonly UsualDay[], mostMin: number): TrainingWeek {
  const long = longDayOf(runDays);
  const quality = qualityDaysOf(runDays.filter((day) => day !== long));
  const scale = Math.min(1, mostMin / sum(runDays.map(({ minutes }) => minutes)));
  return WEEKDAYS.map((weekday): PlannedDay => {
    const day = runDays.find((each) => each.weekday === weekday);
    if (!day) return { kind: 'off' };
    return {
      kind: day === long ? 'long' : quality.includes(day) ? 'quality' : 'easy',
      minutes: clamp(floorTo(day.minutes * scale, stepMin), ...RULE.validMin),
    };
  });
}

export function learnedWeek({ day, past, efforts }: Morning): TrainingWeek | null {
  const known = past
    .slice(weekdayOf(day.date))
    .slice(0, RULE.learnedFromWeeks * WEEK_DAYS)
    .filter(hasKnownWorkouts);
  const mondays = Array.from(groupBy(known, ({ date }) => mondayOf(date)))
    .filter(([, days]) => days.length === WEEK_DAYS)
    .map(([monday]) => monday);
  const runs = efforts.filter(
    (each) => isTrainingRun(each) && mondays.includes(mondayOf(each.date)),
  );
  const runDates = Array.from(new Set(runs.map(({ date }) => date)));
  const counts = mondays.map(
    (monday) => runDates.filter((date) => mondayOf(date) === monday).length,
  );
  if (counts.filter(Boolean).length < RULE.needsWeeks) return null;

  const runDays = WEEKDAYS.map((weekday) => usualDay(weekday, runs))
    .sort((a, b) => b.dates - a.dates)
    .slice(0, Math.round(median(counts) ?? 0));
  const isRightOn = (date: DayNumber): boolean =>
    runDates.includes(date) === runDays.some(({ weekday }) => weekday === weekdayOf(date));
  const holdsIn = (weeks: readonly DayNumber[]): boolean => {
    const dates = weeks.flatMap((monday) => daysFrom(monday, monday + WEEK_DAYS - 1));
    return exact(dates.filter(isRightOn).length / dates.length) >= RULE.rightShare;
  };
  // In the latest weeks too, or a habit that has just ended would still be proposed.
  if (!holdsIn(mondays) || !holdsIn(mondays.slice(0, RULE.latestWeeks))) return null;
  return weekOf(
    runDays,
    (sum(runs.map(({ minutes }) => minutes)) / mondays.length) * RULE.timesMeanWeek,
  );
}

function differs(week: TrainingWeek, learned: TrainingWeek): boolean {
  const totalMin = (days: TrainingWeek): number => sum(days.map(plannedMinutes));
  const longRunMin = (days: TrainingWeek): number => Math.max(...days.map(plannedMinutes));
  const hasLongRun = [...week, ...learned].some(({ kind }) => kind === 'long');
  const runDays = (days: TrainingWeek): string => days.map((day) => 'minutes' in day).join();
  const hasChanged = (minutesOf: typeof totalMin): boolean =>
    Math.abs(minutesOf(learned) - minutesOf(week)) >= exact(minutesOf(week) * RULE.update.share);
  return (
    runDays(week) !== runDays(learned) ||
    hasChanged(totalMin) ||
    (hasLongRun && hasChanged(longRunMin))
  );
}

export interface WeekAnswer {
  /** The first proposal has had its answer. */
  weekProposed: boolean;
  weekAnsweredOn: DayNumber | null;
}

/** The learned week, once. After that, an update to the runner's own when their habits have changed. */
export function proposedWeek(
  morning: Morning,
  { weekProposed, weekAnsweredOn }: WeekAnswer,
): TrainingWeek | null {
  const { week } = morning.runner;
  if (movesNothing(morning)) return null;
  if (!week) return weekProposed ? null : learnedWeek(morning);
  const due = morning.day.date - (weekAnsweredOn ?? -Infinity) >= RULE.update.afterDays;
  const learned = due ? learnedWeek(morning) : null;
  return learned && differs(week, learned) ? keepingOtherSports(learned, week) : null;
}

/** Only runs are learned, so the runner's days of another sport stay where no run takes them. */
export function keepingOtherSports(learned: TrainingWeek, week: TrainingWeek): TrainingWeek {
  return learned.map((day, index) =>
    day.kind === 'off' && week[index]?.kind === 'other' ? { kind: 'other' } : day,
  );
}
