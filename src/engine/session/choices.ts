/** How the check-in and Adjust bend the session. Nothing here changes the verdict. */
import type { SessionOutline } from '../log';
import { RULES } from '../rules';
import { QUALITY_STYLES } from '../runner';
import { distinctBy, present } from '../support/collections';
import { lengthOf, type Lead, type Situation } from './lead';
import {
  easyRun,
  LEVEL,
  minutesAt,
  OFF,
  plannedOutline,
  sameOutline,
  specifiedOutline,
} from './outline';
import { waitingOf } from './waiting';

const { easy, walk, easyChoicesMin } = RULES.session;

/** One step down, and never longer: quality or long, easy run, walk, day off. */
function stepDown(situation: Situation, outline: SessionOutline): SessionOutline {
  const minutes = lengthOf(situation, outline);
  switch (outline.kind) {
    case 'quality':
      return easyRun(Math.min(minutes, easy.shortMin));
    case 'long':
      return easyRun(Math.min(minutes, easy.longMin));
    case 'easy': {
      const usual = minutesAt('walk', situation.day.verdict.score ?? walk.longFromScore);
      return { kind: 'walk', minutes: Math.min(minutes, usual) };
    }
    default:
      return OFF;
  }
}

/** The easier kind of the two, and the shorter length. `eased` is never quality. */
function gentler(
  situation: Situation,
  eased: SessionOutline,
  other: SessionOutline,
): SessionOutline {
  const easier = LEVEL[other.kind] < LEVEL[eased.kind] ? other : eased;
  if (easier.kind === 'off') return OFF;
  return { ...easier, minutes: Math.min(lengthOf(situation, eased), lengthOf(situation, other)) };
}

/** The level that the morning's signals call for, whatever is planned or cautioned. */
export function levelOf({ day, runner }: Situation, tired: boolean): number {
  const specified = specifiedOutline(day.verdict, runner.qualityPref);
  return Math.max(LEVEL.off, (specified ? LEVEL[specified.kind] : LEVEL.easy) - Number(tired));
}

function longRuns(situation: Situation): SessionOutline[] {
  const { runner, habits, recovery } = situation;
  if (recovery) return [];
  const planned = runner.week?.find(({ kind }) => kind === 'long');
  const minutes = planned?.kind === 'long' ? planned.minutes : habits.longRunMin;
  const usual: SessionOutline | null = minutes === null ? null : { kind: 'long', minutes };
  return [usual, waitingOf(situation, 'long')?.outline].filter(present);
}

const ORDER = ['quality', 'long', 'easy', 'walk', 'off'];

/** Hardest kind first: every easier session, other lengths, and one step harder. */
function optionsOf(
  situation: Situation,
  lead: Lead,
  current: SessionOutline,
  tired: boolean,
): SessionOutline[] {
  const { day, runner, habits, recovery } = situation;
  const due = [lead.outline, lead.instead, plannedOutline(runner, day.date)].filter(present);
  const quality = due.find((outline) => outline.kind === 'quality');
  const level = levelOf(situation, tired);
  // A step up from a walk is a short run, not an hour.
  const longestRun =
    level < LEVEL.easy ? easy.shortMin : recovery ? RULES.caution.recoveryRunMin : Infinity;
  const all: SessionOutline[] = [
    ...QUALITY_STYLES.map((style) => ({
      kind: 'quality' as const,
      style,
      minutes: quality?.minutes ?? null,
    })),
    ...due.filter(({ kind }) => kind !== 'quality'),
    ...longRuns(situation),
    ...[...easyChoicesMin, habits.easyRunMin].filter(present).map(easyRun),
    { kind: 'walk', minutes: walk.shortMin },
    { kind: 'walk', minutes: walk.longMin },
    OFF,
  ];
  const allowed = all.filter(
    (outline) =>
      LEVEL[outline.kind] <= level + 1 &&
      (LEVEL[outline.kind] !== LEVEL.easy || lengthOf(situation, outline) <= longestRun),
  );
  const place = (outline: SessionOutline): number =>
    outline.kind === 'quality'
      ? QUALITY_STYLES.indexOf(outline.style)
      : lengthOf(situation, outline);
  return distinctBy(
    [current, ...allowed],
    (a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind) || place(a) - place(b),
  );
}

export interface Choice extends Lead {
  /** After the check-in, before any adjustment. */
  recommended: SessionOutline;
  options: SessionOutline[];
}

/** An adjustment lapses when a revised verdict no longer offers it. */
function adjustedAmong(
  options: SessionOutline[],
  adjusted: SessionOutline | null,
): SessionOutline | null {
  return (adjusted && options.find((option) => sameOutline(option, adjusted))) ?? null;
}

function withChoice(
  lead: Lead,
  options: SessionOutline[],
  adjusted: SessionOutline | null,
): Choice {
  const chosen = adjustedAmong(options, adjusted);
  const recommended = lead.outline;
  return chosen && !sameOutline(chosen, recommended)
    ? { outline: chosen, reason: { kind: 'chosen' }, instead: null, recommended, options }
    : { ...lead, recommended, options };
}

export function choiceOf(situation: Situation, lead: Lead): Choice {
  const { feeling, entry } = situation;
  if (feeling === 'unwell')
    return {
      outline: OFF,
      reason: { kind: 'unwell' },
      instead: null,
      recommended: OFF,
      options: [OFF],
    };
  const fresh = withChoice(lead, optionsOf(situation, lead, lead.outline, false), entry.adjusted);
  if (feeling !== 'tired') return fresh;

  const outline = gentler(situation, stepDown(situation, lead.outline), fresh.outline);
  const instead = sameOutline(outline, fresh.outline) ? null : fresh.outline;
  const options = optionsOf(situation, lead, outline, true);
  return withChoice(
    { outline, reason: { kind: 'tired' }, instead },
    options,
    entry.adjustedWhenTired,
  );
}
