/** Makes the exported preview quick to start, and whole on a static server that rewrites nothing. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';

import { FACTORS } from '../src/engine/verdict';

const DIST = 'dist';
const ROUTES = [
  '',
  'trends',
  'settings',
  'paywall',
  'onboarding',
  ...FACTORS.map((kind) => `factor/${kind}`),
];

// Without this the fonts would be asked for only after the whole script has run.
const preloads = readdirSync(DIST, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.ttf'))
  .map((file) => `<link rel="preload" as="font" href="/${file.replaceAll(sep, '/')}" crossorigin>`);

const page = readFileSync(join(DIST, 'index.html'), 'utf8').replace(
  '</head>',
  `${preloads.join('')}</head>`,
);

for (const route of ROUTES) {
  const file = join(DIST, route, 'index.html');
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, page);
}
