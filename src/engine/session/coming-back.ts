/** What a return makes of a run. */
import { RULES } from '../rules';
import { atMost } from './limits';
import { asEasy, isRunning, scaled } from './outline';
import type { Step } from './step';

export const comingBack: Step = (morning, outline) => {
  const [comeback] = morning.comebacks;
  if (!comeback || !isRunning(outline)) return null;
  const { share, unplannedMin } = RULES.timeOff.halves[comeback.half];
  const run = comeback.half === 'first' ? asEasy(outline) : outline;
  return [
    morning.planned
      ? scaled(run, share, RULES.session.leastScaledMin)
      : atMost(morning, run, unplannedMin),
    { kind: 'coming-back', comeback },
  ];
};
