/**
 * Picks the rows that we use out of an export's bytes, so that the rest (nearly all of it) is
 * never decoded or parsed. It skips only what it is sure of, and leaves any doubt to the parser.
 *
 * XML allows `<` only as markup, so the filter steps from one `<` to the next. A "piece" is
 * one such step: a tag and the white space after it.
 */
import {
  ascii,
  GREATER_THAN,
  includes,
  isSpace,
  isTag,
  LESS_THAN,
  SLASH,
  startsWith,
} from './bytes';
import { ExportError } from './export-error';
import { LIMITS } from './limits';
import { RecordKinds } from './record-tags';
import { ROW_NAMES, type RecordKind } from './rows';

export interface RowSink {
  /** Asked of each record whose kind is plain. Its opening tag lies from `at` to `end`. */
  skips(kind: RecordKind, bytes: Uint8Array, at: number, end: number): boolean;
  /** Gets each other row with its children. */
  onRow(xml: string): void;
}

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

/** Nine tenths of an HRV row is a list of beats, and a watch gives each heart rate a context. */
const UNREAD_CHILDREN = [
  '<InstantaneousBeatsPerMinute',
  '<MetadataEntry key="HKMetadataKeyHeartRateMotionContext"',
].map(ascii);

const [EXCLAMATION, QUESTION] = ascii('!?');

function closesItself(bytes: Uint8Array, end: number): boolean {
  let last = end - 1;
  while (isSpace(bytes[last])) last--;
  return bytes[last] === GREATER_THAN && bytes[last - 1] === SLASH;
}

function isUnreadChild(bytes: Uint8Array, at: number, end: number): boolean {
  return UNREAD_CHILDREN.some((child) => isTag(bytes, at, child)) && closesItself(bytes, end);
}

export class RowFilter {
  /** Holds the open row and the unfinished piece, from one chunk to the next. */
  private bytes = new Uint8Array(0);
  private length = 0;
  private pieceStart = 0;
  private row: Element | null = null;
  private rowStart = 0;
  /** The open row's first run of unread children, counted from the row's start. */
  private unread = { from: 0, to: 0 };
  private asideCloses: Uint8Array | null = null;
  private rootClosed = false;
  private readonly decoder = new TextDecoder();
  private readonly kinds = new RecordKinds();
  private readonly sink: RowSink;

  constructor(sink: RowSink) {
    this.sink = sink;
  }

  /** A row has begun and is waiting for its end. */
  get inRow(): boolean {
    return this.row !== null;
  }

  /** The first chunk starts at `<HealthData`. */
  write(chunk: Uint8Array): void {
    this.append(chunk);
    const { length } = this;
    const filled = this.bytes.subarray(0, length);
    let end = filled.indexOf(LESS_THAN, Math.max(length - chunk.length, this.pieceStart + 1));
    for (; end >= 0; end = filled.indexOf(LESS_THAN, end + 1)) this.finishPiece(end);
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
      if (needed + kept.length > this.bytes.length) this.bytes = new Uint8Array(2 * needed);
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
      else if (this.row && isUnreadChild(bytes, at, end)) this.passChild(at, end);
      else if (isTag(bytes, at, ROOT.opens)) this.rootClosed = closesItself(bytes, end);
    }
  }

  private passAside(at: number, end: number): void {
    const { bytes } = this;
    const closes =
      this.asideCloses ?? ASIDES.find((aside) => startsWith(bytes, at, aside.opens))?.closes;
    this.asideCloses = closes && !includes(bytes.subarray(at, end), closes) ? closes : null;
  }

  private passChild(at: number, end: number): void {
    const { unread, rowStart } = this;
    if (unread.to === 0) unread.from = unread.to = at - rowStart;
    if (unread.to === at - rowStart) unread.to = end - rowStart;
  }

  private openRow(row: Element, at: number, end: number): void {
    if (this.row?.name === 'Workout' && row.name === 'Record') return;
    // A row that is still open here has lost its end, which the parser will count.
    this.emitRow(at);
    this.rootClosed = false;
    const kind = this.kinds.of(this.bytes, at, end);
    if (kind && this.sink.skips(kind, this.bytes, at, end)) return;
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
    const { from, to } = this.unread;
    this.unread = { from: 0, to: 0 };
    const { bytes, rowStart } = this;
    if (to > 0) bytes.copyWithin(rowStart + from, rowStart + to, end);
    this.sink.onRow(this.decoder.decode(bytes.subarray(rowStart, end - (to - from))));
  }
}
