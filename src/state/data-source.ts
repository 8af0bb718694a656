import { appleHealth } from '@/health/apple/apple-health';
import { journalNamed } from '@/storage/journal';
import type { Profile } from './app-state';

/** A phone reads Apple Health and nothing else. */
export async function openProfile(): Promise<Profile> {
  return { source: appleHealth, journal: journalNamed('health'), pinnedDay: null };
}
