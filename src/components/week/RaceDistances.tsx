import type { ReactElement } from 'react';

import { RACE_DISTANCES, type Race } from '@/engine/runner';
import { DISTANCE_LABEL } from '@/wording/race-text';
import { RadioGroup } from '../ui/RadioGroup';

const OPTIONS = RACE_DISTANCES.map((value) => ({ value, label: DISTANCE_LABEL[value] }));

interface Props {
  selected: Race['distance'] | null;
  onSelect(distance: Race['distance']): void;
}

export function RaceDistances(props: Props): ReactElement {
  return <RadioGroup name="Distance" testID="race" options={OPTIONS} {...props} />;
}
