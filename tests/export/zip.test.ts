import { LIMITS } from '@/preview/export/limits';

import { EXPORT, healthData, hrv, problemOf, read, zipOf } from './builders';

const MAIN = 'apple_health_export/export.xml';
const CLINICAL = `<?xml version="1.0"?><ClinicalDocument>${'<entry/>'.repeat(99_000)}</ClinicalDocument>`;

afterEach(() => jest.restoreAllMocks());

describe('a zip gives the same samples as the XML inside it', () => {
  test.each([
    ['with sizes in the local headers', { dataDescriptor: false, zip64: false }],
    ['with data descriptors', { dataDescriptor: true, zip64: false }],
    ['with unsigned data descriptors', { dataDescriptor: true, dataDescriptorSignature: false }],
    ['as zip64', { dataDescriptor: false, zip64: true }],
    ['as zip64 with data descriptors', { dataDescriptor: true, zip64: true }],
    ['uncompressed', { level: 0 }],
  ])('%s', async (_, options) => {
    expect(await read(await zipOf({ [MAIN]: EXPORT }, options))).toEqual(await read(EXPORT));
  });

  test.each(['apple_health_export/导出.xml', 'eksport.XML', 'a/b/export (2).xml'])(
    'under the name %s, among other files',
    async (name) => {
      const zip = await zipOf({
        'apple_health_export/export_cda.xml': CLINICAL,
        'apple_health_export/workout-routes/route.gpx': '<gpx/>',
        '__MACOSX/apple_health_export/._export.xml': '\0\x05\x16\x07',
        [name]: `\ufeff${EXPORT}`,
      });
      expect(await read(zip)).toEqual(await read(EXPORT));
    },
  );
});

describe('a zip that cannot be used is refused with its cause', () => {
  test.each([
    ['no files', {}, 'zip-without-export'],
    ['other files', { 'notes.txt': 'hello', 'empty.xml': '' }, 'zip-without-export'],
    ['only the clinical copy', { 'export_cda.xml': CLINICAL }, 'zip-without-export'],
    ['two exports', { 'may/export.xml': EXPORT, 'june/export.xml': EXPORT }, 'zip-with-several'],
    ['XML that is cut off', { [MAIN]: EXPORT.slice(0, -50) }, 'cut-off'],
    ['XML that is cut off in its preamble', { [MAIN]: EXPORT.slice(0, 70) }, 'cut-off'],
  ])('holding %s', async (_, files, problem) => {
    expect(await problemOf(read(await zipOf(files)))).toBe(problem);
  });

  test('cut off at any byte', async () => {
    const zip = await zipOf({ [MAIN]: EXPORT });
    for (let length = 4; length < zip.length; length++)
      expect(await problemOf(read(zip.subarray(0, length)))).toBe('zip-cut-off');
  });

  test('with a password', async () => {
    const zip = await zipOf({ [MAIN]: EXPORT }, { password: 'open sesame' });
    expect(await problemOf(read(zip))).toBe('zip-locked');
  });

  test('packed with bzip2', async () => {
    const zip = await zipOf({ [MAIN]: EXPORT });
    zip.writeUInt16LE(12, 8);
    zip.writeUInt16LE(12, zip.lastIndexOf('PK\x01\x02') + 10);
    expect(await problemOf(read(zip))).toBe('zip-method');
  });

  test('with one digit changed, far past the opening', async () => {
    const xml = healthData(hrv().repeat(5000), hrv({ value: 77.7 }));
    const zip = await zipOf({ [MAIN]: xml }, { level: 0 });
    zip.write('1', zip.indexOf('77.7'));
    expect(await problemOf(read(zip))).toBe('zip-damaged');
  });

  test('that unpacks to more than it declares', async () => {
    const zip = await zipOf({ [MAIN]: EXPORT }, { zip64: false, dataDescriptor: false });
    zip.writeUInt32LE(1000, 22);
    zip.writeUInt32LE(1000, zip.lastIndexOf('PK\x01\x02') + 24);
    expect(await problemOf(read(zip))).toBe('zip-damaged');
  });

  test('that unpacks to more than the size limit', async () => {
    const zip = await zipOf({ [MAIN]: healthData(hrv().repeat(1000)) });
    jest.replaceProperty(LIMITS, 'fileBytes', 2 * zip.length);
    expect(await problemOf(read(zip))).toBe('too-large');
  });

  test.each(['zipEntries', 'zipXmlEntries'])('past the limit on %s', async (limit) => {
    jest.replaceProperty(LIMITS, limit, 2);
    const zip = await zipOf({ 'a.xml': '<a/>', 'b.xml': '<b/>', [MAIN]: EXPORT });
    expect(await problemOf(read(zip))).toBe('zip-too-full');
  });
});
