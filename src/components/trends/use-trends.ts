/** The days behind each card. They keep their identity until the records change. */
import { useMemo } from 'react';

import { daysEnding, type Day } from '@/engine/day';
import { RULES } from '@/engine/rules';
import { mondayOf, WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import {
  asAdvised,
  lastClosedWeek,
  runsOfWeek,
  summariseWeek,
  weekOf,
  type WeekRuns,
  type WeekSummary,
} from '@/engine/week/summary';
import { FREE_DAYS } from '@/services/billing/billing';
import { useApp } from '@/state/instance';

const YEAR_WEEKS = 52;
const PAID_HRV_NIGHTS = 60;

/** The Monday on which the year of trends starts. */
export function yearStart(today: DayNumber): DayNumber {
  return mondayOf(today) - (YEAR_WEEKS - 1) * WEEK_DAYS;
}

export function useTrendDays(): Record<'week' | 'hrv' | 'paidHrv' | 'sleep' | 'year', Day[]> {
  const history = useApp((state) => state.history);
  const today = useApp((state) => state.today);
  return useMemo(() => {
    const last = (count: number): Day[] => daysEnding(history, today, count);
    return {
      week: last(FREE_DAYS.verdicts),
      hrv: last(FREE_DAYS.hrv),
      paidHrv: last(PAID_HRV_NIGHTS),
      sleep: last(RULES.sleep.owedNights),
      year: last(today - yearStart(today) + 1),
    };
  }, [history, today]);
}

export function useAdvisedDays(days: readonly Day[]): Day[] {
  const log = useApp((state) => state.log);
  const today = useApp((state) => state.today);
  return asAdvised(days, log, today);
}

export interface ClosedWeek {
  days: readonly Day[];
  /** The days after it, up to today. */
  since: readonly Day[];
  summary: WeekSummary;
  runs: WeekRuns | null;
}

export function useClosedWeek(): ClosedWeek {
  const history = useApp((state) => state.history);
  const log = useApp((state) => state.log);
  const today = useApp((state) => state.today);
  const races = useApp((state) => state.runner.races);
  const monday = useApp(({ source, now, zone }) => lastClosedWeek(source?.asOf(now) ?? now, zone));
  return useMemo(
    () => ({
      days: weekOf(history, monday),
      since: weekOf(history, monday + WEEK_DAYS).filter(({ date }) => date <= today),
      summary: summariseWeek({ history, log }, monday),
      runs: runsOfWeek({ history, log }, monday, races),
    }),
    [history, log, monday, races, today],
  );
}
