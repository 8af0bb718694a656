/** The lines around the card's reason. */
import type { Guidance } from '@/engine/guidance';
import { isRun } from '@/engine/readings/workouts';
import { isAilment, spellOn, SPELLS_OF, type Ailment } from '@/engine/runner';
import { isRecovery } from '@/engine/session/caution-effects';
import { recordedFor } from '@/engine/session/done';
import { isRunning } from '@/engine/session/outline';
import { sum } from '@/engine/support/stats';
import { cautionText, comebackText } from './caution-text';
import { capitalised, count, duration, withArticle } from './format';
import { whyText } from './reason-text';
import { lengthText, sessionPhrase } from './session-text';
import { effortName } from './workout-text';

export const RECOVERED_LABEL: Record<Ailment, string> = {
  unwell: 'I’m better',
  injured: 'I can run again',
};

/** "Injured, day 5" */
export function ailmentText(ailment: Ailment, { day: { date }, runner }: Guidance): string {
  const from = spellOn(runner[SPELLS_OF[ailment]], date)?.from ?? date;
  return `${capitalised(ailment)}, day ${date - from + 1}`;
}

/** For a notification or a widget, where there is nothing to tap. */
export function shortNote(guidance: Guidance): string {
  const { reason } = guidance.recommendation;
  switch (reason.kind) {
    case 'caution':
      return `${cautionText(reason.caution, guidance).short}.`;
    case 'steady':
      return guidance.ifGood ? 'Quality as planned if you feel good.' : whyText(guidance);
    case 'verdict':
      return guidance.day.verdict.tier === 'ready' ? 'You are recovered.' : whyText(guidance);
    case 'injured':
      return 'No running while you are injured.';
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
export function otherCautions(guidance: Guidance): Guidance['cautions'] {
  const { day, feeling, recommendation } = guidance;
  // A return has a line of its own.
  const cautions = guidance.cautions.filter((caution) => !('comeback' in caution));
  const { session, instead, reason, done } = recommendation;
  if (isAilment(feeling)) return [];
  if (done.length > 0) return cautions.filter(isRecovery);
  if (reason.kind === 'caution') return cautions.filter((caution) => caution !== reason.caution);
  if (day.verdict.score === null) return cautions;
  if ((instead ?? session).outline.kind === 'quality' && reason.kind !== 'rest') return cautions;
  return isRunning(session.outline) ? cautions.filter(isRecovery) : [];
}

export function ifGoodText({ ifGood }: Guidance): string | null {
  return ifGood && `Tap Good for ${sessionPhrase(ifGood)}.`;
}

/** Where the runner is in a return, unless the line of why says so. */
export function comebackLine(guidance: Guidance): string | null {
  const {
    comebacks: [comeback],
    feeling,
    recommendation: { reason, done },
  } = guidance;
  const said =
    'comeback' in (reason.kind === 'caution' ? reason.caution : reason) && done.length === 0;
  if (!comeback || said || isAilment(feeling)) return null;
  const { short, why } = comebackText(comeback, guidance);
  return `${short}. ${why}`;
}

/** A quality session can keep its name and lose minutes, so those are given then. */
export function insteadText({ recommendation: { session, instead } }: Guidance): string | null {
  if (!instead) return null;
  const shortened =
    session.outline.kind === 'quality' ? `, ${lengthText(instead.durationMin ?? 0)}` : '';
  return `Instead of ${sessionPhrase(instead)}${shortened}`;
}
