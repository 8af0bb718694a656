import { existsSync, readdirSync } from 'node:fs';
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

/** An answer is a value, with at most one decimal, or a condition. */
function check(value: any, answer: any) {
  if (answer?.atMost) expect(value ?? NaN).toBeLessThanOrEqual(answer.atMost);
  else if (answer?.oneOf) expect(answer.oneOf).toContain(value);
  else if (answer?.has) expect(value).toContain(answer.has);
  else if (answer?.lacks) expect(value).not.toContain(answer.lacks);
  else expect(value).toEqual(typeof answer === 'number' ? expect.closeTo(answer, 1) : answer);
}

test.each(Object.entries(expected))('%s', (name, { tz, date, expect: answers }) => {
  const file = join(CASES, `${name}.xml`);
  const runner = join(CASES, `${name}.runner.json`);
  const told = existsSync(runner) ? ['--runner', runner] : [];
  const { status, stdout, stderr } = replay([file, ...told, '--tz', tz, '--date', date, '--json']);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });

  const days = JSON.parse(stdout);
  expect(days).toMatchObject([{ date }]);
  for (const [path, answer] of Object.entries(answers))
    check(
      path.split('.').reduce((value, key) => value[key], days[0]),
      answer,
    );
});
