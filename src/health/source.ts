import type { Span } from '@/engine/support/calendar';
import type { FirstSamples, Samples } from '@/engine/readings/samples';

export type ReadFailure = 'locked' | 'timeout' | 'unavailable' | 'failed';

/** The message is the fixed code alone, so that no health value can travel in an error. */
export class HealthError extends Error {
  constructor(readonly reason: ReadFailure) {
    super(reason);
  }
}

/** Each read rejects with a `HealthError`. */
export interface HealthSource {
  /** Shows the permission sheet where there is one. Success does not mean that access was given. */
  requestAccess(): Promise<void>;
  /** The samples that start inside `span`. A denied type comes back empty. */
  read(span: Span): Promise<Samples>;
  firstSamples(): Promise<FirstSamples>;
}
