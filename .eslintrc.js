// Each layer may import only those after it. docs/architecture.md says why.
const LAYERS = [
  'components',
  'hooks',
  'cloud',
  'storage',
  'device',
  'scene',
  'playback',
  'course',
];
const PURE_LAYERS = ['scene', 'playback', 'course'];

// Every other React Native library needs native code, so it stays in src/device/native.
const LOADS_IN_A_BROWSER = [
  'react-native',
  'react-native-gesture-handler',
  'react-native-localize',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-sortables',
  'react-native-svg',
  'react-native-worklets',
  'lucide-react-native',
];
const PHONE_ONLY = Object.keys(require('./package.json').dependencies).filter(
  name =>
    /react-native|react-viro/.test(name) && !LOADS_IN_A_BROWSER.includes(name),
);

const inSource = folder => `./src/${folder}`;

const zones = [
  ...[...LAYERS, 'config', 'i18n'].slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: LAYERS.slice(0, index + 1).map(inSource),
    message: 'Imports run down the list of layers.',
  })),
  {
    target: PURE_LAYERS.map(inSource),
    from: './src/i18n',
    message: 'Pure layers return message keys.',
  },
  {
    target: ['./src', './server', './App.tsx', './index.js'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'What ships works without the tooling.',
  },
  {
    target: [
      './App.tsx',
      './dev/**',
      './src/!(device)/**',
      './src/device/*.ts',
    ],
    from: './src/device/native',
    message: 'Only index.js imports the phone implementations.',
  },
  { target: './src', from: './server' },
  { target: './server', from: './src', except: ['./course', './i18n/locales'] },
];

const wholeIconSet = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>; Metro would bundle every icon.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'dist/',
    'build/',
    'test-results/',
    'vendor/',
    'ios/',
    'android/',
    '!.*.js',
  ],
  env: { es2022: true },
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.mts', '.js', '.json'] },
    },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx', '.mts'] },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/device/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [wholeIconSet],
            patterns: [
              { group: PHONE_ONLY, message: 'Reach it through the Device.' },
            ],
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/device/native/**', 'src/storage/**'],
      rules: { 'import/no-nodejs-modules': 'error' },
    },
    {
      files: PURE_LAYERS.map(layer => `src/${layer}/**`),
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: [
                  'react',
                  'react-*',
                  '@react-*',
                  '*-react-native',
                  '@tanstack/*',
                ],
                message: 'This layer is plain TypeScript.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'bench/**', 'test/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
