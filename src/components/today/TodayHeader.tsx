import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { advisor, useApp } from '@/state/instance';
import { palette, radii, space } from '@/theme';
import { platform } from '../shell/platform';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

export function TodayHeader(): ReactElement {
  const reading = useApp((state) => state.reading);
  const { title, text } = platform.useTodayHeading();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="label" color={palette.action} maxScale={1.3}>
          HR Advisor
        </AppText>
        <View style={styles.heading}>
          <AppText
            variant="heading"
            role="heading"
            aria-level={1}
            maxScale={1.5}
            style={layout.shrink}
          >
            {title}
          </AppText>
          <AppText testID="today-date" color={palette.textMuted} style={layout.shrink}>
            {text}
          </AppText>
        </View>
      </View>
      <Touchable
        testID="refresh"
        aria-label={reading ? 'Reading Health' : 'Refresh'}
        aria-busy={reading}
        onPress={() => advisor.refresh('pull')}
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
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  refresh: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
});
