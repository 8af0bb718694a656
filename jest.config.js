// The screens read the device's zone, so the tests fix one that has daylight saving.
process.env.TZ = 'Europe/London';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{engine,export,cli,contract}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!saxen|@zip.js)'],
      moduleNameMapper,
    },
    {
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/tests/{health,services,state,screens}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|standard-navigation))',
      ],
      moduleNameMapper,
    },
  ],
};
