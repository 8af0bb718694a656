import { isPro, PurchaseCancelled } from '@/services/billing/billing';
import { CACHE_KEY, writeEntitlement, type Entitlement } from '@/storage/entitlement';
import type { Context } from './app-state';

export type StoreOutcome = 'subscribed' | 'not-subscribed' | 'cancelled' | 'failed';

/** Takes the store's answer. Without one, the cached entitlement holds until it expires. */
export async function askStore(
  context: Context,
  ask: () => Promise<Entitlement>,
): Promise<StoreOutcome> {
  const { services, get, set, inTurn } = context;
  const { profile } = get();
  let entitlement: Entitlement;
  try {
    entitlement = await ask();
  } catch (error) {
    return error instanceof PurchaseCancelled ? 'cancelled' : 'failed';
  }
  await inTurn(async () => {
    if (!profile || get().profile !== profile) return;
    if (JSON.stringify(entitlement) === JSON.stringify(get().entitlement)) return;
    set({ entitlement });
    // The store keeps the purchase, so a cache that cannot be written loses nothing.
    await writeEntitlement(CACHE_KEY, entitlement).catch(() =>
      services.reports.send('storage-write-failed'),
    );
  });
  return isPro(entitlement, services.now()) ? 'subscribed' : 'not-subscribed';
}
