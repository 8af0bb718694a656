import { averageHeartRate, movingSpans, type PauseEvent } from '@/engine/readings/heart-rate';
import type { Span } from '@/engine/support/calendar';
import type { WorkoutSample } from '@/engine/readings/samples';
import { RULES } from '@/engine/rules';
import { minutesOf } from '@/engine/support/spans';
import { exact } from '@/engine/support/stats';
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

/** A longer workout gets wider buckets, so a watch left running for days costs no more. */
const MOST_BUCKETS = 120;

function pausesOf(events: WorkoutEventRow[]): PauseEvent[] {
  return events.flatMap(({ eventType, startDate }) => {
    const paused = PAUSED_AFTER[eventType];
    return paused === undefined ? [] : { at: Date.parse(startDate), paused };
  });
}

async function heartRateOf(workout: Span, events: WorkoutEventRow[]): Promise<number | null> {
  const spans = movingSpans(workout, pausesOf(events));
  if (spans.length === 0) return null;
  const bucketMin = Math.max(
    RULES.workoutHeartRate.sampleCoversMin,
    Math.ceil(minutesOf(workout) / MOST_BUCKETS),
  );
  const query: HeartRateQuery = { spans, anchor: workout.start, bucketMin };
  const answer: HeartRateAnswer = JSON.parse(
    await companionModule.readHeartRate(JSON.stringify(query)),
  );
  if (answer.locked) throw new HealthError('locked');
  const average = averageHeartRate(spans, answer.buckets);
  return average === null ? null : exact(average);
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
      return {
        ...times,
        activity: activityNamed(NEWER_ACTIVITIES[row.activityId] ?? row.activityName),
        durationMin: details ? details.duration / 60 : null,
        averageHr: await optional(heartRateOf(times, details?.workoutEvents ?? [])),
        source: row.sourceName,
      };
    }),
  );
}
