import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SessionOutline } from '@/engine/log';
import { outlineKey, sameOutline } from '@/engine/session/outline';
import type { Session } from '@/engine/session/session';
import { groupBy } from '@/engine/support/collections';
import { advisor, useGuidance } from '@/state/instance';
import { palette, tone } from '@/theme';
import { harderText, UNWELL_OPTIONS_TEXT } from '@/wording/recommendation-text';
import { KIND_NAME, lengthText, sessionPhrase, sessionTitle } from '@/wording/session-text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RadioGroup, type Option } from '../ui/RadioGroup';
import { closeSheet, openSheet } from '../ui/sheet';
import { SESSION_ICON } from './icons';

function optionOf(session: Session): Option<string> {
  const { kind } = session.outline;
  const [value, time] = [outlineKey(session.outline), lengthText(session.durationMin ?? 0)];
  if (kind === 'quality') return { value, label: sessionTitle(session), detail: `${time} in all` };
  return kind === 'off'
    ? { value, label: 'No training' }
    : { value, label: time, spoken: `${time} ${KIND_NAME[kind]}` };
}

function AdjustOptions(): ReactElement {
  const guidance = useGuidance();
  const { options, session, recommended, specified, reason } = guidance.recommendation;
  function choose(outline: SessionOutline | null): void {
    closeSheet();
    void advisor.adjust(outline);
  }
  const byVerdict =
    specified && !sameOutline(specified.outline, recommended.outline)
      ? ` The verdict alone gives ${sessionPhrase(specified)}.`
      : '';
  return (
    <>
      <AppText>
        {guidance.feeling === 'unwell'
          ? UNWELL_OPTIONS_TEXT
          : `The suggestion is ${sessionPhrase(recommended)}.${byVerdict} Your choice holds until midnight.`}
      </AppText>
      {Array.from(
        groupBy(options, ({ outline }) => outline.kind),
        ([kind, sessions]) => {
          const harder = sessions[0] && harderText(guidance, sessions[0]);
          return (
            <View key={kind} style={layout.stackSm}>
              <View style={layout.row}>
                <Icon name={SESSION_ICON[kind]} size={14} color={palette.textMuted} />
                <SectionTitle>{KIND_NAME[kind]}</SectionTitle>
              </View>
              {harder && (
                <AppText testID="harder-note" color={tone.amber.color}>
                  {harder}
                </AppText>
              )}
              <RadioGroup
                name={KIND_NAME[kind]}
                testID="option"
                options={sessions.map(optionOf)}
                selected={outlineKey(session.outline)}
                onSelect={(key) =>
                  choose(
                    sessions.find(({ outline }) => outlineKey(outline) === key)?.outline ?? null,
                  )
                }
              />
            </View>
          );
        },
      )}
      {reason.kind === 'chosen' && (
        <Button
          testID="sheet-undo"
          variant="secondary"
          icon="arrow-undo"
          label="Back to the suggestion"
          onPress={() => choose(null)}
        />
      )}
    </>
  );
}

export function openAdjust(): void {
  openSheet({ title: 'Adjust today', testID: 'adjust-sheet', content: <AdjustOptions /> });
}
