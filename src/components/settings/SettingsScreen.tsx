import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZONES } from '@/engine/session/session';
import { advisor, useApp } from '@/state/instance';
import type { Settings } from '@/storage/settings';
import { gap, tone } from '@/theme';
import { DISCLAIMER } from '@/wording/status-text';
import { subscriptionText } from '@/wording/subscription-text';
import { PreviewBanner } from '../preview/PreviewBanner';
import { openSystemSettings } from '../shell/system-settings';
import { Button } from '../ui/Button';
import { Choices } from '../ui/RadioGroup';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { Page } from '../ui/Screen';
import { Panel, RowPanel, SectionTitle } from '../ui/Card';
import { Tap } from '../ui/Touchable';
import { toast } from '../ui/Toasts';
import { Words } from '../ui/AppText';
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
    <View style={layout.stack}>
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
        look="second"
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
    <Page testID="settings" title="Settings">
      <Group title="Notifications">
        <RowPanel>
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
        </RowPanel>
        {(settings.morningNotify || settings.weeklyNotify) && <PermissionNote />}
      </Group>
      <Group title="Sessions">
        <Panel>
          <Words kind="strong">Quality session</Words>
          <Choices
            name="Quality session"
            testID="quality"
            options={STYLE_OPTIONS}
            selected={settings.qualityPref}
            onSelect={(qualityPref) => save({ qualityPref })}
          />
          <Words kind="strong" style={styles.second}>
            Easy-run zone
          </Words>
          <Choices
            name="Easy-run zone"
            testID="zone"
            options={ZONE_OPTIONS}
            selected={settings.easyZone}
            onSelect={(easyZone) => save({ easyZone })}
          />
          <Words kind="small">
            Zone 2 suits most runners. Your watch applies its own heart-rate zones.
          </Words>
        </Panel>
      </Group>
      <Group title="Subscription">
        <RowPanel>
          <Tap testID="manage-subscription" onPress={() => router.push('/paywall')}>
            <IconRow icon="star" title="Your plan" text={subscription}>
              <Icon name="chevron-forward" size={16} />
            </IconRow>
          </Tap>
        </RowPanel>
      </Group>
      <PreviewBanner full />
      <Group title="Privacy">
        <RowPanel>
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
        </RowPanel>
      </Group>
      <Group title="Not medical advice">
        <Words testID="disclaimer">{DISCLAIMER}</Words>
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({ second: { marginTop: gap.hair } });
