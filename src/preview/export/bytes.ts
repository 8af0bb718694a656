/** Searching UTF-8 for ASCII markup without decoding it. */

export const LESS_THAN = 0x3c;
export const GREATER_THAN = 0x3e;
export const SLASH = 0x2f;
const SPACE = 0x20;

export function ascii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Control characters count, since Apple has written stray ones. */
export function isSpace(byte: number | undefined): boolean {
  return byte !== undefined && byte <= SPACE;
}

export function startsWith(bytes: Uint8Array, at: number, prefix: Uint8Array): boolean {
  for (let i = 0; i < prefix.length; i++) if (bytes[at + i] !== prefix[i]) return false;
  return true;
}

/** Whether the tag at `at` has this whole name: `<Workout` is not `<WorkoutEvent`. */
export function isTag(bytes: Uint8Array, at: number, opening: Uint8Array): boolean {
  const after = bytes[at + opening.length];
  const nameEnds = isSpace(after) || after === GREATER_THAN || after === SLASH;
  return nameEnds && startsWith(bytes, at, opening);
}

export function includes(bytes: Uint8Array, needle: Uint8Array): boolean {
  return bytes.some((_, at) => startsWith(bytes, at, needle));
}

export function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const all = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    all.set(chunk, at);
    at += chunk.length;
  }
  return all;
}
