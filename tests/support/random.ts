/** The same seed gives the same numbers. */
export function randomFrom(seed: number) {
  let state = seed * 7919 + 13;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  next();
  return {
    chance: (share: number) => next() < share,
    between: (low: number, high: number) => low + Math.floor(next() * (high - low + 1)),
    pick: <T>(items: readonly T[]) => items[Math.floor(next() * items.length)],
    /** Bell-shaped, with a mean of 0 and an SD of 1. */
    bell: () => (next() + next() + next() - 1.5) * 2,
  };
}
