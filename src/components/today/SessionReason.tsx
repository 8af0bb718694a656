import type { ReactElement } from 'react';

import type { Guidance } from '@/engine/guidance';
import { isAilment } from '@/engine/runner';
import { sameOutline } from '@/engine/session/outline';
import { advisor } from '@/state/instance';
import { palette, tone } from '@/theme';
import { choiceWarning } from '@/wording/choice-text';
import { whyText } from '@/wording/reason-text';
import { ifGoodText, insteadText, recordedText } from '@/wording/recommendation-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Note } from '../ui/Note';
import { TextLink } from '../ui/TextLink';
import { CautionLine } from './Cautions';

interface Props {
  guidance: Guidance;
}

function Why({ guidance }: Props): ReactElement {
  const { reason } = guidance.recommendation;
  if (reason.kind === 'caution')
    return <CautionLine caution={reason.caution} guidance={guidance} />;
  const warning = reason.kind === 'chosen' && choiceWarning(guidance);
  if (warning)
    return (
      <AppText testID="choice-warning" color={tone.amber.color}>
        {warning}
      </AppText>
    );
  const byRunner = ['unwell', 'injured', 'tired', 'chosen'].includes(reason.kind);
  return (
    <AppText testID={byRunner ? 'session-changed' : 'session-why'}>{whyText(guidance)}</AppText>
  );
}

/** The way to the session that gave way, or back from the runner's own choice. */
function Alternative({ guidance }: Props): ReactElement | null {
  const { ifGood } = guidance;
  const { reason, instead, session, recommended } = guidance.recommendation;
  if (reason.kind === 'chosen') {
    const cautioned =
      session.outline.kind === 'quality' &&
      guidance.cautions.length > 0 &&
      recommended.outline.kind === 'easy';
    return (
      <TextLink
        testID={cautioned ? 'run-easy' : 'undo-adjust'}
        icon="arrow-undo"
        label={cautioned ? 'Run easy instead' : 'Back to the suggestion'}
        onPress={() => saved(advisor.adjust(null))}
      />
    );
  }
  const label = insteadText(guidance);
  if (!instead || !label || (ifGood && sameOutline(ifGood.outline, instead.outline))) return null;
  const { outline } = instead;
  if (reason.kind === 'tired')
    return (
      <AppText testID="session-instead" color={palette.textMuted}>
        {label}
      </AppText>
    );
  return (
    <TextLink
      testID={outline.kind === 'quality' ? 'keep-quality' : 'keep-planned'}
      icon="swap-horizontal"
      label={label}
      accessibilityHint="Switches to that session"
      onPress={() => saved(advisor.adjust(outline))}
    />
  );
}

/** Why it is this session, and what else it could be. Once it is done, only that. */
export function SessionReason({ guidance }: Props): ReactElement {
  const done = guidance.recommendation.done.length > 0 && !isAilment(guidance.feeling);
  const [recorded, ifGood] = [recordedText(guidance), ifGoodText(guidance)];
  if (done && recorded)
    return (
      <Note testID="session-ran" icon="checkmark-circle" tone={tone.green}>
        {recorded}
      </Note>
    );
  return (
    <>
      <Why guidance={guidance} />
      {recorded && (
        <AppText testID="session-so-far" color={palette.textMuted}>
          {recorded}
        </AppText>
      )}
      {ifGood && <AppText testID="if-good">{ifGood}</AppText>}
      <Alternative guidance={guidance} />
    </>
  );
}
