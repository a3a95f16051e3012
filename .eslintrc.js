const fs = require('node:fs');

/** Highest first. A layer imports only from the layers below it. */
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
  message: 'Imports point down only.',
}));

const featureZones = fs.readdirSync(`${__dirname}/src/features`).map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'One feature never imports another. Wire them together in src/app.',
}));

const boundaryZones = [
  {
    target: ['src', 'App.tsx', 'index.js'],
    from: ['dev', 'test', 'e2e', 'benchmarks'],
    message: 'The phone app contains no development or test code.',
  },
  {
    target: [...LAYERS.map(layer => `src/${layer}`), 'App.tsx'],
    from: 'src/native',
    message: 'Only index.js imports the phone adapters.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  globals: { globalThis: 'readonly' },
  ignorePatterns: ['/android/', '/ios/', '/server/', '/dist/', '*.generated.ts'],
  settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: [...layerZones, ...featureZones, ...boundaryZones] },
    ],
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        'newlines-between': 'ignore',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/domain/**'],
      rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'i18next'] },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
    {
      files: ['dev/**/*.tsx'],
      env: { browser: true },
    },
    {
      files: ['test/**'],
      env: { jest: true },
    },
    {
      // These use Playwright, which the Jest and React rules misread.
      files: ['e2e/**'],
      rules: { 'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
