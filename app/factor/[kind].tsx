import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FactorScreen } from '@/components/factor/FactorScreen';
import { FACTORS } from '@/engine/verdict/verdict';

export default function Factor(): ReactElement {
  const params = useLocalSearchParams();
  const kind = FACTORS.find((each) => each === params.kind);
  return kind ? <FactorScreen kind={kind} /> : <Redirect href="/" />;
}
