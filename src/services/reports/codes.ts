export const USAGE_CODES = ['app-opened', 'workout-sent', 'purchase-made'] as const;

export const FAULT_CODES = [
  'health-read-failed',
  'storage-read-failed',
  'storage-write-failed',
  'storage-damaged',
  'refresh-failed',
  'action-failed',
  'send-failed',
  'purchase-failed',
  'notification-failed',
  'companion-failed',
  'render-failed',
] as const;

/** All that the app can report. A fixed code has no room for a health value. */
export type ReportCode = (typeof USAGE_CODES)[number] | (typeof FAULT_CODES)[number];

/** Neither function throws or rejects: a failed report is never the runner's problem. */
export interface Reports {
  /** False in a build that has nowhere to send them. */
  readonly available: boolean;
  /** Call at each launch and on each change. Until then nothing is sent. */
  setEnabled(on: boolean): Promise<void>;
  send(code: ReportCode): void;
}
