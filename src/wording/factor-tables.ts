/** The figures behind each factor, complete enough to redo the sum by hand. */
import {
  baselineDays,
  normalBand,
  restingLike,
  sleepOf,
  usualWeekSums,
  type Metric,
} from '@/engine/verdict/baseline';
import { WEEK_DAYS } from '@/engine/support/calendar';
import type { Day } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import { measuredHrv } from '@/engine/readings/left-out';
import { RULES } from '@/engine/rules';
import { mean } from '@/engine/support/stats';
import { hrvZ, type FactorKind } from '@/engine/verdict/verdict';
import { hasRatio } from '@/engine/load/outlook';
import type { TimeZone } from '@/engine/support/time-zones';
import { weeksOf } from '@/engine/week/summary';
import { hrvSourceText, restingFigure, sdFigure, usualSleepText } from './factor-text';
import {
  bpm,
  clockTime,
  count,
  dateRange,
  decimal,
  duration,
  NO_VALUE,
  orNone,
  shortDate,
  whole,
} from './format';
import { BALANCED_TEXT, partialHistoryText, usualWeekFigures } from './load-text';
import { easyMinuteText, MAX_HR_BASIS } from './workout-text';

export interface FigureRow {
  name: string;
  value: string;
  detail?: string;
}

export interface Table {
  title: string;
  rows: FigureRow[];
  note?: string | null;
}

export const exactMs = (value: number): string => `${decimal(value, 2)} ms`;

function windowTable(
  title: string,
  days: Day[],
  metric: Metric,
  format: (value: number) => string,
): Table {
  const rows = days.map((day) => ({
    name: shortDate(day.date),
    value: orNone(metric(day), format),
  }));
  return { title, rows, note: rows.length === 0 ? 'Health has none from earlier days yet.' : null };
}

function samplesTable(day: Day, zone: TimeZone): Table[] {
  const rows = (measuredHrv(day)?.taken ?? []).map(({ at, ms, wild }) => ({
    name: clockTime(at, zone),
    value: exactMs(ms),
    detail: wild ? 'Left out: over twice the night’s median' : undefined,
  }));
  return rows.length > 0 ? [{ title: 'Last night’s samples', rows }] : [];
}

function hrvTables({ day }: Guidance, zone: TimeZone): Table[] {
  const { hrvMean, hrvSd } = day.baseline;
  const band = normalBand(day.baseline);
  const rows = [
    { name: 'Last night', value: orNone(day.hrv?.ms, exactMs) },
    { name: 'Average', value: orNone(hrvMean, exactMs) },
    { name: 'Standard deviation', value: orNone(hrvSd, exactMs) },
    { name: 'Normal range', value: band ? `${decimal(band[0], 2)}–${exactMs(band[1])}` : NO_VALUE },
    { name: 'From your average', value: orNone(hrvZ(day), sdFigure) },
  ];
  return [
    { title: 'This morning', rows, note: hrvSourceText(day) },
    ...samplesTable(day, day.sleep?.zone ?? zone),
  ];
}

function restingTables({ day, past }: Guidance): Table[] {
  const figure = (rate: number): string => `${restingFigure(day, rate)} bpm`;
  const rows = [
    { name: 'Latest', value: orNone(day.restingHr?.value, figure) },
    { name: 'Average', value: orNone(day.baseline.rhrMean, figure) },
  ];
  const days = baselineDays(past, restingLike(day), RULES.restingHr.baselineDays);
  return [
    { title: 'This morning', rows },
    windowTable('Baseline mornings', days, restingLike(day), bpm),
  ];
}

function sleepTables({ day, past }: Guidance): Table[] {
  const { sleep } = day;
  const rows = [
    {
      name: 'Last night',
      value: orNone(sleep?.minutes, duration),
      detail: sleep
        ? `${clockTime(sleep.start, sleep.zone)} to ${clockTime(sleep.end, sleep.zone)}`
        : undefined,
    },
    { name: 'Usual range', value: usualSleepText(day) ?? NO_VALUE },
  ];
  const nights = baselineDays(past, sleepOf, RULES.sleep.usualNights);
  return [
    { title: 'This morning', rows },
    windowTable('Nights behind the range', nights, sleepOf, duration),
  ];
}

function usualWeekTable({ day, past }: Guidance): Table {
  const usual = day.baseline.usualWeekLoad;
  const sums = usualWeekSums(past);
  const title = 'Weeks behind “usual”';
  if (usual === null)
    return { title, rows: [], note: 'There is not enough history for a usual week yet.' };
  // Seven sums to a row. Each row's mean, weighted by its count, gives the usual week exactly.
  const rows = weeksOf(sums).map((newestFirst, index) => {
    const own = newestFirst.reverse();
    const last = day.date - RULES.load.usualEndsDaysAgo[0] - index * WEEK_DAYS;
    return {
      name: `Ending ${dateRange(last - own.length + 1, last)}`,
      value: orNone(mean(own), whole),
      detail: own.map(whole).join(', '),
    };
  });
  const figures = usualWeekFigures(usual);
  const totals = [
    {
      name: 'Usual week',
      value: figures.usual,
      detail: `The average of all ${count(sums.length, 'total')}`,
    },
    {
      name: hasRatio(usual) ? `Balanced, ${BALANCED_TEXT}` : 'Balanced',
      value: figures.range,
    },
  ];
  return {
    title,
    rows: [...rows, ...totals],
    note: `Each small figure is the total of the 7 days ending on one date.${partialHistoryText(past)}`,
  };
}

function loadTables(guidance: Guidance): Table[] {
  const { resting, max, basis } = guidance.day.heartRange;
  const rows = [
    {
      name: 'Resting',
      value: bpm(resting),
      detail: `The median of ${RULES.load.restingDays} days`,
    },
    { name: 'Maximum', value: bpm(max), detail: MAX_HR_BASIS[basis] },
  ];
  return [
    usualWeekTable(guidance),
    { title: 'Heart-rate reserve', rows, note: easyMinuteText(guidance.habits) },
  ];
}

const TABLES = { hrv: hrvTables, rhr: restingTables, sleep: sleepTables, load: loadTables };

export function factorTables(kind: FactorKind, guidance: Guidance, zone: TimeZone): Table[] {
  return TABLES[kind](guidance, zone);
}
