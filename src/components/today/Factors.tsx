import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/engine/day';
import { FACTORS } from '@/engine/verdict/verdict';
import { gap, statusTone } from '@/theme';
import { FACTOR_NAME, factorOf } from '@/wording/factor-text';
import { capitalised } from '@/wording/format';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RowPanel, SectionTitle } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Tap } from '../ui/Touchable';
import { Words } from '../ui/AppText';
import { FACTOR_ICON } from './icons';

export function Factors({ day }: { day: Day }): ReactElement {
  return (
    <View style={layout.stack}>
      <SectionTitle>Factors</SectionTitle>
      <RowPanel>
        {FACTORS.map((kind, index) => {
          const { figure, chip, status, detail } = factorOf(kind, day);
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
                  <Words kind="heading">{figure}</Words>
                  <Pill text={chip} tone={statusTone[status]} />
                </View>
                <Words kind="small">{capitalised(detail)}</Words>
              </View>
              <Icon name="chevron-forward" size={16} />
            </Tap>
          );
        })}
      </RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: gap.snug } });
