import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { backgroundRefreshIsOn } from '@/services/background';
import { useApp, useGuidance } from '@/state/instance';
import { tone } from '@/theme';
import type { Explanation } from '@/wording/status-text';
import { platform } from '../shell/platform';
import { saveSettings } from '../shell/save';
import { openSystemSettings } from '../shell/system-settings';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { SwitchRow } from '../ui/SwitchRow';

function OffInIos({
  title,
  text,
  testID,
  fixID,
}: Explanation & { testID: string; fixID: string }): ReactElement {
  return (
    <>
      <Note testID={testID} icon="alert-circle" tone={tone.amber} title={title}>
        {text}
      </Note>
      <Button
        testID={fixID}
        variant="secondary"
        label="Open Settings"
        onPress={() => openSystemSettings('app')}
      />
    </>
  );
}

/** Asked again at each refresh, which follows each return from Settings. */
function useBackgroundRefresh(): boolean {
  const reading = useApp((state) => state.reading);
  const [on, setOn] = useState(true);
  useEffect(() => void backgroundRefreshIsOn().then(setOn, () => {}), [reading]);
  return on;
}

export function NotificationSettings(): ReactElement {
  const { morningNotify, weeklyNotify } = useApp((state) => state.settings);
  const denied = useApp((state) => state.permission === 'denied');
  const calibrating = useGuidance().day.verdict.tier === 'calibrating';
  const inBackground = useBackgroundRefresh();
  const { noNotifications } = platform.text;
  const anyOn = morningNotify || weeklyNotify;
  return (
    <>
      <ListCard>
        <SwitchRow
          testID="morning-notify"
          icon="sunny"
          title="Morning verdict"
          text="Once a day, after you wake and unlock your iPhone."
          on={morningNotify}
          onChange={(on) => saveSettings({ morningNotify: on, notifyOffered: true })}
        />
        <View style={layout.divided} />
        <SwitchRow
          testID="weekly-notify"
          icon="calendar"
          title="Weekly summary"
          text="Sunday at 18:00."
          on={weeklyNotify}
          onChange={(on) => saveSettings({ weeklyNotify: on })}
        />
      </ListCard>
      {anyOn && noNotifications && <Note icon="information-circle">{noNotifications}</Note>}
      {anyOn && calibrating && (
        <Note testID="notifications-later" icon="information-circle">
          Nothing arrives until there is a verdict to tell.
        </Note>
      )}
      {anyOn && denied && (
        <OffInIos
          testID="notifications-refused"
          fixID="allow-notifications"
          title="Notifications are off in iOS"
          text="Nothing arrives until you allow them for this app."
        />
      )}
      {!inBackground && (
        <OffInIos
          testID="background-off"
          fixID="allow-background"
          title="Background App Refresh is off"
          text="The morning notification, the widgets and the watch may then wait until you open the app."
        />
      )}
    </>
  );
}
