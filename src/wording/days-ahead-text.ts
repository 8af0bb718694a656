/** The Move and Keep lines. */
import type { Guidance } from '@/engine/guidance';
import { RULES } from '@/engine/rules';
import type { Moved } from '@/engine/session/days-ahead';
import type { Session } from '@/engine/session/session';
import { capitalised, dayAhead, duration, weekday } from './format';
import { KIND_NAME, lengthText, sessionTitle } from './session-text';

/** "intervals", "long run" */
function nameOf({ outline }: Session): string {
  return outline.kind === 'quality' ? outline.style : KIND_NAME[outline.kind].toLowerCase();
}

function movedText({ session, from, to, optional }: Moved, { day, runner }: Guidance): string {
  const whose = from === day.date ? 'Today’s' : `${weekday(from)}’s`;
  const what = runner.week ? `${whose} ${nameOf(session)}` : `The ${sessionTitle(session)}`;
  if (to === null)
    return `Nothing: no later day has room for ${what.replace(/^(Today|The)/, (word) => word.toLowerCase())}.`;
  const when = dayAhead(to, day.date);
  if (optional) return `${what}, to ${when} only if you want it.`;
  return `${what}, to ${when} ${session.outline.kind === 'long' ? 'unless it is a Rest day' : 'if you are Ready'}.`;
}

export function moveText(guidance: Guidance): string {
  const {
    day,
    recommendation: { move },
  } = guidance;
  switch (move.kind) {
    case 'moved': {
      const landing = move.sessions.filter(({ to }) => to !== null);
      return (landing.length > 0 ? landing : move.sessions)
        .map((each) => movedText(each, guidance))
        .join(' ');
    }
    case 'paused':
      return 'Nothing needs making up.';
    case 'not-yet': {
      if (move.limit === 'load')
        return `The ${sessionTitle(move.session)}, until your week has room.`;
      const { timesLongestRun, stepMin } = RULES.session;
      const needed =
        Math.ceil((move.session.durationMin ?? 0) / timesLongestRun / stepMin) * stepMin;
      return `The ${sessionTitle(move.session)}, until you are running ${needed} min.`;
    }
    case 'nothing':
      return move.nextQuality === null
        ? 'Nothing.'
        : `Nothing. Quality fits again from ${dayAhead(move.nextQuality, day.date)}.`;
  }
}

export function keepText({ day, feeling, recommendation: { keep } }: Guidance): string {
  switch (keep.kind) {
    case 'resting':
      return feeling === 'unwell' ? 'Fluids, food and sleep.' : 'Your usual bedtime.';
    case 'short-runs': {
      const until =
        keep.lastDay === null
          ? `until ${RULES.caution.runsBack} are done`
          : `through ${dayAhead(keep.lastDay, day.date)}`;
      return `Runs easy and at most ${RULES.caution.recoveryRunMin} min, ${until}.`;
    }
    case 'planned': {
      const whose = capitalised(dayAhead(keep.date, day.date));
      const proviso = keep.ifRecovered ? ', if you have recovered' : '';
      return `${whose}’s ${nameOf(keep.session)}, ${lengthText(keep.session.durationMin ?? 0)}${proviso}.`;
    }
    case 'long-run':
      return `Your long run, about ${duration(keep.minutes)}.`;
    case 'easy-runs':
      return keep.minutes === null
        ? 'Your other runs easy.'
        : `Your easy runs, about ${lengthText(keep.minutes)} each.`;
  }
}
