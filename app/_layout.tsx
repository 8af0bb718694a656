import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { useAppFonts } from '@/components/shell/fonts';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { BehindSheet } from '@/components/ui/BehindSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { Toasts } from '@/components/ui/Toasts';
import { advisor, useApp } from '@/state/instance';
import { keepCurrent } from '@/state/keep-current';
import { palette } from '@/theme';
import { STORAGE_PROBLEM } from '@/wording/status-text';

export { RenderFailure as ErrorBoundary } from '@/components/shell/RenderFailure';

void SplashScreen.preventAutoHideAsync();

const SCREENS = { headerShown: false, contentStyle: { backgroundColor: palette.page } };

export default function RootLayout(): ReactElement | null {
  const phase = useApp((state) => state.phase);
  const ready = useAppFonts() && phase !== 'closed';
  useEffect(keepCurrent, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <>
      <StatusBar style="light" />
      {phase === 'open' ? (
        <BehindSheet>
          <Stack screenOptions={SCREENS} />
        </BehindSheet>
      ) : (
        <ErrorScreen {...STORAGE_PROBLEM[phase]} onRetry={() => advisor.refresh()} />
      )}
      <SheetHost />
      <Toasts />
    </>
  );
}
