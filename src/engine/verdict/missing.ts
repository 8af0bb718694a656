/** Why a morning has no verdict. */
import { hasVerdict, type Day, type Past } from '../day';
import { RULES } from '../rules';

const { missingAfterNights, awayFromDays } = RULES.hrv;

export type Missing =
  /** There is HRV from last night, but no baseline for it. */
  | { kind: 'calibrating' | 'new-source' | 'returning' }
  | { kind: 'left-out' | 'not-synced' }
  /** Last night's HRV is not from the source that the baseline follows. */
  | { kind: 'other-source' }
  | { kind: 'night-without-hrv' }
  | { kind: 'nights-without-hrv'; nights: number }
  /** Other readings arrive, but neither sleep nor HRV does. */
  | { kind: 'nothing-overnight' }
  | { kind: 'away'; days: number };

function withoutBaseline(day: Day, past: Past): Missing {
  const recent = past.slice(0, RULES.baselineWithinDays);
  if (recent.some(({ hrv, hrvSources }) => hrv && hrvSources.chosen !== day.hrvSources.chosen))
    return { kind: 'new-source' };
  const oldNights = past.slice(recent.length).some(({ hrv }) => hrv);
  return { kind: oldNights ? 'returning' : 'calibrating' };
}

export function missingOf(day: Day, past: Past): Missing | null {
  if (hasVerdict(day.verdict.tier)) return null;
  if (day.hrv) return withoutBaseline(day, past);
  if (day.leftOutHrv) return { kind: 'left-out' };
  if (day.hrvSources.all.length > 0) return { kind: 'other-source' };

  const days = [day, ...past];
  const daysAgo = days.findIndex(({ hrvSources }) => hrvSources.all.length > 0);
  const since = days.slice(0, daysAgo < 0 ? undefined : daysAgo).filter(({ known }) => known);
  const nights = since.filter(({ sleep }) => sleep).length;
  const lately = since.slice(0, awayFromDays);
  if (nights >= missingAfterNights && lately.some(({ sleep }) => sleep))
    return { kind: 'nights-without-hrv', nights };
  if (day.sleep) return { kind: 'night-without-hrv' };
  if (daysAgo >= awayFromDays) return { kind: 'away', days: daysAgo };
  if (daysAgo < 0 && since.length > missingAfterNights) return { kind: 'nothing-overnight' };
  return day.verdict.tier === 'no_data' ? { kind: 'not-synced' } : withoutBaseline(day, past);
}
