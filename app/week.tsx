import type { ReactElement } from 'react';

import { AfterOnboarding } from '@/components/shell/AfterOnboarding';
import { WeekScreen } from '@/components/week/WeekScreen';

export default function Week(): ReactElement {
  return (
    <AfterOnboarding>
      <WeekScreen />
    </AfterOnboarding>
  );
}
