import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii } from '@/theme';
import { IconRow, type IconRowProps } from './IconRow';
import { Touchable } from './Touchable';

interface Props extends Omit<IconRowProps, 'children'> {
  testID: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, which makes it one large target with one spoken name. */
export function SwitchRow({ testID, on, onChange, ...row }: Props): ReactElement {
  return (
    <Touchable testID={testID} role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <IconRow {...row}>
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.knob} />
        </View>
      </IconRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: palette.edgeStrong },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  knob: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: palette.text },
});
