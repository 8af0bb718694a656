/** Parses XML into rows. */
import { Parser, type Attributes } from 'saxen';

import { recordKind, ROW_NAMES, text, type Row } from './rows';

const CHILD_KEYS = new Map([
  ['MetadataEntry', 'key'],
  ['WorkoutStatistics', 'type'],
]);

function kindOf(name: (typeof ROW_NAMES)[number], attributes: Attributes): Row['kind'] {
  if (name !== 'Record') return name;
  const type = text(attributes, 'type');
  return type === '' ? 'untyped' : recordKind(type);
}

export class RowParser {
  private readonly saxen = new Parser();
  /** The open elements, outermost first; null for those that we do not read. */
  private readonly open: (Row | null)[] = [];
  private readonly onRow: (row: Row) => void;
  private warnings = 0;
  private tagsSeen = 0;

  constructor(onRow: (row: Row) => void) {
    this.onRow = onRow;
    this.saxen
      .on('openTag', (name, attributes) => this.open.push(this.enter(name, attributes)))
      .on('closeTag', () => {
        const row = this.open.pop();
        if (row) onRow(row);
      })
      .on('warn', ({ message }) => {
        // iOS 16 wrote some attributes twice. The first one stands.
        if (!message.endsWith('already defined')) this.warnings++;
      })
      // Without a listener saxen throws; with one, `parse` returns the error.
      .on('error', () => undefined);
  }

  /**
   * Takes whole elements: one row, or many. Broken markup costs only the text that it is in, and
   * marks its row as garbled. False if not even the first tag can be read.
   */
  parse(xml: string): boolean {
    this.tagsSeen = 0;
    const broken = this.saxen.parse(xml) !== null;
    const unfinished = broken && this.open.find(Boolean);
    this.open.length = 0;
    if (unfinished) this.onRow({ ...unfinished, garbled: true });
    return this.tagsSeen > 0;
  }

  private enter(name: string, readAttributes: () => Attributes): Row | null {
    this.tagsSeen++;
    const warnings = this.warnings;
    const rowName = ROW_NAMES.find((known) => known === name);
    if (rowName) {
      const attributes = readAttributes();
      const kind = kindOf(rowName, attributes);
      if (kind === 'unused') return null;
      const garbled = this.warnings > warnings;
      return { kind, attributes, children: new Map(), events: [], garbled };
    }
    // Direct children only: each leg of a workout repeats the statistics for itself.
    const parent = this.open[this.open.length - 1];
    const key = CHILD_KEYS.get(name);
    if (!parent || (!key && name !== 'WorkoutEvent')) return null;
    const attributes = readAttributes();
    // A garbled child is done without.
    if (this.warnings > warnings) return null;
    if (key) parent.children.set(text(attributes, key), attributes);
    else parent.events.push(attributes);
    return null;
  }
}
