/** What decides whether a record is worth parsing, from its opening tag between `at` and `end`. */
import type { Instant } from '@/engine/support/calendar';

import { ascii, startsWith } from './bytes';
import { recordKind, type RecordKind } from './rows';
import { parseInstant } from './values';

const TYPED_RECORD = ascii('<Record type="');
const START_DATE = ascii('" startDate="');
const DATE_BYTES = '2026-01-10 23:12:26 -0500'.length;
const QUOTE = 0x22;
const PLAIN_NAME = /^\w+$/;

/** Knows the kind of a record from its bytes, if it starts as Apple writes them. */
export class RecordKinds {
  private readonly decoder = new TextDecoder();
  /** How the last such record began, up to its type's closing quote. Rows come grouped by type. */
  private last: { opening: Uint8Array; kind: RecordKind } | null = null;

  /** Null when only the parser can tell. */
  of(bytes: Uint8Array, at: number, end: number): RecordKind | null {
    const { last } = this;
    if (last && last.opening.length <= end - at && startsWith(bytes, at, last.opening))
      return last.kind;
    const tag = bytes.subarray(at, end);
    const quote = startsWith(tag, 0, TYPED_RECORD) ? tag.indexOf(QUOTE, TYPED_RECORD.length) : -1;
    if (quote < 0) return null;
    const type = this.decoder.decode(tag.subarray(TYPED_RECORD.length, quote));
    if (!PLAIN_NAME.test(type)) return null;
    this.last = { opening: tag.slice(0, quote + 1), kind: recordKind(type) };
    return this.last.kind;
  }
}

/** Null when only the parser can tell. Apple writes the dates last, so it looks from the end. */
export function startDateOf(bytes: Uint8Array, at: number, end: number): Instant | null {
  for (let from = end - DATE_BYTES - 1; from > at + START_DATE.length; from--) {
    if (bytes[from + DATE_BYTES] !== QUOTE) continue;
    if (!startsWith(bytes, from - START_DATE.length, START_DATE)) continue;
    const codes = new Array<number>(DATE_BYTES);
    for (let i = 0; i < DATE_BYTES; i++) codes[i] = bytes[from + i] ?? 0;
    return parseInstant(String.fromCharCode(...codes));
  }
  return null;
}
