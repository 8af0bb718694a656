import { scrub } from './scrub';

interface RejectionTracking {
  allRejections: boolean;
  onUnhandled(id: number, reason: unknown): void;
}

declare const HermesInternal:
  { enablePromiseRejectionTracker?(options: RejectionTracking): void } | undefined;

/**
 * React Native turns a fatal error into a native crash that quotes its message, and Crashlytics
 * records that crash. Debug builds keep their messages, since they upload nothing.
 */
export function scrubUncaughtErrors(): void {
  if (__DEV__) return;
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) => crash(scrub(thrown, 'uncaught'), isFatal));
}

/**
 * Starting the SDK installs handlers that upload messages as they are. This starts it, puts the
 * earlier error handler back, and hands scrubbed rejections to `onRejection`.
 */
export function startWithoutHandlers<Sdk>(
  start: () => Sdk,
  onRejection: (error: Error) => void,
): Sdk {
  const handler = ErrorUtils.getGlobalHandler();
  try {
    return start();
  } finally {
    ErrorUtils.setGlobalHandler(handler);
    const tracking: RejectionTracking = {
      allRejections: true,
      onUnhandled: (_id, reason) => onRejection(scrub(reason, 'unhandled-rejection')),
    };
    // The SDK watches this polyfill, while the app's own promises are Hermes'.
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the package has no types
    require('promise/setimmediate/rejection-tracking').enable(tracking);
    if (!__DEV__ && typeof HermesInternal !== 'undefined') {
      HermesInternal.enablePromiseRejectionTracker?.(tracking);
    }
  }
}
