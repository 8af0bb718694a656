/** A call made while another is running joins it. */
export function singleFlight<Args extends unknown[], T>(
  task: (...args: Args) => Promise<T>,
): (...args: Args) => Promise<T> {
  let running: Promise<T> | null = null;
  return (...args) => (running ??= task(...args).finally(() => (running = null)));
}
