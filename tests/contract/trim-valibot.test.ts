import { importedNames } from '../../scripts/trim-valibot';

test('a release keeps each value that is imported from valibot, by its own name', () => {
  const source = `
    import { join } from 'node:path';
    import type { InferOutput } from 'valibot';
    import {
      is,
      object as record,
      type GenericSchema,
    } from 'valibot';`;
  expect(importedNames(source)).toEqual(['is', 'object']);
});

test.each(["import * as v from 'valibot';", "require('valibot')"])(
  '%s stops the build, since its names are unknown',
  (source) => expect(() => importedNames(source)).toThrow('no other form'),
);
