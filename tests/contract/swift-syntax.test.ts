import { relative } from 'node:path';

import { ownSwiftFiles, parseSwift, readSwift, ROOT, syntaxErrors } from './swift';

it.each(ownSwiftFiles.map((path) => [relative(ROOT, path), path]))('%s parses', (_, path) => {
  expect(syntaxErrors(readSwift(path))).toEqual([]);
});

it.each(['func f( {', 'func f() { g(1 }', 'struct A { let a: Int'])('notices "%s"', (source) => {
  expect(syntaxErrors(parseSwift(source))).not.toEqual([]);
});
