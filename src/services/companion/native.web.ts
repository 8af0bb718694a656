import type { companion as phoneCompanion } from './native';

/** A browser has no widgets and no watch. */
export const companion: typeof phoneCompanion = {
  publish: () => Promise.resolve(),
  clear: () => Promise.resolve(),
};
