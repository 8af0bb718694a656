/** The rules for a week and a maximum heart rate, for storage, Settings and the command line alike. */
import {
  array,
  boolean,
  integer,
  length,
  maxValue,
  minValue,
  nullable,
  number,
  object,
  optional,
  picklist,
  pipe,
  record,
  strictObject,
  string,
  variant,
  type GenericSchema,
} from 'valibot';

import { RULES } from '@/engine/rules';
import { NEW_RUNNER, RACE_DISTANCES, RUN_KINDS, type Runner } from '@/engine/runner';
import { WEEK_DAYS } from '@/engine/support/calendar';
import type { WeekAnswer } from '@/engine/week/learned-week';

function wholeNumber([least, most]: readonly [number, number]): GenericSchema<number> {
  const message = `a whole number from ${least} to ${most}`;
  return pipe(number(message), integer(message), minValue(least, message), maxValue(most, message));
}

export const MaxHrSchema = wholeNumber(RULES.load.maxHr.valid);

const SEVEN_DAYS = `a list of ${WEEK_DAYS} days, from Monday`;

export const PlannedDaySchema = variant(
  'kind',
  [
    strictObject({ kind: picklist(['off', 'other']) }),
    strictObject({ kind: picklist(RUN_KINDS), minutes: wholeNumber(RULES.trainingWeek.validMin) }),
  ],
  'off, easy, quality, long or other',
);

export const WeekSchema = pipe(array(PlannedDaySchema, SEVEN_DAYS), length(WEEK_DAYS, SEVEN_DAYS));

const spells = array(object({ from: number(), until: nullable(number()) }));

/** The preferences are among the settings. */
export interface RunnerRecord extends Omit<Runner, 'qualityPref' | 'easyZone'>, WeekAnswer {
  /** The week as it was when it was switched off, or replaced by a learned one. */
  pausedWeek: Runner['week'];
}

export const RunnerSchema: GenericSchema<unknown, RunnerRecord> = object({
  birthYear: nullable(number()),
  maxHr: nullable(MaxHrSchema),
  week: nullable(WeekSchema),
  plans: optional(record(string(), PlannedDaySchema), {}),
  races: optional(array(object({ date: number(), distance: picklist(RACE_DISTANCES) })), []),
  illnesses: spells,
  injuries: optional(spells, []),
  weekProposed: boolean(),
  weekAnsweredOn: optional(nullable(number()), null),
  pausedWeek: nullable(WeekSchema),
});

const { qualityPref: _style, easyZone: _zone, ...untold } = NEW_RUNNER;

export const EMPTY_RUNNER: RunnerRecord = {
  ...untold,
  weekProposed: false,
  weekAnsweredOn: null,
  pausedWeek: null,
};
