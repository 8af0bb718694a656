import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/engine/day';
import { FACTORS } from '@/engine/verdict/verdict';
import { space, statusTone } from '@/theme';
import { FACTOR_NAME, factorOf } from '@/wording/factor-text';
import { loadFigures } from '@/wording/load-text';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { FACTOR_ICON } from './icons';

export function Factors({ day }: { day: Day }): ReactElement {
  // A bare load means nothing to a runner, so without a ratio that row has only its chip.
  const { ratio } = loadFigures(day.sevenDayLoad, day.baseline.usualWeekLoad);
  return (
    <ListCard testID="factors">
      {FACTORS.map((kind, index) => {
        const { figure, chip, status, text } = factorOf(kind, day);
        return (
          <Touchable
            key={kind}
            testID={`factor-${kind}`}
            accessibilityHint={text}
            onPress={() => router.push(`/factor/${kind}`)}
            style={[styles.row, index > 0 && layout.divided]}
          >
            <Icon name={FACTOR_ICON[kind]} size={16} />
            <View style={[layout.spaceBetween, styles.line]}>
              <AppText variant="control" style={layout.shrink}>
                {kind === 'rhr' ? 'Resting HR' : FACTOR_NAME[kind]}
              </AppText>
              <View style={[layout.wrap, layout.shrink]}>
                <AppText variant="figure">{kind === 'load' ? ratio : figure}</AppText>
                <Pill text={chip} tone={statusTone[status]} />
              </View>
            </View>
            <Icon name="chevron-forward" size={16} />
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  line: { flex: 1, columnGap: space.xs },
});
