import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, radii, space, tone } from '@/theme';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { AppText, useLargeText, useScaledWidth } from './AppText';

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

/** Too many for one row make two even ones, so that no option is left alone on the second. */
function twoRows(options: readonly Option<unknown>[], width: number): ViewStyle | null {
  const most = width < 375 && options.some(({ label }) => label.length > 4) ? 4 : 5;
  return options.length > most
    ? { flexBasis: `${88 / Math.ceil(options.length / 2)}%`, paddingHorizontal: 0 }
    : null;
}

/** One of a few, side by side. It saves at once. */
export function RadioGroup<Value extends string | number>(props: Props<Value>): ReactElement {
  const { name, testID, options, selected, onSelect } = props;
  const stacked = useLargeText() && options.some((option) => option.label.length > 4);
  const basis = twoRows(options, useScaledWidth());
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
            !stacked && basis,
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
  option: {
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: 6,
    backgroundColor: palette.raised,
    borderWidth: 1.5,
    borderColor: palette.raised,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: tone.orange.background, borderColor: palette.action },
});
