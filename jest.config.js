/** Dependencies that are published as ES modules only. */
const ES_MODULE_PACKAGES = [
  'clipper2-ts',
  'delaunator',
  'earcut',
  'nanoid',
  'polylabel',
  'quickselect',
  'rbush',
  'robust-predicates',
  'suncalc',
  'three',
  'tinyqueue',
  'flatqueue',
];
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@shopify',
  'expo',
  'immer',
  'react-native',
  'standard-navigation',
];

/** App code that does not import React Native. Its tests run in the faster `packages` project. */
const PLAIN_APP_DIRECTORIES = ['editor-tools', 'export', 'i18n', 'projects', 'storage', 'stores'].map(
  (name) => `<rootDir>/apps/mobile/lib/${name}/`,
);

const swcTransform = ['@swc/jest', { jsc: { target: 'es2022' } }];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/apps/mobile/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^three$': '<rootDir>/node_modules/three/build/three.module.js',
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'packages',
      roots: ['<rootDir>/packages', '<rootDir>/scripts', ...PLAIN_APP_DIRECTORIES],
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.[jt]s$': swcTransform },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    },
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      roots: ['<rootDir>/apps', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: PLAIN_APP_DIRECTORIES,
      testEnvironment: '<rootDir>/test/setup/canvasKitEnvironment.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper,
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModuleMocks.js'],
      transform: {
        '\\.glb$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')}))`,
        '/node_modules/@react-native/babel-preset/',
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
      ],
    },
  ],
};
