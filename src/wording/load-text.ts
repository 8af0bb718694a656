/** Load has two figures: now, which was scored, and tomorrow, which is a forecast. */
import type { Day, Past } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import { hasRatio, usualWeekProgress } from '@/engine/load/outlook';
import { RULES } from '@/engine/rules';
import { isAilment } from '@/engine/runner';
import { isRunning } from '@/engine/session/outline';
import { taperFor } from '@/engine/session/taper';
import { isRebuilding } from '@/engine/session/time-off';
import { WEEK_DAYS } from '@/engine/support/calendar';
import { sum } from '@/engine/support/stats';
import { usualWeekSums } from '@/engine/verdict/baseline';
import { balancedRange, loadPosition, statusOf } from '@/engine/verdict/verdict';
import { decimal, duration, placesFor, shown, weekday, whole } from './format';

const { balanced, usualEndsDaysAgo } = RULES.load;

export const BALANCED_TEXT = `${balanced[0]}–${balanced[1]}×`;

export interface LoadFigures {
  load: string;
  /** Both null while the usual week is unknown. */
  usual: string | null;
  range: string | null;
  /** Null also when the usual week is too small to divide by. */
  ratio: string | null;
}

/** With as many decimals as it takes for the division to come out, on the right side of the range. */
export function loadFigures(load: number, usual: number | null): LoadFigures {
  if (usual === null) return { load: decimal(load, 0), usual: null, range: null, ratio: null };
  const position = loadPosition(load, usual);
  const range = balancedRange(usual);
  // Just outside the range, the ratio is rounded away from it, so that it never reads as its edge.
  const ratioOf = (value: number, of: number): number => {
    const ratio = shown(value / of, 2);
    if (position === 'inside') return ratio;
    return position === 'below'
      ? Math.min(ratio, balanced[0] - 0.01)
      : Math.max(ratio, balanced[1] + 0.01);
  };
  const places = placesFor((each) => {
    const [low = 0, high = 0] = range.map((edge) => shown(edge, each));
    const value = shown(load, each);
    return hasRatio(usual)
      ? ratioOf(value, shown(usual, each)) === ratioOf(load, usual)
      : (value > high ? 'above' : value < low ? 'below' : 'inside') === position;
  });
  return {
    load: decimal(load, places),
    usual: decimal(usual, places),
    range: range.map((edge) => decimal(edge, places)).join('–'),
    ratio: hasRatio(usual) ? `${ratioOf(load, usual).toFixed(2)}×` : null,
  };
}

/** With the decimals that it takes for the range, multiplied out by hand, to be the one beside it. */
export function usualWeekFigures(usual: number): { usual: string; range: string } {
  const rangeOf = (value: number): string => balancedRange(value).map(whole).join('–');
  const places = placesFor((each) => rangeOf(shown(usual, each)) === rangeOf(usual));
  return { usual: decimal(usual, places), range: rangeOf(usual) };
}

export function againstUsual({ sevenDayLoad, baseline }: Day): string {
  const { usual, range, ratio } = loadFigures(sevenDayLoad, baseline.usualWeekLoad);
  if (usual === null) return 'still learning your usual week';
  if (sevenDayLoad === 0) return 'no workouts recorded';
  return ratio ? `${ratio} your usual week of ${usual}` : `against a range of ${range}`;
}

export interface LoadStory {
  headline: string;
  sentence: string;
}

/** What makes a load under the range the right one, if anything does. */
export function lightOnPurpose(guidance: Guidance): string | null {
  const { day, feeling, comebacks, efforts } = guidance;
  if (statusOf('load', day) !== 'warn') return null;
  if (isAilment(feeling)) return `while ${feeling}`;
  if (taperFor(guidance)) return 'in a taper';
  // The days of recovery stay in the 7 for a week after they end.
  const sinceDays = RULES.caution.afterRace.days[1] + WEEK_DAYS;
  if (efforts.some(({ raceSized, date }) => raceSized && day.date - date <= sinceDays))
    return 'after a race';
  return comebacks.length > 0 ? 'in a return' : null;
}

export function loadStory(guidance: Guidance): LoadStory {
  const { day, past, load } = guidance;
  const usual = day.baseline.usualWeekLoad;
  if (day.workoutsHidden) {
    return {
      headline: 'Health stopped sharing workouts',
      sentence:
        'Load is unknown, and costs no points. In Health, check that this app may read Workouts.',
    };
  }
  if (usual === null) {
    const { days, needs } = usualWeekProgress(past);
    return {
      headline: 'Learning your usual week',
      sentence: `That takes ${needs} days of history, and Health has shared ${days}. Until then load costs no points.`,
    };
  }
  if (statusOf('load', day) === 'unknown')
    return {
      headline: 'No recent workouts',
      sentence: 'Record a workout, and it counts here from the next morning.',
    };

  const position = loadPosition(day.sevenDayLoad, usual);
  const headline = hasRatio(usual)
    ? { below: 'Lighter than usual', inside: 'Balanced', above: 'Heavier than usual' }[position]
    : position === 'above'
      ? 'Building up'
      : 'A light week';
  const { runningMin, usualRunningMin } = load;
  const running = runningMin === 0 ? 'No running' : `${duration(runningMin)} running`;
  const usually =
    Math.round(usualRunningMin ?? 0) > 0 ? `; usually ${duration(usualRunningMin ?? 0)}` : '';
  const sentence = `${running} in 7 days${usually}.`;
  if (isRebuilding(guidance))
    return {
      headline: 'Building back after time off',
      sentence: `${sentence} That counts your time off.`,
    };
  const cause = lightOnPurpose(guidance);
  return cause
    ? { headline: `Light, as expected ${cause}`, sentence: `${sentence} Less is right ${cause}.` }
    : { headline, sentence };
}

/** Null when there is nothing to forecast against. */
export function tomorrowsLoad({ day, load: { tomorrow } }: Guidance): Guidance['load']['tomorrow'] {
  return statusOf('load', day) === 'unknown' ? null : tomorrow;
}

/** Today's session is what would leave tomorrow's 7 days above the range. */
export function goesAbove(guidance: Guidance): boolean {
  const forecast = tomorrowsLoad(guidance);
  return (
    forecast !== null &&
    forecast.withSession &&
    isRunning(guidance.recommendation.session.outline) &&
    !isRebuilding(guidance) &&
    loadPosition(forecast.load, forecast.usual) === 'above'
  );
}

/** The one line on the session card. */
export function loadStatus(guidance: Guidance): string {
  const { day } = guidance;
  const { headline } = loadStory(guidance);
  const { ratio } = loadFigures(day.sevenDayLoad, day.baseline.usualWeekLoad);
  const words = day.workoutsHidden
    ? 'unknown, as Health stopped sharing workouts'
    : headline.toLowerCase();
  if (!goesAbove(guidance)) return ratio ? `Load ${ratio}, ${words}` : `Load: ${words}`;
  const above = `${statusOf('load', day) === 'bad' ? 'still ' : ''}above range tomorrow`;
  return ratio ? `Load ${ratio} now, ${above}` : `Load: building up, ${above}`;
}

export function forecastName({ load: { tomorrow } }: Guidance): string {
  return tomorrow?.withSession ? 'Tomorrow, with this session' : 'Tomorrow, so far';
}

/** Why tomorrow's figure is lower than today's. */
export function dropsOutText(guidance: Guidance): string | null {
  const day = tomorrowsLoad(guidance)?.dropsOut;
  if (!day) return null;
  const minutes = sum(day.workouts.map((workout) => workout.minutes));
  return `Last ${weekday(day.date)}’s ${duration(minutes)} drops out`;
}

export function roomText({ roomMin }: Guidance): string | null {
  return roomMin === null ? null : `Room today: up to ${duration(roomMin)} easy.`;
}

/** Empty unless the usual week stands on less than the full five weeks and a bit. */
export function partialHistoryText(past: Past): string {
  const full = usualEndsDaysAgo[1] - usualEndsDaysAgo[0] + 1;
  if (usualWeekSums(past).length === full) return '';
  return ` Health shares only the last ${usualWeekProgress(past).days} days. Earlier days count as unknown, not as rest.`;
}
