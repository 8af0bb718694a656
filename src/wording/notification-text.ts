import { weekdayOf, WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import type { Guidance } from '@/engine/guidance';
import type { WeekSummary } from '@/engine/week/summary';
import { joiningWords } from './joining-text';
import { shortNote } from './recommendation-text';
import { weekday } from './format';
import { sessionPhrase } from './session-text';
import { reasonOf, verdictLine } from './verdict-text';
import { missingDaysText, recoveryText, weekCountsText } from './week-text';

export interface Message {
  title: string;
  body: string;
}

/** Null without a verdict. */
export function morningMessage(guidance: Guidance): Message | null {
  const {
    day,
    recommendation: { session, reason },
  } = guidance;
  if (day.verdict.score === null) return null;
  const why = reason.kind === 'verdict' ? '' : ` ${shortNote(guidance)}`;
  return {
    title: [verdictLine(day.verdict), joiningWords(guidance)].filter(Boolean).join(' · '),
    body: `${reasonOf(day).replace(/\.?$/, '.')} Suggested: ${sessionPhrase(session)}.${why}`,
  };
}

/** Its text is fixed when it is scheduled, so it says how far into the week it counted. */
export function weeklyMessage(week: WeekSummary, countedThrough: DayNumber): Message {
  const complete = weekdayOf(countedThrough) === WEEK_DAYS - 1;
  const counts = `${weekCountsText(week)}${complete ? '' : `, up to ${weekday(countedThrough)}`}.`;
  const lines = [counts, complete && missingDaysText(week), recoveryText(week)];
  return { title: 'Your week', body: lines.filter(Boolean).join(' ') };
}
