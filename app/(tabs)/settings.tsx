import type { ReactElement } from 'react';

import { AfterOnboarding } from '@/components/shell/AfterOnboarding';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

export default function Settings(): ReactElement {
  return (
    <AfterOnboarding>
      <SettingsScreen />
    </AfterOnboarding>
  );
}
