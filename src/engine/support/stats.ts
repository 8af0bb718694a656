export function sum(values: readonly number[]): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

export function mean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sum(values) / values.length;
}

/** With n − 1. */
export function sampleSd(values: readonly number[]): number | null {
  const centre = mean(values);
  if (centre === null || values.length < 2) return null;
  return Math.sqrt(sum(values.map((value) => (value - centre) ** 2)) / (values.length - 1));
}

/** Interpolates linearly; `share` runs from 0 to 1. */
export function percentile(values: readonly number[], share: number): number | null {
  const sorted = values.slice().sort((a, b) => a - b);
  const position = (sorted.length - 1) * share;
  const below = sorted[Math.floor(position)];
  const above = sorted[Math.ceil(position)];
  if (below === undefined || above === undefined) return null;
  return below + (above - below) * (position % 1);
}

export function median(values: readonly number[]): number | null {
  return percentile(values, 0.5);
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function within(value: number, range: readonly [number, number]): boolean {
  return value >= range[0] && value <= range[1];
}

/** Clears floating-point dust, so that a value that lies on a threshold compares as equal to it. */
export function exact(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

/** Halves go away from zero, and there is no negative zero. */
export function roundWhole(value: number): number {
  return Math.sign(value) * Math.round(exact(Math.abs(value))) + 0;
}

export function roundTo(value: number, step: number): number {
  return roundWhole(value / step) * step;
}

export function floorTo(value: number, step: number): number {
  return Math.floor(exact(value / step)) * step;
}
