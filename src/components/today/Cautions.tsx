import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Recommendation } from '@/engine/guidance';
import { advisor } from '@/state/instance';
import { tone } from '@/theme';
import { cautionText } from '@/wording/caution-text';
import { count } from '@/wording/format';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';

interface Props {
  recommendation: Recommendation;
  /** The runner has been out already, so there is no choice left to offer. */
  decided: boolean;
}

/** The first caution with its figures, the rest one tap away, and the easy run as the main button. */
export function Cautions({
  recommendation: { cautions, alternative, session },
  decided,
}: Props): ReactElement | null {
  const [showAll, setShowAll] = useState(false);
  if (cautions.length === 0) return null;
  const hidden = cautions.length - 1;
  return (
    <View style={layout.stackSm}>
      {cautions.slice(0, showAll ? undefined : 1).map((caution) => {
        const { short, why } = cautionText(caution);
        return (
          <Note
            key={caution.kind}
            testID={`caution-${caution.kind}`}
            icon="alert-circle"
            tone={tone.amber}
            title={short}
          >
            {why}
          </Note>
        );
      })}
      {hidden > 0 && (
        <Button
          testID="more-cautions"
          variant="link"
          icon={showAll ? 'chevron-up' : 'chevron-down'}
          label={showAll ? 'Show fewer' : count(hidden, 'more caution')}
          onPress={() => setShowAll(!showAll)}
        />
      )}
      {alternative && !decided && (
        <>
          <Button
            testID="run-easy"
            icon="leaf"
            label={`Run easy instead · ${alternative.durationMin} min`}
            onPress={() => advisor.adjust(alternative.plan)}
          />
          <Button
            testID="keep-quality"
            variant="secondary"
            label="Keep the quality session"
            onPress={() => advisor.adjust(session.plan)}
          />
        </>
      )}
    </View>
  );
}
