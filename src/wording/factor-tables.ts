/** The figures behind each factor, complete enough to redo the sum by hand. */
import {
  baselineDays,
  hrvOf,
  normalBand,
  restingOf,
  sleepOf,
  usualWeekSums,
  type Metric,
} from '@/engine/verdict/baseline';
import { WEEK_DAYS } from '@/engine/support/calendar';
import type { Day } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import { RULES } from '@/engine/rules';
import { mean } from '@/engine/support/stats';
import { balancedRange, hrvZ, type FactorKind } from '@/engine/verdict/verdict';
import { heartRange } from '@/engine/readings/workouts';
import { hrvSourceText, usualSleepText } from './factor-text';
import {
  bpm,
  count,
  dateRange,
  decimal,
  duration,
  NO_VALUE,
  orNone,
  shortDate,
  signed,
  whole,
} from './format';
import { ACTIVITY_NAME, BALANCED_TEXT, priceText, workoutNotes, workoutSum } from './load-text';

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

const exactMs = (value: number): string => `${decimal(value)} ms`;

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

function hrvTables({ day, past }: Guidance): Table[] {
  const { hrvMean, hrvSd } = day.baseline;
  const band = normalBand(day.baseline);
  const rows = [
    { name: 'Last night', value: orNone(day.hrv?.ms, exactMs) },
    { name: 'Average', value: orNone(hrvMean, exactMs) },
    { name: 'Standard deviation', value: orNone(hrvSd, exactMs) },
    { name: 'Normal range', value: band ? `${decimal(band[0])}–${exactMs(band[1])}` : NO_VALUE },
    { name: 'From your average', value: orNone(hrvZ(day), (z) => `${signed(z, 2)} SD`) },
  ];
  const nights = baselineDays(past, hrvOf, RULES.hrv.baselineNights);
  return [
    { title: 'This morning', rows, note: hrvSourceText(day) },
    windowTable('Baseline nights', nights, hrvOf, exactMs),
  ];
}

function restingTables({ day, past }: Guidance): Table[] {
  const rows = [
    { name: 'Latest', value: orNone(day.restingHr?.value, bpm) },
    { name: 'Average', value: orNone(day.baseline.rhrMean, bpm) },
  ];
  const days = baselineDays(past, restingOf, RULES.restingHr.baselineDays);
  return [{ title: 'This morning', rows }, windowTable('Baseline mornings', days, restingOf, bpm)];
}

function sleepTables({ day, past }: Guidance): Table[] {
  const rows = [
    { name: 'Last night', value: orNone(day.sleep?.minutes, duration) },
    { name: 'Usual range', value: usualSleepText(day) ?? NO_VALUE },
  ];
  const nights = baselineDays(past, sleepOf, RULES.sleep.usualNights);
  return [
    { title: 'This morning', rows },
    windowTable('Nights behind the range', nights, sleepOf, duration),
  ];
}

function workoutRows(days: readonly Day[]): FigureRow[] {
  return days.flatMap(({ date: day, workouts }) =>
    workouts.map((workout) => ({
      name: `${shortDate(day)} · ${ACTIVITY_NAME[workout.activity]}`,
      value: workoutSum(workout),
      detail: workoutNotes(workout),
    })),
  );
}

function usualWeekTable({ day, past }: Guidance): Table {
  const usual = day.baseline.usualWeekLoad;
  const sums = usualWeekSums(past);
  const title = 'Weeks behind “usual”';
  if (usual === null)
    return { title, rows: [], note: 'There is not enough history for a usual week yet.' };
  // Seven sums to a row. Each row's mean, weighted by its count, gives the usual week exactly.
  const rows = Array.from({ length: Math.ceil(sums.length / WEEK_DAYS) }, (_, index) => {
    const own = sums.slice(index * WEEK_DAYS, (index + 1) * WEEK_DAYS).reverse();
    const last = day.date - RULES.load.usualEndsDaysAgo[0] - index * WEEK_DAYS;
    return {
      name: `Ending ${dateRange(last - own.length + 1, last)}`,
      value: orNone(mean(own), whole),
      detail: own.map(whole).join(', '),
    };
  });
  const totals = [
    {
      name: 'Usual week',
      value: whole(usual),
      detail: `The average of all ${count(sums.length, 'total')}`,
    },
    { name: `Balanced, ${BALANCED_TEXT}`, value: balancedRange(usual).map(whole).join('–') },
  ];
  return {
    title,
    rows: [...rows, ...totals],
    note: 'Each small figure is the total of the 7 days ending on one date.',
  };
}

function loadTables(guidance: Guidance, birthYear: number | null): Table[] {
  const { day, past, load } = guidance;
  const rows = workoutRows(past.slice(0, WEEK_DAYS));
  const { resting, max } = heartRange(day.date, past, birthYear);
  const reserve = `Your reserve now runs from a resting ${bpm(resting)} to a maximum of ${bpm(max)}, ${birthYear === null ? 'the default without a date of birth' : 'estimated from your age'}.`;
  const week =
    rows.length > 0
      ? { rows: [...rows, { name: 'Total', value: whole(day.sevenDayLoad) }], note: reserve }
      : { rows, note: 'No workouts are recorded in these days.' };
  return [
    { title: `Workouts, ${dateRange(day.date - WEEK_DAYS, day.date - 1)}`, ...week },
    {
      title: 'Today',
      rows: [
        ...workoutRows([day]),
        { name: '7 days ending today, so far', value: whole(load.current) },
      ],
      note: priceText(load.price),
    },
    usualWeekTable(guidance),
  ];
}

const TABLES = { hrv: hrvTables, rhr: restingTables, sleep: sleepTables, load: loadTables };

export function factorTables(
  kind: FactorKind,
  guidance: Guidance,
  birthYear: number | null,
): Table[] {
  return TABLES[kind](guidance, birthYear);
}
