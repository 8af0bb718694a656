import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space, tone } from '@/theme';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { useLargeText, AppText } from './AppText';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Read out in place of a label that is too short to stand alone. */
  spoken?: string;
  detail?: string;
}

interface Props<Value> {
  name: string;
  /** Each option's test id is this and its value. */
  testID: string;
  options: readonly Option<Value>[];
  selected: Value | null;
  onSelect(value: Value): void;
}

const MOST_IN_A_ROW = 5;

/** One of a few, side by side. It saves at once. */
export function RadioGroup<Value extends string | number>(props: Props<Value>): ReactElement {
  const { name, testID, options, selected, onSelect } = props;
  const stacked = useLargeText() && options.some((option) => option.label.length > 4);
  return (
    <View role="radiogroup" aria-label={name} style={[styles.group, stacked && styles.stacked]}>
      {options.map(({ value, label, spoken, detail }) => (
        <Touchable
          key={value}
          testID={`${testID}-${value}`}
          role="radio"
          aria-label={spoken}
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[
            styles.option,
            !stacked && (detail ? layout.fill : styles.grow),
            !stacked && options.length > MOST_IN_A_ROW && styles.third,
            value === selected && styles.selected,
          ]}
        >
          <AppText
            variant={detail ? 'strong' : 'control'}
            color={value === selected ? tone.orange.color : palette.text}
            style={layout.centreText}
          >
            {label}
          </AppText>
          {detail !== undefined && (
            <AppText variant="small" color={palette.textSoft} style={layout.centreText}>
              {detail}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  grow: { flexGrow: 1, flexShrink: 1 },
  third: { flexBasis: '30%' },
  option: {
    justifyContent: 'center',
    padding: space.sm,
    backgroundColor: palette.raised,
    borderWidth: 1.5,
    borderColor: palette.raised,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: tone.orange.background, borderColor: palette.action },
});
