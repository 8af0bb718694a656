/** A night that the runner leaves out, as Health goes on changing around it. */
import { spanOfReading } from '@/engine/readings/left-out';
import { hrvFrom } from '@/engine/readings/sources';
import type { Samples } from '@/engine/readings/samples';
import { always, app, until, wearing } from '../support/devices';
import { at, dayFrom, diary, measured, recordsOf, slept, TODAY } from '../support/diary';

/** Today, when its reading was left out before Health changed. */
function afterChange(samples: Samples, change: () => void) {
  const leftOutNight = spanOfReading(dayFrom(samples)!.hrv!);
  change();
  const { hrv, leftOutHrv } = recordsOf(samples, { 0: { leftOutNight } }).history.get(TODAY)!;
  return { counted: hrv?.ms, leftOut: leftOutHrv?.ms };
}

const nothingTonight = () => diary(-10, { 0: { hrv: null, sleep: null } });

test('has no reading and enters no baseline', () => {
  const leftOutNight = { start: at(-1, 5), end: at(-1, 5.5) };
  const { history } = recordsOf(diary(-10, { [-1]: { hrv: 200 } }), { [-1]: { leftOutNight } });
  expect(history.get(TODAY - 1)).toMatchObject({
    hrv: null,
    leftOutHrv: { ms: 200 },
    verdict: { tier: 'no_data' },
  });
  expect(history.get(TODAY)?.baseline.hrvMean).toBe(50);
});

test('stays out when more of its samples sync', () => {
  const samples = diary(-10, { 0: { hrv: 200 } });
  const sync = () => samples.hrv.push(measured(at(0, 1), 100), measured(at(0, 6.5), 100));
  expect(afterChange(samples, sync)).toEqual({ leftOut: 150 });
});

test('stays out when its sleep syncs, and cuts off its first and last samples', () => {
  const samples = nothingTonight();
  samples.hrv.push(...[1.1, 3, 5.9].map((hour) => measured(at(0, hour), 150)));
  const sync = () => samples.sleep.push(slept(at(0, 1.5), at(0, 5.5)));
  expect(afterChange(samples, sync)).toEqual({ leftOut: 150 });
});

test('a doze that was left out does not take the day’s sleep with it', () => {
  const samples = nothingTonight();
  samples.sleep.push(slept(at(0, 1), at(0, 3.25)));
  samples.hrv.push(measured(at(0, 2), 38), measured(at(0, 11), 53));
  const sleepByDay = () => samples.sleep.push(slept(at(0, 7), at(0, 15)));
  expect(afterChange(samples, sleepByDay)).toEqual({ counted: 53 });
});

test('a ring’s night that was left out does not take the watch’s with it', () => {
  const samples = wearing(-10, { Ring: always });
  samples.hrv.push(measured(at(0, 6), 200, app('Ring')));
  expect(afterChange(samples, () => samples.hrv.push(measured(at(0, 4), 50)))).toEqual({
    counted: 50,
  });
});

test('a new source’s earlier night can be left out, and that day keeps its own verdict', () => {
  const samples = wearing(-20, { Ring: always, Watch: until(-3) });
  samples.hrv.push(measured(at(-5, 6), 300, app('Ring')));
  const before = dayFrom(samples, -5)!;
  const leftOutNight = spanOfReading(hrvFrom(before, 'Ring')!.hrv!);
  const { history } = recordsOf(samples, { [-5]: { leftOutNight } });
  expect(history.get(TODAY)?.baseline.hrvMean).toBeCloseTo(89.29);
  expect(history.get(TODAY - 5)).toMatchObject({ hrv: before.hrv, verdict: before.verdict });
});
