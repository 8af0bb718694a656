import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { nextPlanStart, runningOut, type BillingPlan } from '@/services/billing/billing';
import { advisor, useApp, usePro } from '@/state/instance';
import { palette, tone } from '@/theme';
import {
  buyLabel,
  cancelText,
  LOCAL_STORE_TEXT,
  NO_PRICES_TEXT,
  PLAN_NAME,
  planKeptText,
  planStartText,
  priceLine,
  resultText,
  STORE_CONFIRMATION,
  STORE_PROBLEM,
  subscriptionText,
} from '@/wording/subscription-text';
import { LegalLinks } from '../shell/LegalLinks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { RadioGroup } from '../ui/RadioGroup';
import { goBack, Screen } from '../ui/Screen';
import { toast } from '../ui/Toasts';
import { askBeforeCancelling } from './CancelSheet';
import { PAID_CARD_NAMES, PAID_CARDS } from './paid-cards';
import { useExchange, usePrices } from './use-store';

/** Sells a subscription, and lets a subscriber change or cancel it. */
export function PaywallScreen(): ReactElement {
  const pro = usePro();
  const entitlement = useApp((state) => state.entitlement);
  const now = useApp((state) => state.now);
  const zone = useApp((state) => state.zone);
  const { products, retry } = usePrices();
  const { exchange, ask, forgetAnswer } = useExchange();
  const [chosen, setChosen] = useState<BillingPlan | null>(null);

  const held = pro ? entitlement.plan : null;
  const plan = chosen ?? held ?? 'yearly';
  const offer = plan === held ? undefined : products?.find((each) => each.plan === plan);
  const status = subscriptionText(entitlement, now, zone);
  const busy = exchange?.outcome === null ? exchange.request : null;
  const problem = exchange?.outcome && STORE_PROBLEM[exchange.outcome];
  const answered = exchange?.outcome === 'subscribed' ? exchange : null;
  const unlockedBy = answered && !answered.wasPro ? answered.request : null;
  const nextStart = nextPlanStart(entitlement, now);
  const changeText = runningOut(entitlement, now)?.plan === plan ? planKeptText : planStartText;

  // An effect, so that a double tap still goes back only once.
  useEffect(() => {
    if (!unlockedBy) return;
    const state = advisor.store.getState();
    const text = subscriptionText(state.entitlement, state.now, state.zone);
    toast('success', STORE_CONFIRMATION[unlockedBy], text);
    goBack();
  }, [unlockedBy]);

  const footer = (
    <>
      {problem && (
        <Note testID="paywall-error" icon="alert-circle" tone={tone.red}>
          {problem}
        </Note>
      )}
      {answered?.wasPro && (
        <Note testID="paywall-result" icon="checkmark-circle" tone={tone.green}>
          {resultText(answered, entitlement, zone)}
        </Note>
      )}
      {offer && (
        <Button
          testID="buy"
          label={buyLabel(offer, held)}
          busy={busy === 'purchase'}
          onPress={() => ask('purchase', () => advisor.purchase(plan))}
        />
      )}
      {products === null && <Button testID="retry-prices" label="Try again" onPress={retry} />}
      <Button
        testID="restore"
        variant="link"
        label="Restore purchase"
        busy={busy === 'restore'}
        onPress={() => ask('restore', advisor.restore)}
      />
    </>
  );
  return (
    <Screen
      testID="paywall"
      title={pro ? 'Subscription' : 'See the long view'}
      pushed
      footer={footer}
    >
      {entitlement.expiresAt !== null && (
        <Note testID="subscription-status" icon="star" tone={tone.grey}>
          {status}
        </Note>
      )}
      {products === undefined && (
        <ActivityIndicator aria-label="Loading prices" color={palette.textSoft} />
      )}
      {products === null && (
        <Note testID="no-prices" icon="alert-circle" tone={tone.red}>
          {NO_PRICES_TEXT}
        </Note>
      )}
      {products && (
        <RadioGroup<BillingPlan>
          name="Plan"
          testID="plan"
          options={products.map((each) => ({
            value: each.plan,
            label: PLAN_NAME[each.plan],
            detail: `${priceLine(each)}${each.plan === held ? '\nYour plan' : ''}`,
          }))}
          selected={plan}
          onSelect={(next) => {
            forgetAnswer();
            setChosen(next);
          }}
        />
      )}
      {pro && offer && (
        <AppText testID="plan-start" style={layout.centreText}>
          {changeText(plan, nextStart, zone)}
        </AppText>
      )}
      {held && (
        <Button
          testID="cancel-subscription"
          variant="secondary"
          label="Cancel subscription"
          busy={busy === 'cancel'}
          onPress={() =>
            askBeforeCancelling(cancelText(nextStart, zone), () =>
              ask('cancel', advisor.cancelSubscription),
            )
          }
        />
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
      <LegalLinks />
    </Screen>
  );
}
