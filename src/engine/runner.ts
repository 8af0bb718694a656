/** What the app knows about the runner, beyond Health's samples and the daily log. */
import type { DayNumber } from './support/calendar';

export const QUALITY_STYLES = ['intervals', 'tempo'] as const;
export type QualityStyle = (typeof QUALITY_STYLES)[number];

export const ZONES: readonly number[] = [1, 2, 3, 4, 5];

export const RUN_KINDS = ['easy', 'quality', 'long'] as const;
export type RunKind = (typeof RUN_KINDS)[number];

/** `other` is another sport. */
export type PlannedDay = { kind: 'off' | 'other' } | { kind: RunKind; minutes: number };

/** Seven days, from Monday. */
export type TrainingWeek = readonly PlannedDay[];

export const RACE_DISTANCES = ['5k', '10k', 'half', 'marathon', 'ultra'] as const;

export interface Race {
  date: DayNumber;
  distance: (typeof RACE_DISTANCES)[number];
}

export interface Illness {
  from: DayNumber;
  /** The first day of feeling better; null until the runner says so. */
  until: DayNumber | null;
}

export interface Runner {
  qualityPref: QualityStyle;
  easyZone: number;
  birthYear: number | null;
  /** The runner's own figure. */
  maxHr: number | null;
  week: TrainingWeek | null;
  /** Changes to one date alone. */
  plans: Readonly<Record<DayNumber, PlannedDay>>;
  /** Oldest first, as are the two below. Only the last can still lie ahead. */
  races: readonly Race[];
  illnesses: readonly Illness[];
  injuries: readonly Illness[];
}

export const NEW_RUNNER: Runner = {
  qualityPref: 'intervals',
  easyZone: 2,
  birthYear: null,
  maxHr: null,
  week: null,
  plans: {},
  races: [],
  illnesses: [],
  injuries: [],
};

export function illnessOn(illnesses: readonly Illness[], date: DayNumber): Illness | null {
  return illnesses.find(({ from, until }) => from <= date && date < (until ?? Infinity)) ?? null;
}

/** Saying either twice, or taking it back on the same day, leaves no trace. */
export function withUnwell(
  illnesses: readonly Illness[],
  date: DayNumber,
  unwell: boolean,
): readonly Illness[] {
  if (unwell === (illnessOn(illnesses, date) !== null)) return illnesses;
  const earlier = illnesses.filter(({ from }) => from < date);
  const latest = earlier[earlier.length - 1];
  if (!latest || (latest.until ?? Infinity) < date)
    return unwell ? [...earlier, { from: date, until: null }] : earlier;
  return [...earlier.slice(0, -1), { from: latest.from, until: unwell ? null : date }];
}
