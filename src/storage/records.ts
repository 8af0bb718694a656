/** Versioned, validated records on AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { is, number, object, safeParse, unknown, type GenericSchema } from 'valibot';

export const FORMAT_VERSION = 3;

/** Starts every key that Delete all data removes. */
export const APP_PREFIX = 'advisor/';

export const DAMAGED_PREFIX = `${APP_PREFIX}damaged/`;

const Envelope = object({ version: number(), data: unknown() });

/** The record was written by a later release. It must be neither guessed at nor overwritten. */
export class NewerFormatError extends Error {}

export interface Stored<T> {
  /** Null when there is no record, or it is damaged. */
  value: T | null;
  damaged: boolean;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null for text that is no record of any version. */
export function openEnvelope(text: string | null): { version: number; data: unknown } | null {
  const envelope = text === null ? null : parseJson(text);
  if (!is(Envelope, envelope)) return null;
  if (envelope.version > FORMAT_VERSION) throw new NewerFormatError();
  return envelope;
}

/** Rejects when storage cannot be read, so that a failure is never taken for a fresh install. */
export async function readRecord<T>(
  key: string,
  schema: GenericSchema<unknown, T>,
): Promise<Stored<T>> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return { value: null, damaged: false };
  const parsed = safeParse(schema, openEnvelope(text)?.data);
  if (parsed.success) return { value: parsed.output, damaged: false };
  await AsyncStorage.setItem(`${DAMAGED_PREFIX}${key}`, text);
  await AsyncStorage.multiRemove([key]);
  return { value: null, damaged: true };
}

export function writeRecord(key: string, data: unknown, version = FORMAT_VERSION): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version, data }));
}

export async function removeRecords(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
