import { ascii, startsWith, viewStartsWith } from './bytes';
import { RECORD_TYPES } from './rows';

const TYPED_RECORD = ascii('<Record type="');
const QUOTE = 0x22;
const PLAIN_NAME = /^\w+$/;

/** Knows a record that starts as Apple writes them and has a type that is plainly not ours. */
export class UnusedRecords {
  private readonly decoder = new TextDecoder();
  /** How the last such record began, up to its type's closing quote. Rows come grouped by type. */
  private last: DataView | null = null;

  /** The record's opening tag lies from `at` to `end`. */
  has(view: DataView, at: number, end: number): boolean {
    const { last } = this;
    if (last && last.byteLength <= end - at && viewStartsWith(view, at, last)) return true;
    const tag = new Uint8Array(view.buffer, view.byteOffset + at, end - at);
    const quote = startsWith(tag, 0, TYPED_RECORD) ? tag.indexOf(QUOTE, TYPED_RECORD.length) : -1;
    if (quote < 0) return false;
    const type = this.decoder.decode(tag.subarray(TYPED_RECORD.length, quote));
    if (!PLAIN_NAME.test(type) || RECORD_TYPES.has(type)) return false;
    this.last = new DataView(tag.slice(0, quote + 1).buffer);
    return true;
  }
}
