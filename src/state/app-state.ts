import type { History } from '@/engine/day';
import type { Log } from '@/engine/log';
import type { DayNumber, Instant } from '@/engine/support/calendar';
import type { TimeZone } from '@/engine/support/time-zones';
import type { HealthSource } from '@/health/source';
import type { Backup } from '@/services/backup/backup';
import type { Billing } from '@/services/billing/billing';
import type { Companion } from '@/services/companion/snapshot';
import type { Notifier, Permission } from '@/services/notifications/notifier';
import type { Reports } from '@/services/reports/codes';
import type { Watch } from '@/services/watch/watch';
import { FREE, type Entitlement } from '@/storage/entitlement';
import type { StorageFailure } from '@/storage/records';
import { DEFAULT_SETTINGS, type Settings } from '@/storage/settings';
import { EMPTY_RECORDS, type SingleRecords } from '@/storage/source-records';
import type { ActionKind, ReadProblem } from '@/wording/status-text';

/** Whose data is shown, and where it is kept. A phone has one: Apple Health. */
export interface DataSource {
  name: string;
  health: HealthSource;
  /** A refusal hides deletions too, so this tells a source emptied of workouts from a silent one. */
  hasDeletedWorkouts?(): Promise<boolean>;
  /** The moment as of which its days are shown. */
  asOf(now: Instant): Instant;
}

/** Everything outside the app's own logic, the clock included. */
export interface Services {
  now(): Instant;
  zone(): TimeZone;
  /** False while iOS runs the app in the background. */
  inForeground(): boolean;
  openDataSource(): Promise<DataSource>;
  backup: Backup;
  billing: Billing;
  notifier: Notifier;
  companion: Companion;
  watch: Watch;
  reports: Reports;
}

export interface AppState extends SingleRecords {
  /** Nothing is written unless it is `open`. */
  phase: 'closed' | 'open' | StorageFailure;
  source: DataSource | null;
  now: Instant;
  zone: TimeZone;
  today: DayNumber;
  settings: Settings;
  entitlement: Entitlement;
  permission: Permission;
  history: History;
  log: Log;
  /** No other tab or screen is in front of Today. */
  todayFocused: boolean;
  /** Health's recent days are being read. */
  reading: boolean;
  /** How far the first read of the whole history has come, 0 to 1. */
  filling: number | null;
  /** Why the last read gave nothing new. */
  problem: ReadProblem | null;
  /** What the runner's last action was, if it ran into a fault of the app's own. */
  failedAction: ActionKind | null;
  /** What is on screen is not on disk yet. */
  unsaved: boolean;
  /** A record was damaged and set aside since the app opened. */
  repaired: boolean;
  /** This is a new phone, with the last one's backup. */
  restored: boolean;
}

export const CLOSED: AppState = {
  ...EMPTY_RECORDS,
  phase: 'closed',
  source: null,
  now: 0,
  zone: 'UTC',
  today: 0,
  settings: DEFAULT_SETTINGS,
  entitlement: FREE,
  permission: 'undetermined',
  history: new Map(),
  log: new Map(),
  todayFocused: false,
  reading: false,
  filling: null,
  problem: null,
  failedAction: null,
  unsaved: false,
  repaired: false,
  restored: false,
};
