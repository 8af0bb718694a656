import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { dayOf } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import { advisor, useApp, useGuidance } from '@/state/instance';
import { FREE_DAYS } from '@/services/billing/billing';
import { palette, space } from '@/theme';
import { HrvChart } from '../charts/HrvChart';
import { FillProgress } from '../shell/FillProgress';
import { platform } from '../shell/platform';
import { Screen } from '../ui/Screen';
import { useSheet } from '../ui/sheet';
import { WeekCard } from '../week/WeekCard';
import { CheckIn } from './CheckIn';
import { Factors } from './Factors';
import { HealthProblem } from './HealthProblem';
import { Hero, LoadingHero } from './Hero';
import { LoadCard } from './LoadCard';
import { NotifyOffer } from './NotifyOffer';
import { SessionCard } from './SessionCard';
import { SleepCard } from './SleepCard';
import { StatusNotes } from './StatusNotes';
import { TodayHeader } from './TodayHeader';
import { useTodayFocus } from './use-today-focus';

/** Everything under the first screen. It is drawn after the verdict and the session, so that it never delays them. */
const Evidence = memo(function Evidence({ guidance }: { guidance: Guidance }): ReactElement {
  const { day, past } = guidance;
  return (
    <View style={styles.evidence}>
      {day.verdict.score !== null && <NotifyOffer />}
      <WeekCard guidance={guidance} />
      <Factors day={day} />
      <LoadCard guidance={guidance} />
      <HrvChart testID="hrv-chart" nights={[day, ...past].slice(0, FREE_DAYS.hrv).reverse()} />
      <SleepCard day={day} />
      <FillProgress />
    </View>
  );
});

const Answer = memo(function Answer({ guidance }: { guidance: Guidance }): ReactElement {
  return (
    <>
      <Hero guidance={guidance} />
      <CheckIn guidance={guidance} />
      <SessionCard guidance={guidance} />
    </>
  );
});

function Morning(): ReactElement {
  const guidance = useGuidance();
  const problem = useApp((state) => state.problem);
  const { day } = guidance;
  const deferred = useDeferredValue<Guidance | null>(guidance, null);
  // A tap in a sheet draws the sheet first, and what it covers afterwards.
  const covered = useSheet(({ sheet }) => sheet !== null);
  if (day.verdict.score === null && problem) return <HealthProblem problem={problem} />;
  if (!day.known) return <LoadingHero />;
  return (
    <>
      <Answer guidance={covered ? (deferred ?? guidance) : guidance} />
      {deferred?.day.known && <Evidence guidance={deferred} />}
    </>
  );
}

export function TodayScreen(): ReactElement {
  useTodayFocus();
  const judged = useApp(({ history, today }) => dayOf(history, today).verdict.score !== null);
  const [pulled, setPulled] = useState(false);
  const refreshing = useApp((state) => pulled && state.reading);
  function pull(): void {
    setPulled(true);
    void advisor.refresh('pull').then(() => setPulled(false));
  }
  return (
    <Screen
      testID="today"
      compact
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={palette.textSoft} />
      }
    >
      <TodayHeader />
      <platform.TodayBanner />
      <StatusNotes overVerdict={judged} />
      <Morning />
    </Screen>
  );
}

const styles = StyleSheet.create({ evidence: { gap: space.lg, marginTop: space.sm } });
