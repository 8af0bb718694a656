import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { duration, palette, radii, space } from '@/theme';
import { AppText } from './AppText';
import { isSecondTap } from './double-tap';
import { Icon } from './Icon';
import { layout } from './layout';
import { closeSheet, useSheet, type Sheet } from './sheet';
import { Touchable } from './Touchable';

const ANIMATION = { duration: duration.enter };

/** With a press of our own, since the second half of a double tap would land here. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPress={(event) => isSecondTap(event) || closeSheet()}
    >
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        pressBehavior="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
      />
    </Pressable>
  );
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

/** Presents itself when it mounts. The library slides it away when it unmounts. */
function OpenSheet({ sheet }: { sheet: Sheet }): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useEffect(() => modal.current?.present(), []);
  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      maxDynamicContentSize={height - top - space.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onDismiss={() => useSheet.getState().sheet === sheet && closeSheet()}
    >
      <BottomSheetScrollView>
        <View
          testID={sheet.testID}
          role="dialog"
          aria-modal
          aria-label={sheet.title}
          onAccessibilityEscape={closeSheet}
          style={[layout.column, styles.content, { paddingBottom: bottom + space.xl }]}
        >
          <View style={layout.row}>
            <AppText variant="heading" role="heading" aria-level={2} style={layout.fill}>
              {sheet.title}
            </AppText>
            <Touchable
              testID="close-sheet"
              aria-label="Close"
              onPress={closeSheet}
              style={styles.close}
            >
              <Icon name="close" size={24} color={palette.textSoft} />
            </Touchable>
          </View>
          {sheet.content}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export default function SheetModal(): ReactElement {
  const { sheet, openings } = useSheet();
  return (
    <GestureHandlerRootView
      style={[StyleSheet.absoluteFill, sheet ? styles.open : styles.closed]}
      accessibilityViewIsModal={sheet !== null}
    >
      <BottomSheetModalProvider>
        {sheet && <OpenSheet key={openings} sheet={sheet} />}
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  open: { overflow: 'hidden' },
  closed: { overflow: 'hidden', pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.edgeStrong,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  close: { alignItems: 'flex-end', justifyContent: 'center' },
});
