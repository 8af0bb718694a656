import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import type { Caution } from '@/engine/session/cautions';
import { space, tone } from '@/theme';
import { cautionText, citedEfforts } from '@/wording/caution-text';
import { count } from '@/wording/format';
import { otherCautions } from '@/wording/recommendation-text';
import { openMarks } from '../factor/MarkSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { Touchable } from '../ui/Touchable';

/** One that cites a workout opens it, so that the runner can correct the app. */
export function CautionLine({
  caution,
  guidance,
}: {
  caution: Caution;
  guidance: Guidance;
}): ReactElement {
  const { short, why } = cautionText(caution, guidance);
  const efforts = citedEfforts(caution);
  const text = (
    <AppText
      testID={`caution-${caution.kind}`}
      color={tone.amber.color}
      style={efforts.length > 0 && layout.fill}
    >
      {`${short}. ${why}`}
    </AppText>
  );
  if (efforts.length === 0) return text;
  return (
    <Touchable
      testID="correct-effort"
      accessibilityHint="Say how hard it was"
      onPress={() => openMarks(efforts)}
      style={styles.cited}
    >
      {text}
      <Icon name="create" color={tone.amber.color} />
    </Touchable>
  );
}

/** Those that the line of why does not carry. After the first, they are one tap away. */
export function OtherCautions({ guidance }: { guidance: Guidance }): ReactElement {
  const [showAll, setShowAll] = useState(false);
  const cautions = otherCautions(guidance);
  const { reason, done } = guidance.recommendation;
  const atFirst = reason.kind === 'caution' && done.length === 0 ? 0 : 1;
  const more = cautions.length - atFirst;
  return (
    <>
      {cautions.slice(0, showAll ? undefined : atFirst).map((caution) => (
        <CautionLine key={caution.kind} caution={caution} guidance={guidance} />
      ))}
      {more > 0 && (
        <TextLink
          testID="more-cautions"
          icon={showAll ? 'chevron-up' : 'chevron-down'}
          label={showAll ? 'Show fewer' : count(more, 'more caution')}
          onPress={() => setShowAll(!showAll)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cited: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
