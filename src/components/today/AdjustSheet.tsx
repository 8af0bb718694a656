import type { ReactElement } from 'react';

import type { Guidance } from '@/engine/guidance';
import type { SessionKind, SessionOutline } from '@/engine/log';
import { RULES } from '@/engine/rules';
import { isAilment, type QualityStyle } from '@/engine/runner';
import { isRunning, qualitySession, sameOutline } from '@/engine/session/outline';
import { usualLongRunOf } from '@/engine/session/room';
import { lengthOf, specifiedSession } from '@/engine/session/session';
import { waitingOn } from '@/engine/session/waiting';
import { advisor, useGuidance } from '@/state/instance';
import { CHOICE_FITS, choiceWarning } from '@/wording/choice-text';
import { capitalised } from '@/wording/format';
import { whyText } from '@/wording/reason-text';
import { sessionPhrase } from '@/wording/session-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { closeSheet, openSheet } from '../ui/sheet';
import { PickerNote } from '../week/PickerNote';
import { SessionPicker, type KindOption } from '../week/SessionPicker';

type Kind = QualityStyle | Exclude<SessionKind, 'quality'>;

const { usualMin, lengthsMin } = RULES.trainingWeek;

const kindOf = (outline: SessionOutline): Kind =>
  outline.kind === 'quality' ? outline.style : outline.kind;

function outlineOf(kind: Kind, minutes: number): SessionOutline {
  if (kind === 'intervals' || kind === 'tempo') return { kind: 'quality', style: kind, minutes };
  return kind === 'easy' || kind === 'long' || kind === 'walk' ? { kind, minutes } : { kind };
}

/** Each kind starts at the length that today already has for it, or else at the runner's usual one. */
function kindsFor(guidance: Guidance): KindOption<Kind>[] {
  const { habits, planned, recommendation } = guidance;
  const { session, recommended } = recommendation;
  const todays = [
    session.outline,
    recommended.outline,
    planned,
    waitingOn(guidance, 'long')?.outline,
  ];
  const usual: SessionOutline[] = [
    qualitySession('intervals'),
    qualitySession('tempo'),
    { kind: 'long', minutes: usualLongRunOf(guidance) ?? usualMin.long },
    { kind: 'easy', minutes: habits.easyRunMin ?? usualMin.easy },
    { kind: 'walk', minutes: RULES.session.walk.longMin },
    { kind: 'other' },
    { kind: 'off' },
  ];
  const allowed = usual.filter((each) => guidance.feeling !== 'injured' || !isRunning(each));
  return allowed.map((each) => {
    const value = kindOf(each);
    const outline = todays.find((own) => own && kindOf(own) === value) ?? each;
    return {
      value,
      label: capitalised(value),
      minutes: lengthOf(guidance, outline) || undefined,
      lengths: 'minutes' in each ? lengthsMin[each.kind] : undefined,
    };
  });
}

function chooseAndClose(outline: SessionOutline | null): void {
  closeSheet();
  void saved(advisor.adjust(outline));
}

function Adjust(): ReactElement {
  const guidance = useGuidance();
  const { session, recommended, reason } = guidance.recommendation;
  const specified = specifiedSession(guidance);
  const chosen = reason.kind === 'chosen';
  const warning = chosen ? choiceWarning(guidance) : null;
  return (
    <>
      <AppText>{`The suggestion is ${sessionPhrase(recommended)}. Your choice holds until midnight.`}</AppText>
      <SessionPicker
        key={guidance.day.date}
        name="Session"
        testID="option"
        kinds={kindsFor(guidance)}
        initialKind={kindOf(session.outline)}
        onChange={(kind, minutes) => saved(advisor.adjust(outlineOf(kind, minutes)))}
      />
      <PickerNote testID="choice-note" warns={warning !== null}>
        {warning ?? (chosen ? CHOICE_FITS : whyText(guidance))}
      </PickerNote>
      <Button testID="sheet-done" label="Done" onPress={closeSheet} />
      {!chosen &&
      specified &&
      !isAilment(guidance.feeling) &&
      !sameOutline(specified.outline, session.outline) ? (
        <Button
          testID="by-verdict"
          variant="link"
          label={`By the verdict alone: ${sessionPhrase(specified)}`}
          onPress={() => chooseAndClose(specified.outline)}
        />
      ) : (
        <Button
          testID="sheet-undo"
          variant="link"
          label={chosen ? 'Back to the suggestion' : 'Keep the suggestion'}
          onPress={() => chooseAndClose(null)}
        />
      )}
    </>
  );
}

export function openAdjust(): void {
  openSheet({ title: 'Adjust today', testID: 'adjust-sheet', content: <Adjust /> });
}
