/** The runner's corrections to what was read. Each resolves to whether it is on disk. */
import { dayOf } from '@/engine/day';
import { judgeDays } from '@/engine/history';
import { entryOf } from '@/engine/log';
import { measuredHrv, spanOfReading } from '@/engine/readings/left-out';
import { hrvFrom } from '@/engine/readings/sources';
import { LOOK_BACK_DAYS } from '@/engine/rules';
import type { DayNumber } from '@/engine/support/calendar';
import { withDated } from '@/engine/support/collections';
import type { Context } from './connection';
import { historyRange } from './read-plan';
import { recordsOf } from './selectors';

/** Leaves out that night's reading from today's source, or puts it back. */
export function leaveOutNight(
  { get, write }: Context,
  date: DayNumber,
  leftOut: boolean,
): Promise<boolean> {
  return write(async (writer) => {
    await writer.load({ first: date - LOOK_BACK_DAYS, last: date });
    const state = get();
    const { chosen } = dayOf(state.history, state.today).hrvSources;
    const hrv = measuredHrv(hrvFrom(dayOf(state.history, date), chosen));
    const leftOutNight = leftOut && hrv ? spanOfReading(hrv) : null;
    const entries = [{ ...entryOf(state.log, date), leftOutNight }];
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
