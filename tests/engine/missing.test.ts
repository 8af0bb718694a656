/** A morning without a verdict names its cause, the device and the next step. */
import { guidanceFor, type Guidance } from '@/engine/guidance';
import type { Samples } from '@/engine/readings/samples';
import { daysFrom } from '@/engine/support/calendar';
import { sleepOwedText } from '@/wording/factor-text';
import { missingText } from '@/wording/missing-text';
import { headlineOf } from '@/wording/verdict-text';
import { always, from, until, wearing } from '../support/devices';
import { at, dayFrom, diary, guide, measured, recordsOf, TODAY } from '../support/diary';

const NOT_WORN = { hrv: null, sleep: null };

function wordsOf(guidance: Guidance) {
  const { label, reason } = headlineOf(guidance);
  const { title, text } = missingText(guidance.missing!);
  return { headline: [label, title, reason].join(' | '), reason, text };
}

function withDaytimeHrv(samples: Samples) {
  samples.hrv.push(...daysFrom(-20, -1).map((offset) => measured(at(offset, 14), 30)));
  return samples;
}

test.each([
  [
    'a few nights in',
    diary(-3),
    'Calibrating | Learning your normal | Calibrating, 4 of 7. Verdict after 4 more nights.',
    'Wear your Apple Watch to bed',
  ],
  [
    'a few nights of a ring',
    wearing(-1, { Ring: always }),
    'Calibrating | Learning your normal | Calibrating, 2 of 7. Verdict after 6 more nights.',
    'Record each night with Ring',
  ],
  [
    'seven sparse nights',
    diary(-30, (offset) => offset % 5 !== 0 && NOT_WORN),
    'Calibrating | Learning your normal | Calibrating, 7 of 7. Verdict after one more night.',
    'Wear your Apple Watch to bed',
  ],
  [
    'the first night back',
    diary(-90, (offset) => offset > -57 && offset < 0 && NOT_WORN),
    'Calibrating | Relearning your normal | Calibrating, 1 of 7. Verdict after 7 more nights.',
    'only 60 days',
  ],
  [
    'a week back after half a year',
    diary(-200, (offset) => offset > -190 && offset < -6 && NOT_WORN),
    'Calibrating | Relearning your normal | Calibrating, 7 of 7. Verdict after one more night.',
    'only 60 days',
  ],
  [
    'a watch that has not synced',
    diary(-20, { 0: NOT_WORN }),
    'No reading | Nothing from last night | No overnight reading yet',
    'Apple Watch near your iPhone',
  ],
  [
    'the same while calibrating',
    diary(-3, { 0: NOT_WORN }),
    'Calibrating | Nothing from last night | Calibrating, 3 of 7. Verdict after 5 more nights.',
    'Apple Watch near your iPhone',
  ],
  [
    'one night without HRV',
    withDaytimeHrv(diary(-20, { 0: { hrv: null } })),
    'No reading | Sleep, but no HRV | No overnight reading yet',
    'Low Power Mode',
  ],
  [
    'a ring that has not synced',
    wearing(-20, { Ring: until(-1) }),
    'No reading | Sleep, but no HRV | No overnight reading yet',
    'Open Ring',
  ],
  [
    'three nights without HRV',
    wearing(-20, { Watch: until(-3) }),
    'No HRV | Only sleep is arriving | No overnight reading since Sun 14 Jun',
    'from Apple Watch. In Health, check',
  ],
  [
    'months without HRV',
    wearing(-200, { Ring: until(-180) }),
    'No HRV | Only sleep is arriving | No overnight reading since 19 December 2025',
    'from Ring. In Health, check',
  ],
  [
    'a watch that writes no HRV',
    wearing(-20, {}),
    'No HRV | Only sleep is arriving | No overnight reading yet',
    'Garmin',
  ],
  [
    'HRV by day only',
    withDaytimeHrv(diary(-20, () => NOT_WORN)),
    'No reading | HRV by day only | No overnight reading yet',
    'Wear your Apple Watch to bed',
  ],
  [
    'HRV by day, and sleep from elsewhere',
    withDaytimeHrv(wearing(-20, { Watch: until(-9) })),
    'No reading | HRV by day only | No overnight reading since Mon 8 Jun',
    'Wear your Apple Watch to bed',
  ],
  [
    'a watch that shares neither',
    diary(-20, () => ({ ...NOT_WORN, run: 30 })),
    'No reading | No sleep or HRV in Health | No overnight reading yet',
    'Heart Rate Variability and Sleep',
  ],
  [
    'months without the watch',
    diary(-130, (offset) => offset > -120 && NOT_WORN),
    'No reading | No nights recorded | No overnight reading since 17 February 2026',
    'Wear your Apple Watch to bed',
  ],
])('%s', (_, samples, headline, step) => {
  const words = wordsOf(guide(samples));
  expect(words).toMatchObject({ headline, text: expect.stringContaining(step) });
  // One line and two, on Today's first screen.
  expect(words.reason.length).toBeLessThanOrEqual(50);
  expect(words.text.length).toBeLessThanOrEqual(100);
});

test('a change from watch to ring names the ring, with a count that rises to a verdict', () => {
  const records = recordsOf(wearing(-80, { Watch: until(-8), Ring: from(-7) }));
  const mornings = daysFrom(-7, -1).map((offset) => wordsOf(guidanceFor(records, TODAY + offset)));
  expect(mornings.map(({ headline }) => headline.split('. Verdict')[0])).toEqual([
    ...Array(2).fill('No reading | HRV from Ring only | No overnight reading yet from Apple Watch'),
    ...[3, 4, 5, 6, 7].map((count) => `Calibrating | Now using Ring | Calibrating, ${count} of 7`),
  ]);
  expect(mornings.slice(0, 2).map(({ text }) => text)).toEqual([
    'Wear your Apple Watch to bed, or Ring takes over after 2 more nights.',
    'Wear your Apple Watch to bed, or Ring takes over after one more night.',
  ]);
  expect(records.history.get(TODAY)?.verdict.score).toBe(75);
});

test('a night left out has a neutral title', () => {
  const leftOutNight = { start: at(0, 5), end: at(0, 5.5) };
  expect(wordsOf(guide(diary(-10), { 0: { leftOutNight } })).headline).toBe(
    'No reading | Night left out | Last night’s reading is left out',
  );
});

test.each([
  [130, 'May be partly recorded'],
  [180, 'Owed 5 h'],
  [480, 'Owed 0 min'],
])('a night of %i min says "%s"', (sleep, text) =>
  expect(sleepOwedText(dayFrom(diary(-10, { 0: { sleep } }))!)).toBe(text),
);
