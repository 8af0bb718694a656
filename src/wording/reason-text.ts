/** Each reason for a session, in words. */
import type { Guidance } from '@/engine/guidance';
import type { Morning } from '@/engine/morning';
import { spellOn } from '@/engine/runner';
import type { Reason } from '@/engine/session/step';
import { FACTORS, hasNormalSignals, statusOf } from '@/engine/verdict/verdict';
import { cautionText, comebackText } from './caution-text';
import { dayBy, duration, onDay } from './format';
import { countdownText } from './race-text';
import { sessionPhrase } from './session-text';

/** The fact behind a reason, as a clause that a sentence can go on from. */
export function causeText(reason: Reason, morning: Morning): string {
  switch (reason.kind) {
    case 'done-early':
      return `You did your ${morning.planned?.kind === 'long' ? 'long run' : 'quality session'} ${onDay(reason.effort.date, morning.day.date)}`;
    case 'taper':
      return countdownText(reason.race, morning.day.date);
    case 'steady':
      return morning.day.verdict.score === null
        ? 'There is no verdict'
        : 'Your night is short of Ready';
    case 'easy':
      return 'Not every signal is back to normal';
    case 'rest':
      return 'Your body is still recovering';
    case 'coming-back':
      return comebackText(reason.comeback, morning).short;
    case 'caution':
      return cautionText(reason.caution, morning).short;
    case 'longest-run': {
      const { longestRunMin } = morning.habits;
      return longestRunMin > 0
        ? `Your longest recent run is ${duration(longestRunMin)}`
        : 'Health has no recent training run';
    }
    case 'load':
      return 'Your week is near the top of its range';
    case 'hard-tomorrow':
      return 'Your plan has a hard day tomorrow';
    case 'days-in-a-row':
      return 'You have run two days in a row';
    case 'tired':
      return 'You feel tired or sore';
    case 'unwell':
    case 'injured':
      return `You are ${reason.kind}`;
    case 'verdict':
    case 'by-feel':
    case 'planned':
    case 'moved':
    case 'chosen':
      return 'Nothing holds it back';
  }
}

const BY_FEEL = 'No verdict, so go by feel.';

function verdictWhy({ day, doubt, recommendation: { movedFrom } }: Guidance): string {
  if (day.verdict.tier === 'rest') return 'Your body is still recovering.';
  if (day.verdict.tier === 'ready')
    return `${movedFrom === null ? 'You are recovered' : `Moved from ${dayBy(movedFrom, day.date)}`}. Your own hard session will do instead.`;
  if (!hasNormalSignals(day) || statusOf('rhr', day) === 'warn')
    return 'Not every signal is back to normal.';
  if (doubt?.kind === 'outlier') return 'Easy running suits a night that is hard to judge.';
  const statuses = FACTORS.map((kind) => statusOf(kind, day));
  if (statuses.includes('warn')) return 'An ordinary morning, which suits easy running.';
  return statuses.includes('unknown')
    ? 'Nothing is outside your normal range.'
    : 'Everything is in your normal range.';
}

function plannedWhy({ day, feeling, recommendation: { session } }: Guidance): string {
  const { tier, score } = day.verdict;
  if (session.outline.kind === 'race')
    return tier === 'ready' || score === null
      ? 'Trust your training, and enjoy it.'
      : 'A poor night before a race is common. Trust your training.';
  if (session.outline.kind === 'off') return 'A day off in your plan.';
  if (session.outline.kind === 'other')
    return tier === 'rest'
      ? 'Your body is still recovering, so keep it gentle.'
      : 'No run in your plan.';
  if (feeling === 'good' && tier !== 'ready') return 'You feel good, so as planned.';
  return score === null ? 'As planned, and by feel.' : 'As planned.';
}

function injuredWhy({ day, runner }: Guidance): string {
  const firstDay = spellOn(runner.injuries, day.date)?.from === day.date;
  return `Walk or do another sport, if that does not hurt.${firstDay ? ' Pain that lasts is a matter for a professional.' : ''}`;
}

function reasonText(guidance: Guidance): string {
  const { reason, session, recommended, instead } = guidance.recommendation;
  const { kind } = session.outline;
  const cause = causeText(reason, guidance);
  switch (reason.kind) {
    case 'verdict':
      return verdictWhy(guidance);
    case 'by-feel':
      return BY_FEEL;
    case 'planned':
      return plannedWhy(guidance);
    case 'moved':
      return '';
    case 'taper':
      return `${cause}, so ease off.`;
    case 'steady':
      return `${cause}, so run easy.`;
    case 'easy':
      if (guidance.day.verdict.tier === 'rest') return 'You feel good, but the night was poor.';
      return `${kind === 'long' ? 'Shortened' : 'Eased'}, as not every signal is back to normal.`;
    case 'days-in-a-row':
      return `${cause}, which is plenty.`;
    case 'hard-tomorrow':
    case 'done-early':
    case 'rest':
      return `${cause}.`;
    case 'coming-back':
      return `${cause}. ${comebackText(reason.comeback, guidance).why}`;
    case 'caution':
      return `${cause}. ${cautionText(reason.caution, guidance).why}`;
    case 'longest-run':
      return `${cause}, so build up gradually.`;
    case 'load':
      return kind === 'easy'
        ? 'Sized to fit your load range.'
        : 'Your load range has no room for a run.';
    case 'unwell':
      return 'Rest until you feel better, whatever the score. See a clinician for fever, chest pain or breathlessness.';
    case 'injured':
      return injuredWhy(guidance);
    case 'tired':
      return instead ? 'Eased, as you feel tired or sore.' : `${cause}, so keep it gentle.`;
    case 'chosen':
      return `Your choice, in place of ${sessionPhrase(recommended)}.`;
  }
}

/** The card's one line of why. A moved session is called so even when it is then shortened. */
export function whyText(guidance: Guidance): string {
  const { day, planned, recommendation } = guidance;
  const { movedFrom, reason } = recommendation;
  const moved = planned && movedFrom !== null && reason.kind !== 'chosen';
  return `${moved ? `Moved from ${dayBy(movedFrom, day.date)}. ` : ''}${reasonText(guidance)}`.trim();
}
