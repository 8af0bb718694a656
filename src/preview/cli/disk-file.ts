import { open, stat, type FileHandle } from 'node:fs/promises';

import { readExport, type ExportFile, type HealthExport } from '../export/read-export';

import { CommandError, quoted } from './command-error';

const REASONS: Partial<Record<string, string>> = {
  ENOENT: 'does not exist',
  ENOTDIR: 'does not exist',
  EACCES: 'may not be read by this user',
  EPERM: 'may not be read by this program',
};

function refusal(path: string, reason: string): CommandError {
  return new CommandError(`${quoted(path)} ${reason}.`);
}

async function openFile(path: string): Promise<{ handle: FileHandle; size: number }> {
  const cannotOpen = ({ code = 'unknown error' }: NodeJS.ErrnoException): never => {
    throw refusal(path, REASONS[code] ?? `cannot be opened (${code})`);
  };
  const found = await stat(path).catch(cannotOpen);
  if (found.isDirectory())
    throw refusal(path, 'is a folder. Name the file inside it, such as export.xml');
  if (!found.isFile()) throw refusal(path, 'is a pipe or a device. Save it to a file first');
  return { handle: await open(path).catch(cannotOpen), size: found.size };
}

async function readRange(handle: FileHandle, start: number, end: number): Promise<ArrayBuffer> {
  const bytes = Buffer.allocUnsafeSlow(Math.max(0, end - start));
  for (let filled = 0; filled < bytes.length;) {
    const { bytesRead } = await handle.read(bytes, filled, bytes.length - filled, start + filled);
    if (bytesRead === 0) throw new Error('The file got shorter while it was being read.');
    filled += bytesRead;
  }
  return bytes.buffer;
}

export async function readExportAt(path: string): Promise<HealthExport> {
  const { handle, size } = await openFile(path);
  const file: ExportFile = {
    size,
    slice: (start, end) => ({ arrayBuffer: () => readRange(handle, start, end) }),
  };
  try {
    return await readExport(file);
  } finally {
    await handle.close();
  }
}

export async function readSmallFile(path: string, mostBytes: number): Promise<string> {
  const { handle, size } = await openFile(path);
  try {
    if (size > mostBytes) throw refusal(path, `is larger than ${mostBytes} bytes`);
    return new TextDecoder('utf-8', { fatal: true }).decode(await handle.readFile());
  } catch (error) {
    throw error instanceof TypeError
      ? refusal(path, 'is not UTF-8. Save it again as UTF-8')
      : error;
  } finally {
    await handle.close();
  }
}
