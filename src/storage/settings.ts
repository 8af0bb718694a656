import { boolean, object, picklist, type InferOutput } from 'valibot';

import { NEW_RUNNER, QUALITY_STYLES, ZONES } from '@/engine/runner';
import { APP_PREFIX, readRecord, writeRecord, type Stored } from './records';

export const SETTINGS_KEY = `${APP_PREFIX}settings`;

export const SettingsSchema = object({
  onboarded: boolean(),
  morningNotify: boolean(),
  /** The morning notification is offered on Today once. */
  notifyOffered: boolean(),
  weeklyNotify: boolean(),
  qualityPref: picklist(QUALITY_STYLES),
  easyZone: picklist(ZONES),
  analyticsOn: boolean(),
});

export type Settings = InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  qualityPref: NEW_RUNNER.qualityPref,
  easyZone: NEW_RUNNER.easyZone,
  onboarded: false,
  morningNotify: false,
  notifyOffered: false,
  weeklyNotify: false,
  analyticsOn: false,
};

export const readSettings = (): Promise<Stored<Settings>> =>
  readRecord(SETTINGS_KEY, SettingsSchema);

export const writeSettings = (settings: Settings): Promise<void> =>
  writeRecord(SETTINGS_KEY, settings);
