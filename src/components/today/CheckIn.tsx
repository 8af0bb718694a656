import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FEELINGS, type Feeling } from '@/engine/log';
import { advisor } from '@/state/instance';
import { space } from '@/theme';
import { FEELING_LABEL } from '@/wording/recommendation-text';
import { AppText, useScaledWidth } from '../ui/AppText';
import { layout } from '../ui/layout';
import { RadioGroup } from '../ui/RadioGroup';

const QUESTION = 'How do you feel?';
const OPTIONS = FEELINGS.map((value) => ({ value, label: FEELING_LABEL[value] }));

/** Tapping the answer again takes it back. */
export function CheckIn({ feeling }: { feeling: Feeling | null }): ReactElement {
  const inline = useScaledWidth() >= 360;
  return (
    <View testID="check-in" style={inline ? styles.row : layout.stackXs}>
      <AppText variant="small" style={inline && styles.question}>
        {QUESTION}
      </AppText>
      <View style={inline && layout.fill}>
        <RadioGroup
          name={QUESTION}
          testID="feel"
          options={OPTIONS}
          selected={feeling}
          onSelect={(value) => advisor.checkIn(value === feeling ? null : value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  question: { width: 64 },
});
