import { boolean, nullable, number, object, optional, picklist, type InferOutput } from 'valibot';

import { APP_PREFIX, readRecord, writeRecord } from './records';

/** The app's copy of the store's last answer, which holds while the store is out of reach. */
export const CACHE_KEY = `${APP_PREFIX}entitlement`;

/** The local store's own record. Like a real purchase, it outlives Delete all data. */
export const LOCAL_STORE_KEY = 'local-store/entitlement';

const PlanSchema = nullable(picklist(['monthly', 'yearly']));

const EntitlementSchema = object({
  pro: boolean(),
  plan: PlanSchema,
  expiresAt: nullable(number()),
  inTrial: boolean(),
  /** Set from the one free trial on, also after it has ended. */
  trialEndsAt: nullable(number()),
  /** What was already paid for when `plan` was chosen. It runs out before `plan` starts. */
  previous: optional(nullable(object({ plan: PlanSchema, expiresAt: number() })), null),
});

export type Entitlement = InferOutput<typeof EntitlementSchema>;

export const FREE: Entitlement = {
  pro: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  trialEndsAt: null,
  previous: null,
};

export async function readEntitlement(key: string): Promise<Entitlement> {
  return (await readRecord(key, EntitlementSchema)).value ?? FREE;
}

export function writeEntitlement(key: string, entitlement: Entitlement): Promise<void> {
  return writeRecord(key, entitlement);
}
