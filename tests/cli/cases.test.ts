import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import expected from '../fixtures/cases/expected.json';
import { builtCommand, CASES } from './command';

const { replay } = builtCommand();

test('every case has an answer', () => {
  const files = readdirSync(CASES).filter((name) => name.endsWith('.xml'));
  expect(
    Object.keys(expected)
      .map((name) => `${name}.xml`)
      .sort(),
  ).toEqual(files.sort());
});

test.each(Object.entries(expected))('%s', (name, { tz, date, expect: answers }) => {
  const file = join(CASES, `${name}.xml`);
  const { status, stdout, stderr } = replay([file, '--tz', tz, '--date', date, '--json']);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });

  const days = JSON.parse(stdout);
  expect(days).toMatchObject([{ date }]);
  // The answers give at most one decimal.
  for (const [path, answer] of Object.entries(answers))
    expect(days[0]).toHaveProperty(
      path,
      typeof answer === 'number' ? expect.closeTo(answer, 1) : answer,
    );
});
