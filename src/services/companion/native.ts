import { companionModule } from '../../../modules/companion';
import type { Companion } from './snapshot';

export const companion: Companion = {
  publish: async (snapshot) => companionModule.publishSnapshot(JSON.stringify(snapshot)),
  clear: async () => companionModule.clearSnapshot(),
};
