import type { Day, Sources } from '@/engine/day';
import { hasRatio } from '@/engine/load/outlook';
import { exact } from '@/engine/support/stats';
import { RULES } from '@/engine/rules';
import {
  hrvZ,
  scoreFrom,
  sleepShortfall,
  statusOf,
  type FactorKind,
  type Status,
} from '@/engine/verdict/verdict';
import {
  comparedTo,
  decimal,
  duration,
  NO_VALUE,
  orNone,
  placesFor,
  shown,
  signed,
} from './format';
import { againstUsual, loadFigures } from './load-text';
import { sourceName } from './source-text';
import { FALLBACK_WINDOW, hrvAgainstAverage, hrvFigure } from './verdict-text';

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

/** With the decimals that it takes for the gap to add up, and to lie on the chip's side of its limits. */
export function restingFigure(day: Day, value: number): string {
  const { restingHr, baseline } = day;
  const places = placesFor((each) => {
    if (!restingHr || baseline.rhrMean === null) return true;
    const rounded = {
      restingHr: { ...restingHr, value: shown(restingHr.value, each) },
      baseline: { ...baseline, rhrMean: shown(baseline.rhrMean, each) },
    };
    return statusOf('rhr', { ...day, ...rounded }) === statusOf('rhr', day);
  }, 1);
  return decimal(value, places);
}

const STRONG_OVER_Z = -RULES.hrv.okFromZ;

/** With the decimals that it takes to give the same points, and to lie on the same side of each limit. */
export function sdFigure(z: number): string {
  const limits = [RULES.hrv.badAtZ, RULES.hrv.okFromZ, STRONG_OVER_Z];
  const places = placesFor((each) => {
    const rounded = shown(z, each);
    return (
      scoreFrom(rounded, []).score === scoreFrom(z, []).score &&
      limits.every((limit) => Math.sign(rounded - limit) === Math.sign(z - limit))
    );
  }, 2);
  return `${signed(z, places)} SD`;
}

/** Names the source that is awaited, when Health has only another's reading. */
function fromAwaited({ all, chosen }: Sources): string {
  return all.length > 0 ? ` from ${sourceName(chosen)}` : '';
}

function restingDetail(day: Day): string {
  const {
    restingHr,
    baseline: { rhrMean },
  } = day;
  if (!restingHr) return `none${fromAwaited(day.restingSources)} in the 24 hours to noon`;
  const whose = restingHr.fromYesterday ? 'yesterday’s figure, ' : '';
  if (rhrMean === null) return `${whose}still learning your average`;
  const average = restingFigure(day, rhrMean);
  const gap = exact(Number(restingFigure(day, restingHr.value)) - Number(average));
  return `${whose}${comparedTo(gap)} your average of ${average} bpm`;
}

function mayBePartial({ sleep }: Day): boolean {
  return sleep !== null && sleep.minutes < RULES.sleep.partialUnderMin;
}

/** A watch that ran flat at 01:00 looks like a night of two hours, so such a night claims no debt. */
export function sleepOwedText(day: Day): string | null {
  if (mayBePartial(day)) return 'May be partly recorded';
  const owed = sleepShortfall(day);
  return owed === null ? null : `Owed ${duration(owed)}`;
}

export function sleepDetail(day: Day): string {
  if (!day.sleep) return 'none recorded last night';
  const partial = mayBePartial(day) ? 'short or partly recorded, ' : '';
  const short = sleepShortfall(day);
  if (short === null) return `${partial}still learning your usual night`;
  if (short > 0) return `${partial}${duration(short)} short of your usual range`;
  const longer = day.sleep.minutes > (day.baseline.usualSleepHigh ?? Infinity);
  return `${partial}${longer ? 'longer than' : 'inside'} your usual range`;
}

function describe(kind: FactorKind, day: Day): Pick<Factor, 'value' | 'figure' | 'detail'> {
  switch (kind) {
    case 'hrv': {
      const value = day.hrv?.ms ?? null;
      const fallback = day.hrv
        ? 'still learning your average'
        : day.leftOutHrv
          ? 'left out by you'
          : `no overnight reading yet${fromAwaited(day.hrvSources)}`;
      return {
        value,
        figure: orNone(value, (ms) => hrvFigure(day, ms)),
        detail: hrvAgainstAverage(day) ?? fallback,
      };
    }
    case 'rhr': {
      const value = day.restingHr?.value ?? null;
      return {
        value,
        figure: orNone(value, (rate) => `${restingFigure(day, rate)} bpm`),
        detail: restingDetail(day),
      };
    }
    case 'sleep':
      return {
        value: day.sleep?.minutes ?? null,
        figure: orNone(day.sleep?.minutes, duration),
        detail: sleepDetail(day),
      };
    case 'load': {
      if (day.workoutsHidden)
        return { value: null, figure: NO_VALUE, detail: 'Health has stopped sharing workouts' };
      const figures = loadFigures(day.sevenDayLoad, day.baseline.usualWeekLoad);
      return { value: day.sevenDayLoad, figure: figures.load, detail: againstUsual(day) };
    }
  }
}

function chipOf(kind: FactorKind, day: Day, value: number | null): string {
  const status = statusOf(kind, day);
  const { usualWeekLoad } = day.baseline;
  if (kind === 'hrv' && day.leftOutHrv) return 'Left out';
  if (status === 'unknown')
    return value === null || (kind === 'load' && usualWeekLoad === 0) ? 'No data' : 'Learning';
  if (kind === 'hrv' && (hrvZ(day) ?? 0) > STRONG_OVER_Z) return 'Strong';
  if (kind === 'load' && !hasRatio(usualWeekLoad)) return status === 'bad' ? 'Building' : 'Light';
  return CHIP[kind][status];
}

export function factorOf(kind: FactorKind, day: Day): Factor {
  const { value, figure, detail } = describe(kind, day);
  return {
    kind,
    value,
    status: statusOf(kind, day),
    figure,
    chip: chipOf(kind, day, value),
    detail,
    text: `${FACTOR_NAME[kind]}${value === null ? ':' : ` ${figure},`} ${detail}`,
  };
}

/** Where last night's HRV came from. */
export function hrvSourceText({ hrv, window, hrvSources: { chosen } }: Day): string | null {
  if (!hrv) return null;
  const when = !window
    ? `in ${FALLBACK_WINDOW}`
    : window.kind === 'sleep'
      ? 'while you slept'
      : 'while you were in bed';
  return `${hrv.samples === 1 ? 'One sample' : `The mean of ${hrv.samples} samples`} from ${sourceName(chosen)}, taken ${when}.`;
}
