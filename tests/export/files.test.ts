import { noSamples } from '@/engine/readings/samples';
import { LIMITS } from '@/preview/export/limits';
import { readExport } from '@/preview/export/read-export';

import {
  EXPORT,
  healthData,
  heartRate,
  hrv,
  metadata,
  PREAMBLE,
  problemOf,
  read,
  readRows,
  reverseAttributes,
  workout,
  zipOf,
} from './builders';

afterEach(() => jest.restoreAllMocks());

describe('the same export, saved another way, gives the same samples', () => {
  test.each([
    ['a byte-order mark', `\ufeff${EXPORT}`],
    ['CRLF', EXPORT.replaceAll('\n', '\r\n')],
    ['CR', EXPORT.replaceAll('\n', '\r')],
    ['no line ends', EXPORT.replaceAll('\n', '')],
    ['blank lines around it', `\n\n${EXPORT}\n\n`],
    ['attributes in reverse', reverseAttributes(EXPORT)],
    ['one attribute to a line', EXPORT.replace(/ (?=\w+=")/g, '\n\t')],
    ['single quotes', EXPORT.replaceAll('"', "'")],
    ['a space before />', EXPORT.replaceAll('/>', ' />')],
    ['closing tags for empty elements', EXPORT.replace(/<(\w+)([^<]*)\/>/g, '<$1$2></$1>')],
    ['an entity in a type', EXPORT.replaceAll('VO2Max', 'VO&#50;Max')],
    ['no preamble', EXPORT.replace(PREAMBLE, '')],
    ['a broken DTD', EXPORT.replace(']>', '<!ATTLIST Me a CDATA "\n<!-- >\n>>')],
    ['stray U+000B', EXPORT.replaceAll('<Record', '\v<Record').replaceAll('00"', '00\v"')],
    ['startDate twice', EXPORT.replace(/startDate="[^"]*"/g, '$& $&')],
    ['a row in a comment', EXPORT.replace('<Workout ', `<!-- ${hrv()} --><Workout `)],
    ['an element from a later iOS', EXPORT.replace('<Workout ', '<Mood><A/></Mood><Workout ')],
  ])('%s', async (_, saved) => {
    expect(saved).not.toBe(EXPORT);
    expect(await read(saved)).toEqual(await read(EXPORT));
  });
});

test.each(['<HealthData/>', '<HealthData locale="en_GB"></HealthData>'])(
  '%s opens',
  async (xml) => {
    expect(await read(xml)).toEqual({ samples: noSamples(), exportedAt: null, unreadableRows: 0 });
  },
);

describe('a file that cannot be used is refused with its cause', () => {
  test.each([
    ['nothing', '', 'empty'],
    ['white space', '\ufeff \n', 'empty'],
    ['a table', 'date,hrv\n2026-06-17,48\n', 'not-an-export'],
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'not-an-export'],
    ['a route', '<?xml version="1.0"?><gpx><trk/></gpx>', 'not-an-export'],
    ['notes about exports', 'It starts with <HealthData> and so on', 'not-an-export'],
    ['an archive of another kind', `<header>\0\0${EXPORT}`, 'not-an-export'],
    ['UTF-16', Buffer.from(`\ufeff${EXPORT}`, 'utf16le'), 'not-an-export'],
    ['the clinical copy', '<?xml version="1.0"?><ClinicalDocument/>', 'clinical-document'],
  ])('%s', async (_, content, problem) => {
    expect(await problemOf(read(content))).toBe(problem);
  });

  test('XML cut off at any byte', async () => {
    const bytes = Buffer.from(EXPORT);
    for (let length = PREAMBLE.indexOf('['); length < bytes.length; length++)
      expect(await problemOf(read(bytes.subarray(0, length)))).toBe('cut-off');
  });

  test('a second export appended and cut off', async () => {
    expect(await problemOf(read(EXPORT + EXPORT.slice(0, -40)))).toBe('cut-off');
  });

  test('a file that goes away while it is read', async () => {
    const blob = new Blob([healthData(hrv().repeat(20_000))]);
    const gone = { arrayBuffer: () => Promise.reject(new Error('NotReadableError')) };
    const slice = (start, end) => (start > 0 ? gone : blob.slice(start, end));
    expect(await problemOf(readExport({ size: blob.size, slice }))).toBe('cannot-read');
  });
});

describe('limits', () => {
  test('a file past the size limit is refused unread', async () => {
    const slice = jest.fn();
    expect(await problemOf(readExport({ size: LIMITS.fileBytes + 1, slice }))).toBe('too-large');
    expect(slice).not.toHaveBeenCalled();
  });

  test('a row just under the length limit is read', async () => {
    const row = hrv({}, metadata('Note', 'x'.repeat(LIMITS.rowBytes - 1000)));
    expect((await readRows(row)).samples.hrv).toHaveLength(1);
  });

  test('a row of many children past the length limit is refused', async () => {
    const child = metadata('Note', 'x'.repeat(1000));
    const row = hrv({}, child.repeat(LIMITS.rowBytes / 1000));
    expect(await problemOf(readRows(row))).toBe('row-too-long');
  });

  test('an endless tag is refused without reading on', async () => {
    let furthest = 0;
    const slice = (start, end) => {
      furthest = Math.max(furthest, end);
      return new Blob([start === 0 ? '<HealthData ' : '', 'x'.repeat(end - start)]);
    };
    expect(await problemOf(readExport({ size: LIMITS.fileBytes, slice }))).toBe('row-too-long');
    expect(furthest).toBeLessThan(2 * LIMITS.rowBytes);
  });

  test('too many samples are refused', async () => {
    jest.replaceProperty(LIMITS, 'samples', 3);
    expect((await readRows(hrv().repeat(3))).samples.hrv).toHaveLength(3);
    expect(await problemOf(readRows(hrv().repeat(4)))).toBe('too-many-samples');
  });
});

describe.each([
  ['XML', (xml) => xml],
  ['zip', (xml) => zipOf({ 'export.xml': xml })],
])('a long read of %s', (_, save) => {
  const xml = healthData((heartRate(150, 0, 60).repeat(99) + hrv()).repeat(300), workout());
  let file;

  beforeAll(async () => {
    file = await save(xml);
  });

  // Each look at the clock finds the reader's turn used up, however fast this machine is.
  beforeEach(() => {
    let now = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (now += 1000));
  });

  test('reports rising progress that ends at 1, and loses no row', async () => {
    const seen = [];
    const { samples } = await read(file, { onProgress: (fraction) => seen.push(fraction) });
    expect(samples.hrv).toHaveLength(300);
    expect(samples.workouts).toMatchObject([{ averageHr: 150 }]);
    expect(seen.length).toBeGreaterThan(10);
    expect(seen).toEqual([...new Set(seen)].sort((a, b) => a - b));
    expect([seen[0], seen.at(-1)]).toEqual([0, 1]);
  });

  test.each([0.2, 0.7])('stops soon after a cancel from the event loop at %d', async (share) => {
    const cancel = new AbortController();
    let reached = 0;
    const onProgress = (fraction) => {
      reached = fraction;
      if (fraction > share) setImmediate(() => cancel.abort());
    };
    const outcome = await read(file, { onProgress, signal: cancel.signal }).catch((e) => e);
    expect(outcome).toBe(cancel.signal.reason);
    expect(reached).toBeLessThan(share + 0.15);
  });

  test('does not start if it is already cancelled', async () => {
    const onProgress = jest.fn();
    await expect(read(file, { onProgress, signal: AbortSignal.abort() })).rejects.toMatchObject({
      name: 'AbortError',
    });
    expect(onProgress).not.toHaveBeenCalled();
  });
});
