/** A plan, sized to the runner and laid out in blocks. */
import { WEEK_DAYS } from '../support/calendar';
import type { Past, SessionOutline, QualityStyle } from '../day';
import { RULES } from '../rules';
import { exact, roundWhole, sum } from '../support/stats';
import { runsOf, type HeartRange } from '../readings/workouts';

const { session: RULE } = RULES;

export const ZONES: readonly number[] = [1, 2, 3, 4, 5];

export interface Preferences {
  qualityPref: QualityStyle;
  easyZone: number;
}

export const DEFAULT_PREFERENCES: Preferences = { qualityPref: 'intervals', easyZone: 2 };

export interface Block {
  type: 'warmup' | 'zone' | 'cooldown';
  minutes: number;
  hrZone: number | null;
  hrZoneMax?: number;
  repeats?: number;
  jogMinutes?: number;
}

export interface MainBlock extends Block {
  type: 'zone';
  hrZone: number;
}

export interface Session {
  plan: SessionOutline;
  durationMin: number | null;
  blocks: [] | [Block, MainBlock, Block];
}

export function weeklyRunMinutes(past: Past): number {
  const runs = past.slice(0, RULE.quality.volumeDays).flatMap(runsOf);
  return exact((sum(runs.map((run) => run.minutes)) * WEEK_DAYS) / RULE.quality.volumeDays);
}

/** No jog follows the last repeat. */
export function blockMinutes({ minutes, repeats = 1, jogMinutes = 0 }: Block): number {
  return repeats * minutes + (repeats - 1) * jogMinutes;
}

function qualityBlock(style: QualityStyle, weeklyMin: number): MainBlock {
  const row = RULE.qualityByVolume.reduce((fit, next) =>
    weeklyMin >= next.fromWeeklyMin ? next : fit,
  );
  const [repeats, minutes] = row[style];
  const [hrZone, hrZoneMax] = RULE.qualityZones[style];
  const jogMinutes = repeats > 1 ? Math.min(minutes, RULE.quality.longestJogMin) : 0;
  return { type: 'zone', minutes, hrZone, hrZoneMax, repeats, jogMinutes };
}

export function sessionFrom(plan: SessionOutline, weeklyMin: number, easyZone: number): Session {
  if (plan.kind === 'off') return { plan, durationMin: null, blocks: [] };
  const { warmupMin, cooldownMin } = RULE[plan.kind];
  const main: MainBlock =
    plan.kind === 'quality'
      ? qualityBlock(plan.style, weeklyMin)
      : {
          type: 'zone',
          minutes: plan.minutes - warmupMin - cooldownMin,
          hrZone: plan.kind === 'easy' ? easyZone : RULE.walk.zone,
        };
  return {
    plan,
    durationMin: warmupMin + blockMinutes(main) + cooldownMin,
    blocks: [
      { type: 'warmup', minutes: warmupMin, hrZone: null },
      main,
      { type: 'cooldown', minutes: cooldownMin, hrZone: null },
    ],
  };
}

/** The block's heart rates. Zone 1 has no floor and zone 5 no ceiling. */
export function blockBpm(
  block: MainBlock,
  { resting, max }: HeartRange,
): [number | null, number | null] {
  const bpmAt = (edge: number): number | null => {
    const share = RULE.zoneEdges[edge];
    return share === undefined ? null : roundWhole(resting + share * (max - resting));
  };
  return [bpmAt(block.hrZone - 2), bpmAt((block.hrZoneMax ?? block.hrZone) - 1)];
}
