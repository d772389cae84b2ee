const { transformIgnorePatterns } = require('jest-expo/jest-preset');

process.env.TZ = 'Asia/Taipei';

const MODULE_ONLY_PACKAGES =
  '@badrap|p-limit|yocto-queue|react-redux|@reduxjs|immer|react-error-boundary|linebreak|unicode-trie';

function floor(lines, branches) {
  return { lines, branches };
}

function screensOn(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/src/test-utils/phoneEnvironment.js',
    testMatch: ['**/__tests__/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro takes this one from source too; its compiled form has lost its worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/test-utils/platformMocks.tsx'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${MODULE_ONLY_PACKAGES}|`)
    ),
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/__tests__/*.test.ts'],
      testEnvironment: '<rootDir>/src/test-utils/zonedEnvironment.js',
      transformIgnorePatterns: [`/node_modules/(?!${MODULE_ONLY_PACKAGES})`],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
  collectCoverageFrom: [
    'src/**/*.{ts,tsx}',
    '!src/{test-utils,**/__tests__}/**',
    '!**/*.{web,d}.*',
  ],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: {
    './src/domain/': floor(95, 90),
    './src/validation/': floor(95, 90),
    './src/jira/': floor(95, 85),
    './src/storage/': floor(90, 85),
    './src/state/': floor(95, 85),
    './src/i18n/': floor(90, 85),
    './src/application/': floor(95, 85),
    './src/components/': floor(90, 80),
    './src/screens/': floor(85, 75),
    './src/navigation/': floor(85, 75),
  },
};
