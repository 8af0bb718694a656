/** Versioned, validated records on AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { is, number, object, safeParse, unknown, type GenericSchema } from 'valibot';

export const FORMAT_VERSION = 3;

/** Starts every key that Delete all data removes. */
export const APP_PREFIX = 'advisor/';

export const DAMAGED_PREFIX = `${APP_PREFIX}damaged/`;

const Envelope = object({ version: number(), data: unknown() });

/** `too-new` is a record from a later release, which must be neither guessed at nor overwritten. */
export type StorageFailure = 'unreadable' | 'full' | 'too-new';

export class StorageError extends Error {
  constructor(readonly reason: StorageFailure) {
    super(reason);
  }
}

const failAs = (reason: StorageFailure) => (): never => {
  throw new StorageError(reason);
};

const readText = (key: string): Promise<string | null> =>
  AsyncStorage.getItem(key).catch(failAs('unreadable'));

/** Storage that can be read refuses a write only for want of room. */
const writeText = (key: string, text: string): Promise<void> =>
  AsyncStorage.setItem(key, text).catch(failAs('full'));

/** Removing rewrites the library's manifest, so it needs room too. */
export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(failAs('full'));
}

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

export function inEnvelope(data: unknown, version = FORMAT_VERSION): string {
  return JSON.stringify({ version, data });
}

/** Null for text that is no record of any version. */
export function openEnvelope(text: string | null): { version: number; data: unknown } | null {
  const envelope = text === null ? null : parseJson(text);
  if (!is(Envelope, envelope)) return null;
  if (envelope.version > FORMAT_VERSION) throw new StorageError('too-new');
  return envelope;
}

/** Rejects when storage cannot be read, so that a failure is never taken for a fresh install. */
export async function readRecord<T>(
  key: string,
  schema: GenericSchema<unknown, T>,
): Promise<Stored<T>> {
  const text = await readText(key);
  if (text === null) return { value: null, damaged: false };
  const parsed = safeParse(schema, openEnvelope(text)?.data);
  if (parsed.success) return { value: parsed.output, damaged: false };
  await writeText(`${DAMAGED_PREFIX}${key}`, text);
  await removeKeys([key]);
  return { value: null, damaged: true };
}

export function writeRecord(key: string, data: unknown, version = FORMAT_VERSION): Promise<void> {
  return writeText(key, inEnvelope(data, version));
}

export async function removeRecords(prefix: string): Promise<void> {
  await removeKeys((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)));
}
