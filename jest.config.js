const { readdirSync } = require('node:fs');
const { transform, transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const MOCKS = `${__dirname}/tests/support/jestMocks`;

/** Renders the whole app as iOS would, on real SQLite. Vitest runs the tests that need no screen. */
module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/tests/phone/**/*.test.tsx'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    ...readdirSync(MOCKS).map((name) => `${MOCKS}/${name}`),
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^react-native-linear-gradient$': '<rootDir>/src/components/FlatGradient.tsx',
  },
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(gifted-charts-core|@exodus/bytes|hucre|country-to-currency|'),
  ),
  testTimeout: 300_000,
};
