import { appleHealth } from '@/health/apple/apple-health';
import { journalNamed } from '@/storage/journal';
import type { DataSource } from './app-state';

/** A phone reads Apple Health and nothing else. */
export async function openDataSource(): Promise<DataSource> {
  return {
    kind: 'apple-health',
    source: appleHealth,
    journal: journalNamed('health'),
    pinnedDay: null,
  };
}
