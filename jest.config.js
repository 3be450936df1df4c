const reactNativePreset = require('@react-native/jest-preset/jest-preset');

/** Packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-freeze',
  'react-redux',
  'uuid',
];

const sharedConfig = {
  transform: {
    '\\.(js|jsx|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js'],
};

function createPlatformProject(platform) {
  return {
    ...reactNativePreset,
    ...sharedConfig,
    displayName: platform,
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/test/support/resolver.js',
    setupFiles: [
      ...reactNativePreset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/test/support/setupPlatform.js',
    ],
    testMatch: ['<rootDir>/test/**/*.test.jsx'],
  };
}

/** A .test.jsx file renders components and runs once per platform. A .test.js file runs once, in Node. */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
