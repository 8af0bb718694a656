/** An outline, sized to the runner and laid out in blocks. */
import type { HeartRange } from '../day';
import type { Habits } from '../load/habits';
import { intensityAt } from '../load/intensity';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import type { QualityStyle } from '../runner';
import { roundWhole } from '../support/stats';
import { specifiedOutline } from './outline';

const { session: RULE } = RULES;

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
  outline: SessionOutline;
  durationMin: number | null;
  blocks: [] | [Block, MainBlock, Block];
}

/** No jog follows the last repeat. */
function blockMinutes({ minutes, repeats = 1, jogMinutes = 0 }: Block): number {
  return repeats * minutes + (repeats - 1) * jogMinutes;
}

/** The biggest set that the runner's volume calls for and the time allows, cut down if none fits. */
function qualityBlock(style: QualityStyle, weeklyMin: number, totalMin: number | null): MainBlock {
  const { longestJogMin, leastEasyMin, leastWorkShare } = RULE.quality;
  const [hrZone, hrZoneMax] = RULE.qualityZones[style];
  const blockOf = ([repeats, minutes]: readonly [number, number]): MainBlock => {
    const jogMinutes = repeats > 1 ? Math.min(minutes, longestJogMin) : 0;
    return { type: 'zone', minutes, hrZone, hrZoneMax, repeats, jogMinutes };
  };
  const total = totalMin ?? Infinity;
  const time = Math.max(total - leastEasyMin, Math.floor(total * leastWorkShare));
  const [most, minutes] = RULE.qualityByVolume.reduce((fit, row) =>
    weeklyMin >= row.fromWeeklyMin && blockMinutes(blockOf(row[style])) <= time ? row : fit,
  )[style];
  let repeats: number = most;
  while (repeats > 1 && blockMinutes(blockOf([repeats, minutes])) > time) repeats--;
  return blockOf([repeats, Math.min(minutes, time)]);
}

function around(
  outline: SessionOutline,
  warmup: number,
  main: MainBlock,
  cooldown: number,
): Session {
  return {
    outline,
    durationMin: warmup + blockMinutes(main) + cooldown,
    blocks: [
      { type: 'warmup', minutes: warmup, hrZone: null },
      main,
      { type: 'cooldown', minutes: cooldown, hrZone: null },
    ],
  };
}

export function sessionFor({ habits, runner }: Morning, outline: SessionOutline): Session {
  if (!('minutes' in outline)) return { outline, durationMin: null, blocks: [] };
  if (outline.kind === 'quality') {
    const { warmupMin, cooldownMin } = RULE.quality;
    const main = qualityBlock(outline.style, habits.weeklyMin, outline.minutes);
    const usualMin = warmupMin + cooldownMin;
    const easyMin = outline.minutes === null ? usualMin : outline.minutes - blockMinutes(main);
    const warmup = roundWhole((easyMin * warmupMin) / usualMin);
    return around(outline, warmup, main, easyMin - warmup);
  }
  const { kind, minutes } = outline;
  const { warmupMin, cooldownMin } = kind === 'walk' ? RULE.walk : RULE.easy;
  // In a very short session each end takes a third at most, so that the middle keeps some time.
  const most = minutes > warmupMin + cooldownMin ? Infinity : Math.floor(minutes / 3);
  const [warmup, cooldown] = [Math.min(warmupMin, most), Math.min(cooldownMin, most)];
  const hrZone = kind === 'walk' ? RULE.walk.zone : runner.easyZone;
  return around(
    outline,
    warmup,
    { type: 'zone', minutes: minutes - warmup - cooldown, hrZone },
    cooldown,
  );
}

export function lengthOf(morning: Morning, outline: SessionOutline): number {
  return sessionFor(morning, outline).durationMin ?? 0;
}

/** From the verdict alone; null without one. */
export function specifiedSession(morning: Morning): Session | null {
  const outline = specifiedOutline(morning.day.verdict, morning.runner.qualityPref);
  return outline && sessionFor(morning, outline);
}

/** A run in a zone that is too high to be called easy. */
export function isAboveEasy({ outline: { kind }, blocks: [, main] }: Session): boolean {
  return kind !== 'quality' && (main?.hrZone ?? 0) > RULE.highestEasyZone;
}

/** Work is priced at the middle of its zones, and the rest as the runner's own easy running. */
export function sessionLoad(session: Session, { easyMinute }: Habits): number {
  const {
    outline,
    durationMin,
    blocks: [, main],
  } = session;
  if (!main || durationMin === null) return 0;
  if (outline.kind === 'walk') return durationMin * RULES.load.estimatedIntensity.walk;
  if (outline.kind !== 'quality' && !isAboveEasy(session)) return durationMin * easyMinute.load;
  const [low, high] = reserveRange(main);
  const work = Math.max(easyMinute.load, intensityAt(((low ?? 0) + (high ?? 1)) / 2));
  const workMin = blockMinutes({ ...main, jogMinutes: 0 });
  return workMin * work + (durationMin - workMin) * easyMinute.load;
}

/** Zone 1 has no floor and zone 5 no ceiling. */
function reserveRange({ hrZone, hrZoneMax = hrZone }: MainBlock): (number | null)[] {
  return [RULE.zoneEdges[hrZone - 2] ?? null, RULE.zoneEdges[hrZoneMax - 1] ?? null];
}

export function blockBpm(block: MainBlock, { resting, max }: HeartRange): (number | null)[] {
  return reserveRange(block).map((share) => share && roundWhole(resting + share * (max - resting)));
}
