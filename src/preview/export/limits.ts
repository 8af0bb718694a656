export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1000 * MEGABYTE;

/** A ten-year export is about 3 GB of XML, with a few hundred thousand rows that we keep. */
export const LIMITS = {
  /** The file as chosen, and the XML once unzipped. */
  fileBytes: 32 * GIGABYTE,
  /** A row that we read, with its children, or any other single tag. */
  rowBytes: 16 * MEGABYTE,
  /** How far into the XML `<HealthData>` may start. Apple's preamble is under 10 kB. */
  openingBytes: MEGABYTE / 4,
  samples: 5_000_000,
  zipEntries: 100_000,
  /** Each one is opened to see whether it is the export. Apple writes two. */
  zipXmlEntries: 100,
} as const;
