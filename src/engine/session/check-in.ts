/** The runner's own word: how they feel, and what they chose in Adjust. Neither changes the verdict. */
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { isAilment } from '../runner';
import { doneOf } from './done';
import { asEasy, LEVEL, minutesAt, OFF, sameOutline } from './outline';
import { lengthOf } from './session';
import type { Step } from './step';

const { easy, walk } = RULES.session;

/** One step down, and never longer: quality or long, easy run, walk, day off. */
function stepDown({ day }: Morning, outline: SessionOutline): SessionOutline {
  switch (outline.kind) {
    case 'quality':
      return asEasy(outline, easy.shortMin);
    case 'long':
      return asEasy(outline, easy.longMin);
    case 'easy': {
      const usual = minutesAt('walk', day.verdict.score ?? walk.longFromScore);
      return { kind: 'walk', minutes: Math.min(outline.minutes, usual) };
    }
    case 'walk':
      return OFF;
    default:
      return outline;
  }
}

/** The easier kind of the two, and the shorter length. */
function gentler(morning: Morning, a: SessionOutline, b: SessionOutline): SessionOutline {
  const easier = LEVEL[b.kind] < LEVEL[a.kind] ? b : a;
  if (!('minutes' in easier)) return easier;
  return { ...easier, minutes: Math.min(lengthOf(morning, a), lengthOf(morning, b)) };
}

/** Tired after the session was run is no reason to change it. */
function isTiredBefore(morning: Morning, session: SessionOutline): boolean {
  const { feeling, entry } = morning;
  const ran = entry.offered && sameOutline(entry.offered.session, session);
  return feeling === 'tired' && !(ran && doneOf(morning, session).length > 0);
}

export const checkIn: Step = (morning, outline) => {
  const { feeling, entry } = morning;
  if (isAilment(feeling)) return [OFF, { kind: feeling }];
  if (!isTiredBefore(morning, entry.adjusted ?? outline)) return null;
  return [
    gentler(morning, stepDown(morning, outline), entry.adjusted ?? outline),
    { kind: 'tired' },
  ];
};

/** What the runner chose in place of the recommended session, if anything. */
export function adjustmentOf(morning: Morning, recommended: SessionOutline): SessionOutline | null {
  const { feeling, entry } = morning;
  const tired = entry.adjusted ? isTiredBefore(morning, entry.adjusted) : feeling === 'tired';
  const chosen = tired || feeling === 'injured' ? entry.adjustedWhenTired : entry.adjusted;
  if (!chosen || feeling === 'unwell') return null;
  const sized = (outline: SessionOutline): SessionOutline =>
    outline.kind === 'quality' ? { ...outline, minutes: lengthOf(morning, outline) } : outline;
  return sameOutline(sized(chosen), sized(recommended)) ? null : chosen;
}
