import type { Watch } from './watch';

/** A browser has no watch, so a sent workout goes no further than the screen. */
export const deviceWatch: Watch = { send: async () => 'scheduled', clear: async () => {} };
