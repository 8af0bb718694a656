import {
  array,
  boolean,
  nullable,
  number,
  object,
  optional,
  picklist,
  string,
  type GenericSchema,
} from 'valibot';

import { HRV_WINDOWS, MAX_HR_BASES, TIERS, type Day } from '@/engine/day';
import { ACTIVITIES } from '@/engine/readings/samples';

const amount = number();
const unknownOrAmount = nullable(amount);
const span = { start: amount, end: amount };
const measurement = { start: amount, value: amount };
const sources = object({ all: array(string()), chosen: nullable(string()) });
const hrv = nullable(
  object({
    start: amount,
    ms: amount,
    samples: amount,
    taken: array(object({ at: amount, ms: amount, wild: boolean() })),
  }),
);

export const VerdictSchema = object({ tier: picklist(TIERS), score: unknownOrAmount });

export const DaySchema: GenericSchema<unknown, Day> = object({
  date: amount,
  known: boolean(),
  sleep: nullable(
    object({
      ...span,
      zone: string(),
      minutes: amount,
      stages: nullable(object({ rem: amount, core: amount, deep: amount })),
    }),
  ),
  window: nullable(
    object({ start: amount, kind: picklist(HRV_WINDOWS), spans: array(object(span)) }),
  ),
  hrv,
  leftOutHrv: hrv,
  hrvSources: sources,
  otherHrv: optional(array(object({ source: string(), hrv, leftOutHrv: hrv })), []),
  hrvFromSleepSource: optional(boolean(), false),
  recentHrvSource: optional(nullable(string()), null),
  restingHr: nullable(object({ ...measurement, fromYesterday: boolean() })),
  restingSources: sources,
  otherRestingHr: optional(array(object({ source: string(), ...measurement })), []),
  workouts: array(
    object({
      ...span,
      activity: picklist(ACTIVITIES),
      recordedMin: amount,
      averageHr: unknownOrAmount,
      hardestHr: optional(unknownOrAmount, null),
      copiesDropped: amount,
      minutes: amount,
      reserve: unknownOrAmount,
      intensity: amount,
    }),
  ),
  workoutsHidden: boolean(),
  vo2Max: nullable(object(measurement)),
  heartRange: object({ resting: amount, max: amount, basis: picklist(MAX_HR_BASES) }),
  lastRun: nullable(object({ date: amount, regular: boolean() })),
  lastHrvNight: optional(nullable(object({ date: amount, source: string() })), null),
  baseline: object({
    hrvMean: unknownOrAmount,
    hrvSd: unknownOrAmount,
    nightsUsed: amount,
    rhrMean: unknownOrAmount,
    usualSleepLow: unknownOrAmount,
    usualSleepHigh: unknownOrAmount,
    usualWeekLoad: unknownOrAmount,
  }),
  sevenDayLoad: amount,
  verdict: VerdictSchema,
});
