/** The one shape of a session rule. `recommendation.ts` has them in their order. */
import type { Effort } from '../load/efforts';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import type { Race } from '../runner';
import type { Caution } from './cautions';
import type { Comeback } from './time-off';

export type Reason =
  | { kind: 'verdict' | 'by-feel' | 'planned' | 'moved' }
  | { kind: 'done-early'; effort: Effort }
  | { kind: 'taper'; race: Race }
  /** The plan gave way to a morning of that kind. */
  | { kind: 'steady' | 'easy' | 'rest' }
  | { kind: 'coming-back'; comeback: Comeback }
  | { kind: 'caution'; caution: Caution }
  | { kind: 'hard-tomorrow' | 'longest-run' | 'load' | 'days-in-a-row' }
  | { kind: 'unwell' | 'injured' | 'tired' | 'chosen' };

export type Change = [outline: SessionOutline, reason: Reason];

/** From the session so far, and the one that was `due`. Null, or the same session, leaves it alone. */
export type Step = (
  morning: Morning,
  outline: SessionOutline,
  due: SessionOutline,
) => Change | null;
