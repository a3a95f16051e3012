const preset = require('@react-native/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
};
