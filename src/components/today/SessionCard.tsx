import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { isAboveEasy } from '@/engine/session/session';
import { statusOf } from '@/engine/verdict/verdict';
import { advisor } from '@/state/instance';
import { palette, space, statusTone, tierTone, tone } from '@/theme';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { goesAbove, loadStatus } from '@/wording/load-text';
import { whyText } from '@/wording/reason-text';
import { recordedText } from '@/wording/recommendation-text';
import { feelText, lengthText, sessionPhrase, sessionTitle } from '@/wording/session-text';
import { AppText, useLargeText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, SectionTitle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { TextLink } from '../ui/TextLink';
import { openAdjust } from './AdjustSheet';
import { CautionLine, OtherCautions } from './Cautions';
import { SendToWatch } from './SendToWatch';
import { SessionBlocks } from './SessionBlocks';

interface Props {
  guidance: Guidance;
}

function Why({ guidance }: Props): ReactElement {
  const { reason } = guidance.recommendation;
  const done = recordedText(guidance);
  if (done && reason.kind !== 'unwell')
    return (
      <Note testID="session-ran" icon="checkmark-circle" tone={tone.green}>
        {done}
      </Note>
    );
  if (reason.kind === 'caution')
    return <CautionLine caution={reason.caution} guidance={guidance} />;
  const byRunner = ['unwell', 'tired', 'chosen'].includes(reason.kind);
  return (
    <AppText testID={byRunner ? 'session-changed' : 'session-why'}>{whyText(guidance)}</AppText>
  );
}

/** The way to the session that gave way, or back from the runner's own choice. */
function Alternative({ guidance }: Props): ReactElement | null {
  const { reason, instead, session, recommended, done } = guidance.recommendation;
  if (reason.kind === 'unwell')
    return (
      <Button
        testID="feel-better"
        icon="sunny"
        label="I’m better"
        onPress={() => advisor.checkIn(null)}
      />
    );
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
        onPress={() => advisor.adjust(null)}
      />
    );
  }
  if (!instead || done.length > 0) return null;
  const { outline } = instead;
  const label = `Instead of ${sessionPhrase(instead)}`;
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
      onPress={() => advisor.adjust(outline)}
    />
  );
}

function LoadStatus({ guidance }: Props): ReactElement {
  const status = statusOf('load', guidance.day);
  const { color } = statusTone[goesAbove(guidance) && status !== 'bad' ? 'warn' : status];
  return (
    <View testID="load-status" accessible style={styles.load}>
      <Icon name="barbell" size={16} color={color} />
      <AppText style={layout.fill}>{loadStatus(guidance)}</AppText>
    </View>
  );
}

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

export function SessionCard({ guidance }: Props): ReactElement {
  const { day, recommendation } = guidance;
  const { session, done } = recommendation;
  const { fill } = tierTone[day.verdict.tier];
  const feel = done.length === 0 && feelText(session);
  return (
    <Card testID="session-card" style={{ borderColor: fill }}>
      <View>
        <View style={layout.spaceBetween}>
          <SectionTitle>A starting point</SectionTitle>
          <TextLink testID="adjust" icon="options" label="Adjust" onPress={openAdjust} />
        </View>
        <View style={[layout.spaceBetween, styles.title]}>
          <AppText testID="session-title" variant="display" maxScale={1.5} style={layout.shrink}>
            {sessionTitle(session)}
          </AppText>
          {session.durationMin !== null && (
            <AppText testID="session-tags" variant="figure" color={palette.textSoft}>
              {lengthText(session.durationMin)}
            </AppText>
          )}
        </View>
      </View>
      <Why guidance={guidance} />
      <Alternative guidance={guidance} />
      <SessionBlocks session={session} heartRange={day.heartRange} fill={fill} />
      <SendToWatch recommendation={recommendation} />
      <LoadStatus guidance={guidance} />
      <OtherCautions guidance={guidance} />
      <View style={[layout.divided, styles.foot]}>
        <Aside name="Move" text={moveText(guidance)} />
        <Aside name="Keep" text={keepText(guidance)} />
        {feel && (
          <AppText
            testID="session-feel"
            variant="small"
            color={isAboveEasy(session) ? tone.amber.color : undefined}
          >
            {feel}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'baseline', marginTop: space.xs },
  load: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  aside: { flexDirection: 'row' },
  asideName: { minWidth: space.xxxl, paddingRight: space.sm },
  foot: { gap: space.xs, paddingTop: space.md },
});
