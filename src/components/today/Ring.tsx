import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { color, duration, size } from '@/theme';
import type { RingFace } from '@/wording/verdict-text';
import { unlessStill } from '../ui/motion';
import { Words } from '../ui/AppText';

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
        duration={unlessStill(duration.ring)}
        tintColor={fill}
        backgroundColor={color.raised}
      />
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <Words kind="score" maxScale={1}>
          {face.text}
        </Words>
        <Words kind="label" maxScale={1.1} style={styles.caption}>
          {face.caption}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -4, marginBottom: 8 },
});
