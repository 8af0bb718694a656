/** What the runner tells the app. Each resolves to whether it is on disk. */
import { dayOf } from '@/engine/day';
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
import { isRunDay } from '@/engine/readings/workouts';
import {
  afterFeeling,
  asOfToday,
  isAilment,
  withAilment,
  type Ailment,
  type PlannedDay,
  type Race,
  type TrainingWeek,
} from '@/engine/runner';
import { plannedOn } from '@/engine/session/plan';
import type { DayNumber } from '@/engine/support/calendar';
import { sameData } from '@/engine/support/collections';
import { withDaysSwapped, withNextRace, withPlan, withWeekday } from '@/engine/week/week-editing';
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
  return changeEntry(context, context.get().today, (entry) =>
    withAdjustment(entry, outline, selectGuidance(context.get()).feeling),
  );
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

/** Any change to the usual week is also an answer to the proposal. */
function answerWeek(
  context: Context,
  change: (runner: RunnerRecord) => Partial<RunnerRecord>,
): Promise<boolean> {
  const { today } = context.get();
  return changeRunner(context, (runner) => ({
    ...runner,
    ...change(runner),
    weekProposed: true,
    weekAnsweredOn: today,
  }));
}

/** Null switches the week off. The one that it replaces is kept. */
export function setWeek(context: Context, week: TrainingWeek | null): Promise<boolean> {
  return answerWeek(context, (runner) =>
    sameData(week, runner.week) ? {} : { week, pausedWeek: runner.week },
  );
}

export function setWeekday(context: Context, weekday: number, day: PlannedDay): Promise<boolean> {
  return answerWeek(context, ({ week }) => ({ week: week && withWeekday(week, weekday, day) }));
}

export function declineWeek(context: Context): Promise<boolean> {
  return answerWeek(context, () => ({}));
}

/** A new plan for today is the runner's later word, so it ends their choice in Adjust. */
function changePlan(
  { get, write }: Context,
  change: (runner: RunnerRecord) => RunnerRecord,
): Promise<boolean> {
  return write((writer) => {
    const state = get();
    const runner = change(state.runner);
    const [before, after] = [state.runner, runner].map((each) =>
      plannedOn({ ...state.settings, ...each }, state.today),
    );
    const entry = { ...entryOf(state.log, state.today), adjusted: null, adjustedWhenTired: null };
    return writer.save({ runner, entries: sameData(before, after) ? [] : [entry] });
  });
}

/** Null returns that date to the usual week. */
export function setPlan(
  context: Context,
  date: DayNumber,
  day: PlannedDay | null,
): Promise<boolean> {
  return changePlan(context, (runner) => withPlan(runner, date, day));
}

export function swapDays(context: Context, a: DayNumber, b: DayNumber): Promise<boolean> {
  return changePlan(context, (runner) => withDaysSwapped(runner, a, b));
}

export function restorePlans(context: Context, plans: RunnerRecord['plans']): Promise<boolean> {
  return changePlan(context, (runner) => ({ ...runner, plans }));
}

/** Null clears it. A race that was run today stays when the next is set. */
export function setRace(context: Context, race: Race | null): Promise<boolean> {
  const { history, today } = context.get();
  const from = race && isRunDay(dayOf(history, today)) ? today + 1 : today;
  return changePlan(context, (runner) => ({
    ...runner,
    races: withNextRace(runner.races, from, race),
  }));
}
