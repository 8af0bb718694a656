import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { palette, duration, size } from '@/theme';
import type { RingFace } from '@/wording/verdict-text';
import { animationDuration } from '../ui/motion';
import { AppText } from '../ui/AppText';

interface Props {
  face: RingFace;
  fill: string;
  testID: string;
}

/** Only the arc animates. The figure is the true one from the first frame. */
export function Ring({ face, fill, testID }: Props): ReactElement {
  return (
    <View testID={testID} accessible role="img" aria-label={face.spoken}>
      <AnimatedCircularProgress
        size={size.ring}
        width={size.ringStroke}
        fill={face.fill * 100}
        rotation={0}
        lineCap="round"
        duration={animationDuration(duration.ring)}
        tintColor={fill}
        backgroundColor={palette.raised}
      />
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <AppText variant="score" maxScale={1}>
          {face.text}
        </AppText>
        <AppText variant="label" maxScale={1.1} style={styles.caption}>
          {face.caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -4, marginBottom: 8 },
});
