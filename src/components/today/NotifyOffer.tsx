import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/state/instance';
import { space } from '@/theme';
import { saveSettings } from '../shell/save';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';

/** The morning notification is off until asked for, so it is offered under a verdict until answered. */
export function NotifyOffer(): ReactElement | null {
  const due = useApp(({ settings }) => !settings.notifyOffered && !settings.morningNotify);
  if (!due) return null;
  return (
    <View testID="notify-offer" style={[layout.spaceBetween, styles.offer]}>
      <TextLink
        testID="accept-notify"
        icon="notifications"
        label="Notify me each morning"
        onPress={() => saveSettings({ morningNotify: true, notifyOffered: true })}
      />
      <TextLink
        testID="decline-notify"
        muted
        label="No thanks"
        onPress={() => saveSettings({ notifyOffered: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: space.xs, rowGap: space.xl } });
