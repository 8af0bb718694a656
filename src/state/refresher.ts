/** When refreshes meet: the runner's takes over from one in flight, and a wake runs after it. */
import type { Connection } from './connection';
import { refreshSource, type RefreshCause } from './refresh';

/** Recent days take a second or two, so a read that is older than this is hanging. */
const STUCK_MS = 5000;

interface Run {
  cause: RefreshCause;
  startedAt: number;
  controller: AbortController;
  result: Promise<boolean>;
}

/** The refresh resolves, once all is published, to whether Health was read. It never rejects. */
export function createRefresher(connection: Connection): (cause: RefreshCause) => Promise<boolean> {
  let latest: Run | null = null;
  let nextWake: Promise<boolean> | null = null;

  async function run(cause: RefreshCause, signal: AbortSignal): Promise<boolean> {
    // At once, so that yesterday's verdict is never on screen as today's.
    connection.readClock();
    await connection.open();
    const context = connection.context(signal);
    const { source, settings } = context.get();
    if (!source || !settings.onboarded || context.signal.aborted) return false;
    const read = await refreshSource(context, source, cause).catch(connection.halt);
    // Publishing follows the state through the same queue, so this waits for it.
    await context.write(async () => {}).catch(() => {});
    return read === true;
  }

  function start(cause: RefreshCause): Promise<boolean> {
    // The one in flight may be hanging on a phone that was locked, so it is not waited for.
    latest?.controller.abort();
    const controller = new AbortController();
    const own: Run = {
      cause,
      startedAt: connection.context().services.now(),
      controller,
      result: run(cause, controller.signal).then((read) => {
        if (latest !== own) return latest?.result ?? read;
        latest = null;
        controller.abort();
        return read;
      }),
    };
    latest = own;
    return own.result;
  }

  return (cause) => {
    if (cause !== 'wake' || !latest) return start(cause);
    const { get, services } = connection.context();
    if (get().reading && services.now() - latest.startedAt > STUCK_MS) return start(latest.cause);
    return (nextWake ??= latest.result.then(() => {
      nextWake = null;
      return latest?.result ?? start('wake');
    }));
  };
}
