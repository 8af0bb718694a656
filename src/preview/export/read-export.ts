/** Reads Apple Health's `export.zip` or `export.xml` into samples, in Node or in a browser. */
import { ExportError } from './export-error';
import { checkSize, plainXml, readBytes, type ExportFile, type XmlSource } from './export-file';
import { LIMITS } from './limits';
import { findRoot, isZip } from './opening';
import { RowFilter } from './row-filter';
import { RowParser, type HealthExport } from './row-parser';
import { zippedXml } from './zip';

export { lastDayOf } from './last-day';
export { ExportError };
export type { ExportFile, HealthExport };

export interface ReadOptions {
  /** Gets a share from 0 to 1, at most once a frame. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** The reader gives up the thread after this long, and checks the time after each step. */
const TURN_MS = 16;
const STEP_BYTES = 1 << 18;

/** A message and not a timer, because browsers slow a hidden tab's timers to one a second. */
function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

async function openXml(file: ExportFile, signal?: AbortSignal): Promise<XmlSource> {
  checkSize(file.size);
  const opening = await readBytes(file, 0, LIMITS.openingBytes);
  if (isZip(opening)) return zippedXml(file, signal);
  const root = findRoot(opening);
  if (typeof root !== 'number') throw new ExportError(root);
  return plainXml(file, root);
}

/**
 * `file` is usually a `Blob`. Rejects with an `ExportError` if it cannot be used, and with the
 * signal's reason if the read is cancelled.
 */
export async function readExport(
  file: ExportFile,
  { onProgress, signal }: ReadOptions = {},
): Promise<HealthExport> {
  signal?.throwIfAborted();
  const xml = await openXml(file, signal);
  const decoder = new TextDecoder();
  const parser = new RowParser();
  const filter = new RowFilter((row) => parser.parse(decoder.decode(row)));

  let done = 0;
  let turnEnds = 0;
  await xml.stream(async (chunk) => {
    for (let at = 0; at < chunk.length; at += STEP_BYTES) {
      if (performance.now() >= turnEnds) {
        onProgress?.((done + at) / xml.size);
        await nextTask();
        turnEnds = performance.now() + TURN_MS;
      }
      signal?.throwIfAborted();
      filter.write(chunk.subarray(at, at + STEP_BYTES));
    }
    done += chunk.length;
  });
  signal?.throwIfAborted();
  filter.end();

  if (parser.sampleCount === 0 && parser.result.unreadableRows > 0)
    throw new ExportError('nothing-readable');
  onProgress?.(1);
  return parser.result;
}
