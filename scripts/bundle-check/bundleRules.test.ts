import { findBundleViolations } from './bundleRules';

const VALID_SOURCE_PATHS = [
  'apps/mobile/index.tsx',
  'apps/mobile/lib/polyfills.ts',
  'node_modules/react/cjs/react.production.js',
  'node_modules/three/build/three.core.js',
];

describe('findBundleViolations', () => {
  it('accepts a bundle with one copy of each library', () => {
    expect(findBundleViolations(VALID_SOURCE_PATHS)).toEqual([]);
  });

  it.each(['dev/DevApp.tsx', 'test/fakes/fakeServices.ts'])(
    'rejects the development module %s',
    (sourcePath) => {
      expect(findBundleViolations([...VALID_SOURCE_PATHS, sourcePath])).toEqual([
        expect.stringContaining(sourcePath),
      ]);
    },
  );

  it.each([
    'node_modules/library/node_modules/react/cjs/react.production.js',
    'packages/scene/node_modules/three/build/three.core.js',
    'node_modules/three/src/math/Vector3.js',
  ])('rejects the second library copy %s', (sourcePath) => {
    expect(findBundleViolations([...VALID_SOURCE_PATHS, sourcePath])).toEqual([
      expect.stringMatching(/cop(y|ies)/),
    ]);
  });

  it.each([
    ['bed-side.glb', 'bedside.glb'],
    ['oak.jpg', 'oak.webp'],
  ])('rejects %s beside %s, which is the same Android resource', (...assetPaths) => {
    expect(findBundleViolations([...VALID_SOURCE_PATHS, ...assetPaths])).toEqual([
      expect.stringContaining('Android resource'),
    ]);
  });

  it('accepts a model and an image with the same name', () => {
    expect(findBundleViolations([...VALID_SOURCE_PATHS, 'bed.glb', 'bed.webp'])).toEqual([]);
  });

  it('rejects an entry that imports another module before the polyfills', () => {
    const sourcePaths = VALID_SOURCE_PATHS.toSpliced(1, 0, 'apps/mobile/App.tsx');

    expect(findBundleViolations(sourcePaths)).toEqual([expect.stringContaining('first import')]);
  });
});
