/** The verdict speaks of the night. A few words join it to a session that its label does not suggest. */
import { hasVerdict, type VerdictTier } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import type { SessionKind } from '@/engine/log';
import type { Caution } from '@/engine/session/cautions';
import type { Comeback } from '@/engine/session/time-off';
import type { DayNumber } from '@/engine/support/calendar';
import { count } from './format';
import { KIND_PHRASE } from './session-text';

const SUGGESTS: Record<VerdictTier, SessionKind[]> = {
  ready: ['quality', 'long'],
  easy: ['easy'],
  rest: ['walk', 'off'],
};

const BACK_FROM: Record<Comeback['cause'], string> = {
  break: 'just back from a break',
  injury: 'just back from injury',
  illness: 'just back from illness',
};

function cautionWords(caution: Caution, today: DayNumber): string {
  switch (caution.kind) {
    case 'after-unwell':
      return BACK_FROM.illness;
    case 'after-injury':
    case 'back-from-break':
      return BACK_FROM[caution.comeback.cause];
    case 'after-race':
      return `${today > caution.ended ? count(today - caution.ended, 'day') : 'just'} after a race`;
    case 'body-signal':
      return 'a signal is off';
    case 'hard-yesterday':
      return 'yesterday was hard';
    case 'low-week':
      return 'after a low week';
    case 'enough-quality':
      return 'after two hard days';
  }
}

/** "but 2 days after a race", "your plan: a day off". Null when the label says it all. */
export function joiningWords({ day, feeling, recommendation }: Guidance): string | null {
  const { reason, session, movedFrom } = recommendation;
  const { tier } = day.verdict;
  const { kind } = session.outline;
  if (!hasVerdict(tier) || SUGGESTS[tier].includes(kind)) return null;
  if (reason.kind === 'chosen') return `your choice: ${KIND_PHRASE[kind]}`;
  const lifted = tier === 'rest' ? kind === 'easy' || kind === 'long' : kind === 'quality';
  if (feeling === 'good' && lifted) return 'but you feel good';
  // More than the label suggests, whatever then shortened it.
  if (kind === 'long')
    return `your plan: ${movedFrom === null ? KIND_PHRASE.long : 'a moved long run'}`;
  switch (reason.kind) {
    case 'caution':
      return `but ${cautionWords(reason.caution, day.date)}`;
    case 'coming-back':
      return `but ${BACK_FROM[reason.comeback.cause]}`;
    case 'taper':
      return `but ${count(reason.race.date - day.date, 'day')} to your race`;
    case 'done-early':
      return 'but you ran it early';
    case 'hard-tomorrow':
      return 'but tomorrow is hard';
    case 'longest-run':
      return 'but still building up';
    case 'load':
      return 'but your week is full';
    case 'days-in-a-row':
      return 'but after two days’ running';
    case 'tired':
    case 'unwell':
    case 'injured':
      return `but you are ${reason.kind}`;
    default:
      return `your plan: ${KIND_PHRASE[kind]}`;
  }
}
