const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  'standard-navigation',
  'kysely',
  '@shopify/flash-list',
  'lucide-react-native',
  '@exodus/bytes',
];

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const babel = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    preset,
    testMatch: ['<rootDir>/phone-tests/*.test.tsx', '<rootDir>/src/phone/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['@shopify/flash-list/jestSetup.js', './phone-tests/support/native-views.js'],
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/babel-preset'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 2 };
