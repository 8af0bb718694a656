/** What this morning makes of the session that the runner chose. */
import type { Guidance } from '@/engine/guidance';
import { reviewOf } from '@/engine/session/choice';
import { demandOf } from '@/engine/session/outline';
import { sessionFor } from '@/engine/session/session';
import { dayBy } from './format';
import { causeText } from './reason-text';
import { sessionPhrase } from './session-text';

export const CHOICE_FITS = 'Nothing this morning speaks against it.';

/** Null when nothing speaks against it. */
export function choiceWarning(guidance: Guidance): string | null {
  const { day, feeling, recommendation } = guidance;
  const { outline } = recommendation.session;
  const { eased, otherLongRun, aboveRange } = reviewOf(guidance, outline);
  const lines = [
    eased &&
      `${causeText(eased[1], guidance)}, so this morning would make it ${sessionPhrase(sessionFor(guidance, eased[0]))}.`,
    feeling === 'tired' &&
      demandOf(outline) > demandOf(recommendation.recommended.outline) &&
      'You feel tired or sore.',
    otherLongRun !== null &&
      `With ${dayBy(otherLongRun, day.date)}’s, it is your second long run in a week.`,
    aboveRange && 'It leaves your load above its range.',
  ];
  return lines.filter(Boolean).join(' ') || null;
}
