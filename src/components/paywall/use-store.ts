/** The Paywall's two conversations with the store: its prices, and one request at a time. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import {
  type Entitlement,
  type Product,
  type StoreOutcome,
  type StoreRequest,
} from '@/services/billing/billing';
import { advisor, useApp, usePro } from '@/state/instance';

interface Prices {
  /** Undefined while they load, and null when the store gave none. */
  products: Product[] | null | undefined;
  retry(): void;
}

export function usePrices(): Prices {
  const [products, setProducts] = useState<Prices['products']>();
  const [attempt, setAttempt] = useState(0);
  // Whether a trial is on offer depends on it.
  const pro = usePro();
  useEffect(() => {
    let wanted = true;
    void advisor.getProducts().then((answer) => wanted && setProducts(answer));
    return () => void (wanted = false);
  }, [attempt, pro]);
  return {
    products,
    retry() {
      setProducts(undefined);
      setAttempt(attempt + 1);
    },
  };
}

export interface Exchange {
  request: StoreRequest;
  /** What the runner held when they asked. */
  before: Entitlement;
  wasPro: boolean;
  /** Null while the store is being waited for. */
  outcome: StoreOutcome | null;
}

type Ask = (request: StoreRequest, send: () => Promise<StoreOutcome>) => Promise<void>;

export function useExchange(): { exchange: Exchange | null; ask: Ask; forgetAnswer(): void } {
  const [exchange, setExchange] = useState<Exchange | null>(null);
  const pro = usePro();
  const entitlement = useApp((state) => state.entitlement);

  // The screen can stay mounted under another, and an answer belongs to the visit that asked.
  useFocusEffect(useCallback(() => () => setExchange(null), []));

  const ask: Ask = async (request, send) => {
    if (exchange?.outcome === null) return;
    const asked = { request, before: entitlement, wasPro: pro, outcome: null };
    setExchange(asked);
    const outcome = await send();
    setExchange((current) => (current === asked ? { ...asked, outcome } : current));
  };

  const answeredLate = exchange?.outcome === 'timeout' && entitlement !== exchange.before && pro;
  return {
    exchange: answeredLate ? { ...exchange, outcome: 'subscribed' } : exchange,
    ask,
    forgetAnswer: () => exchange?.outcome && setExchange(null),
  };
}
