import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corner, gap, tone } from '@/theme';
import { layout } from './layout';
import { Tap } from './Touchable';
import { useLargeText, Words } from './AppText';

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

/** One of a few, side by side. It saves at once. */
export function Choices<Value extends string | number>(props: Props<Value>): ReactElement {
  const { name, testID, options, selected, onSelect } = props;
  const stacked = useLargeText() && options.some((option) => option.label.length > 4);
  return (
    <View role="radiogroup" aria-label={name} style={[styles.group, stacked && styles.stacked]}>
      {options.map(({ value, label, spoken, detail }) => (
        <Tap
          key={value}
          testID={`${testID}-${value}`}
          role="radio"
          aria-label={spoken}
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[
            styles.option,
            !stacked && (detail ? layout.fill : styles.grow),
            value === selected && styles.selected,
          ]}
        >
          <Words
            kind={detail ? 'strong' : 'control'}
            ink={value === selected ? tone.orange.ink : color.text}
            style={layout.centreText}
          >
            {label}
          </Words>
          {detail !== undefined && (
            <Words kind="small" ink={color.textSoft} style={layout.centreText}>
              {detail}
            </Words>
          )}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
  stacked: { flexDirection: 'column' },
  grow: { flexGrow: 1, flexShrink: 1 },
  option: {
    justifyContent: 'center',
    padding: gap.tight,
    backgroundColor: color.raised,
    borderWidth: 1.5,
    borderColor: color.raised,
    borderRadius: corner.box,
  },
  selected: { backgroundColor: tone.orange.wash, borderColor: color.action },
});
