import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { FEELINGS } from '@/engine/log';
import { isAilment, type Ailment } from '@/engine/runner';
import { advisor } from '@/state/instance';
import { palette, radii, size, space, tone } from '@/theme';
import { capitalised } from '@/wording/format';
import { ailmentText, RECOVERED_LABEL } from '@/wording/recommendation-text';
import { saved } from '../shell/save';
import { AppText, useScaledWidth } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { RadioGroup } from '../ui/RadioGroup';

const QUESTION = 'How do you feel?';
const OPTIONS = FEELINGS.map((value) => ({ value, label: capitalised(value) }));

function AilmentRow({ ailment, guidance }: { ailment: Ailment; guidance: Guidance }): ReactElement {
  return (
    <View testID="check-in" style={[layout.spaceBetween, styles.ailment]}>
      <AppText testID="ailment" variant="strong" color={tone.violet.color}>
        {ailmentText(ailment, guidance)}
      </AppText>
      <Button
        testID="feel-better"
        variant="link"
        icon="sunny"
        label={RECOVERED_LABEL[ailment]}
        onPress={() => saved(advisor.recover(ailment))}
      />
    </View>
  );
}

/** Tapping Good or Tired again takes it back. Unwell and Injured last, and end with their own button. */
export function CheckIn({ guidance }: { guidance: Guidance }): ReactElement {
  const { feeling } = guidance;
  const inline = useScaledWidth() >= 375;
  if (isAilment(feeling)) return <AilmentRow ailment={feeling} guidance={guidance} />;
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
          onSelect={(value) => saved(advisor.checkIn(value === feeling ? null : value))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  question: { width: 64 },
  ailment: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    backgroundColor: palette.card,
  },
});
