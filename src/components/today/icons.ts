import type { SessionOutline } from '@/engine/day';
import type { FactorKind } from '@/engine/verdict/verdict';
import type { IconName } from '../ui/Icon';

export const PLAN_ICON: Record<SessionOutline['kind'], IconName> = {
  quality: 'flash',
  easy: 'leaf',
  walk: 'walk',
  off: 'moon',
};

export const FACTOR_ICON: Record<FactorKind, IconName> = {
  hrv: 'pulse',
  rhr: 'heart',
  sleep: 'bed',
  load: 'barbell',
};
