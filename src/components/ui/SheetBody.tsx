import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, duration, space } from '@/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

export interface SheetProps {
  title: string;
  testID: string;
  onClose(): void;
  children: ReactNode;
}

const ENTRY = { duration: duration.enter };

function Shade(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
      />
    </View>
  );
}

function Grip(): ReactElement {
  return <View style={styles.grip} />;
}

export function Drawer({
  onClose,
  children,
}: {
  onClose(): void;
  children?: ReactNode;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <GestureHandlerRootView style={layout.fill} onAccessibilityEscape={onClose}>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ENTRY}
        maxDynamicContentSize={height - top - space.xxl}
        backdropComponent={Shade}
        backgroundComponent={null}
        handleComponent={Grip}
        style={styles.sheet}
        onClose={onClose}
      >
        <BottomSheetScrollView>{children}</BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/** In a modal, so that it covers the tab bar and keeps the screen reader inside. */
export default function SheetBody({ title, testID, onClose, children }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <Drawer onClose={onClose}>
        <View testID={testID} style={[layout.column, styles.content, { paddingBottom }]}>
          <View style={layout.row}>
            <AppText variant="heading" role="heading" aria-level={2} style={layout.fill}>
              {title}
            </AppText>
            <Touchable
              testID="close-sheet"
              aria-label="Close"
              onPress={onClose}
              style={styles.close}
            >
              <Icon name="close" size={24} color={palette.textSoft} />
            </Touchable>
          </View>
          {children}
        </View>
      </Drawer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  grip: {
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
