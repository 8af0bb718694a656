/** Why the card leads with this session. */
import type { Guidance } from '@/engine/guidance';
import { isRun } from '@/engine/load/efforts';
import type { Feeling } from '@/engine/log';
import { isRecovery } from '@/engine/session/cautions';
import { LEVEL } from '@/engine/session/outline';
import type { Session } from '@/engine/session/session';
import { sum } from '@/engine/support/stats';
import { costsOf, FACTORS, hrvDeltaPct, isSteady, statusOf } from '@/engine/verdict/verdict';
import { cautionText, COST_PHRASE } from './caution-text';
import { capitalised, count, duration, listOf, weekday, withArticle } from './format';
import { sessionPhrase } from './session-text';

export const FEELING_LABEL: Record<Feeling, string> = {
  good: 'Good',
  tired: 'Tired or sore',
  unwell: 'Unwell',
};

export const UNWELL_OPTIONS_TEXT =
  'While you are unwell, a day off is the only suggestion. Tap I’m better on the card when that changes.';

const BY_FEEL = 'No verdict, so go by feel.';

/** For a morning that is short of Ready, but has nothing wrong with it. */
function normalText({ day }: Guidance): string | null {
  const statuses = FACTORS.map((kind) => statusOf(kind, day));
  if (day.verdict.tier !== 'easy' || statuses.some((each) => each === 'warn' || each === 'bad'))
    return null;
  return statuses.includes('unknown')
    ? 'Nothing is outside your normal range.'
    : 'Everything is in your normal range.';
}

function verdictWhy(guidance: Guidance): string {
  const {
    day,
    recommendation: { movedFrom },
  } = guidance;
  if (day.verdict.tier === 'rest') return 'Your body is still recovering.';
  if (day.verdict.tier === 'ready')
    return movedFrom === null
      ? 'You are recovered, so today suits quality.'
      : `Moved from ${weekday(movedFrom)}, now that you are Ready.`;
  if (isSteady(day) && statusOf('rhr', day) !== 'warn')
    return normalText(guidance) ?? 'An ordinary morning, which suits easy running.';
  return 'Not every signal is back to normal, so keep it gentle.';
}

function weekWhy(guidance: Guidance, text: string): string {
  const lead = guidance.day.verdict.score === null ? BY_FEEL : normalText(guidance);
  return lead ? `${lead} ${text}` : text;
}

function tiredWhy({ recommendation: { session, instead } }: Guidance): string {
  if (instead) return 'Eased, as you feel tired or sore. The verdict stays.';
  return `You feel tired or sore, and ${sessionPhrase(session)} is gentle already.`;
}

/** The card's one line of why. */
export function whyText(guidance: Guidance): string {
  const {
    habits,
    recommendation: { reason, session, recommended },
  } = guidance;
  const { kind } = session.outline;
  switch (reason.kind) {
    case 'verdict':
      return verdictWhy(guidance);
    case 'by-feel':
      return BY_FEEL;
    case 'longest-run':
      return `Kept close to your longest recent run, ${duration(habits.longestRunMin ?? 0)}.`;
    case 'load':
      return kind === 'walk'
        ? 'Your last six days leave no room in your range for a run.'
        : 'Sized to fit your load range.';
    case 'planned':
      return kind === 'off' ? 'A day off in your week.' : weekWhy(guidance, 'As planned.');
    case 'needs-good':
      return weekWhy(guidance, 'Tap Good to confirm your quality session.');
    case 'confirmed':
      return 'You feel good, so as planned.';
    case 'unsteady':
      return `${kind === 'long' ? 'Shortened' : 'Eased'}, as not every signal is back to normal.`;
    case 'rest':
      return 'Your body is still recovering, so the plan gives way.';
    case 'moved':
      return `Moved from ${weekday(reason.from)}.`;
    case 'caution': {
      const { short, why } = cautionText(reason.caution, guidance);
      return `${short}. ${why}`;
    }
    case 'unwell':
      return 'Rest until you feel better, whatever the score. See a clinician for fever, chest pain or breathlessness.';
    case 'tired':
      return tiredWhy(guidance);
    case 'chosen':
      return `Your choice, in place of ${sessionPhrase(recommended)}.`;
  }
}

/** For a notification or a widget, where there is nothing to tap. */
export function shortNote(guidance: Guidance): string {
  const { reason } = guidance.recommendation;
  switch (reason.kind) {
    case 'caution':
      return `${cautionText(reason.caution, guidance).short}.`;
    case 'needs-good':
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

/** What the body's signals say about an option that is harder than they call for. */
export function harderText(guidance: Guidance, { outline }: Session): string | null {
  const { day, feeling, cautions, recommendation } = guidance;
  if (recommendation.reason.kind === 'needs-good') return null;
  const caution = outline.kind === 'quality' ? cautions[0] : undefined;
  const against = caution ? `${cautionText(caution, guidance).short}. ` : '';
  const led = LEVEL[recommendation.recommended.outline.kind];
  if (LEVEL[outline.kind] <= Math.max(recommendation.level, led))
    return caution ? against.trim() : null;
  const delta = hrvDeltaPct(day);
  const signs = [
    feeling === 'tired' && 'you feel tired or sore',
    delta !== null && delta < 0 && `HRV is ${-delta}% below your average`,
    ...costsOf(day).map((kind) => COST_PHRASE[kind]),
  ].filter((sign) => sign !== false);
  const ordinary =
    delta === null
      ? 'There is no verdict to back it'
      : 'Your signals are ordinary today, not strong';
  return `${signs.length > 0 ? capitalised(listOf(signs)) : ordinary}. ${against}It may feel harder than usual.`;
}

/** Takes the place of the line of why, once today's training is in Health. */
export function doneText({ recommendation: { done } }: Guidance): string | null {
  const [first] = done;
  if (!first) return null;
  const time = duration(sum(done.map(({ minutes }) => minutes)));
  const noun = isRun(first) ? 'run' : 'walk';
  const what =
    done.length === 1
      ? `${capitalised(withArticle(`${time} ${noun}`))} is`
      : `${count(done.length, noun)}, ${time} in all, are`;
  return `${what} recorded today.`;
}

/** The cautions that the line of why does not carry. Once the day is done, only the lasting ones. */
export function otherCautions({
  recommendation: { cautions, reason, done },
}: Guidance): Guidance['cautions'] {
  if (done.length > 0) return cautions.filter(isRecovery);
  return cautions.filter((caution) => reason.kind !== 'caution' || caution !== reason.caution);
}
