import type { ExpoConfig } from 'expo/config';

import { firebaseFile } from './plugins/firebase-file';
import { legalLinks } from './plugins/legal-links';
import { palette } from './plugins/theme';

const bundleIdentifier = process.env.IOS_BUNDLE_ID || 'com.example.hradvisor';
const appGroup = `group.${bundleIdentifier}`;

const firebasePlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['./plugins/with-symbol-upload.ts', { firebaseFile }],
];

/** What an opt-in sends. Health data never leaves the devices, so it is not collected. */
const reportData = ['CrashData', 'OtherDiagnosticData', 'ProductInteraction'].map((kind) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
}));

/** Used by React Native, Expo and AsyncStorage, on the app's own files, settings and timers. */
const accessedApis = Object.entries({
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
}).map(([category, reason]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
}));

const config: ExpoConfig = {
  name: 'HR Advisor',
  slug: 'heart-rate-training-advisor',
  version: '1.2.0',
  scheme: 'hradvisor',
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    buildNumber: process.env.IOS_BUILD_NUMBER || '1',
    deploymentTarget: '17.0',
    googleServicesFile: firebaseFile ?? undefined,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
      'com.apple.security.application-groups': [appGroup],
    },
    infoPlist: {
      AppGroup: appGroup,
      NSHealthShareUsageDescription:
        'HR Advisor reads your heart rate variability, heart rate, sleep, workouts, VO2 max and ' +
        'date of birth to suggest how hard to train today. They never leave your iPhone and ' +
        'Apple Watch.',
      // Never shown. App Store Connect refuses any HealthKit app without it, even one that only reads.
      NSHealthUpdateUsageDescription: 'HR Advisor only reads from Health and never writes to it.',
      UIBackgroundModes: ['fetch'],
      // Holds from the first instant, before React Native Firebase has read firebase.json.
      FirebaseCrashlyticsCollectionEnabled: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: firebaseFile ? reportData : [],
      NSPrivacyAccessedAPITypes: accessedApis,
    },
  },
  web: {
    name: 'Heart Rate Training Advisor',
    shortName: 'HR Advisor',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: palette.page,
    backgroundColor: palette.page,
  },
  extra: { legalLinks, eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: palette.page },
    ],
    [
      'expo-build-properties',
      // Current iOS needs scenes at launch, and Firebase's Swift packages need dynamic frameworks.
      { ios: { enableSceneSupport: true, ...(firebaseFile && { useFrameworks: 'dynamic' }) } },
    ],
    './plugins/with-background-launch.ts',
    './plugins/without-push.ts',
    './plugins/with-source-map.ts',
    ...(firebaseFile ? firebasePlugins : []),
    ['./plugins/with-shared-swift.ts', { appGroup }],
    '@bacons/apple-targets',
  ],
};

export default config;
