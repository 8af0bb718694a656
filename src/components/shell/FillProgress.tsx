import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '@/state/instance';
import { percent } from '@/wording/format';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { AppText } from '../ui/AppText';

const LABEL = 'Filling in your history';

export function FillProgress(): ReactElement | null {
  const share = useApp((state) => state.filling);
  if (share === null) return null;
  return (
    <View testID="fill-progress" style={layout.stackXs}>
      <AppText variant="small">{`${LABEL}, ${percent(share)}`}</AppText>
      <ProgressBar share={share} label={LABEL} />
    </View>
  );
}
