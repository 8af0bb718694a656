/** What this morning makes of the session that the runner chose. */
import type { Guidance } from '@/engine/guidance';
import type { SessionOutline } from '@/engine/log';
import { reviewOf } from '@/engine/session/choice';
import { demandOf, minutesOf } from '@/engine/session/outline';
import { dayBy } from './format';
import { causeText } from './reason-text';
import { KIND_PHRASE, lengthText } from './session-text';

export const CHOICE_FITS = 'Nothing this morning speaks against it.';

/** Another kind goes without its minutes, which need not be those of the suggestion. */
function easedText(eased: SessionOutline, choice: SessionOutline): string {
  return eased.kind === choice.kind ? lengthText(minutesOf(eased)) : KIND_PHRASE[eased.kind];
}

/** Null when nothing speaks against it. */
export function choiceWarning(guidance: Guidance): string | null {
  const { day, feeling, recommendation } = guidance;
  const { outline } = recommendation.session;
  const { eased, otherLongRun, aboveRange } = reviewOf(guidance, outline);
  const lines = [
    eased &&
      `${causeText(eased[1], guidance)}, so this morning would make it ${easedText(eased[0], outline)}.`,
    feeling === 'tired' &&
      demandOf(outline) > demandOf(recommendation.recommended.outline) &&
      'You feel tired or sore.',
    otherLongRun !== null &&
      `With ${dayBy(otherLongRun, day.date)}’s, it is your second long run in a week.`,
    aboveRange && 'It leaves your load above its range.',
  ];
  return lines.filter(Boolean).join(' ') || null;
}
