import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/theme';
import { useAnnouncement } from './announce';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** What it sets, for a screen reader. */
  name: string;
  testID: string;
  text: string;
  onStep(direction: -1 | 1): void;
}

export function Stepper({ name, testID, text, onStep }: Props): ReactElement {
  const announce = useAnnouncement(text);
  const step = (direction: -1 | 1, word: string): ReactElement => (
    <Touchable
      repeatable
      testID={`${testID}-${word}`}
      aria-label={`${name}: ${word}`}
      onPress={() => {
        announce();
        onStep(direction);
      }}
      style={styles.step}
    >
      <Icon
        name={direction < 0 ? 'remove-circle' : 'add-circle'}
        size={28}
        color={palette.textSoft}
      />
    </Touchable>
  );
  return (
    <View style={styles.stepper}>
      {step(-1, 'less')}
      <AppText testID={testID} variant="figure" aria-live="polite" style={styles.value}>
        {text}
      </AppText>
      {step(1, 'more')}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  step: { alignItems: 'center', justifyContent: 'center' },
  value: { minWidth: 56, textAlign: 'center' },
});
