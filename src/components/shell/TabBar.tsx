import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { palette, radii, size } from '@/theme';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Today', icon: 'today' },
  { route: 'trends', label: 'Trends', icon: 'trending-up' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

/** React Native gives `role="tab"` no trait on iOS, so there a tab is a button that says its place. */
function tabRole(label: string, index: number): AccessibilityProps {
  return Platform.OS === 'ios'
    ? { role: 'button', 'aria-label': `${label}, tab, ${index + 1} of ${TABS.length}` }
    : { role: 'tab' };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {TABS.map(({ route, label, icon }, index) => {
          const active = route === current;
          const color = active ? palette.action : palette.textMuted;
          return (
            <Touchable
              key={route}
              testID={`tab-${label.toLowerCase()}`}
              {...tabRole(label, index)}
              aria-selected={active}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={icon} size={22} color={color} />
              <View style={[styles.dot, active && styles.lit]} />
              <AppText variant="tag" color={color} maxScale={1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.edge },
  tabs: { flexDirection: 'row', height: size.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
  lit: { backgroundColor: palette.action },
});
