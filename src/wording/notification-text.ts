import { weekdayOf, WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import type { Recommendation, Guidance } from '@/engine/guidance';
import type { WeekSummary } from '@/engine/week/summary';
import { shortNote } from './recommendation-text';
import { weekday } from './format';
import { sessionPhrase } from './session-text';
import { reasonOf, verdictLine } from './verdict-text';
import { missingDaysText, recoveryText, weekCountsText } from './week-text';

export interface Message {
  title: string;
  body: string;
}

export function morningMessage(guidance: Guidance, recommendation: Recommendation): Message {
  const caution = recommendation.alternative ? ` ${shortNote(guidance, recommendation)}` : '';
  return {
    title: verdictLine(guidance.day.verdict),
    body: `${reasonOf(guidance.day)}. Suggested: ${sessionPhrase(recommendation.session)}.${caution}`,
  };
}

/** Its text is fixed when it is scheduled, so it says how far into the week it counted. */
export function weeklyMessage(week: WeekSummary, countedThrough: DayNumber): Message {
  const complete = weekdayOf(countedThrough) === WEEK_DAYS - 1;
  const counts = `${weekCountsText(week)}${complete ? '' : `, up to ${weekday(countedThrough)}`}.`;
  const lines = [counts, complete && missingDaysText(week), recoveryText(week)];
  return { title: 'Your week', body: lines.filter(Boolean).join(' ') };
}
