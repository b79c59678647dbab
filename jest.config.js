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

const REACT_CODE = '^(?!.*node_modules).*/src/(screens|ui|hooks)/';

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const [babel, options] = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  // The screens are tested as they ship, through the React Compiler.
  const compiled = { ...options, caller: { ...options.caller, supportsReactCompiler: true } };
  return {
    preset,
    testMatch: ['<rootDir>/phone-tests/*.test.tsx', '<rootDir>/src/phone/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['@shopify/flash-list/jestSetup.js', './phone-tests/support/native-views.js'],
    transform: { [REACT_CODE]: [babel, compiled], '\\.mjs$': [babel, options] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/babel-preset'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 2 };
