/** The Chromium tests. They are CommonJS and untransformed, because Playwright serializes their callbacks. */
module.exports = {
  displayName: 'chromium',
  transform: {},
  globalSetup: '<rootDir>/support/startPreview.js',
  globalTeardown: '<rootDir>/support/stopPreview.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
