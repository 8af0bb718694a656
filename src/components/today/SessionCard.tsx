import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FEELINGS } from '@/engine/day';
import type { Recommendation, Guidance } from '@/engine/guidance';
import { advisor } from '@/state/instance';
import { space, tierTone, tone } from '@/theme';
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
import { RadioGroup } from '../ui/RadioGroup';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { Card, SectionTitle } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { useLargeText, AppText } from '../ui/AppText';
import { Adjust } from './Adjust';
import { Cautions } from './Cautions';
import { SendToWatch } from './SendToWatch';
import { SessionBlocks } from './SessionBlocks';

const FEELING_OPTIONS = FEELINGS.map((value) => ({ value, label: FEELING_LABEL[value] }));

function Aside({ name, text }: { name: 'Move' | 'Keep'; text: string }): ReactElement {
  const stacked = useLargeText();
  return (
    <View testID={`session-${name.toLowerCase()}`} accessible style={!stacked && styles.aside}>
      <AppText variant="control" style={!stacked && styles.asideName}>
        {name}
      </AppText>
      <AppText style={!stacked && layout.fill}>{text}</AppText>
    </View>
  );
}

export function SessionCard({
  guidance,
  recommendation,
}: {
  guidance: Guidance;
  recommendation: Recommendation;
}): ReactElement {
  const { day } = guidance;
  const { session } = recommendation;
  const { feeling } = day.choice;
  const moved = movedTag(recommendation);
  const changed = changeNote(guidance, recommendation);
  const ran = runsText(guidance);
  const reminder = reminderText(guidance, recommendation);
  const crossing = crossingText(guidance);
  return (
    <Card testID="session-card" style={{ borderColor: tierTone[day.verdict.tier].fill }}>
      <View>
        <View style={[layout.spaceBetween, styles.top]}>
          <SectionTitle>Suggested today</SectionTitle>
          <Adjust guidance={guidance} recommendation={recommendation} />
        </View>
        <AppText testID="session-title" variant="display" maxScale={1.5}>
          {sessionTitle(session)}
        </AppText>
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
      {recommendation.adjusted && (
        <Button
          testID="undo-adjust"
          variant="link"
          icon="arrow-undo"
          label="Back to the suggestion"
          onPress={() => advisor.adjust(null)}
        />
      )}
      {session.plan.kind === 'quality' && (
        <Cautions recommendation={recommendation} decided={ran !== null} />
      )}

      <SessionBlocks guidance={guidance} session={session} />
      <AppText>{feelText(session)}</AppText>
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
      <SendToWatch recommendation={recommendation} secondary={ran !== null} />

      <View style={[layout.divided, styles.part]}>
        <SectionTitle>How do you feel?</SectionTitle>
        <RadioGroup
          name="How do you feel?"
          testID="feel"
          options={FEELING_OPTIONS}
          selected={feeling}
          onSelect={(value) => advisor.checkIn(value === feeling ? null : value)}
        />
      </View>
      <View style={[layout.divided, styles.part]}>
        <Aside name="Move" text={moveText(guidance, recommendation)} />
        <Aside name="Keep" text={keepText(guidance, recommendation)} />
        <AppText variant="small">{startingPointText(session.plan)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -space.md, marginBottom: -space.xs },
  aside: { flexDirection: 'row' },
  asideName: { minWidth: space.xxxl, paddingRight: space.sm },
  part: { gap: space.sm, paddingTop: space.md },
});
