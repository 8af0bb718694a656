import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View, type Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { duration, palette, radii, space } from '@/theme';
import { AppText } from './AppText';
import { isSecondTap } from './double-tap';
import { focusOn } from './focus';
import { Icon } from './Icon';
import { layout } from './layout';
import {
  afterSliding,
  closeSheet,
  removeLeavingSheet,
  useSheet,
  useVisibleSheet,
  type Sheet,
} from './sheet';
import { Touchable } from './Touchable';

const ANIMATION = { duration: duration.enter };

/** With a press of our own, since the second half of a double tap would land here. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const visible = useVisibleSheet() !== null;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={visible ? StyleSheet.absoluteFill : styles.absent}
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

function Page({ sheet }: { sheet: Sheet }): ReactElement {
  const title = useRef<Text>(null);
  const { bottom } = useSafeAreaInsets();
  // VoiceOver cannot land on what is still off the screen.
  useEffect(() => afterSliding(() => title.current && focusOn(title.current)), []);
  return (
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
          <AppText ref={title} variant="heading" role="heading" aria-level={2} style={layout.fill}>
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
  );
}

function Content(): ReactElement | null {
  const sheet = useVisibleSheet();
  const openings = useSheet((state) => state.openings);
  return sheet && <Page key={openings} sheet={sheet} />;
}

/** Also after a swipe down. The news can come late, when the next sheet has a panel of its own. */
function onSlidAway(panel: number): void {
  if (panel !== useSheet.getState().panel) return;
  closeSheet();
  removeLeavingSheet();
}

/**
 * It can be mounted empty, ahead of the tap. The library sizes it by its content, so it stays off
 * the screen until it has some, and then slides in.
 */
const Panel = memo(function Panel({
  id,
  ref,
}: {
  id: number;
  ref: Ref<BottomSheet>;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={ANIMATION}
      maxDynamicContentSize={height - top - space.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onClose={() => onSlidAway(id)}
    >
      <Content />
    </BottomSheet>
  );
});

export default function SheetModal(): ReactElement {
  const { sheet, leaving, panel } = useSheet();
  const controls = useRef<BottomSheet>(null);
  useEffect(() => {
    if (!leaving) return undefined;
    controls.current?.forceClose();
    // The library loses that call if the panel has not begun to slide in, so it goes regardless.
    return afterSliding(removeLeavingSheet);
  }, [leaving]);
  return (
    <GestureHandlerRootView
      style={[StyleSheet.absoluteFill, styles.host, !sheet && !leaving && styles.unused]}
      aria-hidden={!sheet}
      accessibilityViewIsModal={sheet !== null}
    >
      <Panel key={panel} id={panel} ref={controls} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  absent: { display: 'none' },
  host: { overflow: 'hidden' },
  unused: { opacity: 0, pointerEvents: 'none' },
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
