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
  'react-native',
  'standard-navigation',
];

/** Device adapters are the only modules in lib/ whose tests need React Native. */
const DEVICE_ADAPTER_DIRECTORY = '<rootDir>/apps/mobile/lib/device/';

const swcTransform = ['@swc/jest', { jsc: { target: 'es2022' } }];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/apps/mobile/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^three$': '<rootDir>/node_modules/three/build/three.module.js',
};

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'packages',
      roots: [
        '<rootDir>/packages',
        '<rootDir>/scripts',
        '<rootDir>/apps/mobile/lib',
        '<rootDir>/apps/mobile/plugins',
      ],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [DEVICE_ADAPTER_DIRECTORY],
      moduleNameMapper,
      transform: { '\\.[jt]s$': swcTransform },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    },
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      roots: ['<rootDir>/apps/mobile/components', '<rootDir>/dev', DEVICE_ADAPTER_DIRECTORY],
      testMatch: ['**/*.test.ts?(x)'],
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
