/** Time that passes only when a test says so. */
const timers = new Map<number, { due: number; run: () => void }>();
let now = 0;
let lastId = 0;

function after(delay: number | undefined, run: () => void, id = ++lastId) {
  timers.set(id, { due: now + Math.max(0, delay || 0), run });
  return id;
}

const cancel = (id: number) => void timers.delete(id);

function every(task: () => void, delay: number) {
  const id = after(delay, function run() {
    after(delay, run, id);
    task();
  });
  return id;
}

export function installClock(start: number) {
  now = start;
  Object.assign(globalThis, {
    Date: new Proxy(Date, {
      construct: (target, args) => Reflect.construct(target, args.length > 0 ? args : [now]),
      get: (target, key) => (key === 'now' ? () => now : Reflect.get(target, key)),
    }),
    nativePerformanceNow: () => now - start,
    setTimeout: (task: any, delay: number, ...args: unknown[]) => after(delay, () => task(...args)),
    setInterval: every,
    requestAnimationFrame: (task: any) => after(16, () => task(now - start)),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
  });
}

/** `drain` must wait until no promise is left to run. */
export async function advance(milliseconds: number, drain: () => Promise<unknown>) {
  const until = now + milliseconds;
  for (;;) {
    await drain();
    const [next] = [...timers].sort(([, a], [, b]) => a.due - b.due);
    if (!next || next[1].due > until) break;
    const [id, { due, run }] = next;
    timers.delete(id);
    now = due;
    run();
  }
  now = until;
}
