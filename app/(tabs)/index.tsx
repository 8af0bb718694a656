import type { ReactElement } from 'react';

import { AfterOnboarding } from '@/components/shell/AfterOnboarding';
import { TodayScreen } from '@/components/today/TodayScreen';

export default function Today(): ReactElement {
  return (
    <AfterOnboarding>
      <TodayScreen />
    </AfterOnboarding>
  );
}
