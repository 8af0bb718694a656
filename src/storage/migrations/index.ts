/** Brings stored records up to the current format, a version at a time. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAMAGED_PREFIX, FORMAT_VERSION, openEnvelope, removeKeys, writeRecord } from '../records';
import { SETTINGS_KEY } from '../settings';
import { fromVersion1 } from './from-version-1';
import { fromVersion2 } from './from-version-2';

/** From every record of one version, by key, to those of the next. A key that is left out is removed. */
export type Migration = (records: ReadonlyMap<string, unknown>) => Map<string, unknown>;

/** By the version that each one reads. */
const MIGRATIONS: Record<number, Migration> = { 1: fromVersion1, 2: fromVersion2 };

/**
 * It is safe to interrupt. Records under new keys are written first, while all that they are made
 * from is still there, and one that has been written is never written again. The settings go last,
 * so their version says that the rest is done.
 */
async function step(version: number, migration: Migration): Promise<void> {
  const old = new Map<string, unknown>();
  const done = new Set<string>();
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(DAMAGED_PREFIX)) continue;
    const envelope = openEnvelope(await AsyncStorage.getItem(key));
    if (envelope?.version === version) old.set(key, envelope.data);
    else if (envelope && envelope.version > version) done.add(key);
  }
  const next = migration(old);
  const write = async (keys: string[]): Promise<void> => {
    for (const key of keys) await writeRecord(key, next.get(key), version + 1);
  };
  const pending = Array.from(next.keys()).filter((key) => !done.has(key) && key !== SETTINGS_KEY);
  await write(pending.filter((key) => !old.has(key)));
  await write(pending.filter((key) => old.has(key)));
  const dropped = Array.from(old.keys()).filter((key) => !next.has(key));
  await removeKeys(dropped);
  if (next.has(SETTINGS_KEY)) await write([SETTINGS_KEY]);
}

export async function migrate(): Promise<void> {
  const settings = openEnvelope(await AsyncStorage.getItem(SETTINGS_KEY));
  for (let version = settings?.version ?? 1; version < FORMAT_VERSION; version++) {
    const migration = MIGRATIONS[version];
    if (migration) await step(version, migration);
  }
}
