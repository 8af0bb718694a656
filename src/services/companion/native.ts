import { companionModule } from '../../../modules/companion';
import { promptly } from '../timeout';
import type { Companion } from './snapshot';

export const companion: Companion = {
  publish: async (snapshot) => promptly(companionModule.publishSnapshot(JSON.stringify(snapshot))),
  clear: async () => promptly(companionModule.clearSnapshot()),
};
