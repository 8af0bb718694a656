import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FEELINGS } from '@/engine/day';
import type { Advice, Guidance } from '@/engine/guidance';
import { advisor } from '@/state/instance';
import { gap, tierTone, tone } from '@/theme';
import {
  changeNote,
  FEELING_LABEL,
  keepText,
  movedTag,
  moveText,
  reminderText,
  runsText,
} from '@/wording/recommendation-text';
import { crossingText } from '@/wording/load-text';
import { feelText, sessionTags, sessionTitle, startingPointText } from '@/wording/session-text';
import { Button } from '../ui/Button';
import { Choices } from '../ui/RadioGroup';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { Panel, SectionTitle } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { useLargeText, Words } from '../ui/AppText';
import { Adjust } from './Adjust';
import { Cautions } from './Cautions';
import { SendToWatch } from './SendToWatch';
import { SessionBlocks } from './SessionBlocks';

const FEELING_OPTIONS = FEELINGS.map((value) => ({ value, label: FEELING_LABEL[value] }));

function Aside({ name, text }: { name: 'Move' | 'Keep'; text: string }): ReactElement {
  const stacked = useLargeText();
  return (
    <View testID={`session-${name.toLowerCase()}`} accessible style={!stacked && styles.aside}>
      <Words kind="control" style={!stacked && styles.asideName}>
        {name}
      </Words>
      <Words style={!stacked && layout.fill}>{text}</Words>
    </View>
  );
}

export function SessionCard({
  guidance,
  advice,
}: {
  guidance: Guidance;
  advice: Advice;
}): ReactElement {
  const { day } = guidance;
  const { session } = advice;
  const { feeling } = day.choice;
  const moved = movedTag(advice);
  const changed = changeNote(guidance, advice);
  const ran = runsText(guidance);
  const reminder = reminderText(guidance, advice);
  const crossing = crossingText(guidance);
  return (
    <Panel testID="session-card" style={{ borderColor: tierTone[day.verdict.tier].fill }}>
      <View>
        <View style={[layout.ends, styles.top]}>
          <SectionTitle>Suggested today</SectionTitle>
          <Adjust guidance={guidance} advice={advice} />
        </View>
        <Words testID="session-title" kind="display" maxScale={1.5}>
          {sessionTitle(session)}
        </Words>
      </View>
      <View testID="session-tags" style={layout.wrap}>
        {sessionTags(session).map((tag) => (
          <Pill key={tag} text={tag} />
        ))}
        {moved && <Pill text={moved} icon="arrow-redo" />}
      </View>

      {ran && (
        <Note testID="session-ran" icon="checkmark-circle" tone={tone.green}>
          {ran}
        </Note>
      )}
      {changed && (
        <Note testID="session-changed" icon="swap-vertical" tone={tone.grey}>
          {changed}
        </Note>
      )}
      {advice.adjusted && (
        <Button
          testID="undo-adjust"
          look="quiet"
          icon="arrow-undo"
          label="Back to the suggestion"
          onPress={() => advisor.adjust(null)}
        />
      )}
      {session.plan.kind === 'quality' && <Cautions advice={advice} decided={ran !== null} />}

      <SessionBlocks guidance={guidance} session={session} />
      <Words>{feelText(session)}</Words>
      {reminder && (
        <Note testID="session-reminder" icon="information-circle" tone={tone.grey}>
          {reminder}
        </Note>
      )}
      {crossing && (
        <Note testID="session-crossing" icon="trending-up" tone={tone.amber}>
          {crossing}
        </Note>
      )}
      <SendToWatch advice={advice} secondary={ran !== null} />

      <View style={[layout.divided, styles.part]}>
        <SectionTitle>How do you feel?</SectionTitle>
        <Choices
          name="How do you feel?"
          testID="feel"
          options={FEELING_OPTIONS}
          selected={feeling}
          onSelect={(value) => advisor.checkIn(value === feeling ? null : value)}
        />
      </View>
      <View style={[layout.divided, styles.part]}>
        <Aside name="Move" text={moveText(guidance, advice)} />
        <Aside name="Keep" text={keepText(guidance, advice)} />
        <Words kind="small">{startingPointText(session.plan)}</Words>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -gap.snug, marginBottom: -gap.hair },
  aside: { flexDirection: 'row' },
  asideName: { minWidth: gap.vast, paddingRight: gap.tight },
  part: { gap: gap.tight, paddingTop: gap.snug },
});
