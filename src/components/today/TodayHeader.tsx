import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { clockMinutes } from '@/engine/support/time-zones';
import { advisor, useApp } from '@/state/instance';
import { palette, radii } from '@/theme';
import { fullDate, longDate } from '@/wording/format';
import { greeting } from '@/wording/verdict-text';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

export function TodayHeader(): ReactElement {
  const today = useApp((state) => state.today);
  const reading = useApp((state) => state.reading);
  const fromExport = useApp((state) => state.profile?.kind === 'export');
  const hello = useApp((state) => greeting(clockMinutes(state.now, state.zone)));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="label" color={palette.action} maxScale={1.3}>
          HR Advisor
        </AppText>
        <AppText variant="heading" role="heading" aria-level={1} maxScale={1.5}>
          {fromExport ? fullDate(today) : hello}
        </AppText>
        <AppText testID="today-date" color={palette.textMuted}>
          {fromExport ? 'The latest morning in your export' : longDate(today)}
        </AppText>
      </View>
      <Touchable
        testID="refresh"
        aria-label={reading ? 'Reading Health' : 'Refresh'}
        aria-busy={reading}
        onPress={advisor.refresh}
        style={styles.refresh}
      >
        {reading ? (
          <ActivityIndicator testID="spinner" aria-hidden color={palette.textSoft} />
        ) : (
          <Icon name="refresh" color={palette.textSoft} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  refresh: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
});
