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

/**
 * The first `<` in `bytes` from `from` up to `to`, or -1. `words` views the same memory: testing
 * eight bytes at a time makes this several times faster than `indexOf`.
 */
export function nextTag(bytes: Uint8Array, words: Int32Array, from: number, to: number): number {
  let at = from;
  for (; at < to && (at & 3) !== 0; at++) if (bytes[at] === LESS_THAN) return at;
  let word = at >> 2;
  for (const last = (to >> 2) - 1; word < last; word += 2) {
    // The XOR turns each `<` into a zero byte, and only a zero byte borrows into a clear top bit.
    const a = (words[word] as number) ^ 0x3c3c3c3c;
    const b = (words[word + 1] as number) ^ 0x3c3c3c3c;
    if (((((a - 0x01010101) & ~a) | ((b - 0x01010101) & ~b)) & 0x80808080) !== 0) break;
  }
  for (at = Math.max(at, word << 2); at < to; at++) if (bytes[at] === LESS_THAN) return at;
  return -1;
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
