const SOURCE_LAYERS = [
  ['screens', 'overlays'],
  ['components'],
  ['stores'],
  ['storage', 'api', 'theme'],
  ['utils'],
];

const getSourcePath = directory => `./src/${directory}`;

// A layer imports only from itself and from the layers after it.
const layerZones = SOURCE_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: SOURCE_LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
}));

const boundaryZones = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './bench', './server'],
  },
  {
    target: ['./src/index.js', ...SOURCE_LAYERS.flat().map(getSourcePath)],
    from: './src/platform',
  },
  {target: './src/overlays', from: './src/screens'},
  {target: './src/screens', from: './src/overlays'},
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const missingHermesProperties = [
  {property: 'toSorted'},
  {property: 'randomUUID'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map(
    property => ({object: 'Intl', property}),
  ),
].map(entry => ({...entry, message: HERMES_MESSAGE}));

const missingGlobals = [
  'structuredClone',
  'TextDecoder',
  'crypto',
  'document',
  'window',
  'localStorage',
  'navigator',
].map(name => ({name, message: HERMES_MESSAGE}));

const timerGlobals = ['setTimeout', 'setInterval', 'requestAnimationFrame'].map(
  name => ({
    name,
    message: 'Timers stop while no Activity or card is visible.',
  }),
);

const storageWrites = ['updateRecord', 'replaceRecord', 'writeRecords'].map(
  property => ({property, message: 'Views call a named action of the store.'}),
);

const oversizedImports = [
  {name: 'zod', message: 'Import zod/v3, which is a fifth of the size.'},
  {
    name: 'lucide-react-native',
    message:
      'Import lucide-react-native/icons/<name>; Metro does not tree-shake.',
  },
];

const deviceImports = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  {
    name: 'react-native',
    importNames: [
      'NativeModules',
      'DeviceEventEmitter',
      'PermissionsAndroid',
      'Platform',
    ],
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', '!.eslintrc.js'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, ...boundaryZones]},
    ],
  },
  overrides: [
    {
      files: ['src/**', './index.js'],
      rules: {
        'no-console': 'error',
        'react-native/no-raw-text': 'error',
        'no-restricted-globals': ['error', ...missingGlobals],
        'no-restricted-properties': ['error', ...missingHermesProperties],
        'no-restricted-imports': [
          'error',
          ...oversizedImports,
          ...deviceImports,
        ],
      },
    },
    {
      files: ['src/screens/**', 'src/overlays/**', 'src/components/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...missingHermesProperties,
          ...storageWrites,
        ],
      },
    },
    {
      files: ['src/platform/**'],
      rules: {'no-restricted-imports': ['error', ...oversizedImports]},
    },
    {
      files: ['src/stores/**', 'src/storage/**', 'src/utils/**', 'src/api/**'],
      rules: {
        'no-restricted-globals': ['error', ...missingGlobals, ...timerGlobals],
        'no-restricted-imports': [
          'error',
          ...oversizedImports,
          ...deviceImports.slice(0, 2),
          'react',
          'react-native',
        ],
      },
    },
    {
      files: [
        'dev/**',
        'test/acceptance/**',
        'test/screenshots/**',
        'bench/interface.js',
      ],
      env: {browser: true},
    },
    {
      files: ['server/**', 'bench/**', 'test/**', '*.mjs'],
      env: {node: true},
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
