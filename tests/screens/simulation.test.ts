/** Whatever happens to Health and the clock, a settled refresh equals a fresh computation. */
import {
  advisor,
  centre,
  entry,
  eveningBefore,
  fakeCompanion,
  health,
  killApp,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
  today as judgedToday,
  withoutSleepSource,
} from '../support/phone';
import { openApp, textOf } from '../support/screens';
import { troubledPhone, TROUBLES } from '../support/troubled-health';

import { screen } from 'expo-router/testing-library';

import { guidanceFor } from '@/engine/guidance';
import { buildSnapshot } from '@/services/companion/build-snapshot';
import { recordsOf } from '@/state/selectors';
import { verdictLine } from '@/wording/verdict-text';
import { replay, TODAY, ZONE } from '../support/diary';
import { nightInPieces } from '../support/nights-in-pieces';
import { randomFrom } from '../support/random';

async function live(seed: number, troubles: readonly string[], days: number, lookEvery: number) {
  const phone = troubledPhone(seed, troubles);
  await phone.install();
  for (let day = 1; day <= days; day++) {
    await phone.nextDay();
    const pulled = phone.pulls();
    await refresh(pulled ? 'pull' : 'foreground');
    await advisor.loadYear();

    const { today, history: stored, problem } = state();
    const { history, verdictOn, hidden } = phone.fresh();
    expect([problem, stored.get(today)?.verdict]).toEqual([null, verdictOn(today)]);
    expect(fakeCompanion.snapshot).toMatchObject(verdictOn(today));

    const first = today - (pulled || phone.settled() ? 399 : 30);
    for (const [date, expected] of history) {
      if (date < first) continue;
      if (hidden(date))
        expect(stored.get(date)).toMatchObject({ verdict: verdictOn(date), hrv: expected.hrv });
      else expect(withoutSleepSource(stored.get(date))).toEqual(withoutSleepSource(expected));
    }
    if (hidden(today)) continue;

    const snapshot = buildSnapshot(guidanceFor({ ...recordsOf(state()), history }, today), ZONE);
    expect(fakeCompanion.snapshot).toEqual(snapshot);
    if (day % lookEvery > 0) continue;
    await openApp();
    expect(['verdict-label', 'verdict-reason', 'session-title'].map(textOf)).toEqual([
      snapshot.label,
      snapshot.reason,
      snapshot.session?.title,
    ]);
    expect(textOf('verdict-ring')).toContain(snapshot.ringText);
    screen.unmount();
  }
}

/** Each piece wakes the app, on a phone that may be locked. Resolves to what the runner said. */
async function liveMorning(random: ReturnType<typeof randomFrom>, offset: number) {
  const { woke, pieces, endsWhole } = nightInPieces(random, offset);
  /** The label and the score. */
  const onShow = () => centre.shown.get('morning-verdict')?.title.match(/^\D+\d+/)?.[0];
  const seen = new Set<string | undefined>();
  const said = { feeling: null as 'good' | 'tired' | null };
  let [hour, alertsWhenLocked] = [woke, null as number | null];
  centre.delivered.length = 0;

  async function next(cause: 'wake' | 'foreground', locked = false) {
    setClock(offset, (hour += random.between(1, 30) / 60));
    seen.add(onShow());
    // Whatever was held when a wake found the phone locked has been withdrawn.
    if (alertsWhenLocked !== null) expect(centre.delivered).toHaveLength(alertsWhenLocked);
    if (random.chance(0.5)) killApp();
    health.failure = locked ? 'locked' : null;
    await refresh(cause);
    alertsWhenLocked = locked ? centre.delivered.length : null;
    if (centre.delivered.length === 0) expect(onShow()).toBeUndefined();
    const { revised } = entry();
    if (revised) expect(seen).toContain(verdictLine(revised.from));
  }

  for (const [type, sample] of pieces) {
    health.samples[type].push(sample);
    await next('wake', random.chance(0.35));
    if (!random.chance(0.15)) continue;
    await next('foreground');
    seen.add(verdictLine(judgedToday().verdict));
    void advisor.refresh('wake');
    expect(await advisor.checkIn((said.feeling = random.pick(['good', 'tired'])))).toBe(true);
    await settle();
  }

  await next('wake');
  if (endsWhole) expect(centre.delivered).toHaveLength(1);
  // Any other night needs one wake after the usual time, and then comes by itself.
  hour = Math.max(hour, 8);
  await next('wake');
  setClock(offset, (hour = 15));
  expect(centre.delivered).toHaveLength(1);

  await next('wake');
  const { verdict } = replay(health.samples, ZONE, TODAY + offset).get(TODAY + offset)!;
  expect([centre.delivered.length, onShow()]).toEqual([1, verdictLine(verdict)]);
  expect(fakeCompanion.snapshot).toMatchObject(verdict);
  return said;
}

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT = 180_000;

test.each(TROUBLES)(
  'a month of one trouble: %s',
  (trouble) => live(SEED, [trouble], 30, 10),
  TIMEOUT,
);

test.each([1, 2])(
  'four months of all of them, run %i',
  (run) => live(SEED * 10 + run, TROUBLES, 60, 5),
  TIMEOUT,
);

test(
  'forty nights in pieces: one alert each, which ends up true, and no check-in lost',
  async () => {
    const random = randomFrom(SEED);
    await eveningBefore({ morningNotify: true });
    const said = [];
    for (let offset = 0; offset < 40; offset++) said.push(await liveMorning(random, offset));
    setClock(said.length, 1);
    await relaunch();
    expect(said.map((_, offset) => state().log.get(TODAY + offset))).toMatchObject(said);
  },
  TIMEOUT,
);
