import { ascii, startsWith, viewStartsWith } from './bytes';
import { recordKind, type RecordKind } from './rows';

const TYPED_RECORD = ascii('<Record type="');
const QUOTE = 0x22;
const PLAIN_NAME = /^\w+$/;

/** Knows the kind of a record from its bytes, if it starts as Apple writes them. */
export class RecordKinds {
  private readonly decoder = new TextDecoder();
  /** How the last such record began, up to its type's closing quote. Rows come grouped by type. */
  private last: { opening: DataView; kind: RecordKind } | null = null;

  /** The opening tag lies from `at` to `end`. Null when only the parser can tell. */
  of(view: DataView, at: number, end: number): RecordKind | null {
    const { last } = this;
    if (last && last.opening.byteLength <= end - at && viewStartsWith(view, at, last.opening))
      return last.kind;
    const tag = new Uint8Array(view.buffer, view.byteOffset + at, end - at);
    const quote = startsWith(tag, 0, TYPED_RECORD) ? tag.indexOf(QUOTE, TYPED_RECORD.length) : -1;
    if (quote < 0) return null;
    const type = this.decoder.decode(tag.subarray(TYPED_RECORD.length, quote));
    if (!PLAIN_NAME.test(type)) return null;
    this.last = { opening: new DataView(tag.slice(0, quote + 1).buffer), kind: recordKind(type) };
    return this.last.kind;
  }
}
