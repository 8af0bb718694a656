/** The session is always a suggestion: calm, specific, and never an order. */
import type { HeartRange } from '@/engine/day';
import type { SessionKind } from '@/engine/log';
import { RULES } from '@/engine/rules';
import {
  blockBpm,
  isAboveEasy,
  type Block,
  type MainBlock,
  type Session,
} from '@/engine/session/session';
import { duration, withArticle } from './format';

export const KIND_NAME: Record<SessionKind, string> = {
  race: 'Race',
  quality: 'Quality',
  long: 'Long run',
  easy: 'Easy run',
  walk: 'Walk',
  other: 'Other sport',
  off: 'Day off',
};

export const KIND_PHRASE: Record<SessionKind, string> = {
  race: 'a race',
  quality: 'quality',
  long: 'a long run',
  easy: 'an easy run',
  walk: 'a walk',
  other: 'another sport',
  off: 'a day off',
};

/** From this zone on, a run is not called easy at all. */
const HARD_ZONE = 4;

function zoneText({ hrZone, hrZoneMax }: MainBlock): string {
  return `Zone ${hrZone}${hrZoneMax ? `–${hrZoneMax}` : ''}`;
}

function repeatsText({ minutes, repeats = 1 }: Block): string {
  return repeats > 1 ? `${repeats} × ${minutes} min` : duration(minutes);
}

export function sessionTitle({ outline, blocks: [, main] }: Session): string {
  if (outline.kind === 'quality' && main) return `${repeatsText(main)} ${outline.style}`;
  return outline.kind === 'easy' && main && main.hrZone >= HARD_ZONE
    ? `${zoneText(main)} run`
    : KIND_NAME[outline.kind];
}

/** An hour still reads as 60 min beside the other lengths. */
export function lengthText(minutes: number): string {
  return minutes < RULES.effort.longRunMin ? `${minutes} min` : duration(minutes);
}

/** The session inside a sentence: "a 45 min easy run". */
export function sessionPhrase(session: Session): string {
  const { outline } = session;
  if (outline.kind === 'quality') return sessionTitle(session);
  if (!('minutes' in outline)) return KIND_PHRASE[outline.kind];
  return withArticle(`${lengthText(outline.minutes)} ${sessionTitle(session).toLowerCase()}`);
}

const TAG = { off: 'No training', other: 'No running', race: 'Your own pace' };

export function sessionTags({ outline, durationMin, blocks: [, main] }: Session): string[] {
  if (!('minutes' in outline)) return [TAG[outline.kind]];
  return main ? [lengthText(durationMin ?? 0), zoneText(main)] : [];
}

function bpmText(main: MainBlock, heart: HeartRange): string {
  const [low, high] = blockBpm(main, heart);
  if (low === null) return `under ${high} bpm`;
  return high === null ? `${low}+ bpm` : `${low}–${high} bpm`;
}

/** Two lines for each block. Without any basis for a maximum, zones go without beats a minute. */
export function blockLabels(
  { blocks: [warmup, main, cooldown] }: Session,
  heart: HeartRange,
): [string, string][] {
  if (!warmup || !main || !cooldown) return [];
  const jog = main.jogMinutes ? `, ${main.jogMinutes} min jogs` : '';
  const beats = heart.basis === 'default' ? '' : `, ${bpmText(main, heart)}`;
  return [
    ['Warm-up', duration(warmup.minutes)],
    [`${repeatsText(main)}${jog}`, `${zoneText(main)}${beats}`],
    ['Cool-down', duration(cooldown.minutes)],
  ];
}

/** Set when the easy-run zone in Settings makes a run anything but easy. */
export function zoneWarning(hrZone: number): string | null {
  if (hrZone <= RULES.session.highestEasyZone) return null;
  return hrZone >= HARD_ZONE
    ? `Zone ${hrZone} is hard running, not easy, and its load counts so. Zone 2 suits easy days.`
    : `Zone ${hrZone} is brisker than easy running, and its load counts so.`;
}

/** How it should feel, and what to do if it does not. */
export function feelText(session: Session): string | null {
  if (isAboveEasy(session)) return zoneWarning(session.blocks[1]?.hrZone ?? 0);
  switch (session.outline.kind) {
    case 'quality':
      return 'Hard but controlled. If legs feel heavy, run easy.';
    case 'long':
    case 'easy':
      return 'Conversational throughout. Walking counts too.';
    case 'walk':
      return 'Unhurried. Stop if you feel worse.';
    case 'race':
    case 'other':
    case 'off':
      return null;
  }
}
