/** A made-up runner who trains as usual for ten weeks, and then does whatever the card says. */
import { guidanceFor, type Guidance } from '@/engine/guidance';
import { intensityAt } from '@/engine/load/intensity';
import { emptyEntry, withFeeling, type Feeling } from '@/engine/log';
import { judgeSamples } from '@/engine/replay';
import { afterFeeling, NEW_RUNNER, type Runner } from '@/engine/runner';
import { offerOf } from '@/engine/session/recommendation';
import { learnedWeek } from '@/engine/week/learned-week';
import { diary, TODAY, weekFrom, ZONE, type Entry } from './diary';
import { randomFrom } from './random';

/** The Monday on which they start to follow it. */
const START = -2;
export const FIRST_DATE = TODAY + START;

const RESERVE = { easy: 0.62, long: 0.65, quality: 0.76, walk: 0.25 };

export const USUAL_WEEKS = {
  beginner: weekFrom('easy-25 off easy-25 off off easy-25 off'),
  marathoner: weekFrom('off quality-60 easy-50 quality-60 off easy-50 long-130'),
  'high mileage': weekFrom('easy-60 quality-75 easy-65 easy-60 quality-75 easy-50 long-135'),
  'no fixed days': null,
  'eight-day rota': weekFrom('off off easy-40 off quality-50 easy-45 off long-100'),
};

/** Days count from the start. */
export interface Life {
  seed: number;
  days: number;
  acceptsWeek: boolean;
  told?: Partial<Runner>;
  feeling?: (day: number) => Feeling | null;
  /** Changes a day's readings or training. */
  event?: (day: number) => Entry | false;
  /** From this day on, each session is run at just the effort that the forecast takes it for. */
  exactFrom?: number;
}

function asForecast({ forecast, recommendation }: Guidance): Entry {
  const [workout] = forecast[0].morning.past[0].workouts;
  if (!workout) return {};
  const { minutes: run, activity, intensity } = workout;
  let reserve = 0;
  for (let step = 0.5; step > 1e-12; step /= 2)
    if (intensityAt(reserve + step) <= intensity) reserve += step;
  return {
    run,
    activity,
    reserve,
    ...(recommendation.session.outline.kind === 'quality' && { hardest: 0.9 }),
  };
}

/** Each morning's guidance, as it was before that day's run. */
export function follow(
  name: keyof typeof USUAL_WEEKS,
  { seed, days, acceptsWeek, told, feeling, event, exactFrom = Infinity }: Life,
): Guidance[] {
  const random = randomFrom(seed);
  const entries: Record<number, Entry> = {};
  const night = (): Entry => ({
    hrv: Math.round(55 + 6 * random.bell()),
    rhr: Math.round(50 + 1.5 * random.bell()),
    sleep: Math.round(450 + 25 * random.bell()),
  });
  const training = (kind: string, minutes?: number | null): Entry =>
    minutes
      ? {
          run: minutes,
          activity: kind === 'walk' ? 'walk' : 'run',
          reserve: RESERVE[kind] + (exactFrom < Infinity ? 0 : 0.012 * random.bell()),
        }
      : {};

  const usual = USUAL_WEEKS[name];
  for (let day = -70; day < 0; day++) {
    const anyKind = random.pick(['off', 'off', 'off', 'easy', 'easy', 'easy', 'quality']);
    const anyMinutes = random.between(30, 60);
    const { kind, minutes } = usual?.at(day % usual.length) ?? {
      kind: anyKind,
      minutes: anyKind === 'off' ? 0 : anyMinutes,
    };
    entries[START + day] = { ...night(), ...training(kind, minutes), ...event?.(day) };
  }

  const mornings: Guidance[] = [];
  const log = new Map();
  let runner = { ...NEW_RUNNER, ...told };
  for (let day = 0; day < days; day++) {
    const [offset, date] = [START + day, FIRST_DATE + day];
    const { run, reserve, ...readings } = (event?.(day) || {}) as Entry;
    entries[offset] = { ...night(), ...readings };
    const felt = feeling?.(day) ?? null;
    log.set(date, withFeeling(emptyEntry(date), felt));
    if (felt) runner = afterFeeling(runner, date, felt);

    const records = judgeSamples(diary(START - 70, entries, offset), {
      zone: ZONE,
      through: date,
      runner,
      log: new Map(log),
    });
    if (day === 0 && acceptsWeek)
      runner = { ...runner, week: learnedWeek(guidanceFor(records, date)) };
    const guidance = guidanceFor({ ...records, runner }, date);
    const { outline, durationMin } = guidance.recommendation.session;
    log.set(date, { ...guidance.entry, offered: offerOf(guidance, outline) });
    const asLed = day >= exactFrom ? asForecast(guidance) : training(outline.kind, durationMin);
    Object.assign(entries[offset], run === undefined ? asLed : { run, reserve });
    mornings.push(guidance);
  }
  return mornings;
}
