import { HealthError } from '@/health/source';

/** A call made while one with the same key is running joins it. */
export function singleFlight<Args extends unknown[], T>(
  task: (...args: Args) => Promise<T>,
  keyOf: () => unknown = () => null,
): (...args: Args) => Promise<T> {
  const running = new Map<unknown, Promise<T>>();
  return (...args) => {
    const key = keyOf();
    const flight = running.get(key) ?? task(...args).finally(() => running.delete(key));
    running.set(key, flight);
    return flight;
  };
}

/** How long Health may take, and the watch, whose answer can wait on a permission sheet. */
const PATIENCE_MS = { timeout: 25_000, 'not-scheduled': 120_000 };

export function withTimeout<T>(answer: Promise<T>, reason: keyof typeof PATIENCE_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new HealthError('timeout')), PATIENCE_MS[reason]);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
