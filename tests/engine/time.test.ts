import { HOUR, isoDate, mondayOf, parseDate } from '@/engine/support/calendar';
import { daysEnding } from '@/engine/day';
import { nightState } from '@/engine/verdict/waking';
import { lastClosedWeek, sleepOwed, summariseWeek } from '@/engine/week/summary';
import { instantAt, localDay, offsetAt } from '@/engine/support/time-zones';
import { at, diary, guide, replay, slept, TODAY } from '../support/diary';

const day = (date: string) => parseDate(date)!;

test('only real dates parse', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-1-6', 'soon'].map((text) => parseDate(text) !== null),
  ).toEqual([true, false, false, false]);
});

test.each([
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('local dates in %s agree with Intl through a year, hour by hour', (timeZone) => {
  const format = new Intl.DateTimeFormat('en-CA', { timeZone });
  const hours = Array.from({ length: 366 * 24 }, (_, hour) => Date.UTC(2025, 0, 1) + hour * HOUR);
  expect(hours.filter((time) => isoDate(localDay(time, timeZone)) !== format.format(time))).toEqual(
    [],
  );
});

test('a clock change is found to the minute, and a skipped midnight starts its day', () => {
  const change = Date.parse('2026-10-25T01:00Z');
  expect([change - 1, change].map((time) => offsetAt(time, 'Europe/London'))).toEqual([HOUR, 0]);
  expect(instantAt(day('2025-09-07'), 0, 'America/Santiago')).toBe(Date.parse('2025-09-07T04:00Z'));
});

test.each([
  ['2026-10-25T17:59:59Z', '2026-10-12'],
  ['2026-10-25T18:00:00Z', '2026-10-19'],
  ['2027-03-28T16:59:59Z', '2027-03-15'],
  ['2027-03-28T17:00:00Z', '2027-03-22'],
  ['2027-01-01T12:00:00Z', '2026-12-21'],
  ['2027-01-03T18:00:00Z', '2026-12-28'],
])('at %s the last closed week in London began on %s', (now, monday) => {
  expect(isoDate(lastClosedWeek(Date.parse(now), 'Europe/London'))).toBe(monday);
});

test('a week counts its verdicts, and compares with the three weeks before', () => {
  const history = replay(diary(-60, { [-4]: { hrv: null }, [-3]: { hrv: 30 } }));
  const week = summariseWeek({ history, log: new Map() }, mondayOf(TODAY) - 7);
  expect(week).toMatchObject({
    hardDays: 2,
    easyDays: 3,
    restDays: 1,
    prior: { avgScore: 50, avgHrv: 50, avgSleepMin: 480 },
  });
  expect(week.avgScore).toBeCloseTo((25 + 50 + 75 + 25 + 75 + 0) / 6);
});

test('bedtimes of 23:50 and 00:10 are 20 minutes apart', () => {
  const sleep = [slept(at(-1, -1 / 6), at(-1, 7)), slept(at(0, 1 / 6), at(0, 7))];
  expect(
    summariseWeek({ history: replay({ sleep }), log: new Map() }, mondayOf(TODAY))
      .sleepRegularityMin,
  ).toBeCloseTo(Math.sqrt(200));
});

test('sleep owed adds up shortfalls, and a long night pays none back', () => {
  const history = replay(
    diary(-30, {
      [-7]: { sleep: 300 },
      [-6]: { sleep: 450 },
      [-2]: { sleep: 600 },
      0: { sleep: 420 },
    }),
  );
  expect(sleepOwed(daysEnding(history, TODAY, 7))).toBe(90);
  expect(sleepOwed(daysEnding(replay(diary(-3)), TODAY, 7))).toBeNull();
});

test.each([
  [7, 6.9, 'unfinished'],
  [7, 7, 'whole'],
  [5.5, 5.6, 'whole'],
  [5.4, 7.4, 'unfinished'],
  [5.4, 7.5, 'short'],
])('for a 07:00 riser, sleep that ended at %s is, at %s, %s', (woke, now, over) => {
  const samples = diary(-14, { 0: { sleep: null } });
  samples.sleep.push(slept(at(0, -1), at(0, woke)));
  const { day: today, past } = guide(samples);
  expect(nightState(today, past, at(0, now), 'Europe/London')).toBe(over);
});
