const ENTRY_PATH = 'apps/mobile/index.tsx';
const POLYFILL_PATH = 'apps/mobile/lib/polyfills.ts';
/** The module that holds each library's state. A second copy breaks hooks or `instanceof`. */
const SINGLETON_MODULES = [
  'node_modules/react/cjs/react.production.js',
  'node_modules/three/build/three.core.js',
];

function isDevelopmentPath(sourcePath: string): boolean {
  return /^(dev|test|e2e|scripts|packages\/asset-generator)\/|^(apps|packages)\/.*\.test\.tsx?$/.test(
    sourcePath,
  );
}

/** `sourcePaths` are the modules of a release bundle in load order, relative to the repository root. */
export function findBundleViolations(sourcePaths: string[]): string[] {
  const violations = sourcePaths
    .filter(isDevelopmentPath)
    .map((sourcePath) => `contains development module ${sourcePath}`);

  for (const modulePath of SINGLETON_MODULES) {
    const copyCount = sourcePaths.filter((sourcePath) => sourcePath.endsWith(modulePath)).length;
    if (copyCount !== 1) violations.push(`contains ${copyCount} copies of ${modulePath}, expected 1`);
  }
  if (sourcePaths.some((sourcePath) => sourcePath.includes('node_modules/three/src/'))) {
    violations.push('contains three/src, which is a second copy of three');
  }
  if (sourcePaths[sourcePaths.indexOf(ENTRY_PATH) + 1] !== POLYFILL_PATH) {
    violations.push(`does not load ${POLYFILL_PATH} as the first import of ${ENTRY_PATH}`);
  }
  return violations;
}
