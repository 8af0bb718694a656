import type { Companion } from './snapshot';

/** A browser has no widgets and no watch. */
export const companion: Companion = { publish: async () => {}, clear: async () => {} };
