/** Changes to single days, each of which one tap can take back. */
import { create } from 'zustand';

import type { PlannedDay, Runner } from '@/engine/runner';
import type { DayNumber } from '@/engine/support/calendar';
import { advisor } from '@/state/instance';
import { weekday } from '@/wording/format';
import { saved } from '../shell/save';

interface Undo {
  label: string;
  plans: Runner['plans'];
}

export const useUndo = create<{ undo: Undo | null }>(() => ({ undo: null }));

// It speaks of one runner on one day.
advisor.store.subscribe(({ source, today }, before) => {
  if (source !== before.source || today !== before.today) useUndo.setState({ undo: null });
});

/** `before` is from when the day was opened, so that its kind and its minutes are one change. */
export function changeDay(date: DayNumber, day: PlannedDay | null, before: Runner['plans']): void {
  useUndo.setState({ undo: { label: `Undo the change to ${weekday(date)}`, plans: before } });
  void saved(advisor.setPlan(date, day));
}

export function swapDays(a: DayNumber, b: DayNumber): void {
  useUndo.setState({
    undo: { label: 'Undo the swap', plans: advisor.store.getState().runner.plans },
  });
  void saved(advisor.swapDays(a, b));
}

export function undoChange({ plans }: Undo): void {
  useUndo.setState({ undo: null });
  void saved(advisor.restorePlans(plans));
}
