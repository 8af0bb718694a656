/** What surrounds the session: what moves, what stays, and what the runner changed. */
import type { CautionKind, Feeling } from '@/engine/day';
import type { Recommendation, Guidance } from '@/engine/guidance';
import { isRun, stepsAbove } from '@/engine/session/outline';
import { isRebuilding } from '@/engine/session/reminders';
import type { Session } from '@/engine/session/session';
import { sum } from '@/engine/support/stats';
import { costsOf, hrvDeltaPct } from '@/engine/verdict/verdict';
import { cautionText, COST_PHRASE } from './caution-text';

import { capitalised, count, dayAhead, duration, listOf, weekday } from './format';
import { sessionPhrase, sessionTitle } from './session-text';
import { TIER_WORD } from './verdict-text';

export const FEELING_LABEL: Record<Feeling, string> = {
  good: 'Good',
  tired: 'Tired or sore',
  unwell: 'Unwell',
};

export const UNWELL_OPTIONS_TEXT =
  'While you feel unwell, a day off is the only suggestion. If that changes, so can your answer on the card.';

export function moveText({ day }: Guidance, recommendation: Recommendation): string {
  const quality = sessionTitle(recommendation.quality);
  const next = dayAhead(recommendation.nextQuality, day.date);
  if (recommendation.reminder?.kind === 'on-break')
    return `The ${quality} can wait until you have a few easy runs behind you.`;
  if (recommendation.alternative)
    return `If you run easy, the ${quality} can wait until ${next} at the earliest.`;
  if (recommendation.session.plan.kind === 'quality')
    return `Nothing. If today does not suit, the ${quality} can wait for your next Ready day.`;
  if (day.choice.feeling === 'unwell')
    return `The ${quality}, to a Ready day once you feel well again.`;
  return recommendation.qualityDue
    ? `The ${quality}, to your next Ready day: ${next} at the earliest.`
    : `Nothing, so soon after hard work. The next ${quality} would fit from ${next}, on a Ready day.`;
}

export function keepText({ day, load }: Guidance, recommendation: Recommendation): string {
  if (day.choice.feeling === 'unwell')
    return 'Fluids, food and sleep. Your fitness keeps for a good while.';
  if (isRebuilding(recommendation.reminder) && recommendation.session.plan.kind !== 'off')
    return 'This week’s other runs short and easy.';
  switch (recommendation.session.plan.kind) {
    case 'quality':
      return recommendation.alternative
        ? 'The easy runs around it, whichever you choose today.'
        : `Tomorrow easy. The next quality session would fit from ${dayAhead(recommendation.nextQuality, day.date)}.`;
    case 'easy':
      return load.room?.kind === 'over'
        ? 'Your easy runs. The long run could be a shorter one this week.'
        : 'The rest of your week as planned, long run included.';
    case 'walk':
      return 'Your easy runs later in the week, and your usual bedtime.';
    case 'off':
      return 'Your usual bedtime. There is nothing to make up afterwards.';
  }
}

/** For a session that involves running, unless a caution on the card says it already. */
export function reminderText(
  { day, runs }: Guidance,
  { reminder, session, cautions }: Recommendation,
): string | null {
  const { kind } = session.plan;
  if (!reminder || runs.length > 0 || !isRun(session.plan)) return null;
  const cautioned = (name: CautionKind): boolean =>
    kind === 'quality' && cautions.some((caution) => caution.kind === name);
  const gentler =
    kind === 'quality'
      ? 'an easy run would do just as well'
      : 'a shorter run or a walk would do just as well';
  switch (reminder.kind) {
    case 'on-break':
      return cautioned('back-from-break')
        ? null
        : `Your last run was ${reminder.daysSinceRun} days ago, so ${gentler}.`;
    case 'just-back':
      return kind === 'quality'
        ? `You are just back from ${reminder.daysOff} days off, so ${gentler}.`
        : null;
    case 'long-run': {
      const yesterday = reminder.day.date === day.date - 1;
      if (yesterday && cautioned('hard-yesterday')) return null;
      return `You ran ${duration(reminder.minutes)} ${yesterday ? 'yesterday' : `on ${weekday(reminder.day.date)}`}, so ${gentler}.`;
    }
  }
}

export function movedTag(recommendation: Recommendation): string | null {
  const { movedFrom, session } = recommendation;
  return movedFrom !== null && session.plan.kind === 'quality'
    ? `Moved from ${weekday(movedFrom)}`
    : null;
}

/** What the check-in or an adjustment changed, and why. */
export function changeNote({ day }: Guidance, recommendation: Recommendation): string | null {
  const { feeling } = day.choice;
  if (feeling === 'unwell') {
    return 'You feel unwell, so today is a day off, whatever the score. See a clinician for fever, chest pain or breathlessness.';
  }
  if (recommendation.adjusted) {
    return `Your choice, in place of ${sessionPhrase(recommendation.suggested)}.`;
  }
  if (feeling !== 'tired') return null;
  if (recommendation.original.plan.kind === 'off')
    return 'You feel tired or sore, and today is a day off already.';
  return `You feel tired or sore, so this is one step down from ${sessionPhrase(recommendation.original)}. The verdict stays ${TIER_WORD[day.verdict.tier]}.`;
}

/** One line under the session, for a notification or a widget: a caution, a change, or the frame. */
export function shortNote({ day }: Guidance, recommendation: Recommendation): string {
  const [caution] = recommendation.cautions;
  if (recommendation.alternative && caution)
    return `${cautionText(caution).short}, so an easy run may suit better.`;
  if (recommendation.adjusted) return 'Your choice for today.';
  const { feeling } = day.choice;
  if (feeling === null || feeling === 'good') return 'A suggestion to start from.';
  return `Eased, as you feel ${FEELING_LABEL[feeling].toLowerCase()}.`;
}

/** What the body's signals say about a session that is harder than the suggestion. */
export function harderText(
  { day }: Guidance,
  recommendation: Recommendation,
  option: Session,
): string | null {
  if (stepsAbove(option.plan, recommendation.suggested.plan) <= 0) return null;
  const delta = hrvDeltaPct(day) ?? 0;
  const signs = [
    day.choice.feeling === 'tired' && 'you feel tired or sore',
    delta < 0 && `HRV is ${-delta}% below your average`,
    ...costsOf(day).map((kind) => COST_PHRASE[kind]),
  ].filter((sign) => sign !== false);
  const body =
    signs.length > 0 ? capitalised(listOf(signs)) : 'Your signals are ordinary today, not strong';
  const caution = option.plan.kind === 'quality' && recommendation.cautions[0];
  return `${body}.${caution ? ` ${cautionText(caution).short}.` : ''} It may feel harder than usual.`;
}

export function runsText({ runs }: Guidance): string | null {
  if (runs.length === 0) return null;
  const time = duration(sum(runs.map((run) => run.minutes)));
  const what =
    runs.length === 1 ? `A run of ${time} is` : `${count(runs.length, 'run')}, ${time} in all, are`;
  return `${what} recorded today. Today’s training counts towards tomorrow’s verdict.`;
}
