/** What the runner tells the app. Each resolves to whether it is on disk. */
import { judgeDays } from '@/engine/history';
import { withMark, type Effort } from '@/engine/load/efforts';
import {
  entryOf,
  withAdjustment,
  withFeeling,
  type EffortMark,
  type Feeling,
  type LogEntry,
  type SessionOutline,
} from '@/engine/log';
import { LOOK_BACK_DAYS } from '@/engine/rules';
import { withUnwell, type TrainingWeek } from '@/engine/runner';
import type { DayNumber } from '@/engine/support/calendar';
import { withDated } from '@/engine/support/collections';
import type { Context } from './connection';
import { historyRange } from './read-plan';
import { recordsOf } from './selectors';

export function changeEntry(
  context: Context,
  date: DayNumber,
  change: (entry: LogEntry) => LogEntry,
): Promise<boolean> {
  return context.write((writer) =>
    writer.save({ entries: [change(entryOf(context.get().log, date))] }),
  );
}

/** Anything but Unwell clears Unwell, null included. */
export function checkIn({ get, write }: Context, feeling: Feeling | null): Promise<boolean> {
  const { today } = get();
  return write((writer) => {
    const { log, runner } = get();
    return writer.save({
      entries: [withFeeling(entryOf(log, today), feeling)],
      runner: { ...runner, illnesses: withUnwell(runner.illnesses, today, feeling === 'unwell') },
    });
  });
}

/** Null returns to the recommended session. */
export function adjust(context: Context, outline: SessionOutline | null): Promise<boolean> {
  return changeEntry(context, context.get().today, (entry) => withAdjustment(entry, outline));
}

export function markEffort(
  context: Context,
  effort: Effort,
  mark: EffortMark | null,
): Promise<boolean> {
  return changeEntry(context, effort.date, (entry) => withMark(entry, effort, mark));
}

/** Null switches the week off. Either way, the proposal has had its answer. */
export function setWeek(
  { get, write }: Context,
  change: (week: TrainingWeek | null) => TrainingWeek | null,
): Promise<boolean> {
  return write((writer) => {
    const { runner } = get();
    const week = change(runner.week);
    const pausedWeek = week ? null : (runner.week ?? runner.pausedWeek);
    return writer.save({ runner: { ...runner, week, pausedWeek, weekProposed: true } });
  });
}

export function leaveOutNight(
  { get, write }: Context,
  date: DayNumber,
  hrvLeftOut: boolean,
): Promise<boolean> {
  return write((writer) => {
    const state = get();
    const entries = [{ ...entryOf(state.log, date), hrvLeftOut }];
    const records = recordsOf({ ...state, log: withDated(state.log, entries) });
    return writer.save({ entries, days: judgeDays(records, { first: date, last: state.today }) });
  });
}

/** Null returns to the estimate. It sets every workout's load, so the history is judged again. */
export function setMaxHr({ get, write }: Context, maxHr: number | null): Promise<boolean> {
  return write(async (writer) => {
    const range = historyRange(get().today);
    await writer.load({ ...range, first: range.first - LOOK_BACK_DAYS });
    const runner = { ...get().runner, maxHr };
    return writer.save({ runner, days: judgeDays(recordsOf({ ...get(), runner }), range) });
  });
}
