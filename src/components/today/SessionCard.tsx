import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { nextRace } from '@/engine/runner';
import { isAboveEasy } from '@/engine/session/session';
import { isRebuilding } from '@/engine/session/time-off';
import { statusOf } from '@/engine/verdict/verdict';
import { palette, sessionTone, space, statusTone, tone } from '@/theme';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { goesAbove, lightOnPurpose, loadStatus } from '@/wording/load-text';
import { DISTANCE_LABEL } from '@/wording/race-text';
import { comebackLine } from '@/wording/recommendation-text';
import { feelText, lengthText, sessionTitle } from '@/wording/session-text';
import { AppText, useLargeText } from '../ui/AppText';
import { Card, SectionTitle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { openAdjust } from './AdjustSheet';
import { OtherCautions } from './Cautions';
import { SendToWatch } from './SendToWatch';
import { SessionBlocks } from './SessionBlocks';
import { SessionReason } from './SessionReason';

interface Props {
  guidance: Guidance;
}

function LoadStatus({ guidance }: Props): ReactElement {
  const status = lightOnPurpose(guidance)
    ? 'ok'
    : isRebuilding(guidance)
      ? 'warn'
      : statusOf('load', guidance.day);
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
  const { fill } = sessionTone[session.outline.kind];
  const race = session.outline.kind === 'race' && nextRace(guidance.runner, day.date);
  const length = race
    ? DISTANCE_LABEL[race.distance]
    : session.durationMin !== null && lengthText(session.durationMin);
  const comeback = comebackLine(guidance);
  const feel = done.length === 0 && feelText(session);
  return (
    <Card testID="session-card" style={[styles.card, { borderColor: fill }]}>
      <View>
        <View style={layout.spaceBetween}>
          <SectionTitle>A starting point</SectionTitle>
          {guidance.feeling !== 'unwell' && (
            <TextLink testID="adjust" icon="options" label="Adjust" onPress={openAdjust} />
          )}
        </View>
        <View style={[layout.spaceBetween, styles.title]}>
          <AppText testID="session-title" variant="display" maxScale={1.5} style={layout.shrink}>
            {sessionTitle(session)}
          </AppText>
          {length && (
            <AppText testID="session-tags" variant="figure" color={palette.textSoft}>
              {length}
            </AppText>
          )}
        </View>
      </View>
      <SessionReason guidance={guidance} />
      <SessionBlocks session={session} heartRange={day.heartRange} fill={fill} />
      <SendToWatch recommendation={recommendation} />
      <LoadStatus guidance={guidance} />
      {comeback && (
        <AppText testID="comeback" color={tone.amber.color}>
          {comeback}
        </AppText>
      )}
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
  card: { gap: space.sm, paddingTop: space.md },
  title: { alignItems: 'baseline' },
  load: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  aside: { flexDirection: 'row' },
  asideName: { minWidth: space.xxxl, paddingRight: space.sm },
  foot: { gap: space.xs, paddingTop: space.md },
});
