/** The session is always a suggestion: calm, specific, and never an order. */
import type { SessionOutline } from '@/engine/day';
import { blockBpm, type Block, type MainBlock, type Session } from '@/engine/session/session';
import type { HeartRange } from '@/engine/readings/workouts';
import { duration } from './format';

export const KIND_NAME: Record<SessionOutline['kind'], string> = {
  quality: 'Quality',
  easy: 'Easy run',
  walk: 'Walk',
  off: 'Day off',
};

function zoneText({ hrZone, hrZoneMax }: MainBlock): string {
  return `Zone ${hrZone}${hrZoneMax ? `–${hrZoneMax}` : ''}`;
}

function repeatsText({ minutes, repeats = 1 }: Block): string {
  return repeats > 1 ? `${repeats} × ${minutes} min` : `${minutes} min`;
}

export function sessionTitle({ plan, blocks: [, main] }: Session): string {
  if (plan.kind === 'quality' && main) return `${repeatsText(main)} ${plan.style}`;
  return KIND_NAME[plan.kind];
}

/** The session inside a sentence: "a 45 min easy run". */
export function sessionPhrase(session: Session): string {
  const { plan } = session;
  if (plan.kind === 'quality') return sessionTitle(session);
  if (plan.kind === 'off') return 'a day off';
  return `a ${plan.minutes} min ${KIND_NAME[plan.kind].toLowerCase()}`;
}

export function sessionTags({ durationMin, blocks: [, main] }: Session): string[] {
  return durationMin === null || !main ? ['No training'] : [`${durationMin} min`, zoneText(main)];
}

function bpmText(main: MainBlock, heart: HeartRange): string {
  const [low, high] = blockBpm(main, heart);
  if (low === null) return `up to about ${high} bpm`;
  return high === null ? `from about ${low} bpm` : `about ${low}–${high} bpm`;
}

export interface BlockRow {
  name: string;
  detail: string;
  time: string;
}

/** `heart` is null when the runner's age is unknown; zones then go without beats a minute. */
export function blockRows({ plan, blocks }: Session, heart: HeartRange | null): BlockRow[] {
  const [warmup, main, cooldown] = blocks;
  if (!warmup || !main || !cooldown) return [];
  const walking = plan.kind === 'walk';
  const quality = plan.kind === 'quality';
  const detail = [
    zoneText(main),
    heart && bpmText(main, heart),
    main.jogMinutes && `${main.jogMinutes} min jog between`,
  ];
  return [
    {
      name: 'Warm-up',
      detail: walking
        ? 'Stroll'
        : quality
          ? 'Easy jog, then a few strides'
          : 'Walk into a gentle jog',
      time: duration(warmup.minutes),
    },
    {
      name: quality
        ? plan.style === 'tempo'
          ? 'Tempo'
          : 'Intervals'
        : walking
          ? 'Steady walk'
          : 'Easy running',
      detail: detail.filter(Boolean).join(' · '),
      time: repeatsText(main),
    },
    {
      name: 'Cool-down',
      detail: walking ? 'Stroll' : 'Slow jog or walk',
      time: duration(cooldown.minutes),
    },
  ];
}

export function feelText({ plan, blocks: [, main] }: Session): string {
  switch (plan.kind) {
    case 'quality':
      return plan.style === 'intervals'
        ? 'Hard but controlled: a few words at a time, with one more repeat left in you at the end.'
        : 'Comfortably hard: short phrases only, at a pace you could hold for about an hour.';
    case 'easy':
      return (main?.hrZone ?? 0) > 2
        ? 'Your chosen zone is brisker than most easy running. Full sentences should still come easily.'
        : 'Conversational all the way: full sentences, and fresher at the end than at the start.';
    case 'walk':
      return 'Unhurried. It is for fresh air and loose legs, not for fitness.';
    case 'off':
      return 'Nothing to do today. Good meals and an early night are what help most.';
  }
}

const FIRST_MINUTES: Record<SessionOutline['kind'], string> = {
  quality:
    'If your legs feel heavy or your pulse runs high in the first ten minutes, an easy run is the better session.',
  easy: 'If easy pace feels like work in the first ten minutes, slowing down or walking counts too.',
  walk: 'If you feel worse after the first ten minutes, it is fine to head home.',
  off: 'You know things about today that your watch does not.',
};

export function startingPointText({ kind }: SessionOutline): string {
  return `A starting point, not a prescription. ${FIRST_MINUTES[kind]}`;
}
