/** Tells an export from other files by its opening bytes, since its name is translated. */
import { ascii, isTag, LESS_THAN, startsWith } from './bytes';
import type { ExportProblem } from './export-error';

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08'].map(ascii);
const ROOT = ascii('<HealthData');

export function isZip(opening: Uint8Array): boolean {
  return ZIP_SIGNATURES.some((signature) => startsWith(opening, 0, signature));
}

function rootOffset(opening: Uint8Array): number {
  let at = opening.indexOf(LESS_THAN);
  while (at >= 0 && !isTag(opening, at, ROOT)) at = opening.indexOf(LESS_THAN, at + 1);
  return at;
}

/**
 * Where `<HealthData` starts, or why this is no export. What comes before it is never parsed:
 * some iOS versions wrote a malformed DTD.
 */
export function findRoot(opening: Uint8Array): number | ExportProblem {
  const root = rootOffset(opening);
  const preamble = new TextDecoder().decode(root < 0 ? opening : opening.subarray(0, root)).trim();
  if (preamble === '') return root >= 0 ? root : 'empty';
  if (!preamble.startsWith('<') || preamble.includes('\0')) return 'not-an-export';
  if (root >= 0) return root;
  if (preamble.includes('<ClinicalDocument')) return 'clinical-document';
  return preamble.includes('<!DOCTYPE HealthData') ? 'cut-off' : 'not-an-export';
}
