/** Whatever happens to Health and the clock, a settled refresh equals a fresh computation. */
import { advisor, fakeCompanion, refresh, state } from '../support/phone';
import { openApp, textOf } from '../support/screens';
import { troubledPhone, TROUBLES } from '../support/troubled-health';

import { screen } from 'expo-router/testing-library';

import { guidanceFor } from '@/engine/guidance';
import { buildSnapshot } from '@/services/companion/build-snapshot';
import { recordsOf } from '@/state/selectors';
import { ZONE } from '../support/diary';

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
      else expect(stored.get(date)).toEqual(expected);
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
