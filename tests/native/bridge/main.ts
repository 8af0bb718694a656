/** Runs inside Hermes for `bench/bridge.ts`, and prints its figures as one line of JSON. */
import { say } from '../../../bench/hermes/host';

import { median, sum } from '@/engine/support/stats';
import { deviceBackup } from '@/services/backup/device-backup.web';
import { localBilling } from '@/services/billing/local-billing';
import { companion } from '@/services/companion/native';
import { deviceNotifier } from '@/services/notifications/device-notifier';
import { deviceWatch } from '@/services/watch/device-watch';
import { createAdvisor, type Advisor } from '@/state/advisor';
import { openDataSource } from '@/state/data-source';

import { at, ZONE } from '../../support/diary';
import { fakeCompanion } from '../../support/fake-companion-module';
import { health } from '../../support/fake-healthkit';
import { centre } from '../../support/fake-notifications';
import { disk } from '../../support/fake-storage';
import { forgetAnswers } from './native';
import { recordedUpTo } from './runner';

const TIMED_RUNS = 9;
const stopwatch = Date.now;

const launch = () =>
  createAdvisor({
    now: () => Date.now(),
    zone: () => ZONE,
    inForeground: () => false,
    openDataSource,
    backup: deviceBackup,
    billing: localBilling(() => Date.now()),
    watch: deviceWatch,
    notifier: deviceNotifier,
    companion,
    reports: { setEnabled: async () => {}, send: () => {} },
  });

/** Counts rows on the first run. The rest get the same answers at no cost, and are timed. */
async function measure(day: number, open: (advisor: Advisor) => Promise<unknown>) {
  const now = at(day, 8);
  Date.now = () => now;
  Object.assign(health, { samples: recordedUpTo(day, now), rows: {} });
  forgetAnswers();
  const stored = [...disk.items];
  const times = [];
  for (let run = 0; run <= TIMED_RUNS; run++) {
    disk.items = new Map(stored);
    const advisor = launch();
    const started = stopwatch();
    await open(advisor);
    times.push(stopwatch() - started);
    const { history, today } = advisor.store.getState();
    const runs = history.get(today - 1)?.workouts.concat(history.get(today - 2)!.workouts);
    if (!history.get(today)?.verdict.score || runs?.[0]?.averageHr !== 142)
      throw new Error('The read is incomplete');
  }
  return { rows: sum(Object.values(health.rows)), ms: median(times.slice(1)) };
}

async function onboard(advisor: Advisor) {
  await advisor.refresh();
  const verdict = new Promise((resolve) =>
    advisor.store.subscribe(
      ({ history, today, reading }) => history.has(today) && !reading && resolve(null),
    ),
  );
  await advisor.connectHealth();
  await verdict;
}

async function main() {
  const firstVerdict = await measure(0, onboard);
  const advisor = launch();
  await advisor.refresh('wake');
  await advisor.changeSettings({ morningNotify: true });

  // The days in a read shift with the week, so the heaviest morning of one stands for all.
  const mornings = [];
  for (let day = 1; day <= 7; day++) {
    const before = centre.delivered.length;
    mornings.push(await measure(day, (woken) => woken.refresh('wake')));
    if (!fakeCompanion.snapshot || centre.delivered.length === before)
      throw new Error('Nothing was sent');
  }
  say({ firstVerdict, morning: mornings.sort((a, b) => b.rows - a.rows)[0] });
}

main().catch((error: unknown) => say({ error: String(error) }));
