import { ExportError } from './export-error';
import { LIMITS } from './limits';

/** As much of a `Blob` as the reader needs. Node's own file blobs misreport sizes over 4 GiB. */
export interface ExportFile {
  readonly size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

export type ChunkSink = (chunk: Uint8Array) => Promise<void>;

/** Stops, and rejects with the same error, if the sink rejects. */
export type ChunkStream = (sink: ChunkSink) => Promise<void>;

/** The export's XML from `<HealthData` on, whether it lies in a file or in a zip. */
export interface XmlSource {
  size: number;
  /** Starts from the beginning each time. */
  stream: ChunkStream;
}

const CHUNK_BYTES = 1 << 20;

export async function readBytes(file: ExportFile, at: number, length: number): Promise<Uint8Array> {
  try {
    return new Uint8Array(await file.slice(at, Math.min(at + length, file.size)).arrayBuffer());
  } catch (cause) {
    throw new ExportError('cannot-read', { cause });
  }
}

/** Runs a stream until it ends or `sink` returns false. */
export async function streamWhile(
  stream: ChunkStream,
  sink: (chunk: Uint8Array) => Promise<boolean>,
): Promise<void> {
  const enough = new Error('The rest of the stream is not needed.');
  await stream(async (chunk) => {
    if (!(await sink(chunk))) throw enough;
  }).catch((error: unknown) => {
    if (error !== enough) throw error;
  });
}

export function checkSize(bytes: number): void {
  if (bytes > LIMITS.fileBytes) throw new ExportError('too-large');
}

export function plainXml(file: ExportFile, root: number): XmlSource {
  async function stream(sink: ChunkSink): Promise<void> {
    let chunk = await readBytes(file, root, CHUNK_BYTES);
    for (let at = root + CHUNK_BYTES; at < file.size; at += CHUNK_BYTES) {
      // The next chunk is on its way from the disk while this one is worked on.
      [chunk] = await Promise.all([readBytes(file, at, CHUNK_BYTES), sink(chunk)]);
    }
    await sink(chunk);
  }
  return { size: file.size - root, stream };
}
