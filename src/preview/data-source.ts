/** The preview shows the sample runner, or an export that the visitor opened. */
import { noSamples, SHARED_TYPES, type FirstSamples } from '@/engine/readings/samples';
import { DAY, type DayNumber } from '@/engine/support/calendar';
import { instantAt, localDay } from '@/engine/support/time-zones';
import { fixedSource } from '@/health/fixed-source';
import type { DataSource } from '@/state/app-state';
import { deviceNow, deviceZone } from '@/state/clock';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from '@/storage/settings';
import { EMPTY_RECORDS, sourceRecords } from '@/storage/source-records';
import { takeAskedScenario } from './address';
import { readPreview, writePreview, type Preview } from './preview-record';
import { sampleSource } from './sample/sample-source';
import { SCENARIO_NAMES, TOLD, type Scenario } from './sample/scenarios';

const SAMPLE = 'sample';

const scenarioNamed = (name: string | null): Scenario | undefined =>
  SCENARIO_NAMES.find((each) => each === name);

async function currentPreview(): Promise<Preview> {
  const stored = await readPreview();
  const asked = scenarioNamed(takeAskedScenario());
  if (stored && !asked) return stored;
  if (asked)
    await writeSettings({ ...((await readSettings()).value ?? DEFAULT_SETTINGS), onboarded: true });
  const [scenario, anchor] = [asked ?? 'ready', localDay(deviceNow(), deviceZone())];
  if (stored?.scenario !== scenario || stored.anchor !== anchor) {
    const records = sourceRecords(SAMPLE);
    await records.remove();
    const told = TOLD[scenario]?.(anchor);
    if (told) await records.runner.write({ ...EMPTY_RECORDS.runner, ...told });
  }
  const preview = { scenario, anchor, opened: stored?.opened ?? null, showsExport: false };
  await writePreview(preview);
  return preview;
}

/** An export's days are worked out when it is opened. Its source shares only later time, so they all stay. */
function exportSource(name: string, date: DayNumber): DataSource {
  const later = Object.fromEntries(
    SHARED_TYPES.map((type) => [type, (date + 3) * DAY]),
  ) as FirstSamples;
  return {
    name,
    health: fixedSource(noSamples, () => later),
    asOf: () => instantAt(date, 12, deviceZone()),
  };
}

export async function openDataSource(): Promise<DataSource> {
  const { scenario, anchor, opened, showsExport } = await currentPreview();
  if (opened && showsExport) return exportSource(opened.journal, opened.day);
  const health = sampleSource(scenarioNamed(scenario) ?? 'ready', anchor, {
    now: deviceNow,
    zone: deviceZone,
  });
  return { name: SAMPLE, health, asOf: (now) => now };
}
