import type { Day } from '@/engine/day';
import { RULES } from '@/engine/rules';
import {
  hrvZ,
  restingRise,
  sleepShortfall,
  statusOf,
  type FactorKind,
  type Status,
} from '@/engine/verdict/verdict';
import { bpm, decimal, duration, ms, orNone, whole } from './format';
import { loadRatioText } from './load-text';
import { FALLBACK_WINDOW, hrvAgainstAverage } from './verdict-text';

export interface Factor {
  kind: FactorKind;
  value: number | null;
  status: Status;
  /** The value with its unit. */
  figure: string;
  chip: string;
  /** How it compares, without the figure. */
  detail: string;
  text: string;
}

export const FACTOR_NAME: Record<FactorKind, string> = {
  hrv: 'HRV',
  rhr: 'Resting heart rate',
  sleep: 'Sleep',
  load: '7-day load',
};

const CHIP: Record<FactorKind, Record<Exclude<Status, 'unknown'>, string>> = {
  hrv: { ok: 'Normal', warn: 'Low', bad: 'Very low' },
  rhr: { ok: 'Normal', warn: 'Raised', bad: 'High' },
  sleep: { ok: 'Enough', warn: 'Short', bad: 'Very short' },
  load: { ok: 'Balanced', warn: 'Light', bad: 'Spike' },
};

export function usualSleepText({
  baseline: { usualSleepLow: low, usualSleepHigh: high },
}: Day): string | null {
  if (low === null || high === null) return null;
  return low === high ? duration(low) : `${duration(low)} – ${duration(high)}`;
}

function restingDetail(day: Day): string {
  const rise = restingRise(day);
  if (!day.restingHr) return 'none in the 24 hours to noon';
  const whose = day.restingHr.fromYesterday ? 'yesterday’s figure, ' : '';
  if (rise === null) return `${whose}still learning your average`;
  const gap = decimal(Math.abs(rise));
  const relation = gap === '0' ? 'level with' : `${gap} ${rise < 0 ? 'below' : 'above'}`;
  return `${whose}${relation} your average of ${orNone(day.baseline.rhrMean, bpm)}`;
}

export function sleepDetail(day: Day): string {
  if (!day.sleep) return 'none recorded last night';
  const partial =
    day.sleep.minutes < RULES.sleep.partialUnderMin ? 'short or partly recorded, ' : '';
  const short = sleepShortfall(day);
  if (short === null) return `${partial}still learning your usual night`;
  if (short > 0) return `${partial}${duration(short)} short of your usual range`;
  const longer = day.sleep.minutes > (day.baseline.usualSleepHigh ?? Infinity);
  return `${partial}${longer ? 'longer than' : 'inside'} your usual range`;
}

function describe(
  kind: FactorKind,
  day: Day,
): [value: number | null, figure: string, detail: string] {
  switch (kind) {
    case 'hrv': {
      const fallback = day.hrv ? 'still learning your average' : 'no overnight reading yet';
      return [day.hrv?.ms ?? null, orNone(day.hrv?.ms, ms), hrvAgainstAverage(day) ?? fallback];
    }
    case 'rhr':
      return [day.restingHr?.value ?? null, orNone(day.restingHr?.value, bpm), restingDetail(day)];
    case 'sleep':
      return [day.sleep?.minutes ?? null, orNone(day.sleep?.minutes, duration), sleepDetail(day)];
    case 'load': {
      const detail = loadRatioText(day.sevenDayLoad, day.baseline.usualWeekLoad);
      return [day.sevenDayLoad, whole(day.sevenDayLoad), detail];
    }
  }
}

export function factorOf(kind: FactorKind, day: Day): Factor {
  const [value, figure, detail] = describe(kind, day);
  const status = statusOf(kind, day);
  const aboveBand = kind === 'hrv' && (hrvZ(day) ?? 0) > 1;
  const unknown =
    value === null || (kind === 'load' && day.baseline.usualWeekLoad === 0)
      ? 'No data'
      : 'Learning';
  return {
    kind,
    value,
    status,
    figure,
    chip: status === 'unknown' ? unknown : aboveBand ? 'High' : CHIP[kind][status],
    detail,
    text: `${FACTOR_NAME[kind]}${value === null ? ':' : ` ${figure},`} ${detail}`,
  };
}

/** Where last night's HRV came from. */
export function hrvSourceText({ hrv, window }: Day): string | null {
  if (!hrv) return null;
  const when = !window
    ? `in ${FALLBACK_WINDOW}`
    : window.kind === 'sleep'
      ? 'while you slept'
      : 'while you were in bed';
  return hrv.samples === 1
    ? `One sample, taken ${when}.`
    : `The mean of ${hrv.samples} samples taken ${when}.`;
}
