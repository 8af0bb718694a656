import type { SessionKind } from '@/engine/log';
import type { FactorKind } from '@/engine/verdict/verdict';
import type { IconName } from '../ui/Icon';

export const SESSION_ICON: Record<SessionKind, IconName> = {
  race: 'flag',
  quality: 'flash',
  long: 'trail-sign',
  easy: 'leaf',
  walk: 'walk',
  other: 'bicycle',
  off: 'moon',
};

export const FACTOR_ICON: Record<FactorKind, IconName> = {
  hrv: 'pulse',
  rhr: 'heart',
  sleep: 'bed',
  load: 'barbell',
};
