/** Which session a day calls for, and how far the runner may bend it. */
import {
  QUALITY_STYLES,
  type Choice,
  type Day,
  type Feeling,
  type SessionOutline,
  type QualityStyle,
} from '../day';
import { RULES } from '../rules';

const { easy, walk, easyChoicesMin, offUnderScore } = RULES.session;
const STEP: Record<SessionOutline['kind'], number> = { off: 0, walk: 1, easy: 2, quality: 3 };
const OFF: SessionOutline = { kind: 'off' };

export function isRun({ kind }: SessionOutline): boolean {
  return kind === 'quality' || kind === 'easy';
}

export function stepsAbove(plan: SessionOutline, other: SessionOutline): number {
  return STEP[plan.kind] - STEP[other.kind];
}

/** Equal for equal plans: "quality-tempo", "easy-45", "off". */
export function planKey(plan: SessionOutline): string {
  if (plan.kind === 'off') return plan.kind;
  return `${plan.kind}-${plan.kind === 'quality' ? plan.style : plan.minutes}`;
}

export function samePlan(a: SessionOutline, b: SessionOutline): boolean {
  return planKey(a) === planKey(b);
}

function sized(kind: 'easy' | 'walk', score: number): SessionOutline {
  const rule = kind === 'easy' ? easy : walk;
  return { kind, minutes: score >= rule.longFromScore ? rule.longMin : rule.shortMin };
}

/** What the verdict alone calls for; null without one. */
export function verdictPlan(
  { verdict: { tier, score } }: Day,
  style: QualityStyle,
): SessionOutline | null {
  if (score === null) return null;
  if (tier === 'ready') return { kind: 'quality', style };
  if (tier === 'easy') return sized('easy', score);
  return score < offUnderScore ? OFF : sized('walk', score);
}

/** The verdict's plan after the check-in. */
export function suggestedPlan(day: Day, style: QualityStyle): SessionOutline | null {
  const plan = verdictPlan(day, style);
  const { feeling } = day.choice;
  if (!plan || feeling === null || feeling === 'good') return plan;
  if (feeling === 'unwell') return OFF;
  if (plan.kind === 'quality') return { kind: 'easy', minutes: easy.shortMin };
  return plan.kind === 'easy' ? sized('walk', day.verdict.score ?? 0) : OFF;
}

/** What a cautioned quality session gives way to: the shorter run when the body is behind it. */
export function easyAlternative({ cautions }: Day): SessionOutline {
  const fresh = cautions.every((caution) => caution === 'enough-quality');
  return { kind: 'easy', minutes: fresh ? easy.longMin : easy.shortMin };
}

/** Hardest kind first: every easier session, other lengths, and one step harder unless unwell. */
export function planOptions(day: Day, style: QualityStyle): SessionOutline[] {
  const suggested = suggestedPlan(day, style);
  if (!suggested) return [];
  if (day.choice.feeling === 'unwell') return [OFF];
  const all: SessionOutline[] = [
    ...QUALITY_STYLES.map((each): SessionOutline => ({ kind: 'quality', style: each })),
    ...easyChoicesMin.map((minutes): SessionOutline => ({ kind: 'easy', minutes })),
    { kind: 'walk', minutes: walk.shortMin },
    { kind: 'walk', minutes: walk.longMin },
    OFF,
  ];
  return all.filter((plan) => {
    const steps = stepsAbove(plan, suggested);
    // A step up from a walk is a short run, not an hour.
    return steps < 1 || (steps === 1 && (plan.kind !== 'easy' || plan.minutes <= easy.shortMin));
  });
}

/** The runner's choice, for as long as the day's verdict and check-in allow it. */
export function pickedPlan(day: Day): SessionOutline | null {
  const { plan } = day.choice;
  return plan && planOptions(day, 'intervals').some((option) => samePlan(option, plan))
    ? plan
    : null;
}

/** The session was quality, and either had no caution or the runner chose it anyway. */
export function meantQuality(day: Day): boolean {
  const picked = pickedPlan(day);
  if (picked) return picked.kind === 'quality';
  return day.cautions.length === 0 && suggestedPlan(day, 'intervals')?.kind === 'quality';
}

/** Feeling worse overrides an earlier adjustment, unless that was easier still. */
export function checkIn(day: Day, feeling: Feeling | null): Choice {
  const choice = { ...day.choice, feeling };
  const suggested = suggestedPlan({ ...day, choice }, 'intervals');
  if (!choice.plan || !suggested || feeling === null || feeling === 'good') return choice;
  return stepsAbove(choice.plan, suggested) < 0 ? choice : { ...choice, plan: null };
}
