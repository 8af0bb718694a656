import type { ReactElement } from 'react';

import { RULES } from '@/engine/rules';
import { plannedMinutes, RUN_KINDS, type PlannedDay, type TrainingWeek } from '@/engine/runner';
import { KIND_WORD } from '@/wording/training-week-text';
import { SessionPicker, type KindOption } from './SessionPicker';

const { usualMin, lengthsMin } = RULES.trainingWeek;

interface Props {
  name: string;
  testID: string;
  initial: PlannedDay | null;
  /** A kind of run starts at the length that it has here. */
  week: TrainingWeek | null;
  withLengths?: boolean;
  onChange(day: PlannedDay): void;
}

export function PlannedDayPicker({
  initial,
  week,
  withLengths,
  onChange,
  ...rest
}: Props): ReactElement {
  const runs = RUN_KINDS.map((value) => {
    const own = [initial, ...(week ?? [])].find((day) => day?.kind === value);
    return {
      value,
      label: KIND_WORD[value],
      minutes: own ? plannedMinutes(own) : usualMin[value],
      lengths: withLengths ? lengthsMin[value] : undefined,
    };
  });
  const kinds: KindOption<PlannedDay['kind']>[] = [
    { value: 'off', label: KIND_WORD.off },
    ...runs,
    { value: 'other', label: KIND_WORD.other, spoken: 'Other sport' },
  ];
  return (
    <SessionPicker
      {...rest}
      kinds={kinds}
      initialKind={initial?.kind ?? null}
      onChange={(kind, minutes) =>
        onChange(kind === 'off' || kind === 'other' ? { kind } : { kind, minutes })
      }
    />
  );
}
