import { ZONES } from '@/engine/runner';

import { companionModule } from '../../../modules/companion';
import { createQueue } from '../queue';
import type { Watch, WatchWorkout } from './watch';

/** A send is several native steps. Run side by side, it could outlive a later clear. */
const enqueue = createQueue();

/** WorkoutKit crashes on an invalid plan instead of throwing. */
function isValid({ warmupMin, zoneMin, cooldownMin, hrZone }: WatchWorkout): boolean {
  const figures = [warmupMin, zoneMin, cooldownMin, hrZone];
  return (
    figures.every((figure) => Number.isInteger(figure) && figure > 0) && ZONES.includes(hrZone)
  );
}

export const deviceWatch: Watch = {
  async send(workout) {
    if (!isValid(workout)) return 'unsupported';
    return enqueue(() => companionModule.scheduleWorkout(JSON.stringify(workout))).catch(
      () => 'not-scheduled',
    );
  },
  clear: () => enqueue(() => companionModule.clearWorkouts()),
};
