/** What the preview puts in the screens' open places. */
import type { ReactElement } from 'react';

import { useGreeting, type PlatformParts } from '@/components/shell/platform-parts';
import { Note } from '@/components/ui/Note';
import { watchWorkoutOf } from '@/services/companion/build-snapshot';
import { useApp, useGuidance } from '@/state/instance';
import { fullDate } from '@/wording/format';
import type { Explanation } from '@/wording/status-text';
import type { OpenedExport } from './preview-record';
import { PreviewData } from './PreviewData';
import { usePreview, useShowsExport } from './use-preview';

function SentDetails(): ReactElement | null {
  const workout = watchWorkoutOf(useGuidance().recommendation.session);
  if (!workout) return null;
  const { title, warmupMin, zoneMin, hrZone, cooldownMin } = workout;
  return (
    <Note testID="would-send" icon="information-circle">
      {`This preview has no watch attached. An iPhone would send this. ${title}: ${warmupMin} min warm-up, ${zoneMin} min in zone ${hrZone}, ${cooldownMin} min cool-down.`}
    </Note>
  );
}

function exportText({ hasVerdict, later }: OpenedExport, judged: boolean): string {
  if (judged) return `Your export’s latest morning with a verdict. ${later ?? ''}`.trim();
  return hasVerdict
    ? 'No verdict while a night is left out.'
    : 'No morning in your export has a verdict.';
}

function useTodayHeading(): Explanation {
  const [greeting, showsExport, preview] = [useGreeting(), useShowsExport(), usePreview()];
  const today = useApp((state) => state.today);
  const judged = useApp(({ history }) => history.get(today)?.verdict.score != null);
  if (!showsExport) return greeting;
  return {
    title: fullDate(today),
    text: preview?.opened ? exportText(preview.opened, judged) : '',
  };
}

export const PREVIEW_PARTS: PlatformParts = {
  TodayBanner: () => <PreviewData />,
  SettingsSection: () => <PreviewData full />,
  SentDetails,
  useTodayHeading,
  text: {
    finishOnboarding: 'Continue with sample data',
    sent: { title: 'No watch is attached', text: 'The card shows what an iPhone would send.' },
    staleOnWatch: 'On an iPhone, the session sent earlier would still be scheduled.',
    noNotifications: 'Notifications arrive on an iPhone, not in this preview.',
  },
};
