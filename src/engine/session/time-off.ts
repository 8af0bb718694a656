/** Breaks, injuries and illnesses, and the graded return that follows each. */
import type { Day } from '../day';
import { minutesRunOn } from '../load/habits';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { spellOn, type Runner } from '../runner';
import { WEEK_DAYS, type DayNumber } from '../support/calendar';
import { clamp, exact } from '../support/stats';
import { statusOf } from '../verdict/verdict';

const { timeOff: RULE } = RULES;

/** After the first run back. It covers the longest return, and all the days behind the usual week. */
const REMEMBERED_DAYS = RULE.returnDays.break[1];

type MinutesRun = Morning['minutesRun'];

export interface TimeOff {
  cause: 'break' | 'injury' | 'illness';
  from: DayNumber;
  /** The first day of the return; null while the time off lasts. */
  backOn: DayNumber | null;
  /** The usual week's load before it. */
  usualLoad?: number | null;
}

export interface Comeback extends TimeOff {
  /** From 1. Until the first run back, each day is the first. */
  day: number;
  days: number;
  half: 'first' | 'second';
}

function comebackOn(off: TimeOff, date: DayNumber): Comeback {
  const backOn = off.backOn ?? date;
  const [least, most] = RULE.returnDays[off.cause];
  const [day, days] = [date - backOn + 1, clamp(backOn - off.from, least, most)];
  return { ...off, day, days, half: day <= Math.ceil(days / 2) ? 'first' : 'second' };
}

const isUnderWay = ({ day, days }: Comeback): boolean => day >= 1 && day <= days;

/** The last days hold a small share of the running that was usual before them. */
function hasBarelyRun(minutesRun: MinutesRun): boolean {
  const { breakDays, breakShare } = RULE;
  const { habitDays, habitRuns } = RULES.caution;
  const { runMin } = RULES.effort;
  const recent = { minutes: 0, days: 0, runs: 0 };
  const usual = { minutes: 0, days: 0, runs: 0 };
  for (let ago = 0; ago < breakDays + habitDays; ago++) {
    const minutes = minutesRun[ago];
    if (typeof minutes !== 'number') break;
    const period = ago < breakDays ? recent : usual;
    period.minutes += minutes;
    period.days++;
    if (minutes >= runMin) period.runs++;
  }
  return (
    usual.runs >= habitRuns &&
    recent.minutes < exact((usual.minutes / usual.days) * breakDays * breakShare)
  );
}

/** The first day of a break that has begun by this morning; Infinity if none has. */
function breakFrom({ date, lastRun }: Day, minutesRun: MinutesRun, returning: boolean): DayNumber {
  const stopped = lastRun?.regular && date - lastRun.date > RULE.breakDays;
  // A return has little running by design, so during one only a full stop counts.
  const slowed = !returning && hasBarelyRun(minutesRun);
  return Math.min(stopped ? lastRun.date + 1 : Infinity, slowed ? date - RULE.breakDays : Infinity);
}

function firstRunBack(
  { backOn }: TimeOff,
  { date, lastRun }: Day,
  injuries: Runner['injuries'],
): DayNumber | null {
  // One holiday jog, with no other run in the week after it, began no return.
  if (backOn !== null) return backOn === lastRun?.date && date - backOn > WEEK_DAYS ? null : backOn;
  // With no run ever in Health, or workouts hidden, the first run back would never be seen.
  const ranYesterday = lastRun === null || lastRun.date === date - 1;
  return ranYesterday && !spellOn(injuries, date - 1) ? date - 1 : null;
}

/** From yesterday morning's breaks and injuries to this morning's. */
export function timeOffOn(
  day: Day,
  minutesRun: MinutesRun,
  { injuries }: Runner,
  before: readonly TimeOff[],
): TimeOff[] {
  const { date } = day;
  const all = before
    .map((off) => ({ ...off, backOn: firstRunBack(off, day, injuries) }))
    .filter(({ backOn }) => date - (backOn ?? date) < REMEMBERED_DAYS);
  const returns = all.filter(({ backOn }) => backOn !== null);
  const lasting = all.find(({ backOn }) => backOn === null);

  const { usualWeekLoad: usualLoad } = day.baseline;
  const injury = spellOn(injuries, date);
  if (injury)
    return [
      ...returns,
      { from: injury.from, backOn: null, usualLoad, ...lasting, cause: 'injury' },
    ];
  const returning = returns.some((off) => isUnderWay(comebackOn(off, date)));
  const from = lasting || day.workoutsHidden ? Infinity : breakFrom(day, minutesRun, returning);
  return from === Infinity ? all : [...returns, { cause: 'break', from, backOn: null, usualLoad }];
}

/** Takes days newest first, from today. */
export function timeOffOf(days: readonly Day[], runner: Runner): TimeOff[] {
  const minutesRun = days.map(minutesRunOn);
  return days.reduceRight<TimeOff[]>(
    (before, day, index) => timeOffOn(day, minutesRun.slice(index + 1), runner, before),
    [],
  );
}

/** Every return under way, the one that asks for most care first. */
export function comebacksOf({
  day,
  runner,
  timeOff,
}: Pick<Morning, 'day' | 'runner' | 'timeOff'>): Comeback[] {
  // An illness ends when the runner says so, not with a run.
  const illnesses = runner.illnesses
    .filter(({ until }) => until !== null)
    .map(({ from, until }): TimeOff => ({ cause: 'illness', from, backOn: until }));
  return [...timeOff, ...illnesses]
    .map((off) => comebackOn(off, day.date))
    .filter(isUnderWay)
    .sort((a, b) => Number(b.half === 'first') - Number(a.half === 'first') || b.days - a.days);
}

/**
 * Time off drags the usual week down, and a range around that would shrink the very return. So the
 * week from before stands in for it, or none does after so long that it has been lost. 0 without any.
 */
export function usualBeforeTimeOff({ day, timeOff }: Morning): number {
  const usuals = timeOff.map(({ from, backOn, usualLoad }) =>
    (backOn ?? day.date) - from > RULE.returnDays.break[1] ? Infinity : (usualLoad ?? 0),
  );
  return Math.max(0, ...usuals);
}

/** The load is above a usual week that a week or more of time off has lowered. */
export function isRebuilding({ day, timeOff }: Morning): boolean {
  return (
    statusOf('load', day) === 'bad' &&
    timeOff.some(({ from, backOn }) => backOn !== null && backOn - from >= WEEK_DAYS)
  );
}
