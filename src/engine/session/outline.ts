/** The specification's session for a verdict, and how sessions compare and shrink. */
import type { Verdict } from '../day';
import type { SessionKind, SessionOutline } from '../log';
import { RULES } from '../rules';
import type { QualityStyle, RunKind } from '../runner';
import { roundTo } from '../support/stats';

const { session: RULE } = RULES;

export const OFF: SessionOutline = { kind: 'off' };
export const SHORT_WALK: SessionOutline = { kind: 'walk', minutes: RULE.walk.shortMin };

/** How demanding each kind is. A long run is an easy run. */
export const LEVEL: Record<SessionKind, number> = {
  off: 0,
  walk: 1,
  other: 1,
  easy: 2,
  long: 2,
  quality: 3,
  race: 3,
};

export const easyRun = (minutes: number): SessionOutline => ({ kind: 'easy', minutes });

/** At its own length, with no planned minutes to fill. */
export function qualitySession(style: QualityStyle): SessionOutline {
  return { kind: 'quality', style, minutes: null };
}

export function isRunning(outline: SessionOutline): outline is SessionOutline & { kind: RunKind } {
  return outline.kind === 'easy' || isQualityOrLong(outline);
}

export function isQualityOrLong(
  outline: SessionOutline | null,
): outline is SessionOutline & { kind: 'quality' | 'long' } {
  return outline?.kind === 'quality' || outline?.kind === 'long';
}

/** Quality with no minutes of its own stands in the place of the specification's longer easy run. */
export function minutesOf(outline: SessionOutline): number {
  return 'minutes' in outline ? (outline.minutes ?? RULE.easy.longMin) : 0;
}

/** Roughly how much a session asks, to tell which of two changes is the bigger. */
export function demandOf(outline: SessionOutline): number {
  return minutesOf(outline) * LEVEL[outline.kind];
}

export function asEasy(run: SessionOutline, mostMin = Infinity): SessionOutline {
  return easyRun(Math.min(minutesOf(run), mostMin));
}

/** To a share of its length, in whole steps, and never longer than it was. */
export function scaled(run: SessionOutline, share: number, leastMin = 0): SessionOutline {
  const minutes = Math.max(leastMin, roundTo(minutesOf(run) * share, RULE.stepMin));
  return 'minutes' in run && minutes < minutesOf(run) ? { ...run, minutes } : run;
}

/** Equal for the same session: "quality-tempo", "quality-tempo-60", "easy-45", "off". */
export function outlineKey(outline: SessionOutline): string {
  const name = outline.kind === 'quality' ? `quality-${outline.style}` : outline.kind;
  return 'minutes' in outline && outline.minutes !== null ? `${name}-${outline.minutes}` : name;
}

export function sameOutline(a: SessionOutline, b: SessionOutline): boolean {
  return a === b || outlineKey(a) === outlineKey(b);
}

export function minutesAt(kind: 'easy' | 'walk', score: number): number {
  const rule = RULE[kind];
  return score >= rule.longFromScore ? rule.longMin : rule.shortMin;
}

export function restSession(score: number): SessionOutline {
  return score < RULE.offUnderScore ? OFF : { kind: 'walk', minutes: minutesAt('walk', score) };
}

/** What the verdict alone calls for; null without one. */
export function specifiedOutline(
  { tier, score }: Verdict,
  style: QualityStyle,
): SessionOutline | null {
  if (score === null) return null;
  if (tier === 'ready') return qualitySession(style);
  return tier === 'easy' ? easyRun(minutesAt('easy', score)) : restSession(score);
}
