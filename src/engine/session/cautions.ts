/** What one night's HRV cannot see: the reasons to think twice about a quality session. */
import type { Past } from '../day';
import type { Effort } from '../load/efforts';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { DAY, type DayNumber } from '../support/calendar';
import { present } from '../support/collections';
import { clamp, exact, median } from '../support/stats';
import { localDay } from '../support/time-zones';
import { baselineValues, hrvLike, restingLike } from '../verdict/baseline';
import { costsOf, type CoSignal } from '../verdict/verdict';
import { isRebuilding, type Comeback } from './time-off';

const { caution: RULE } = RULES;

export type BodySign =
  | { kind: 'cost'; signal: CoSignal }
  | { kind: 'resting'; overBpm: number }
  | { kind: 'sleep'; minutes: number }
  | { kind: 'hrv'; ms: number };

/** Each with the figures behind it. `lastDay` is the last date on which it holds. */
export type Caution =
  | { kind: 'after-unwell'; lastDay: DayNumber }
  | {
      kind: 'after-race';
      ended: DayNumber;
      lastDay: DayNumber;
      noRunThrough: DayNumber;
      effort: Effort;
    }
  | { kind: 'after-injury'; comeback: Comeback; noRunThrough: DayNumber }
  | { kind: 'body-signal'; signs: BodySign[] }
  | { kind: 'hard-yesterday'; effort: Effort }
  | { kind: 'back-from-break'; comeback: Comeback }
  | { kind: 'low-week'; hrv: { week: number; usual: number } | null; restDays: number }
  | { kind: 'enough-quality'; efforts: Effort[] };

function afterUnwell(morning: Morning): Caution | null {
  const left = morning.comebacks
    .filter(({ cause }) => cause === 'illness')
    .map(({ day, days }) => days - day);
  if (morning.feeling === 'unwell' || left.length === 0) return null;
  return { kind: 'after-unwell', lastDay: morning.day.date + Math.max(...left) };
}

function firstHalfAfter(cause: Comeback['cause'], { comebacks }: Morning): Comeback | undefined {
  return comebacks.find((each) => each.cause === cause && each.half === 'first');
}

/** No run follows a day with one. */
function afterInjury(morning: Morning): Caution | null {
  const comeback = morning.feeling === 'injured' ? null : firstHalfAfter('injury', morning);
  const noRunThrough = (morning.day.lastRun?.date ?? 0) + 1;
  return comeback ? { kind: 'after-injury', comeback, noRunThrough } : null;
}

/** An ultra can end on a later date than the one that it counts on. */
function dateEnded({ date, start, end }: Effort, past: Past): DayNumber {
  const zone = past.find((day) => day.date <= date && day.sleep)?.sleep?.zone;
  return (
    date + (zone ? localDay(end, zone) - localDay(start, zone) : Math.floor((end - start) / DAY))
  );
}

function afterRace({ day, past, efforts }: Morning): Caution | null {
  const rule = RULE.afterRace;
  const holding = efforts
    .filter(({ raceSized }) => raceSized)
    .map((effort) => {
      const { minutes, reserve } = effort;
      const ended = dateEnded(effort, past);
      const days = clamp(Math.ceil(exact(minutes / rule.minutesADay)), ...rule.days);
      const gentle = (reserve ?? 1) < rule.halvedUnder && minutes < rule.neverHalvedFromMin;
      const lastDay = ended + (gentle ? Math.ceil(days / 2) : days);
      const noRunThrough = ended + (minutes >= rule.noRunFromMin ? rule.noRunDays : 0);
      return { kind: 'after-race' as const, effort, ended, lastDay, noRunThrough };
    })
    .filter(({ lastDay }) => lastDay >= day.date)
    .sort((a, b) => b.lastDay - a.lastDay);
  return holding.find(({ noRunThrough }) => noRunThrough >= day.date) ?? holding[0] ?? null;
}

function longerMedian(values: readonly number[]): number | null {
  return values.length >= RULE.medianNeeds ? median(values) : null;
}

function bodySignal(morning: Morning): Caution | null {
  const { day, past } = morning;
  const { hrv, restingHr, sleep } = day;
  const usualResting = restingHr && longerMedian(baselineValues(past, restingLike(day), Infinity));
  const usualHrv =
    hrv && (longerMedian(baselineValues(past, hrvLike(day), Infinity)) ?? day.baseline.hrvMean);
  const overBpm = restingHr && usualResting !== null ? exact(restingHr.value - usualResting) : 0;
  // Coming back always reads as a spike, which says nothing about the body.
  const costs = costsOf(day).filter((signal) => signal !== 'load' || !isRebuilding(morning));

  const signs = new Map<string, BodySign>();
  for (const signal of costs)
    if (costs.length > 1 || signal === 'rhr') signs.set(signal, { kind: 'cost', signal });
  if (overBpm >= RULE.restingOverMedianBpm) signs.set('rhr', { kind: 'resting', overBpm });
  if (sleep && sleep.minutes < RULE.sleepUnderMin)
    signs.set('sleep', { kind: 'sleep', minutes: sleep.minutes });
  if (hrv && usualHrv !== null && hrv.ms > usualHrv * RULE.hrvTimesMedian)
    signs.set('hrv', { kind: 'hrv', ms: hrv.ms });
  return signs.size > 0 ? { kind: 'body-signal', signs: Array.from(signs.values()) } : null;
}

function hardYesterday({ day, efforts }: Morning): Caution | null {
  const effort = efforts.find(({ date, kind }) => date === day.date - 1 && kind !== 'easy');
  return effort ? { kind: 'hard-yesterday', effort } : null;
}

function backFromBreak(morning: Morning): Caution | null {
  const comeback = firstHalfAfter('break', morning);
  return comeback ? { kind: 'back-from-break', comeback } : null;
}

function restDaysIn(past: Past): number {
  return past
    .slice(0, RULE.recentDays + 1)
    .filter(({ verdict }) => verdict.score !== null)
    .slice(0, RULE.restVerdicts.of)
    .filter(({ verdict }) => verdict.tier === 'rest').length;
}

function lowWeek({ day, past }: Morning): Caution | null {
  const week = day.baseline.hrvMean;
  const nights = day.hrv ? baselineValues(past, hrvLike(day), Infinity) : [];
  const usual = longerMedian(nights.slice(RULES.hrv.baselineNights));
  const low =
    day.hrv &&
    week !== null &&
    usual !== null &&
    exact(week / usual) <= RULE.lowWeekShare &&
    day.hrv.ms < usual;

  const restDays = restDaysIn(past);
  if (!low && restDays < RULE.restVerdicts.count) return null;
  return { kind: 'low-week', hrv: low ? { week, usual } : null, restDays };
}

function enoughQuality({ day, efforts }: Morning): Caution | null {
  const recent = efforts
    .filter(({ kind, date }) => kind === 'quality' && day.date - date <= RULE.recentDays)
    .filter(({ date }, index, all) => date !== all[index - 1]?.date)
    .reverse();
  return recent.length >= RULE.recentQuality ? { kind: 'enough-quality', efforts: recent } : null;
}

const CAUTIONS = [
  afterUnwell,
  afterInjury,
  afterRace,
  bodySignal,
  hardYesterday,
  backFromBreak,
  lowWeek,
  enoughQuality,
];

/** Everything that holds, whatever the verdict, in the order in which it is told. */
export function cautionsOf(morning: Morning): Caution[] {
  return CAUTIONS.map((rule) => rule(morning)).filter(present);
}
