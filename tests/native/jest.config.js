// The bundle reads the device's zone, which has to be the diary's.
process.env.TZ = 'Europe/London';

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/native/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 180_000,
};
