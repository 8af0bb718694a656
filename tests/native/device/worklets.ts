/** Enough of Worklets and Reanimated for them to load. There is no UI thread, so no worklet runs. */
import { inert } from './inert';

export function installWorklets() {
  Object.assign(globalThis, {
    // Whatever is created for the other thread comes back as a handle.
    __workletsModuleProxy: new Proxy(
      {},
      { get: (_, name: string) => () => (name.startsWith('create') ? {} : undefined) },
    ),
    __reanimatedModuleProxy: inert(),
  });
}
