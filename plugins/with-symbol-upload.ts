import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Crashlytics' build phase looks for the Firebase file one folder above where prebuild puts it. */
const withSymbolUpload: ConfigPlugin<{ firebaseFile: string }> = (config, { firebaseFile }) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const copy = join(mod.modRequest.platformProjectRoot, 'GoogleService-Info.plist');
      await copyFile(firebaseFile, copy);
      return mod;
    },
  ]);

export default withSymbolUpload;
