export class TimeoutError extends Error {}

/** The work was called off: its data was deleted or switched, or a newer refresh took over. */
export class AbortError extends Error {}

/** Stops waiting after `ms`, or when `signal` aborts. The work itself goes on. */
export function withTimeout<T>(work: Promise<T>, ms: number, signal?: AbortSignal): Promise<T> {
  let stop = (): void => {};
  const stopped = new Promise<never>((_, reject) => {
    const abort = (): void => reject(new AbortError());
    const timer = setTimeout(() => reject(new TimeoutError()), ms);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    stop = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    };
  });
  return Promise.race([stopped, work]).finally(stop);
}

/** For a native call that should answer at once. One that never does must not hold up the next tap. */
export function promptly<T>(call: Promise<T>): Promise<T> {
  return withTimeout(call, 3000);
}
