/** Mornings on which last night reaches Health a piece at a time, in any order. */
import { daysFrom } from '@/engine/support/calendar';
import { at, measured, slept } from './diary';
import type { randomFrom } from './random';

const BEDTIME = -1;

/** The runner usually wakes within half an hour of 07:00. */
export function nightInPieces(random: ReturnType<typeof randomFrom>, offset: number) {
  const early = random.chance(0.2);
  const woke = early ? 4.5 : random.between(65, 75) / 10;
  const source = random.pick(['Watch', 'Watch', 'Sleep app']);
  const through = (share: number) => at(offset, BEDTIME + share * (woke - BEDTIME));

  const parts = random.between(1, 4);
  const sleep = daysFrom(1, parts).map((part) =>
    slept(through((part - 1) / parts), through(part / parts), { source }),
  );
  const shares = daysFrom(1, random.between(1, 4)).map(() => random.between(1, 99) / 100 + 0.005);
  const hrv = shares.map((share) => measured(through(share), random.between(35, 65)));

  const inOrder = [
    ...sleep.map((sample) => ['sleep', sample] as const),
    ...hrv.map((sample) => ['hrv', sample] as const),
    ['restingHr', measured(through(1), random.between(48, 58))] as const,
  ];
  const pieces: typeof inOrder = [];
  for (const piece of inOrder) pieces.splice(random.between(0, pieces.length), 0, piece);
  const endsWhole = !early && (source === 'Watch' || shares.some((share) => share > 0.5));
  return { woke, pieces, endsWhole };
}
