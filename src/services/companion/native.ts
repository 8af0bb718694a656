import { ZONES } from '@/engine/session/session';
import { HealthError, type WatchWorkout } from '@/health/source';

import { companionModule, type ScheduleOutcome } from '../../../modules/companion';
import { createQueue } from '../queue';
import type { Snapshot } from './snapshot';

export const companion = {
  /** Shows it on the widgets and the watch. */
  async publish(snapshot: Snapshot): Promise<void> {
    await companionModule.publishSnapshot(JSON.stringify(snapshot));
  },
  /** Wipes the widgets now, and the watch when it is next in reach. */
  async clear(): Promise<void> {
    await companionModule.clearSnapshot();
  },
};

/** A send is several native steps. Run side by side, it could outlive a later clear. */
const inTurn = createQueue();

/** WorkoutKit crashes on an invalid plan instead of throwing. */
function isValid({ warmupMin, zoneMin, cooldownMin, hrZone }: WatchWorkout): boolean {
  const figures = [warmupMin, zoneMin, cooldownMin, hrZone];
  return (
    figures.every((figure) => Number.isInteger(figure) && figure > 0) && ZONES.includes(hrZone)
  );
}

/** Resolves once the plan is found among the scheduled ones. Rejects with a `HealthError<SendFailure>`. */
export async function scheduleWorkout(workout: WatchWorkout): Promise<void> {
  if (!isValid(workout)) throw new HealthError('not-scheduled');
  const outcome = await inTurn(() =>
    companionModule.scheduleWorkout(JSON.stringify(workout)),
  ).catch((): ScheduleOutcome => 'not-scheduled');
  if (outcome !== 'scheduled') throw new HealthError(outcome);
}

export function clearScheduledWorkouts(): Promise<void> {
  return inTurn(() => companionModule.clearWorkouts());
}
