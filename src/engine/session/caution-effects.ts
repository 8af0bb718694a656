/** What each caution does to a run. Any of them turns quality into an easy run. */
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { Caution } from './cautions';
import { asEasy, isRunning, minutesOf, scaled, SHORT_WALK } from './outline';
import type { Step } from './step';

interface Effect {
  /** The most minutes of an easy run, with a plan and without. */
  plannedMin: number;
  unplannedMin: number;
  longRun: 'kept' | 'shortened' | 'easy';
  /** `recovery` holds whatever the verdict, and nothing is moved or made up during it. */
  is: 'recovery' | 'strain' | 'spacing';
}

const { shortMin: SHORT, longMin: LONG } = RULES.session.easy;
const ANY = Infinity;

// prettier-ignore
const EFFECTS: Record<Caution['kind'], Effect> = {
  'after-unwell':    { plannedMin: LONG, unplannedMin: SHORT, longRun: 'easy',      is: 'recovery' },
  'after-race':      { plannedMin: LONG, unplannedMin: SHORT, longRun: 'easy',      is: 'recovery' },
  'after-injury':    { plannedMin: LONG, unplannedMin: SHORT, longRun: 'easy',      is: 'recovery' },
  'back-from-break': { plannedMin: ANY,  unplannedMin: SHORT, longRun: 'easy',      is: 'recovery' },
  'body-signal':     { plannedMin: LONG, unplannedMin: SHORT, longRun: 'shortened', is: 'strain' },
  'low-week':        { plannedMin: LONG, unplannedMin: SHORT, longRun: 'shortened', is: 'strain' },
  'hard-yesterday':  { plannedMin: ANY,  unplannedMin: SHORT, longRun: 'kept',      is: 'spacing' },
  'enough-quality':  { plannedMin: ANY,  unplannedMin: LONG,  longRun: 'kept',      is: 'spacing' },
};

export const isRecovery = ({ kind }: Caution): boolean => EFFECTS[kind].is === 'recovery';
export const showsStrain = ({ kind }: Caution): boolean => EFFECTS[kind].is === 'strain';
export const spacesHardDays = ({ kind }: Caution): boolean => EFFECTS[kind].is === 'spacing';

function underCaution(
  caution: Caution,
  { day, planned }: Morning,
  run: SessionOutline,
  due: SessionOutline,
): SessionOutline {
  const { plannedMin, unplannedMin, longRun } = EFFECTS[caution.kind];
  if ('noRunThrough' in caution && day.date <= caution.noRunThrough) return SHORT_WALK;
  if (run.kind !== 'long' || longRun === 'easy')
    return asEasy(run, planned ? plannedMin : unplannedMin);
  // Of the run that was due, so that two reasons do not shorten it twice.
  const shortened = scaled(due, RULES.session.shortenedLongShare);
  return longRun === 'shortened' && minutesOf(shortened) < run.minutes ? shortened : run;
}

export const cautionStep =
  (caution: Caution): Step =>
  (morning, outline, due) =>
    isRunning(outline)
      ? [underCaution(caution, morning, outline, due), { kind: 'caution', caution }]
      : null;
