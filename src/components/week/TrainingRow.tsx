import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionKind } from '@/engine/log';
import type { Training } from '@/engine/week/this-week';
import { palette, space } from '@/theme';
import { KIND_NAME } from '@/wording/session-text';
import { SESSION_ICON } from '../today/icons';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';

const STATE_LOOK: Record<Training['state'], { color: string; icon: IconName | null }> = {
  run: { color: palette.text, icon: 'checkmark' },
  planned: { color: palette.textMuted, icon: null },
  'gave-way': { color: palette.textMuted, icon: null },
  moved: { color: palette.actionText, icon: 'arrow-redo' },
};

/** One day's session under its weekday: the kind as an icon, and its minutes. */
function TrainingCell({ training }: { training: Training | null }): ReactElement {
  if (!training || training.kind === 'off') return <View style={styles.cell} />;
  const { kind, minutes, state } = training;
  const { color, icon } = STATE_LOOK[state];
  return (
    <View testID={`training-${state}`} style={styles.cell}>
      <View style={styles.icons}>
        <Icon name={SESSION_ICON[kind]} size={14} color={color} />
        {icon && <Icon name={icon} size={12} color={color} />}
      </View>

      <AppText
        variant="tag"
        color={color}
        maxScale={1}
        style={state === 'gave-way' && styles.struck}
      >
        {Math.round(minutes)}
      </AppText>
    </View>
  );
}

/** Seven cells, from Monday. */
export function TrainingRow({ days }: { days: readonly (Training | null)[] }): ReactElement {
  return (
    <View style={styles.row}>
      {days.map((training, index) => (
        <TrainingCell key={index} training={training} />
      ))}
    </View>
  );
}

export function TrainingLegend({ kinds }: { kinds: readonly SessionKind[] }): ReactElement {
  return (
    <View aria-hidden style={layout.wrap}>
      <AppText variant="small" maxScale={1.3}>
        Minutes:
      </AppText>
      {kinds.map((kind) => (
        <View key={kind} style={styles.key}>
          <Icon name={SESSION_ICON[kind]} size={12} />
          <AppText variant="small" maxScale={1.3}>
            {KIND_NAME[kind].split(' ')[0]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.sm },
  cell: { flex: 1, alignItems: 'center' },
  icons: { flexDirection: 'row', alignItems: 'center' },
  struck: { textDecorationLine: 'line-through' },
  key: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
