import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { scoreChange } from '@/engine/verdict/verdict';
import { palette, space, tierTone } from '@/theme';
import { joiningWords } from '@/wording/joining-text';
import { missingText } from '@/wording/missing-text';
import { changeText, headlineOf, NO_SCORE } from '@/wording/verdict-text';
import { layout } from '../ui/layout';
import { useLargeText, useScaledWidth, AppText } from '../ui/AppText';
import { Ring } from './Ring';
import { VerdictNote } from './VerdictNote';
import { WhyThisScore } from './WhyThisScore';

interface FrameProps {
  ring: ReactNode;
  label: string;
  color: string;
  /** Straight under the label, which it goes on from. */
  sequel?: string | null;
  aside?: string | null;
  children?: ReactNode;
}

function RingAndLabel({ ring, label, color, sequel, aside, children }: FrameProps): ReactElement {
  const stacked = useLargeText();
  const narrow = useScaledWidth() < 360;
  return (
    <View style={[styles.hero, stacked && styles.stacked]}>
      {ring}
      <View style={!stacked && layout.fill}>
        <AppText
          testID="verdict-label"
          variant={narrow ? 'heading' : 'display'}
          color={color}
          role="heading"
          aria-level={2}
        >
          {label}
        </AppText>
        {sequel ? (
          <AppText testID="verdict-sequel" variant="strong">
            {sequel}
          </AppText>
        ) : null}
        {aside ? (
          <AppText testID="verdict-change" color={palette.textMuted}>
            {aside}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

export function LoadingHero(): ReactElement {
  const face = { ...NO_SCORE, spoken: 'Recovery score, loading' };
  const ring = <Ring testID="loading-ring" face={face} fill={palette.raised} />;
  return (
    <RingAndLabel
      ring={ring}
      label="Reading Health"
      color={palette.textSoft}
      aside="Last night’s data is on its way."
    />
  );
}

export function Hero({ guidance }: { guidance: Guidance }): ReactElement {
  const { day, past, missing } = guidance;
  const { fill, color } = tierTone[day.verdict.tier];
  const { label, reason, ring } = headlineOf(guidance);
  const change = past[0] ? scoreChange(day, past[0]) : null;
  const cause = missing && missingText(missing);
  return (
    <View style={layout.stackSm}>
      <RingAndLabel
        ring={<Ring testID="verdict-ring" face={ring} fill={fill} />}
        label={label}
        color={color}
        sequel={cause?.title ?? joiningWords(guidance)}
        aside={change === null ? null : changeText(change)}
      >
        {day.verdict.score !== null && <WhyThisScore />}
      </RingAndLabel>
      <View>
        <AppText testID="verdict-reason" variant="lead" color={palette.text}>
          {reason}
        </AppText>
        <VerdictNote guidance={guidance} />
        {cause && <AppText testID="no-verdict">{cause.text}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
