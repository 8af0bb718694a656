import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupBy } from '@/engine/support/collections';
import type { Plan } from '@/engine/day';
import type { Advice, Guidance } from '@/engine/guidance';
import { planKey, samePlan } from '@/engine/session/outline';
import type { Session } from '@/engine/session/session';
import { advisor } from '@/state/instance';
import { color, gap, tone } from '@/theme';
import { harderText, UNWELL_OPTIONS_TEXT } from '@/wording/recommendation-text';
import { KIND_NAME, sessionPhrase, sessionTitle } from '@/wording/session-text';
import { Button } from '../ui/Button';
import { Choices, type Option } from '../ui/RadioGroup';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { SectionTitle } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Touchable';
import { Words } from '../ui/AppText';
import { PLAN_ICON } from './icons';

interface Props {
  guidance: Guidance;
  advice: Advice;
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

function AdjustSheet({ guidance, advice, onClose }: Props & { onClose(): void }): ReactElement {
  const { options, session, suggested } = advice;
  function choose(plan: Plan | null): void {
    onClose();
    // Picking the suggestion is no adjustment, except to keep a quality session despite a caution.
    const same = plan !== null && samePlan(plan, suggested.plan) && plan.kind !== 'quality';
    void advisor.adjust(same ? null : plan);
  }
  return (
    <Sheet testID="adjust-sheet" title="Adjust today" onClose={onClose}>
      <Words>
        {guidance.day.choice.feeling === 'unwell'
          ? UNWELL_OPTIONS_TEXT
          : `The suggestion is ${sessionPhrase(suggested)}. Your choice holds until midnight.`}
      </Words>
      {Array.from(
        groupBy(options, (option) => option.plan.kind),
        ([kind, sessions]) => {
          const harder = sessions[0] && harderText(guidance, advice, sessions[0]);
          return (
            <View key={kind} style={layout.stack}>
              <View style={layout.row}>
                <Icon name={PLAN_ICON[kind]} size={14} ink={color.textMuted} />
                <SectionTitle>
                  {harder ? `${KIND_NAME[kind]} · a step harder` : KIND_NAME[kind]}
                </SectionTitle>
              </View>
              {harder && (
                <Words testID="harder-note" ink={tone.amber.ink}>
                  {harder}
                </Words>
              )}
              <Choices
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
      {advice.adjusted && (
        <Button
          testID="sheet-undo"
          look="second"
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
      <Tap testID="adjust" onPress={() => setOpen(true)} style={styles.link}>
        <Icon name="options" size={16} ink={color.actionText} />
        <Words kind="control" ink={color.actionText}>
          Adjust
        </Words>
      </Tap>
      {open && <AdjustSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: gap.hair },
});
