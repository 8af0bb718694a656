import { boolean, object, picklist, type InferOutput } from 'valibot';

import { QUALITY_STYLES } from '@/engine/day';
import { DEFAULT_PREFERENCES, ZONES } from '@/engine/session/session';
import { APP_PREFIX, readRecord, writeRecord, type Stored } from './records';

const KEY = `${APP_PREFIX}settings`;

const SettingsSchema = object({
  onboarded: boolean(),
  morningNotify: boolean(),
  weeklyNotify: boolean(),
  qualityPref: picklist(QUALITY_STYLES),
  easyZone: picklist(ZONES),
  analyticsOn: boolean(),
});

export type Settings = InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  onboarded: false,
  morningNotify: false,
  weeklyNotify: false,
  analyticsOn: false,
};

export const readSettings = (): Promise<Stored<Settings>> => readRecord(KEY, SettingsSchema);

export const writeSettings = (settings: Settings): Promise<void> => writeRecord(KEY, settings);
