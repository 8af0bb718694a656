import Constants from 'expo-constants';

const settings: { privacy?: string; terms?: string } =
  Constants.expoConfig?.extra?.legalLinks ?? {};

/** From the build settings PRIVACY_POLICY_URL and TERMS_URL. */
export const LEGAL_LINKS: { privacy: string; terms: string } = {
  // Plainly nobody's policy. A production build stops until the setting names a real one.
  privacy: settings.privacy ?? 'https://example.com/hr-advisor/privacy',
  // Apple's standard licence, which governs any App Store app that has no terms of its own.
  terms: settings.terms ?? 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};
