import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corner } from '@/theme';
import { IconRow, type IconRowProps } from '../ui/IconRow';
import { Tap } from '../ui/Touchable';

interface Props extends Omit<IconRowProps, 'children'> {
  testID: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, which makes it one large target with one spoken name. */
export function SwitchRow({ testID, on, onChange, ...row }: Props): ReactElement {
  return (
    <Tap testID={testID} role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <IconRow {...row}>
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.knob} />
        </View>
      </IconRow>
    </Tap>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: color.edgeStrong },
  on: { alignItems: 'flex-end', backgroundColor: color.action },
  knob: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: color.text },
});
