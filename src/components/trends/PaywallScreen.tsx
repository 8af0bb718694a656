import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { BillingPlan, Product } from '@/services/billing/billing';
import { advisor, useApp, usePro } from '@/state/instance';
import type { StoreOutcome } from '@/state/subscription';
import { palette, tone } from '@/theme';
import {
  buyLabel,
  LOCAL_STORE_TEXT,
  PLAN_NAME,
  priceLine,
  STORE_PROBLEM,
  subscriptionText,
} from '@/wording/subscription-text';
import { Button } from '../ui/Button';
import { RadioGroup } from '../ui/RadioGroup';
import { IconRow } from '../ui/IconRow';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { goBack, Screen } from '../ui/Screen';
import { ListCard } from '../ui/Card';
import { AppText } from '../ui/AppText';
import { PAID_CARD_NAMES, PAID_CARDS } from './paid-cards';

export function PaywallScreen(): ReactElement {
  const pro = usePro();
  const status = useApp(({ entitlement, now, zone }) => subscriptionText(entitlement, now, zone));
  const [products, setProducts] = useState<Product[] | null>(null);
  const [plan, setPlan] = useState<BillingPlan>('yearly');
  const [busy, setBusy] = useState<'buy' | 'restore' | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  useEffect(() => {
    advisor.getProducts().then(setProducts, () => setOutcome('failed'));
  }, [attempt]);
  // An effect, so that a double tap still goes back only once.
  useEffect(() => {
    if (outcome === 'subscribed') goBack();
  }, [outcome]);

  async function ask(action: 'buy' | 'restore'): Promise<void> {
    setBusy(action);
    setOutcome(null);
    setOutcome(await (action === 'buy' ? advisor.purchase(plan) : advisor.restore()));
    setBusy(null);
  }

  function askForPricesAgain(): void {
    setOutcome(null);
    setAttempt(attempt + 1);
  }

  const product = products?.find((each) => each.plan === plan);
  const problem = outcome && STORE_PROBLEM[outcome];
  const footer = (
    <>
      {problem && (
        <Note testID="paywall-error" icon="alert-circle" tone={tone.red}>
          {problem}
        </Note>
      )}
      {product && !pro && (
        <Button
          testID="buy"
          label={buyLabel(product)}
          busy={busy === 'buy'}
          onPress={() => ask('buy')}
        />
      )}
      {!products && problem && (
        <Button testID="retry-prices" label="Try again" onPress={askForPricesAgain} />
      )}
      <Button
        testID="restore"
        variant="link"
        label="Restore purchase"
        busy={busy === 'restore'}
        onPress={() => ask('restore')}
      />
    </>
  );
  return (
    <Screen testID="paywall" title="See the long view" pushed footer={footer}>
      {pro ? (
        <Note icon="checkmark-circle" tone={tone.green} title="You are subscribed">
          {status}
        </Note>
      ) : products ? (
        <RadioGroup<BillingPlan>
          name="Plan"
          testID="plan"
          options={products.map((each) => ({
            value: each.plan,
            label: PLAN_NAME[each.plan],
            detail: priceLine(each),
          }))}
          selected={plan}
          onSelect={setPlan}
        />
      ) : (
        !problem && <ActivityIndicator aria-label="Loading prices" color={palette.textSoft} />
      )}
      <AppText variant="small" style={layout.centreText}>
        {LOCAL_STORE_TEXT}
      </AppText>
      <ListCard>
        {PAID_CARD_NAMES.map((name) => (
          <IconRow key={name} {...PAID_CARDS[name]} />
        ))}
      </ListCard>
      <AppText style={layout.centreText}>
        The verdict, the session, notifications, widgets and the watch app are always free.
      </AppText>
    </Screen>
  );
}
