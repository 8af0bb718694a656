/** The days before the runner's race. */
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { nextRace, type Race } from '../runner';
import { atMost } from './limits';
import { asEasy, isRunning, scaled } from './outline';
import type { Step } from './step';

/** The race that this day tapers for, or is the day of. */
export function taperFor({ day: { date }, runner }: Morning): Race | null {
  const race = nextRace(runner, date);
  return race && race.date - date <= RULES.race.taperDays[race.distance] ? race : null;
}

export const taper: Step = (morning, outline) => {
  const race = taperFor(morning);
  const row =
    race && RULES.race.taper.find(({ fromDays }) => race.date - morning.day.date >= fromDays);
  if (!row || !isRunning(outline)) return null;
  const longShare = outline.kind === 'long' ? row.longShare : null;
  const run = longShare || (outline.kind === 'quality' && row.quality) ? outline : asEasy(outline);
  const shorter = scaled(run, longShare ?? row.share, RULES.session.leastScaledMin);
  return [atMost(morning, shorter, row.mostMin), { kind: 'taper', race }];
};
