import { ExportError } from './export-error';
import { LIMITS } from './limits';

/** As much of a `Blob` as the reader needs. Node's own file blobs misreport sizes over 4 GiB. */
export interface ExportFile {
  readonly size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

export type ChunkSink = (chunk: Uint8Array) => Promise<void>;

/** The export's XML from `<HealthData` on, whether it lies in a file or in a zip. */
export interface XmlSource {
  size: number;
  stream(sink: ChunkSink): Promise<void>;
}

const CHUNK_BYTES = 1 << 20;

export async function readBytes(file: ExportFile, at: number, length: number): Promise<Uint8Array> {
  try {
    return new Uint8Array(await file.slice(at, Math.min(at + length, file.size)).arrayBuffer());
  } catch (cause) {
    throw new ExportError('cannot-read', { cause });
  }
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
