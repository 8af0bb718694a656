import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZONES } from '@/engine/session/session';
import { advisor, useApp } from '@/state/instance';
import type { Settings } from '@/storage/settings';
import { space, tone } from '@/theme';
import { DISCLAIMER } from '@/wording/status-text';
import { subscriptionText } from '@/wording/subscription-text';
import { PreviewBanner } from '../preview/PreviewBanner';
import { openSystemSettings } from '../shell/system-settings';
import { Button } from '../ui/Button';
import { RadioGroup } from '../ui/RadioGroup';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { Card, ListCard, SectionTitle } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { toast } from '../ui/Toasts';
import { AppText } from '../ui/AppText';
import { DeleteAll } from './DeleteAll';
import { SwitchRow } from './SwitchRow';

const STYLE_OPTIONS = [
  { value: 'intervals', label: 'Intervals', detail: 'Short and fast' },
  { value: 'tempo', label: 'Tempo', detail: 'Longer and steady' },
] as const;

const ZONE_OPTIONS = ZONES.map((value) => ({
  value,
  label: String(value),
  spoken: `Zone ${value}`,
}));

async function save(change: Partial<Settings>): Promise<void> {
  if (!(await advisor.changeSettings(change)))
    toast('danger', 'Not saved', 'The setting could not be stored. Please try again.');
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.stackSm}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

function PermissionNote(): ReactElement | null {
  const permission = useApp((state) => state.permission);
  if (permission === 'unavailable')
    return (
      <Note icon="information-circle">Notifications arrive on an iPhone, not in this preview.</Note>
    );
  if (permission !== 'denied') return null;
  return (
    <>
      <Note
        testID="notifications-refused"
        icon="notifications-off"
        tone={tone.amber}
        title="Notifications are off in iOS"
      >
        Nothing arrives until you allow them for this app.
      </Note>
      <Button
        testID="allow-notifications"
        variant="secondary"
        label="Open Settings"
        onPress={() => openSystemSettings('app')}
      />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const settings = useApp((state) => state.settings);
  const subscription = useApp(({ entitlement, now, zone }) =>
    subscriptionText(entitlement, now, zone),
  );
  return (
    <Screen testID="settings" title="Settings">
      <Group title="Notifications">
        <ListCard>
          <SwitchRow
            testID="morning-notify"
            icon="sunny"
            title="Morning verdict"
            text="Once a day, after you wake and unlock your iPhone."
            on={settings.morningNotify}
            onChange={(morningNotify) => save({ morningNotify })}
          />
          <View style={layout.divided} />
          <SwitchRow
            testID="weekly-notify"
            icon="calendar"
            title="Weekly summary"
            text="Sunday at 18:00."
            on={settings.weeklyNotify}
            onChange={(weeklyNotify) => save({ weeklyNotify })}
          />
        </ListCard>
        {(settings.morningNotify || settings.weeklyNotify) && <PermissionNote />}
      </Group>
      <Group title="Sessions">
        <Card>
          <AppText variant="strong">Quality session</AppText>
          <RadioGroup
            name="Quality session"
            testID="quality"
            options={STYLE_OPTIONS}
            selected={settings.qualityPref}
            onSelect={(qualityPref) => save({ qualityPref })}
          />
          <AppText variant="strong" style={styles.second}>
            Easy-run zone
          </AppText>
          <RadioGroup
            name="Easy-run zone"
            testID="zone"
            options={ZONE_OPTIONS}
            selected={settings.easyZone}
            onSelect={(easyZone) => save({ easyZone })}
          />
          <AppText variant="small">
            Zone 2 suits most runners. Your watch applies its own heart-rate zones.
          </AppText>
        </Card>
      </Group>
      <Group title="Subscription">
        <ListCard>
          <Touchable testID="manage-subscription" onPress={() => router.push('/paywall')}>
            <IconRow icon="star" title="Your plan" text={subscription}>
              <Icon name="chevron-forward" size={16} />
            </IconRow>
          </Touchable>
        </ListCard>
      </Group>
      <PreviewBanner full />
      <Group title="Privacy">
        <ListCard>
          <SwitchRow
            testID="reports"
            icon="bug"
            title="Anonymous reports"
            text="Crashes and usage, never a health value."
            on={settings.analyticsOn}
            onChange={(analyticsOn) => save({ analyticsOn })}
          />
          <View style={layout.divided} />
          <DeleteAll />
        </ListCard>
      </Group>
      <Group title="Not medical advice">
        <AppText testID="disclaimer">{DISCLAIMER}</AppText>
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({ second: { marginTop: space.xs } });
