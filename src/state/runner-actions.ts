/** What the runner tells the app. Each resolves to whether it is on disk. */
import type { Effort } from '@/engine/load/efforts';
import { withMark } from '@/engine/load/marks';
import {
  entryOf,
  withAdjustment,
  withFeeling,
  type EffortMark,
  type Feeling,
  type SessionOutline,
} from '@/engine/log';
import {
  afterFeeling,
  asOfToday,
  isAilment,
  withAilment,
  type Ailment,
  type TrainingWeek,
} from '@/engine/runner';
import type { RunnerRecord } from '@/storage/runner-schema';
import { changeEntry } from './change-entry';
import type { Context } from './connection';
import { selectGuidance } from './selectors';

function changeRunner(
  { get, write }: Context,
  change: (runner: RunnerRecord) => RunnerRecord,
): Promise<boolean> {
  return write((writer) => writer.save({ runner: change(get().runner) }));
}

/** Null takes Good or Tired back. */
export function checkIn({ get, write }: Context, feeling: Feeling | null): Promise<boolean> {
  const { today } = get();
  return write((writer) => {
    const { log, runner } = get();
    return writer.save({
      entries: [withFeeling(entryOf(log, today), feeling)],
      runner: isAilment(feeling) ? afterFeeling(asOfToday(runner, today), today, feeling) : runner,
    });
  });
}

/** Ends that one alone: a cold can pass while an injury lasts. */
export function recover(context: Context, ailment: Ailment): Promise<boolean> {
  const { today } = context.get();
  return changeRunner(context, (runner) =>
    withAilment(asOfToday(runner, today), ailment, today, false),
  );
}

/** Null returns to the recommended session. */
export function adjust(context: Context, outline: SessionOutline | null): Promise<boolean> {
  return changeEntry(context, context.get().today, (entry) => withAdjustment(entry, outline));
}

export function markEffort(
  { get, write }: Context,
  effort: Effort,
  mark: EffortMark | null,
): Promise<boolean> {
  return write((writer) => {
    const { recorded, efforts } = selectGuidance(get());
    return writer.save({ entries: withMark(get().log, [...recorded, ...efforts], effort, mark) });
  });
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
