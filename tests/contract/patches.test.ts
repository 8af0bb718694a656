/** Native code that no test here can run. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { executeEffects } from 'patch-package/dist/patch/apply';
import { parsePatchFile } from 'patch-package/dist/patch/parse';
import { reversePatch } from 'patch-package/dist/patch/reverse';

import { ROOT } from './swift';

it.each(readdirSync(join(ROOT, 'patches')))('%s is applied, as it could be undone', (name) => {
  const undoing = reversePatch(parsePatchFile(readFileSync(join(ROOT, 'patches', name), 'utf8')));
  expect(() => executeEffects(undoing, { dryRun: true, cwd: ROOT })).not.toThrow();
});

it('react-native-health compiles no Clinical Records code', () => {
  const folder = join(ROOT, 'node_modules/react-native-health/RCTAppleHealthKit');
  const files = readdirSync(folder);
  const isClinical = (name: string) =>
    /clinical|fhir/i.test(readFileSync(join(folder, name), 'utf8'));
  expect(files).toContain('RCTAppleHealthKit.m');
  expect(files.filter(isClinical)).toEqual([]);
});
