import { boolean, nullable, number, object, picklist, type InferOutput } from 'valibot';

import { APP_PREFIX, readRecord, writeRecord } from './records';

/** The app's copy of the store's last answer, which holds while the store is out of reach. */
export const CACHE_KEY = `${APP_PREFIX}entitlement`;

/** The local store's own record. Like a real purchase, it outlives Delete all data. */
export const LOCAL_STORE_KEY = 'local-store/entitlement';

const EntitlementSchema = object({
  pro: boolean(),
  plan: nullable(picklist(['monthly', 'yearly'])),
  expiresAt: nullable(number()),
  inTrial: boolean(),
  /** Set from the one free trial on, also after it has ended. */
  trialEndsAt: nullable(number()),
});

export type Entitlement = InferOutput<typeof EntitlementSchema>;

export const FREE: Entitlement = {
  pro: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  trialEndsAt: null,
};

export async function readEntitlement(key: string): Promise<Entitlement> {
  return (await readRecord(key, EntitlementSchema)).value ?? FREE;
}

export function writeEntitlement(key: string, entitlement: Entitlement): Promise<void> {
  return writeRecord(key, entitlement);
}
