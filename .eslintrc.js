/** Each directory may import only from the directories after it. */
const LAYERS = [
  'screens',
  'components',
  'theme',
  'contexts',
  'playback',
  'store',
  'services',
  'encoder',
  'model',
];

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'DOMException',
  'localStorage',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
  'window',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', '/server/', '/services/api/schema.d.ts'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
  },
  overrides: [
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest' } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['./index.js', './App.tsx', ...LAYERS.map(layer => `${layer}/**`)],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: '.', from: ['dev', 'test'] },
              ...LAYERS.slice(1).map((layer, index) => ({
                target: layer,
                from: LAYERS.slice(0, index + 1),
              })),
            ],
          },
        ],
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
        'no-restricted-properties': [
          'error',
          { property: 'throwIfAborted' },
          { property: 'toSorted' },
          { object: 'AbortSignal' },
        ],
      },
    },
  ],
};
