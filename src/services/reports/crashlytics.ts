import type * as Sdk from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface NativeCrashlytics extends TurboModule {
  getConstants(): { isCrashlyticsCollectionEnabled: boolean };
  deleteUnsentReports(): Promise<void>;
}

export interface Reporter {
  setCollecting(on: boolean): Promise<void>;
  record(error: Error): void;
}

// Asked directly, so that a runner who never opts in never runs Firebase's JavaScript.
const native = TurboModuleRegistry.get<NativeCrashlytics>('NativeRNFBTurboCrashlytics');

/** False in a build made without a Firebase file. */
export const isLinked = Boolean(native);

/** The choice that the native side has kept from an earlier launch. */
export function isCollecting(): boolean {
  return native?.getConstants().isCrashlyticsCollectionEnabled ?? false;
}

/** Firebase does this only in a launch that began with collection off. */
export async function deleteUnsent(): Promise<void> {
  await native?.deleteUnsentReports();
}

export function startReporter(): Reporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded only when needed
  const sdk: typeof Sdk = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  return {
    async setCollecting(on) {
      if (on === crashlytics.isCrashlyticsCollectionEnabled) return;
      // Crashes are kept on disk while collection is off, and would upload once it is on.
      if (on) await deleteUnsent();
      await sdk.setCrashlyticsCollectionEnabled(crashlytics, on);
    },
    // Crashlytics groups by the top frame. The last argument puts the message there.
    record: (error) => sdk.recordError(crashlytics, error, error.message),
  };
}
