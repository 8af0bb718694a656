import { router } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, space } from '@/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  testID: string;
  scrollRef?: Ref<ScrollView>;
  title?: string;
  /** A pushed screen: it has a way back, and no tab bar above the home bar. */
  pushed?: boolean;
  /** Less space above and between its parts, for a screen that must answer without scrolling. */
  compact?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A link may have opened the screen directly, with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  testID,
  title,
  pushed,
  compact,
  footer,
  scrollRef,
  refreshControl,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = pushed || footer ? insets.bottom : 0;
  const heading = title !== undefined && (
    <AppText
      variant={pushed ? 'heading' : 'display'}
      role="heading"
      aria-level={1}
      maxScale={1.5}
      style={layout.shrink}
    >
      {title}
    </AppText>
  );
  return (
    <View
      testID={testID}
      role="main"
      style={[styles.page, { paddingTop: insets.top, paddingBottom }]}
    >
      {pushed && (
        <View style={[layout.column, styles.bar]}>
          <Touchable testID="back" aria-label="Back" onPress={goBack} style={styles.back}>
            <Icon name="chevron-back" size={24} color={palette.text} />
          </Touchable>
          {heading}
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[layout.column, styles.content, compact && styles.compact]}
      >
        {!pushed && heading}
        {children}
      </ScrollView>
      {footer !== undefined && <View style={[layout.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
  },
  back: { alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  compact: { gap: space.md, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
