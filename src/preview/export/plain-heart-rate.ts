/**
 * Short cuts for a heart-rate record that is written exactly as Apple writes it, since an export
 * has millions. Each gives null for any other form, which is left to the parser.
 */
import type { Instant } from '@/engine/support/calendar';

import { ascii, viewStartsWith } from './bytes';
import { HEART_RATE, TYPED_IN, type Row } from './rows';
import { parseInstant } from './values';

const OPENING = new DataView(ascii('" startDate="').buffer);
const OPENING_BYTES = OPENING.byteLength;
const QUOTE = 0x22;
const DATE_BYTES = '2026-01-10 23:12:26 -0500'.length;

const TEXT = '[^"<]*';
const PLAIN_RECORD = new RegExp(
  `^<Record type="${HEART_RATE}"(?: (?:sourceName|sourceVersion|device)="${TEXT}")*` +
    ` unit="(${TEXT})"(?: creationDate="${TEXT}")?` +
    ` startDate="(${TEXT})" endDate="(${TEXT})" value="(${TEXT})"` +
    `(?:/>|>(?:\\s*<MetadataEntry key="(?!${TYPED_IN})\\w+" value="${TEXT}"/>)*\\s*</Record>)\\s*$`,
);

/** The row without the attributes and children that play no part in its sample. */
export function plainHeartRateRow(xml: string): Row | null {
  const match = PLAIN_RECORD.exec(xml);
  if (!match) return null;
  const [, unit, startDate, endDate, value] = match;
  const attributes = { unit, startDate, endDate, value };
  return { kind: 'heartRate', attributes, children: new Map(), events: [], garbled: false };
}

/** The start of the record whose opening tag lies from `at` to `end`, without decoding it. */
export function plainStartDate(view: DataView, at: number, end: number): Instant | null {
  for (let found = at; found + OPENING_BYTES + DATE_BYTES < end; found++) {
    if (view.getUint8(found) !== QUOTE || !viewStartsWith(view, found, OPENING)) continue;
    const from = found + OPENING_BYTES;
    if (view.getUint8(from + DATE_BYTES) !== QUOTE) return null;
    const codes = new Array<number>(DATE_BYTES);
    for (let i = 0; i < DATE_BYTES; i++) codes[i] = view.getUint8(from + i);
    return parseInstant(String.fromCharCode(...codes));
  }
  return null;
}
