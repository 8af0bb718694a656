import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/engine/day';
import { FACTORS } from '@/engine/verdict';
import { gap, statusTone } from '@/theme';
import { FACTOR_NAME, factorOf } from '@/wording/factor-text';
import { capitalised } from '@/wording/format';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RowPanel, SectionTitle } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { FACTOR_ICON } from './icons';
import { ScoreSheet } from './ScoreSheet';

export function Factors({ day }: { day: Day }): ReactElement {
  const [explaining, setExplaining] = useState(false);
  const scored = day.verdict.score !== null;
  return (
    <View style={scored ? undefined : layout.stack}>
      <View style={layout.ends}>
        <SectionTitle>Factors</SectionTitle>
        {scored && (
          <Button
            testID="why-score"
            look="quiet"
            label="Why this score?"
            onPress={() => setExplaining(true)}
          />
        )}
      </View>
      <RowPanel>
        {FACTORS.map((kind, index) => {
          const { figure, value, chip, status, detail } = factorOf(kind, day);
          return (
            <Tap
              key={kind}
              testID={`factor-${kind}`}
              onPress={() => router.push(`/factor/${kind}`)}
              style={[layout.row, styles.row, index > 0 && layout.divided]}
            >
              <Icon name={FACTOR_ICON[kind]} />
              <View style={layout.fill}>
                <Words kind="control">{FACTOR_NAME[kind]}</Words>
                <View style={layout.ends}>
                  {value !== null && <Words kind="heading">{figure}</Words>}
                  <Pill text={chip} tone={statusTone[status]} />
                </View>
                <Words kind="small">{capitalised(detail)}</Words>
              </View>
              <Icon name="chevron-forward" size={16} />
            </Tap>
          );
        })}
      </RowPanel>
      {explaining && <ScoreSheet day={day} onClose={() => setExplaining(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: gap.snug } });
