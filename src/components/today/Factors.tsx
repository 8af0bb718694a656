import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/engine/day';
import { FACTORS } from '@/engine/verdict/verdict';
import { space, statusTone } from '@/theme';
import { FACTOR_NAME, factorOf } from '@/wording/factor-text';
import { capitalised } from '@/wording/format';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListCard, SectionTitle } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';
import { FACTOR_ICON } from './icons';

export function Factors({ day }: { day: Day }): ReactElement {
  return (
    <View style={layout.stackSm}>
      <SectionTitle>Factors</SectionTitle>
      <ListCard>
        {FACTORS.map((kind, index) => {
          const { figure, chip, status, detail } = factorOf(kind, day);
          return (
            <Touchable
              key={kind}
              testID={`factor-${kind}`}
              onPress={() => router.push(`/factor/${kind}`)}
              style={[layout.row, styles.row, index > 0 && layout.divided]}
            >
              <Icon name={FACTOR_ICON[kind]} />
              <View style={layout.fill}>
                <AppText variant="control">{FACTOR_NAME[kind]}</AppText>
                <View style={layout.spaceBetween}>
                  <AppText variant="heading">{figure}</AppText>
                  <Pill text={chip} tone={statusTone[status]} />
                </View>
                <AppText variant="small">{capitalised(detail)}</AppText>
              </View>
              <Icon name="chevron-forward" size={16} />
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
