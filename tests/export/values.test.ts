import * as fc from 'fast-check';

import { parseInstant, parseNumber } from '@/preview/export/values';

const seed = 20260617;

test.each([
  ['2026-01-10 11:12:26 -0500', '2026-01-10T16:12:26Z'],
  ['2026-01-10 00:10:00 +0545', '2026-01-09T18:25:00Z'],
  ['2026-01-10 11:12:26 PM +0000', '2026-01-10T23:12:26Z'],
  ['2026-01-10 1:12:26\u202fp.m. +0000', '2026-01-10T13:12:26Z'],
  ['2026-01-10 12:00:00 AM +0000', '2026-01-10T00:00:00Z'],
  ['2026-01-10 12:00:00 PM +0000', '2026-01-10T12:00:00Z'],
  ['2026-01-10 11.12.26 +0200', '2026-01-10T09:12:26Z'],
  ['2024-02-29T11:12:26.5+01:00', '2024-02-29T10:12:26.500Z'],
  ['2026-01-10T11:12:26Z', '2026-01-10T11:12:26Z'],
])('reads the date %s', (text, iso) => {
  expect(parseInstant(text)).toBe(Date.parse(iso));
});

test.each([
  '',
  '2026-01-10',
  '2026-01-10 11:12:26',
  '10/01/2026 11:12:26 +0000',
  '2026-02-29 11:12:26 +0000',
  '2026-04-31 11:12:26 +0000',
  '2026-13-01 11:12:26 +0000',
  '2026-01-00 11:12:26 +0000',
  '2026-01-10 24:12:26 +0000',
  '2026-01-10 13:12:26 PM +0000',
  '0008-01-10 11:12:26 +0900',
  '4001-01-01 00:00:00 +0000',
])('does not guess at the date "%s"', (text) => {
  expect(parseInstant(text)).toBeNull();
});

test('any moment, written at any offset, is read back', () => {
  const seconds = fc.integer({ min: 86_400, max: 4_000_000_000 });
  const quarterHours = fc.integer({ min: -48, max: 56 });
  const readsBack = (second, quarters) => {
    const wall = new Date((second + quarters * 900) * 1000).toISOString().replace('T', ' ');
    const offset = new Date(Math.abs(quarters) * 900_000).toISOString().slice(11, 16);
    const text = `${wall.slice(0, 19)} ${quarters < 0 ? '-' : '+'}${offset.replace(':', '')}`;
    expect(parseInstant(text)).toBe(second * 1000);
    expect(parseInstant(text.replace(' ', 'T'))).toBe(second * 1000);
  };
  fc.assert(fc.property(seconds, quarterHours, readsBack), { seed, numRuns: 2000 });
});

test('any number is read back, with a point or a comma', () => {
  const readsBack = (value, mark) => {
    expect(parseNumber(String(value).replace('.', mark))).toBe(value + 0);
  };
  const finite = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(fc.property(finite, fc.constantFrom('.', ','), readsBack), { seed, numRuns: 2000 });
});

test.each(['', '.', '0x10', '1e999', 'Infinity', '1,234.5', '48 ms'])(
  '"%s" is no number',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);
