import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZONES } from '@/engine/runner';
import { reports } from '@/services/reports';
import { useApp } from '@/state/instance';
import { space, tone } from '@/theme';
import { DISCLAIMER } from '@/wording/status-text';
import { subscriptionText } from '@/wording/subscription-text';
import { zoneWarning } from '@/wording/session-text';
import { weekTotal } from '@/wording/training-week-text';
import { LegalLinks } from '../shell/LegalLinks';
import { platform } from '../shell/platform';
import { saveSettings } from '../shell/save';
import { RadioGroup } from '../ui/RadioGroup';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Card, ListCard, SectionTitle } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';
import { DeleteAll } from './DeleteAll';
import { SwitchRow } from '../ui/SwitchRow';
import { MaxHeartRate } from './MaxHeartRate';
import { NotificationSettings } from './NotificationSettings';

const STYLE_OPTIONS = [
  { value: 'intervals', label: 'Intervals', detail: 'Short and fast' },
  { value: 'tempo', label: 'Tempo', detail: 'Longer and steady' },
] as const;

const ZONE_OPTIONS = ZONES.map((value) => ({
  value,
  label: String(value),
  spoken: `Zone ${value}`,
}));

function reportsText(on: boolean): string {
  const what = 'Crashes and usage, never a health value.';
  if (!on) return what;
  return `${what} ${reports.available ? 'Crashes are reported from the launch after you switch this on.' : 'This build has no reporting service, so none are sent.'}`;
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.stackSm}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const settings = useApp((state) => state.settings);
  const week = useApp((state) => state.runner.week);
  const warning = zoneWarning(settings.easyZone);
  const subscription = useApp(({ entitlement, now, zone }) =>
    subscriptionText(entitlement, now, zone),
  );
  return (
    <Screen testID="settings" title="Settings">
      <Group title="Notifications">
        <NotificationSettings />
      </Group>
      <Group title="Sessions">
        <ListCard>
          <Touchable testID="your-week" onPress={() => router.push('/week')}>
            <IconRow icon="calendar" title="Your week" text={week ? weekTotal(week) : 'Off'}>
              <Icon name="chevron-forward" size={16} />
            </IconRow>
          </Touchable>
        </ListCard>
        <Card>
          <AppText variant="strong">Quality session</AppText>
          <RadioGroup
            name="Quality session"
            testID="quality"
            options={STYLE_OPTIONS}
            selected={settings.qualityPref}
            onSelect={(qualityPref) => saveSettings({ qualityPref })}
          />
          <AppText variant="strong" style={styles.second}>
            Easy-run zone
          </AppText>
          <RadioGroup
            name="Easy-run zone"
            testID="zone"
            options={ZONE_OPTIONS}
            selected={settings.easyZone}
            onSelect={(easyZone) => saveSettings({ easyZone })}
          />
          <AppText
            testID="zone-note"
            variant="small"
            color={warning ? tone.amber.color : undefined}
          >
            {warning ?? 'Zone 2 suits most runners. Apple Watch applies its own heart-rate zones.'}
          </AppText>
          <View style={styles.second}>
            <MaxHeartRate />
          </View>
        </Card>
      </Group>
      <Group title="Long-range trends">
        <ListCard>
          <Touchable testID="manage-subscription" onPress={() => router.push('/paywall')}>
            <IconRow icon="star" title="Subscription" text={subscription}>
              <Icon name="chevron-forward" size={16} />
            </IconRow>
          </Touchable>
        </ListCard>
      </Group>
      <platform.SettingsSection />
      <Group title="Privacy">
        <ListCard>
          <SwitchRow
            testID="reports"
            icon="bug"
            title="Anonymous reports"
            text={reportsText(settings.analyticsOn)}
            on={settings.analyticsOn}
            onChange={(analyticsOn) => saveSettings({ analyticsOn })}
          />
          <View style={layout.divided} />
          <DeleteAll />
        </ListCard>
      </Group>
      <Group title="Not medical advice">
        <AppText testID="disclaimer">{DISCLAIMER}</AppText>
      </Group>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ second: { marginTop: space.xs } });
