/** The Move and Keep lines. */
import type { Guidance } from '@/engine/guidance';
import { RULES } from '@/engine/rules';
import type { Moved } from '@/engine/session/days-ahead';
import type { Session } from '@/engine/session/session';
import { capitalised, dayBy, duration } from './format';
import { raceName } from './race-text';
import { causeText } from './reason-text';
import { KIND_NAME, lengthText, sessionTitle } from './session-text';

/** "intervals", "long run" */
function nameOf({ outline }: Session): string {
  return outline.kind === 'quality' ? outline.style : KIND_NAME[outline.kind].toLowerCase();
}

function movedText(
  { session, from, to, optional, planned, heldBy }: Moved,
  guidance: Guidance,
): string {
  const today = guidance.day.date;
  const what = planned
    ? `${dayBy(from, today)}’s ${nameOf(session)}`
    : `the ${sessionTitle(session)}`;
  const why = heldBy ? ` ${causeText(heldBy, guidance)}.` : '';
  if (to === null && !planned) return `${capitalised(what)}, until your week has room.`;
  if (to === null)
    return heldBy
      ? `Nothing: ${what} is let go.${why}`
      : `Nothing: no later day has room for ${what}.`;
  const proviso = session.outline.kind === 'long' ? 'unless it is a Rest day' : 'if you are Ready';
  return `${capitalised(what)}, to ${dayBy(to, today)} ${optional ? 'only if you want it' : proviso}.${why}`;
}

export function moveText(guidance: Guidance): string {
  const { day, move } = guidance;
  switch (move.kind) {
    case 'moved': {
      const landing = move.sessions.filter(({ to, heldBy }) => to !== null || heldBy);
      return (landing.length > 0 ? landing : move.sessions)
        .map((each) => movedText(each, guidance))
        .join(' ');
    }
    case 'paused':
      return 'Nothing needs making up.';
    case 'not-yet':
      return `The ${sessionTitle(move.session)}, until you are running ${move.needsMin} min.`;
    case 'nothing':
      return move.nextQuality === null
        ? 'Nothing.'
        : `Nothing. Quality fits again from ${dayBy(move.nextQuality, day.date)}.`;
  }
}

export function keepText({ day, feeling, keep }: Guidance): string {
  switch (keep.kind) {
    case 'resting':
      return feeling === 'unwell' ? 'Fluids, food and sleep.' : 'Your usual bedtime.';
    case 'building':
      return 'Runs short, and build gradually.';
    case 'race':
      return `Fresh legs for your ${raceName(keep.race)}, ${dayBy(keep.race.date, day.date)}.`;
    case 'no-runs':
      return `After today, no running through ${dayBy(keep.lastDay, day.date)}.`;
    case 'short-runs':
      return `Runs easy and at most ${RULES.session.easy.longMin} min, through ${dayBy(keep.lastDay, day.date)}.`;
    case 'planned': {
      const whose = capitalised(dayBy(keep.date, day.date));
      const proviso = keep.ifRecovered ? ', if you have recovered' : '';
      return `${whose}’s ${nameOf(keep.session)}, ${lengthText(keep.session.durationMin ?? 0)}${proviso}.`;
    }
    case 'long-run':
      return `Your long run, about ${duration(keep.minutes)}.${keep.fitsToday ? ' It fits today.' : ''}`;
    case 'easy-runs':
      return keep.minutes === null
        ? 'Your other runs easy.'
        : `Your easy runs, about ${lengthText(keep.minutes)} each.`;
  }
}
