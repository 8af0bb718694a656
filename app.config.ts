import type { ExpoConfig } from 'expo/config';

import { color } from './plugins/theme';

const config: ExpoConfig = {
  name: 'HR Advisor',
  slug: 'heart-rate-training-advisor',
  version: '1.0.0',
  scheme: 'hradvisor',
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: process.env.IOS_BUNDLE_ID || 'com.example.hradvisor' },
  web: {
    name: 'Heart Rate Training Advisor',
    shortName: 'HR Advisor',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: color.page,
    backgroundColor: color.page,
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: color.page },
    ],
  ],
};

export default config;
