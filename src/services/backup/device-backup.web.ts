import type { Backup } from './backup';

/** Nothing backs up a browser's storage. */
export const deviceBackup: Backup = { read: () => null, write: async () => {} };
