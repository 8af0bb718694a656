/** A made-up runner who trains as usual for ten weeks, and then does whatever the card says. */
import { guidanceFor, type Guidance } from '@/engine/guidance';
import { emptyEntry, withFeeling, type Feeling } from '@/engine/log';
import { judgeSamples } from '@/engine/replay';
import { NEW_RUNNER, withUnwell } from '@/engine/runner';
import { offerOf } from '@/engine/session/recommendation';
import { weekdayOf } from '@/engine/support/calendar';
import { learnedWeek } from '@/engine/week/learned-week';
import { diary, TODAY, weekFrom, ZONE, type Entry } from './diary';
import { randomFrom } from './random';

/** The Monday on which they start to follow it. */
const START = -2;
const RESERVE = { easy: 0.62, long: 0.65, quality: 0.76, walk: 0.25 };

export const USUAL_WEEKS = {
  beginner: weekFrom('easy-25 off easy-25 off off easy-25 off'),
  marathoner: weekFrom('off quality-60 easy-50 quality-60 off easy-50 long-130'),
  'high mileage': weekFrom('easy-60 quality-75 easy-65 easy-60 quality-75 easy-50 long-135'),
  'no fixed days': null,
};

interface Options {
  seed: number;
  days: number;
  acceptsWeek: boolean;
  feeling?: (day: number) => Feeling | null;
  /** Changes a day's readings or training. Days count from the start. */
  event?: (day: number) => Entry | false;
}

/** Each morning's guidance, as it was before that day's run. */
export function follow(
  name: keyof typeof USUAL_WEEKS,
  { seed, days, acceptsWeek, feeling, event }: Options,
): Guidance[] {
  const random = randomFrom(seed);
  const entries: Record<number, Entry> = {};
  const night = (): Entry => ({
    hrv: Math.round(55 + 6 * random.bell()),
    rhr: Math.round(50 + 1.5 * random.bell()),
    sleep: Math.round(450 + 25 * random.bell()),
  });
  const training = (kind: string, minutes: number): Entry =>
    kind === 'off'
      ? {}
      : {
          run: minutes,
          activity: kind === 'walk' ? 'walk' : 'run',
          reserve: RESERVE[kind] + 0.012 * random.bell(),
        };

  for (let offset = START - 70; offset < START; offset++) {
    const anyDay = {
      kind: random.pick(['off', 'off', 'off', 'easy', 'easy', 'easy', 'quality']),
      minutes: random.between(30, 60),
    };
    const { kind, minutes } = USUAL_WEEKS[name]?.[weekdayOf(TODAY + offset)] ?? anyDay;
    entries[offset] = { ...night(), ...training(kind, minutes) };
  }

  const mornings: Guidance[] = [];
  const log = new Map();
  let runner = NEW_RUNNER;
  for (let day = 0; day < days; day++) {
    const [offset, date] = [START + day, TODAY + START + day];
    const { run, reserve, ...readings } = (event?.(day) || {}) as Entry;
    entries[offset] = { ...night(), ...readings };
    const felt = feeling?.(day) ?? null;
    log.set(date, withFeeling(emptyEntry(date), felt));
    if (felt)
      runner = { ...runner, illnesses: withUnwell(runner.illnesses, date, felt === 'unwell') };

    const records = judgeSamples(diary(START - 70, entries, offset), {
      zone: ZONE,
      through: date,
      runner,
      log,
    });
    if (day === 0 && acceptsWeek)
      runner = { ...runner, week: learnedWeek(guidanceFor(records, date)) };
    const guidance = guidanceFor({ ...records, runner }, date);
    const { outline, durationMin } = guidance.recommendation.session;
    log.set(date, { ...guidance.entry, offered: offerOf(guidance, outline) });
    Object.assign(
      entries[offset],
      run === undefined ? training(outline.kind, durationMin ?? 0) : { run, reserve },
    );
    mornings.push(guidance);
  }
  return mornings;
}
