import { useDeferredValue, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { daysEnding } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import { advisor, useApp, useGuidance } from '@/state/instance';
import { FREE_DAYS } from '@/services/billing/billing';
import { palette } from '@/theme';
import { HrvChart } from '../charts/HrvChart';
import { PreviewBanner } from '../preview/PreviewBanner';
import { FillProgress } from '../shell/FillProgress';
import { Screen } from '../ui/Screen';
import { SheetRehearsal } from '../ui/Sheet';
import { Factors } from './Factors';
import { HealthProblem } from './HealthProblem';
import { Hero, LoadingHero } from './Hero';
import { LoadCard } from './LoadCard';
import { NoVerdict } from './NoVerdict';
import { SessionCard } from './SessionCard';
import { SleepCard } from './SleepCard';
import { StatusNotes } from './StatusNotes';
import { TodayHeader } from './TodayHeader';
import { WeekCard } from './WeekCard';

/** Everything under the first screen. It is drawn after the verdict, so that it never delays it. */
function Evidence({ guidance }: { guidance: Guidance }): ReactElement | null {
  const history = useApp((state) => state.history);
  const drawn = useDeferredValue(true, false);
  if (!drawn) return null;
  const { day } = guidance;
  return (
    <>
      <Factors day={day} />
      <LoadCard guidance={guidance} />
      <HrvChart testID="hrv-chart" nights={daysEnding(history, day.date, FREE_DAYS.hrv)} />
      <SleepCard day={day} />
      <WeekCard />
      <FillProgress />
      <SheetRehearsal />
    </>
  );
}

function Morning({ guidance }: { guidance: Guidance }): ReactElement {
  const problem = useApp((state) => state.problem);
  const { day, recommendation } = guidance;
  if (!recommendation && problem) return <HealthProblem problem={problem} />;
  if (!day.known) return <LoadingHero />;
  return (
    <>
      {recommendation ? (
        <>
          <Hero guidance={guidance} />
          <SessionCard guidance={guidance} recommendation={recommendation} />
        </>
      ) : (
        <NoVerdict guidance={guidance} />
      )}
      <Evidence guidance={guidance} />
    </>
  );
}

export function TodayScreen(): ReactElement {
  const guidance = useGuidance();
  const reading = useApp((state) => state.reading);
  const [pulled, setPulled] = useState(false);
  function pull(): void {
    setPulled(true);
    void advisor.refresh().then(() => setPulled(false));
  }
  return (
    <Screen
      testID="today"
      refreshControl={
        <RefreshControl
          refreshing={pulled && reading}
          onRefresh={pull}
          tintColor={palette.textSoft}
        />
      }
    >
      <TodayHeader />
      <PreviewBanner />
      <StatusNotes overVerdict={guidance.recommendation !== null} />
      <Morning guidance={guidance} />
    </Screen>
  );
}
