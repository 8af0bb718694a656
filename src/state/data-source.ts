import { appleHealth } from '@/health/apple/apple-health';
import { companionModule } from '../../modules/companion';
import type { DataSource } from './app-state';

/** A phone reads Apple Health and nothing else. */
export async function openDataSource(): Promise<DataSource> {
  return {
    name: 'health',
    health: appleHealth,
    hasDeletedWorkouts: () => companionModule.hasDeletedWorkouts().catch(() => false),
    asOf: (now) => now,
  };
}
