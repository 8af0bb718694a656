import type { StoreApi } from 'zustand/vanilla';

import type { DayNumber } from '@/engine/support/calendar';
import type { History } from '@/engine/day';
import type { Instant } from '@/engine/readings/samples';
import type { TimeZone } from '@/engine/support/time-zones';
import type { HealthSource, ReadFailure } from '@/health/source';
import type { Billing } from '@/services/billing/billing';
import type { companion } from '@/services/companion/native';
import type { Notifier, Permission } from '@/services/notifications/notifier';
import type { reports } from '@/services/reports';
import type { Watch } from '@/services/watch/watch';
import { FREE, type Entitlement } from '@/storage/entitlement';
import { NEVER_SYNCED, type SyncState, type Journal } from '@/storage/journal';
import { DEFAULT_SETTINGS, type Settings } from '@/storage/settings';

/** Whose data is shown. A phone has one profile; the preview has the sample runner and an export. */
export interface DataSource {
  kind: 'apple-health' | 'sample' | 'export';
  source: HealthSource;
  journal: Journal;
  /** An export is shown as of this morning, in place of today. */
  pinnedDay: DayNumber | null;
}

/** Everything outside the app's own logic, the clock included. */
export interface Services {
  now(): Instant;
  zone(): TimeZone;
  openDataSource(): Promise<DataSource>;
  billing: Billing;
  watch: Watch;
  notifier: Notifier;
  companion: typeof companion;
  reports: typeof reports;
}

export interface AppState {
  /** `unreadable` and `too-new` are about storage, and nothing is written in either. */
  phase: 'closed' | 'open' | 'unreadable' | 'too-new';
  profile: DataSource | null;
  now: Instant;
  zone: TimeZone;
  today: DayNumber;
  settings: Settings;
  entitlement: Entitlement;
  permission: Permission;
  bookmark: SyncState;
  history: History;
  /** The journal's pages that `history` holds in full. */
  pages: ReadonlySet<number>;
  /** Health's recent days are being read. */
  reading: boolean;
  /** How far the filling in of older days has come, 0 to 1. */
  filling: number | null;
  /** Why the last read gave nothing new. */
  problem: ReadFailure | 'empty' | null;
  /** What is on screen is not on disk yet. */
  unsaved: boolean;
  /** A record was damaged and set aside since the app opened. */
  repaired: boolean;
}

export const CLOSED: AppState = {
  phase: 'closed',
  profile: null,
  now: 0,
  zone: 'UTC',
  today: 0,
  settings: DEFAULT_SETTINGS,
  entitlement: FREE,
  permission: 'undetermined',
  bookmark: NEVER_SYNCED,
  history: new Map(),
  pages: new Set(),
  reading: false,
  filling: null,
  problem: null,
  unsaved: false,
  repaired: false,
};

export interface Context {
  services: Services;
  get: StoreApi<AppState>['getState'];
  set(change: Partial<AppState>): void;
  /** Runs the task after every earlier one has ended. All storage is read and written in turn. */
  inTurn<T>(task: () => Promise<T>): Promise<T>;
}
