/** The specification's session for a verdict, and how sessions compare. */
import type { Verdict } from '../day';
import type { SessionKind, SessionOutline } from '../log';
import { RULES } from '../rules';
import type { QualityStyle, Runner } from '../runner';
import { weekdayOf, type DayNumber } from '../support/calendar';

const { offUnderScore } = RULES.session;

export const OFF: SessionOutline = { kind: 'off' };

/** How demanding each kind is. A long run is an easy run. */
export const LEVEL: Record<SessionKind, number> = { off: 0, walk: 1, easy: 2, long: 2, quality: 3 };

export const easyRun = (minutes: number): SessionOutline => ({ kind: 'easy', minutes });

/** At its own length, with no planned minutes to fill. */
export function qualitySession(style: QualityStyle): SessionOutline {
  return { kind: 'quality', style, minutes: null };
}

export function isRunning({ kind }: SessionOutline): boolean {
  return LEVEL[kind] >= LEVEL.easy;
}

/** Equal for the same choice: "quality-tempo", "easy-45", "off". */
export function outlineKey(outline: SessionOutline): string {
  if (outline.kind === 'off') return outline.kind;
  return `${outline.kind}-${outline.kind === 'quality' ? outline.style : outline.minutes}`;
}

export function sameOutline(a: SessionOutline, b: SessionOutline): boolean {
  return outlineKey(a) === outlineKey(b);
}

export function minutesAt(kind: 'easy' | 'walk', score: number): number {
  const rule = RULES.session[kind];
  return score >= rule.longFromScore ? rule.longMin : rule.shortMin;
}

/** What the verdict alone calls for; null without one. */
export function specifiedOutline(
  { tier, score }: Verdict,
  style: QualityStyle,
): SessionOutline | null {
  if (score === null) return null;
  if (tier === 'ready') return qualitySession(style);
  if (tier === 'easy') return easyRun(minutesAt('easy', score));
  return score < offUnderScore ? OFF : { kind: 'walk', minutes: minutesAt('walk', score) };
}

/** What the runner's week has for that date; null without a week. */
export function plannedOutline(
  { week, qualityPref }: Runner,
  date: DayNumber,
): SessionOutline | null {
  const planned = week?.[weekdayOf(date)];
  if (!planned) return null;
  if (planned.kind === 'off') return OFF;
  const { kind, minutes } = planned;
  return kind === 'quality' ? { kind, style: qualityPref, minutes } : { kind, minutes };
}
