import type { FactorKind } from '@/engine/verdict/verdict';
import type { IconName } from '../ui/Icon';

export const FACTOR_ICON: Record<FactorKind, IconName> = {
  hrv: 'pulse',
  rhr: 'heart',
  sleep: 'bed',
  load: 'barbell',
};
