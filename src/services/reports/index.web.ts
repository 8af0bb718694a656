import type { Reports } from './codes';

export type { ReportCode } from './codes';

/** Crashlytics has no web client, so the browser sends nothing. */
export const reports: Reports = {
  available: false,
  setEnabled: () => Promise.resolve(),
  send: () => undefined,
};
