/** The one result: everything that the app has to say about a morning, before it is put into words. */
import type { Records } from './history';
import { loadOutlook, type LoadOutlook } from './load/outlook';
import { morningOf, type Morning } from './morning';
import { keepOf, moveOf, type Keep, type Move } from './session/days-ahead';
import { forecastOf, type Forecast } from './session/forecast';
import { recommendationOf, type Recommendation } from './session/recommendation';
import { ifGoodOf, roomOf } from './session/room';
import type { Session } from './session/session';
import type { DayNumber } from './support/calendar';
import { doubtOf, type Doubt } from './verdict/doubt';
import { missingOf, type Missing } from './verdict/missing';

export interface Guidance extends Morning {
  recommendation: Recommendation;
  /** The session that a tap on Good would give, when that is another one. */
  ifGood: Session | null;
  forecast: Forecast;
  move: Move;
  keep: Keep;
  /** The longest easy run that today allows, when that is more than the session. */
  roomMin: number | null;
  doubt: Doubt | null;
  /** Null when there is a verdict. */
  missing: Missing | null;
  load: LoadOutlook;
}

export function guidanceFor(records: Records, date: DayNumber): Guidance {
  const morning = morningOf(records, date);
  const { day, past } = morning;
  const recommendation = recommendationOf(morning);
  const forecast = forecastOf(morning, recommendation);
  return {
    ...morning,
    recommendation,
    ifGood: ifGoodOf(morning, recommendation),
    forecast,
    move: moveOf(morning, recommendation, forecast),
    keep: keepOf(morning, recommendation, forecast),
    roomMin: roomOf(morning, recommendation),
    doubt: doubtOf(day, past),
    missing: missingOf(day, past),
    load: loadOutlook(morning, forecast[0].morning),
  };
}
