module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/native/**/*.test.ts'],
  testTimeout: 180_000,
};
