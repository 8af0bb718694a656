import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '@/state/instance';
import { percent } from '@/wording/format';
import { layout } from '../ui/layout';
import { Meter } from '../ui/ProgressBar';
import { Words } from '../ui/AppText';

const LABEL = 'Filling in your history';

export function FillProgress(): ReactElement | null {
  const share = useApp((state) => state.filling);
  if (share === null) return null;
  return (
    <View testID="fill-progress" style={layout.tight}>
      <Words kind="small">{`${LABEL}, ${percent(share)}`}</Words>
      <Meter share={share} label={LABEL} />
    </View>
  );
}
