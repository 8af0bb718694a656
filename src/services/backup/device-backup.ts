/** React Native's `Settings` is NSUserDefaults. */
import { Settings } from 'react-native';

import type { Backup } from './backup';

const KEY = 'advisor.backup';

const read = (): string | null => Settings.get(KEY) || null;

export const deviceBackup: Backup = {
  read,
  async write(text) {
    // A null can be dropped on its way to the native side, which would leave the old text there.
    if (text !== read()) Settings.set({ [KEY]: text ?? '' });
  },
};
