/** Valibot is one file that counts on tree shaking, which Metro does not do. So esbuild does it first. */
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync } = require('esbuild');

const ANY_IMPORT = /(?:import (type )?\{([^}]*)\} from )?'valibot'/g;

/** The values that a source file takes from valibot. */
function importedNames(source) {
  return Array.from(source.matchAll(ANY_IMPORT)).flatMap(([, typesOnly, list]) => {
    if (list === undefined)
      throw new Error("Use `import { name } from 'valibot'` and no other form.");
    const names = list.split(',').map((item) => item.trim().split(/\s/)[0]);
    return typesOnly ? [] : names.filter((name) => name !== '' && name !== 'type');
  });
}

/** Writes a valibot that has only what the files under `folder` import. */
function trimValibot(folder, outfile) {
  const names = readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => importedNames(readFileSync(join(folder, file), 'utf8')));
  buildSync({
    stdin: { contents: `export { ${[...new Set(names)]} } from 'valibot';`, resolveDir: __dirname },
    bundle: true,
    format: 'esm',
    outfile,
  });
}

module.exports = { importedNames, trimValibot };
