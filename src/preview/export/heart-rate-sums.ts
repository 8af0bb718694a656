import {
  movingMinutesIn,
  type Bucketing,
  type HeartRateSample,
} from '@/engine/readings/heart-rate';
import { RULES } from '@/engine/rules';
import { MINUTE, type Instant, type Span } from '@/engine/support/calendar';
import { countUpTo } from '@/engine/support/spans';
import { within } from '@/engine/support/stats';

/** What a reading at one instant weighs beside a longer record: a watch takes one every 5 s. */
const READING_MIN = 5 / 60;

/** Averages a workout's records by bucket, as HealthKit does for the phone, and keeps none. */
export class HeartRateSums {
  private readonly beats: number[] = [];
  private readonly minutes: number[] = [];
  readonly bucketing: Bucketing;

  constructor(bucketing: Bucketing) {
    this.bucketing = bucketing;
  }

  add({ start, end, value }: HeartRateSample): void {
    const { spans, anchor } = this.bucketing;
    // The end of the last moving span that has begun by the record's end.
    const movingUntil = spans[countUpTo(spans, end) - 1]?.end ?? -Infinity;
    if (start >= movingUntil || !within(value, RULES.workoutHeartRate.validBpm)) return;
    if (start === end) return this.addTo(this.indexAt(start), value, READING_MIN);
    const last = this.indexAt(Math.min(end, movingUntil));
    for (let index = this.indexAt(Math.max(start, anchor)); index <= last; index++) {
      const bucket = this.spanOf(index);
      const part = { start: Math.max(start, bucket.start), end: Math.min(end, bucket.end) };
      this.addTo(index, value, movingMinutesIn(part, this.bucketing));
    }
  }

  averages(): HeartRateSample[] {
    return this.beats.flatMap((beats, index) => {
      const minutes = this.minutes[index];
      return minutes ? { ...this.spanOf(index), value: beats / minutes } : [];
    });
  }

  private addTo(index: number, bpm: number, minutes: number): void {
    this.beats[index] = (this.beats[index] ?? 0) + bpm * minutes;
    this.minutes[index] = (this.minutes[index] ?? 0) + minutes;
  }

  private indexAt(at: Instant): number {
    const { anchor, bucketMin } = this.bucketing;
    return Math.floor((at - anchor) / (bucketMin * MINUTE));
  }

  private spanOf(index: number): Span {
    const { anchor, bucketMin } = this.bucketing;
    const start = anchor + index * bucketMin * MINUTE;
    return { start, end: start + bucketMin * MINUTE };
  }
}
