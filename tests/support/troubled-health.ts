/** Months on a phone whose Health keeps changing, with what a fresh computation would give. */
import { advisor, disk, health, install, killApp, refresh, setClock, settle, state } from './phone';

import { noSamples, SAMPLE_TYPES, SHARED_TYPES, type Samples } from '@/engine/readings/samples';
import { MINUTE } from '@/engine/support/calendar';
import { at, diary, measured, replay, TODAY, trained } from './diary';
import { randomFrom } from './random';

const FIRST = -190;

const CALLS = {
  sleep: ['getSleepSamples'],
  hrv: ['getHeartRateVariabilitySamples'],
  restingHr: ['getRestingHeartRateSamples'],
  vo2Max: ['getVo2MaxSamples'],
  workouts: ['getSamples', 'getAnchoredWorkouts'],
  heartRate: ['getHeartRateSamples'],
};

export const TROUBLES = [
  'late',
  'added',
  'changed',
  'deleted',
  'refused',
  'clock',
  'faults',
  'absence',
] as const;

/** Nobody waits for its answer, which may be behind one that hangs. */
function background(cause: 'wake' | 'foreground') {
  void advisor.refresh(cause);
  return settle();
}

export function troubledPhone(seed: number, troubles: readonly string[]) {
  const random = randomFrom(seed);
  let today = 0;
  /** The day of the last edit that a refresh's look-back may not reach. */
  let editedOn = -Infinity;
  /** For each refused type, what Health held when it last shared it. */
  const refused = new Map<string, any[]>();
  const heldBack: [due: number, deliver: () => void][] = [];
  const world: any = { ...noSamples(), birthYear: 1990 };

  function samplesOn(offset: number): Samples {
    const entry = {
      hrv: random.between(42, 58),
      sleep: random.between(400, 500),
      rhr: random.between(48, 56),
      run: random.chance(0.5) ? random.between(25, 100) : 0,
    };
    const samples = diary(offset, () => entry, offset);
    for (const run of samples.workouts) run.averageHr = random.between(125, 170);
    samples.vo2Max.push(measured(at(offset, 13), random.between(45, 50)));
    return samples;
  }

  function record(offset: number, late: boolean) {
    const samples: any = samplesOn(offset);
    for (const type of SAMPLE_TYPES) {
      const deliver = () => world[type].push(...samples[type]);
      if (late && random.chance(0.25)) heldBack.push([offset + random.between(1, 12), deliver]);
      else deliver();
    }
    const [run] = samples.workouts;
    if (!late || !run || !random.chance(0.4)) return;
    const whole = run.averageHr;
    run.averageHr = random.pick([null, 110]);
    heldBack.push([offset + random.between(1, 12), () => (run.averageHr = whole)]);
  }

  /** Recent days as often as old ones. The very first days stay, as they say where Health begins. */
  function anyDay() {
    const offset = random.between(random.pick([today - 8, FIRST + 5]), today);
    if (offset < today - 80) editedOn = today;
    return offset;
  }

  const rowsOn = (type: string, offset: number) =>
    world[type].filter(({ end }: any) => end >= at(offset, 0) && end < at(offset + 1, 0));

  const EVENTS: Record<string, () => unknown> = {
    added() {
      const offset = anyDay();
      const type = random.pick(['workouts', 'hrv', 'restingHr']);
      // One heart cannot have two rates, so no two workouts share an evening.
      if (
        type === 'workouts' &&
        rowsOn(type, offset).some(({ start }: any) => start === at(offset, 18))
      )
        return;
      if (type === 'workouts')
        world.workouts.push(
          trained(at(offset, 18), random.between(20, 300), {
            averageHr: random.pick([null, 140, 195]),
          }),
        );
      else world[type].push(measured(at(offset, type === 'hrv' ? 4 : 8), random.between(40, 70)));
    },
    changed() {
      const type = random.pick(SHARED_TYPES);
      for (const row of rowsOn(type === 'heartRate' ? 'workouts' : type, anyDay())) {
        if (type === 'heartRate') row.averageHr = random.between(120, 175);
        else if (type === 'workouts') row.durationMin = Math.ceil(row.durationMin / 2);
        else if (type === 'sleep') row.start += 20 * MINUTE;
        else row.value += 6;
      }
    },
    deleted() {
      const type = random.pick(SHARED_TYPES);
      const rows = rowsOn(type === 'heartRate' ? 'workouts' : type, anyDay());
      if (type === 'heartRate') rows.forEach((row: any) => (row.averageHr = null));
      else world[type] = world[type].filter((row: any) => !rows.includes(row));
    },
    async refused() {
      const type = random.pick(SHARED_TYPES);
      // Workouts carry their heart rate, so the two are not refused together.
      const other = { workouts: 'heartRate', heartRate: 'workouts' }[type];
      if (!refused.delete(type) && !refused.has(other) && refused.size < 3) {
        await refresh('pull');
        refused.set(type, structuredClone(world[type === 'heartRate' ? 'workouts' : type]));
      }
      health.denied = [...refused.keys()].flatMap((each) => CALLS[each]);
    },
    async clock() {
      setClock(today + random.pick([-45, -1, 1, 3, 200]), random.between(0, 23));
      await background(random.pick(['wake', 'foreground'] as const));
      setClock(today, 20);
    },
    async faults() {
      const fault = random.pick(['locked', 'broken', 'hanging', 'disk', 'killed'] as const);
      if (fault === 'disk') disk.writesLeft = random.between(0, 3);
      else if (fault !== 'killed') health.failure = fault;
      void advisor.refresh(random.pick(['wake', 'pull'] as const));
      await jest.advanceTimersByTimeAsync(random.pick([0, 1100, 1300]));
      if (fault === 'killed' || random.chance(0.3)) killApp();
      [disk.writesLeft, health.failure] = [Infinity, null];
    },
  };

  /** What Health shares, and of a refused type what it shared before. */
  function shared(): Samples {
    const samples = { ...world };
    for (const [type, before] of refused) {
      if (type !== 'heartRate') samples[type] = before;
      else
        samples.workouts = world.workouts.map((workout: any) => ({
          ...workout,
          averageHr: before.find(({ start }) => start === workout.start)?.averageHr ?? null,
        }));
    }
    return samples;
  }

  return {
    async install() {
      for (let offset = FIRST; offset <= 0; offset++) record(offset, false);
      setClock(0, 20);
      await install(world);
    },
    /** Lives on to the next day on which the app is opened, just short of opening it. */
    async nextDay() {
      const days =
        troubles.includes('absence') && random.chance(0.15) ? random.pick([3, 9, 20]) : 1;
      for (let day = 0; day < days; day++) record(++today, troubles.includes('late'));
      setClock(today, 20);
      for (const each of heldBack.filter(([due]) => due <= today))
        heldBack.splice(heldBack.indexOf(each), 1)[0][1]();
      for (const trouble of troubles) if (random.chance(0.45)) await EVENTS[trouble]?.();
      if (random.chance(0.3)) await background('wake');
    },
    pulls: () => random.chance(0.15),
    /** A week has passed since the last edit to an old day. */
    settled: () => today - editedOn >= 7,
    /** On a day for which workouts were refused, a fresh computation has none at all. */
    fresh() {
      const judge = (samples: Samples) => replay(samples, undefined, TODAY + today);
      const withWorkouts = judge(shared());
      const without = refused.has('workouts') ? judge({ ...shared(), workouts: [] }) : null;
      const hidden = (date: number) =>
        without && (date === TODAY + today || state().history.get(date)?.workoutsHidden);
      return {
        history: withWorkouts,
        verdictOn: (date: number) => (hidden(date) ? without! : withWorkouts).get(date)!.verdict,
        hidden,
      };
    },
  };
}
