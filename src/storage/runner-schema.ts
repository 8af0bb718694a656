/** The rules for a week and a maximum heart rate, for storage, Settings and the command line alike. */
import {
  array,
  boolean,
  integer,
  length,
  literal,
  maxValue,
  minValue,
  nullable,
  number,
  object,
  picklist,
  pipe,
  variant,
  type GenericSchema,
} from 'valibot';

import { RULES } from '@/engine/rules';
import { RUN_KINDS, type Runner } from '@/engine/runner';
import { WEEK_DAYS } from '@/engine/support/calendar';

function wholeNumber([least, most]: readonly [number, number]): GenericSchema<number> {
  const message = `a whole number from ${least} to ${most}`;
  return pipe(number(message), integer(message), minValue(least, message), maxValue(most, message));
}

export const MaxHrSchema = wholeNumber(RULES.load.maxHr.valid);

const SEVEN_DAYS = `a list of ${WEEK_DAYS} days, from Monday`;

export const WeekSchema = pipe(
  array(
    variant(
      'kind',
      [
        object({ kind: literal('off') }),
        object({ kind: picklist(RUN_KINDS), minutes: wholeNumber(RULES.trainingWeek.validMin) }),
      ],
      'off, easy, quality or long',
    ),
    SEVEN_DAYS,
  ),
  length(WEEK_DAYS, SEVEN_DAYS),
);

/** The preferences are among the settings. */
export interface RunnerRecord extends Omit<Runner, 'qualityPref' | 'easyZone'> {
  /** The learned week is proposed once. */
  weekProposed: boolean;
  /** The week as it was when it was switched off. */
  pausedWeek: Runner['week'];
}

export const RunnerSchema: GenericSchema<unknown, RunnerRecord> = object({
  birthYear: nullable(number()),
  maxHr: nullable(MaxHrSchema),
  week: nullable(WeekSchema),
  illnesses: array(object({ from: number(), until: nullable(number()) })),
  weekProposed: boolean(),
  pausedWeek: nullable(WeekSchema),
});
