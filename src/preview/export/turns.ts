/** The reader gives up the thread after this long. */
const TURN_MS = 16;

export interface ReadOptions {
  /** Gets a share from 0 to 1, at most once a frame. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** A message and not a timer, because browsers slow a hidden tab's timers to one a second. */
function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Awaited before each short step of work. It reports, lets the page run, and throws on Cancel. */
export type BeforeStep = (progress: number) => Promise<void>;

export function takeTurns({ onProgress, signal }: ReadOptions): BeforeStep {
  let turnEnds = 0;
  return async (progress) => {
    if (performance.now() >= turnEnds) {
      onProgress?.(progress);
      await nextTask();
      turnEnds = performance.now() + TURN_MS;
    }
    signal?.throwIfAborted();
  };
}
