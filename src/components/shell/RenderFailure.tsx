import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { reports } from '@/services/reports';
import { ErrorScreen } from './ErrorScreen';

/** The error itself is neither shown nor reported: its message could hold a health value. */
export function RenderFailure({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reports.send('render-failed'), []);
  return (
    <ErrorScreen title="This screen could not be drawn" text="Your data is safe." onRetry={retry} />
  );
}
