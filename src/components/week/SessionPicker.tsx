import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULES } from '@/engine/rules';
import { steppedMinutes } from '@/engine/week/week-editing';
import { size } from '@/theme';
import { lengthText } from '@/wording/session-text';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { RadioGroup, type Option } from '../ui/RadioGroup';
import { Stepper } from '../ui/Stepper';

export interface KindOption<Kind> extends Option<Kind> {
  /** What it starts at. A kind without it has no length. */
  minutes?: number;
  /** Lengths that are one tap away. */
  lengths?: readonly number[];
}

interface Props<Kind> {
  name: string;
  testID: string;
  kinds: readonly KindOption<Kind>[];
  initialKind: Kind | null;
  onChange(kind: Kind, minutes: number): void;
}

/** A kind and its minutes. It holds both itself, so quick taps add up and each kind keeps its minutes. */
export function SessionPicker<Kind extends string>(props: Props<Kind>): ReactElement {
  const { name, testID, initialKind, onChange } = props;
  const [kinds, setKinds] = useState(props.kinds);
  const [kind, setKind] = useState(initialKind);
  const { minutes, lengths } = kinds.find(({ value }) => value === kind) ?? {};

  function pick(picked: Kind, length = kinds.find(({ value }) => value === picked)?.minutes): void {
    setKind(picked);
    setKinds(kinds.map((each) => (each.value === picked ? { ...each, minutes: length } : each)));
    onChange(picked, length ?? 0);
  }

  return (
    <View>
      <View style={[layout.spaceBetween, styles.head]}>
        <AppText variant="strong">{name}</AppText>
        {kind && minutes !== undefined && (
          <Stepper
            name={`${name}, ${RULES.session.stepMin} minutes`}
            testID={`${testID}-minutes`}
            text={lengthText(minutes)}
            onStep={(direction) => pick(kind, steppedMinutes(minutes, direction))}
          />
        )}
      </View>
      <View style={layout.stackMd}>
        <RadioGroup
          name={name}
          testID={testID}
          options={kinds}
          selected={kind}
          onSelect={(picked) => pick(picked)}
        />
        {kind && lengths && (
          <RadioGroup
            name={`${name}, length`}
            testID={testID}
            options={lengths.map((value) => ({ value, label: lengthText(value) }))}
            selected={minutes ?? null}
            onSelect={(length) => pick(kind, length)}
          />
        )}
        {!lengths && kinds.some((each) => each.lengths) && <View style={styles.head} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ head: { minHeight: size.touch, alignContent: 'center' } });
