/** A whole history at once, as the app would have lived it. */
import { hasVerdict, type Day, type History } from './day';
import { judgeDays, type Records } from './history';
import { entryOf, type Log } from './log';
import { morningOf } from './morning';
import { indexSamples } from './readings/sample-index';
import { firstSamplesOf, type Samples } from './readings/samples';
import { NEW_RUNNER, type Runner } from './runner';
import { offerOf, recommendationOf } from './session/recommendation';
import type { DayNumber } from './support/calendar';
import { withDated } from './support/collections';
import type { TimeZone } from './support/time-zones';

export interface ReplayOptions {
  zone: TimeZone;
  through: DayNumber;
  /** The birth year comes from the samples. */
  runner?: Runner;
  log?: Log;
}

/** Every day from the start of known history to `through`, with its verdict. */
export function judgeSamples(samples: Samples, options: ReplayOptions): Records {
  const { zone, through, runner = NEW_RUNNER, log = new Map() } = options;
  const index = indexSamples(samples, [{ from: 0, zone }]);
  const records = { history: new Map(), log, runner: { ...runner, birthYear: samples.birthYear } };
  if (index.firstDay === null) return records;
  const read = {
    samples: index,
    firstSamples: firstSamplesOf(samples),
    today: through,
    workoutsSharedOn: null,
  };
  const days = judgeDays(records, { first: index.firstDay, last: through }, read);
  return { ...records, history: withDated(records.history, days) };
}

/** With each day's card in the log, as if the runner had opened the app every morning. */
export function withEveryOffer(records: Records): Records {
  const log = new Map(records.log);
  const opened = { ...records, log };
  for (const date of Array.from(records.history.keys()).sort((a, b) => a - b)) {
    const morning = morningOf(opened, date);
    const offered = offerOf(morning, recommendationOf(morning).session.outline);
    log.set(date, { ...entryOf(log, date), offered });
  }
  return opened;
}

/** The latest day with a verdict; failing that, with a night; failing that, the last one. */
export function latestMorning(history: History): Day | null {
  const days = Array.from(history.values()).sort((a, b) => b.date - a.date);
  const judged = days.find((day) => hasVerdict(day.verdict.tier));
  return judged ?? days.find((day) => day.hrv ?? day.sleep) ?? days[0] ?? null;
}
