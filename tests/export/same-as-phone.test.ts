import { noSamples } from '@/engine/readings/samples';
import { MINUTE } from '@/engine/support/calendar';
import { appleHealth } from '@/health/apple/apple-health';
import { trained } from '../support/diary';
import { health, heartRateSamples } from '../support/fake-healthkit';
import { randomFrom } from '../support/random';
import * as xml from './builders';

jest.mock('../../modules/companion', () => jest.requireActual('../support/fake-companion-module'));
jest.mock('react-native-health', () => {
  const { FakeHealthKit } = jest.requireActual('../support/fake-healthkit');
  return new FakeHealthKit();
});

const minuteOf = (time: number) => (time - xml.START) / MINUTE;

/** Some are too short or too thinly sampled for a figure, and some last over 6 hours. */
function anyRun(seed: number) {
  const random = randomFrom(seed);
  const minutes = random.pick([15, 37, 55, 100, 400]);
  const period = random.between(20, 90) * 1000;
  const events = Array.from({ length: random.between(0, 3) }).flatMap(() => {
    const from = xml.START + random.between(0, minutes * 60) * 1000;
    return [
      [from, 'pause'],
      [from + random.between(10, 300) * 1000, 'resume'],
    ];
  });
  return trained(xml.START, minutes, {
    events,
    sampledEveryMin: random.pick([5, 7, 60, 600]) / 60,
    heartRateAt: (time: number) => Math.round(150 + 30 * Math.sin(time / period)),
  });
}

async function onPhone(run) {
  health.samples = { ...noSamples(), workouts: [run] };
  return (await appleHealth.read(run)).workouts[0];
}

async function fromExport(run) {
  const records = heartRateSamples(run).map(({ start, value }) =>
    xml.heartRate(value, minuteOf(start)),
  );
  const events = run.events.map(([time, type]) =>
    xml.event(type === 'pause' ? 'Pause' : 'Resume', minuteOf(time)),
  );
  const workout = xml.workout({ endDate: xml.dateAt(minuteOf(run.end)) }, ...events);
  return (await xml.readRows(...records, workout)).samples.workouts[0];
}

test('the phone and an export give a run the same average and hardest minutes', async () => {
  const same = (bpm: number | null) => (bpm === null ? null : expect.closeTo(bpm, 6));
  const hardest = [];
  for (let seed = 1; seed <= 40; seed++) {
    const run = anyRun(seed);
    const { averageHr, hardestHr } = await onPhone(run);
    expect(await fromExport(run)).toMatchObject({
      averageHr: same(averageHr),
      hardestHr: same(hardestHr),
    });
    hardest.push(hardestHr);
  }
  expect(hardest).toContain(null);
  expect(new Set(hardest).size).toBeGreaterThan(15);
});
