import {
  bucketingOf,
  heartRatesOf,
  NO_HEART_RATES,
  type HeartRates,
  type PauseEvent,
} from '@/engine/readings/heart-rate';
import type { Span } from '@/engine/support/calendar';
import type { Activity, WorkoutSample } from '@/engine/readings/samples';
import {
  companionModule,
  type HeartRateAnswer,
  type HeartRateQuery,
} from '../../../modules/companion';
import { activityNamed } from '../activities';
import { HealthError } from '../source';
import { call, optional, rangeOf, type WorkoutEventRow } from './healthkit';

/** The library calls these `HKWorkoutActivityType`s "Other". */
const NEWER_ACTIVITIES: Partial<Record<number, string>> = { 80: 'Cooldown', 82: 'SwimBikeRun' };

const PAUSED_AFTER: Partial<Record<string, boolean>> = {
  pause: true,
  resume: false,
  'motion paused': true,
  'motion resumed': false,
};

function pausesOf(events: WorkoutEventRow[]): PauseEvent[] {
  return events.flatMap(({ eventType, startDate }) => {
    const paused = PAUSED_AFTER[eventType];
    return paused === undefined ? [] : { at: Date.parse(startDate), paused };
  });
}

async function readHeartRates(activity: Activity, query: HeartRateQuery): Promise<HeartRates> {
  if (query.spans.length === 0) return NO_HEART_RATES;
  const answer: HeartRateAnswer = JSON.parse(
    await companionModule.readHeartRate(JSON.stringify(query)),
  );
  if (answer.locked) throw new HealthError('locked');
  return heartRatesOf(activity, answer.buckets, query);
}

export async function readWorkouts(span: Span): Promise<WorkoutSample[]> {
  const options = { ...rangeOf(span), type: 'Workout' };
  const [rows, anchored] = await Promise.all([
    call('getSamples', options),
    call('getAnchoredWorkouts', options),
  ]);
  const detailsById = new Map(anchored.data.map((details) => [details.id, details]));
  return Promise.all(
    rows.map(async (row) => {
      const times = { start: Date.parse(row.start), end: Date.parse(row.end) };
      const details = detailsById.get(row.id);
      const activity = activityNamed(NEWER_ACTIVITIES[row.activityId] ?? row.activityName);
      const bucketing = bucketingOf(times, pausesOf(details?.workoutEvents ?? []));
      const heartRates = await optional(readHeartRates(activity, bucketing));
      return {
        ...times,
        activity,
        durationMin: details ? details.duration / 60 : null,
        ...(heartRates ?? { ...NO_HEART_RATES, heartRateFailed: true }),
        source: row.sourceName,
      };
    }),
  );
}
