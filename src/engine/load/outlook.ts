/** The 7 days ending today against the usual week: the room left, and where a session would land. */
import { usualWeekLoad } from '../verdict/baseline';
import { WEEK_DAYS, type DayNumber } from '../support/calendar';
import { hardEffortOf } from '../session/cautions';
import { unknownDay, type Day, type Past } from '../day';
import { RULES } from '../rules';
import { blockMinutes, type Session } from '../session/session';
import { exact, median } from '../support/stats';
import { balancedRange, loadPosition } from '../verdict/verdict';
import { dayLoad, intensityAt, runsOf, totalLoad } from '../readings/workouts';

const { load: LOAD, hardEffort: HARD } = RULES;

/** The load of a minute of easy running, and how many of the runner's own runs set it. */
export interface EasyPrice {
  perMinute: number;
  runs: number;
}

export type Room =
  | { kind: 'reach'; minutes: number }
  | { kind: 'spare'; minutes: number }
  | { kind: 'over'; backOn: DayNumber };

export interface LoadOutlook {
  /** The 7 days ending today, with what is recorded so far. */
  current: number;
  /** With today's session too; null when there is none, or it is done. */
  projected: number | null;
  price: EasyPrice;
  /** Null while the usual week is unknown. */
  room: Room | null;
  /** The session would leave the 7 days above the balanced range. */
  crossesTop: boolean;
}

function easyPrice(past: Past): EasyPrice {
  const intensities = past
    .slice(0, LOAD.restingDays)
    .flatMap((day) => runsOf(day).filter((run) => run !== hardEffortOf(day)?.workout))
    .filter(
      ({ reserve, minutes }) => minutes >= HARD.leastMin && (reserve ?? 0) >= LOAD.realWorkReserve,
    )
    .filter(({ reserve }) => (reserve ?? 0) < HARD.reserve)
    .slice(0, LOAD.easyRunsPriced)
    .map((run) => run.intensity);
  // The median, since a brisk run or two will be among them.
  return {
    perMinute: median(intensities) ?? LOAD.estimatedIntensity.run,
    runs: intensities.length,
  };
}

/** Quality repeats are priced at the edge between their two zones, and the rest as easy running. */
function sessionLoad({ plan, durationMin, blocks: [, main] }: Session, price: EasyPrice): number {
  if (!main || durationMin === null) return 0;
  if (plan.kind === 'walk') return durationMin * LOAD.estimatedIntensity.walk;
  if (plan.kind === 'easy') return durationMin * price.perMinute;
  const workMin = blockMinutes({ ...main, jogMinutes: 0 });
  const hard = intensityAt(RULES.session.zoneEdges[main.hrZone - 1] ?? 1);
  return workMin * hard + (durationMin - workMin) * price.perMinute;
}

/** The first later day whose 7 days are back inside the range, if nothing is added until then. */
function backInRange(today: Day, past: Past): DayNumber {
  const days = [today, ...past];
  for (let day = today.date + 1; ; day++) {
    const usual = usualWeekLoad(days) ?? 0;
    days.unshift({ ...unknownDay(day), known: true });
    if (loadPosition(totalLoad(days.slice(0, WEEK_DAYS)), usual) !== 'above') return day;
  }
}

function roomOf(today: Day, past: Past, current: number, { perMinute }: EasyPrice): Room | null {
  const usual = today.baseline.usualWeekLoad;
  if (usual === null) return null;
  const position = loadPosition(current, usual);
  if (position === 'above') return { kind: 'over', backOn: backInRange(today, past) };
  const [low, high] = balancedRange(usual);
  // Rounded towards the inside of the range, so that following the figure lands in it.
  const step = LOAD.roomStepMin;
  const minutes = Math.floor(exact((high - current) / perMinute / step)) * step;
  if (position === 'inside') return { kind: 'spare', minutes };
  const toReach = Math.ceil(exact((low - current) / perMinute / step)) * step;
  return { kind: 'reach', minutes: toReach };
}

export function loadOutlook(today: Day, past: Past, pending: Session | null): LoadOutlook {
  const current = totalLoad(past.slice(0, WEEK_DAYS - 1)) + dayLoad(today);
  const price = easyPrice(past);
  const added = pending ? sessionLoad(pending, price) : 0;
  const projected = added > 0 ? current + added : null;
  const usual = today.baseline.usualWeekLoad;
  return {
    current,
    projected,
    price,
    room: roomOf(today, past, current, price),
    crossesTop: projected !== null && usual !== null && loadPosition(projected, usual) === 'above',
  };
}

/** How many days of history the usual week needs, and how many there are. */
export function usualWeekProgress(past: Past): { days: number; needs: number } {
  const needs = LOAD.usualEndsDaysAgo[0] + WEEK_DAYS - 1 + LOAD.usualNeedsSums - 1;
  return { days: past.filter((day) => day.known).length, needs };
}
