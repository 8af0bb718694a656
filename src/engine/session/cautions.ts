/** What HRV cannot see: the reasons to think twice about a quality session. */
import { baselineValues, hrvOf } from '../verdict/baseline';
import { present } from '../support/collections';
import { CAUTIONS, type CautionKind, type Day, type Past, type Workout } from '../day';
import { meantQuality } from './outline';
import { RULES } from '../rules';
import { exact, median } from '../support/stats';
import { costsOf, restingRise, type CoSignal } from '../verdict/verdict';

const { caution: RULE, hardEffort: HARD } = RULES;

export interface HardEffort {
  why: 'long' | 'intense' | 'quality';
  workout: Workout;
}

/** Each with the figures behind it. In `body-signal`, a signal that is not a cause is null or empty. */
export type Caution =
  | { kind: 'body-signal'; restingRise: number | null; sleepMin: number | null; costs: CoSignal[] }
  | { kind: 'hard-yesterday'; effort: HardEffort }
  | { kind: 'back-from-break'; daysSinceRun: number }
  | { kind: 'low-week'; weekMean: number; longerMedian: number }
  | { kind: 'enough-quality'; days: Day[] };

export function hardEffortOf(day: Day): HardEffort | null {
  for (const workout of day.workouts) {
    const { minutes, reserve } = workout;
    const run = workout.activity === 'run';
    if (minutes < HARD.leastMin) continue;
    if (run && minutes >= HARD.longRunMin) return { why: 'long', workout };
    if (reserve !== null && reserve >= HARD.reserve) return { why: 'intense', workout };
    const brisk = reserve === null || reserve >= HARD.qualityReserve;
    if (run && brisk && meantQuality(day)) return { why: 'quality', workout };
  }
  return null;
}

function bodySignal(day: Day): Caution | null {
  const rise = restingRise(day) ?? 0;
  const sleepMin = day.sleep?.minutes ?? Infinity;
  const costs = costsOf(day);
  const raised = rise >= RULE.restingOverBpm;
  const sleepless = sleepMin < RULE.sleepUnderMin;
  if (!raised && !sleepless && costs.length < 2) return null;
  return {
    kind: 'body-signal',
    restingRise: raised ? rise : null,
    sleepMin: sleepless ? sleepMin : null,
    costs: costs.length < 2 ? [] : costs,
  };
}

function hardYesterday(_: Day, [yesterday]: Past): Caution | null {
  const effort = yesterday && hardEffortOf(yesterday);
  return effort ? { kind: 'hard-yesterday', effort } : null;
}

/** The days since a regular runner's last run, if they are at least `leastDays`. */
export function lastBreak(past: Past, leastDays: number): number | null {
  const ran = (day: Day): boolean =>
    day.workouts.some((w) => w.activity === 'run' && w.minutes >= RULE.breakRunMin);
  const last = past.findIndex(ran);
  const daysSinceRun = last + 1;
  if (daysSinceRun < leastDays || daysSinceRun > RULE.breakDays[1]) return null;
  const habit = past.slice(last, last + RULE.habitDays).filter(ran).length >= RULE.habitRuns;
  return habit ? daysSinceRun : null;
}

function backFromBreak(_: Day, past: Past): Caution | null {
  const daysSinceRun = lastBreak(past, RULE.breakDays[0]);
  return daysSinceRun === null ? null : { kind: 'back-from-break', daysSinceRun };
}

function lowWeek({ hrv, baseline: { hrvMean: weekMean } }: Day, past: Past): Caution | null {
  const others = baselineValues(past, hrvOf, Infinity).slice(RULES.hrv.baselineNights);
  const longerMedian = others.length >= RULE.lowWeekNeeds ? median(others) : null;
  if (!hrv || weekMean === null || longerMedian === null) return null;
  const low = exact(weekMean / longerMedian) <= RULE.lowWeekShare && hrv.ms < longerMedian;
  return low ? { kind: 'low-week', weekMean, longerMedian } : null;
}

function enoughQuality(_: Day, past: Past): Caution | null {
  const days = past.slice(0, RULE.recentDays).filter(hardEffortOf).reverse();
  return days.length >= RULE.recentHardDays ? { kind: 'enough-quality', days } : null;
}

const CHECKS: Record<CautionKind, (day: Day, past: Past) => Caution | null> = {
  'body-signal': bodySignal,
  'hard-yesterday': hardYesterday,
  'back-from-break': backFromBreak,
  'low-week': lowWeek,
  'enough-quality': enoughQuality,
};

export function cautionsOf(day: Day, past: Past): Caution[] {
  return CAUTIONS.map((kind) => CHECKS[kind](day, past)).filter(present);
}
