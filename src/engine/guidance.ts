/** Everything that the app has to say about one day, before it is put into words. */
import type { Records } from './history';
import { loadOutlook, type LoadOutlook } from './load/outlook';
import { morningOf } from './morning';
import type { Situation } from './session/lead';
import { recommendationOf, situationOf, type Recommendation } from './session/recommendation';
import { sessionLoad } from './session/session';
import type { DayNumber } from './support/calendar';
import { doubtOf, type Doubt } from './verdict/doubt';
import { missingOf, type Missing } from './verdict/missing';

export interface Guidance extends Situation {
  recommendation: Recommendation;
  doubt: Doubt | null;
  /** Null when there is a verdict. */
  missing: Missing | null;
  load: LoadOutlook;
}

export function guidanceFor(records: Records, date: DayNumber): Guidance {
  const situation = situationOf(morningOf(records, date));
  const { day, past, habits } = situation;
  const recommendation = recommendationOf(situation);
  const { session, done } = recommendation;
  return {
    ...situation,
    recommendation,
    doubt: doubtOf(day, past),
    missing: missingOf(day, past),
    load: loadOutlook(situation, done.length > 0 ? 0 : sessionLoad(session, habits)),
  };
}
