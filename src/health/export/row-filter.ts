/**
 * Picks the rows that we use out of an export's bytes, so that the rest (nearly all of it) is
 * never decoded or parsed. It skips only what it is sure of, and leaves any doubt to the parser.
 *
 * XML allows `<` only as markup, so the filter steps from one `<` to the next. A "piece" is
 * one such step: a tag and the white space after it.
 */
import { ascii, GREATER_THAN, includes, isSpace, isTag, nextTag, SLASH, startsWith } from './bytes';
import { ExportError } from './export-error';
import { LIMITS } from './limits';
import { ROW_NAMES } from './row-parser';
import { RECORD_TYPES } from './rows';

interface Element {
  name: string;
  opens: Uint8Array;
  closes: Uint8Array;
}

const element = (name: string): Element => ({
  name,
  opens: ascii(`<${name}`),
  closes: ascii(`</${name}`),
});

const ROOT = element('HealthData');
/** No two of them start with the same letter. */
const ROW_BY_INITIAL: (Element | undefined)[] = Array.from({ length: 256 });
for (const name of ROW_NAMES) ROW_BY_INITIAL[name.charCodeAt(0)] = element(name);

/** Comments and the like, in which `<` is only text. */
const ASIDES = [
  { opens: ascii('<!--'), closes: ascii('-->') },
  { opens: ascii('<![CDATA['), closes: ascii(']]>') },
  { opens: ascii('<?'), closes: ascii('?>') },
];

const TYPED_RECORD = ascii('<Record type="');
const USED_TYPES = Array.from(RECORD_TYPES.keys(), ascii);
const [QUOTE, AMPERSAND, EXCLAMATION, QUESTION] = ascii('"&!?');

/** True for a record that starts as Apple writes them, with a type that is plainly not ours. */
function isUnusedRecord(bytes: Uint8Array, at: number, end: number): boolean {
  if (!startsWith(bytes, at, TYPED_RECORD)) return false;
  const type = at + TYPED_RECORD.length;
  let quote = type;
  for (; bytes[quote] !== QUOTE; quote++)
    if (quote >= end || bytes[quote] === AMPERSAND || isSpace(bytes[quote])) return false;
  for (const used of USED_TYPES)
    if (used.length === quote - type && startsWith(bytes, type, used)) return false;
  return quote > type;
}

function closesItself(bytes: Uint8Array, end: number): boolean {
  let last = end - 1;
  while (isSpace(bytes[last])) last--;
  return bytes[last] === GREATER_THAN && bytes[last - 1] === SLASH;
}

export class RowFilter {
  /** Holds the open row and the unfinished piece, from one chunk to the next. */
  private bytes = new Uint8Array(0);
  private words = new Int32Array(0);
  private length = 0;
  private pieceStart = 0;
  private row: Element | null = null;
  private rowStart = 0;
  private asideCloses: Uint8Array | null = null;
  private rootClosed = false;
  private readonly onRow: (row: Uint8Array) => void;

  /** `onRow` gets each row with its children, in memory that is reused once it returns. */
  constructor(onRow: (row: Uint8Array) => void) {
    this.onRow = onRow;
  }

  /** The first chunk starts at `<HealthData`. */
  write(chunk: Uint8Array): void {
    this.append(chunk);
    const { bytes, words, length } = this;
    let end = nextTag(bytes, words, Math.max(length - chunk.length, this.pieceStart + 1), length);
    for (; end >= 0; end = nextTag(bytes, words, end + 1, length)) this.finishPiece(end);
    this.checkLength(length);
  }

  end(): void {
    // What lies past the last byte is left over from earlier chunks.
    this.bytes.fill(0xff, this.length);
    this.finishPiece(this.length);
    if (!this.rootClosed) throw new ExportError('cut-off');
  }

  private append(chunk: Uint8Array): void {
    if (this.length + chunk.length > this.bytes.length) {
      const from = this.row ? this.rowStart : this.pieceStart;
      const kept = this.bytes.subarray(from, this.length);
      const needed = kept.length + chunk.length;
      if (needed + kept.length > this.bytes.length) {
        this.words = new Int32Array(Math.ceil(needed / 2));
        this.bytes = new Uint8Array(this.words.buffer);
      }
      this.bytes.set(kept);
      this.length -= from;
      this.pieceStart -= from;
      this.rowStart = 0;
    }
    this.bytes.set(chunk, this.length);
    this.length += chunk.length;
  }

  private checkLength(end: number): void {
    if (end - (this.row ? this.rowStart : this.pieceStart) > LIMITS.rowBytes)
      throw new ExportError('row-too-long');
  }

  private finishPiece(end: number): void {
    this.checkLength(end);
    const { bytes, pieceStart: at } = this;
    this.pieceStart = end;
    const initial = bytes[at + 1] ?? 0;
    if (this.asideCloses || initial === EXCLAMATION || initial === QUESTION) {
      this.passAside(at, end);
    } else if (initial === SLASH) {
      if (this.row && isTag(bytes, at, this.row.closes)) this.emitRow(end);
      else if (isTag(bytes, at, ROOT.closes)) this.closeRoot(at);
    } else {
      const row = ROW_BY_INITIAL[initial];
      if (row && isTag(bytes, at, row.opens)) this.openRow(row, at, end);
      else if (isTag(bytes, at, ROOT.opens)) this.rootClosed = closesItself(bytes, end);
    }
  }

  private passAside(at: number, end: number): void {
    const { bytes } = this;
    const closes =
      this.asideCloses ?? ASIDES.find((aside) => startsWith(bytes, at, aside.opens))?.closes;
    this.asideCloses = closes && !includes(bytes.subarray(at, end), closes) ? closes : null;
  }

  private openRow(row: Element, at: number, end: number): void {
    if (this.row?.name === 'Workout' && row.name === 'Record') return;
    // A row that is still open here has lost its end, which the parser will count.
    this.emitRow(at);
    this.rootClosed = false;
    if (isUnusedRecord(this.bytes, at, end)) return;
    this.row = row;
    this.rowStart = at;
    if (closesItself(this.bytes, end)) this.emitRow(end);
  }

  private closeRoot(at: number): void {
    this.emitRow(at);
    this.rootClosed = true;
  }

  private emitRow(end: number): void {
    if (!this.row) return;
    this.row = null;
    this.onRow(this.bytes.subarray(this.rowStart, end));
  }
}
