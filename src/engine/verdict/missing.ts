/** Why a morning has no verdict. */
import { hasVerdict, type Day, type LastHrvNight, type Past } from '../day';
import { nightsToGiveWay } from '../readings/sources';
import { RULES } from '../rules';
import { present } from '../support/collections';
import { baselineDays, hrvLike, nightsCollected } from './baseline';

const { baselineNights, missingAfterNights, awayFromDays } = RULES.hrv;

/** The last night with HRV, before a run of nights without. */
export interface Silence extends LastHrvNight {
  days: number;
}

/** `source` is the device to wear or to check. It is null until one has written HRV. */
export type Missing =
  /** There are too few nights for a baseline. */
  | { kind: 'calibrating' | 'new-source' | 'returning'; source: string | null }
  | { kind: 'left-out' }
  /** Last night's HRV is from `other`, which takes over after `nightsLeft` more such nights. */
  | { kind: 'other-source'; source: string | null; other: string; nightsLeft: number }
  | { kind: 'not-synced' | 'night-without-hrv'; source: string | null }
  | { kind: 'by-day-only'; source: string; silence: Silence | null }
  /** Sleep goes on arriving without HRV. */
  | { kind: 'nights-without-hrv'; silence: Silence | null }
  /** Other readings arrive, but neither sleep nor HRV ever has. */
  | { kind: 'nothing-overnight' }
  | { kind: 'away'; silence: Silence };

function withoutBaseline(day: Day, past: Past): Missing {
  const source = day.hrvSources.chosen;
  const recent = past.slice(0, RULES.baselineWithinDays);
  if (recent.some(({ hrv, hrvSources }) => hrv && hrvSources.chosen !== source))
    return { kind: 'new-source', source };
  const first = baselineDays([day, ...past], hrvLike(day), nightsCollected(day, past)).pop();
  const before = first?.lastHrvNight;
  const tooOld = before && day.date + baselineNights - before.date > RULES.baselineWithinDays;
  return { kind: tooOld ? 'returning' : 'calibrating', source };
}

function withoutHrv(day: Day, past: Past): Missing {
  const source = day.hrvSources.chosen;
  const silence = day.lastHrvNight && {
    ...day.lastHrvNight,
    days: day.date - day.lastHrvNight.date,
  };
  const since = [day, ...past].slice(0, silence?.days).filter(({ known }) => known);
  const slept = since.filter(({ sleep }) => sleep);
  const sleptLately = slept.some(({ date }) => day.date - date < awayFromDays);

  const byDay = day.recentHrvSource ?? past[0]?.recentHrvSource;
  if (present(byDay) && since.length >= missingAfterNights)
    return { kind: 'by-day-only', source: byDay, silence };
  if (slept.length >= missingAfterNights && sleptLately)
    return { kind: 'nights-without-hrv', silence };
  if (day.sleep) return { kind: 'night-without-hrv', source };
  if (silence)
    return silence.days >= awayFromDays
      ? { kind: 'away', silence }
      : { kind: 'not-synced', source };
  return since.length > missingAfterNights
    ? { kind: 'nothing-overnight' }
    : { kind: 'calibrating', source };
}

export function missingOf(day: Day, past: Past): Missing | null {
  if (hasVerdict(day.verdict.tier)) return null;
  if (day.hrv) return withoutBaseline(day, past);
  if (day.leftOutHrv) return { kind: 'left-out' };
  const { all, chosen: source } = day.hrvSources;
  const [other] = all;
  return other === undefined
    ? withoutHrv(day, past)
    : { kind: 'other-source', source, other, nightsLeft: nightsToGiveWay(day, past) };
}
