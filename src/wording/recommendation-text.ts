/** The lines around the card's reason. */
import type { Guidance } from '@/engine/guidance';
import { isRun } from '@/engine/load/efforts';
import type { Feeling } from '@/engine/log';
import { isAilment } from '@/engine/runner';
import { isRecovery } from '@/engine/session/caution-effects';
import { recordedFor } from '@/engine/session/done';
import { isRunning } from '@/engine/session/outline';
import { sum } from '@/engine/support/stats';
import { cautionText } from './caution-text';
import { capitalised, count, duration, withArticle } from './format';
import { whyText } from './reason-text';
import { sessionPhrase } from './session-text';
import { effortName } from './workout-text';

export const FEELING_LABEL: Record<Feeling, string> = {
  good: 'Good',
  tired: 'Tired or sore',
  unwell: 'Unwell',
  injured: 'Injured',
};

/** For a notification or a widget, where there is nothing to tap. */
export function shortNote(guidance: Guidance): string {
  const { reason } = guidance.recommendation;
  switch (reason.kind) {
    case 'caution':
      return `${cautionText(reason.caution, guidance).short}.`;
    case 'steady':
      return 'Quality as planned if you feel good.';
    case 'unwell':
      return 'Rest until you feel better.';
    case 'tired':
      return 'You feel tired or sore.';
    case 'chosen':
      return 'Your choice for today.';
    default:
      return whyText(guidance);
  }
}

/** Acknowledges today's training, whether or not it is long enough to be the session. */
export function recordedText(guidance: Guidance): string | null {
  const efforts = recordedFor(guidance, guidance.recommendation.session.outline);
  const [first] = efforts;
  if (!first) return null;
  const time = duration(sum(efforts.map(({ minutes }) => minutes)));
  const what =
    efforts.length === 1
      ? `${capitalised(withArticle(effortName(first)))} is`
      : `${count(efforts.length, isRun(first) ? 'run' : 'workout')}, ${time} in all, are`;
  return `${what} recorded ${guidance.recommendation.done.length > 0 ? 'today' : 'so far'}.`;
}

/** The cautions that bear on today, less the one that the line of why carries. */
export function otherCautions({
  cautions,
  feeling,
  recommendation,
}: Guidance): Guidance['cautions'] {
  const { session, instead, reason, done } = recommendation;
  if (isAilment(feeling)) return [];
  if (done.length > 0) return cautions.filter(isRecovery);
  if (reason.kind === 'caution') return cautions.filter((caution) => caution !== reason.caution);
  if ((instead ?? session).outline.kind === 'quality' && reason.kind !== 'rest') return cautions;
  return isRunning(session.outline) ? cautions.filter(isRecovery) : [];
}

export function ifGoodText({ ifGood }: Guidance): string | null {
  return ifGood && `Tap Good for ${sessionPhrase(ifGood)}`;
}
