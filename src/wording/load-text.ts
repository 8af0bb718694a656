import type { Workout } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import { usualWeekProgress, type EasyPrice } from '@/engine/load/outlook';
import { isRun } from '@/engine/session/outline';
import { RULES } from '@/engine/rules';
import type { Activity } from '@/engine/readings/samples';
import { usualWeekSums } from '@/engine/verdict/baseline';
import { loadPosition } from '@/engine/verdict/verdict';
import { workoutLoad } from '@/engine/readings/workouts';
import { count, dayAhead, decimal, duration, percent, whole } from './format';

const { balanced, usualEndsDaysAgo } = RULES.load;

export const BALANCED_TEXT = `${balanced[0]}–${balanced[1]}×`;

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

/** Null without a usual week to divide by. */
export function ratioText(load: number, usual: number | null): string | null {
  return usual ? `${(load / usual).toFixed(2)}×` : null;
}

export function loadRatioText(load: number, usual: number | null): string {
  if (usual === null) return 'still learning your usual week';
  if (load === 0) return 'no workouts recorded';
  return usual === 0
    ? 'a first week back'
    : `${ratioText(load, usual)} your usual week of ${whole(usual)}`;
}

export interface LoadStory {
  headline: string;
  sentence: string;
}

export function loadStory({ day, past, load }: Guidance): LoadStory {
  const usual = day.baseline.usualWeekLoad;
  if (usual === null) {
    const { days, needs } = usualWeekProgress(past);
    return {
      headline: 'Learning your usual week',
      sentence: `That takes ${needs} days of history, and Health has shared ${days}. Until then load costs no points.`,
    };
  }
  if (day.sevenDayLoad === 0 && load.current === 0) {
    return {
      headline: 'No workouts in 7 days',
      sentence:
        'Record a workout on your watch and it counts here. If you did train, check that Health shares Workouts with this app.',
    };
  }
  if (usual === 0) {
    return {
      headline: 'First week back',
      sentence:
        'The weeks before had no workouts, so there is no usual week to compare with. A few short, easy runs are a good start.',
    };
  }
  const versus = `The 7 days to yesterday add up to ${whole(day.sevenDayLoad)}, against a usual week of ${whole(usual)}.`;
  const headline = {
    below: 'Lighter than your usual week',
    inside: 'In your balanced range',
    above: 'Heavier than your usual week',
  }[loadPosition(day.sevenDayLoad, usual)];
  return { headline, sentence: versus };
}

/** Set when the usual week stands on less than the full five weeks and a bit. */
export function partialHistoryText({ day, past }: Guidance): string | null {
  const full = usualEndsDaysAgo[1] - usualEndsDaysAgo[0] + 1;
  if (day.baseline.usualWeekLoad === null || usualWeekSums(past).length === full) return null;
  return `Health shares only the last ${usualWeekProgress(past).days} days, so your usual week rests on those. Earlier days count as unknown, not as rest.`;
}

export function roomText({
  day,
  recommendation,
  load: { room, current },
}: Guidance): string | null {
  if (!room || (day.baseline.usualWeekLoad === 0 && current === 0)) return null;
  if (room.kind === 'over') {
    const when = dayAhead(room.backOn, day.date);
    const over =
      day.baseline.usualWeekLoad === 0 ? 'more than a gentle first week' : 'above your range';
    return `The 7 days ending today are ${over}. Easing off brings them back, ${when} at the earliest.`;
  }
  if (room.minutes === 0) return 'The 7 days ending today are at the top of your range.';
  const running = `${duration(room.minutes)}${day.workouts.length > 0 ? ' more' : ''} of easy running`;
  // On a day without running, the figure must not read as an invitation.
  const resting = recommendation !== null && !isRun(recommendation.session.plan);
  if (room.kind === 'spare') {
    return resting
      ? `Your range has room for about ${running}, which keeps for another day.`
      : `Up to about ${running} keeps the 7 days ending today inside your range.`;
  }
  return resting || room.minutes > RULES.load.roomInOneRunMin
    ? `The 7 days ending today are about ${running} under your range. There is no need to make that up at once.`
    : `About ${running} brings the 7 days ending today up to your range.`;
}

export function crossingText({ day, load, recommendation }: Guidance): string | null {
  if (!load.crossesTop || load.projected === null) return null;
  // A walk on a week that is over already is the easing off, not the cause.
  if (load.room?.kind === 'over' && recommendation?.session.plan.kind === 'walk') return null;
  const ratio = ratioText(load.projected, day.baseline.usualWeekLoad);
  const verb = load.room?.kind === 'over' ? 'leaves' : 'takes';
  return ratio
    ? `This session ${verb} your 7 days ${verb === 'takes' ? 'to' : 'at'} ${ratio} your usual week, above the balanced range.`
    : 'This session adds to a first week back that is already more than a gentle start.';
}

export function priceText({ perMinute, runs }: EasyPrice): string {
  const basis =
    runs === 0 ? 'the default for a run' : `from your ${count(runs, 'latest easy run')}`;
  return `A minute of easy running is priced at ${decimal(perMinute, 2)}, ${basis}.`;
}

export function workoutSum(workout: Workout): string {
  return `${decimal(workout.minutes)} min × ${decimal(workout.intensity, 2)} = ${whole(workoutLoad(workout))}`;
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
