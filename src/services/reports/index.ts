import { createQueue } from '../queue';
import { FAULT_CODES, USAGE_CODES, type ReportCode, type Reports } from './codes';
import { deleteUnsent, isCollecting, isLinked, startReporter, type Reporter } from './crashlytics';
import { scrubUncaughtErrors, startWithoutHandlers } from './uncaught';

export type { ReportCode } from './codes';

// The native side records crashes from launch, before the stored setting has been read.
if (isLinked) scrubUncaughtErrors();

let optedIn = false;
let reporter: Reporter | null = null;
const queue = createQueue();

/** Keeps a report behind the opt-in before it, and swallows every failure. */
function enqueue(step: () => void | Promise<void>): Promise<void> {
  return queue(async () => step()).catch(() => undefined);
}

// Crashlytics applies a change of mind at the next launch, so each report is checked here too.
function record(error: Error): void {
  if (!optedIn) return;
  void enqueue(() => {
    if (optedIn) reporter?.record(error);
  });
}

function kindOf(code: ReportCode): 'usage' | 'fault' | null {
  if (USAGE_CODES.some((known) => known === code)) return 'usage';
  return FAULT_CODES.some((known) => known === code) ? 'fault' : null;
}

export const reports: Reports = {
  available: isLinked,
  setEnabled(on) {
    optedIn = on && isLinked;
    return enqueue(async () => {
      if (!isLinked || !(on || reporter || isCollecting())) return deleteUnsent();
      reporter ??= startWithoutHandlers(startReporter, record);
      await reporter.setCollecting(on);
    });
  },
  send(code) {
    const kind = kindOf(code);
    if (kind) record(new Error(`${kind}: ${code}`));
  },
};
