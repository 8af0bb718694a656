/** Reads Apple Health's `export.zip` or `export.xml` into samples, in Node or in a browser. */
import { ExportError } from './export-error';
import {
  checkSize,
  plainXml,
  readBytes,
  streamWhile,
  type ExportFile,
  type XmlSource,
} from './export-file';
import { HeartRatePass } from './heart-rate-pass';
import { LIMITS } from './limits';
import { findRoot, isZip } from './opening';
import { SamplePass, type HealthExport } from './sample-pass';
import { takeTurns, type BeforeStep, type ReadOptions } from './turns';
import { zippedXml } from './zip';

export { lastDayOf } from './last-day';
export { ExportError };
export type { ExportFile, HealthExport, ReadOptions };

const STEP_BYTES = 1 << 18;

/**
 * Progress at the end of the first pass. Workouts come late in an export, so whether the second is
 * needed is not known until the first is nearly done.
 */
const FIRST_PASS = 0.4;

const between = (from: number, to: number, share: number): number =>
  from + (to - from) * Math.min(share, 1);

async function openXml(file: ExportFile, signal?: AbortSignal): Promise<XmlSource> {
  checkSize(file.size);
  const opening = await readBytes(file, 0, LIMITS.openingBytes);
  if (isZip(opening)) return zippedXml(file, signal);
  const root = findRoot(opening);
  if (typeof root !== 'number') throw new ExportError(root);
  return plainXml(file, root);
}

/** Hands the XML to `step` in short pieces, each with its offset, until that returns false. */
function inSteps(
  xml: XmlSource,
  step: (bytes: Uint8Array, offset: number) => Promise<boolean>,
): Promise<void> {
  let offset = 0;
  return streamWhile(xml.stream, async (chunk) => {
    for (let at = 0; at < chunk.length; at += STEP_BYTES)
      if (!(await step(chunk.subarray(at, at + STEP_BYTES), offset + at))) return false;
    offset += chunk.length;
    return true;
  });
}

async function readSamples(xml: XmlSource, beforeStep: BeforeStep): Promise<SamplePass> {
  const pass = new SamplePass();
  await inSteps(xml, async (bytes, offset) => {
    await beforeStep(between(0, FIRST_PASS, offset / xml.size));
    pass.write(bytes);
    return true;
  });
  pass.end();
  if (pass.sampleCount === 0 && pass.result.unreadableRows > 0)
    throw new ExportError('nothing-readable');
  return pass;
}

/** Reads again as far as the last heart-rate record, and fills in the workouts' heart rates. */
async function addHeartRates(
  xml: XmlSource,
  { result, pending, heartRatesEnd }: SamplePass,
  beforeStep: BeforeStep,
): Promise<void> {
  const pass = new HeartRatePass(pending);
  let more = true;
  await inSteps(xml, async (bytes, offset) => {
    await beforeStep(between(FIRST_PASS, 1, offset / heartRatesEnd));
    pass.filter.write(bytes);
    more = offset + bytes.length < heartRatesEnd || pass.filter.inRow;
    return more;
  });
  if (more) pass.filter.end();
  result.unreadableRows += pass.unreadableRows;
  pass.fillWorkouts();
}

/**
 * `file` is usually a `Blob`. Rejects with an `ExportError` if it cannot be used, and with the
 * signal's reason if the read is cancelled.
 */
export async function readExport(
  file: ExportFile,
  options: ReadOptions = {},
): Promise<HealthExport> {
  options.signal?.throwIfAborted();
  const xml = await openXml(file, options.signal);
  const beforeStep = takeTurns(options);
  const found = await readSamples(xml, beforeStep);
  if (found.pending.length > 0 && found.heartRatesEnd > 0)
    await addHeartRates(xml, found, beforeStep);
  options.signal?.throwIfAborted();
  options.onProgress?.(1);
  return found.result;
}
