/** Finds the export inside a zip and unpacks it as a stream. */
// This build of zip.js has no `import.meta` and no WebAssembly, so every bundler takes it.
import {
  ERR_ENCRYPTED,
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_EOCDR_NOT_FOUND,
  ERR_SPLIT_ZIP_FILE,
  ERR_UNSUPPORTED_COMPRESSION,
  ERR_UNSUPPORTED_ENCRYPTION,
  Reader,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/index-native.cjs';

import { joined } from './bytes';
import { ExportError, type ExportProblem } from './export-error';
import {
  checkSize,
  readBytes,
  streamWhile,
  type ChunkSink,
  type ExportFile,
  type XmlSource,
} from './export-file';
import { LIMITS } from './limits';
import { findRoot } from './opening';

const PROBLEMS = new Map<string, ExportProblem>([
  [ERR_EOCDR_NOT_FOUND, 'zip-cut-off'],
  [ERR_ENCRYPTED, 'zip-locked'],
  [ERR_ENCRYPTED_CENTRAL_DIRECTORY, 'zip-locked'],
  [ERR_UNSUPPORTED_ENCRYPTION, 'zip-locked'],
  [ERR_UNSUPPORTED_COMPRESSION, 'zip-method'],
  [ERR_SPLIT_ZIP_FILE, 'zip-method'],
]);

/** A zip made on a Mac has a `._name` twin for each file. */
const XML_NAME = /(^|\/)(?!\._)[^/]*\.xml$/i;
const END_RECORD_BYTES = 22;

class FileReader extends Reader<ExportFile> {
  private readonly file: ExportFile;

  constructor(file: ExportFile) {
    super(file);
    this.file = file;
    this.size = file.size;
  }

  override readUint8Array(at: number, length: number): Promise<Uint8Array> {
    return readBytes(this.file, at, length);
  }
}

function explained(cause: unknown): ExportError {
  if (cause instanceof ExportError) return cause;
  const problem = cause instanceof Error ? PROBLEMS.get(cause.message) : undefined;
  return new ExportError(problem ?? 'zip-damaged', { cause });
}

async function xmlEntries(file: ExportFile, signal?: AbortSignal): Promise<FileEntry[]> {
  // Nothing is written to disk, so no name in the zip can do harm.
  const options = {
    useWebWorkers: false,
    checkCrc32: true,
    filenameValidation: 'tolerant',
  } as const;
  const found: FileEntry[] = [];
  let entries = 0;
  try {
    for await (const entry of new ZipReader(new FileReader(file), options).getEntriesGenerator()) {
      if (signal?.aborted) break;
      if (!entry.directory && XML_NAME.test(entry.filename)) found.push(entry);
      if (++entries > LIMITS.zipEntries || found.length > LIMITS.zipXmlEntries)
        throw new ExportError('zip-too-full');
    }
  } catch (error) {
    throw explained(error);
  }
  signal?.throwIfAborted();
  return found;
}

/** What the sink throws comes out unchanged; whatever else fails is the zip's fault. */
async function unpack(entry: FileEntry, sink: ChunkSink): Promise<void> {
  const fromSink: unknown[] = [];
  const write = (chunk: Uint8Array): Promise<void> =>
    sink(chunk).catch((error: unknown) => {
      fromSink.push(error);
      throw error;
    });
  try {
    await entry.getData(new WritableStream({ write }));
  } catch (error) {
    throw fromSink.length > 0 ? fromSink[0] : explained(error);
  }
}

async function openingOf(entry: FileEntry): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  await streamWhile(
    (sink) => unpack(entry, sink),
    async (chunk) => {
      chunks.push(chunk);
      length += chunk.length;
      return length < LIMITS.openingBytes;
    },
  );
  return joined(chunks).subarray(0, LIMITS.openingBytes);
}

function entryXml(entry: FileEntry, root: number): XmlSource {
  // zip.js stops an entry that unpacks to more than it declares.
  checkSize(entry.uncompressedSize);
  function stream(sink: ChunkSink): Promise<void> {
    let preamble = root;
    return unpack(entry, (chunk) => {
      const rest = chunk.subarray(preamble);
      preamble -= chunk.length - rest.length;
      return sink(rest);
    });
  }
  return { size: entry.uncompressedSize - root, stream };
}

export async function zippedXml(file: ExportFile, signal?: AbortSignal): Promise<XmlSource> {
  if (file.size < END_RECORD_BYTES) throw new ExportError('zip-cut-off');
  const exports: XmlSource[] = [];
  let problem: ExportProblem = 'zip-without-export';
  for (const entry of await xmlEntries(file, signal)) {
    const root = findRoot(await openingOf(entry));
    signal?.throwIfAborted();
    if (typeof root === 'number') exports.push(entryXml(entry, root));
    else if (root === 'cut-off') problem = root;
  }
  const [xml, another] = exports;
  if (another) throw new ExportError('zip-with-several');
  if (!xml) throw new ExportError(problem);
  return xml;
}
