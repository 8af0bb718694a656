import type { ReactElement } from 'react';

import { AfterOnboarding } from '@/components/shell/AfterOnboarding';
import { ProposedWeekScreen } from '@/components/week/ProposedWeekScreen';

export default function ProposedWeek(): ReactElement {
  return (
    <AfterOnboarding>
      <ProposedWeekScreen />
    </AfterOnboarding>
  );
}
