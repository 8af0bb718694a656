/** Versioned, validated records on AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { is, number, object, safeParse, unknown, type GenericSchema } from 'valibot';

const FORMAT_VERSION = 1;

/** Starts every key that Delete all data removes. */
export const APP_PREFIX = 'advisor/';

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

/** Rejects when storage cannot be read, so that a failure is never taken for a fresh install. */
export async function readRecord<T>(key: string, schema: GenericSchema<T>): Promise<Stored<T>> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return { value: null, damaged: false };
  const envelope = parseJson(text);
  if (is(Envelope, envelope)) {
    if (envelope.version > FORMAT_VERSION) throw new NewerFormatError();
    const parsed = safeParse(schema, envelope.data);
    if (parsed.success) return { value: parsed.output, damaged: false };
  }
  // The next write replaces the record, so its text is set aside first.
  await AsyncStorage.setItem(`${APP_PREFIX}damaged/${key}`, text);
  return { value: null, damaged: true };
}

export function writeRecord(key: string, data: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

export async function removeRecords(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
