/**
 * What a new phone gets back. iOS may copy it to iCloud, so each field is named here, and none is
 * health data. Reports are not among them, so that they start off.
 */
import { object, record, safeParse, string, unknown, type GenericSchema } from 'valibot';

import { inEnvelope, openEnvelope } from './records';
import { EMPTY_RUNNER, RunnerSchema, type RunnerRecord } from './runner-schema';
import { DEFAULT_SETTINGS, SettingsSchema, type Settings } from './settings';

export interface BackedUp {
  settings: Settings;
  runner: RunnerRecord;
}

const FIELDS: { [Name in keyof BackedUp]: (keyof BackedUp[Name])[] } = {
  settings: ['morningNotify', 'notifyOffered', 'weeklyNotify', 'qualityPref', 'easyZone'],
  runner: ['week', 'pausedWeek', 'weekProposed', 'weekAnsweredOn', 'plans', 'races'],
};

const anyFields = record(string(), unknown());
const BackupSchema = object({ settings: anyFields, runner: anyFields });

function fieldsOf(records: Record<keyof BackedUp, object>, name: keyof BackedUp): object {
  const fields: string[] = FIELDS[name];
  return Object.fromEntries(Object.entries(records[name]).filter(([key]) => fields.includes(key)));
}

export function backupText(records: BackedUp): string {
  return inEnvelope({
    settings: fieldsOf(records, 'settings'),
    runner: fieldsOf(records, 'runner'),
  });
}

/** Null without a backup. A damaged part of one is as on a fresh install. */
export function openBackup(text: string | null): BackedUp | null {
  const backup = safeParse(BackupSchema, openEnvelope(text)?.data);
  if (!backup.success) return null;
  const restore = <T>(name: keyof BackedUp, schema: GenericSchema<unknown, T>, fresh: T): T => {
    const parsed = safeParse(schema, { ...fresh, ...fieldsOf(backup.output, name) });
    return parsed.success ? parsed.output : fresh;
  };
  return {
    settings: restore('settings', SettingsSchema, DEFAULT_SETTINGS),
    runner: restore('runner', RunnerSchema, EMPTY_RUNNER),
  };
}
