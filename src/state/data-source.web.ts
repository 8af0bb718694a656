/** The preview shows the sample runner, or an export that the visitor opened. */
import { DAY, daysFrom, type DayNumber } from '@/engine/support/calendar';
import { noSamples } from '@/engine/readings/samples';
import { localDay } from '@/engine/support/time-zones';
import { fixedSource } from '@/health/fixed-source';
import { sampleLists } from '@/preview/sample/sample-lists';
import { SCENARIO_NAMES, SCENARIOS, type Scenario } from '@/preview/sample/scenarios';
import { journalNamed } from '@/storage/journal';
import { readPreview, writePreview, type Preview } from '@/preview/preview-record';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from '@/storage/settings';
import type { DataSource } from './app-state';
import { deviceNow, deviceZone } from './clock';

const sampleJournal = journalNamed('sample');

const today = (): DayNumber => localDay(deviceNow(), deviceZone());

const scenarioNamed = (name: string | null): Scenario | undefined =>
  SCENARIO_NAMES.find((scenario) => scenario === name);

/** Taken out of the address, so that a reload keeps what the visitor has done since. */
function takeScenarioFromAddress(): Scenario | undefined {
  const address = new URL(window.location.href);
  const scenario = scenarioNamed(address.searchParams.get('scenario'));
  address.searchParams.delete('scenario');
  window.history.replaceState(window.history.state, '', address);
  return scenario;
}

let asked = takeScenarioFromAddress();

async function currentPreview(): Promise<Preview> {
  const stored = await readPreview();
  const scenario = asked;
  asked = undefined;
  if (stored && !scenario) return stored;
  if (scenario) {
    await writeSettings({ ...((await readSettings()).value ?? DEFAULT_SETTINGS), onboarded: true });
  }
  const preview = {
    scenario: scenario ?? 'ready',
    anchor: today(),
    opened: stored?.opened ?? null,
    showsExport: false,
  };
  if (stored?.scenario !== preview.scenario || stored.anchor !== preview.anchor)
    await sampleJournal.remove();
  await writePreview(preview);
  return preview;
}

export async function openDataSource(): Promise<DataSource> {
  const { scenario, anchor, opened, showsExport } = await currentPreview();
  if (opened && showsExport) {
    // Its days were worked out when it was opened, and only they are kept.
    return {
      kind: 'export',
      source: fixedSource(noSamples),
      journal: journalNamed(opened.journal),
      pinnedDay: opened.day,
    };
  }
  const runner = SCENARIOS[scenarioNamed(scenario) ?? 'ready'];
  const source = fixedSource(({ start, end }) => {
    const days = daysFrom(Math.floor(start / DAY), Math.min(Math.ceil(end / DAY), today()));
    // Today's training has not happened yet, unless the scenario is about it.
    const soFar: typeof runner = (offset) => {
      const day = runner(offset);
      return day && offset > 0 && offset === today() - anchor ? { ...day, workout: null } : day;
    };
    return sampleLists(soFar, anchor, days, deviceZone());
  });
  if (scenario === 'slow') source.read = () => new Promise(() => {});
  return { kind: 'sample', source, journal: sampleJournal, pinnedDay: null };
}
