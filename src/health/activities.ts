import type { Activity } from '@/engine/readings/samples';

const BY_HEALTHKIT_NAME = new Map<string, Activity>([
  ['Running', 'run'],
  ['SwimBikeRun', 'multisport'],
  ['HighIntensityIntervalTraining', 'hiit'],
  ['Cycling', 'cycle'],
  ['Swimming', 'swim'],
  ['Rowing', 'row'],
  ['Elliptical', 'elliptical'],
  ['Hiking', 'hike'],
  ['TraditionalStrengthTraining', 'strength'],
  ['FunctionalStrengthTraining', 'strength'],
  ['Walking', 'walk'],
  ['Yoga', 'yoga'],
  ['Pilates', 'pilates'],
  ['Flexibility', 'flexibility'],
  ['MindAndBody', 'mindAndBody'],
  ['Cooldown', 'cooldown'],
]);

/** Takes the name of an `HKWorkoutActivityType` without that prefix, such as `Running`. */
export function activityNamed(name: string): Activity {
  return BY_HEALTHKIT_NAME.get(name) ?? 'other';
}
