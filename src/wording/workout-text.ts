/** Single workouts: their names, their sums, and how they are judged. */
import type { HeartRange, Workout } from '@/engine/day';
import type { Effort } from '@/engine/load/efforts';
import type { Habits } from '@/engine/load/habits';
import type { EffortMark } from '@/engine/log';
import type { Activity } from '@/engine/readings/samples';
import { workoutLoad } from '@/engine/readings/workouts';
import { RULES } from '@/engine/rules';
import { roundWhole } from '@/engine/support/stats';
import { count, decimal, duration, percent, placesFor, shown, whole } from './format';

export const ACTIVITY_NAME: Record<Activity, string> = {
  run: 'Run',
  multisport: 'Multisport',
  hiit: 'HIIT',
  cycle: 'Ride',
  swim: 'Swim',
  row: 'Row',
  elliptical: 'Elliptical',
  hike: 'Hike',
  strength: 'Strength',
  walk: 'Walk',
  yoga: 'Yoga',
  pilates: 'Pilates',
  flexibility: 'Flexibility',
  mindAndBody: 'Mind and body',
  cooldown: 'Cool-down',
  other: 'Workout',
};

export const MARK_LABEL: Record<EffortMark, string> = { easy: 'Easy', hard: 'Hard', race: 'Race' };

export const MAX_HR_BASIS: Record<HeartRange['basis'], string> = {
  own: 'Your own figure',
  workout: 'From your hardest recent workout',
  age: 'Estimated from your age',
  default: 'The default without a date of birth',
};

/** How the effort counts now, marked or not. */
export function countsAs({ kind, raceSized }: Effort): EffortMark {
  return raceSized ? 'race' : kind === 'easy' ? 'easy' : 'hard';
}

/** Why it counts as it does, with the figure. */
export function groundText(effort: Effort): string {
  const { ground, kind, raceSized, minutes, workouts } = effort;
  const highest = (rate: 'averageHr' | 'hardestHr'): number =>
    Math.max(...workouts.map((each) => each[rate] ?? 0));
  const average = `${whole(highest('averageHr'))} bpm`;
  const time = duration(minutes);
  switch (ground) {
    case 'mark':
      return `You marked it ${MARK_LABEL[countsAs(effort)]}`;
    case 'race-date':
      return `${time} on the day of your race`;
    case 'length':
      return `${time} is long, at any pace`;
    case 'left-recording':
      return `${average} over ${time}: it looks left recording`;
    case 'repeats':
      return `${RULES.effort.repeats.minutes} min of it were at ${whole(highest('hardestHr'))} bpm or more`;
    case 'brisk':
      return `${average} is above your easy running`;
    case 'asked':
      return `${effort.reserve === null ? time : average} on a day that showed quality`;
    case 'average':
      if (effort.reserve === null)
        return `${time}${raceSized ? ' is race-sized' : ''}, with no heart rate to go by`;
      return `${average}${workouts.length > 1 ? ' at most' : ` for ${time}`} is ${raceSized ? 'race effort' : kind === 'easy' ? 'easy' : 'hard'} for you`;
  }
}

/** "2 h 05 run" */
export function effortName({ activity, minutes }: Effort): string {
  const name = activity === 'multisport' ? 'multisport workout' : ACTIVITY_NAME[activity];
  return `${duration(minutes)} ${activity === 'hiit' ? name : name.toLowerCase()}`;
}

export function easyMinuteText({ easyMinute: { load, runs } }: Habits): string {
  const basis =
    runs === 0 ? 'the default for a run' : `from your ${count(runs, 'latest easy run')}`;
  return `In the forecast a minute of easy running counts ${decimal(load, 2)}, ${basis}.`;
}

export function workoutSum(workout: Workout): string {
  const { minutes, intensity } = workout;
  const load = roundWhole(workoutLoad(workout));
  const places = placesFor(
    (each) => roundWhole(shown(minutes, each - 1) * shown(intensity, each)) === load,
    2,
  );
  return `${decimal(minutes, places - 1)} min × ${decimal(intensity, places)} = ${load}`;
}

export function workoutNotes({
  averageHr,
  reserve,
  minutes,
  recordedMin,
  copiesDropped,
}: Workout): string {
  const notes = [
    averageHr !== null && reserve !== null
      ? `${whole(averageHr)} bpm, ${percent(reserve)} of reserve`
      : 'Estimated: no heart rate',
    minutes < recordedMin && `capped from ${duration(recordedMin)}`,
    copiesDropped > 0 && `${copiesDropped} ${copiesDropped === 1 ? 'copy' : 'copies'} dropped`,
  ];
  return notes.filter(Boolean).join(' · ');
}
