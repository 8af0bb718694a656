import {
  array,
  literal,
  nullable,
  number,
  object,
  picklist,
  variant,
  type GenericSchema,
} from 'valibot';

import { EFFORT_MARKS, type LogEntry } from '@/engine/log';
import { ACTIVITIES } from '@/engine/readings/samples';
import { QUALITY_STYLES } from '@/engine/runner';
import { VerdictSchema } from './day-schema';

const span = { start: number(), end: number() };
const timedKind = picklist(['easy', 'long', 'walk']);

const outline = variant('kind', [
  object({
    kind: literal('quality'),
    style: picklist(QUALITY_STYLES),
    minutes: nullable(number()),
  }),
  object({ kind: timedKind, minutes: number() }),
  object({ kind: picklist(['off', 'other', 'race']) }),
]);

export const OfferSchema = object({
  verdict: VerdictSchema,
  session: outline,
  gaveWay: nullable(outline),
});

export const LogEntrySchema: GenericSchema<unknown, LogEntry> = object({
  date: number(),
  feeling: nullable(picklist(['good', 'tired'])),
  adjusted: nullable(outline),
  adjustedWhenTired: nullable(outline),
  sent: nullable(object({ at: number(), kind: timedKind, minutes: number(), hrZone: number() })),
  offered: nullable(OfferSchema),
  revised: nullable(object({ at: number(), from: VerdictSchema })),
  marks: array(object({ ...span, activity: picklist(ACTIVITIES), mark: picklist(EFFORT_MARKS) })),
  leftOutNight: nullable(object(span)),
});
