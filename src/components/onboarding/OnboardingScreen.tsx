import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULES } from '@/engine/rules';
import { advisor, useApp } from '@/state/instance';
import { palette, radii, space, tone } from '@/theme';
import { DISCLAIMER } from '@/wording/status-text';
import { platform } from '../shell/platform';
import { saved } from '../shell/save';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';

const CARDS = [
  {
    icon: 'pulse',
    title: 'Know what to run today',
    text: 'Each morning your overnight HRV, resting heart rate, sleep and training load become one verdict, Ready to train, Easy run or Rest day, with a session to match.',
    more: `It needs about ${RULES.hrv.baselineNights} nights of wearing your Apple Watch to bed. Nights already in Health count.`,
  },
  {
    icon: 'compass',
    title: 'A starting point, not a prescription',
    text: 'You know things that your watch does not, so every session can be adjusted.',
    more: DISCLAIMER,
  },
  {
    icon: 'lock-closed',
    title: 'Your data stays with you',
    text: 'There is no account and no server. Everything is worked out on your iPhone, and health data never leaves your devices.',
    more: 'Next, Health asks what this app may read: HRV, resting heart rate, sleep, workouts and VO2 max. Heart rate and date of birth are optional, and sharpen training load and zones.',
  },
] as const;

/** In place of the first card, on a phone that was restored from a backup. */
const WELCOME_BACK = {
  icon: 'phone-portrait',
  title: 'Welcome back',
  text: 'Your preferences came from your backup, with any week, planned days or race that you had set. Verdicts and load are worked out again from Health.',
  more: 'Health data stays out of backups, so these did not come along: check-ins, Unwell or Injured, marked workouts, nights left out and your maximum heart rate. Anonymous reports are off.',
} as const;

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState(0);
  const [busy, setBusy] = useState(false);
  const onboarded = useApp((state) => state.settings.onboarded);
  const restored = useApp((state) => state.restored);
  const { icon, title, text, more } =
    restored && step === 0 ? WELCOME_BACK : (CARDS[step] ?? CARDS[0]);
  if (onboarded) return <Redirect href="/" />;

  async function finish(): Promise<void> {
    setBusy(true);
    if (!(await saved(advisor.connectHealth()))) setBusy(false);
  }

  const footer = (
    <>
      {step < CARDS.length - 1 ? (
        <Button testID="onboarding-next" label="Continue" onPress={() => setStep(step + 1)} />
      ) : (
        <Button
          testID="onboarding-finish"
          label={platform.text.finishOnboarding}
          busy={busy}
          onPress={finish}
        />
      )}
      <View style={styles.back}>
        {step > 0 && (
          <Button
            testID="onboarding-back"
            variant="link"
            label="Back"
            onPress={() => setStep(step - 1)}
          />
        )}
      </View>
    </>
  );
  return (
    <Screen testID="onboarding" footer={footer}>
      <View style={layout.spaceBetween}>
        <AppText variant="label" color={palette.action} maxScale={1.3}>
          HR Advisor
        </AppText>
        <View
          accessible
          role="img"
          aria-label={`Step ${step + 1} of ${CARDS.length}`}
          style={layout.wrap}
        >
          {CARDS.map((_, index) => (
            <View key={index} style={[styles.step, index <= step && styles.reached]} />
          ))}
        </View>
      </View>
      <View style={styles.middle}>
        <Card style={styles.card}>
          <View style={styles.badge}>
            <Icon name={icon} size={30} color={tone.orange.color} />
          </View>
          <AppText variant="display" role="heading" aria-level={1} maxScale={1.3}>
            {title}
          </AppText>
          <AppText variant="lead">{text}</AppText>
          <AppText color={palette.textMuted}>{more}</AppText>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  card: { paddingVertical: space.xl },
  badge: {
    alignSelf: 'flex-start',
    padding: space.lg,
    borderRadius: radii.lg,
    backgroundColor: palette.actionDeep,
  },
  step: {
    width: space.xl,
    height: space.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.edgeStrong,
  },
  reached: { backgroundColor: palette.action },
  back: { minHeight: 44 },
});
