/** What the app knows about the runner, beyond Health's samples and the daily log. */
import type { Feeling } from './log';
import type { DayNumber } from './support/calendar';

export const QUALITY_STYLES = ['intervals', 'tempo'] as const;
export type QualityStyle = (typeof QUALITY_STYLES)[number];

export const ZONES: readonly number[] = [1, 2, 3, 4, 5];

export const RUN_KINDS = ['easy', 'quality', 'long'] as const;
export type RunKind = (typeof RUN_KINDS)[number];

/** `other` is another sport. */
export type PlannedDay = { kind: 'off' | 'other' } | { kind: RunKind; minutes: number };

export const plannedMinutes = (day: PlannedDay): number => ('minutes' in day ? day.minutes : 0);

/** Seven days, from Monday. */
export type TrainingWeek = readonly PlannedDay[];

export const RACE_DISTANCES = ['5k', '10k', 'half', 'marathon', 'ultra'] as const;

export interface Race {
  date: DayNumber;
  distance: (typeof RACE_DISTANCES)[number];
}

/** The feelings that last until the runner clears them. */
export const AILMENTS = ['unwell', 'injured'] as const;
export type Ailment = (typeof AILMENTS)[number];

export const isAilment = (feeling: Feeling | null): feeling is Ailment =>
  feeling === 'unwell' || feeling === 'injured';

/** Of illness or injury. */
export interface Spell {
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
  illnesses: readonly Spell[];
  injuries: readonly Spell[];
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

/** On that date or after it. One that has passed is kept only to know its run for a race. */
export function nextRace({ races }: Pick<Runner, 'races'>, date: DayNumber): Race | null {
  return races.find((race) => race.date >= date) ?? null;
}

export type Ailments = Pick<Runner, 'illnesses' | 'injuries'>;

export function spellOn(spells: readonly Spell[], date: DayNumber): Spell | null {
  return spells.find(({ from, until }) => from <= date && date < (until ?? Infinity)) ?? null;
}

/** Illness comes first, since it rules out more. */
export function ailmentOn({ illnesses, injuries }: Ailments, date: DayNumber): Ailment | null {
  return spellOn(illnesses, date) ? 'unwell' : spellOn(injuries, date) ? 'injured' : null;
}

/** Saying either twice, or taking it back on the same day, leaves no trace. */
function withSpell(spells: readonly Spell[], date: DayNumber, holds: boolean): readonly Spell[] {
  if (holds === (spellOn(spells, date) !== null)) return spells;
  const earlier = spells.filter(({ from }) => from < date);
  const latest = earlier[earlier.length - 1];
  if (!latest || (latest.until ?? Infinity) < date)
    return holds ? [...earlier, { from: date, until: null }] : earlier;
  return [...earlier.slice(0, -1), { from: latest.from, until: holds ? null : date }];
}

export const SPELLS_OF = { unwell: 'illnesses', injured: 'injuries' } as const;

export function withAilment<T extends Ailments>(
  runner: T,
  ailment: Ailment,
  date: DayNumber,
  holds: boolean,
): T {
  const key = SPELLS_OF[ailment];
  return { ...runner, [key]: withSpell(runner[key], date, holds) };
}

/** Unwell and Injured each begin their own spell. Good and Tired end both. */
export function afterFeeling<T extends Ailments>(runner: T, date: DayNumber, feeling: Feeling): T {
  if (isAilment(feeling)) return withAilment(runner, feeling, date, true);
  return AILMENTS.reduce((told, ailment) => withAilment(told, ailment, date, false), runner);
}

/** The date can go back, over the date line or with the clock. A spell that lasts then still holds. */
export function asOfToday<T extends Ailments>(runner: T, today: DayNumber): T {
  const held = (spells: readonly Spell[]): Spell[] =>
    spells.map(({ from, until }) => ({
      from: until === null ? Math.min(from, today) : from,
      until,
    }));
  return { ...runner, illnesses: held(runner.illnesses), injuries: held(runner.injuries) };
}
