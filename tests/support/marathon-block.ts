/** A made-up 16 weeks that end on a Sunday race: build weeks, a cold, two weeks off, and a taper. */
import { diary, type Entry } from './diary';

export const RACE_DAY = -3;
export const FIRST_DAY = RACE_DAY - 16 * 7 + 1;
export const COLD = [FIRST_DAY + 52, FIRST_DAY + 59];
/** The first run after the cold and the two weeks off. */
export const FIRST_DAY_BACK = FIRST_DAY + 71;

const VOLUME = [0.85, 0.95, 1.05, 0.8, 1.1, 1.2, 1.25, 1, 0, 0, 0.55, 0.85, 1.1, 1.2, 0.8, 0.45];

/** Monday to Sunday. */
const WEEK = [
  null,
  { run: 55, reserve: 0.81 },
  { run: 45, reserve: 0.58 },
  { run: 55, reserve: 0.7 },
  null,
  { run: 40, reserve: 0.57 },
  { run: 125, reserve: 0.63 },
];

function training(offset: number): Entry {
  const index = offset - FIRST_DAY;
  if (offset === RACE_DAY) return { run: 215, reserve: 0.82 };
  const planned = WEEK[((index % 7) + 7) % 7];
  if (!planned || offset > RACE_DAY || (offset >= COLD[0] && offset < FIRST_DAY_BACK)) return {};
  const volume = VOLUME[Math.floor(index / 7)] ?? 0.8;
  return { run: Math.round(planned.run * volume), reserve: volume < 0.6 ? 0.6 : planned.reserve };
}

export const isHard = (offset: number) => {
  const { run = 0, reserve = 0 } = training(offset);
  return run >= 90 || reserve >= 0.8;
};

/** With six weeks of steady running before it, and HRV that does not notice hard days. */
export function marathonBlock(seed: number) {
  const noise = (offset: number, channel: number) =>
    (Math.sin(offset * 91.7 + channel * 13.1 + seed) * 10_000) % 1;
  return diary(FIRST_DAY - 42, (offset) => {
    const ill = offset >= COLD[0] && offset <= COLD[1];
    return {
      ...training(offset),
      hrv: Math.round((ill ? 38 : 56) + 7 * noise(offset, 1)),
      rhr: Math.round((ill ? 57 : 50) + 2 * noise(offset, 2)),
      sleep: Math.round(455 + 35 * noise(offset, 3)),
    };
  });
}
