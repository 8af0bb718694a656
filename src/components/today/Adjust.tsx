import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupBy } from '@/engine/support/collections';
import type { SessionOutline } from '@/engine/day';
import type { Recommendation, Guidance } from '@/engine/guidance';
import { planKey, samePlan } from '@/engine/session/outline';
import type { Session } from '@/engine/session/session';
import { advisor } from '@/state/instance';
import { palette, space, tone } from '@/theme';
import { harderText, UNWELL_OPTIONS_TEXT } from '@/wording/recommendation-text';
import { KIND_NAME, sessionPhrase, sessionTitle } from '@/wording/session-text';
import { Button } from '../ui/Button';
import { RadioGroup, type Option } from '../ui/RadioGroup';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { SectionTitle } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';
import { PLAN_ICON } from './icons';

interface Props {
  guidance: Guidance;
  recommendation: Recommendation;
}

function optionOf(session: Session): Option<string> {
  const value = planKey(session.plan);
  const [kind, time] = [session.plan.kind, `${session.durationMin} min`];
  if (kind === 'quality') return { value, label: sessionTitle(session), detail: `${time} in all` };
  return {
    value,
    label: kind === 'off' ? 'No training' : time,
    spoken: kind === 'off' ? undefined : `${time} ${KIND_NAME[kind]}`,
  };
}

function AdjustSheet({
  guidance,
  recommendation,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { options, session, suggested } = recommendation;
  function choose(plan: SessionOutline | null): void {
    onClose();
    // Picking the suggestion is no adjustment, except to keep a quality session despite a caution.
    const same = plan !== null && samePlan(plan, suggested.plan) && plan.kind !== 'quality';
    void advisor.adjust(same ? null : plan);
  }
  return (
    <Sheet testID="adjust-sheet" title="Adjust today" onClose={onClose}>
      <AppText>
        {guidance.day.choice.feeling === 'unwell'
          ? UNWELL_OPTIONS_TEXT
          : `The suggestion is ${sessionPhrase(suggested)}. Your choice holds until midnight.`}
      </AppText>
      {Array.from(
        groupBy(options, (option) => option.plan.kind),
        ([kind, sessions]) => {
          const harder = sessions[0] && harderText(guidance, recommendation, sessions[0]);
          return (
            <View key={kind} style={layout.stackSm}>
              <View style={layout.row}>
                <Icon name={PLAN_ICON[kind]} size={14} color={palette.textMuted} />
                <SectionTitle>
                  {harder ? `${KIND_NAME[kind]} · a step harder` : KIND_NAME[kind]}
                </SectionTitle>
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
                selected={planKey(session.plan)}
                onSelect={(key) =>
                  choose(sessions.find(({ plan }) => planKey(plan) === key)?.plan ?? null)
                }
              />
            </View>
          );
        },
      )}
      {recommendation.adjusted && (
        <Button
          testID="sheet-undo"
          variant="secondary"
          icon="arrow-undo"
          label="Back to the suggestion"
          onPress={() => choose(null)}
        />
      )}
    </Sheet>
  );
}

export function Adjust(props: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable testID="adjust" onPress={() => setOpen(true)} style={styles.link}>
        <Icon name="options" size={16} color={palette.actionText} />
        <AppText variant="control" color={palette.actionText}>
          Adjust
        </AppText>
      </Touchable>
      {open && <AdjustSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
