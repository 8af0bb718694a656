import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift: swiftLanguage });

export const ROOT = resolve(__dirname, '../..');

export const swiftFiles = (folder: string) =>
  (readdirSync(folder, { recursive: true }) as string[])
    .filter((name) => name.endsWith('.swift'))
    .map((name) => join(folder, name));

export const ownSwiftFiles = ['modules', 'targets'].flatMap((name) => swiftFiles(join(ROOT, name)));

export const parseSwift = (source: string) => parse('swift', source).root();
export const readSwift = (path: string) => parseSwift(readFileSync(path, 'utf8'));

export const all = (node: SgNode, kind: string) => node.findAll({ rule: { kind } });
export const child = (node: SgNode, kind: string) => node.children().find((c) => c.kind() === kind);

/** The lines where the parser skipped text, or made up a token that was missing. */
export function syntaxErrors(node: SgNode): number[] {
  const broken = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return broken ? [node.range().start.line + 1] : node.children().flatMap(syntaxErrors);
}

/** The structs, classes and enums of a file, by name. An extension declares none. */
export const declaredTypes = (file: SgNode) =>
  all(file, 'class_declaration').flatMap((node) => {
    const name = child(node, 'type_identifier');
    return name ? [[name.text(), node] as const] : [];
  });
