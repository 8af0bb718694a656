import {
  array,
  boolean,
  literal,
  nullable,
  number,
  object,
  picklist,
  string,
  variant,
  type GenericSchema,
} from 'valibot';

import { CAUTIONS, FEELINGS, HRV_WINDOWS, QUALITY_STYLES, TIERS, type Day } from '@/engine/day';
import { ACTIVITIES } from '@/engine/readings/samples';

const amount = number();
const unknownOrAmount = nullable(amount);
const span = { start: amount, end: amount };
const measurement = { start: amount, value: amount };
const timedKind = picklist(['easy', 'walk']);
const verdict = object({ tier: picklist(TIERS), score: unknownOrAmount });

export const DaySchema: GenericSchema<Omit<Day, 'date'> & { day: number }> = object({
  day: amount,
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
  hrv: nullable(object({ start: amount, ms: amount, samples: amount })),
  lastWatchHrv: unknownOrAmount,
  restingHr: nullable(object({ ...measurement, fromYesterday: boolean() })),
  vo2Max: nullable(object(measurement)),
  workouts: array(
    object({
      ...span,
      activity: picklist(ACTIVITIES),
      recordedMin: amount,
      averageHr: unknownOrAmount,
      copiesDropped: amount,
      minutes: amount,
      reserve: unknownOrAmount,
      intensity: amount,
    }),
  ),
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
  verdict,
  cautions: array(picklist(CAUTIONS)),
  revised: nullable(object({ at: amount, from: verdict })),
  choice: object({
    feeling: nullable(picklist(FEELINGS)),
    plan: nullable(
      variant('kind', [
        object({ kind: literal('quality'), style: picklist(QUALITY_STYLES) }),
        object({ kind: timedKind, minutes: amount }),
        object({ kind: literal('off') }),
      ]),
    ),
    sent: nullable(object({ at: amount, kind: timedKind, minutes: amount, hrZone: amount })),
  }),
});
